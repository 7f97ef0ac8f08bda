import type { ApplicantFilter } from '@hiring/domain/applicant-view';
import { STRONG_SCORE } from '@hiring/domain/match-score';
import { sql, type SQL } from 'drizzle-orm';
import { applications } from '../db/schema/applications';

// Constants are written into the SQL, so that a prepared statement can use the partial indexes.

/** An invited worker is no applicant until they apply. */
export const isApplicant = sql`${applications.appliedAt} is not null`;
export const notWithdrawn = sql<boolean>`(${applications.status} <> 'withdrawn')`;
export const isHired = sql`${applications.status} = 'hired'`;

export const FILTERS: Record<ApplicantFilter, SQL> = {
  all: sql`true`,
  new: sql`${notWithdrawn} and not ${applications.seenByEmployer}`,
  strong: sql`${notWithdrawn} and ${applications.matchScore} >= ${sql.raw(String(STRONG_SCORE))}`,
  recommended: sql`${notWithdrawn} and (${applications.source} = 'invited' or ${applications.wasMatch})`,
};

/** One JSON object that holds, under each name, how many rows meet that condition. */
export function countsOf<Name extends string>(conditions: Record<Name, SQL>): SQL<Record<Name, number>> {
  const pairs = Object.entries<SQL>(conditions).map(
    ([name, condition]) => sql`${sql.raw(`'${name}'`)}, count(*) filter (where ${condition})`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
