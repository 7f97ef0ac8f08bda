import type { NotificationsPage, PushTarget } from '@hiring/domain/schemas/notification';
import { request } from './http';

export function fetchNotifications(query: {
  cursor?: string | null;
  limit?: number;
}): Promise<NotificationsPage> {
  return request('GET', '/notifications', { query });
}

/** Without `ids`, all are marked. */
export function markNotificationsRead(ids?: string[]): Promise<void> {
  return request('POST', '/notifications/read', { body: { ids } });
}

/** A push names no notification, so this looks among the newest for those that it stood for. */
export async function markPushRead({ kind, jobId, workerId }: PushTarget): Promise<void> {
  const { items } = await fetchNotifications({});
  const ids = items
    .filter((item) => !item.read && item.kind === kind && item.jobId === jobId)
    .filter((item) => !workerId || item.workerId === workerId)
    .map((item) => item.id);
  if (ids.length > 0) await markNotificationsRead(ids);
}
