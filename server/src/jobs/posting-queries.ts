import { randomUUID } from 'node:crypto';
import { todayInIndia } from '@hiring/domain/calendar';
import { LIMITS } from '@hiring/domain/limits';
import type { Job, JobChange, NewJob } from '@hiring/domain/schemas/job';
import { jobProblems, jobShape, withoutHidden, type JobFields } from '@hiring/domain/schemas/job-fields';
import { canMoveJob, JOB_STATUSES, type JobStatus } from '@hiring/domain/status';
import { eq } from 'drizzle-orm';
import { lockEmployer } from '../account/queries';
import { now } from '../db/columns';
import { inTransaction, type Database } from '../db/database';
import { prepared, value, valuesNamed } from '../db/prepared';
import { jobs, type JobRow } from '../db/schema/jobs';
import { followJobChange } from '../matching/job-queries';
import { Refused } from '../refused';
import { countJobs, isOwnJob, lockOwnJob, readJob, type OwnJob } from './queries';

const FIELDS = valuesNamed(...(Object.keys(jobShape) as (keyof JobFields)[]));

const jobById = prepared((db) =>
  db
    .select()
    .from(jobs)
    .where(eq(jobs.id, value('jobId'))),
);

const upsertDraft = prepared((db) =>
  db
    .insert(jobs)
    .values({ ...FIELDS, id: value('jobId'), employerId: value('employerId') })
    .onConflictDoUpdate({ target: jobs.id, set: { ...FIELDS, updatedAt: now }, setWhere: isOwnJob }),
);

const updateJob = prepared((db) =>
  db
    .update(jobs)
    .set({ ...FIELDS, status: value('status'), updatedAt: now })
    .where(eq(jobs.id, value('id'))),
);

function checked<Fields extends JobFields>(job: Fields, { keepsStart }: { keepsStart: boolean }): Fields {
  const fields = jobProblems(job, keepsStart ? null : todayInIndia());
  if (Object.keys(fields).length > 0) throw new Refused('invalid', { fields });
  return withoutHidden(job);
}

/** Creates a draft, or replaces the draft with that id. A job that is already published stays as it is. */
export async function saveDraft(
  db: Database,
  employerId: string,
  { id: jobId = randomUUID(), ...fields }: NewJob,
): Promise<Job> {
  await inTransaction(db, async (tx) => {
    const { isNew } = await lockEmployer(tx, employerId);
    if (isNew) throw new Refused('profile_required');
    const [existing] = await jobById(tx, { jobId });
    if (existing && (existing.employerId !== employerId || existing.status !== 'draft')) return;

    await upsertDraft(tx, { ...checked(fields, { keepsStart: false }), jobId, employerId });
  });
  return readJob(db, { employerId, jobId });
}

async function checkMove(tx: Database, before: JobRow, after: JobRow): Promise<void> {
  if (!canMoveJob(before.status, after.status)) throw new Refused('job_move_not_allowed');
  if (after.status !== 'active') return;
  if (after.endDate !== null && after.endDate < todayInIndia()) throw new Refused('job_ended');
  const { active } = await countJobs(tx, after.employerId);
  if (active >= LIMITS.activeJobs) throw new Refused('too_many_active_jobs');
}

/** Applies the change if the job, once it is locked, has one of the statuses in `from`. */
async function reviseJob(
  db: Database,
  job: OwnJob,
  change: JobChange,
  from: readonly JobStatus[],
): Promise<Job> {
  await inTransaction(db, async (tx) => {
    // The limit on active jobs is counted under this lock.
    if (change.status === 'active') await lockEmployer(tx, job.employerId);
    const before = await lockOwnJob(tx, job);
    if (Object.keys(change).length === 0 || !from.includes(before.status)) return;

    const merged = { ...before, ...change };
    const after = checked(merged, {
      keepsStart: before.status !== 'draft' && merged.startDate === before.startDate,
    });
    if (after.status !== before.status) await checkMove(tx, before, after);
    await updateJob(tx, after);
    await followJobChange(tx, before, after);
  });
  return readJob(db, job);
}

export function changeJob(db: Database, job: OwnJob, change: JobChange): Promise<Job> {
  return reviseJob(db, job, change, JOB_STATUSES);
}

/** A late repeat must not reopen a job that has been closed since. */
export function publishJob(db: Database, job: OwnJob): Promise<Job> {
  return reviseJob(db, job, { status: 'active' }, ['draft']);
}

export async function deleteDraft(db: Database, job: OwnJob): Promise<void> {
  await inTransaction(db, async (tx) => {
    const { id, status } = await lockOwnJob(tx, job);
    if (status !== 'draft') throw new Refused('job_not_draft');
    await tx.delete(jobs).where(eq(jobs.id, id));
  });
}
