import type { Application } from '@hiring/domain/schemas/application';
import type { MatchesPage } from '@hiring/domain/schemas/match';
import type { PageQuery } from '@hiring/domain/schemas/page';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod/mini';
import { workerColumns } from '../applicants/worker-view';
import { tiesOf } from '../candidates/queries';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { cursorPart, readCursor, toPage } from '../db/paging';
import { prepared, valuesNamed } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { matches } from '../db/schema/matches';
import { workers } from '../db/schema/workers';
import { findOwnJob, lockOwnJob, type OwnJob } from '../jobs/queries';
import { found, Refused } from '../refused';
import {
  inviteOfMatch,
  isInvited,
  isListed,
  isTheMatch,
  ratingColumns,
  readList,
  refill,
  settleList,
} from './list-queries';
import { comparePlaces, inListOrder, placeOf } from './ranks';

const listPlace = z.tuple([cursorPart.int, cursorPart.int, cursorPart.int, cursorPart.id]);

const matchesOfJob = prepared((db) =>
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
    .where(and(isListed, workers.active)),
);

/** A list holds at most 50, so it is read whole and paged here. */
export async function listMatches(db: Database, job: OwnJob, page: PageQuery): Promise<MatchesPage> {
  const after = readCursor(page.cursor, listPlace);
  await findOwnJob(db, job);
  const rows = await matchesOfJob(db, { jobId: job.jobId });
  const list = inListOrder(rows.map(({ match }) => match));
  const rest = after ? list.filter((match) => comparePlaces(placeOf(match), after) > 0) : list;
  return toPage(rest, page.limit, placeOf);
}

const markDismissed = prepared((tx) =>
  tx.update(matches).set({ dismissed: true }).where(isTheMatch).returning({ id: matches.id }),
);

/** Harmless to repeat. */
export function dismissMatch(db: Database, own: OwnJob, workerId: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    const job = await lockOwnJob(tx, own);
    found(await markDismissed(tx, { jobId: job.id, workerId }));
    await refill(tx, job);
  });
}

const insertInvite = prepared((tx) =>
  tx
    .insert(applications)
    .values({ ...valuesNamed('jobId', 'workerId', 'matchScore'), source: 'invited', status: 'invited' })
    .returning(),
);

export function inviteMatch(db: Database, own: OwnJob, workerId: string): Promise<Application> {
  return inTransaction(db, async (tx) => {
    const job = await lockOwnJob(tx, own);
    if (job.status !== 'active') throw new Refused('job_not_active');
    const [tie] = await tiesOf(tx, { ...own, workerId });
    if (tie?.application?.source === 'invited') throw new Refused('already_invited');
    if (!tie?.match || tie.match.dismissed || !tie.worker.active) throw new Refused('not_a_match');

    const invite = onlyRow(await insertInvite(tx, { jobId: job.id, workerId, matchScore: tie.match.score }));
    await settleList(tx, job, await readList(tx, job.id));
    return { ...invite, jobId: job.id };
  });
}
