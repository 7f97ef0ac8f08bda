import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space } from '@/constants/tokens';
import { useAccount } from '@/hooks/account/useAccount';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

export function HomeHeader(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const employer = useAccount().data;
  const unread = useUnreadCount();
  return (
    <View style={[layout.row, styles.header]}>
      <View style={[layout.iconTile, styles.avatar]}>
        <Icon name={employer?.type === 'household' ? 'home-outline' : 'storefront-outline'} />
      </View>
      <View style={layout.fill}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {employer ? (employer.businessName ?? employer.name) : t('jobs.title')}
        </Text>
        {employer && (
          <Text variant="small" color="secondary">
            {format.city(employer.city)}
          </Text>
        )}
      </View>
      <IconButton
        icon="notifications-outline"
        color="text"
        dot={unread > 0}
        label={unread > 0 ? t('jobs.notificationsUnread', { count: unread }) : t('jobs.notifications')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <IconButton
        icon="menu-outline"
        color="text"
        label={t('jobs.menu')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 76,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  avatar: {
    width: size.target,
    height: size.target,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
