import { jobAfter } from '@hiring/domain/applicant-change';
import type { Job, JobsPage } from '@hiring/domain/schemas/job';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { jobListAfter } from '@/hooks/applicants/roster';
import { useWaitingChanges } from '@/hooks/applicants/useWaitingChanges';
import { keys } from '@/hooks/query-keys';
import { fetchJob, fetchJobs } from '@/services/jobs.service';
import { readInTurn } from '@/services/turns';
import { itemsOf } from '../paged';
import { useInFront } from '../useInFront';

export const JOB_TABS = { active: ['active'], draft: ['draft'], closed: ['closed', 'filled'] } as const;
export type JobTab = keyof typeof JOB_TABS;

export function useJobs(tab: JobTab, enabled = true): UseInfiniteQueryResult<InfiniteData<JobsPage>> {
  const waiting = useWaitingChanges();
  return useInfiniteQuery({
    queryKey: keys.jobList(tab),
    queryFn: ({ pageParam }) => readInTurn(() => fetchJobs(JOB_TABS[tab], pageParam)),
    select: useCallback((list: InfiniteData<JobsPage>) => jobListAfter(list, waiting), [waiting]),
    enabled,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // A screen under another one spends no data, and catches up when it shows again.
    subscribed: useInFront(),
    refetchInterval: 30_000,
    meta: { essential: true },
  });
}

/** Starts from the job's row in a list, so that it opens at once and offline. */
export function useJob(jobId: string): UseQueryResult<Job> {
  const client = useQueryClient();
  const waiting = useWaitingChanges(jobId);
  return useQuery({
    queryKey: keys.job(jobId),
    queryFn: () => readInTurn(() => fetchJob(jobId)),
    select: useCallback((job: Job) => jobAfter(job, waiting), [waiting]),
    initialData: () =>
      client
        .getQueriesData<InfiniteData<JobsPage>>({ queryKey: keys.jobLists })
        .flatMap(([, list]) => itemsOf(list))
        .find((job) => job.id === jobId),
    initialDataUpdatedAt: 1,
  });
}
