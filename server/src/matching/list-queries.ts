import { LIMITS } from '@hiring/domain/limits';
import { monthlyPay } from '@hiring/domain/pay';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { applications } from '../db/schema/applications';
import { jobs, type JobRow } from '../db/schema/jobs';
import { matches } from '../db/schema/matches';
import { statement } from '../db/statement';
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

const value = sql.placeholder;
const WORKER_READERS_LOCK = sql.raw('7002');

/**
 * A transaction that rates workers may miss a change that commits meanwhile, while the task for that change
 * cannot see the transaction's rows yet. So it announces itself here first, and the task waits for it.
 */
export const announceWorkerReads = statement(
  'announce_worker_reads',
  sql`select pg_advisory_xact_lock_shared(${WORKER_READERS_LOCK})`,
);

/** Outside a transaction, so that the lock is let go as soon as it is won. */
export const waitForWorkerReads = statement(
  'wait_for_worker_reads',
  sql`select pg_advisory_xact_lock(${WORKER_READERS_LOCK})`,
);

const selectList = statement<Listed>(
  'match_list',
  sql`
  select worker_id as "workerId", score, near, distance_km as "distanceKm", pay_gap as "payGap",
    worker_id in (select worker_id from applications where job_id = ${value('jobId')} and status = 'invited') as invited
  from matches where job_id = ${value('jobId')} and not dismissed`,
);

export function readList(tx: Database, jobId: string): Promise<Listed[]> {
  return selectList(tx, { jobId });
}

const insertMatches = statement(
  'add_matches',
  sql`
  insert into matches (job_id, worker_id, score, near, distance_km, pay_gap)
  select ${value('jobId')}, * from json_to_recordset(${value('rows')}::text::json)
    as found ("workerId" uuid, score int, near boolean, "distanceKm" int, "payGap" int)`,
);

export async function addMatches(tx: Database, job: MatchedJob, found: FoundWorker[]): Promise<void> {
  if (found.length === 0) return;
  const rows = found.map((worker) => Object.assign(rate(job, worker), { workerId: worker.id }));
  await insertMatches(tx, { jobId: job.id, rows: JSON.stringify(rows) });
}

/** The rank that a newcomer must beat. Invited workers are never replaced. */
export function barOf(list: Listed[]): number {
  if (list.length < LIMITS.matchesPerJob) return 0;
  return Math.min(TOP_RANK, ...list.filter(({ invited }) => !invited).map(rankOf));
}

const upsertBar = statement(
  'save_bar',
  sql`
  insert into match_bars (job_id, category, city_id, monthly_pay, bar)
  values (${value('id')}, ${value('category')}, ${value('cityId')}, ${value('offer')}, ${value('bar')})
  on conflict (job_id) do update
  set category = excluded.category, city_id = excluded.city_id, monthly_pay = excluded.monthly_pay, bar = excluded.bar`,
);

/** Records what a newcomer now needs to enter this active job's list. */
export async function saveBar(tx: Database, job: MatchedJob): Promise<void> {
  const bar = barOf(await readList(tx, job.id));
  await upsertBar(tx, { ...job, offer: monthlyPay(job.payAmount, job.payUnit), bar });
}

const countListed = statement<{ listed: number }>(
  'count_listed',
  sql`
  select count(*)::int as listed from matches where job_id = ${value('jobId')} and not dismissed`,
);

/** Fills the free places of a locked job, if it is active. */
export async function refill(tx: Database, job: JobRow): Promise<void> {
  if (job.status !== 'active') return;
  await announceWorkerReads(tx);
  const { listed } = onlyRow(await countListed(tx, { jobId: job.id }));
  await addMatches(tx, job, await findBestWorkers(tx, job, LIMITS.matchesPerJob - listed));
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
