import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '@/shared/ports';
import { isRefusal } from '../api';

/** Change it when a cached response changes shape. The cache is then fetched again. */
const CACHE_FORMAT_VERSION = '1';
const MAX_CACHE_LENGTH = 1_800_000;

export function getCacheKey(userId: string): string {
  return `cache/${userId}`;
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Browsing the catalogue must not evict the contractor's own records. */
function comparePriority(a: StoredQuery, b: StoredQuery): number {
  const isCataloguePage = ({ queryKey }: StoredQuery) =>
    Number(queryKey[0] === 'products');
  return (
    isCataloguePage(a) - isCataloguePage(b) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt
  );
}

/** Keeps the queries that fit, each as its last successful result. */
function serializeCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = client.clientState.queries
    .sort(comparePriority)
    .filter(query => {
      const { length } = JSON.stringify(query);
      const doesFit = length <= remainingLength;
      remainingLength -= doesFit ? length : 0;
      return doesFit;
    })
    .map(query => ({
      ...query,
      state: { ...query.state, status: 'success', error: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: KeyValueStore,
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: {
        ...storage,
        // Saves are throttled, so one can arrive after signing out has deleted the cache.
        setItem: (key, value) => isSignedIn() && storage.setItem(key, value),
      },
      key: getCacheKey(userId),
      serialize: serializeCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && !isRefusal(state.error),
      shouldDehydrateMutation: () => false,
    },
  };
}
