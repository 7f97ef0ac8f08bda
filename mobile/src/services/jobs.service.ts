import type { Job, JobChange, JobsPage } from '@hiring/domain/schemas/job';
import type { JobFields } from '@hiring/domain/schemas/job-fields';
import { isSameJob } from '@hiring/domain/schemas/job-form';
import type { JobStatus } from '@hiring/domain/status';
import { request } from './http';

export const jobPath = (jobId: string): string => `/jobs/${encodeURIComponent(jobId)}`;

export function fetchJobs(statuses: readonly JobStatus[], cursor: string | null): Promise<JobsPage> {
  return request('GET', '/jobs', { query: { status: statuses.join(','), cursor } });
}

export function fetchJob(jobId: string): Promise<Job> {
  return request('GET', jobPath(jobId));
}

export function changeJob(jobId: string, change: JobChange): Promise<Job> {
  return request('PATCH', jobPath(jobId), { body: change });
}

export function deleteServerDraft(jobId: string): Promise<void> {
  return request('DELETE', jobPath(jobId));
}

/** Safe to repeat after any failure: the id is the device's, so every try concerns the same job. */
export async function publishJob(jobId: string, fields: JobFields): Promise<Job> {
  const job = await request<Job>('POST', '/jobs', { body: { ...fields, id: jobId } });
  if (job.status === 'draft') return request('POST', `${jobPath(jobId)}/publish`);
  // An earlier try got through unheard, and the form may have changed since.
  return isSameJob(job, fields) ? job : changeJob(jobId, fields);
}
