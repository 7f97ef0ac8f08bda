import * as z from 'zod/mini';
import { weekdaysBetween, type Day } from '../calendar';
import { LIMITS } from '../limits';
import type { Problem } from '../messages';
import { JOB_TYPES } from '../roles';
import { characterCount } from '../text';
import {
  because,
  category,
  cityId,
  emptyAsNull,
  line,
  paise,
  paragraph,
  payUnit,
  requiredLine,
} from './fields';

const day = z.iso.date(because('date_invalid')).check(z.regex(/^20/, because('date_invalid')));
const time = z
  .string(because('time_invalid'))
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, because('time_invalid')));
const headcountRange = because('headcount_range');

/** The rule for each field by itself. */
export const jobShape = {
  category,
  customRole: emptyAsNull(line(LIMITS.customRole, 'custom_role_too_long')),
  title: requiredLine(LIMITS.title, 'title_length', 'title_length').check(
    z.refine((title) => characterCount(title) >= LIMITS.titleMin, because('title_length')),
  ),
  headcount: z
    .int(headcountRange)
    .check(z.minimum(1, headcountRange), z.maximum(LIMITS.headcount, headcountRange)),
  jobType: z.enum(JOB_TYPES),
  startDate: day,
  endDate: z.nullable(day),
  days: z.array(z.int().check(z.minimum(0), z.maximum(6)), because('days_required')).check(
    z.overwrite<number[]>((days) => [...new Set(days)].sort()),
    z.minLength(1, because('days_required')),
  ),
  startTime: time,
  endTime: time,
  payAmount: paise,
  payUnit,
  cityId,
  locality: requiredLine(LIMITS.locality, 'locality_required', 'locality_too_long'),
  description: emptyAsNull(paragraph(LIMITS.description)),
};
export type JobFields = z.output<z.ZodMiniObject<typeof jobShape>>;

/** Drops the values that the role or the job type hides. */
export function withoutHidden<Job extends JobFields>(job: Job): Job {
  return {
    ...job,
    customRole: job.category === 'other' ? job.customRole : null,
    endDate: job.jobType === 'permanent' ? null : job.endDate,
  };
}

type Related = Pick<
  JobFields,
  'customRole' | 'jobType' | 'startDate' | 'endDate' | 'days' | 'startTime' | 'endTime'
>;

/**
 * The rules between fields. `earliestStart` is today for a job that is not yet published, and null for one
 * that is, since an edit may keep a start that has passed.
 */
export function jobProblems(
  job: Related & { category: string | null },
  earliestStart: Day | null,
): Partial<Record<keyof JobFields, Problem>> {
  const problems: Partial<Record<keyof JobFields, Problem>> = {};
  const endDate = job.jobType === 'permanent' ? null : job.endDate;
  if (job.category === 'other' && !job.customRole?.trim()) problems.customRole = 'custom_role_required';
  if (earliestStart !== null && job.startDate < earliestStart) problems.startDate = 'start_in_past';
  if (job.startTime === job.endTime) problems.endTime = 'times_equal';
  if (endDate !== null && endDate < job.startDate) problems.endDate = 'end_before_start';
  else if (!weekdaysBetween(job.startDate, endDate).some((weekday) => job.days.includes(weekday))) {
    problems.days = job.days.length === 0 ? 'days_required' : 'days_outside_dates';
  }
  return problems;
}
