export const APPLICANT_FILTERS = ['all', 'new', 'strong', 'recommended'] as const;
export type ApplicantFilter = (typeof APPLICANT_FILTERS)[number];

/**
 * Withdrawn applicants come last in every sort. Then `best` is score, `pay` is the lowest monthly ask and
 * `experience` the most years; ties, and `newest`, go by the latest `appliedAt`, then the highest id.
 */
export const APPLICANT_SORTS = ['best', 'newest', 'pay', 'experience'] as const;
export type ApplicantSort = (typeof APPLICANT_SORTS)[number];

/** `none`: never called or messaged. `call_back`: the latest outcome on record is "call back later". */
export const CONTACT_STATES = ['none', 'call_back'] as const;
export type ContactState = (typeof CONTACT_STATES)[number];
