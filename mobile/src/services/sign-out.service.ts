import { useLeaving } from '@/state/leaving';
import { currentSession, endSession } from '@/state/session';
import { send } from './http';
import type { RequestFailure } from './request-failure';

/** Takes effect on the phone at once, with or without a connection. */
export function signOut(): void {
  const session = currentSession();
  if (!session) return;
  useLeaving.setState(({ signOuts }) => ({ signOuts: [...signOuts, session.refreshToken] }));
  endSession();
}

/**
 * Ends that sign-in on the server, and with it the push token that it registered. The push token is not
 * named, since by now a later sign-in on this phone may hold it.
 */
export async function reportSignOut(refreshToken: string): Promise<void> {
  const settled = await send('POST', '/auth/sign-out', { body: { refreshToken } }).then(
    () => true,
    (failure: RequestFailure) => failure.status === 401 || !failure.isPassing,
  );
  if (settled)
    useLeaving.setState(({ signOuts }) => ({ signOuts: signOuts.filter((token) => token !== refreshToken) }));
}
