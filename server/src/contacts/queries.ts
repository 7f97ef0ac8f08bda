import type { Outcome } from '@hiring/domain/contact';
import { LIMITS } from '@hiring/domain/limits';
import type { Contact, ContactRecord } from '@hiring/domain/schemas/contact';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { JobAndWorker } from '../candidates/queries';
import type { Database } from '../db/database';
import { jsonRow } from '../db/json-row';
import { prepared, value } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { contacts } from '../db/schema/contacts';
import { found } from '../refused';

const latest = (what: SQL, condition = sql`true`): SQL =>
  sql`(select ${what} from ${contacts}
    where ${contacts.jobId} = ${applications.jobId} and ${contacts.workerId} = ${applications.workerId} and ${condition}
    order by ${contacts.at} desc, ${contacts.id} desc limit 1)`;

/** For a query over applications: the last attempt to reach that applicant, and the last outcome on record. */
export const lastContact = latest(
  jsonRow({ id: contacts.id, channel: contacts.channel, at: contacts.at, outcome: contacts.outcome }),
) as SQL<Contact | null>;
export const lastOutcome = latest(
  sql`${contacts.outcome}`,
  sql`${contacts.outcome} is not null`,
) as SQL<Outcome | null>;

export const neverContacted = sql`${applications.workerId} not in (
  select ${contacts.workerId} from ${contacts} where ${contacts.jobId} = ${value('jobId')})`;

const historyQuery = prepared((db) =>
  db
    .select()
    .from(contacts)
    .where(and(eq(contacts.jobId, value('jobId')), eq(contacts.workerId, value('workerId'))))
    .orderBy(desc(contacts.at), desc(contacts.id))
    .limit(LIMITS.page),
);

export function contactHistory(db: Database, pair: JobAndWorker): Promise<Contact[]> {
  return historyQuery(db, pair);
}

/** A phone's clock may be wrong, and a time in the future would stay "last" however many calls followed. */
function believable(at: string | undefined): string {
  const time = at === undefined ? Date.now() : Date.parse(at);
  return new Date(Math.max(0, Math.min(time, Date.now()))).toISOString();
}

/** The same id again updates the record, keeping its first time, and its outcome unless another is given. */
export async function saveContact(db: Database, jobId: string, record: ContactRecord): Promise<Contact> {
  return found(
    await db
      .insert(contacts)
      .values({ ...record, jobId, at: believable(record.at) })
      .onConflictDoUpdate({
        target: [contacts.jobId, contacts.id],
        set: { channel: record.channel, outcome: record.outcome ?? undefined },
        setWhere: eq(contacts.workerId, record.workerId),
      })
      .returning(),
  );
}
