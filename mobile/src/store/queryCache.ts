import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { debounce } from 'es-toolkit';
import type { KeyValueStorage } from '../device';
import { STORAGE_KEYS } from './storage';

/** Increment when the shape of any persisted query changes. Other versions are discarded. */
const CACHE_FORMAT_VERSION = 1;

/** Serializing a large cache blocks rendering, so it waits until the updates have been drawn. */
const SAVE_DELAY_MS = 500;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Garbage collection would also remove a query from the offline cache.
    defaultOptions: { queries: { gcTime: Infinity, retry: 2 } },
  });
}

/** Unlike the default, keeps the last good data of a query that has since failed. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** isWritable lets the caller drop a throttled save that would run after the cache was erased. */
export function createPersistOptions(
  storage: KeyValueStorage,
  userId: string,
  isWritable: () => boolean,
) {
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEYS.queryCache,
    serialize: serializeWithoutErrors,
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, value) => isWritable() && storage.setItem(key, value),
      removeItem: key => storage.removeItem(key),
    },
  });
  return {
    persister: {
      ...persister,
      persistClient: debounce(persister.persistClient, SAVE_DELAY_MS),
    },
    buster: `${CACHE_FORMAT_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}
