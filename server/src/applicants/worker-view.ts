import { reachOf, type Reach } from '@hiring/domain/match-score';
import type { WorkerWithPhone } from '@hiring/domain/schemas/worker';
import { workers, type WorkerRow } from '../db/schema/workers';

/** What an employer sees of a worker, and the coordinates that the distance is measured from. */
export const workerColumns = {
  id: workers.id,
  name: workers.name,
  phone: workers.phone,
  cityId: workers.cityId,
  locality: workers.locality,
  lat: workers.lat,
  lng: workers.lng,
  skills: workers.skills,
  experienceYears: workers.experienceYears,
  expectedPay: workers.expectedPay,
  expectedPayUnit: workers.expectedPayUnit,
  languages: workers.languages,
  videoUrl: workers.videoUrl,
  videoDurationSec: workers.videoDurationSec,
  active: workers.active,
  erased: workers.erased,
};
export type LocatedWorker = Pick<WorkerRow, keyof typeof workerColumns>;

/** An erased worker has no place to measure from. */
export function shownReach(cityId: string, worker: LocatedWorker): Reach {
  return worker.erased ? { near: false, distanceKm: null } : reachOf(cityId, worker);
}

/** The route's response schema then leaves the coordinates out. */
export function shownWorker(worker: LocatedWorker, mayCall: boolean): WorkerWithPhone {
  return mayCall ? worker : { ...worker, phone: null };
}
