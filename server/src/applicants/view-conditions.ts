import { APPLICANT_SORTS, type ApplicantSort } from '@hiring/domain/applicant-view';
import { skillsSearchedBy } from '@hiring/domain/role-search';
import type { ApplicantView } from '@hiring/domain/schemas/application';
import { searchKey } from '@hiring/domain/text';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import { lastContact, lastOutcome } from '../contacts/queries';
import { cursorPart } from '../db/paging';
import { applications } from '../db/schema/applications';
import { workers } from '../db/schema/workers';
import { notWithdrawn } from './filters';

/** What each sort reads, the highest first. `newest` has only the ties' order. */
export const SORT_VALUES: Record<ApplicantSort, SQL<number> | undefined> = {
  best: sql`${applications.matchScore}`,
  newest: undefined,
  pay: sql`-${workers.monthlyPay}`,
  experience: sql`${workers.experienceYears}`,
};

/** The whole order of a sort. Every part descends, so one row comparison finds the next page. */
export function sortKeyOf(sort: ApplicantSort): Record<string, SQL> {
  const value = SORT_VALUES[sort];
  return {
    present: notWithdrawn,
    ...(value && { value }),
    appliedAt: sql`${applications.appliedAt}`,
    id: sql`${applications.id}`,
  };
}

const cursorOf = (sort: ApplicantSort) =>
  z.tuple([
    z.literal(sort),
    z.boolean(),
    sort === 'experience' ? z.number() : cursorPart.int,
    cursorPart.moment,
    cursorPart.id,
  ]);

/** A cursor names its sort, since it means nothing in another. */
export const CURSORS = Object.fromEntries(APPLICANT_SORTS.map((sort) => [sort, cursorOf(sort)])) as Record<
  ApplicantSort,
  ReturnType<typeof cursorOf>
>;

function searchFor(text: string): SQL {
  const skills = sql.param(skillsSearchedBy(text));
  return sql`(strpos(${workers.searchText}, ${searchKey(text)}) > 0 or ${workers.skills} && ${skills}::text[])`;
}

/** The search and narrowing of a view, over applications joined to workers; undefined when it has none. */
export function narrowingOf({ q, status, video, language, contact }: ApplicantView): SQL | undefined {
  return and(
    q ? searchFor(q) : undefined,
    status && eq(applications.status, status),
    video === undefined ? undefined : (video ? isNotNull : isNull)(workers.videoUrl),
    language ? sql`${language} = any(${workers.languages})` : undefined,
    contact && (contact === 'none' ? isNull(lastContact) : sql`${lastOutcome} = ${contact}`),
  );
}
