import type { ApplicantFilter, ApplicantSort, FilterCounts } from '@hiring/domain/applicant-view';
import type { Reach } from '@hiring/domain/match-score';
import type { Applicant, ApplicantsPage, ApplicantsQuery } from '@hiring/domain/schemas/application';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { lastContact, lastOutcome } from '../contacts/queries';
import type { Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { pageSize, readCursor, toPage } from '../db/paging';
import { prepared, preparedSql, value, type Prepared } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { workers } from '../db/schema/workers';
import { findOwnJob, isOwnJob, type OwnJob } from '../jobs/queries';
import { found } from '../refused';
import { countsOf, FILTERS, isApplicant } from './filters';
import { CURSORS, NARROWING, narrowingValues, SORT_VALUES, sortKeyOf } from './view-conditions';
import { shownReach, shownWorker, workerColumns, type LocatedWorker } from './worker-view';

const ofJob = and(eq(applications.jobId, value('jobId')), isApplicant);
const toWorker = eq(workers.id, applications.workerId);

interface Shape {
  filter: ApplicantFilter;
  sort: ApplicantSort;
  isLaterPage: boolean;
  isNarrowed: boolean;
}

interface Page {
  cityId: string;
  counts: FilterCounts;
  rows: (Omit<Applicant, 'worker' | keyof Reach> & { worker: LocatedWorker; sortValue: number })[];
}

// It takes the table's name for the rest of the statement, so the counts and the rows share one search.
const withNarrowed = sql`with applications as materialized (
  select applications.* from applications join workers on ${toWorker} where ${and(ofJob, NARROWING)})`;

/** One statement, so that the counts agree with the rows. No row when the job is not this employer's. */
function pageQuery({ filter, sort, isLaterPage, isNarrowed }: Shape): Prepared<Page[]> {
  const key = sortKeyOf(sort);
  const afterCursor = sql`${Object.values(key)} < ${Object.keys(key).map((part) => value(part))}`;
  const row = jsonRow({
    ...getTableColumns(applications),
    worker: jsonRow(workerColumns),
    lastContact,
    lastOutcome,
    sortValue: SORT_VALUES[sort] ?? sql`0`,
  });
  return preparedSql<Page>(sql`
    ${isNarrowed ? withNarrowed : undefined}
    select city_id as "cityId", (select ${countsOf(FILTERS)} from applications where ${ofJob}) as counts,
      to_json(array(
        select ${row} from applications join workers on ${toWorker}
        where ${and(ofJob, FILTERS[filter], isLaterPage ? afterCursor : undefined)}
        order by ${sql.join(Object.values(key).map(desc), sql`, `)} limit ${pageSize}
      )) as rows
    from jobs where ${isOwnJob}`);
}

const pageQueries = new Map<string, Prepared<Page[]>>();

function pageQueryFor(shape: Shape): Prepared<Page[]> {
  const key = Object.values(shape).join();
  const query = pageQueries.get(key) ?? pageQuery(shape);
  pageQueries.set(key, query);
  return query;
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

  const { cityId, counts, rows } = found(await pageQueryFor(shape)(db, values));
  const { items, nextCursor } = toPage(rows, limit, (row) => [
    sort,
    row.status !== 'withdrawn',
    row.sortValue,
    row.appliedAt,
    row.id,
  ]);
  return {
    // Filled in where they are: copying fifty wide objects shows in a profile.
    items: items.map((row) =>
      Object.assign(row, shownReach(cityId, row.worker), {
        worker: shownWorker(row.worker, row.status !== 'withdrawn'),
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
