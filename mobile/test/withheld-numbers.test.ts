import { launchAs, screen, server, tap, user } from './support/app';
import { filter, jobWith, launchOn, openRow } from './support/applicants';

test('past 100 matches in a day, a profile opens without its number and says why', async () => {
  const employer = await server.signIn();
  for (const category of ['driver', 'helper']) {
    const workers = [];
    for (let n = 0; n < 50; n++) workers.push(await server.addWorker({ skills: [category] }));
    const job = await employer.postJob({ category, title: `A ${category}` });
    for (const { id } of workers) await employer.call('GET', `/jobs/${job.id}/workers/${id}`);
  }
  await server.addWorker({ name: 'Sunita Devi' });
  await launchOn({ employer, job: await employer.postJob() });
  await user.press(await filter('Smart Matches'));
  await openRow('Sunita Devi');
  await screen.findByText(/numbers of 100 matches today/);
  expect(await screen.findByRole('button', { name: 'Call' })).toBeDisabled();
});

test('a notification about a worker who has since been erased says that they are gone', async () => {
  const { employer, job } = await jobWith([]);
  const worker = await server.addWorker({ skills: ['driver'] });
  await server.apply(job.id, worker.id);
  await server.eraseWorker(worker.id);
  await launchAs(employer);
  await tap(/^Notifications/);
  await user.press(await screen.findByText('A former worker applied'));
  expect(await screen.findByText('This worker has deleted their account.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Call' })).toBeDisabled();
});
