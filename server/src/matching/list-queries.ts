import { LIMITS } from '@hiring/domain/limits';
import { monthlyPay } from '@hiring/domain/pay';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { applications } from '../db/schema/applications';
import { jobs, type JobRow } from '../db/schema/jobs';
import { matchBars, matches } from '../db/schema/matches';
import { rankOf, rate, TOP_RANK, type Rating } from './ranks';
import { findBestWorkers, type FoundWorker, type MatchedJob } from './search-queries';

export interface Listed extends Rating {
  workerId: string;
  invited: boolean;
}

export const ratingColumns = {
  score: matches.score,
  near: matches.near,
  distanceKm: matches.distanceKm,
  payGap: matches.payGap,
};

/** A worker who answers an invite leaves the matches, so any application of a match is an open invite. */
export const inviteOfMatch = and(
  eq(applications.jobId, matches.jobId),
  eq(applications.workerId, matches.workerId),
);
export const isInvited = sql<boolean>`${applications.id} is not null`;

export function isMatchOf(jobId: string, workerId: string): SQL | undefined {
  return and(eq(matches.jobId, jobId), eq(matches.workerId, workerId));
}

export function isListedFor(jobId: string): SQL | undefined {
  return and(eq(matches.jobId, jobId), not(matches.dismissed));
}

/** Locks in id order, so that two transactions never wait for each other. Missing jobs are left out. */
export function lockJobs(tx: Database, ids: string[]): Promise<JobRow[]> {
  return tx.select().from(jobs).where(inArray(jobs.id, ids)).orderBy(jobs.id).for('no key update');
}

const WORKER_READERS_LOCK = 7_002;

/**
 * A transaction that rates workers may miss a change that commits meanwhile, while the task for that change
 * cannot see the transaction's rows yet. So it announces itself here first, and the task waits for it.
 */
export async function announceWorkerReads(tx: Database): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${WORKER_READERS_LOCK})`);
}

/** Outside a transaction, so that the lock is let go as soon as it is won. */
export async function waitForWorkerReads(db: Database): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(${WORKER_READERS_LOCK})`);
}

export function readList(tx: Database, jobId: string): Promise<Listed[]> {
  return tx
    .select({ workerId: matches.workerId, ...ratingColumns, invited: isInvited })
    .from(matches)
    .leftJoin(applications, inviteOfMatch)
    .where(isListedFor(jobId))
    .prepare('match_list')
    .execute();
}

export async function addMatches(tx: Database, job: MatchedJob, found: FoundWorker[]): Promise<void> {
  if (found.length === 0) return;
  const rows = found.map((worker) => ({ workerId: worker.id, ...rate(job, worker) }));
  await tx.execute(sql`
    insert into matches (job_id, worker_id, score, near, distance_km, pay_gap)
    select ${job.id}, * from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as found ("workerId" uuid, score int, near boolean, "distanceKm" int, "payGap" int)`);
}

/** The rank that a newcomer must beat. Invited workers are never replaced. */
export function barOf(list: Listed[]): number {
  if (list.length < LIMITS.matchesPerJob) return 0;
  return Math.min(TOP_RANK, ...list.filter(({ invited }) => !invited).map(rankOf));
}

/** Records what a newcomer now needs to enter this active job's list. */
export async function saveBar(tx: Database, job: MatchedJob): Promise<void> {
  const terms = {
    category: job.category,
    cityId: job.cityId,
    monthlyPay: monthlyPay(job.payAmount, job.payUnit),
    bar: barOf(await readList(tx, job.id)),
  };
  await tx
    .insert(matchBars)
    .values({ jobId: job.id, ...terms })
    .onConflictDoUpdate({ target: matchBars.jobId, set: terms });
}

/** Fills the free places of a locked job, if it is active. */
export async function refill(tx: Database, job: JobRow): Promise<void> {
  if (job.status !== 'active') return;
  await announceWorkerReads(tx);
  const free = LIMITS.matchesPerJob - (await tx.$count(matches, isListedFor(job.id)));
  await addMatches(tx, job, await findBestWorkers(tx, job, free));
  await saveBar(tx, job);
}

/** Takes a worker off a locked job's list and refills the place. */
export async function leaveMatches(tx: Database, job: JobRow, workerId: string): Promise<void> {
  const [left] = await tx
    .delete(matches)
    .where(isMatchOf(job.id, workerId))
    .returning({ dismissed: matches.dismissed });
  if (left && !left.dismissed) await refill(tx, job);
}
