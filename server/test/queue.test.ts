import { expect, test } from 'vitest';
import { handle } from '../src/queue/queue';
import { enqueue, type Task } from '../src/queue/task';
import { useServer } from './support/harness';

const task: Task<{ word: string }> = { name: 'sample' };
const handled: string[] = [];
const server = useServer({
  moreWork: () => [
    handle(task, async ({ word }) => {
      if (word === 'bad') throw new Error('Cannot');
      handled.push(word);
    }),
  ],
});

test('a task commits or rolls back with its transaction', async () => {
  await server.db.transaction((tx) => enqueue(tx, task, { word: 'kept' }));
  const undone = server.db.transaction(async (tx) => {
    await enqueue(tx, task, { word: 'undone' });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  await server.idle();
  expect(handled.splice(0)).toEqual(['kept']);
});

test('a failing task waits for another try and does not hold back its batch', async () => {
  await enqueue(server.db, task, [{ word: 'bad' }, { word: 'good' }]);
  await server.idle();
  expect(handled.splice(0)).toEqual(['good']);
  expect(await server.sql('select data, state from pgboss.job')).toEqual([
    { data: { word: 'bad' }, state: 'retry' },
  ]);
});

test('tasks with one key wait as one, until their delay has passed', async () => {
  for (const word of ['first', 'second'])
    await enqueue(server.db, task, { word }, { key: 'k', delaySeconds: 600 });
  await server.idle();
  expect(handled).toEqual([]);
  await server.sql('update pgboss.job set start_after = now()');
  await server.idle();
  expect(handled.splice(0)).toEqual(['first']);
});
