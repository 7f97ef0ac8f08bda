/**
 * What the device keeps. A change to a stored shape raises its version and, except for the cache, which is
 * fetched again, comes with a tested migration.
 */
export const stored = {
  session: { name: 'hiring.session', version: 1 },
  sentCode: { name: 'hiring.sent-code', version: 1 },
  leaving: { name: 'hiring.leaving', version: 1 },
  preferences: { name: 'hiring.preferences', version: 1 },
  drafts: { name: 'hiring.drafts', version: 1 },
  cache: { name: 'hiring.cache', version: 1 },
  changes: { name: 'hiring.changes', version: 1 },
  unansweredCall: { name: 'hiring.unanswered-call', version: 1 },
} as const;
