import type { SignedIn } from '@hiring/domain/schemas/auth';
import { stored } from '@/constants/storage';
import { createSecureStore } from './secure-store';

export const useSession = createSecureStore<{ session: SignedIn | null }>(stored.session, { session: null });

export function currentSession(): SignedIn | null {
  return useSession.getState().session;
}

export function startSession(session: SignedIn): void {
  useSession.setState({ session });
}

export function updateSession(change: Partial<SignedIn>): void {
  useSession.setState(({ session }) => ({ session: session && { ...session, ...change } }));
}

export function endSession(): void {
  useSession.setState({ session: null });
}
