import type { Language } from '@hiring/domain/language';
import { and, eq, gt, sql } from 'drizzle-orm';
import { now, secondsFromNow } from '../db/columns';
import { inTransaction, type Database } from '../db/database';
import { employers } from '../db/schema/employers';
import { jobs } from '../db/schema/jobs';
import { notifications } from '../db/schema/notifications';
import { pushTokens } from '../db/schema/push-tokens';
import { signIns } from '../db/schema/sign-ins';
import { workers } from '../db/schema/workers';
import { enqueue, type Task } from '../queue/task';
import { groupPushes, type Burst } from './notify';

/** Holds ids only, so that no name or token waits in the queue. */
export interface Delivery extends Burst {
  deviceId: string;
  count: number;
  /** Set when the news is about one worker. */
  workerId?: string;
}

/** One task for each device, so that a retry never repeats a push that another device received. */
export const sendPush: Task<Delivery> = { name: 'send-push' };

/** Turns the news that awaits a push into one push, or waits until the last one is `gapSeconds` old. */
export async function gatherBurst(db: Database, burst: Burst, gapSeconds: number): Promise<void> {
  const { employerId, jobId, kind } = burst;
  await inTransaction(db, async (tx) => {
    const toggle = kind === 'new_match' ? employers.notifyMatches : employers.notifyApplicants;
    // The lock lets one server at a time gather, and keeps tasks from being queued for a deleted account.
    const [employer] = await tx
      .select({ wantsPush: toggle })
      .from(employers)
      .where(eq(employers.id, employerId))
      .for('no key update');
    if (!employer) return;

    const ofBurst = and(eq(notifications.jobId, jobId), eq(notifications.kind, kind));
    const waiting = and(ofBurst, eq(notifications.awaitsPush, true));
    if ((await tx.$count(notifications, waiting)) === 0) return;
    const justPushed = and(
      ofBurst,
      eq(notifications.awaitsPush, false),
      gt(notifications.pushedAt, secondsFromNow(-gapSeconds)),
    );
    const [last] = await tx
      .select({ secondsAgo: sql`extract(epoch from now() - ${notifications.pushedAt})`.mapWith(Number) })
      .from(notifications)
      .where(justPushed)
      .limit(1);
    if (last && gapSeconds > 0) {
      const delaySeconds = Math.ceil(gapSeconds - last.secondsAgo);
      return enqueue(tx, groupPushes, burst, { key: `${jobId} ${kind}`, delaySeconds });
    }

    const taken = await tx
      .update(notifications)
      .set({ awaitsPush: false, pushedAt: now })
      .where(waiting)
      .returning({ workerId: notifications.workerId, read: notifications.read });
    const unread = taken.filter(({ read }) => !read);
    if (!employer.wantsPush || unread.length === 0) return;

    const devices = await tx
      .select({ deviceId: pushTokens.id })
      .from(pushTokens)
      .where(eq(pushTokens.employerId, employerId));
    const news = {
      ...burst,
      count: unread.length,
      workerId: unread.length === 1 ? unread[0]?.workerId : undefined,
    };
    await enqueue(
      tx,
      sendPush,
      devices.map((device) => ({ ...news, ...device })),
    );
  });
}

export interface Addressee {
  token: string;
  platform: 'ios' | 'android';
  language: Language;
  jobTitle: string;
  workerName: string | null;
}

/** Undefined once the device has signed out or passed to another account. */
export async function addresseeOf(db: Database, delivery: Delivery): Promise<Addressee | undefined> {
  const { token, platform, language } = pushTokens;
  const [addressee] = await db
    .select({ token, platform, language, jobTitle: jobs.title, workerName: workers.name })
    .from(pushTokens)
    .innerJoin(signIns, and(eq(signIns.id, pushTokens.signInId), gt(signIns.expiresAt, now)))
    .innerJoin(jobs, and(eq(jobs.id, delivery.jobId), eq(jobs.employerId, pushTokens.employerId)))
    .leftJoin(workers, sql`${workers.id} = ${delivery.workerId ?? null}`)
    .where(eq(pushTokens.id, delivery.deviceId));
  return addressee;
}

export async function dropDevice(db: Database, deviceId: string): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.id, deviceId));
}
