import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { useOnline } from '@/hooks/device/useOnline';
import { useText } from '@/hooks/useText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const t = useText();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.banner]}>
      <Icon name="cloud-offline-outline" size={16} color="warn" />
      <Text variant="control" color="warn">
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.warnTint },
});
