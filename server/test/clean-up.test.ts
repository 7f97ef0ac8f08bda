import { expect, test } from 'vitest';
import { scheduleCleanUp } from '../src/clean-up/schedule';
import { useServer } from './support/harness';
import { nextPhone } from './support/samples';

const server = useServer();
const TABLES = ['sign_in_codes', 'counters', 'sign_ins', 'refresh_tokens', 'notifications'];
const sizes = () =>
  Promise.all(TABLES.map(async (table) => (await server.sql(`select 1 from ${table}`)).length));

async function leaveRowsInEachTable() {
  const { postJob } = await server.signIn();
  await server.apply((await postJob({ category: 'driver' })).id, (await server.addWorker()).id);
  await server.call('POST', '/auth/otp/request', { phone: nextPhone() });
}

test('what has expired is cleared, the rest stays, and one next run waits', async () => {
  await leaveRowsInEachTable();
  const fresh = await sizes();
  expect(fresh).not.toContain(0);
  for (const table of TABLES) {
    const column = TABLES.indexOf(table) < 3 ? 'expires_at' : 'created_at';
    await server.sql(`update ${table} set ${column} = ${column} - interval '91 days'`);
  }
  await server.sql(
    `insert into counters select n, 1, now() - interval '1 second' from generate_series(1, 12000) n`,
  );
  await leaveRowsInEachTable();

  await scheduleCleanUp(server.db);
  await scheduleCleanUp(server.db);
  await server.idle();
  expect(await sizes()).toEqual(fresh);
  expect(await server.sql('select name from pgboss.job where start_after > now()')).toEqual([
    { name: 'clean-up' },
  ]);
});
