import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface StoredFormat {
  name: string;
  version: number;
}

/** `loaded` settles once the stored state has been read. A write before that would replace it. */
export type DeviceStore<State> = UseBoundStore<StoreApi<State>> & { loaded: Promise<void> };

/** State that outlives the app, written on every change. */
export function createDeviceStore<State extends object>(
  format: StoredFormat,
  initial: State,
): DeviceStore<State> {
  let markLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve));
  const store = create(
    persist(() => initial, {
      ...format,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => markLoaded(),
    }),
  );
  return Object.assign(store, { loaded });
}
