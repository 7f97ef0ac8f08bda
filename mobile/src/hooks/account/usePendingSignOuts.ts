import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reportSignOut } from '@/services/sign-out.service';
import { useLeaving } from '@/state/leaving';

const RETRY_MS = 15_000;

/** Tells the server of each sign-out: at once, then on a timer and on every return, until it has heard. */
export function usePendingSignOuts(): void {
  const signOuts = useLeaving((leaving) => leaving.signOuts);
  useEffect(() => {
    if (signOuts.length === 0) return;
    const report = (): void => signOuts.forEach((refreshToken) => void reportSignOut(refreshToken));
    report();
    const timer = setInterval(report, RETRY_MS);
    const subscription = AppState.addEventListener('change', report);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [signOuts]);
}
