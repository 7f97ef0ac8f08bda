import { LIMITS } from './limits';
import type { Reading } from './messages';
import { cleanLine, toAsciiDigits } from './text';

export const PAY_UNITS = ['hour', 'day', 'month'] as const;
export type PayUnit = (typeof PAY_UNITS)[number];

/** 8 hours a day, 26 days a month. */
export const UNITS_PER_MONTH: Record<PayUnit, number> = { hour: 208, day: 26, month: 1 };

/** Pay is compared in paise a month, where every amount is a whole number. */
export function monthlyPay(paise: number, unit: PayUnit): number {
  return paise * UNITS_PER_MONTH[unit];
}

/** For showing. Rounds up to a rupee, so that a converted ask never looks lower than it is. */
export function convertPay(paise: number, from: PayUnit, to: PayUnit): number {
  if (from === to) return paise;
  return Math.ceil(monthlyPay(paise, from) / UNITS_PER_MONTH[to] / 100) * 100;
}

const CURRENCY = /₹|(?:rupees?|rs|inr|रुपये|रुपए|रु)\.?|\/[-=]$/gi;
const RANGE = /\d\s*(?:[-–—~/]|to|से)\s*\d/i;
// Groups are Indian or Western; anything else, such as 625,50 or 500 600 700, is not guessed at.
const AMOUNT = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3}|\d{1,2}(?: \d{2})? \d{3})(?:\.(\d{0,2}))?$/;

/** Reads rupees, however they were typed, as paise. */
export function readPay(typed: string): Reading<number> {
  const text = toAsciiDigits(cleanLine(typed)).replace(CURRENCY, '').trim();
  if (text === '') return { problem: 'pay_required' };
  if (RANGE.test(text)) return { problem: 'pay_is_range' };
  if (/^[-−–]\s*\d/.test(text)) return { problem: 'pay_not_positive' };

  const [, rupees, fraction = ''] = AMOUNT.exec(text) ?? [];
  if (!rupees) return { problem: 'pay_unclear' };
  const paise = Number(rupees.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
  if (paise === 0) return { problem: 'pay_not_positive' };
  return paise > LIMITS.payPaise ? { problem: 'pay_too_high' } : { value: paise };
}

/** Indian grouping, with paise only when there are some: `1,00,000`, `625.50`. */
export function formatAmount(paise: number): string {
  const rupees = String(Math.floor(paise / 100)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return paise % 100 === 0 ? rupees : `${rupees}.${String(paise % 100).padStart(2, '0')}`;
}

export function formatRupees(paise: number): string {
  return `₹${formatAmount(paise)}`;
}

/** How much more an ask is than an offer, in the offer's unit; negative when it is less. */
export function payGap(ask: number, askUnit: PayUnit, offer: number, offerUnit: PayUnit): number {
  const shown = convertPay(ask, askUnit, offerUnit) - offer;
  const exact = monthlyPay(ask, askUnit) - monthlyPay(offer, offerUnit);
  // Rounding the ask up to a rupee must not turn "no more than the offer" into "more".
  return exact <= 0 ? Math.min(shown, 0) : shown;
}
