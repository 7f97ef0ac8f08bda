import type { AccountChange, Employer } from '@hiring/domain/schemas/account';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { keys } from '@/hooks/query-keys';
import { changeAccount, fetchAccount } from '@/services/account.service';
import type { RequestFailure } from '@/services/request-failure';
import { updateSession } from '@/state/session';

export function useAccount(): UseQueryResult<Employer> {
  return useQuery({
    queryKey: keys.account,
    queryFn: fetchAccount,
    staleTime: 300_000,
    meta: { essential: true },
  });
}

export function useChangeAccount(): UseMutationResult<Employer, RequestFailure, AccountChange> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: changeAccount,
    // One at a time, so that the last change is the one that stays.
    scope: { id: 'account' },
    onSuccess(employer) {
      client.setQueryData(keys.account, employer);
      updateSession({ isNew: employer.isNew });
    },
  });
}
