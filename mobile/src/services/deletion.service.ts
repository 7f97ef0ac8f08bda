import { accountDataLoaded, forgetAccountData } from '@/state/account-data';
import { useLeaving } from '@/state/leaving';
import { currentSession, endSession } from '@/state/session';
import { fetchAccount } from './account.service';
import { request } from './http';

/** Finds out how a deletion ended, and clears the device if its account is no longer signed in. */
export async function settleDeletion(): Promise<void> {
  const { deleting } = useLeaving.getState();
  if (!deleting) return;
  const isSignedIn = (): boolean => currentSession()?.employerId === deleting;
  // A deleted account answers 401, which ends the sign-in.
  const exists = isSignedIn() && (await fetchAccount().catch(() => null)) !== null;
  if (!exists) {
    if (isSignedIn()) return;
    await accountDataLoaded;
    forgetAccountData(deleting);
  }
  useLeaving.setState({ deleting: null });
}

/** Noted first, so that the device is cleared even if the reply is lost or the app is killed. */
export async function deleteAccount(): Promise<void> {
  useLeaving.setState({ deleting: currentSession()?.employerId ?? null });
  try {
    await request('DELETE', '/account');
    endSession();
  } finally {
    await settleDeletion();
  }
}
