import type { Job } from '@hiring/domain/schemas/job';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { keys } from '@/hooks/query-keys';
import { drafts } from '@/state/drafts';

/** True when a form opens for a new job that is already published, as a browser's Back makes it do. */
export function useJobIsPosted(jobId: string, source: string): boolean {
  const client = useQueryClient();
  const [isPosted] = useState(
    () => source !== jobId && !drafts.get()[jobId] && client.getQueryData<Job>(keys.job(jobId)) !== undefined,
  );
  return isPosted;
}
