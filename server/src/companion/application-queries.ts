import type { Application } from '@hiring/domain/schemas/application';
import { canWithdraw } from '@hiring/domain/status';
import { and, eq } from 'drizzle-orm';
import { now } from '../db/columns';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { prepared, value, valuesNamed } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { leaveMatches, refill, takeOffList } from '../matching/list-queries';
import { heldWorker, lockJobs } from '../matching/locks';
import { rate } from '../matching/ranks';
import { notify } from '../notifications/notify';
import { found, Refused } from '../refused';

const lockedApplication = prepared((tx) =>
  tx
    .select()
    .from(applications)
    .where(and(eq(applications.jobId, value('jobId')), eq(applications.workerId, value('workerId'))))
    .for('no key update'),
);

const upsertApplication = prepared((tx) => {
  const applied = { ...valuesNamed('matchScore', 'wasMatch'), status: 'applied' as const, appliedAt: now };
  return tx
    .insert(applications)
    .values({ ...valuesNamed('jobId', 'workerId'), source: 'applied', ...applied })
    .onConflictDoUpdate({ target: [applications.jobId, applications.workerId], set: applied })
    .returning();
});

/** Applies, or accepts an invite. Repeating it returns the application as it stands and notifies nobody. */
export function applyToJob(db: Database, jobId: string, workerId: string): Promise<Application> {
  return inTransaction(db, async (tx) => {
    // Held, so that a change of profile either comes first or finds this application to rescore.
    const worker = found(await heldWorker(tx, { workerId }));
    const job = found((await lockJobs(tx, [jobId])).filter(({ status }) => status !== 'draft'));
    const [earlier] = await lockedApplication(tx, { jobId, workerId });
    if (earlier?.status === 'withdrawn') throw new Refused('worker_withdrew');
    if (earlier?.appliedAt) return { ...earlier, jobId };
    if (job.status !== 'active') throw new Refused('job_not_active');
    if (!worker.active) throw new Refused('worker_unavailable');

    const wasMatch = await takeOffList(tx, jobId, workerId);
    const matchScore = rate(job, worker).score;
    const application = onlyRow(await upsertApplication(tx, { jobId, workerId, matchScore, wasMatch }));
    if (wasMatch) await refill(tx, job);
    await notify(tx, [{ kind: 'new_applicant', employerId: job.employerId, jobId, workerId }]);
    return { ...application, jobId };
  });
}

/** Withdraws an application, or declines an invite. Harmless to repeat. */
export function withdraw(db: Database, jobId: string, workerId: string): Promise<void> {
  return inTransaction(db, async (tx) => {
    const job = found(await lockJobs(tx, [jobId]));
    const { id, status } = found(await lockedApplication(tx, { jobId, workerId }));
    if (status === 'withdrawn') return;
    if (!canWithdraw(status)) throw new Refused('application_move_not_allowed');
    await tx
      .update(applications)
      .set({ status: 'withdrawn', previousStatus: null })
      .where(eq(applications.id, id));
    await leaveMatches(tx, job, workerId);
  });
}
