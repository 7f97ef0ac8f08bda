import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Connection } from '../../src/db/database';
import { connectToEmbedded } from '../../src/db/embedded';
import { connectToPostgres } from '../../src/db/postgres';

/** An empty cluster, kept between runs because making one takes most of PGlite's start-up. */
async function emptyCluster() {
  const manifest = join(createRequire(import.meta.url).resolve('@electric-sql/pglite'), '../../package.json');
  const { version } = JSON.parse(await readFile(manifest, 'utf8'));
  const file = fileURLToPath(new URL(`../../../node_modules/.cache/pglite-${version}.tar`, import.meta.url));
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    await mkdir(dirname(file), { recursive: true });
    await writeFile(`${file}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    await rename(`${file}.${process.pid}`, file);
  }
  return new Blob([await readFile(file)]);
}

export async function inMemoryDatabase() {
  return connectToEmbedded(await PGlite.create({ loadDataDir: await emptyCluster() }));
}

/** Makes an empty database in a cluster and gives its address. */
export async function createDatabase(clusterUrl: string) {
  const url = new URL(clusterUrl);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}

export async function testDatabase() {
  const cluster = process.env.TEST_POSTGRES_URL;
  return cluster ? connectToPostgres(await createDatabase(cluster)) : inMemoryDatabase();
}

export async function query<Row>(connection: Connection, text: string, values?: unknown[]) {
  return (await connection.executeSql(text, values)).rows as Row[];
}

export async function tableNames(connection: Connection, schemas: string[]) {
  const tables = await query<{ name: string }>(
    connection,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname = any($1)`,
    [schemas],
  );
  return tables.map(({ name }) => name);
}

export async function emptyAllTables(connection: Connection) {
  const tables = [...(await tableNames(connection, ['public'])), 'pgboss.job', 'pgboss.archive'];
  // Deleting with foreign keys switched off is much quicker than truncating small tables.
  const deletes = tables.map((table) => `delete from ${table};`).join('');
  await connection.executeSql(`begin; set local session_replication_role = replica; ${deletes} commit;`);
}

/** Every row of every table, the queue's included, as lines of text that start with the table's name. */
export async function everythingStored(connection: Connection) {
  const selects = (await tableNames(connection, ['public', 'pgboss'])).map(
    (table) => `select '${table} ' || to_jsonb(t)::text as line from ${table} t`,
  );
  const rows = await query<{ line: string }>(connection, selects.join(' union all '));
  return rows.map(({ line }) => line).join('\n');
}
