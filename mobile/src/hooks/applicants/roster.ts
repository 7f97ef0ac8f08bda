import {
  applicantsAfter,
  candidateAfter,
  countsAfter,
  jobAfter,
  type Change,
} from '@hiring/domain/applicant-change';
import { orderedBy, type FilterCounts, type Narrowing } from '@hiring/domain/applicant-view';
import type { Applicant } from '@hiring/domain/schemas/application';
import type { Candidate } from '@hiring/domain/schemas/candidate';
import type { Job, JobsPage } from '@hiring/domain/schemas/job';
import {
  replaceEqualDeep,
  skipToken,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';

// A job's roster is every applicant that any page or profile has brought, as the server last described
// them. Lists are drawn from it, so they agree with each other and every filter works offline.

const NOBODY: Applicant[] = [];

export function useRoster(jobId: string): Applicant[] {
  const { data } = useQuery<Applicant[]>({
    queryKey: keys.roster(jobId),
    queryFn: skipToken,
    structuralSharing: false,
  });
  return data ?? NOBODY;
}

export function rosterOf(client: QueryClient, jobId: string): Applicant[] {
  return client.getQueryData(keys.roster(jobId)) ?? NOBODY;
}

/** `outdated` are applicants whom the server has left out where the roster would have put them. */
export function updateRoster(
  client: QueryClient,
  jobId: string,
  fresh: Applicant[],
  outdated = NOBODY,
): void {
  const before = rosterOf(client, jobId);
  const byId = new Map(before.map((one) => [one.workerId, one]));
  for (const one of outdated) if (byId.get(one.workerId) === one) byId.delete(one.workerId);
  for (const one of fresh) byId.set(one.workerId, replaceEqualDeep(byId.get(one.workerId), one));
  // Best first, because the device stores only the start of a long roster.
  const after = [...byId.values()].sort(orderedBy('best'));
  if (after.length !== before.length || after.some((one, index) => one !== before[index]))
    client.setQueryData(keys.roster(jobId), after);
}

/** Writes changes that the server has accepted into every cached answer, so that nothing is fetched again. */
export function keepAccepted(client: QueryClient, jobId: string, accepted: Change[]): void {
  function edit<Data>(queryKey: QueryKey, change: (data: Data, key: QueryKey) => Data): void {
    for (const query of client.getQueryCache().findAll({ queryKey })) {
      const { data } = query.state;
      // Unlike setQueryData, this leaves an old answer as stale as it was.
      if (data !== undefined) query.setState({ data: change(data as Data, query.queryKey) });
    }
  }
  const roster = rosterOf(client, jobId);
  edit<FilterCounts>(keys.applicantCounts(jobId), (counts, key) =>
    countsAfter(counts, key.at(-1) as Narrowing, roster, accepted),
  );
  edit<Applicant[]>(keys.roster(jobId), (applicants) => applicantsAfter(applicants, accepted));
  for (const workerId of new Set(accepted.map((change) => change.workerId)))
    edit<Candidate>(keys.candidate(jobId, workerId), (candidate) => candidateAfter(candidate, accepted));
  edit<Job>(keys.job(jobId), (job) => jobAfter(job, accepted));
  edit<InfiniteData<JobsPage>>(keys.jobLists, (list) => jobListAfter(list, accepted));
}

export function jobListAfter(
  list: InfiniteData<JobsPage>,
  changes: readonly Change[],
): InfiniteData<JobsPage> {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((job) => jobAfter(job, changes)),
  }));
  return { ...list, pages };
}
