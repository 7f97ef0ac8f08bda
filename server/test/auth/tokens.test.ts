import { afterEach, expect, test, vi } from 'vitest';
import { everythingStored } from '../support/database';
import { useServer } from '../support/harness';

const server = useServer({ env: { RATE_LIMIT_PER_MINUTE: '10' } });
afterEach(() => vi.useRealTimers());

const refresh = (refreshToken: string) => server.call('POST', '/auth/refresh', { refreshToken });
const statusWith = async (accessToken: string) =>
  (await server.callerWith(accessToken)('GET', '/account')).status;

test('an access token lasts 15 minutes, and a refresh gives another', async () => {
  const { accessToken, refreshToken } = await server.signIn();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 15 * 60_000 + 2000 });
  expect(await statusWith(accessToken)).toBe(401);
  expect(await statusWith((await refresh(refreshToken)).body.accessToken)).toBe(200);
});

test('an access token without its signature is refused', async () => {
  const [, claims] = (await server.signIn()).accessToken.split('.');
  const header = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
  expect(await statusWith(`${header}.${claims}.`)).toBe(401);
});

test('refresh tokens are stored only as hashes', async () => {
  const { refreshToken } = await server.signIn();
  expect(await everythingStored(server.connection)).not.toContain(refreshToken);
});

test('after a lost reply the old token still works', async () => {
  const { refreshToken } = await server.signIn();
  await refresh(refreshToken);
  const retried = await refresh(refreshToken);
  expect((await refresh(retried.body.refreshToken)).status).toBe(200);
});

test.each(['its parent', 'its twin'])(
  'once a token is used, %s ends that sign-in and no other',
  async (copy) => {
    const first = await server.signIn();
    const otherPhone = await server.signIn({ phone: first.phone });
    const twin = (await refresh(first.refreshToken)).body;
    const second = (await refresh(first.refreshToken)).body;
    const third = (await refresh(second.refreshToken)).body;

    expect((await refresh((copy === 'its twin' ? twin : first).refreshToken)).status).toBe(401);
    expect((await refresh(third.refreshToken)).status).toBe(401);
    expect(await statusWith(third.accessToken)).toBe(401);
    expect(await statusWith(otherPhone.accessToken)).toBe(200);
  },
);

test('a sign-in lasts 90 days from its last use', async () => {
  const pass = (days: number) =>
    server.sql(`update sign_ins set expires_at = expires_at - interval '${days} days'`);
  let { refreshToken } = await server.signIn();
  for (const days of [89, 89]) {
    await pass(days);
    const { status, body } = await refresh(refreshToken);
    expect(status).toBe(200);
    refreshToken = body.refreshToken;
  }
  await pass(91);
  expect((await refresh(refreshToken)).status).toBe(401);
});

test("sign-out ends this device's tokens and pushes, and may be repeated", async () => {
  const leaving = await server.signIn();
  const staying = await server.signIn({ phone: leaving.phone });
  await leaving.ok('POST', '/account/push-tokens', { token: 'leaving', platform: 'ios' });
  await staying.ok('POST', '/account/push-tokens', { token: 'staying', platform: 'ios' });

  const signOut = () => server.call('POST', '/auth/sign-out', { refreshToken: leaving.refreshToken });
  expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);
  expect(await statusWith(leaving.accessToken)).toBe(401);
  expect((await refresh(leaving.refreshToken)).status).toBe(401);
  expect((await staying.ok('GET', '/account')).pushTokens).toEqual(['staying']);
});

test('each employer has their own rate limit', async () => {
  const [busy, quiet] = [await server.signIn({ profile: null }), await server.signIn()];
  for (let count = 0; count < 10; count++) await busy.ok('GET', '/account');
  const { status, body, headers } = await busy.call('GET', '/jobs');
  expect([status, body.code]).toEqual([429, 'rate_limited']);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  expect(await statusWith(quiet.accessToken)).toBe(200);
});
