import type { MatchesPage } from '@hiring/domain/schemas/match';
import { request } from './http';
import { jobPath } from './jobs.service';

/** A job keeps at most 50 matches, which is one page. */
export function fetchMatches(jobId: string): Promise<MatchesPage> {
  return request('GET', `${jobPath(jobId)}/matches`);
}

export function inviteWorker(jobId: string, workerId: string): Promise<void> {
  return request('POST', `${jobPath(jobId)}/invites`, { body: { workerId } });
}

export function dismissMatch(jobId: string, workerId: string): Promise<void> {
  return request('DELETE', `${jobPath(jobId)}/matches/${encodeURIComponent(workerId)}`);
}
