import type { Point } from '@hiring/domain/distance';
import { fitOf, reachOf, type Ask, type Offer, type Reach } from '@hiring/domain/match-score';
import { monthlyPay } from '@hiring/domain/pay';

/** How one worker suits one job, as a match stores it. */
export interface Rating extends Reach {
  score: number;
  payGap: number;
}

export type RatedWorker = Ask & Point;

export function rate(job: Offer, worker: RatedWorker): Rating {
  const { near, distanceKm } = reachOf(job.cityId, worker);
  const gap = monthlyPay(worker.expectedPay, worker.expectedPayUnit) - monthlyPay(job.payAmount, job.payUnit);
  return { near, distanceKm, score: fitOf(job, worker, near).score, payGap: Math.abs(gap) };
}

const TOP_SCORE = 100;

/** Near before far, then score. A newcomer to a full list needs a strictly higher rank than its last match. */
export function rankOf({ near, score }: Pick<Rating, 'near' | 'score'>): number {
  return (near ? TOP_SCORE : 0) + score;
}

export const TOP_RANK = rankOf({ near: true, score: TOP_SCORE });

/** A match's place in the list that the employer sees: lower comes first, part by part. */
export type ListPlace = [rank: number, distanceKm: number, payGap: number, workerId: string];

export function placeOf(match: Rating & { workerId: string }): ListPlace {
  const distance = match.near ? 0 : (match.distanceKm ?? 0);
  return [TOP_RANK - rankOf(match), distance, match.payGap, match.workerId];
}

export function comparePlaces(a: ListPlace, b: ListPlace): number {
  return a[0] - b[0] || a[1] - b[1] || a[2] - b[2] || Number(a[3] > b[3]) - Number(a[3] < b[3]);
}

export function inListOrder<Match extends Rating & { workerId: string }>(list: Match[]): Match[] {
  return list.toSorted((a, b) => comparePlaces(placeOf(a), placeOf(b)));
}
