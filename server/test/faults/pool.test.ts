import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { connectToPostgres } from '../../src/db/postgres';
import { postgresBin } from '../support/cluster';
import { createDatabase } from '../support/database';

test('a connection that dies just as a transaction begins is not lost to the pool', async () => {
  const url = await createDatabase(process.env.TEST_POSTGRES_URL!);
  const { db, close } = connectToPostgres(url, 1);
  onTestFinished(close, 5000);
  const backend = () =>
    db.transaction(async (tx) => (await tx.execute('select pg_backend_pid() as pid')).rows[0].pid);

  const first = await backend();
  // Synchronous, so that the pool hands the connection out before it can learn of its end.
  execFileSync(postgresBin('psql'), [url, '-c', `select pg_terminate_backend(${first}, 5000)`]);
  await expect(backend()).rejects.toThrow('begin');
  await expect.poll(backend, { timeout: 10_000 }).not.toBe(first);
});
