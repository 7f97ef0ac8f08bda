import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../server/test/stand-in/client';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;

export const test = base.extend<{ server: StandIn }, { standIn: StandIn }>({
  standIn: [
    async ({}, use) => {
      const standIn = await startStandIn(path.resolve(import.meta.dirname, '../..'));
      await use(standIn);
      await standIn.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  async server({ standIn, page }, use) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    await standIn.reset();
    await use(standIn);
    expect(crashes).toEqual([]);
  },
});

export { expect };

/** Opens the app at `route` with `employer`, from `server.signIn()`, already signed in. */
export async function openAs(page, server, { employerId, accessToken, refreshToken }, route = '') {
  const session = { employerId, accessToken, refreshToken, isNew: false };
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (stored) => localStorage.setItem('hiring.session', stored),
    JSON.stringify({ state: { session }, version: 1 }),
  );
  await page.goto(`${server.url}/app/${route}`);
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function signInByCode(page, server, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await button(page, 'Send code').click();
  const field = page.getByLabel('Code', { exact: true });
  await field.waitFor();
  await field.fill(await server.codeFor(phone));
}
