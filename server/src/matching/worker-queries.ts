import { LIMITS } from '@hiring/domain/limits';
import { MATCH_SCORE, POINTS } from '@hiring/domain/match-score';
import { and, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { applications } from '../db/schema/applications';
import type { JobRow } from '../db/schema/jobs';
import { matchBars, matches } from '../db/schema/matches';
import { workers, type WorkerRow } from '../db/schema/workers';
import { notify, type News } from '../notifications/notify';
import type { Task } from '../queue/task';
import { nearbyCityIds } from './geography';
import {
  addMatches,
  announceWorkerReads,
  barOf,
  isMatchOf,
  leaveMatches,
  lockJobs,
  readList,
  saveBar,
  waitForWorkerReads,
  type Listed,
} from './list-queries';
import { inListOrder, rankOf, rate } from './ranks';
import { findBestWorkers, type FoundWorker } from './search-queries';

/** Brings every list and score up to date with a new, changed or erased worker. */
export const workerChanged: Task<{ workerId: string }> = { name: 'worker-changed', batchSize: 4 };

// Few enough that an employer never waits long for their own job.
const JOBS_PER_TRANSACTION = 20;

async function readWorker(db: Database, id: string): Promise<WorkerRow> {
  return onlyRow(await db.select().from(workers).where(eq(workers.id, id)));
}

/** Lists whose bar the worker would beat from that place. The first test bounds the index range. */
function beatenFrom(worker: WorkerRow, near: boolean, placePoints: number): SQL | undefined {
  const rank = rankOf({ near, score: POINTS.skill + placePoints });
  return and(
    inArray(matchBars.category, worker.active ? worker.skills : []),
    lt(matchBars.bar, rank + POINTS.pay),
    sql`(${matchBars.bar} < ${rank} or ${matchBars.monthlyPay} >= ${worker.monthlyPay})`,
  );
}

/** The jobs that hold the worker, or that the worker may enter, in id order. */
async function jobIdsTouchedBy(db: Database, worker: WorkerRow): Promise<string[]> {
  const lists = (...conditions: (SQL | undefined)[]) =>
    db
      .select({ jobId: matchBars.jobId })
      .from(matchBars)
      .where(and(...conditions));
  const rows = await union(
    db.select({ jobId: applications.jobId }).from(applications).where(eq(applications.workerId, worker.id)),
    db
      .select({ jobId: matches.jobId })
      .from(matches)
      .where(and(eq(matches.workerId, worker.id), not(matches.dismissed))),
    lists(eq(matchBars.cityId, worker.cityId), beatenFrom(worker, true, POINTS.sameCity)),
    lists(inArray(matchBars.cityId, nearbyCityIds(worker)), beatenFrom(worker, true, POINTS.nearby)),
    lists(beatenFrom(worker, false, 0)),
  );
  return rows.flatMap(({ jobId }) => jobId ?? []).sort();
}

/** A match whose rank fell gives way, like any last match, to a worker who is now strictly better. */
async function rescoreMatch(tx: Database, job: JobRow, worker: WorkerRow, listed: Listed): Promise<void> {
  const rating = rate(job, worker);
  await tx.update(matches).set(rating).where(isMatchOf(job.id, worker.id));
  if (job.status !== 'active' || listed.invited || rankOf(rating) === rankOf(listed)) return;
  if (rankOf(rating) < rankOf(listed)) {
    const [rival] = await findBestWorkers(tx, job, 1);
    if (rival && rankOf(rate(job, rival)) > rankOf(rating))
      await admit(tx, job, rival, await readList(tx, job.id));
  }
  await saveBar(tx, job);
}

/** On a full list the newcomer takes the place of the last match who is not invited. */
async function admit(tx: Database, job: JobRow, worker: FoundWorker, list: Listed[]): Promise<void> {
  const last = inListOrder(list).findLast(({ invited }) => !invited);
  if (last && list.length >= LIMITS.matchesPerJob)
    await tx.delete(matches).where(isMatchOf(job.id, last.workerId));
  await addMatches(tx, job, [worker]);
}

/** Says whether the worker became a match of this locked job. */
async function placeWorker(tx: Database, job: JobRow, worker: WorkerRow): Promise<boolean> {
  const rating = worker.active ? rate(job, worker) : undefined;
  const list = await readList(tx, job.id);
  const listed = list.find(({ workerId }) => workerId === worker.id);
  if (!rating || rating.score < MATCH_SCORE) {
    if (listed) await leaveMatches(tx, job, worker.id);
  } else if (listed) {
    await rescoreMatch(tx, job, worker, listed);
  } else if (job.status === 'active' && rankOf(rating) > barOf(list)) {
    await admit(tx, job, worker, list);
    await saveBar(tx, job);
    return true;
  }
  return false;
}

async function matchToJobs(tx: Database, workerId: string, jobIds: string[]): Promise<void> {
  const locked = await lockJobs(tx, jobIds);
  await announceWorkerReads(tx);
  const worker = await readWorker(tx, workerId);
  const applied = await tx
    .select()
    .from(applications)
    .where(and(eq(applications.workerId, workerId), inArray(applications.jobId, jobIds)));
  const dismissed = await tx
    .select({ jobId: matches.jobId })
    .from(matches)
    .where(and(eq(matches.workerId, workerId), inArray(matches.jobId, jobIds), matches.dismissed));

  const news: News[] = [];
  for (const job of locked) {
    const { score, near } = rate(job, worker);
    const application = applied.find(({ jobId }) => jobId === job.id);
    if (application && !worker.erased && application.matchScore !== score) {
      await tx.update(applications).set({ matchScore: score }).where(eq(applications.id, application.id));
    }
    if (application && application.status !== 'invited') continue;
    if (dismissed.some(({ jobId }) => jobId === job.id)) continue;
    if (await placeWorker(tx, job, worker)) {
      news.push({ kind: 'new_match', employerId: job.employerId, jobId: job.id, workerId, push: near });
    }
  }
  await notify(tx, news);
}

export async function matchWorker(db: Database, workerId: string): Promise<void> {
  await waitForWorkerReads(db);
  const jobIds = await jobIdsTouchedBy(db, await readWorker(db, workerId));
  for (let from = 0; from < jobIds.length; from += JOBS_PER_TRANSACTION) {
    await inTransaction(db, (tx) =>
      matchToJobs(tx, workerId, jobIds.slice(from, from + JOBS_PER_TRANSACTION)),
    );
  }
}
