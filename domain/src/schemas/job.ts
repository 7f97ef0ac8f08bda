import * as z from 'zod/mini';
import { JOB_TYPES } from '../roles';
import { JOB_STATUSES } from '../status';
import { category, id, payUnit } from './fields';
import { jobShape } from './job-fields';
import { pageOf, pageQuery } from './page';

const status = z.enum(JOB_STATUSES);

/** Each field by itself; `jobProblems` holds the rules between them. */
export const newJob = z.object({
  ...jobShape,
  id: z.optional(id),
  customRole: z._default(jobShape.customRole, null),
  endDate: z._default(jobShape.endDate, null),
  description: z._default(jobShape.description, null),
});
export type NewJob = z.output<typeof newJob>;

export const jobChange = z.partial(z.object({ ...jobShape, status }));
export type JobChange = z.output<typeof jobChange>;

export const job = z.object({
  id: z.string(),
  employerId: z.string(),
  category,
  customRole: z.nullable(z.string()),
  title: z.string(),
  headcount: z.number(),
  jobType: z.enum(JOB_TYPES),
  startDate: z.string(),
  endDate: z.nullable(z.string()),
  days: z.array(z.number()),
  startTime: z.string(),
  endTime: z.string(),
  payAmount: z.number(),
  payUnit,
  cityId: z.string(),
  locality: z.string(),
  description: z.nullable(z.string()),
  status,
  createdAt: z.string(),
  updatedAt: z.string(),
  applicantCount: z.number(),
  newApplicantCount: z.number(),
  hiredCount: z.number(),
  matchCount: z.number(),
});
export type Job = z.output<typeof job>;

/** `status` takes one status or several with commas, as the Closed tab's `closed,filled`. */
export const jobsQuery = z.extend(pageQuery, {
  status: z.optional(
    z.pipe(
      z.pipe(
        z.string(),
        z.transform((list) => list.split(',')),
      ),
      z.array(status),
    ),
  ),
});

/** Newest first. `counts` covers all of the employer's jobs. */
export const jobsPage = z.extend(pageOf(job), { counts: z.record(status, z.number()) });
export type JobsPage = z.output<typeof jobsPage>;
