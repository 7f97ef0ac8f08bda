import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { stored } from '@/constants/storage';
import { currentSession } from '@/state/session';

// Android cannot read back a value over 2 MB, and drafts share its 6 MB database with this cache.
const MAX_CHARACTERS = 1_000_000;
const MAX_PAGES = 10;
const MAX_ROWS = 500;
const WRITE_AFTER_MS = 200;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function firstPages(data: unknown): unknown {
  if (Array.isArray(data)) return data.slice(0, MAX_ROWS);
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, MAX_PAGES), pageParams: pageParams.slice(0, MAX_PAGES) }
    : data;
}

/**
 * The last good answer, without the failure that may have followed it. It is stored as stale, since the app
 * may be killed before a later change is written.
 */
function asJson({ state, ...query }: StoredQuery): string {
  const data = firstPages(state.data);
  return JSON.stringify({
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  });
}

/** Keeps what fits: the answers marked `meta.essential` first, then the most recent. */
function serialize({ buster, timestamp, clientState }: PersistedClient): string {
  const priority = ({ meta, state }: StoredQuery): number => state.dataUpdatedAt * (meta?.essential ? 2 : 1);
  const kept: string[] = [];
  let room = MAX_CHARACTERS;
  for (const query of [...clientState.queries].sort((a, b) => priority(b) - priority(a))) {
    const json = asJson(query);
    room -= json.length;
    if (room < 0) break;
    kept.push(json);
  }
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${kept.join()}]}}`;
}

/** How one account's answers are kept for offline use. Another account's are discarded unread. */
export function storedCacheOf(employerId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: stored.cache.name,
    // Most writes start with a tap, whose answer comes first. A timer, since no frame comes in the background.
    serialize: (client) =>
      new Promise((resolve) => setTimeout(() => resolve(serialize(client)), WRITE_AFTER_MS)),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, and a late one must not bring back what sign-out removed.
      setItem: (key, value) =>
        currentSession()?.employerId === employerId ? AsyncStorage.setItem(key, value) : undefined,
    },
  });
  return {
    persister,
    buster: `${stored.cache.version} ${employerId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function removeStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(stored.cache.name);
}
