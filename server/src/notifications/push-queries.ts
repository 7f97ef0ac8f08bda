import type { Language } from '@hiring/domain/language';
import { and, eq, gt, sql } from 'drizzle-orm';
import { now } from '../db/columns';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { prepared, preparedSql, value } from '../db/prepared';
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

// The lock lets one server at a time gather, and keeps tasks from being queued for a deleted account.
const lockedToggles = prepared((tx) =>
  tx
    .select({ notifyMatches: employers.notifyMatches, notifyApplicants: employers.notifyApplicants })
    .from(employers)
    .where(eq(employers.id, value('employerId')))
    .for('no key update'),
);

const ofBurst = and(eq(notifications.jobId, value('jobId')), eq(notifications.kind, value('kind')));
const isWaiting = and(ofBurst, notifications.awaitsPush);

const burstState = preparedSql<{ waiting: boolean; secondsSincePush: number | null }>(sql`
  select exists (select from notifications where ${isWaiting}) as waiting, (
    select extract(epoch from now() - max(pushed_at))::float8 from notifications where ${ofBurst} and not awaits_push
  ) as "secondsSincePush"`);

const takeWaiting = prepared((tx) =>
  tx
    .update(notifications)
    .set({ awaitsPush: false, pushedAt: now })
    .where(isWaiting)
    .returning({ workerId: notifications.workerId, read: notifications.read }),
);

const devicesOf = prepared((tx) =>
  tx
    .select({ deviceId: pushTokens.id })
    .from(pushTokens)
    .where(eq(pushTokens.employerId, value('employerId'))),
);

/** Turns the news that awaits a push into one push, or waits until the last one is `gapSeconds` old. */
export async function gatherBurst(db: Database, burst: Burst, gapSeconds: number): Promise<void> {
  await inTransaction(db, async (tx) => {
    const [toggles] = await lockedToggles(tx, burst);
    if (!toggles) return;
    const { waiting, secondsSincePush } = onlyRow(await burstState(tx, burst));
    if (!waiting) return;

    if (gapSeconds > 0 && secondsSincePush !== null && secondsSincePush < gapSeconds) {
      const delaySeconds = Math.ceil(gapSeconds - secondsSincePush);
      return enqueue(tx, groupPushes, burst, { key: `${burst.jobId} ${burst.kind}`, delaySeconds });
    }

    const taken = await takeWaiting(tx, burst);
    const wantsPush = burst.kind === 'new_match' ? toggles.notifyMatches : toggles.notifyApplicants;
    const unread = taken.filter(({ read }) => !read);
    if (!wantsPush || unread.length === 0) return;

    const devices = await devicesOf(tx, burst);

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
