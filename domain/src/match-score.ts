import { findCity } from './cities';
import { kmBetween, type Point } from './distance';
import { monthlyPay, type PayUnit } from './pay';
import type { Category } from './roles';

export const POINTS = { skill: 60, sameCity: 25, nearby: 10, pay: 15 } as const;
export const NEAR_KM = 15;
export const MATCH_SCORE = 50;
export const STRONG_SCORE = 80;

export interface Offer {
  category: Category;
  cityId: string;
  payAmount: number;
  payUnit: PayUnit;
}

export interface Ask {
  skills: readonly Category[];
  cityId: string;
  expectedPay: number;
  expectedPayUnit: PayUnit;
}

export interface Fit {
  score: number;
  /** The points that each of the three reasons gave. */
  reasons: { skill: number; place: number; pay: number };
}

export interface Reach {
  /** In the job's city, or within 15 km of its centre. */
  near: boolean;
  /** Whole kilometres from the centre of the job's city; null for a worker of that city. */
  distanceKm: number | null;
}

export function reachOf(cityId: string, worker: Point & { cityId: string }): Reach {
  if (worker.cityId === cityId) return { near: true, distanceKm: null };
  const centre = findCity(cityId);
  if (!centre) throw new Error(`Unknown city ${cityId}`);
  const km = kmBetween(centre, worker);
  // Rounded up, so that 15 always means near and 16 never does.
  return { near: km <= NEAR_KM, distanceKm: Math.ceil(km) };
}

/** Takes `near` from `reachOf`, so that the app can explain a score without a worker's coordinates. */
export function fitOf(job: Offer, worker: Ask, near: boolean): Fit {
  const skill = worker.skills.includes(job.category) ? POINTS.skill : 0;
  const nearby = near ? POINTS.nearby : 0;
  const place = worker.cityId === job.cityId ? POINTS.sameCity : nearby;
  const asks = monthlyPay(worker.expectedPay, worker.expectedPayUnit);
  const pay = asks <= monthlyPay(job.payAmount, job.payUnit) ? POINTS.pay : 0;
  return { score: skill + place + pay, reasons: { skill, place, pay } };
}
