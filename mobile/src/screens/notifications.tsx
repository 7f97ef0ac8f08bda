import type { Notification } from '@hiring/domain/schemas/notification';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Screen } from '@/components/frame/Screen';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { FailureNotice } from '@/components/ui/Notice';
import { Waiting } from '@/components/ui/Waiting';
import { useOnline } from '@/hooks/device/useOnline';
import { useMarkRead, useNotifications } from '@/hooks/notifications/useNotifications';
import { useOpenNews } from '@/hooks/notifications/useOpenNews';
import { itemsOf } from '@/hooks/paged';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';

export function NotificationsScreen(): ReactElement {
  const t = useText();
  const online = useOnline();
  const list = useNotifications();
  const markRead = useMarkRead();
  const openNews = useOpenNews();
  const showFailure = useFailureToast();
  const items = list.data && itemsOf(list.data);
  const hasUnread = (list.data?.pages[0]?.unreadCount ?? 0) > 0;

  function open(item: Notification): void {
    if (!item.read) markRead.mutate([item.id]);
    openNews(item);
  }
  function markAllRead(): void {
    markRead.mutate(undefined, { onError: (failure) => showFailure(failure, markAllRead) });
  }
  function loadMore(): void {
    if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
  }

  const action = hasUnread && (
    <IconButton
      variant="plain"
      icon="checkmark-done-outline"
      label={t('notifications.markAllRead')}
      disabled={!online}
      onPress={markAllRead}
    />
  );
  const failure = items && online && !list.isFetching ? list.error : null;
  return (
    <Screen
      header={<Header title={t('notifications.title')} action={action} />}
      footer={
        failure && (
          <FailureNotice
            failure={failure}
            onRetry={list.isFetchNextPageError ? loadMore : () => void list.refetch()}
          />
        )
      }
    >
      <FlatList
        data={items}
        contentContainerStyle={layout.list}
        renderItem={({ item }) => <NotificationRow item={item} onPress={() => open(item)} />}
        onEndReached={list.isError ? undefined : loadMore}
        ListEmptyComponent={
          items ? (
            <EmptyState
              icon="notifications-outline"
              title={t('notifications.emptyTitle')}
              hint={t('notifications.emptyHint')}
            />
          ) : (
            <Waiting query={list} />
          )
        }
      />
    </Screen>
  );
}
