import { createDeviceStore, type StoredFormat } from './device-store';
import { currentSession, useSession } from './session';

export interface AccountStore<Value> {
  loaded: Promise<void>;
  /** A hook. `select` must return a stable value, as any zustand selector must. */
  useValue<Selected>(select: (value: Value) => Selected): Selected;
  get(): Value;
  update(change: (value: Value) => Value): void;
  forget(employerId: string): void;
}

/** One value for each account on this device. It survives sign-out, and only its own account can reach it. */
export function createAccountStore<Value>(format: StoredFormat, empty: Value): AccountStore<Value> {
  const useStore = createDeviceStore<Record<string, Value>>(format, {});
  const get = (): Value => useStore.getState()[currentSession()?.employerId ?? ''] ?? empty;

  return {
    loaded: useStore.loaded,
    get,
    useValue(select) {
      const employerId = useSession(({ session }) => session?.employerId ?? '');
      return useStore((accounts) => select(accounts[employerId] ?? empty));
    },
    update(change) {
      const session = currentSession();
      if (session) useStore.setState({ [session.employerId]: change(get()) });
    },
    forget(employerId) {
      const others = Object.entries(useStore.getState()).filter(([id]) => id !== employerId);
      useStore.setState(Object.fromEntries(others), true);
    },
  };
}
