import { openMatches } from './support/account';
import { act, launchAs, screen, server, tap, waitFor } from './support/app';
import { goOffline, jobWith, listed, openRow, row } from './support/applicants';
import { device } from './support/device';

async function matchesOf(...people) {
  const workers = [];
  for (const person of people) workers.push(await server.addWorker(person));
  const { employer, job } = await jobWith([]);
  await launchAs(employer);
  await openMatches(job);
  await row(workers[0].name);
  return { employer, job, workers };
}

test('near workers come before "Farther away", and a dismissed one leaves', async () => {
  await matchesOf({ name: 'Far', cityId: 'chennai', lat: 13.08, lng: 80.27 }, { name: 'Near' });
  expect(listed()).toEqual(['Near', 'Far']);
  expect(screen.getByRole('heading', { name: 'Farther away' })).toBeOnTheScreen();
  await tap('Dismiss Near');
  await tap('Dismiss');
  await waitFor(() => expect(listed()).toEqual(['Far']));
});

test('an invite whose reply is lost offers Retry, and its 409 then reads "Invited"', async () => {
  await matchesOf({});
  await server.fault({ method: 'POST', path: '/invites', times: 1, loseReply: true });
  await tap('Invite');
  await tap('Retry');
  expect(await screen.findByRole('button', { name: 'Invited' })).toBeDisabled();
});

test('a 409 for a job that was closed meanwhile does not read "Invited"', async () => {
  const { employer, job } = await matchesOf({});
  await employer.call('PATCH', `/jobs/${job.id}`, { status: 'closed' });
  await tap('Invite');
  expect(await screen.findByText(/nobody can be invited/)).toBeOnTheScreen();
  expect(screen.queryByText('Invited')).toBeNull();
});

test('offline, Invite and Request video are disabled', async () => {
  await matchesOf({});
  await openRow('Ravi Kumar');
  await screen.findByRole('button', { name: 'Request video' });
  await goOffline();
  expect(screen.getByRole('button', { name: 'Request video' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
});

test('a video loads only when played, and Retry follows a failure', async () => {
  const videoUrl = 'https://videos.invalid/a.mp4';
  await matchesOf({ videoUrl, videoDurationSec: 32 });
  await openRow('Ravi Kumar');
  await screen.findByText('Video introduction · 0:32');
  expect(device.videoPlayers).toEqual([]);
  await tap(/^Play/);
  await act(async () => device.videoPlayers[0].setStatus('error'));
  expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
  await tap('Retry');
  expect(device.videoPlayers[1]).toMatchObject({ source: videoUrl, playing: true });
});
