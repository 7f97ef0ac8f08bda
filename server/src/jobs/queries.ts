import type { Job, JobsPage } from '@hiring/domain/schemas/job';
import type { PageQuery } from '@hiring/domain/schemas/page';
import { JOB_STATUSES, type JobStatus } from '@hiring/domain/status';
import { and, count, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { countsOf, FILTERS, isApplicant, isHired } from '../applicants/filters';
import type { Database } from '../db/database';
import { NEWEST, newestFirst, pageSize, readCursor, toPage } from '../db/paging';
import { prepared, value } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { jobs, type JobRow } from '../db/schema/jobs';
import { matches } from '../db/schema/matches';
import { found } from '../refused';

/** A job as its employer names it. Someone else's job is treated as missing. */
export interface OwnJob {
  employerId: string;
  jobId: string;
}

/** For a prepared query that is run with an `OwnJob`. */
export const isOwnJob = and(eq(jobs.id, value('jobId')), eq(jobs.employerId, value('employerId')));

const selectOwnJob = (db: Database) => db.select().from(jobs).where(isOwnJob);
const ownJob = prepared(selectOwnJob);
const lockedOwnJob = prepared((tx) => selectOwnJob(tx).for('no key update'));

export async function findOwnJob(db: Database, job: OwnJob): Promise<JobRow> {
  return found(await ownJob(db, job));
}

export async function lockOwnJob(tx: Database, job: OwnJob): Promise<JobRow> {
  return found(await lockedOwnJob(tx, job));
}

type Counts = Pick<Job, 'applicantCount' | 'newApplicantCount' | 'hiredCount'>;

// Subqueries in the select list run only for the rows that survive the sort and the limit.
function withCounts(db: Database) {
  const applicants = db
    .select({
      counts: countsOf({ applicantCount: FILTERS.all, newApplicantCount: FILTERS.new, hiredCount: isHired }),
    })
    .from(applications)
    .where(and(eq(applications.jobId, jobs.id), isApplicant));
  const matched = db
    .select({ count: count() })
    .from(matches)
    .where(and(eq(matches.jobId, jobs.id), sql`not ${matches.dismissed}`));
  return db
    .select({
      ...getTableColumns(jobs),
      counts: sql<Counts>`${applicants}`,
      matchCount: sql`${matched}`.mapWith(Number),
    })
    .from(jobs);
}

const toJob = ({ counts, ...job }: JobRow & { counts: Counts; matchCount: number }): Job => ({
  ...job,
  ...counts,
});

const jobById = prepared((db) => withCounts(db).where(isOwnJob));

export async function readJob(db: Database, job: OwnJob): Promise<Job> {
  return toJob(found(await jobById(db, job)));
}

const jobsOfEmployer = prepared((db) =>
  withCounts(db)
    .where(
      and(
        eq(jobs.employerId, value('employerId')),
        sql`${jobs.status} = any(${value('statuses')})`,
        sql`(${jobs.createdAt}, ${jobs.id}) < (${value('createdAt')}, ${value('id')})`,
      ),
    )
    .orderBy(desc(jobs.createdAt), desc(jobs.id))
    .limit(pageSize),
);

const jobsByStatus = prepared((db) =>
  db
    .select({ status: jobs.status, count: count() })
    .from(jobs)
    .where(eq(jobs.employerId, value('employerId')))
    .groupBy(jobs.status),
);

export async function countJobs(db: Database, employerId: string): Promise<JobsPage['counts']> {
  const counts = { draft: 0, active: 0, filled: 0, closed: 0 };
  for (const { status, count } of await jobsByStatus(db, { employerId })) counts[status] = count;
  return counts;
}

export async function listJobs(
  db: Database,
  employerId: string,
  { status: statuses = [...JOB_STATUSES], cursor, limit }: PageQuery & { status?: JobStatus[] },
): Promise<JobsPage> {
  const [createdAt, id] = readCursor(cursor, newestFirst) ?? NEWEST;
  const rows = await jobsOfEmployer(db, { employerId, statuses, createdAt, id, limit: limit + 1 });
  const page = toPage(rows.map(toJob), limit, (job) => [job.createdAt, job.id]);
  return { ...page, counts: await countJobs(db, employerId) };
}
