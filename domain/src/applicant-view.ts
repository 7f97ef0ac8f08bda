import { fitsTerm, searchTerms } from './applicant-search';
import { STRONG_SCORE } from './match-score';
import { monthlyPay } from './pay';
import type { Applicant, ApplicantView } from './schemas/application';

export const APPLICANT_FILTERS = ['all', 'new', 'strong', 'recommended'] as const;
export type ApplicantFilter = (typeof APPLICANT_FILTERS)[number];

/**
 * Withdrawn applicants come last in every sort. Then `best` is score, `pay` is the lowest monthly ask and
 * `experience` the most years; ties, and `newest`, go by the latest `appliedAt`, then the highest id.
 */
export const APPLICANT_SORTS = ['best', 'newest', 'pay', 'experience'] as const;
export type ApplicantSort = (typeof APPLICANT_SORTS)[number];

/** `none`: never called or messaged. The others are the latest outcome on record. */
export const CONTACT_STATES = ['none', 'call_back', 'interested', 'no_answer', 'not_interested'] as const;

/** What a view asks of an applicant besides its filter. */
export type Narrowing = Omit<ApplicantView, 'filter' | 'sort'>;
export type FilterCounts = Record<ApplicantFilter, number>;

export function isInFilter(applicant: Applicant, filter: ApplicantFilter): boolean {
  if (filter === 'all') return true;
  if (applicant.status === 'withdrawn') return false;
  if (filter === 'new') return !applicant.seenByEmployer;
  if (filter === 'strong') return applicant.matchScore >= STRONG_SCORE;
  return applicant.source === 'invited' || applicant.wasMatch;
}

/** The server's search and narrowing, for applicants who are already on the phone. */
function narrowedBy({ q, status, video, language, contact }: Narrowing): (one: Applicant) => boolean {
  const terms = searchTerms(q ?? '');
  return ({ worker, status: current, lastContact, lastOutcome }) =>
    (!status || current === status) &&
    (video === undefined || (worker.videoUrl !== null) === video) &&
    (!language || worker.languages.includes(language)) &&
    (contact !== 'none' || lastContact === null) &&
    (!contact || contact === 'none' || lastOutcome === contact) &&
    terms.every((term) => fitsTerm(worker, term));
}

export function countByFilter(applicants: readonly Applicant[], narrowing: Narrowing): FilterCounts {
  const narrowed = applicants.filter(narrowedBy(narrowing));
  const count = (filter: ApplicantFilter): number => narrowed.filter((one) => isInFilter(one, filter)).length;
  return { all: count('all'), new: count('new'), strong: count('strong'), recommended: count('recommended') };
}

/** Lower comes first. */
const RANKS: Record<ApplicantSort, (applicant: Applicant) => number> = {
  best: ({ matchScore }) => -matchScore,
  newest: () => 0,
  pay: ({ worker }) => monthlyPay(worker.expectedPay, worker.expectedPayUnit),
  experience: ({ worker }) => -worker.experienceYears,
};

const highestFirst = (a: string, b: string): number => Number(a < b) - Number(a > b);

export function orderedBy(sort: ApplicantSort): (a: Applicant, b: Applicant) => number {
  return (a, b) =>
    Number(a.status === 'withdrawn') - Number(b.status === 'withdrawn') ||
    RANKS[sort](a) - RANKS[sort](b) ||
    highestFirst(a.appliedAt ?? '', b.appliedAt ?? '') ||
    highestFirst(a.id, b.id);
}

export function applicantsIn(view: ApplicantView, applicants: readonly Applicant[]): Applicant[] {
  return applicants
    .filter((applicant) => isInFilter(applicant, view.filter))
    .filter(narrowedBy(view))
    .sort(orderedBy(view.sort));
}
