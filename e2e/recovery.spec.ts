import path from 'node:path';
import { button, expect, openAs, test } from './support/app';

test('a part of the app that fails to load is fetched again on Retry', async ({ page, server }) => {
  await page.route('**/SignedInApp-*.js', (route) => route.abort());
  await openAs(page, server, await server.signIn());
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('a video that fails to load plays after Retry', async ({ page, server }) => {
  const videoUrl = 'https://videos.invalid/a.mp4';
  const worker = await server.addWorker({ videoUrl });
  const employer = await server.signIn();
  const job = await employer.postJob();
  // expo-video drops the promise of a play() that fails, and reports the failure as a status instead.
  await page.addInitScript(() =>
    addEventListener(
      'unhandledrejection',
      (event) => event.reason.name === 'NotSupportedError' && event.preventDefault(),
    ),
  );
  await page.route(videoUrl, (route) => route.fulfill({ status: 404 }));
  await openAs(page, server, employer, `jobs/${job.id}/workers/${worker.id}`);
  await page.getByRole('button', { name: /^Play/ }).click();
  await expect(page.getByText('Video unavailable')).toBeVisible();
  const clip = path.resolve(import.meta.dirname, '../server/assets/sample-video.mp4');
  await page.route(videoUrl, (route) => route.fulfill({ path: clip }));
  await button(page, 'Retry').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
