import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { radius, size } from '@/constants/tokens';

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const initials = name
    .split(' ', 2)
    .map(([first]) => first?.toUpperCase())
    .join('');
  return (
    <View aria-hidden style={[layout.iconTile, styles.round, large && styles.large]}>
      {initials ? (
        <Text variant="title" color="navy" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.round },
  large: { width: size.control, height: size.control },
});
