import { del, get, set } from 'idb-keyval';

/** IndexedDB. A large directory would fill localStorage, which holds the drafts and blocks while it loads. */
export const offlineStorage = {
  getItem: async (key: string) => (await get<string>(key)) ?? null,
  setItem: async (key: string, value: string) => set(key, value),
  removeItem: async (key: string) => del(key),
};
