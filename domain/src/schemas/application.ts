import * as z from 'zod/mini';
import { APPLICANT_FILTERS, APPLICANT_SORTS, CONTACT_STATES } from '../applicant-view';
import { OUTCOMES } from '../contact';
import { LIMITS } from '../limits';
import { APPLICATION_STATUSES, DECISIONS } from '../status';
import { contact } from './contact';
import { emptyAsNull, id, line, paragraph } from './fields';
import { pageOf, pageQuery } from './page';
import { reachShape, workerWithPhone } from './worker';

const decision = z.enum(DECISIONS);
const filter = z.enum(APPLICANT_FILTERS);

export const application = z.object({
  id: z.string(),
  jobId: z.string(),
  workerId: z.string(),
  source: z.enum(['applied', 'invited']),
  status: z.enum(APPLICATION_STATUSES),
  previousStatus: z.nullable(decision),
  matchScore: z.number(),
  /** The worker was one of the job's matches when they applied. */
  wasMatch: z.boolean(),
  seenByEmployer: z.boolean(),
  note: z.nullable(z.string()),
  createdAt: z.string(),
  /** Null while an invite is unanswered. */
  appliedAt: z.nullable(z.string()),
});
export type Application = z.output<typeof application>;

const applicant = z.extend(application, {
  ...reachShape,
  worker: workerWithPhone,
  lastContact: z.nullable(contact),
  /** The latest outcome on record, which a later attempt without one leaves standing. */
  lastOutcome: z.nullable(z.enum(OUTCOMES)),
});
export type Applicant = z.output<typeof applicant>;

const view = z.object({
  filter: z._default(filter, 'all'),
  sort: z._default(z.enum(APPLICANT_SORTS), 'best'),
  /** Part of a name or locality, by `looseKey`, or a skill, by `skillsSearchedBy`. */
  q: z.optional(line(LIMITS.search, 'search_too_long')),
  status: z.optional(decision),
  video: z.optional(z.stringbool()),
  language: z.optional(line(LIMITS.search, 'search_too_long')),
  contact: z.optional(z.enum(CONTACT_STATES)),
});
export type ApplicantView = z.output<typeof view>;

export const applicantsQuery = z.extend(pageQuery, view.shape);
export type ApplicantsQuery = z.output<typeof applicantsQuery>;

/** `counts` is what each filter holds under the same search and narrowing. */
export const applicantsPage = z.extend(pageOf(applicant), { counts: z.record(filter, z.number()) });
export type ApplicantsPage = z.output<typeof applicantsPage>;

export const applicantLanguages = z.object({ items: z.array(z.string()) });

export const applicationChange = z.partial(
  z.object({ status: decision, seenByEmployer: z.boolean(), note: emptyAsNull(paragraph(LIMITS.note)) }),
);
export type ApplicationChange = z.output<typeof applicationChange>;

export const changeBatch = z.object({
  changes: z.array(z.extend(applicationChange, { id })).check(z.minLength(1), z.maxLength(LIMITS.page)),
});
export type ChangeBatch = z.output<typeof changeBatch>;

/** One refused change does not hold back the others. */
export const batchResult = z.object({
  items: z.array(application),
  refused: z.array(z.object({ id: z.string(), code: z.string(), message: z.string() })),
});
export type BatchResult = z.output<typeof batchResult>;
