import { dayAfter, todayInIndia } from '@hiring/domain/calendar';
import { button, expect, openAs, test } from './support/app';
import { field, radio, toSchedule } from './support/posting';

for (const timezoneId of ['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('at 02:06 in India, Today and a picked date are India’s days', async ({ page, server }) => {
      const night = dayAfter(todayInIndia(), 3);
      await page.clock.setSystemTime(`${night}T02:06:00+05:30`);
      const employer = await server.signIn();
      await openAs(page, server, employer);
      await toSchedule(page);
      await radio(page, 'Today').click();
      await field(page, 'End date').fill(dayAfter(night, 9));
      await field(page, 'End time').fill('18:30');
      await field(page, 'Pay').fill('625.50');
      await button(page, 'Next').click();
      await field(page, 'Locality').fill('Sector 62');
      await button(page, 'Publish').click();
      await expect(button(page, 'Post again')).toBeVisible();
      expect((await employer.call('GET', '/jobs')).items).toMatchObject([
        { startDate: night, endDate: dayAfter(night, 9), endTime: '18:30', payAmount: 62550 },
      ]);
    });
  });
}

test('above a keyboard, the pay, its error and Next all stay in view', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 360 });
  await openAs(page, server, await server.signIn());
  await toSchedule(page);
  await button(page, 'Next').click();
  for (const part of [field(page, 'Pay'), page.getByText('Enter the pay.'), button(page, 'Next')]) {
    await expect(part).toBeInViewport({ ratio: 0.9 });
  }
});

test('a job past its end date offers to close', async ({ page, server }) => {
  const employer = await server.signIn();
  const job = await employer.postJob({ endDate: dayAfter(todayInIndia(), 2) });
  await page.clock.setSystemTime(Date.now() + 4 * 86_400_000);
  await openAs(page, server, employer, `jobs/${job.id}`);
  await expect(page.getByText(/This job ended on/)).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Close job').click();
  await expect(button(page, 'Reopen')).toBeVisible();
});
