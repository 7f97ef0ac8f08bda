import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { deleteServerDraft } from '@/services/jobs.service';
import { keys } from '@/hooks/query-keys';
import type { RequestFailure } from '@/services/request-failure';
import { removeDraft } from '@/state/drafts';
import type { ListedDraft } from './useJobBoard';
import { relistJob } from './useJobChanges';

export function useDeleteDraft({
  id,
  mayBeOnServer,
}: ListedDraft): UseMutationResult<void, RequestFailure, void> {
  const client = useQueryClient();
  return useMutation({
    async mutationFn() {
      if (mayBeOnServer) {
        await deleteServerDraft(id).then(
          () => relistJob(client, id, null),
          (failure: RequestFailure) => {
            if (failure.isPassing) throw failure;
            // The server never had it, or has published it: either way it holds no draft.
            void client.invalidateQueries({ queryKey: keys.jobLists });
          },
        );
      }
      removeDraft(id);
    },
  });
}
