import { clockInIndia, daysBetween, todayInIndia, weekdayOf, type Day } from '@hiring/domain/calendar';
import { cityName } from '@hiring/domain/cities';
import type { Language } from '@hiring/domain/language';
import { formatRupees, type PayUnit } from '@hiring/domain/pay';
import { ROLE_NAMES } from '@hiring/domain/role-names';
import type { Category } from '@hiring/domain/roles';
import type { Worker } from '@hiring/domain/schemas/worker';
import type { Shift } from '@hiring/domain/shift';
import { LANGUAGES_IN_HINDI } from './language-names';
import { textIn, type Translate } from './text';

/** Weekdays in the order of a working week. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

function partOfDay(hour: number): 'lateNight' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Dates, times, pay and places in one language. Clocks are India's, wherever the phone is. */
export class Format {
  private readonly t: Translate;

  constructor(private readonly language: Language) {
    this.t = textIn(language);
  }

  weekday(weekday: number): string {
    return this.t('format.weekdays').split(',')[weekday] ?? '';
  }

  /** `7 Jan`, with the year when it is not this one. */
  date(day: Day): string {
    const [year = '', month, date] = day.split('-');
    const name = this.t('format.months').split(',')[Number(month) - 1];
    return `${Number(date)} ${name}${todayInIndia().startsWith(year) ? '' : ` ${year}`}`;
  }

  /** `Thu 7 Jan` */
  day(day: Day): string {
    return `${this.weekday(weekdayOf(day))} ${this.date(day)}`;
  }

  /** `today`, `tomorrow`, or else `7 Jan`. */
  nearDay(day: Day): string {
    const word = NEARBY_DAYS[daysBetween(todayInIndia(), day) + 1];
    return word ? this.t(`format.${word}`) : this.date(day);
  }

  /** `Mon–Sat`, `Mon, Wed` or `Every day`. */
  workingDays(days: readonly number[]): string {
    const chosen = WEEK.filter((weekday) => days.includes(weekday));
    if (chosen.length === WEEK.length) return this.t('format.everyDay');
    const names = chosen.map((weekday) => this.weekday(weekday));
    const isRun = chosen.length > 2 && WEEK.join('').includes(chosen.join(''));
    return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
  }

  /** `22:00` as `10:00 pm`. */
  time(time: string): string {
    const hour = Number(time.slice(0, 2));
    return this.t(`format.time.${partOfDay(hour)}`, { time: `${hour % 12 || 12}${time.slice(2)}` });
  }

  /** `10:00 pm – 6:00 am` */
  hours({ startTime, endTime }: Shift): string {
    return `${this.time(startTime)} – ${this.time(endTime)}`;
  }

  /** `today, 11:05 am` */
  moment(at: string): string {
    const { day, time } = clockInIndia(new Date(at));
    return `${this.nearDay(day)}, ${this.time(time)}`;
  }

  /** How long ago, in brief: `2 h`. */
  age(at: string): string {
    const minutes = Math.floor((Date.now() - Date.parse(at)) / 60_000);
    if (minutes < 1) return this.t('format.age.now');
    if (minutes < 60) return this.t('format.age.minutes', { count: minutes });
    const hours = Math.floor(minutes / 60);
    if (hours < 24) return this.t('format.age.hours', { count: hours });
    return this.t('format.age.days', { count: Math.floor(hours / 24) });
  }

  /** `₹800/day` */
  pay(paise: number, unit: PayUnit): string {
    return formatRupees(paise) + this.t(`format.per.${unit}`);
  }

  /** `₹800 a day` */
  payInWords(paise: number, unit: PayUnit): string {
    return this.t(`format.payInWords.${unit}`, { amount: formatRupees(paise) });
  }

  role(category: Category): string {
    return ROLE_NAMES[category][this.language];
  }

  /** An erased worker has no name left. */
  workerName({ name, erased }: Pick<Worker, 'name' | 'erased'>): string {
    return erased ? this.t('applicants.erasedName') : name;
  }

  spokenLanguage(name: string): string {
    return (this.language === 'hi' && LANGUAGES_IN_HINDI.get(name.toLowerCase())) || name;
  }

  city(cityId: string): string {
    return cityName(cityId, this.language);
  }

  /** `Sector 62, Noida` */
  place({ locality, cityId }: { locality: string; cityId: string }): string {
    return [locality, this.city(cityId)].filter(Boolean).join(', ');
  }
}

const formats: Record<Language, Format> = { en: new Format('en'), hi: new Format('hi') };

export function formatIn(language: Language): Format {
  return formats[language];
}
