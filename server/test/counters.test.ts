import { expect, test } from 'vitest';
import { countUses, giveBackUses } from '../src/db/counters';
import { useServer } from './support/harness';

const server = useServer();

test('a use that is given back late does not lower the next window', async () => {
  const count = (seconds: number) => countUses(server.db, [{ key: 'limit', seconds }]);
  const inLapsedWindow = await count(-1);
  await count(60);
  await giveBackUses(server.db, inLapsedWindow);

  const second = await count(60);
  expect(second).toMatchObject([{ count: 2 }]);
  await giveBackUses(server.db, second);
  expect(await count(60)).toMatchObject([{ count: 2 }]);
});
