import { button, expect, openAs, test } from '../support/app';
import { field, radio, toReview, toSchedule } from '../support/posting';

test('check 2: Step validation', async ({ page, server }) => {
  await openAs(page, server, await server.signIn());
  await toSchedule(page);
  await field(page, 'Pay').fill('0');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText('Pay must be greater than 0.');
  await page.goBack();
  await expect(field(page, 'Job title')).toBeVisible();
  await button(page, 'Next').click();
  await expect(field(page, 'Pay')).toHaveValue('0');
});

test('check 3: Publish', async ({ page, server }) => {
  await openAs(page, server, await server.signIn({ profile: { city: 'delhi' } }));
  await toReview(page);
  await field(page, 'City').click();
  await page.getByRole('radio', { name: /^Noida/ }).click();
  await button(page, 'Publish').dblclick();
  await button(page, 'Post again').waitFor();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Active (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Sector 62, Noida/ })).toBeVisible();
});

test('check 4: Permanent job form', async ({ page, server }) => {
  await openAs(page, server, await server.signIn());
  await toSchedule(page);
  await expect(field(page, 'End date')).toBeVisible();
  await radio(page, 'Permanent').click();
  await expect(field(page, 'End date')).toBeHidden();
});

test('check 10: Offline', async ({ page, server }) => {
  const employer = await server.signIn();
  await employer.postJob({ title: 'Night guard' });
  await openAs(page, server, employer);
  await page.waitForFunction(() => localStorage['hiring.cache']?.includes('Night guard'));
  // A cold start: the app's own files load, as on a phone, and nothing else does.
  await page.route(
    (url) => !/^\/app\b/.test(url.pathname),
    (route) => route.abort(),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText('Night guard')).toBeVisible();
  await toReview(page);
  await expect(button(page, 'Publish')).toBeDisabled();
});

test('a first job takes 7 taps, and a repeat 3', async ({ page, server }) => {
  const employer = await server.signIn();
  await page.addInitScript('taps = 0; addEventListener("pointerdown", () => taps++, true)');
  await openAs(page, server, employer);
  await toReview(page);
  await button(page, 'Publish').click();
  await button(page, 'Post again').waitFor();
  expect(await page.evaluate('taps')).toBe(7);
  await page.goto(`${server.url}/app/`);
  for (const name of [/^Cook/, 'Post again', 'Publish']) await page.getByRole('button', { name }).click();
  await expect.poll(async () => (await employer.call('GET', '/jobs')).counts.active).toBe(2);
  expect(await page.evaluate('taps')).toBe(3);
});
