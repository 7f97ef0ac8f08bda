import * as z from 'zod/mini';
import { application } from './application';
import { contact } from './contact';
import { reachShape, workerWithPhone } from './worker';

/** Everything that the worker profile shows of one applicant or match of one job. */
export const candidate = z.object({
  worker: workerWithPhone,
  /** Why `worker.phone` is null. */
  phoneWithheld: z.nullable(z.enum(['withdrawn', 'erased', 'job_not_active', 'daily_limit'])),
  score: z.number(),
  ...reachShape,
  invited: z.boolean(),
  /** Null for a match who has not applied, invited or not. */
  application: z.nullable(application),
  /** Newest first. */
  contacts: z.array(contact),
  /** When this employer asked for a video, if that was within the last 7 days. */
  videoRequestedAt: z.nullable(z.string()),
});
export type Candidate = z.output<typeof candidate>;
