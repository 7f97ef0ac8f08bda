import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/tokens';
import { useOnline } from '@/hooks/device/useOnline';
import { useText } from '@/hooks/useText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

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
