import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, type Color } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'outlined' | 'plain' | 'active';
  color?: Color;
  /** A red dot, whose meaning belongs in `label`. */
  dot?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = 'navy',
  dot,
  style,
  ...props
}: Props): ReactElement {
  const ink = variant === 'active' ? 'onNavy' : color;
  return (
    <Tap aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} color={props.disabled ? 'fieldBorder' : ink} />
      {dot && <View style={styles.dot} />}
    </Tap>
  );
});

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  plain: {},
  active: { backgroundColor: colors.navy },
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
