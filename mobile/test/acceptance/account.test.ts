import {
  calls,
  deleteAccount,
  everythingStored,
  openMatches,
  receivePush,
  tapPush,
  tokensBecome,
} from '../support/account';
import { fill, launchApp, launchAs, screen, server, signInByCode, tap, waitFor } from '../support/app';
import { jobWith, letCacheBeStored, openRow } from '../support/applicants';
import { device } from '../support/device';

test('check 1: Sign-in', async () => {
  await launchApp();
  await signInByCode('+919876543210');
  await fill('Your name', 'Sample Restaurant');
  await tap('City', 'combobox');
  await tap(/^Noida/, 'radio');
  await tap('Save');
  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test('check 6: Invite', async () => {
  await server.addWorker();
  const { employer, job } = await jobWith([]);
  await launchAs(employer);
  await openMatches(job);
  await tap('Invite');
  expect(await screen.findByRole('button', { name: 'Invited' })).toBeDisabled();
  await tap('Invited');
  expect(await calls('/invites')).toHaveLength(1);
  expect((await employer.call('GET', `/jobs/${job.id}/matches`)).items).toMatchObject([{ invited: true }]);
});

test('check 8: Video request', async () => {
  const worker = await server.addWorker();
  const { employer, job } = await jobWith([]);
  await launchAs(employer);
  await openMatches(job);
  await openRow(worker.name);
  await tap('Request video');
  expect(await screen.findByRole('button', { name: 'Requested' })).toBeDisabled();
  await expect(
    employer.call('POST', '/video-requests', { jobId: job.id, workerId: worker.id }),
  ).rejects.toMatchObject({ status: 409, body: { code: 'already_requested' } });
});

test('check 11: Applicant notification', async () => {
  device.push.permission = 'granted';
  const worker = await server.addWorker({ name: 'Sunita Devi' });
  const { employer, job } = await jobWith([]);
  await launchAs(employer);
  await tokensBecome(employer, [device.push.token]);
  await server.apply(job.id, worker.id);
  await tapPush(await receivePush());
  expect(await screen.findByRole('button', { name: 'Shortlist' })).toBeOnTheScreen();
  expect(screen.getByText('Sunita Devi')).toBeOnTheScreen();
  await waitFor(async () => expect((await employer.call('GET', '/notifications')).unreadCount).toBe(0));
});

test('check 12: Account deletion', async () => {
  const { employer, job } = await jobWith(['Ravi Kumar']);
  await launchAs(employer);
  await screen.findByText(job.title);
  await letCacheBeStored();
  await deleteAccount();
  await screen.findByLabelText('Mobile number');
  await waitFor(() => expect(everythingStored()).not.toContain(employer.employerId));
  await server.skipResendWait(employer.phone);
  await signInByCode(employer.phone);
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('');
});
