import { dayAfter, daysBetween, weekdayOf, type Day } from './calendar';
import { LANGUAGES, type Language } from './language';
import { formatAmount, type PayUnit } from './pay';
import { ROLE_TITLES } from './role-titles';
import type { Category, JobType } from './roles';
import type { JobFields } from './schemas/job-fields';
import type { Shift } from './shift';

/** A job as it stands in the form, half filled or not. Drafts store this shape. */
export interface JobForm extends Shift {
  category: Category | null;
  customRole: string;
  title: string;
  headcount: string;
  jobType: JobType;
  startDate: Day;
  endDate: Day | null;
  days: number[];
  /** Rupees, as typed. */
  payAmount: string;
  payUnit: PayUnit;
  cityId: string;
  locality: string;
  description: string;
  /** What the employer set themselves, which no suggestion replaces. */
  own: Record<'title' | 'days' | 'hours' | 'payUnit', boolean>;
}

export const STEPS = ['Role', 'Schedule', 'Location'] as const;
export type Step = (typeof STEPS)[number];

/** In the order in which they stand on the screen. */
export const STEP_FIELDS: Record<Step, (keyof JobFields)[]> = {
  Role: ['category', 'customRole', 'title', 'headcount', 'jobType'],
  Schedule: ['startDate', 'endDate', 'days', 'startTime', 'endTime', 'payAmount', 'payUnit'],
  Location: ['cityId', 'locality', 'description'],
};

export function stepOf(field: keyof JobFields): Step {
  return STEPS.find((step) => STEP_FIELDS[step].includes(field)) ?? 'Role';
}

export const SHIFT_PRESETS = {
  morning: { startTime: '07:00', endTime: '11:00' },
  day: { startTime: '09:00', endTime: '17:00' },
  evening: { startTime: '17:00', endTime: '21:00' },
  night: { startTime: '22:00', endTime: '06:00' },
} satisfies Record<string, Shift>;

const USUAL: Record<JobType, { hours: Shift; payUnit: PayUnit }> = {
  daily: { hours: SHIFT_PRESETS.day, payUnit: 'day' },
  part_time: { hours: SHIFT_PRESETS.morning, payUnit: 'hour' },
  shift: { hours: SHIFT_PRESETS.day, payUnit: 'day' },
  permanent: { hours: SHIFT_PRESETS.day, payUnit: 'month' },
};

/** Monday to Saturday; someone who wants day work from a Sunday means that Sunday too. */
function usualDays({ jobType, startDate }: Pick<JobForm, 'jobType' | 'startDate'>): number[] {
  const withSunday = jobType !== 'permanent' && weekdayOf(startDate) === 0;
  return [0, 1, 2, 3, 4, 5, 6].slice(withSunday ? 0 : 1);
}

export function isOneDay({ startDate, endDate }: Pick<JobForm, 'startDate' | 'endDate'>): boolean {
  return startDate === endDate;
}

export function blankForm(today: Day, cityId: string): JobForm {
  const start = { jobType: 'daily', startDate: dayAfter(today) } as const;
  return {
    category: null,
    customRole: '',
    title: '',
    headcount: '1',
    ...start,
    endDate: null,
    days: usualDays(start),
    ...USUAL.daily.hours,
    payAmount: '',
    payUnit: USUAL.daily.payUnit,
    cityId,
    locality: '',
    description: '',
    own: { title: false, days: false, hours: false, payUnit: false },
  };
}

function suggestedTitle(category: Category, customRole: string, language: Language): string {
  return category === 'other' ? customRole : ROLE_TITLES[category][language];
}

export function formOf(job: JobFields): JobForm {
  const customRole = job.customRole ?? '';
  const wasSuggested = LANGUAGES.some((each) => suggestedTitle(job.category, customRole, each) === job.title);
  return {
    category: job.category,
    customRole,
    title: job.title,
    headcount: String(job.headcount),
    jobType: job.jobType,
    startDate: job.startDate,
    endDate: job.endDate,
    days: isOneDay(job) ? usualDays(job) : job.days,
    startTime: job.startTime,
    endTime: job.endTime,
    payAmount: formatAmount(job.payAmount),
    payUnit: job.payUnit,
    cityId: job.cityId,
    locality: job.locality,
    description: job.description ?? '',
    own: { title: !wasSuggested, days: !isOneDay(job), hours: true, payUnit: true },
  };
}

/** The same job for as long again, from its first working day after today, or after its one day if that is later. */
export function formToPostAgain(job: JobFields, today: Day): JobForm {
  const last = isOneDay(job) && job.startDate > today ? job.startDate : today;
  const week = [1, 2, 3, 4, 5, 6, 7].map((count) => dayAfter(last, count));
  const startDate = week.find((day) => isOneDay(job) || job.days.includes(weekdayOf(day))) ?? today;
  const endDate = job.endDate && dayAfter(startDate, daysBetween(job.startDate, job.endDate));
  return formOf({ ...job, startDate, endDate });
}

export function withRole(form: JobForm, category: Category, language: Language): JobForm {
  const title = form.own.title ? form.title : suggestedTitle(category, form.customRole, language);
  return { ...form, category, title };
}

export function withTitle(form: JobForm, title: string): JobForm {
  return { ...form, title, own: { ...form.own, title: title.trim() !== '' } };
}

export function withJobType(form: JobForm, jobType: JobType): JobForm {
  // A new unit under an amount that is already typed would change the offer.
  const keepsUnit = form.own.payUnit || form.payAmount.trim() !== '';
  return {
    ...form,
    ...(!form.own.hours && USUAL[jobType].hours),
    jobType,
    endDate: jobType === 'permanent' ? null : form.endDate,
    days: form.own.days ? form.days : usualDays({ ...form, jobType }),
    payUnit: keepsUnit ? form.payUnit : USUAL[jobType].payUnit,
  };
}

/** A job of one day moves as a whole. */
export function withStartDate(form: JobForm, startDate: Day): JobForm {
  return {
    ...form,
    startDate,
    endDate: isOneDay(form) ? startDate : form.endDate,
    days: form.own.days ? form.days : usualDays({ ...form, startDate }),
  };
}

export function withDayToggled(form: JobForm, weekday: number): JobForm {
  const others = form.days.filter((each) => each !== weekday);
  const days = others.length < form.days.length ? others : [...others, weekday].sort();
  return { ...form, days, own: { ...form.own, days: true } };
}

export function withHours(form: JobForm, hours: Partial<Shift>): JobForm {
  return { ...form, ...hours, own: { ...form.own, hours: true } };
}

export function withPayUnit(form: JobForm, payUnit: PayUnit): JobForm {
  return { ...form, payUnit, own: { ...form.own, payUnit: true } };
}

/** A job of one day is worked on that day, whatever the hidden toggles say. */
export function workingDays(form: Pick<JobForm, 'startDate' | 'endDate' | 'days'>): number[] {
  return isOneDay(form) ? [weekdayOf(form.startDate)] : form.days;
}
