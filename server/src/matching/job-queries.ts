import { isDeepStrictEqual } from 'node:util';
import { MATCH_SCORE } from '@hiring/domain/match-score';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepared, unseenValue, value } from '../db/prepared';
import { applications } from '../db/schema/applications';
import type { JobRow } from '../db/schema/jobs';
import { matchBars, matches } from '../db/schema/matches';
import { workers } from '../db/schema/workers';
import {
  fillList,
  inviteOfMatch,
  isInvited,
  isListed,
  ratingColumns,
  updateRating,
  type Listed,
} from './list-queries';
import { announceWorkerReads } from './locks';
import { rate } from './ranks';
import { ratedColumns } from './search-queries';

// An erased worker keeps the score that they had, since nothing is left to work it out from.
const lockedApplicants = prepared((tx) =>
  tx
    .select({ id: applications.id, matchScore: applications.matchScore, ...ratedColumns })
    .from(applications)
    .innerJoin(workers, eq(workers.id, applications.workerId))
    .where(and(eq(applications.jobId, value('jobId')), not(workers.erased)))
    .orderBy(applications.id)
    .for('no key update', { of: applications }),
);

async function rescoreApplications(tx: Database, job: JobRow): Promise<void> {
  const changes = (await lockedApplicants(tx, { jobId: job.id })).flatMap((applicant) => {
    const { score } = rate(job, applicant);
    return score === applicant.matchScore ? [] : [{ id: applicant.id, score }];
  });
  if (changes.length === 0) return;
  await tx.execute(sql`
    update applications set match_score = changed.score
    from json_to_recordset(${JSON.stringify(changes)}::text::json) as changed (id uuid, score int)
    where applications.id = changed.id`);
}

/** On an active job only the invited hold their places. */
const placeHolders = prepared((tx) =>
  tx
    .select({ workerId: workers.id, invited: isInvited, ...ratedColumns, stored: ratingColumns })
    .from(matches)
    .leftJoin(applications, inviteOfMatch)
    .innerJoin(workers, eq(workers.id, matches.workerId))
    .where(
      and(isListed, workers.active, sql`(${isInvited} or ${unseenValue('status', 'text')} <> 'active')`),
    ),
);

const deleteOtherMatches = prepared((tx) =>
  tx.delete(matches).where(and(isListed, sql`${matches.workerId} <> all(${value('keptIds')})`)),
);

/** Rescores the matches that hold their place and still fit, drops the rest, and gives what is left. */
async function rescoreMatches(tx: Database, job: JobRow): Promise<Listed[]> {
  const kept: Listed[] = [];
  for (const { workerId, invited, stored, ...worker } of await placeHolders(tx, {
    jobId: job.id,
    status: job.status,
  })) {
    const rating = rate(job, worker);
    if (rating.score < MATCH_SCORE) continue;
    if (!isDeepStrictEqual(rating, stored)) await updateRating(tx, { ...rating, jobId: job.id, workerId });
    kept.push({ ...rating, workerId, invited });
  }
  await deleteOtherMatches(tx, { jobId: job.id, keptIds: kept.map(({ workerId }) => workerId) });
  return kept;
}

/** Recomputes a locked job's matches and scores. One that is not active keeps the matches that still fit. */
export async function rematchJob(tx: Database, job: JobRow): Promise<void> {
  await announceWorkerReads(tx);
  await rescoreApplications(tx, job);
  const kept = await rescoreMatches(tx, job);
  if (job.status === 'active') await fillList(tx, job, kept);
}

const deleteBar = prepared((tx) => tx.delete(matchBars).where(eq(matchBars.jobId, value('id'))));

const OFFER = ['category', 'payAmount', 'payUnit', 'cityId'] as const;

/** Brings the matches in step with a change to a locked job, without notifications. */
export async function followJobChange(tx: Database, before: JobRow, after: JobRow): Promise<void> {
  const opens = before.status !== 'active' && after.status === 'active';
  if (before.status === 'draft') {
    if (!opens) return;
    // A draft has no applications or matches to rescore.
    await announceWorkerReads(tx);
    return fillList(tx, after, []);
  }
  if (opens || OFFER.some((field) => after[field] !== before[field])) await rematchJob(tx, after);
  if (before.status === 'active' && after.status !== 'active') await deleteBar(tx, after);
}
