import { and, eq, getTableColumns } from 'drizzle-orm';
import { workerColumns, type LocatedWorker } from '../applicants/worker-view';
import type { Database } from '../db/database';
import { prepared, value } from '../db/prepared';
import { applications, type ApplicationRow } from '../db/schema/applications';
import { employers } from '../db/schema/employers';
import { jobs, type JobRow } from '../db/schema/jobs';
import { matches } from '../db/schema/matches';
import { workers } from '../db/schema/workers';
import { isOwnJob, type OwnJob } from '../jobs/queries';
import { found, Refused } from '../refused';

export interface JobAndWorker extends OwnJob {
  workerId: string;
}

/** What ties a worker to one of an employer's jobs, which may be nothing. */
export interface Tie {
  job: Pick<JobRow, 'cityId' | 'status'>;
  employerPhone: string;
  worker: LocatedWorker;
  application: ApplicationRow | null;
  match: { score: number; dismissed: boolean } | null;
}

/** No row when the job or the worker does not exist. */
export const tiesOf = prepared((db) =>
  db
    .select({
      job: { cityId: jobs.cityId, status: jobs.status },
      employerPhone: employers.phone,
      worker: workerColumns,
      application: getTableColumns(applications),
      match: { score: matches.score, dismissed: matches.dismissed },
    })
    .from(jobs)
    .innerJoin(employers, eq(employers.id, jobs.employerId))
    .innerJoin(workers, eq(workers.id, value('workerId')))
    .leftJoin(applications, and(eq(applications.jobId, jobs.id), eq(applications.workerId, workers.id)))
    .leftJoin(matches, and(eq(matches.jobId, jobs.id), eq(matches.workerId, workers.id)))
    .where(isOwnJob),
);

export async function findTie(db: Database, pair: JobAndWorker): Promise<Tie> {
  return found(await tiesOf(db, pair));
}

/** An applicant or a match of the job. To this employer, any other worker does not exist. */
export async function findCandidate(
  db: Database,
  pair: JobAndWorker,
): Promise<Tie & { score: number; hasApplied: boolean }> {
  const tie = await findTie(db, pair);
  if (tie.application?.appliedAt) return { ...tie, score: tie.application.matchScore, hasApplied: true };
  if (tie.match && !tie.match.dismissed) return { ...tie, score: tie.match.score, hasApplied: false };
  throw new Refused('not_found');
}
