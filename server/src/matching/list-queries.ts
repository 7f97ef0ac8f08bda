import { LIMITS } from '@hiring/domain/limits';
import { monthlyPay } from '@hiring/domain/pay';
import { and, eq, not, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { jsonRows, prepared, preparedSql, value, valuesNamed } from '../db/prepared';
import { applications } from '../db/schema/applications';
import type { JobRow } from '../db/schema/jobs';
import { matches } from '../db/schema/matches';
import { announceWorkerReads } from './locks';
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

// Conditions for prepared queries that are run with a `jobId`, and for one match a `workerId`.
export const isListed = and(eq(matches.jobId, value('jobId')), not(matches.dismissed));
export const isTheMatch = and(eq(matches.jobId, value('jobId')), eq(matches.workerId, value('workerId')));

// One row, since fifty cost the server more to read.
const selectList = preparedSql<{ list: Listed[] }>(sql`
  select coalesce(json_agg(listed), '[]') as list from (
    select worker_id as "workerId", score, near, distance_km as "distanceKm", pay_gap as "payGap",
      worker_id in (select worker_id from applications where job_id = ${value('jobId')} and status = 'invited') as invited
    from matches where ${isListed}
  ) listed`);

export async function readList(tx: Database, jobId: string): Promise<Listed[]> {
  return onlyRow(await selectList(tx, { jobId })).list;
}

/** The rank that a newcomer must beat. Invited workers are never replaced. */
export function barOf(list: Listed[]): number {
  if (list.length < LIMITS.matchesPerJob) return 0;
  return Math.min(TOP_RANK, ...list.filter(({ invited }) => !invited).map(rankOf));
}

const insertMatchesAndBar = preparedSql(sql`
  with added as (
    insert into matches (job_id, worker_id, score, near, distance_km, pay_gap)
    select ${value('id')}, * from ${jsonRows('added')}
      as added ("workerId" uuid, score int, near boolean, "distanceKm" int, "payGap" int)
  )
  insert into match_bars (job_id, category, city_id, monthly_pay, bar)
  values (${value('id')}, ${value('category')}, ${value('cityId')}, ${value('offer')}, ${value('bar')})
  on conflict (job_id) do update
  set category = excluded.category, city_id = excluded.city_id, monthly_pay = excluded.monthly_pay, bar = excluded.bar`);

/** Adds newcomers to an active job's list, which holds `stored`, and records what the next one needs to enter. */
export async function settleList(
  tx: Database,
  job: MatchedJob,
  stored: Listed[],
  newcomers: FoundWorker[] = [],
): Promise<void> {
  const added = newcomers.map((worker) =>
    Object.assign(rate(job, worker), { workerId: worker.id, invited: false }),
  );
  await insertMatchesAndBar(tx, {
    ...job,
    added: JSON.stringify(added),
    offer: monthlyPay(job.payAmount, job.payUnit),
    bar: barOf([...stored, ...added]),
  });
}

/** Fills the places that `stored` leaves free on a locked, active job. Announce the worker reads first. */
export async function fillList(tx: Database, job: MatchedJob, stored: Listed[]): Promise<void> {
  await settleList(tx, job, stored, await findBestWorkers(tx, job, LIMITS.matchesPerJob - stored.length));
}

/** Fills the free places of a locked job, if it is active. */
export async function refill(tx: Database, job: JobRow): Promise<void> {
  if (job.status !== 'active') return;
  await announceWorkerReads(tx);
  await fillList(tx, job, await readList(tx, job.id));
}

export const updateRating = prepared((tx) =>
  tx
    .update(matches)
    .set(valuesNamed('score', 'near', 'distanceKm', 'payGap'))
    .where(isTheMatch),
);

const deleteMatch = prepared((tx) =>
  tx.delete(matches).where(isTheMatch).returning({ dismissed: matches.dismissed }),
);

/** Takes a worker off a locked job's list. Says whether that freed a place. */
export async function takeOffList(tx: Database, jobId: string, workerId: string): Promise<boolean> {
  const [left] = await deleteMatch(tx, { jobId, workerId });
  return left !== undefined && !left.dismissed;
}

/** Takes a worker off a locked job's list and refills the place. */
export async function leaveMatches(tx: Database, job: JobRow, workerId: string): Promise<void> {
  if (await takeOffList(tx, job.id, workerId)) await refill(tx, job);
}
