import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '@/services/device/secure-storage';
import type { StoredFormat } from './device-store';

/** State in the keychain or keystore. It is read at once, so the first frame has it. */
export function createSecureStore<State extends object>(
  format: StoredFormat,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  return create(persist(() => initial, { ...format, storage: createJSONStorage(() => secureStorage) }));
}
