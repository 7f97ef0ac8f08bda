import { APPLICANT_FILTERS, countByFilter, type FilterCounts, type Narrowing } from './applicant-view';
import { withContact, type Outcome } from './contact';
import type { Applicant, Application } from './schemas/application';
import type { Candidate } from './schemas/candidate';
import type { Contact } from './schemas/contact';
import type { Job } from './schemas/job';
import { decide, type ApplicationStatus, type Decision } from './status';

/** Something that an employer did about one worker. Sending it a second time changes nothing. */
export type Change = { jobId: string; workerId: string } & (
  | { kind: 'seen'; applicationId: string }
  | { kind: 'note'; applicationId: string; note: string }
  | { kind: 'decision'; applicationId: string; from: ApplicationStatus; to: Decision }
  /** `lastOutcome` is the worker's latest outcome once this record is in their history. */
  | { kind: 'contact'; contact: Contact; lastOutcome: Outcome | null }
);

function applicationAfter<One extends Application>(application: One, change: Change): One {
  if (change.kind === 'seen') return { ...application, seenByEmployer: true };
  if (change.kind === 'note') return { ...application, note: change.note || null };
  return change.kind === 'decision' ? { ...application, ...decide(application, change.to) } : application;
}

function applicantAfter(applicant: Applicant, change: Change): Applicant {
  if (change.kind !== 'contact') return applicationAfter(applicant, change);
  const [lastContact = null] = withContact(
    applicant.lastContact ? [applicant.lastContact] : [],
    change.contact,
  );
  return { ...applicant, lastContact, lastOutcome: change.lastOutcome ?? applicant.lastOutcome };
}

// Each function below takes the changes of one job, in order, and gives what the server will say after them.

/** Applicants whom no change touches keep their identity. */
export function applicantsAfter(applicants: Applicant[], changes: readonly Change[]): Applicant[] {
  const touched = new Set(changes.map(({ workerId }) => workerId));
  if (touched.size === 0) return applicants;
  return applicants.map((applicant) =>
    touched.has(applicant.workerId)
      ? changes.filter(({ workerId }) => workerId === applicant.workerId).reduce(applicantAfter, applicant)
      : applicant,
  );
}

export function candidateAfter(candidate: Candidate, changes: readonly Change[]): Candidate {
  return changes
    .filter(({ workerId }) => workerId === candidate.worker.id)
    .reduce(
      (before, change) =>
        change.kind === 'contact'
          ? { ...before, contacts: withContact(before.contacts, change.contact) }
          : { ...before, application: before.application && applicationAfter(before.application, change) },
      candidate,
    );
}

/** `known` holds the applicants whom the changes touch, as they were when `counts` was taken. */
export function countsAfter(
  counts: FilterCounts,
  narrowing: Narrowing,
  known: Applicant[],
  changes: readonly Change[],
): FilterCounts {
  const workerIds = new Set(changes.map(({ workerId }) => workerId));
  const touched = known.filter(({ workerId }) => workerIds.has(workerId));
  const before = countByFilter(touched, narrowing);
  const after = countByFilter(applicantsAfter(touched, changes), narrowing);
  const next = { ...counts };
  for (const filter of APPLICANT_FILTERS)
    next[filter] = Math.max(0, counts[filter] + after[filter] - before[filter]);
  return next;
}

/** Takes the changes of any jobs. */
export function jobAfter(job: Job, changes: readonly Change[]): Job {
  return changes.reduce((before, change) => {
    if (change.jobId !== job.id) return before;
    if (change.kind === 'seen')
      return { ...before, newApplicantCount: Math.max(0, before.newApplicantCount - 1) };
    if (change.kind !== 'decision') return before;
    const hired = Number(change.to === 'hired') - Number(change.from === 'hired');
    return hired === 0 ? before : { ...before, hiredCount: Math.max(0, before.hiredCount + hired) };
  }, job);
}
