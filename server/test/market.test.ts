import { expect, onTestFinished, test, vi } from 'vitest';
import { IN_MUMBAI, loadCrowd } from './support/crowds';
import { useServer } from './support/harness';

const server = useServer();
const COOKS_IN_NOIDA = '/pay-asks?category=cooking&cityId=noida';

test.each([10, 37, 250])('the percentiles of %i workers are their asks in order', async (count) => {
  const dailyAsk = (at: number) => (400 + ((at * 7) % 23) * 25) * 100;
  await loadCrowd(server, count, (at) => ({ expectedPay: dailyAsk(at) }));
  const uncounted = [{ active: false }, { skills: ['driver'] }, IN_MUMBAI, { cityId: 'delhi' }];
  await loadCrowd(server, uncounted.length, (at) => uncounted[at]);
  const employer = await server.signIn();

  const asks = Array.from({ length: count }, (_, at) => dailyAsk(at) * 26).sort((a, b) => a - b);
  expect(await employer.ok('GET', COOKS_IN_NOIDA)).toEqual({
    workers: count,
    percentiles: Array.from({ length: 100 }, (_, at) => asks[Math.ceil(((at + 1) * count) / 100) - 1]),
  });
});

test('a large market is read again after a minute, and a smaller one every time', async () => {
  const cooks = '/pay-asks?category=cooking&cityId=delhi';
  const employer = await server.signIn();
  const askersAfterAdding = async (count: number) => {
    await loadCrowd(server, count, () => ({ cityId: 'delhi' }));
    return (await employer.ok('GET', cooks)).workers;
  };
  expect([await askersAfterAdding(999), await askersAfterAdding(1), await askersAfterAdding(1)]).toEqual([
    999, 1000, 1000,
  ]);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_000 });
  onTestFinished(() => void vi.useRealTimers());
  expect((await employer.ok('GET', cooks)).workers).toBe(1001);
});

test('asks follow changes and erasure, and are withheld under ten workers', async () => {
  const [changed, erased] = await loadCrowd(server, 10);
  const employer = await server.signIn();
  await server.addWorker({ id: changed, expectedPay: 30_000_00, expectedPayUnit: 'month' });
  const { workers, percentiles } = await employer.ok('GET', COOKS_IN_NOIDA);
  expect([workers, percentiles[89], percentiles[90]]).toEqual([10, 18_200_00, 30_000_00]);

  await server.eraseWorker(erased);
  expect(await employer.ok('GET', COOKS_IN_NOIDA)).toEqual({ workers: 9, percentiles: [] });
  expect(await employer.ok('GET', '/pay-asks?category=driver&cityId=noida')).toEqual({
    workers: 0,
    percentiles: [],
  });
});

test("localities are the employer's own, then the commonest, each once whatever its case", async () => {
  const spellings = ['Mamura', 'Sector 18', 'sector 18', 'Sector 18', 'Atta', 'Atta', 'SECTOR 62', ''];
  const [inMamura] = await loadCrowd(server, spellings.length, (at) => ({ locality: spellings[at] }));
  await (await server.signIn()).postJob({ locality: 'Not mine' });
  const employer = await server.signIn();
  await employer.postJob({ locality: 'Sector 62' });
  await employer.postJob({ cityId: 'delhi', locality: 'Saket' });
  const namesFor = async (q: string) =>
    (await employer.ok('GET', `/localities?cityId=noida&q=${encodeURIComponent(q)}`)).items.map(
      ({ name }) => name,
    );

  expect((await employer.ok('GET', '/localities?cityId=noida')).items).toEqual([
    { name: 'Sector 62', own: true },
    ...['Sector 18', 'Atta', 'Mamura'].map((name) => ({ name, own: false })),
  ]);
  expect(await namesFor(' SEC ')).toEqual(['Sector 62', 'Sector 18']);
  expect(await namesFor('%')).toEqual([]);
  expect(await namesFor('sector18')).toEqual(['Sector 18']);

  await server.eraseWorker(inMamura);
  expect(await namesFor('mam')).toEqual([]);
});

test('at most twenty localities are suggested, and a search reaches past them', async () => {
  await loadCrowd(server, 30, (at) => ({ locality: `Sector ${at + 10}` }));
  const employer = await server.signIn();
  expect((await employer.ok('GET', '/localities?cityId=noida')).items).toHaveLength(20);
  expect((await employer.ok('GET', '/localities?cityId=noida&q=39')).items).toEqual([
    { name: 'Sector 39', own: false },
  ]);
});
