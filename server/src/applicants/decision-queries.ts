import type { Refusal } from '@hiring/domain/messages';
import type { Application, ApplicationChange, Decisions } from '@hiring/domain/schemas/application';
import { decide, type Decision, type Standing } from '@hiring/domain/status';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { inTransaction, type Database } from '../db/database';
import { applications } from '../db/schema/applications';
import { jobs } from '../db/schema/jobs';
import { workers } from '../db/schema/workers';
import { findOwnJob, type OwnJob } from '../jobs/queries';
import { found, Refused } from '../refused';

type Held = Application & { erased: boolean };

function lockApplications(tx: Database, employerId: string, which: SQL | undefined): Promise<Held[]> {
  return tx
    .select({ ...getTableColumns(applications), jobId: jobs.id, erased: workers.erased })
    .from(applications)
    .innerJoin(jobs, and(eq(jobs.id, applications.jobId), eq(jobs.employerId, employerId)))
    .innerJoin(workers, eq(workers.id, applications.workerId))
    .where(which)
    .orderBy(applications.id)
    .for('no key update', { of: applications });
}

function standingAfter(application: Held, to: Decision): Standing | Refusal {
  // An erased worker can still be cleared away, but not taken on.
  const takesOn = to !== application.status && (to === 'shortlisted' || to === 'hired');
  if (application.erased && (takesOn || application.status === 'withdrawn')) return 'worker_unavailable';
  if (application.status === 'withdrawn') return 'worker_withdrew';
  return decide(application, to) ?? 'application_move_not_allowed';
}

export function changeApplication(
  db: Database,
  employerId: string,
  id: string,
  { status, ...marks }: ApplicationChange,
): Promise<Application> {
  return inTransaction(db, async (tx) => {
    const application = found(await lockApplications(tx, employerId, eq(applications.id, id)));
    const standing = status && standingAfter(application, status);
    if (typeof standing === 'string') throw new Refused(standing);
    const change = { ...marks, ...standing };
    if (Object.keys(change).length > 0)
      await tx.update(applications).set(change).where(eq(applications.id, id));
    return { ...application, ...change };
  });
}

interface Decided {
  items: Application[];
  refused: { id: string; code: Refusal }[];
}

/** Applies the changes in order. One that is refused does not hold back the others. */
export function decideMany(db: Database, job: OwnJob, { changes }: Decisions): Promise<Decided> {
  return inTransaction(db, async (tx) => {
    await findOwnJob(tx, job);
    const named = and(
      eq(applications.jobId, job.jobId),
      inArray(
        applications.id,
        changes.map(({ id }) => id),
      ),
    );
    const held = new Map((await lockApplications(tx, job.employerId, named)).map((each) => [each.id, each]));

    const decided = new Set<Held>();
    const refused: Decided['refused'] = [];
    for (const { id, status } of changes) {
      const application = held.get(id);
      const standing = application ? standingAfter(application, status) : 'not_found';
      if (typeof standing === 'string') refused.push({ id, code: standing });
      else if (application) decided.add(Object.assign(application, standing));
    }

    const items = [...decided];
    if (items.length > 0) {
      const rows = items.map(
        ({ id, status, previousStatus }) => sql`(${id}::uuid, ${status}, ${previousStatus})`,
      );
      await tx
        .update(applications)
        .set({ status: sql`decided.status`, previousStatus: sql`decided.previous_status` })
        .from(sql`(values ${sql.join(rows, sql`, `)}) as decided (id, status, previous_status)`)
        .where(eq(applications.id, sql`decided.id`));
    }
    return { items, refused };
  });
}
