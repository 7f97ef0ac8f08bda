import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Database } from './database';

export type Prepared<Result> = (db: Database, values?: object) => Promise<Result>;

/** Stands for the entry of that name in the values that a prepared query is run with. */
export const value = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** A `value` that switches a condition on or off. PostgreSQL plans afresh on every run if it can see one. */
export const unseenValue = (name: string, type: string): SQL =>
  sql`(select ${value(name)}::${sql.raw(type)})`;

/** A `value` under each name, for an insert or an update. */
export function valuesNamed<Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, value(name)])) as Record<Name, SQL>;
}

/** The rows of the `value` of that name, which is a list of objects as JSON text. */
export const jsonRows = (name: string): SQL => sql`json_to_recordset(${value(name)}::text::json)`;

let named = 0;

interface Runnable<Result> {
  execute(values?: object): Promise<Result>;
}

/** A query that Drizzle writes, and PostgreSQL parses, once for each connection. Writing costs more than running. */
export function prepared<Result>(
  build: (db: Database) => { prepare(name: string): Runnable<Result> },
): Prepared<Result> {
  const name = `query_${named++}`;
  const bySession = new WeakMap<object, Runnable<Result>>();
  return (db, values) => {
    const query = bySession.get(db._.session) ?? build(db).prepare(name);
    bySession.set(db._.session, query);
    return query.execute(values);
  };
}

/** The same for SQL that is written out. Rows come as the driver gives them. */
export function preparedSql<Row = never>(template: SQL): Prepared<Row[]> {
  const query = new PgDialect().sqlToQuery(template);
  const run = prepared((db) => ({
    prepare: (name) => db._.session.prepareQuery(query, undefined, name, false),
  }));
  return async (db, values) => ((await run(db, values)) as { rows: Row[] }).rows;
}
