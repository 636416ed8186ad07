import type { AsyncStorage, PersistedQuery } from '@tanstack/query-persist-client-core';
import type { OfflineStorage } from '@/device/offlineStorage';
import { deleteStoredValue, readStoredJson, writeStoredJson } from './storage';

function getDataKey(key: string): string {
  return `${key}-data`;
}

/**
 * Stores a query's data in `dataStorage`, apart from its timestamps. A directory can be megabytes,
 * and most refreshes find it unchanged, so they rewrite only the timestamps.
 */
export function createQueryStorage(dataStorage: OfflineStorage) {
  const storedData = new WeakSet<object>();

  async function removeItem(key: string): Promise<void> {
    await Promise.allSettled([deleteStoredValue(key), dataStorage.removeItem(getDataKey(key))]);
  }

  async function getItem(key: string): Promise<PersistedQuery | null> {
    const query = await readStoredJson<PersistedQuery>(key);
    const dataJson = query && (await dataStorage.getItem(getDataKey(key)));
    if (!dataJson) return null;
    const data: object = JSON.parse(dataJson);
    storedData.add(data);
    return { ...query, state: { ...query.state, data } };
  }

  async function setItem(key: string, query: PersistedQuery): Promise<void> {
    const data = query.state.data as object;
    try {
      if (!storedData.has(data)) await dataStorage.setItem(getDataKey(key), JSON.stringify(data));
      storedData.add(data);
      // The timestamps come last, so that an interrupted write cannot date older data as new.
      await writeStoredJson(key, { ...query, state: { ...query.state, data: undefined } });
    } catch {
      // When storage is full, no offline copy is better than an outdated one.
      storedData.delete(data);
      await removeItem(key);
    }
  }

  return { getItem, setItem, removeItem } satisfies AsyncStorage<PersistedQuery>;
}
