import { randomUUID } from 'node:crypto';
import { loadWorkers, type NewWorker } from '../../src/companion/worker-queries';
import type { TestServer } from './harness';
import { sampleProfileOfWorker } from './samples';

export const IN_MUMBAI = { cityId: 'mumbai', lat: 19.07, lng: 72.88 };
export const IN_JAIPUR = { cityId: 'jaipur', lat: 26.92, lng: 75.79 };

/** Loads workers who are there before any job is published, and gives their ids. */
export async function loadCrowd(
  server: TestServer,
  count: number,
  overrides: (at: number) => object = () => ({}),
) {
  const crowd = Array.from({ length: count }, (_, at) => ({
    id: randomUUID() as string,
    ...sampleProfileOfWorker(overrides(at)),
  }));
  await loadWorkers(server.db, crowd as NewWorker[]);
  return crowd.map(({ id }) => id);
}
