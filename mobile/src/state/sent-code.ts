import { stored } from '@/constants/storage';
import { createSecureStore } from './secure-store';

export interface SentCode {
  phone: string;
  resendAt: number;
  expiresAt: number;
}

/** The code that Sign-in is waiting for. It is stored because phones end apps while the SMS is being read. */
export const useSentCode = createSecureStore<{ sent: SentCode | null }>(stored.sentCode, { sent: null });

export function awaitCode(sent: SentCode | null): void {
  useSentCode.setState({ sent });
}

if ((useSentCode.getState().sent?.expiresAt ?? Infinity) < Date.now()) awaitCode(null);
