import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { connectToEmbedded } from '../src/db/embedded';
import { listMatches } from '../src/matching/queries';
import { MIGRATIONS_DIR } from '../src/paths';
import { everythingStored, query } from './support/database';

const [employerId, jobId, workerId] = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);

/** Rows as version 0.1.0 stored them. */
const FIRST_RELEASE = `
  insert into employers (id, phone, name, city) values ('${employerId}', '+910000000001', 'Sample Dhaba', 'noida');
  insert into jobs (id, employer_id, category, title, headcount, job_type, start_date, days, start_time, end_time,
      pay_amount, pay_unit, city_id, locality, status)
    values ('${jobId}', '${employerId}', 'cooking', 'Cook', 2, 'daily', '2027-01-07', '{1,2}', '09:00', '17:00',
      80000, 'day', 'noida', 'Sector 62', 'active');
  insert into workers (id, name, phone, city_id, locality, lat, lng, skills, experience_years, expected_pay,
      expected_pay_unit, monthly_pay, languages, active, search_text)
    values ('${workerId}', 'Ravi', '+910000000002', 'noida', '', 28.58, 77.33, '{cooking}', 3, 70000,
      'day', 1820000, '{Hindi}', true, 'ravi');
  insert into matches (job_id, worker_id, score, near, pay_gap) values ('${jobId}', '${workerId}', 100, true, 260000);
  insert into applications (job_id, worker_id, source, status, match_score)
    values ('${jobId}', '${workerId}', 'invited', 'invited', 100);`;

test('a database of the first release opens whole', async () => {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'hiring-migrations-'));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  const journalFile = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ entries: entries.slice(0, 1) }));

  const client = await PGlite.create();
  const connection = connectToEmbedded(client);
  onTestFinished(connection.close);
  await migrate(drizzle(client), { migrationsFolder });
  await client.exec(FIRST_RELEASE);
  const before = await everythingStored(connection);

  await connection.migrate(async () => {});
  expect(await query(connection, 'select id from drizzle.__drizzle_migrations')).toHaveLength(entries.length);
  expect(await everythingStored(connection)).toBe(before);
  const { items } = await listMatches(connection.db, { employerId, jobId }, { limit: 50 });
  expect(items).toMatchObject([{ score: 100, invited: true, worker: { name: 'Ravi' } }]);
});
