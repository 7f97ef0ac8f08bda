import { applicantsIn, orderedBy, type FilterCounts, type Narrowing } from '@hiring/domain/applicant-view';
import { LIMITS } from '@hiring/domain/limits';
import type { Applicant, ApplicantView } from '@hiring/domain/schemas/application';
import type { Job } from '@hiring/domain/schemas/job';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';
import { afterPaint } from '@/services/after-paint';
import { fetchApplicantLanguages, fetchApplicants } from '@/services/applicants.service';
import { readInTurn } from '@/services/turns';
import { rosterOf, updateRoster, useRoster } from './roster';

const ARRIVALS_EVERY_MS = 8000;
const ARRIVALS = 3;
const FIRST_PAGE_EVERY_MS = 60_000;

/** Where a page stopped; null at the end of the list. The applicants themselves go to the roster. */
type PageEnd = { cursor: string; last: Applicant } | null;

const narrowingOf = ({ q, status, video, language, contact }: Narrowing): Narrowing => ({
  q,
  status,
  video,
  language,
  contact,
});

export function isNarrowed(view: Narrowing): boolean {
  return Object.values(narrowingOf(view)).some((value) => value !== undefined);
}

const countsKey = (jobId: string, view: Narrowing): unknown[] => [
  ...keys.applicantCounts(jobId),
  narrowingOf(view),
];

function loadPage(client: QueryClient, jobId: string, view: ApplicantView, after: PageEnd): Promise<PageEnd> {
  return readInTurn(async () => {
    const known = rosterOf(client, jobId);
    const query = { ...view, cursor: after?.cursor, limit: LIMITS.defaultPage };
    const { items, counts, nextCursor } = await fetchApplicants(jobId, query);
    const last = items.at(-1);
    const end = nextCursor && last ? { cursor: nextCursor, last } : null;
    const order = orderedBy(view.sort);
    const outdated = applicantsIn(view, known).filter(
      (one) =>
        (!after || order(one, after.last) > 0) &&
        (!end || order(one, end.last) <= 0) &&
        !items.some(({ id }) => id === one.id),
    );
    updateRoster(client, jobId, items, outdated);
    client.setQueryData(countsKey(jobId, view), counts);
    return end;
  });
}

/** The pages of one `visit` to a view. Each is fetched once; only the first is read again, when `watched`. */
export function useApplicantPages(
  job: Job,
  view: ApplicantView,
  visit: number,
  watched: boolean,
): UseInfiniteQueryResult<InfiniteData<PageEnd>> {
  // An edit of the job rescores everyone.
  const queryKey = [...keys.applicants(job.id), 'pages', view, visit, job.updatedAt];
  const brief = { gcTime: 0, meta: { transient: true } };
  const pages = useInfiniteQuery({
    ...brief,
    queryKey,
    async queryFn({ client, pageParam }) {
      // The rows that the phone already has are painted first.
      if (rosterOf(client, job.id).length > 0) await afterPaint();
      return loadPage(client, job.id, view, pageParam);
    },
    initialPageParam: null as PageEnd,
    getNextPageParam: (end) => end,
    staleTime: 'static',
  });
  useQuery({
    ...brief,
    queryKey: [...queryKey, 'first'],
    queryFn: ({ client }) => loadPage(client, job.id, view, null),
    initialData: null,
    enabled: watched,
    staleTime: FIRST_PAGE_EVERY_MS,
    refetchInterval: FIRST_PAGE_EVERY_MS,
    notifyOnChangeProps: [],
  });
  return pages;
}

/** The four counts, kept live by a small request that also brings whoever has just applied. */
export function useApplicantCounts(
  jobId: string,
  view: Narrowing,
  watched: boolean,
): FilterCounts | undefined {
  const narrowing = narrowingOf(view);
  return useQuery({
    queryKey: countsKey(jobId, view),
    queryFn: ({ client, queryKey }) =>
      readInTurn(async () => {
        const newest = { ...narrowing, filter: 'all', sort: 'newest' } as const;
        const before = client.getQueryData<FilterCounts>(queryKey);
        let page = await fetchApplicants(jobId, { ...newest, limit: ARRIVALS });
        const arrived = before ? page.counts.all - before.all : 0;
        if (arrived > ARRIVALS)
          page = await fetchApplicants(jobId, { ...newest, limit: Math.min(arrived, LIMITS.page) });
        // Ahead of the first page, these few would show at the top and then jump away.
        if (before) updateRoster(client, jobId, page.items);
        return page.counts;
      }),
    enabled: watched,
    staleTime: ARRIVALS_EVERY_MS,
    refetchInterval: ARRIVALS_EVERY_MS,
    ...(isNarrowed(view) && { gcTime: 0, meta: { transient: true } }),
  }).data;
}

/** The languages that a job's applicants speak; offline, those of the applicants on the phone. */
export function useApplicantLanguages(jobId: string): string[] {
  const known = useRoster(jobId);
  const { data } = useQuery({
    queryKey: [...keys.applicants(jobId), 'languages'],
    queryFn: () => fetchApplicantLanguages(jobId),
  });
  return data?.items ?? [...new Set(known.flatMap(({ worker }) => worker.languages))];
}
