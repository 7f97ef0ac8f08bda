import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './database';

export type Statement<Row> = (db: Database, values?: Record<string, unknown>) => Promise<Row[]>;

/**
 * A prepared statement for use inside transactions. Each has a handle of its own, so `preparedOnce` would
 * write the SQL anew every time. Rows come as the driver gives them.
 */
export function statement<Row = never>(name: string, template: SQL): Statement<Row> {
  const query = new PgDialect().sqlToQuery(template);
  return async (db, values) => {
    const result = await db._.session.prepareQuery(query, undefined, name, false).execute(values);
    return (result as { rows: Row[] }).rows;
  };
}
