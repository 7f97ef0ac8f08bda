import type { NotificationsPage } from '@hiring/domain/schemas/notification';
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
