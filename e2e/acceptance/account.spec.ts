import { button, expect, openAs, signInByCode, test } from '../support/app';

async function matched(server, overrides = {}) {
  const worker = await server.addWorker(overrides);
  const employer = await server.signIn();
  return { worker, employer, job: await employer.postJob() };
}

test('check 1: Sign-in', async ({ page, server }) => {
  await page.goto(`${server.url}/app/`);
  await signInByCode(page, server, '+919876543210');
  await page.getByLabel('Your name').fill('Sample Restaurant');
  await page.getByRole('combobox', { name: 'City' }).click();
  await page.getByRole('radio', { name: /^Noida/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('No jobs yet')).toBeVisible();
});

test('check 6: Invite', async ({ page, server }) => {
  const { employer, job } = await matched(server);
  await openAs(page, server, employer, `jobs/${job.id}/matches`);
  await button(page, 'Invite').click();
  await expect(button(page, 'Invited')).toBeDisabled();
  await button(page, 'Invited').click({ force: true });
  expect((await server.requests()).filter(({ url }) => url.endsWith('/invites'))).toHaveLength(1);
});

test('check 8: Video request', async ({ page, server }) => {
  const { employer, job, worker } = await matched(server);
  await openAs(page, server, employer, `jobs/${job.id}/workers/${worker.id}`);
  await button(page, 'Request video').click();
  await expect(button(page, 'Requested')).toBeDisabled();
  await expect(
    employer.call('POST', '/video-requests', { jobId: job.id, workerId: worker.id }),
  ).rejects.toMatchObject({ status: 409 });
});

test('check 11: Applicant notification', async ({ page, server }) => {
  const { employer, job, worker } = await matched(server);
  await openAs(page, server, employer, 'settings');
  await expect.poll(async () => (await employer.call('GET', '/account')).pushTokens).toHaveLength(1);
  await server.apply(job.id, worker.id);
  await expect.poll(async () => (await server.pushes())[0]?.data.body.workerId).toBe(worker.id);
  await button(page, 'Send a test notification').click();
  await button(page, 'Open').click();
  await expect(button(page, 'Shortlist')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`workers/${worker.id}`));
});

test('check 12: Account deletion', async ({ page, server }) => {
  const { employer } = await matched(server);
  await openAs(page, server, employer, 'settings');
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/app\/$/);
  await server.skipResendWait(employer.phone);
  await signInByCode(page, server, employer.phone);
  await expect(page.getByLabel('Your name')).toHaveValue('');
});
