import type { Notification } from '@hiring/domain/schemas/notification';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { newsText } from '@/locales/news';

const ICONS: Record<Notification['kind'], IconName> = {
  new_applicant: 'person-add-outline',
  new_match: 'sparkles-outline',
  video_ready: 'videocam-outline',
};

export function NotificationRow({
  item,
  onPress,
}: {
  item: Notification;
  onPress: () => void;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const news = newsText(item, t);
  const about = `${item.jobTitle} · ${format.moment(item.createdAt)}`;
  return (
    <Tap
      aria-label={[news, about, !item.read && t('notifications.unread')].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.card, layout.row, styles.row, !item.read && layout.unread]}
    >
      <View style={layout.iconTile}>
        <Icon name={ICONS[item.kind]} />
      </View>
      <View style={layout.fill}>
        <Text variant={item.read ? 'body' : 'label'}>{news}</Text>
        <Text variant="small" color="secondary">
          {about}
        </Text>
      </View>
      {!item.read && <View style={styles.dot} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.navy },
});
