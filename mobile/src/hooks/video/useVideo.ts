import type { Candidate } from '@hiring/domain/schemas/candidate';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect } from 'react';
import { keys } from '@/hooks/query-keys';
import { unlessRefusedAs, type RequestFailure } from '@/services/request-failure';
import { requestVideo, videoAddress } from '@/services/videos.service';

/** Starts the download, and plays while the screen is in front. */
export function usePlayback(videoUrl: string): { player: VideoPlayer; status: VideoPlayerStatus } {
  const player = useVideoPlayer(videoAddress(videoUrl));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const focused = useIsFocused();
  useEffect(() => (focused ? player.play() : player.pause()), [player, focused]);
  return { player, status };
}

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
