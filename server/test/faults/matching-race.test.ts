import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { saveWorker, type NewWorker } from '../../src/companion/worker-queries';
import { jobs } from '../../src/db/schema/jobs';
import { followJobChange } from '../../src/matching/job-queries';
import { matchWorker } from '../../src/matching/worker-queries';
import { useServer } from '../support/harness';
import { sampleJob, sampleProfileOfWorker } from '../support/samples';

const server = useServer();

test('workers who change after a publish has read them, but before it commits, are not missed', async () => {
  const leaver = { ...(await server.addWorker()), active: false };
  const joiner = { id: randomUUID(), ...sampleProfileOfWorker() };
  const employer = await server.signIn();
  await employer.ok('POST', '/jobs', sampleJob());

  const tasks = await server.db.transaction(async (tx) => {
    const [published] = await tx.update(jobs).set({ status: 'active' }).returning();
    await followJobChange(tx, { ...published, status: 'draft' }, published);
    for (const worker of [leaver, joiner]) await saveWorker(server.db, worker as NewWorker);
    const started = [leaver, joiner].map(({ id }) => matchWorker(server.db, id));
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const bothWait = vi.waitFor(async () => expect(await server.sql(waiting)).toHaveLength(2), 30_000);
    await Promise.race([Promise.all(started), bothWait]);
    return started;
  });
  await Promise.all(tasks);

  expect(await server.sql('select worker_id from matches')).toEqual([{ worker_id: joiner.id }]);
});
