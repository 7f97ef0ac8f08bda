import { button, expect, openAs, test } from '../support/app';

const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });
const tab = (page, name) => page.getByRole('tab', { name });

test('check 5: Strong Match filter', async ({ page, server }) => {
  const ravi = await server.addWorker({ name: 'Ravi Kumar', expectedPay: 700_00 });
  const weak = await server.addWorker({ name: 'Imran Ali', skills: ['driver'] });
  const employer = await server.signIn();
  const job = await employer.postJob();
  await server.apply(job.id, weak.id);
  await openAs(page, server, employer, `jobs/${job.id}`);

  await tab(page, 'Smart Matches').click();
  await expect(row(page, 'Ravi Kumar')).toContainText('100% match');

  await server.apply(job.id, ravi.id);
  await tab(page, 'Applicants').click();
  await tab(page, 'Strong Match').click();
  await expect(tab(page, 'Strong Match, 1')).toBeVisible();
  await expect(row(page, 'Ravi Kumar')).toContainText('100% match');
  await expect(row(page, 'Imran Ali')).toHaveCount(0);
});

test('check 7: New filter', async ({ page, server }) => {
  const employer = await server.signIn();
  const job = await employer.postJob();
  for (const name of ['Ravi Kumar', 'Sunita Devi'])
    await server.apply(job.id, (await server.addWorker({ name })).id);
  await openAs(page, server, employer, `jobs/${job.id}`);

  await tab(page, 'New, 2').click();
  await row(page, 'Ravi Kumar').click();
  await expect(page.getByText('Why 100%')).toBeVisible();
  await button(page, 'Back').click();

  await expect(tab(page, 'New, 1')).toBeVisible();
  await expect(row(page, 'Sunita Devi')).toBeVisible();
  await expect(row(page, 'Ravi Kumar')).toHaveCount(0);
  await expect.poll(async () => (await employer.call('GET', `/jobs/${job.id}`)).newApplicantCount).toBe(1);
});
