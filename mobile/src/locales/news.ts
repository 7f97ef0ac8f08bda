import type { Notification } from '@hiring/domain/schemas/notification';
import type { Translate } from './text';

/** `Ravi Kumar applied` */
export function newsText({ kind, workerName }: Notification, t: Translate): string {
  return t(`notifications.kind.${kind}`, { name: workerName || t('notifications.formerWorker') });
}
