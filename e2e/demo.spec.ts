import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { button, expect, signInByCode, test } from './support/app';

/** The demo as `npm start` runs it. Its address and codes are read from what it prints. */
async function startDemo(DATA_DIR, PORT) {
  const child = spawn(process.execPath, ['server/dist/cli.js', 'demo'], {
    cwd: path.resolve(import.meta.dirname, '..'),
    env: { ...process.env, DATA_DIR, PORT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let printed = '';
  child.stdout.on('data', (text) => (printed += text));
  async function read(pattern) {
    await expect.poll(() => printed, { timeout: 90_000 }).toMatch(pattern);
    return pattern.exec(printed)[1];
  }
  return {
    address: () => read(/(http:\S+)\/app\//),
    codeFor: () => read(/code.*\b(\d{6})\b/i),
    stop: () => (child.kill(), exited),
  };
}

test('the whole hiring loop runs on the demo, and is still there after a restart', async ({
  page,
  context,
}) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'hiring-demo-'));
  let demo = await startDemo(folder, '0');
  try {
    const address = await demo.address();
    await page.goto(address);
    await expect(page.getByText('This is a demo.')).toBeVisible();
    await signInByCode(page, demo, '98765 43210');
    await page.getByLabel('Your name').fill('Sample Restaurant');
    await page.getByLabel('City').click();
    await page.getByRole('radio', { name: /^Noida/ }).click();
    await button(page, 'Save').click();

    await button(page, 'Post a job').click();
    await page.getByRole('radio', { name: 'Cooking' }).click();
    await button(page, 'Next').click();
    await page.getByLabel('Pay', { exact: true }).fill('800');
    await expect(page.getByText(/Cooks in Noida usually ask/)).toBeVisible();
    await button(page, 'Next').click();
    await page.getByLabel('Locality', { exact: true }).fill('Sector 62');
    await button(page, 'Publish').click();

    await page.getByRole('tab', { name: /^Strong Match, [1-9]/ }).click({ timeout: 60_000 });
    await page
      .getByRole('button', { name: /% match/ })
      .first()
      .click();
    await expect(page.getByRole('heading', { name: /^Why (85|100)%/ })).toBeVisible();
    await context.route('https://wa.me/**', (route) => route.fulfill({ body: 'WhatsApp' }));
    const [chat] = await Promise.all([context.waitForEvent('page'), button(page, 'WhatsApp').click()]);
    await expect(chat).toHaveURL(/^https:\/\/wa\.me\/9100000\d+\?text=.*Cook/);
    await expect(page.getByText(/^Chat opened today/)).toBeVisible();

    await demo.stop();
    demo = await startDemo(folder, new URL(address).port);
    await demo.address();
    await page.evaluate(() => localStorage.removeItem('hiring.cache'));
    await page.goto(address);
    await expect(page.getByText('Sector 62, Noida')).toBeVisible();
    await expect(page.getByText(/^[1-9]\d* applicants?$/)).toBeVisible();
  } finally {
    await demo.stop();
    await rm(folder, { recursive: true });
  }
});
