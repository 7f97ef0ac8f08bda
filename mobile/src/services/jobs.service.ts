import type { Job, JobsPage } from '@hiring/domain/schemas/job';
import type { JobStatus } from '@hiring/domain/status';
import { request } from './http';

export function fetchJobs(statuses: readonly JobStatus[], cursor: string | null): Promise<JobsPage> {
  return request('GET', '/jobs', { query: { status: statuses.join(','), cursor } });
}

export function fetchJob(jobId: string): Promise<Job> {
  return request('GET', `/jobs/${encodeURIComponent(jobId)}`);
}
