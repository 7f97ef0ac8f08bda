/** A calendar day in India, `YYYY-MM-DD`. Days compare as text, and no time zone can shift them. */
export type Day = string;

const DAY_MS = 86_400_000;
const INDIA_OFFSET_MS = 5.5 * 3_600_000;

/** The day and the `HH:mm` time that a clock in India shows at that moment. */
export function clockInIndia(moment: Date = new Date()): { day: Day; time: string } {
  const shifted = new Date(moment.getTime() + INDIA_OFFSET_MS).toISOString();
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function todayInIndia(): Day {
  return clockInIndia().day;
}

export function dayAfter(day: Day, count = 1): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(first: Day, last: Day): number {
  return (Date.parse(last) - Date.parse(first)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

/** The weekdays that occur from `first` to `last`; all seven when there is no last day. */
export function weekdaysBetween(first: Day, last: Day | null): number[] {
  const length = last === null ? 7 : Math.min(7, daysBetween(first, last) + 1);
  return Array.from({ length }, (_, offset) => (weekdayOf(first) + offset) % 7);
}
