import type { Application } from '@hiring/domain/schemas/application';
import { canWithdraw } from '@hiring/domain/status';
import { and, eq, type SQL } from 'drizzle-orm';
import { now } from '../db/columns';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { applications } from '../db/schema/applications';
import { matches } from '../db/schema/matches';
import { workers } from '../db/schema/workers';
import { isListedFor, leaveMatches, lockJobs } from '../matching/list-queries';
import { rate } from '../matching/ranks';
import { notify } from '../notifications/notify';
import { found, Refused } from '../refused';

function isApplicationOf(jobId: string, workerId: string): SQL | undefined {
  return and(eq(applications.jobId, jobId), eq(applications.workerId, workerId));
}

/** Applies, or accepts an invite. Repeating it returns the application as it stands and notifies nobody. */
export function applyToJob(db: Database, jobId: string, workerId: string): Promise<Application> {
  return inTransaction(db, async (tx) => {
    // Held, so that a change of profile either comes first or finds this application to rescore.
    const worker = found(await tx.select().from(workers).where(eq(workers.id, workerId)).for('share'));
    const job = found((await lockJobs(tx, [jobId])).filter(({ status }) => status !== 'draft'));
    const [earlier] = await tx.select().from(applications).where(isApplicationOf(jobId, workerId));
    if (earlier?.status === 'withdrawn') throw new Refused('worker_withdrew');
    if (earlier?.appliedAt) return { ...earlier, jobId };
    if (job.status !== 'active') throw new Refused('job_not_active');
    if (!worker.active) throw new Refused('worker_unavailable');

    const applied = {
      status: 'applied' as const,
      appliedAt: now,
      matchScore: rate(job, worker).score,
      wasMatch: (await tx.$count(matches, and(isListedFor(jobId), eq(matches.workerId, workerId)))) > 0,
    };
    const application = onlyRow(
      await tx
        .insert(applications)
        .values({ jobId, workerId, source: 'applied', ...applied })
        .onConflictDoUpdate({ target: [applications.jobId, applications.workerId], set: applied })
        .returning(),
    );
    await leaveMatches(tx, job, workerId);
    await notify(tx, { kind: 'new_applicant', employerId: job.employerId, jobId, workerId });
    return { ...application, jobId };
  });
}

/** Withdraws an application, or declines an invite. Harmless to repeat. */
export function withdraw(db: Database, jobId: string, workerId: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    const job = found(await lockJobs(tx, [jobId]));
    const { id, status } = found(
      await tx.select().from(applications).where(isApplicationOf(jobId, workerId)).for('no key update'),
    );
    if (status === 'withdrawn') return;
    if (!canWithdraw(status)) throw new Refused('application_move_not_allowed');
    await tx
      .update(applications)
      .set({ status: 'withdrawn', previousStatus: null })
      .where(eq(applications.id, id));
    await leaveMatches(tx, job, workerId);
  });
}
