import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, shadows, space } from '@/constants/tokens';

/** A caption above a card, with a line between its children. */
export function SettingsGroup({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.stack}>
      <Text role="heading" variant="badge" color="secondary" style={styles.caption}>
        {caption}
      </Text>
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.xs, textTransform: 'uppercase' },
  card: { borderRadius: radius.lg, backgroundColor: colors.card, boxShadow: shadows.card },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
});
