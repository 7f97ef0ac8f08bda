import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from '../support/harness';
import { routeTable } from './route-table';

const server = useServer();
let table: Awaited<ReturnType<typeof routeTable>>;
beforeEach(async () => {
  table = await routeTable(server);
});

type Route = (typeof table.routes)[number];
function send({ access, method }: Route, url: string, payload?: string) {
  const headers = payload === undefined ? {} : { 'content-type': 'application/json' };
  return (access === 'companion' ? server.companion : table.owner.call)(method, url, undefined, {
    payload,
    headers,
  });
}
const forAll = <T>(values: fc.Arbitrary<T>, numRuns: number, check: (value: T) => Promise<void>) =>
  fc.assert(fc.asyncProperty(values, check), { seed: 7, numRuns, endOnFailure: true });

const awkward = fc.constantFrom<unknown>(
  '',
  '\u0000',
  'a\ud800b',
  "'; --",
  'x'.repeat(2000),
  -1,
  2 ** 31,
  1e308,
  0.5,
  null,
  [],
  [[]],
  {},
  '0000-00-00',
);
const encoded = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

test('a malformed, oversized or deeply nested body is refused', async () => {
  for (const route of table.routes.filter(({ body }) => body)) {
    const [field] = Object.keys(route.body!);
    const nested = `{"${field}":${'['.repeat(15_000)}${']'.repeat(15_000)}}`;
    for (const payload of [
      '',
      '[]',
      '"text"',
      '{"__proto__":{"a":1}}',
      JSON.stringify(route.body).slice(0, -1),
      nested,
    ]) {
      expect((await send(route, route.url, payload)).body?.code, route.name).toBe('invalid');
    }
    const oversized = JSON.stringify({ ...route.body, padding: 'x'.repeat(33 * 1024) });
    expect(await send(route, route.url, oversized), route.name).toMatchObject({
      status: 413,
      body: { code: 'too_large' },
    });
  }
});

test('a request that needs no body may still name a content type', async () => {
  const headers = { 'content-type': 'application/json' };
  const { id } = await server.addWorker();
  expect((await server.companion('DELETE', `/companion/workers/${id}`, undefined, { headers })).status).toBe(
    204,
  );
});

test('no value in any field of a body is a server error', async () => {
  const fields = table.routes.flatMap((route) =>
    Object.keys(route.body ?? {}).map((field) => ({ route, field })),
  );
  const values = fc.oneof(
    { arbitrary: awkward, weight: 3 },
    fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }),
  );
  await forAll(fc.tuple(fc.constantFrom(...fields), values), 500, async ([{ route, field }, value]) => {
    const { status } = await send(route, route.url, JSON.stringify({ ...route.body, [field]: value }));
    expect(status, `${route.name} ${field}`).toBeLessThan(500);
  });
});

test('a malformed or unknown id is refused', async () => {
  const ids = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 3 }),
    fc.uuid(),
    fc.constantFrom('\u0000', 'x'.repeat(500)),
  );
  for (const route of table.routes.filter(
    ({ path, name }) => path.includes('{') && !name.startsWith('PUT'),
  )) {
    await forAll(ids, 8, async (id) => {
      const url = route.path.replace(/\{\w+\}/g, () => encodeURIComponent(id));
      expect([400, 404], route.name).toContain((await send(route, url, JSON.stringify(route.body))).status);
    });
  }
});

test('a made-up cursor is refused, and no query value is a server error', async () => {
  const [moment, id] = ['2024-01-01T00:00:00.000Z', table.job.id];
  const cursors = awkward.chain((bad) =>
    fc.constantFrom(
      [bad, id],
      [moment, bad],
      ['best', true, 1, bad, id],
      ['pay', bad, 2 ** 31, moment, id],
      [bad],
    ),
  );
  for (const route of table.routes.filter(({ queryNames }) => queryNames.length > 0)) {
    const ask = (more: object) =>
      send(route, `${route.url}?${new URLSearchParams({ cityId: 'noida', category: 'cooking', ...more })}`);
    await forAll(fc.tuple(fc.constantFrom(...route.queryNames), awkward), 30, async ([name, value]) => {
      expect((await ask({ [name]: String(value) })).status, route.name).toBeLessThan(500);
    });
    if (!route.queryNames.includes('cursor')) continue;
    await forAll(fc.oneof(cursors.map(encoded), fc.string({ minLength: 1 })), 30, async (cursor) => {
      expect((await ask({ cursor })).body.fields, route.name).toHaveProperty('cursor');
    });
  }
});
