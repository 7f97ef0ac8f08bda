import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import type { Connection, Database } from './database';

const MIGRATION_LOCK = 7_001;

export function connectToPostgres(url: string, poolSize = 10): Connection {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    // A new connection has to plan every prepared query again, so idle ones stay open.
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    // A server that vanished in mid-transaction must not hold its locks for long.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A connection that breaks, idle or in use, emits an error that would otherwise end the process.
  // The pool replaces it, and a query that it broke reports the failure.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', () => {});

  const db = drizzle(pool);
  // One handle for each connection, so that a transaction finds the queries that earlier ones prepared.
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle's own never gives the connection back when BEGIN fails, so each outage would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const handle = handles.get(client) ?? drizzle(client);
    handles.set(client, handle);
    return handle.transaction(work, config).finally(() => client.release());
  };

  return {
    db: db as unknown as Database,
    executeSql: (text, values) => pool.query(text, values),
    async migrate(andThen) {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
        await andThen();
      } finally {
        // Closing the connection releases the lock.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}
