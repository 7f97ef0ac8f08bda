import { act, fill, launchAs, screen, server, tap, user, waitFor } from './support/app';
import { filter, jobWith, launchOn, listed, openRow, row } from './support/applicants';

const expectListed = (names) => waitFor(() => expect(listed()).toEqual(names));

test('an empty job leads to Smart Matches, and each filter says what it means', async () => {
  await launchOn(await jobWith([]));
  await screen.findByText('No applicants yet');
  await user.press(await filter('Strong Match, 0'));
  await screen.findByText(/a score of 80% or more/);
  await user.press(await filter('All, 0'));
  await tap('See Smart Matches');
  expect(await filter('Smart Matches')).toBeSelected();
});

test('a failure shows Retry, not an empty list', async () => {
  const posted = await jobWith(['Ravi Kumar']);
  await server.fault({ path: '/applicants', status: 500 });
  await launchAs(posted.employer);
  await user.press(await screen.findByText('Cook'));
  await screen.findByText('Could not load this');
  await server.clearFaults();
  await tap('Retry');
  await row('Ravi Kumar');
});

test('search, sort and narrowing combine with the filters', async () => {
  await launchOn(
    await jobWith([
      { name: 'Ravi Kumar', expectedPay: 600_00, locality: 'sector-62' },
      { name: 'Ravina O’Brien', expectedPay: 13_000_00, expectedPayUnit: 'month', skills: ['driver'] },
      { name: 'Sunita Devi', languages: ['Bengali'] },
    ]),
  );
  await expectListed(['Sunita Devi', 'Ravi Kumar', 'Ravina O’Brien']);
  expect(screen.getAllByText('Same area')).toHaveLength(1);
  screen.getByText('₹500/day');

  await fill('Search applicants', 'Sector62');
  await expectListed(['Ravi Kumar']);
  await fill('Search applicants', ' RAVI ');
  await filter('All, 2');
  await filter('Strong Match, 1');
  await tap('Sort and narrow');
  await tap('Lowest pay', 'radio');
  await tap('Show 2 applicants');
  await expectListed(['Ravina O’Brien', 'Ravi Kumar']);

  await fill('Search applicants', '%');
  await screen.findByText('Nobody fits this search');
  await tap('Clear all');
  await tap('Sort and narrow');
  await tap('Bengali', 'checkbox');
  await tap('Show 1 applicant');
  await expectListed(['Sunita Devi']);
});

test('several are rejected in one request, without fetching the list again, and can be undone', async () => {
  const posted = await jobWith(['Asha Rani', 'Bala Murugan', 'Chetan Rao']);
  const statuses = () =>
    Promise.all(posted.workers.map(async (one) => (await posted.onServer(one)).application.status));
  await launchOn(posted);
  await row('Asha Rani');
  await tap('Select several');
  await tap(/^Asha/, 'checkbox');
  await tap(/^Chetan/, 'checkbox');
  await tap('Reject');

  await screen.findByText('2 rejected');
  await waitFor(async () => expect(await statuses()).toEqual(['rejected', 'applied', 'rejected']));
  const requests = await server.requests();
  expect(requests.filter(({ method }) => method === 'PATCH')).toHaveLength(1);
  expect(requests.filter(({ url }) => /applicants.*limit=50/.test(url))).toHaveLength(1);

  await tap('Undo');
  expect(screen.queryByText('Rejected')).toBeNull();
  await waitFor(async () => expect(await statuses()).toEqual(['applied', 'applied', 'applied']));
});

test('hiring several leaves out an erased worker, and the count leads to those hired', async () => {
  const posted = await jobWith(['Asha Rani', 'Bala Murugan', 'Chetan Rao']);
  await server.eraseWorker(posted.workers[2].id);
  await launchOn(posted);
  await row('Asha Rani');
  await tap('Select several');
  await tap(/^Asha/, 'checkbox');
  await tap('Deleted worker', 'checkbox');
  await tap('Hire');

  await screen.findByText('Asha Rani hired · 1 left unchanged');
  await tap('1 of 2 hired');
  await expectListed(['Asha Rani']);
  await filter('All, 1');
  expect(screen.queryByText(/was not saved/)).toBeNull();
});

test('someone who applies meanwhile joins the end, until the list is put in order', async () => {
  const posted = await jobWith([{ name: 'Imran Ali', skills: ['driver'] }]);
  await launchOn(posted);
  await row('Imran Ali');
  await server.apply(posted.job.id, (await server.addWorker({ name: 'Zoya Khan' })).id);

  await expectListed(['Imran Ali', 'Zoya Khan']);
  await tap('1 new applicant');
  await expectListed(['Zoya Khan', 'Imran Ali']);
});

test('a profile explains its score, and a decision moves on until the job is full', async () => {
  const posted = await jobWith([{ name: 'Sunita Devi', expectedPay: 900_00 }, 'Ravi Kumar'], {
    headcount: 1,
  });
  await launchOn(posted);
  await user.press(await filter('New, 2'));
  await openRow('Ravi Kumar');
  await tap('Hire');

  await screen.findByText('Why 85%');
  screen.getByText('Asks ₹100 a day more than you offer');
  screen.getByText('2 of 2');
  screen.getByText('Cook · 1 of 1 hired');
  screen.getByRole('button', { name: 'Mark filled' });

  await tap('Undo');
  await screen.findByText('1 of 2');
  expect(screen.queryByRole('button', { name: 'Mark filled' })).toBeNull();
  await tap('Shortlist');
  await tap('Previous');
  await screen.findByRole('checkbox', { name: 'Shortlisted', checked: true });
});

test('withdrawn, inactive and erased workers show as they are', async () => {
  const posted = await jobWith(['Asha Rani', 'Bala Murugan', 'Chetan Rao']);
  const [inactive, withdrawn, erased] = posted.workers;
  await server.updateWorker(inactive, { active: false });
  await server.withdraw(posted.job.id, withdrawn.id);
  await server.eraseWorker(erased.id);
  await launchOn(posted);

  await screen.findByText('Not looking for work');
  await screen.findByRole('button', { name: 'Deleted worker' });
  expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(1);
  await openRow('Bala Murugan');
  await screen.findByText(/has withdrawn their application/);
  for (const name of ['Call', 'Hire']) expect(await screen.findByRole('button', { name })).toBeDisabled();
});

test('pulling the list down brings whoever has applied since', async () => {
  const posted = await jobWith([{ name: 'Ravi Kumar', expectedPay: 900_00 }]);
  await launchOn(posted);
  await expectListed(['Ravi Kumar']);
  await server.apply(posted.job.id, (await server.addWorker({ name: 'Sunita Devi' })).id);
  const list = screen.UNSAFE_getAllByType(require('react-native').FlatList).at(-1);
  await act(async () => list.props.onRefresh());
  await expectListed(['Sunita Devi', 'Ravi Kumar']);
});
