import PgBoss from 'pg-boss';
import type { Database } from '../db/database';

/**
 * A kind of background work. It may run more than once, so its handler must be harmless to repeat. Data that
 * concerns an account names it as `employerId` or `jobId`, by which deleting the account finds it.
 */
export interface Task<Data extends object> {
  name: string;
  /** How many are fetched and handled side by side. Default 10. */
  batchSize?: number;
  /** Never set: it carries the type. */
  data?: Data;
}

interface Timing {
  delaySeconds?: number;
  /** Nothing is added while a task with the same key is waiting. */
  key?: string;
}

/** Has pg-boss run its insert, prepared, on a Drizzle handle, and so inside that handle's transaction. */
function through(tx: Database): PgBoss.Db {
  return {
    executeSql: (text, values) =>
      tx._.session
        .prepareQuery({ sql: text, params: values }, undefined, 'enqueue', false)
        .execute() as Promise<{ rows: unknown[] }>,
  };
}

// Never started, and given a handle at each call: it only builds the insert.
const sender = new PgBoss({ db: { executeSql: () => Promise.reject(new Error('No transaction')) } });

/** Queues one task, or several, to commit or roll back with `tx`. */
export async function enqueue<Data extends object>(
  tx: Database,
  task: Task<Data>,
  data: Data | Data[],
  { delaySeconds = 0, key }: Timing = {},
): Promise<void> {
  const entries = (Array.isArray(data) ? data : [data]).map((each) => ({
    name: task.name,
    data: each,
    singletonKey: key ?? crypto.randomUUID(),
    startAfter: String(delaySeconds),
  }));
  if (entries.length > 0) await sender.insert(entries, { db: through(tx) });
}
