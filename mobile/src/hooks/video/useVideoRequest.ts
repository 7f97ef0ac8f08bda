import type { Candidate } from '@hiring/domain/schemas/candidate';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';
import { unlessRefusedAs, type RequestFailure } from '@/services/request-failure';
import { requestVideo } from '@/services/videos.service';

export function useVideoRequest(
  jobId: string,
  workerId: string,
): UseMutationResult<void, RequestFailure, void> {
  const client = useQueryClient();
  const queryKey = keys.candidate(jobId, workerId);
  return useMutation({
    mutationFn: () => requestVideo(jobId, workerId).catch(unlessRefusedAs('already_requested')),
    onSuccess() {
      client.setQueryData<Candidate>(
        queryKey,
        (candidate) => candidate && { ...candidate, videoRequestedAt: new Date().toISOString() },
      );
    },
    // The server knows when it was first asked for, and whether a video has come meanwhile.
    onSettled: () => void client.invalidateQueries({ queryKey }),
  });
}
