import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space, type Color } from '@/constants/tokens';
import { fills } from './paints';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Look {
  fill?: Color;
  ink: Color;
  outlined?: boolean;
}

const VARIANTS = {
  primary: { fill: 'navy', ink: 'onNavy' },
  outline: { fill: 'card', ink: 'navy', outlined: true },
  grey: { fill: 'grey', ink: 'text' },
  good: { fill: 'good', ink: 'onNavy' },
  danger: { fill: 'danger', ink: 'onNavy' },
  onNavy: { fill: 'raisedOnNavy', ink: 'onNavy' },
  link: { ink: 'navy' },
  disabled: { fill: 'hairline', ink: 'secondary' },
} satisfies Record<string, Look>;

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  /** 44 high instead of 56. */
  compact?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** An element, not a name, so that Sign-in loads without the icon font. */
  icon?: ReactNode;
}

export function Button({
  label,
  variant = 'primary',
  compact,
  busy,
  icon,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const { fill, ink, outlined }: Look = VARIANTS[disabled && variant !== 'link' ? 'disabled' : variant];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        fill && fills[fill],
        outlined && styles.outlined,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon}
      <Text variant={compact ? 'control' : 'title'} color={disabled ? 'secondary' : ink} centered>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  outlined: { borderWidth: 2, borderColor: colors.navy },
  full: { minHeight: size.control, borderRadius: radius.lg, paddingHorizontal: space.lg },
  compact: { borderRadius: radius.md, paddingHorizontal: space.md },
});
