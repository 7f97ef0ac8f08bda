import type { Language } from '@hiring/domain/language';
import { formatRupees, type PayUnit } from '@hiring/domain/pay';
import { payPerShift } from '@hiring/domain/pay-advice';
import type { JobFields } from '@hiring/domain/schemas/job-fields';
import { endsNextDay, shiftMinutes, type Shift } from '@hiring/domain/shift';
import { formatIn, type Format } from './format';
import { textIn, type Translate } from './text';

type Dates = Pick<JobFields, 'startDate' | 'endDate' | 'days'>;
type Role = Pick<JobFields, 'category' | 'customRole' | 'headcount' | 'jobType'>;

/** A job's facts as lines of text, the same in the review, on Job detail and in a shared message. */
export class JobText {
  private readonly t: Translate;
  private readonly format: Format;

  constructor(language: Language) {
    this.t = textIn(language);
    this.format = formatIn(language);
  }

  /** `Cooking · 3 people · Daily` */
  role({ category, customRole, headcount, jobType }: Role): string {
    return [
      (category === 'other' && customRole) || this.format.role(category),
      this.t('jobs.people', { count: headcount }),
      this.t(`format.jobType.${jobType}`),
    ].join(' · ');
  }

  /** `Thu 7 Jan – Sat 16 Jan · Mon–Sat`, or only the day for a job of one day. */
  dates({ startDate, endDate, days }: Dates): string {
    const start = this.format.day(startDate);
    if (endDate === startDate) return start;
    const span = endDate ? `${start} – ${this.format.day(endDate)}` : this.t('jobs.fromDay', { day: start });
    return `${span} · ${this.format.workingDays(days)}`;
  }

  /** `10:00 pm – 6:00 am (next day)` */
  hours(shift: Shift): string {
    const hours = this.format.hours(shift);
    return endsNextDay(shift) ? this.t('jobs.nextDay', { hours }) : hours;
  }

  /** `8 h`, `7 h 30 min` */
  length(shift: Shift): string {
    const minutes = shiftMinutes(shift);
    const counts = [
      ['hours', Math.floor(minutes / 60)],
      ['minutes', minutes % 60],
    ] as const;
    return counts
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => this.t(`jobForm.length.${unit}`, { count }))
      .join(' ');
  }

  /** `₹960 for a shift of 8 h` */
  perShift(paise: number, unit: PayUnit, shift: Shift & { days: number[] }): string | null {
    const amount = payPerShift(paise, unit, shift);
    if (amount === null) return null;
    const parts = { amount: formatRupees(amount), length: this.length(shift) };
    return this.t(unit === 'month' ? 'jobForm.aboutPerShift' : 'jobForm.perShift', parts);
  }

  message(job: JobFields): string {
    return [
      this.t('jobs.shareHeading', { title: job.title }),
      this.format.payInWords(job.payAmount, job.payUnit),
      this.role(job),
      this.dates(job),
      this.hours(job),
      this.format.place(job),
      job.description,
    ]
      .filter(Boolean)
      .join('\n');
  }
}
