import type { ApplicantFilter, ApplicantSort } from '@hiring/domain/applicant-view';
import type { ApplicantsPage, ApplicantsQuery } from '@hiring/domain/schemas/application';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { lastContact, lastOutcome } from '../contacts/queries';
import { type Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { pageSize, readCursor, toPage } from '../db/paging';
import { value, prepared, type Prepared } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { jobs } from '../db/schema/jobs';
import { workers } from '../db/schema/workers';
import { findOwnJob, isOwnJob, type OwnJob } from '../jobs/queries';
import { found } from '../refused';
import { countsOf, FILTERS, isApplicant } from './filters';
import { CURSORS, NARROWING, narrowingValues, SORT_VALUES, sortKeyOf } from './view-conditions';
import { shownReach, shownWorker, workerColumns } from './worker-view';

const ofJob = and(eq(applications.jobId, value('jobId')), isApplicant);
const toWorker = eq(workers.id, applications.workerId);

/** The job's city and the four counts; no row when the job is not this employer's. */
function summaryQuery(db: Database, narrowing?: SQL) {
  // PostgreSQL drops a left join that nothing reads.
  const counts = db
    .select({ counts: countsOf(FILTERS) })
    .from(applications)
    .leftJoin(workers, toWorker)
    .where(and(ofJob, narrowing));
  return db
    .select({ cityId: jobs.cityId, counts: sql<ApplicantsPage['counts']>`${counts}` })
    .from(jobs)
    .where(isOwnJob);
}

interface Shape {
  filter: ApplicantFilter;
  sort: ApplicantSort;
  isLaterPage: boolean;
  isNarrowed: boolean;
}

function rowsQuery(db: Database, { filter, sort, isLaterPage, isNarrowed }: Shape) {
  const key = sortKeyOf(sort);
  const cursor = Object.keys(key).map((part) => value(part));
  return db
    .select({
      applicant: jsonRow({
        ...getTableColumns(applications),
        worker: jsonRow(workerColumns),
        lastContact,
        lastOutcome,
      }),
      sortValue: SORT_VALUES[sort] ?? sql<number>`0`,
    })
    .from(applications)
    .innerJoin(workers, toWorker)
    .where(
      and(
        ofJob,
        FILTERS[filter],
        isNarrowed ? NARROWING : undefined,
        isLaterPage ? sql`${Object.values(key)} < ${cursor}` : undefined,
      ),
    )
    .orderBy(...Object.values(key).map((part) => desc(part)))
    .limit(pageSize);
}

const plainSummary = prepared((db) => summaryQuery(db));
const narrowedSummary = prepared((db) => summaryQuery(db, NARROWING));

const rowsByShape = new Map<string, Prepared<Awaited<ReturnType<typeof rowsQuery>>>>();

function rowsIn(shape: Shape) {
  const key = Object.values(shape).join();
  const rows = rowsByShape.get(key) ?? prepared((db) => rowsQuery(db, shape));
  rowsByShape.set(key, rows);
  return rows;
}

export async function listApplicants(
  db: Database,
  job: OwnJob,
  query: ApplicantsQuery,
): Promise<ApplicantsPage> {
  const { filter, sort, limit } = query;
  const [, present, sortValue, appliedAt, id] = readCursor(query.cursor, CURSORS[sort]) ?? [];
  const narrowing = narrowingValues(query);
  const values = { ...job, ...narrowing, present, sortValue, appliedAt, id, limit: limit + 1 };
  const shape = { filter, sort, isLaterPage: id !== undefined, isNarrowed: narrowing !== undefined };

  const { cityId, counts } = found(await (narrowing ? narrowedSummary : plainSummary)(db, values));
  const rows = await rowsIn(shape)(db, values);

  const { items, nextCursor } = toPage(rows, limit, ({ applicant, sortValue }) => [
    sort,
    applicant.status !== 'withdrawn',
    sortValue,
    applicant.appliedAt,
    applicant.id,
  ]);
  return {
    // Filled in where they are: copying fifty wide objects shows in a profile.
    items: items.map(({ applicant }) =>
      Object.assign(applicant, shownReach(cityId, applicant.worker), {
        jobId: job.jobId,
        worker: shownWorker(applicant.worker, applicant.status !== 'withdrawn'),
      }),
    ),
    nextCursor,
    counts,
  };
}

const languagesSpoken = prepared((db) =>
  db
    .select({ language: sql<string>`unnest(${workers.languages})` })
    .from(applications)
    .innerJoin(workers, toWorker)
    .where(ofJob)
    .groupBy(sql`1`)
    .orderBy(sql`count(*) desc, 1`)
    .limit(50),
);

/** The languages that a job's applicants speak, the commonest first. */
export async function applicantLanguagesOf(db: Database, job: OwnJob): Promise<string[]> {
  await findOwnJob(db, job);
  return (await languagesSpoken(db, job)).map(({ language }) => language);
}
