import type {
  ApplicantsPage,
  ApplicantsQuery,
  Application,
  ApplicationChange,
  BatchResult,
  ChangeBatch,
} from '@hiring/domain/schemas/application';
import type { Candidate } from '@hiring/domain/schemas/candidate';
import { request } from './http';
import { jobPath } from './jobs.service';

export function fetchApplicants(jobId: string, query: ApplicantsQuery): Promise<ApplicantsPage> {
  return request('GET', `${jobPath(jobId)}/applicants`, { query });
}

export function fetchApplicantLanguages(jobId: string): Promise<{ items: string[] }> {
  return request('GET', `${jobPath(jobId)}/applicant-languages`);
}

export function fetchCandidate(jobId: string, workerId: string): Promise<Candidate> {
  return request('GET', `${jobPath(jobId)}/workers/${encodeURIComponent(workerId)}`);
}

export function changeApplication(applicationId: string, change: ApplicationChange): Promise<Application> {
  return request('PATCH', `/applications/${encodeURIComponent(applicationId)}`, { body: change });
}

export function changeApplications(jobId: string, batch: ChangeBatch): Promise<BatchResult> {
  return request('PATCH', `${jobPath(jobId)}/applications`, { body: batch });
}
