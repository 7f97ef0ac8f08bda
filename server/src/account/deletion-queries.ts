import { eq, inArray, sql } from 'drizzle-orm';
import { dropCode } from '../auth/code-queries';
import { inTransaction, type Database } from '../db/database';
import { applications } from '../db/schema/applications';
import { employers } from '../db/schema/employers';
import { jobs } from '../db/schema/jobs';
import { lockEmployer } from './queries';

/** Removes all that an account holds. Its applications stay, for their workers, with no trace of it. */
export async function deleteAccount(
  db: Database,
  employerId: string,
  phoneHashOf: (phone: string) => string,
): Promise<void> {
  await inTransaction(db, async (tx) => {
    const { phone } = await lockEmployer(tx, employerId);
    const ownJobs = tx.select({ id: jobs.id }).from(jobs).where(eq(jobs.employerId, employerId));
    const locked = await tx
      .select({ id: jobs.id })
      .from(jobs)
      .where(eq(jobs.employerId, employerId))
      .orderBy(jobs.id)
      .for('update');

    await tx
      .update(applications)
      .set({ jobId: null, note: null })
      .where(inArray(applications.jobId, ownJobs));
    await dropCode(tx, phoneHashOf(phone));
    // Everything else hangs from this row by a cascading foreign key.
    await tx.delete(employers).where(eq(employers.id, employerId));

    const jobIds = sql.param(locked.map(({ id }) => id));
    for (const table of [sql`pgboss.job`, sql`pgboss.archive`]) {
      await tx.execute(
        sql`delete from ${table} where data->>'employerId' = ${employerId} or data->>'jobId' = any(${jobIds})`,
      );
    }
  });
}
