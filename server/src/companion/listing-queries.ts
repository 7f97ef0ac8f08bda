import { LIMITS } from '@hiring/domain/limits';
import type { Inbox, ListedJobsPage, ListedJobsQuery } from '@hiring/domain/schemas/companion';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { isApplicant } from '../applicants/filters';
import type { Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { NEWEST, newestFirst, pageSize, readCursor, toPage } from '../db/paging';
import { prepared, value, type Prepared } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { employers } from '../db/schema/employers';
import { jobs } from '../db/schema/jobs';
import { videoRequests } from '../db/schema/video-requests';
import { workerById } from '../matching/locks';
import { found } from '../refused';

const poster = { employerName: employers.name, businessName: employers.businessName };
const listedJob = { ...getTableColumns(jobs), ...poster };
const isActive = sql`${jobs.status} = 'active'`;

const activeJobs = (condition?: SQL) =>
  prepared((db) =>
    db
      .select({ job: jsonRow(listedJob) })
      .from(jobs)
      .innerJoin(employers, eq(employers.id, jobs.employerId))
      .where(
        and(
          isActive,
          condition,
          sql`(${jobs.createdAt}, ${jobs.id}) < (${value('createdAt')}, ${value('id')})`,
        ),
      )
      .orderBy(desc(jobs.createdAt), desc(jobs.id))
      .limit(pageSize),
  );
const activeAnywhere = activeJobs();
const activeInCity = activeJobs(eq(jobs.cityId, value('cityId')));

export async function listActiveJobs(
  db: Database,
  { cityId, cursor, limit }: ListedJobsQuery,
): Promise<ListedJobsPage> {
  const [createdAt, id] = readCursor(cursor, newestFirst) ?? NEWEST;
  const query = cityId === undefined ? activeAnywhere : activeInCity;
  const rows = await query(db, { cityId, createdAt, id, limit: limit + 1 });
  return toPage(
    rows.map(({ job }) => job),
    limit,
    (job) => [job.createdAt, job.id],
  );
}

const applicationsWhere = (kind: SQL) =>
  prepared((db) =>
    db
      .select({
        item: jsonRow({ ...getTableColumns(applications), jobId: jobs.id, job: jsonRow(listedJob) }),
      })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .innerJoin(employers, eq(employers.id, jobs.employerId))
      .where(and(eq(applications.workerId, value('workerId')), kind, isActive))
      .orderBy(desc(applications.createdAt))
      .limit(LIMITS.page),
  );
const invitesOf = applicationsWhere(eq(applications.status, 'invited'));
const applicationsOf = applicationsWhere(isApplicant);

const videoRequestsOf = prepared((db) =>
  db
    .select({ item: jsonRow({ ...getTableColumns(videoRequests), job: jsonRow(listedJob) }) })
    .from(videoRequests)
    .innerJoin(jobs, eq(jobs.id, videoRequests.jobId))
    .innerJoin(employers, eq(employers.id, jobs.employerId))
    .where(and(eq(videoRequests.workerId, value('workerId')), isActive))
    .orderBy(desc(videoRequests.createdAt))
    .limit(LIMITS.page),
);

export async function readInbox(db: Database, workerId: string): Promise<Inbox> {
  found((await workerById(db, { workerId })).filter(({ erased }) => !erased));
  const itemsOf = async <Item>(list: Prepared<{ item: Item }[]>): Promise<Item[]> =>
    (await list(db, { workerId })).map(({ item }) => item);
  return {
    invites: await itemsOf(invitesOf),
    applications: await itemsOf(applicationsOf),
    videoRequests: await itemsOf(videoRequestsOf),
  };
}
