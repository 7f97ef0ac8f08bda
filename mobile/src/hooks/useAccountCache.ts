import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { createQueryClient } from '@/services/query-client';
import { removeStoredCache, storedCacheOf } from '@/services/stored-cache';
import { currentSession } from '@/state/session';
import { hideToast } from '@/state/toast';

/** The cache of one sign-in: restored from the device, and removed from it when the sign-in ends. */
export function useAccountCache(
  employerId: string,
): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> {
  const [cache] = useState(() => ({
    client: createQueryClient(),
    persistOptions: storedCacheOf(employerId),
  }));
  useEffect(
    () => () => {
      if (currentSession()?.employerId === employerId) return;
      hideToast();
      void removeStoredCache();
    },
    [employerId],
  );
  return cache;
}
