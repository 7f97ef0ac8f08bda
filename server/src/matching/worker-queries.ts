import { LIMITS } from '@hiring/domain/limits';
import { MATCH_SCORE, POINTS } from '@hiring/domain/match-score';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { prepared, preparedSql, value } from '../db/prepared';
import { applications } from '../db/schema/applications';
import type { JobRow } from '../db/schema/jobs';
import { matches } from '../db/schema/matches';
import type { WorkerRow } from '../db/schema/workers';
import { notify, type News } from '../notifications/notify';
import type { Task } from '../queue/task';
import { nearbyCityIds } from './geography';
import {
  barOf,
  leaveMatches,
  readList,
  settleList,
  takeOffList,
  updateRating,
  type Listed,
} from './list-queries';
import { announceWorkerReads, lockJobs, waitForWorkerReads, workerById } from './locks';
import { inListOrder, rankOf, rate } from './ranks';
import { findBestWorkers, type FoundWorker } from './search-queries';

/** Brings every list and score up to date with a new, changed or erased worker. */
export const workerChanged: Task<{ workerId: string }> = { name: 'worker-changed', batchSize: 4 };

// Few enough that an employer never waits long for their own job.
const JOBS_PER_TRANSACTION = 20;

async function readWorker(db: Database, workerId: string): Promise<WorkerRow> {
  return onlyRow(await workerById(db, { workerId }));
}

/** Lists whose bar the worker would beat from that place. The first test of the bar bounds the index range. */
function listsBeatenFrom(place: SQL, near: boolean, placePoints: number): SQL {
  const rank = rankOf({ near, score: POINTS.skill + placePoints });
  return sql`
    select job_id from match_bars
    where ${place} and category = any(${value('skills')}) and bar < ${sql.raw(String(rank + POINTS.pay))}
      and (bar < ${sql.raw(String(rank))} or monthly_pay >= ${value('monthlyPay')})`;
}

const touchedJobs = preparedSql<{ job_id: string }>(sql`
  select job_id from applications where worker_id = ${value('id')} and job_id is not null
  union select job_id from matches where worker_id = ${value('id')} and not dismissed
  union ${listsBeatenFrom(sql`city_id = ${value('cityId')}`, true, POINTS.sameCity)}
  union ${listsBeatenFrom(sql`city_id = any(${value('nearby')})`, true, POINTS.nearby)}
  union ${listsBeatenFrom(sql`true`, false, 0)}
  order by job_id`);

/** The jobs that hold the worker, or that the worker may enter, in id order. */
async function jobIdsTouchedBy(db: Database, worker: WorkerRow): Promise<string[]> {
  const skills = worker.active ? worker.skills : [];
  const rows = await touchedJobs(db, { ...worker, skills, nearby: nearbyCityIds(worker) });
  return rows.map((row) => row.job_id);
}

/** A match whose rank fell gives way, like any last match, to a worker who is now strictly better. */
async function rescoreMatch(tx: Database, job: JobRow, worker: WorkerRow, listed: Listed): Promise<void> {
  const rating = rate(job, worker);
  await updateRating(tx, { ...rating, jobId: job.id, workerId: worker.id });
  if (job.status !== 'active' || listed.invited || rankOf(rating) === rankOf(listed)) return;

  const list = await readList(tx, job.id);
  const [rival] = rankOf(rating) < rankOf(listed) ? await findBestWorkers(tx, job, 1) : [];
  if (rival && rankOf(rate(job, rival)) > rankOf(rating)) await admit(tx, job, rival, list);
  else await settleList(tx, job, list);
}

/** On a full list the newcomer takes the place of the last match who is not invited. */
async function admit(tx: Database, job: JobRow, worker: FoundWorker, list: Listed[]): Promise<void> {
  const isFull = list.length >= LIMITS.matchesPerJob;
  const last = isFull ? inListOrder(list).findLast(({ invited }) => !invited) : undefined;
  if (last) await takeOffList(tx, job.id, last.workerId);
  await settleList(
    tx,
    job,
    list.filter((listed) => listed !== last),
    [worker],
  );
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
    return true;
  }
  return false;
}

const applicationsAmong = prepared((tx) =>
  tx
    .select()
    .from(applications)
    .where(
      and(eq(applications.workerId, value('workerId')), sql`${applications.jobId} = any(${value('jobIds')})`),
    ),
);

const dismissalsAmong = prepared((tx) =>
  tx
    .select({ jobId: matches.jobId })
    .from(matches)
    .where(
      and(
        eq(matches.workerId, value('workerId')),
        sql`${matches.jobId} = any(${value('jobIds')})`,
        matches.dismissed,
      ),
    ),
);

async function matchToJobs(tx: Database, workerId: string, jobIds: string[]): Promise<void> {
  const locked = await lockJobs(tx, jobIds);
  await announceWorkerReads(tx);
  const worker = await readWorker(tx, workerId);
  const applied = await applicationsAmong(tx, { workerId, jobIds });
  const dismissed = await dismissalsAmong(tx, { workerId, jobIds });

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
