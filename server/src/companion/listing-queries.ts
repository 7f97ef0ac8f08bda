import { LIMITS } from '@hiring/domain/limits';
import type { Inbox, ListedJobsPage, ListedJobsQuery } from '@hiring/domain/schemas/companion';
import { and, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { preparedOnce, type Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { NEWEST, newestFirst, readCursor, toPage } from '../db/paging';
import { applications } from '../db/schema/applications';
import { employers } from '../db/schema/employers';
import { jobs } from '../db/schema/jobs';
import { videoRequests } from '../db/schema/video-requests';
import { workers } from '../db/schema/workers';
import { found } from '../refused';

const value = sql.placeholder;
const poster = { employerName: employers.name, businessName: employers.businessName };
const listedJob = { ...getTableColumns(jobs), ...poster };
const isActive = sql`${jobs.status} = 'active'`;

const activeJobs = (name: string, condition?: SQL) =>
  preparedOnce((db) =>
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
      .limit(value('limit'))
      .prepare(name),
  );
const activeAnywhere = activeJobs('active_jobs');
const activeInCity = activeJobs('active_jobs_in_city', eq(jobs.cityId, value('cityId')));

export async function listActiveJobs(
  db: Database,
  { cityId, cursor, limit }: ListedJobsQuery,
): Promise<ListedJobsPage> {
  const [createdAt, id] = readCursor(cursor, newestFirst) ?? NEWEST;
  const query = cityId === undefined ? activeAnywhere : activeInCity;
  const rows = await query(db).execute({ cityId, createdAt, id, limit: limit + 1 });
  return toPage(
    rows.map(({ job }) => job),
    limit,
    (job) => [job.createdAt, job.id],
  );
}

async function applicationsWhere(db: Database, workerId: string, kind: SQL): Promise<Inbox['applications']> {
  const rows = await db
    .select({ application: applications, job: jobs, poster })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .innerJoin(employers, eq(employers.id, jobs.employerId))
    .where(and(eq(applications.workerId, workerId), kind, isActive))
    .orderBy(desc(applications.createdAt))
    .limit(LIMITS.page);
  return rows.map((row) => ({ ...row.application, jobId: row.job.id, job: { ...row.job, ...row.poster } }));
}

export async function readInbox(db: Database, workerId: string): Promise<Inbox> {
  found(
    await db
      .select({ id: workers.id })
      .from(workers)
      .where(and(eq(workers.id, workerId), eq(workers.erased, false))),
  );
  const requests = await db
    .select({ request: videoRequests, job: jobs, poster })
    .from(videoRequests)
    .innerJoin(jobs, eq(jobs.id, videoRequests.jobId))
    .innerJoin(employers, eq(employers.id, jobs.employerId))
    .where(and(eq(videoRequests.workerId, workerId), isActive))
    .orderBy(desc(videoRequests.createdAt))
    .limit(LIMITS.page);
  return {
    invites: await applicationsWhere(db, workerId, eq(applications.status, 'invited')),
    applications: await applicationsWhere(db, workerId, isNotNull(applications.appliedAt)),
    videoRequests: requests.map((row) => ({ ...row.request, job: { ...row.job, ...row.poster } })),
  };
}
