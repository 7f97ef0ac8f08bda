import * as z from 'zod/mini';
import type { Day } from '../calendar';
import { workingDays, type JobForm } from '../job-form';
import type { Reading } from '../messages';
import { readPay } from '../pay';
import { toAsciiDigits } from '../text';
import { typedAs } from './fields';
import { jobProblems, jobShape, withoutHidden, type JobFields } from './job-fields';

export function readHeadcount(typed: string): Reading<number> {
  const digits = toAsciiDigits(typed).trim();
  const count = jobShape.headcount.safeParse(/^\d+$/.test(digits) ? Number(digits) : null);
  return count.success ? { value: count.data } : { problem: 'headcount_range' };
}

const typedJob = z.object({
  ...jobShape,
  headcount: typedAs(readHeadcount, 'headcount_range'),
  payAmount: typedAs(readPay, 'pay_required'),
});

export interface FormReading {
  /** Null while there is any problem. */
  fields: JobFields | null;
  /** For `problemText`. Every field is judged, so a step can be checked while later ones are empty. */
  problems: Partial<Record<keyof JobFields, string>>;
}

/** The form as the server takes it. `earliestStart` is as for `jobProblems`. */
export function readJobForm(form: JobForm, earliestStart: Day | null): FormReading {
  const shown = {
    ...form,
    days: workingDays(form),
    customRole: form.category === 'other' ? form.customRole : '',
  };
  const { data, error } = typedJob.safeParse(shown);
  const problems: FormReading['problems'] = {
    ...jobProblems(shown, earliestStart),
    ...Object.fromEntries(error?.issues.map((issue) => [issue.path[0], issue.message]) ?? []),
  };
  return { fields: data && Object.keys(problems).length === 0 ? withoutHidden(data) : null, problems };
}

export function isSameJob(a: JobFields, b: JobFields): boolean {
  const names = Object.keys(jobShape) as (keyof JobFields)[];
  return names.every((name) => JSON.stringify(a[name]) === JSON.stringify(b[name]));
}
