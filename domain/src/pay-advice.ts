import { LIMITS } from './limits';
import { convertPay, monthlyPay, UNITS_PER_MONTH, type PayUnit } from './pay';
import type { PayAsks } from './schemas/market';
import { shiftMinutes, type Shift } from './shift';

/** The 26 days of a month's pay are those of a six-day week. */
const WEEKS_A_MONTH = UNITS_PER_MONTH.day / 6;

/** What one shift pays, in paise; null when there is no shift to pay for. Monthly pay is rounded to a rupee. */
export function payPerShift(paise: number, unit: PayUnit, shift: Shift & { days: number[] }): number | null {
  const minutes = shiftMinutes(shift);
  if (minutes === 0 || shift.days.length === 0) return null;
  if (unit === 'hour') return Math.round((paise * minutes) / 60);
  return unit === 'day' ? paise : Math.round(paise / (shift.days.length * WEEKS_A_MONTH) / 100) * 100;
}

/** Generous bounds, in rupees, of what this kind of work pays. The likelier unit stands first. */
const PLAUSIBLE: [PayUnit, number, number][] = [
  ['day', 150, 4000],
  ['hour', 20, 500],
  ['month', 1500, Infinity],
];

/** The unit that was probably meant, when the amount is implausible in the chosen one. */
export function likelierUnit(paise: number, unit: PayUnit): PayUnit | null {
  const fitting = PLAUSIBLE.filter(([, min, max]) => paise >= min * 100 && paise <= max * 100);
  return fitting.some(([each]) => each === unit) ? null : (fitting[0]?.[0] ?? null);
}

/** The middle half of what workers ask, in `unit`; null when there are too few to tell. */
export function usualAsks(
  { workers, percentiles }: PayAsks,
  unit: PayUnit,
): { low: number; high: number } | null {
  const [low, high] = [percentiles[24], percentiles[74]];
  if (workers < LIMITS.payGuidanceMinWorkers || low === undefined || high === undefined) return null;
  return { low: convertPay(low, 'month', unit), high: convertPay(high, 'month', unit) };
}

/** The percentage of workers, rounded down, whose ask the offer meets. */
export function shareMet({ percentiles }: PayAsks, paise: number, unit: PayUnit): number {
  return percentiles.filter((ask) => ask <= monthlyPay(paise, unit)).length;
}
