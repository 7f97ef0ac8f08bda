import type { MatchesPage } from '@hiring/domain/schemas/match';
import { request } from './http';

/** A job keeps at most 50 matches, which is one page. */
export function fetchMatches(jobId: string): Promise<MatchesPage> {
  return request('GET', `/jobs/${encodeURIComponent(jobId)}/matches`);
}

export function inviteWorker(jobId: string, workerId: string): Promise<void> {
  return request('POST', `/jobs/${encodeURIComponent(jobId)}/invites`, { body: { workerId } });
}

export function dismissMatch(jobId: string, workerId: string): Promise<void> {
  return request('DELETE', `/jobs/${encodeURIComponent(jobId)}/matches/${encodeURIComponent(workerId)}`);
}
