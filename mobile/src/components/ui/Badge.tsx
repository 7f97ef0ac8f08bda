import { memo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { radius, space, type Color } from '@/constants/tokens';
import { fills } from './paints';
import { Text } from './Text';

const TONES = {
  plain: ['tint', 'navy'],
  navy: ['navy', 'onNavy'],
  grey: ['grey', 'secondary'],
  good: ['goodTint', 'good'],
  warn: ['warnTint', 'warn'],
  bad: ['badTint', 'bad'],
} as const satisfies Record<string, [Color, Color]>;

export type Tone = keyof typeof TONES;

interface Props {
  label: string;
  tone?: Tone;
  style?: StyleProp<TextStyle>;
}

export const Badge = memo(function Badge({ label, tone = 'plain', style }: Props): ReactElement {
  const [fill, ink] = TONES[tone];
  return (
    <Text variant="badge" color={ink} style={[styles.badge, fills[fill], style]}>
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
