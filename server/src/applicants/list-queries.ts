import type { ApplicantFilter, ApplicantSort } from '@hiring/domain/applicant-view';
import type { ApplicantsPage, ApplicantsQuery } from '@hiring/domain/schemas/application';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { lastContact, lastOutcome } from '../contacts/queries';
import { preparedOnce, type Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { readCursor, toPage } from '../db/paging';
import { applications } from '../db/schema/applications';
import { jobs } from '../db/schema/jobs';
import { workers } from '../db/schema/workers';
import { findOwnJob, isOwnJob, ownJobPlaceholders, type OwnJob } from '../jobs/queries';
import { found } from '../refused';
import { countsOf, FILTERS, isApplicant } from './filters';
import { CURSORS, narrowingOf, SORT_VALUES, sortKeyOf } from './view-conditions';
import { shownReach, shownWorker, workerColumns } from './worker-view';

const ofJob = and(eq(applications.jobId, sql.placeholder('jobId')), isApplicant);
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
    .where(isOwnJob(ownJobPlaceholders));
}

interface Shape {
  filter: ApplicantFilter;
  sort: ApplicantSort;
  isLaterPage: boolean;
}

function rowsQuery(db: Database, { filter, sort, isLaterPage }: Shape, narrowing?: SQL) {
  const key = sortKeyOf(sort);
  const cursor = Object.keys(key).map((part) => sql.placeholder(part));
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
        narrowing,
        isLaterPage ? sql`${Object.values(key)} < ${cursor}` : undefined,
      ),
    )
    .orderBy(...Object.values(key).map((part) => desc(part)))
    .limit(sql.placeholder('limit'));
}

// The views without narrowing are few and take nearly all the traffic, so each is prepared.
const plainSummary = preparedOnce((db) => summaryQuery(db).prepare('applicants_summary'));
const plainRowsByName = preparedOnce(
  () => new Map<string, ReturnType<ReturnType<typeof rowsQuery>['prepare']>>(),
);

function plainRows(db: Database, shape: Shape) {
  const name = `applicants_${shape.filter}_${shape.sort}_${shape.isLaterPage}`;
  const statement = plainRowsByName(db).get(name) ?? rowsQuery(db, shape).prepare(name);
  plainRowsByName(db).set(name, statement);
  return statement;
}

export async function listApplicants(
  db: Database,
  job: OwnJob,
  query: ApplicantsQuery,
): Promise<ApplicantsPage> {
  const { filter, sort, limit } = query;
  const [, present, value, appliedAt, id] = readCursor(query.cursor, CURSORS[sort]) ?? [];
  const values = { ...job, present, value, appliedAt, id, limit: limit + 1 };
  const shape = { filter, sort, isLaterPage: id !== undefined };
  const narrowing = narrowingOf(query);

  const summary = narrowing ? summaryQuery(db, narrowing) : plainSummary(db);
  const { cityId, counts } = found(await summary.execute(values));
  const rows = await (narrowing ? rowsQuery(db, shape, narrowing) : plainRows(db, shape)).execute(values);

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

/** The languages that a job's applicants speak, the commonest first. */
export async function applicantLanguagesOf(db: Database, job: OwnJob): Promise<string[]> {
  await findOwnJob(db, job);
  const rows = await db
    .select({ language: sql<string>`unnest(${workers.languages})` })
    .from(applications)
    .innerJoin(workers, toWorker)
    .where(ofJob)
    .groupBy(sql`1`)
    .orderBy(sql`count(*) desc, 1`)
    .limit(50)
    .execute({ ...job });
  return rows.map(({ language }) => language);
}
