import type { PushTarget } from '@hiring/domain/schemas/notification';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { keys } from '@/hooks/query-keys';

export function refreshForNews(client: QueryClient, jobId: string): void {
  for (const queryKey of [keys.ofJob(jobId), keys.jobLists, keys.notifications])
    void client.invalidateQueries({ queryKey });
}

/** Opens the worker that a notification is about or, for several workers, their tab of the job. */
export function useOpenNews(): (target: PushTarget) => void {
  const client = useQueryClient();
  const navigation = useNavigation();
  return useCallback(
    ({ kind, jobId, workerId }) => {
      refreshForNews(client, jobId);
      // Pushed, so that Back returns to whatever was open, such as another profile or a half-filled form.
      navigation.dispatch(
        workerId
          ? StackActions.push('Worker', { jobId, workerId })
          : StackActions.push('JobDetail', {
              jobId,
              screen: kind === 'new_match' ? 'Matches' : 'Applicants',
            }),
      );
    },
    [client, navigation],
  );
}
