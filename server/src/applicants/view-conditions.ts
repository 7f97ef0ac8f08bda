import { searchTerms } from '@hiring/domain/applicant-search';
import { APPLICANT_SORTS, type ApplicantSort } from '@hiring/domain/applicant-view';
import type { ApplicantView } from '@hiring/domain/schemas/application';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod/mini';
import { lastOutcome, neverContacted } from '../contacts/queries';
import { cursorPart } from '../db/paging';
import { jsonRows, unseenValue, value } from '../db/prepared';
import { applications } from '../db/schema/applications';
import { workers } from '../db/schema/workers';
import { holdsLoosely } from '../db/search';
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
  const sortValue = SORT_VALUES[sort];
  return {
    present: notWithdrawn,
    ...(sortValue && { sortValue }),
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

const unlessUnset = (name: string, type: string, condition: SQL): SQL =>
  sql`(${unseenValue(name, type)} is null or ${condition})`;

const fitsEveryTerm = sql`not exists (
  select from ${jsonRows('terms')} as term (text text, skills text[], "cityIds" text[])
  where not (${holdsLoosely(workers.searchText, sql`term.text`)}
    or ${workers.skills} && term.skills or ${workers.cityId} = any(term."cityIds")))`;

/** The search and narrowing of any view, over applications joined to workers. It takes `narrowingValues`. */
export const NARROWING = and(
  unlessUnset('terms', 'text', fitsEveryTerm),
  unlessUnset('status', 'text', eq(applications.status, value('status'))),
  unlessUnset('video', 'boolean', sql`(${workers.videoUrl} is not null) = ${value('video')}`),
  unlessUnset('language', 'text', sql`${value('language')} = any(${workers.languages})`),
  unlessUnset(
    'contact',
    'text',
    sql`case when ${unseenValue('contact', 'text')} = 'none' then ${neverContacted} else ${lastOutcome} = ${value('contact')} end`,
  ),
);

/** Undefined for a view that has no search or narrowing. */
export function narrowingValues({ q, status, video, language, contact }: ApplicantView): object | undefined {
  const values = {
    terms: q ? JSON.stringify(searchTerms(q)) : null,
    status: status ?? null,
    video: video ?? null,
    language: language || null,
    contact: contact ?? null,
  };
  return Object.values(values).some((each) => each !== null) ? values : undefined;
}
