import { isDeepStrictEqual } from 'node:util';
import { MATCH_SCORE } from '@hiring/domain/match-score';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { applications } from '../db/schema/applications';
import type { JobRow } from '../db/schema/jobs';
import { matchBars, matches } from '../db/schema/matches';
import { workers } from '../db/schema/workers';
import { found } from '../refused';
import {
  announceWorkerReads,
  inviteOfMatch,
  isInvited,
  isListedFor,
  isMatchOf,
  lockJobs,
  ratingColumns,
  refill,
} from './list-queries';
import { rate } from './ranks';
import { ratedColumns } from './search-queries';

/** An erased worker keeps the score that they had, since nothing is left to work it out from. */
async function rescoreApplications(tx: Database, job: JobRow): Promise<void> {
  const applicants = await tx
    .select({ id: applications.id, matchScore: applications.matchScore, ...ratedColumns })
    .from(applications)
    .innerJoin(workers, eq(workers.id, applications.workerId))
    .where(and(eq(applications.jobId, job.id), not(workers.erased)))
    .orderBy(applications.id)
    .for('no key update', { of: applications });
  const changes = applicants.flatMap((applicant) => {
    const { score } = rate(job, applicant);
    return score === applicant.matchScore ? [] : [{ id: applicant.id, score }];
  });
  if (changes.length === 0) return;
  await tx.execute(sql`
    update applications set match_score = changed.score
    from json_to_recordset(${JSON.stringify(changes)}::text::json) as changed (id uuid, score int)
    where applications.id = changed.id`);
}

/** Rescores the matches that hold their place, and drops the rest for the refill to choose afresh. */
async function rescoreMatches(tx: Database, job: JobRow): Promise<void> {
  const listed = await tx
    .select({
      id: workers.id,
      active: workers.active,
      invited: isInvited,
      ...ratedColumns,
      stored: ratingColumns,
    })
    .from(matches)
    .innerJoin(workers, eq(workers.id, matches.workerId))
    .leftJoin(applications, inviteOfMatch)
    .where(isListedFor(job.id));
  const leaving: string[] = [];
  for (const worker of listed) {
    const rating = rate(job, worker);
    const holdsPlace = worker.invited || job.status !== 'active';
    if (!holdsPlace || !worker.active || rating.score < MATCH_SCORE) leaving.push(worker.id);
    else if (!isDeepStrictEqual(rating, worker.stored)) {
      await tx.update(matches).set(rating).where(isMatchOf(job.id, worker.id));
    }
  }
  if (leaving.length === 0) return;
  await tx.delete(matches).where(and(eq(matches.jobId, job.id), inArray(matches.workerId, leaving)));
}

/**
 * Recomputes a job's matches and rescores its applications, without notifications. Call it after any change
 * of status, role, pay or city. A job that is not active keeps the matches that still fit, and gains none.
 */
export async function rematchJob(tx: Database, jobId: string): Promise<void> {
  const job = found(await lockJobs(tx, [jobId]));
  await announceWorkerReads(tx);
  await rescoreApplications(tx, job);
  await rescoreMatches(tx, job);
  if (job.status === 'active') await refill(tx, job);
  else await tx.delete(matchBars).where(eq(matchBars.jobId, jobId));
}
