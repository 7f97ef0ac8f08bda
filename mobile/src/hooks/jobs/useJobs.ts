import type { Job, JobsPage } from '@hiring/domain/schemas/job';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';
import { fetchJob, fetchJobs } from '@/services/jobs.service';

export const JOB_TABS = { active: ['active'], draft: ['draft'], closed: ['closed', 'filled'] } as const;
export type JobTab = keyof typeof JOB_TABS;

export function useJobs(tab: JobTab): UseInfiniteQueryResult<InfiniteData<JobsPage>> {
  return useInfiniteQuery({
    queryKey: keys.jobList(tab),
    queryFn: ({ pageParam }) => fetchJobs(JOB_TABS[tab], pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // A screen under another one spends no data, and catches up when it shows again.
    subscribed: useIsFocused(),
    refetchInterval: 30_000,
    meta: { essential: true },
  });
}

/** Starts from the job's row in a list, so that it opens at once and offline. */
export function useJob(jobId: string): UseQueryResult<Job> {
  const client = useQueryClient();
  return useQuery({
    queryKey: keys.job(jobId),
    queryFn: () => fetchJob(jobId),
    initialData: () =>
      client
        .getQueriesData<InfiniteData<JobsPage>>({ queryKey: keys.jobLists })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((job) => job.id === jobId),
    initialDataUpdatedAt: 1,
  });
}
