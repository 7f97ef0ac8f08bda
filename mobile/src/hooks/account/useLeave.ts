import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { forgetAddress } from '@/navigation/links';
import { deleteAccount, settleDeletion } from '@/services/deletion.service';
import { devicePush } from '@/services/device/push';
import type { RequestFailure } from '@/services/request-failure';
import { signOut } from '@/services/sign-out.service';
import { currentSession } from '@/state/session';

export function useSignOut(): () => void {
  return signOut;
}

export function useDeleteAccount(): UseMutationResult<void, RequestFailure, void> {
  return useMutation({ mutationFn: deleteAccount });
}

/** However a sign-in ends, it leaves nothing behind for the next one to see. */
export function useCleanExit(employerId: string): void {
  useEffect(() => {
    void settleDeletion();
    return () => {
      if (currentSession()?.employerId === employerId) return;
      void settleDeletion();
      devicePush?.clear();
      forgetAddress();
    };
  }, [employerId]);
}
