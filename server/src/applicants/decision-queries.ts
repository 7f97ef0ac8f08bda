import type { Refusal } from '@hiring/domain/messages';
import type { Application, ApplicationChange, ChangeBatch } from '@hiring/domain/schemas/application';
import { decide, takesOn, type Decision, type Standing } from '@hiring/domain/status';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { inTransaction, type Database } from '../db/database';
import { jsonRows, prepared, preparedSql, value } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { jobs } from '../db/schema/jobs';
import { workers } from '../db/schema/workers';
import { findOwnJob, type OwnJob } from '../jobs/queries';
import { found, Refused } from '../refused';

type Held = Application & { erased: boolean };

const lockedApplications = prepared((tx) =>
  tx
    .select({ ...getTableColumns(applications), jobId: jobs.id, erased: workers.erased })
    .from(applications)
    .innerJoin(jobs, and(eq(jobs.id, applications.jobId), eq(jobs.employerId, value('employerId'))))
    .innerJoin(workers, eq(workers.id, applications.workerId))
    .where(sql`${applications.id} = any(${value('ids')})`)
    .orderBy(applications.id)
    .for('no key update', { of: applications }),
);

const updateApplications = preparedSql(sql`
  update applications
  set status = next.status, previous_status = next."previousStatus", seen_by_employer = next."seenByEmployer", note = next.note
  from ${jsonRows('rows')} as next (id uuid, status text, "previousStatus" text, "seenByEmployer" boolean, note text)
  where applications.id = next.id`);

/** Stores all that an employer may change of applications that are locked. */
async function store(tx: Database, changed: Application[]): Promise<void> {
  await updateApplications(tx, { rows: JSON.stringify(changed) });
}

function standingAfter(application: Held, to: Decision): Standing | Refusal {
  const isTakenOn = to !== application.status && takesOn(to);
  if (application.erased && (isTakenOn || application.status === 'withdrawn')) return 'worker_unavailable';
  if (application.status === 'withdrawn') return 'worker_withdrew';
  return decide(application, to) ?? 'application_move_not_allowed';
}

function withChange(application: Held, { status, ...marks }: ApplicationChange): Held | Refusal {
  const standing = status && standingAfter(application, status);
  return typeof standing === 'string' ? standing : { ...application, ...marks, ...standing };
}

export function changeApplication(
  db: Database,
  employerId: string,
  id: string,
  change: ApplicationChange,
): Promise<Application> {
  return inTransaction(db, async (tx) => {
    const changed = withChange(found(await lockedApplications(tx, { employerId, ids: [id] })), change);
    if (typeof changed === 'string') throw new Refused(changed);
    await store(tx, [changed]);
    return changed;
  });
}

interface Changed {
  items: Application[];
  refused: { id: string; code: Refusal }[];
}

/** Applies the changes in order. One that is refused does not hold back the others. */
export function changeApplications(db: Database, job: OwnJob, { changes }: ChangeBatch): Promise<Changed> {
  return inTransaction(db, async (tx) => {
    await findOwnJob(tx, job);
    const named = await lockedApplications(tx, { ...job, ids: changes.map(({ id }) => id) });
    const held = new Map(named.filter(({ jobId }) => jobId === job.jobId).map((each) => [each.id, each]));

    const changed = new Map<string, Held>();
    const refused: Changed['refused'] = [];
    for (const { id, ...change } of changes) {
      const before = changed.get(id) ?? held.get(id);
      const after = before ? withChange(before, change) : 'not_found';
      if (typeof after === 'string') refused.push({ id, code: after });
      else changed.set(id, after);
    }

    const items = [...changed.values()];
    await store(tx, items);
    return { items, refused };
  });
}
