import { act, launchAs, screen, server, setConnection, user } from './app';

export const row = (name) => screen.findByRole('button', { name: new RegExp(`^${name},`) });
export const openRow = async (name) => user.press(await row(name));
export const filter = (name) => screen.findByRole('tab', { name });

/** The names in the list, from the top. */
export const listed = () =>
  screen
    .queryAllByRole('button', { name: /% match/ })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);

/** Posts a job to which each of `people`, a name or a worker's details, applies in turn. */
export async function jobWith(people, overrides = {}) {
  const employer = await server.signIn();
  const job = await employer.postJob(overrides);
  const workers = [];
  for (const person of people) {
    workers.push(await server.addWorker(typeof person === 'string' ? { name: person } : person));
    await server.apply(job.id, workers.at(-1).id);
  }
  const onServer = (worker) => employer.call('GET', `/jobs/${job.id}/workers/${worker.id}`);
  return { employer, job, workers, onServer };
}

export async function openJob({ title }) {
  await user.press(await screen.findByText(title));
  await filter(/^All, \d/);
}

export async function launchOn({ employer, job }) {
  await launchAs(employer);
  await openJob(job);
}

export async function goOffline() {
  setConnection(false);
  await screen.findByText('Offline');
}

export const goOnline = () => act(async () => setConnection(true));

/** The cache reaches the device about once a second. */
export const letCacheBeStored = () => act(() => new Promise((resolve) => setTimeout(resolve, 1600)));
