import type { Job, JobsPage } from '@hiring/domain/schemas/job';
import type { JobStatus } from '@hiring/domain/status';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';
import { changeJob } from '@/services/jobs.service';
import type { RequestFailure } from '@/services/request-failure';
import { itemsOf } from '../paged';
import { JOB_TABS } from './useJobs';

export type JobMove = Exclude<JobStatus, 'draft'>;

/** Moves a job between the cached lists, which are then right even if the connection drops. */
export function relistJob(client: QueryClient, jobId: string, job: Job | null): void {
  const lists = Object.entries<readonly JobStatus[]>(JOB_TABS).map(([tab, statuses]) => ({
    key: keys.jobList(tab),
    statuses,
    list: client.getQueryData<InfiniteData<JobsPage>>(keys.jobList(tab)),
  }));
  const before = lists.flatMap(({ list }) => itemsOf(list)).find(({ id }) => id === jobId);

  for (const { key, statuses, list } of lists) {
    if (!list) continue;
    const pages = list.pages.map((page, index) => {
      const others = page.items.filter(({ id }) => id !== jobId);
      const isHome = before?.status === job?.status ? others.length < page.items.length : index === 0;
      const items = job && isHome && statuses.includes(job.status) ? [job, ...others] : others;
      const counts = { ...page.counts };
      if (before) counts[before.status] -= 1;
      if (job) counts[job.status] += 1;
      return { ...page, counts, items: items.sort((a, b) => b.createdAt.localeCompare(a.createdAt)) };
    });
    client.setQueryData(key, { ...list, pages }, { updatedAt: client.getQueryState(key)?.dataUpdatedAt });
  }
  void client.invalidateQueries({ queryKey: keys.jobLists });
}

/** Shows the server's answer everywhere, and has the job's rescored matches and applicants fetched again. */
export function showChangedJob(client: QueryClient, job: Job): void {
  void client.invalidateQueries({ queryKey: keys.ofJob(job.id) });
  client.setQueryData(keys.job(job.id), job);
  relistJob(client, job.id, job);
}

export function useMoveJob(jobId: string): UseMutationResult<Job, RequestFailure, JobMove> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (status) => changeJob(jobId, { status }),
    onSuccess: (job) => showChangedJob(client, job),
    // The job may have been changed on another phone, or by a try whose reply was lost.
    onError: () => void client.invalidateQueries({ queryKey: keys.job(jobId) }),
  });
}
