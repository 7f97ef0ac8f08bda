import type { NotificationsPage } from '@hiring/domain/schemas/notification';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';
import { fetchNotifications, markNotificationsRead } from '@/services/notifications.service';
import type { RequestFailure } from '@/services/request-failure';
import { useInFront } from '../useInFront';

type Pages = InfiniteData<NotificationsPage>;

export function useNotifications(): UseInfiniteQueryResult<Pages> {
  return useInfiniteQuery({
    queryKey: keys.notificationList,
    queryFn: ({ pageParam }) => fetchNotifications({ cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useInFront(),
    staleTime: 0,
    refetchInterval: 30_000,
  });
}

/** Asks for one row only, since the bell polls it. */
export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: keys.unreadCount,
    queryFn: async () => (await fetchNotifications({ limit: 1 })).unreadCount,
    subscribed: useInFront(),
    staleTime: 0,
    refetchInterval: 30_000,
  });
  return data ?? 0;
}

/** Marks the given notifications read, or all of them. */
export function useMarkRead(): UseMutationResult<void, RequestFailure, string[] | undefined> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (ids) => markNotificationsRead(ids),
    onSuccess(_, ids) {
      const mark = (page: NotificationsPage): NotificationsPage => ({
        ...page,
        items: page.items.map((item) => (!ids || ids.includes(item.id) ? { ...item, read: true } : item)),
      });
      client.setQueryData<Pages>(
        keys.notificationList,
        (list) => list && { ...list, pages: list.pages.map(mark) },
      );
      void client.invalidateQueries({ queryKey: keys.notifications });
    },
  });
}
