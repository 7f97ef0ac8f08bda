import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared, preparedSql, value } from '../db/prepared';
import { jobs, type JobRow } from '../db/schema/jobs';
import { workers } from '../db/schema/workers';

const lockedJobs = prepared((tx) =>
  tx
    .select()
    .from(jobs)
    .where(sql`${jobs.id} = any(${value('ids')})`)
    .orderBy(jobs.id)
    .for('no key update'),
);

/** Locks in id order, so that two transactions never wait for each other. Missing jobs are left out. */
export function lockJobs(tx: Database, ids: string[]): Promise<JobRow[]> {
  return lockedJobs(tx, { ids });
}

const selectWorker = (tx: Database) =>
  tx
    .select()
    .from(workers)
    .where(eq(workers.id, value('workerId')));

export const workerById = prepared(selectWorker);
/** Keeps a worker from changing until the transaction ends. */
export const heldWorker = prepared((tx) => selectWorker(tx).for('share'));
/** For the one transaction that may change them. */
export const lockedWorker = prepared((tx) => selectWorker(tx).for('no key update'));

const WORKER_READERS_LOCK = sql.raw('7002');

/**
 * A transaction that rates workers may miss a change that commits meanwhile, while the task for that change
 * cannot see the transaction's rows yet. So it announces itself here first, and the task waits for it.
 */
export const announceWorkerReads = preparedSql(
  sql`select pg_advisory_xact_lock_shared(${WORKER_READERS_LOCK})`,
);

/** Outside a transaction, so that the lock is let go as soon as it is won. */
export const waitForWorkerReads = preparedSql(sql`select pg_advisory_xact_lock(${WORKER_READERS_LOCK})`);
