import type { Application } from '@hiring/domain/schemas/application';
import type { MatchesPage } from '@hiring/domain/schemas/match';
import type { PageQuery } from '@hiring/domain/schemas/page';
import { and, eq, not, sql } from 'drizzle-orm';
import * as z from 'zod/mini';
import { workerColumns } from '../applicants/worker-view';
import { inTransaction, onlyRow, preparedOnce, type Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { cursorPart, readCursor, toPage } from '../db/paging';
import { applications } from '../db/schema/applications';
import { matches } from '../db/schema/matches';
import { workers } from '../db/schema/workers';
import { findOwnJob, lockOwnJob, type OwnJob } from '../jobs/queries';
import { found, Refused } from '../refused';
import { inviteOfMatch, isInvited, isMatchOf, ratingColumns, refill, saveBar } from './list-queries';
import { comparePlaces, inListOrder, placeOf } from './ranks';

const listPlace = z.tuple([cursorPart.int, cursorPart.int, cursorPart.int, cursorPart.id]);

const matchesOfJob = preparedOnce((db) =>
  db
    .select({
      match: jsonRow({
        id: matches.id,
        jobId: matches.jobId,
        workerId: matches.workerId,
        ...ratingColumns,
        dismissed: matches.dismissed,
        createdAt: matches.createdAt,
        invited: isInvited,
        worker: jsonRow(workerColumns),
      }),
    })
    .from(matches)
    .innerJoin(workers, eq(workers.id, matches.workerId))
    .leftJoin(applications, inviteOfMatch)
    // A worker who has just turned inactive is hidden before the queue gives their place away.
    .where(and(eq(matches.jobId, sql.placeholder('jobId')), not(matches.dismissed), workers.active))
    .prepare('matches_of_job'),
);

/** A list holds at most 50, so it is read whole and paged here. */
export async function listMatches(db: Database, job: OwnJob, page: PageQuery): Promise<MatchesPage> {
  const after = readCursor(page.cursor, listPlace);
  await findOwnJob(db, job);
  const rows = await matchesOfJob(db).execute({ jobId: job.jobId });
  const list = inListOrder(rows.map(({ match }) => match));
  const rest = after ? list.filter((match) => comparePlaces(placeOf(match), after) > 0) : list;
  return toPage(rest, page.limit, placeOf);
}

/** Harmless to repeat. */
export function dismissMatch(db: Database, own: OwnJob, workerId: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    const job = await lockOwnJob(tx, own);
    found(
      await tx
        .update(matches)
        .set({ dismissed: true })
        .where(isMatchOf(job.id, workerId))
        .returning({ id: matches.id }),
    );
    await refill(tx, job);
  });
}

export function inviteMatch(db: Database, own: OwnJob, workerId: string): Promise<Application> {
  return inTransaction(db, async (tx) => {
    const job = await lockOwnJob(tx, own);
    if (job.status !== 'active') throw new Refused('job_not_active');
    const ofWorker = and(eq(applications.jobId, job.id), eq(applications.workerId, workerId));
    if (await tx.$count(applications, and(ofWorker, eq(applications.source, 'invited')))) {
      throw new Refused('already_invited');
    }
    const [match] = await tx
      .select({ score: matches.score })
      .from(matches)
      .innerJoin(workers, eq(workers.id, matches.workerId))
      .where(and(isMatchOf(job.id, workerId), not(matches.dismissed), workers.active));
    if (!match) throw new Refused('not_a_match');

    const invite = onlyRow(
      await tx
        .insert(applications)
        .values({ jobId: job.id, workerId, source: 'invited', status: 'invited', matchScore: match.score })
        .returning(),
    );
    await saveBar(tx, job);
    return { ...invite, jobId: job.id };
  });
}
