import { expect, test } from 'vitest';
import { everythingStored } from '../support/database';
import { SECRETS, useServer } from '../support/harness';
import { routeTable } from './route-table';

const log: string[] = [];
let undeclaredRoute: unknown;
const server = useServer({
  env: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => log.push(line) },
  extend({ api }) {
    try {
      api.get('/forgotten', () => 'open');
    } catch (error) {
      undeclaredRoute = error;
    }
  },
});

test('a route that does not say who may call it cannot be added', () => {
  expect(String(undeclaredRoute)).toContain('GET /forgotten does not say who may call it');
});

test('only sign-in and status are public, and every other route refuses no key or the wrong kind', async () => {
  const { routes, owner } = await routeTable(server);
  expect(
    routes
      .filter(({ access }) => access === 'public')
      .map(({ path }) => path)
      .sort(),
  ).toEqual([
    '/about',
    '/auth/otp/request',
    '/auth/otp/verify',
    '/auth/refresh',
    '/auth/sign-out',
    '/health',
  ]);
  for (const { name, method, url, body, access } of routes.filter((route) => route.access !== 'public')) {
    expect(access, name).toBe(url.startsWith('/companion/') ? 'companion' : 'employer');
    const wrongKind = access === 'employer' ? SECRETS.COMPANION_API_KEY : owner.accessToken;
    for (const key of [undefined, wrongKind, owner.refreshToken, SECRETS.AUTH_SECRET]) {
      expect((await server.callerWith(key)(method, url, body)).status, name).toBe(401);
    }
  }
});

test("another employer gets 404 for what is the owner's, and changes nothing", async () => {
  const { routes, owner, job } = await routeTable(server);
  const other = await server.signIn();
  const employerRoutes = routes.filter(({ access }) => access === 'employer');
  const owned = employerRoutes.filter(
    ({ path, body }) => path.includes('{') || JSON.stringify(body ?? '').includes(job.id),
  );
  expect(owned.length).toBeGreaterThanOrEqual(15);

  const before = await everythingStored(server.connection);
  for (const { name, method, url, body } of owned)
    expect((await other.call(method, url, body)).status, name).toBe(404);
  expect(await everythingStored(server.connection)).toBe(before);

  for (const { name, url } of employerRoutes.filter(({ method }) => method === 'GET')) {
    expect(JSON.stringify((await other.call('GET', url)).body), name).not.toContain(owner.employerId);
  }
  // The same requests find their target for the owner. Dismissing the match comes last.
  for (const { name, method, url, body } of owned.toSorted(
    (a, b) => Number(/^DEL/.test(a.name)) - Number(/^DEL/.test(b.name)),
  )) {
    expect([200, 201, 204, 409], name).toContain((await owner.call(method, url, body)).status);
  }
});

test('the log holds no code, token, key or number, even when a query fails', async () => {
  const { routes, owner, job, applicant } = await routeTable(server);
  await owner.ok('GET', `/jobs/${job.id}/applicants?q=${applicant.phone.slice(3)}`);
  await server.call('GET', `/nothing/${owner.phone}`);
  for (const { method, url, body, access } of routes.filter(
    (route) => route.method !== ('DELETE' as string),
  )) {
    await (access === 'companion' ? server.companion : owner.call)(method, url, body);
  }
  await server.sql('alter table employers add constraint broken check (false) not valid');
  const failed = await server.call('POST', '/auth/otp/verify', {
    phone: owner.phone,
    code: server.codes.get(owner.phone),
  });
  await server.sql('alter table employers drop constraint broken');
  expect([failed.status, Object.keys(failed.body)]).toEqual([500, ['code', 'message']]);

  const text = log.join('');
  expect(text).toContain('violates check constraint');
  const secrets = [owner.phone.slice(3), applicant.phone.slice(3), owner.accessToken, owner.refreshToken];
  for (const secret of [...secrets, ...Object.values(SECRETS)]) expect(text).not.toContain(secret);
  expect(text).not.toMatch(new RegExp(`[^\\d.]${server.codes.get(owner.phone)}\\D`));
});
