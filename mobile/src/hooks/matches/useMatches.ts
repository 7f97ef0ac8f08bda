import type { Candidate } from '@hiring/domain/schemas/candidate';
import type { Match, MatchesPage } from '@hiring/domain/schemas/match';
import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';
import { useFailureToast } from '@/hooks/useFailureToast';
import { dismissMatch, fetchMatches, inviteWorker } from '@/services/matches.service';
import { unlessRefusedAs, type RequestFailure } from '@/services/request-failure';
import { useInFront } from '../useInFront';

export function useMatches(jobId: string): UseQueryResult<MatchesPage> {
  return useQuery({
    queryKey: keys.matches(jobId),
    queryFn: () => fetchMatches(jobId),
    subscribed: useInFront(),
    refetchInterval: 30_000,
  });
}

function changeMatches(client: QueryClient, jobId: string, change: (items: Match[]) => Match[]): void {
  client.setQueryData<MatchesPage>(
    keys.matches(jobId),
    (page) => page && { ...page, items: change(page.items) },
  );
}

export function useInvite(jobId: string, workerId: string): { invite: () => void; busy: boolean } {
  const client = useQueryClient();
  const showFailure = useFailureToast();
  const mutationKey = ['invite', jobId, workerId];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (invitee: string) => inviteWorker(jobId, invitee).catch(unlessRefusedAs('already_invited')),
    async onSuccess(_, invitee) {
      // An answer that is already on its way was made before the invite.
      await client.cancelQueries({ queryKey: keys.matches(jobId) });
      changeMatches(client, jobId, (items) =>
        items.map((match) => (match.workerId === invitee ? { ...match, invited: true } : match)),
      );
      client.setQueryData<Candidate>(
        keys.candidate(jobId, invitee),
        (candidate) => candidate && { ...candidate, invited: true },
      );
    },
    onError(failure, invitee) {
      showFailure(failure, () => mutate(invitee));
      // A refusal means that the job or the worker has changed.
      if (!failure.isPassing) void client.invalidateQueries({ queryKey: keys.ofJob(jobId) });
    },
  });
  return { invite: () => mutate(workerId), busy: useIsMutating({ mutationKey }) > 0 };
}

/** Takes the worker's id. */
export function useDismissMatch(jobId: string): UseMutationResult<void, RequestFailure, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (workerId) => dismissMatch(jobId, workerId).catch(unlessRefusedAs('not_found')),
    onSuccess(_, workerId) {
      changeMatches(client, jobId, (items) => items.filter((match) => match.workerId !== workerId));
      // The server fills the free place.
      void client.invalidateQueries({ queryKey: keys.ofJob(jobId) });
    },
  });
}
