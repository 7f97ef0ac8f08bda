import { randomUUID } from 'node:crypto';
import { todayInIndia } from '@hiring/domain/calendar';
import { LIMITS } from '@hiring/domain/limits';
import type { Job, JobChange, NewJob } from '@hiring/domain/schemas/job';
import { jobProblems, withoutHidden, type JobFields } from '@hiring/domain/schemas/job-fields';
import { canMoveJob } from '@hiring/domain/status';
import { eq } from 'drizzle-orm';
import { lockEmployer } from '../account/queries';
import { now } from '../db/columns';
import { inTransaction, type Database } from '../db/database';
import { jobs, type JobRow } from '../db/schema/jobs';
import { rematchJob } from '../matching/job-queries';
import { Refused } from '../refused';
import { countJobs, lockOwnJob, readJob, type OwnJob } from './queries';

/** A change to any of these changes who matches, or whether anyone is being matched. */
const MATCHED_ON = ['category', 'payAmount', 'payUnit', 'cityId', 'status'] as const;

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
    const [existing] = await tx.select().from(jobs).where(eq(jobs.id, jobId));
    if (existing && (existing.employerId !== employerId || existing.status !== 'draft')) return;

    const draft = checked(fields, { keepsStart: false });
    await tx
      .insert(jobs)
      .values({ ...draft, id: jobId, employerId })
      .onConflictDoUpdate({
        target: jobs.id,
        set: { ...draft, updatedAt: now },
        setWhere: eq(jobs.employerId, employerId),
      });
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

/** Applies the change that `changeFor` gives for the job as it stands, with the employer and job locked. */
async function reviseJob(db: Database, job: OwnJob, changeFor: (before: JobRow) => JobChange): Promise<Job> {
  await inTransaction(db, async (tx) => {
    await lockEmployer(tx, job.employerId);
    const before = await lockOwnJob(tx, job);
    const change = changeFor(before);
    if (Object.keys(change).length === 0) return;

    const merged = { ...before, ...change };
    const after = checked(merged, {
      keepsStart: before.status !== 'draft' && merged.startDate === before.startDate,
    });
    if (after.status !== before.status) await checkMove(tx, before, after);
    await tx
      .update(jobs)
      .set({ ...after, id: undefined, updatedAt: now })
      .where(eq(jobs.id, before.id));
    if (MATCHED_ON.some((field) => after[field] !== before[field])) await rematchJob(tx, before.id);
  });
  return readJob(db, job);
}

export function changeJob(db: Database, job: OwnJob, change: JobChange): Promise<Job> {
  return reviseJob(db, job, () => change);
}

/** A late repeat must not reopen a job that has been closed since. */
export function publishJob(db: Database, job: OwnJob): Promise<Job> {
  return reviseJob(db, job, ({ status }) => (status === 'draft' ? { status: 'active' } : {}));
}

export async function deleteDraft(db: Database, job: OwnJob): Promise<void> {
  await inTransaction(db, async (tx) => {
    const { id, status } = await lockOwnJob(tx, job);
    if (status !== 'draft') throw new Refused('job_not_draft');
    await tx.delete(jobs).where(eq(jobs.id, id));
  });
}
