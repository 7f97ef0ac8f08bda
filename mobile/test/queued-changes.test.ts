import { fill, killApp, launchApp, launchAs, screen, server, tap, user, waitFor } from './support/app';
import {
  filter,
  goOffline,
  goOnline,
  jobWith,
  launchOn,
  letCacheBeStored,
  listed,
  openJob,
  openRow,
  row,
} from './support/applicants';
import { device } from './support/device';

const sentChanges = async () =>
  (await server.requests()).filter(({ method, url }) => method === 'PATCH' && url.includes('applications'));

test('offline changes show everywhere, outlive the app, and arrive once and in order', async () => {
  const posted = await jobWith([{ name: 'Imran Ali', skills: ['driver'] }, 'Ravi Kumar']);
  await launchOn(posted);
  await row('Imran Ali');
  await goOffline();

  await user.press(await filter('Strong Match, 1'));
  expect(listed()).toEqual(['Ravi Kumar']);
  await openRow('Ravi Kumar');
  await tap('Shortlist');
  await tap('Hire');
  await tap('Add a private note');
  await fill('Private note', 'Can start');
  await fill('Private note', 'Can start Monday');
  await letCacheBeStored();

  await launchApp();
  await screen.findByText('1 new');
  await openJob(posted.job);
  await filter('New, 1');
  screen.getByText('1 of 2 hired');
  screen.getByText('Hired');
  screen.getByText('Note');

  await goOnline();
  await waitFor(async () =>
    expect((await posted.onServer(posted.workers[1])).application).toMatchObject({
      seenByEmployer: true,
      status: 'hired',
      previousStatus: 'shortlisted',
      note: 'Can start Monday',
    }),
  );
  expect(await sentChanges()).toHaveLength(3);
  await filter('New, 1');
  screen.getByText('1 of 2 hired');
});

test('a fresh answer does not undo a change that cannot get through, and a lost reply counts once', async () => {
  const posted = await jobWith(['Ravi Kumar']);
  await launchOn(posted);
  await server.fault({ method: 'PATCH', path: 'applications', status: 503 });
  await openRow('Ravi Kumar');
  await tap('Hire');
  await tap('Back');
  await server.apply(posted.job.id, (await server.addWorker({ name: 'Zoya Khan' })).id);

  await filter('All, 2');
  await filter('New, 1');
  screen.getByText('Hired');
  await screen.findByText(/1 change is saved on this phone/);

  await server.clearFaults();
  await server.fault({ method: 'PATCH', path: '/jobs/.*/applications', loseReply: true, times: 1 });
  await tap('Retry');
  await waitFor(() => expect(device.storage.get('hiring.changes')).toContain('"waiting":[]'));
  await screen.findByText('1 of 2 hired');
  await filter('New, 1');
});

test('a refused decision rolls back and says why', async () => {
  const posted = await jobWith(['Ravi Kumar']);
  await launchOn(posted);
  await row('Ravi Kumar');
  await goOffline();
  await server.withdraw(posted.job.id, posted.workers[0].id);
  await openRow('Ravi Kumar');
  await tap('Hire');
  await tap('Back');
  await screen.findByText('1 of 2 hired');

  await goOnline();
  await screen.findByText(
    'Your decision on Ravi Kumar was not saved. This worker has withdrawn their application.',
  );
  await screen.findByText('Withdrawn');
  await screen.findByText('0 of 2 hired');
  await tap('Dismiss');
  expect(screen.queryByText(/was not saved/)).toBeNull();
});

test('changes wait for their own account', async () => {
  const posted = await jobWith(['Ravi Kumar']);
  await launchOn(posted);
  await row('Ravi Kumar');
  await goOffline();
  await openRow('Ravi Kumar');
  await tap('Reject');
  killApp();
  await goOnline();

  await launchAs(await server.signIn());
  await screen.findByText('No jobs yet');
  expect(await sentChanges()).toEqual([]);

  await launchAs(posted.employer);
  await waitFor(async () =>
    expect((await posted.onServer(posted.workers[0])).application.status).toBe('rejected'),
  );
});
