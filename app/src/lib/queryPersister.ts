import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { OfflineStorage } from '@/device/offlineStorage';

/** Returns a persister that answers a query's first fetch from storage, then refreshes it. */
export function createPersister(keyPrefix: string, storage: OfflineStorage) {
  const { persisterFn } = experimental_createQueryPersister({
    prefix: keyPrefix,
    maxAge: Infinity,
    // The library's own refetch is an unhandled rejection while offline.
    refetchOnRestore: false,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // When storage is full, no offline copy is better than an outdated one.
      setItem: (key, value) => storage.setItem(key, value).catch(() => storage.removeItem(key)),
    },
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
    if (wasRestored) setTimeout(() => void client.refetchQueries({ queryKey, exact: true }));
    return data;
  };
  return restoreOrFetch;
}
