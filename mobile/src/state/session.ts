import type { SignedIn } from '@hiring/domain/schemas/auth';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { stored } from '@/constants/storage';
import { secureStorage } from '@/services/device/secure-storage';

export const useSession = create(
  persist<{ session: SignedIn | null }>(() => ({ session: null }), {
    ...stored.session,
    storage: createJSONStorage(() => secureStorage),
  }),
);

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
