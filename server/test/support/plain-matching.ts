// The rules of matching written the slow and obvious way, for the real ones to be held against.
import { findCity } from '@hiring/domain/cities';
import { kmBetween } from '@hiring/domain/distance';
import { fitOf, MATCH_SCORE, reachOf, type Offer } from '@hiring/domain/match-score';
import { monthlyPay } from '@hiring/domain/pay';
import type { NewWorker } from '../../src/companion/worker-queries';

export function plainRating(job: Offer, worker: NewWorker) {
  const { near, distanceKm } = reachOf(job.cityId, worker);
  const { score } = fitOf(job, worker, near);
  const gap = monthlyPay(worker.expectedPay, worker.expectedPayUnit) - monthlyPay(job.payAmount, job.payUnit);
  const cityKm = near ? 0 : kmBetween(findCity(job.cityId)!, findCity(worker.cityId)!);
  return {
    id: worker.id,
    near,
    distanceKm,
    score,
    eligible: worker.active && score >= MATCH_SCORE,
    rank: (near ? 1000 : 0) + score,
    /** Workers with the same key are equally good, and either may be chosen. */
    key: [near ? 0 : 1, -score, cityKm, Math.abs(gap)],
  };
}

export type PlainRating = ReturnType<typeof plainRating>;

export const bestFirst = (ratings: PlainRating[]) =>
  ratings.toSorted((a, b) => a.key.map((part, at) => part - b.key[at]).find(Boolean) ?? 0);

export const keysOf = (ratings: PlainRating[]) => bestFirst(ratings).map(({ key }) => key);
