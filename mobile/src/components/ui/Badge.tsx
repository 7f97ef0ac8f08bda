import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Color } from '@/constants/tokens';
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

export function Badge({ label, tone = 'plain' }: { label: string; tone?: Tone }): ReactElement {
  const [fill, ink] = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="badge" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.sm },
});
