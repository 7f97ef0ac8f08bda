import type { Notification } from '@hiring/domain/schemas/notification';
import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { jsonRows, preparedSql } from '../db/prepared';
import { enqueue, type Task } from '../queue/task';

export type Burst = Pick<Notification, 'employerId' | 'jobId' | 'kind'>;

export interface News extends Burst {
  workerId: string;
  /** False for news that is listed but not worth a buzz, such as a match far away. */
  push?: boolean;
}

/** Gathers a job's unpushed news of one kind into one push. */
export const groupPushes: Task<Burst> = { name: 'group-pushes' };

const insertNotifications = preparedSql(sql`
  insert into notifications (employer_id, kind, job_id, worker_id, awaits_push)
  select * from ${jsonRows('rows')}
    as news ("employerId" uuid, kind text, "jobId" uuid, "workerId" uuid, "awaitsPush" boolean)`);

/** Stores notifications and queues their pushes, to commit with their cause. */
export async function notify(tx: Database, news: News[]): Promise<void> {
  if (news.length === 0) return;
  const rows = news.map(({ push = true, ...row }) => ({ ...row, awaitsPush: push }));
  await insertNotifications(tx, { rows: JSON.stringify(rows) });

  const bursts = rows
    .filter((row) => row.awaitsPush)
    .map(({ employerId, jobId, kind }) => [`${jobId} ${kind}`, { employerId, jobId, kind }] as const);
  await enqueue(tx, groupPushes, [...new Map(bursts).values()]);
}
