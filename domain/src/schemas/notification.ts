import * as z from 'zod/mini';
import { LIMITS } from '../limits';
import { id } from './fields';
import { pageOf } from './page';

const notification = z.object({
  id: z.string(),
  employerId: z.string(),
  kind: z.enum(['new_applicant', 'new_match', 'video_ready']),
  jobId: z.string(),
  workerId: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
  jobTitle: z.string(),
  /** Empty once the worker is erased. */
  workerName: z.string(),
});
export type Notification = z.output<typeof notification>;

/** What a tap on a push carries. A push for several workers has no `workerId` and opens the job. */
export interface PushTarget {
  kind: Notification['kind'];
  jobId: string;
  workerId?: string;
}

/** Newest first. */
export const notificationsPage = z.extend(pageOf(notification), { unreadCount: z.number() });
export type NotificationsPage = z.output<typeof notificationsPage>;

/** Without `ids`, all are marked read. */
export const readNotifications = z.object({ ids: z.optional(z.array(id).check(z.maxLength(LIMITS.page))) });
