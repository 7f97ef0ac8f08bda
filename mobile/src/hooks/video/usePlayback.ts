import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect } from 'react';
import { videoAddress } from '@/services/videos.service';

/** Starts the download, and plays while the screen is in front. */
export function usePlayback(videoUrl: string): { player: VideoPlayer; status: VideoPlayerStatus } {
  const player = useVideoPlayer(videoAddress(videoUrl));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const focused = useIsFocused();
  useEffect(() => (focused ? player.play() : player.pause()), [player, focused]);
  return { player, status };
}
