import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import type { OfflineStorage } from '@/device/offlineStorage';
import { createQueryStorage } from './queryStorage';

/** Returns a persister that answers a query's first fetch from storage, and marks that copy as stale. */
export function createPersister(keyPrefix: string, storage: OfflineStorage) {
  const { persisterFn } = experimental_createQueryPersister<PersistedQuery>({
    prefix: keyPrefix,
    maxAge: Infinity,
    // The library's own refetch is an unhandled rejection while offline.
    refetchOnRestore: false,
    storage: createQueryStorage(storage),
    serialize: (query) => query,
    deserialize: (query) => query,
  });

  const restoreOrFetch: typeof persisterFn = async (fetchData, context, query) => {
    const { client, queryKey } = context;
    let wasRestored = true;

    async function fetchForStorage() {
      wasRestored = false;
      const fetchedData = await fetchData(context);
      // A reply that arrives after sign-out must not write that person's data back to the device.
      if (client.getQueryCache().get(query.queryHash) !== query) throw new Error('The query was removed.');
      return fetchedData;
    }

    const data = await persisterFn(fetchForStorage, context, query);
    if (wasRestored) setTimeout(() => void client.invalidateQueries({ queryKey, exact: true }));
    return data;
  };
  return restoreOrFetch;
}
