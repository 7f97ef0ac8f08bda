import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnection } from './device/connection';

/** Mobile data drops for a moment after every call; that is not being offline. */
const OFFLINE_AFTER_MS = 1500;

function followDevice(): void {
  onlineManager.setEventListener((setOnline) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = watchConnection((online) => {
      if (online) {
        clearTimeout(timer);
        timer = undefined;
        setOnline(true);
      } else timer ??= setTimeout(() => setOnline(false), OFFLINE_AFTER_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

export function createQueryClient(): QueryClient {
  followDevice();
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        // What was loaded once stays for offline use; the stored cache has its own size limit.
        gcTime: Infinity,
        retry: (failures, error) => error.status === 0 && failures < 2,
      },
      // A mutation fails at once rather than waiting, unseen, for a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
