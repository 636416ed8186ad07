import type { PublicListName, PublicRecords } from '@fingerpost/domain/lists/names';
import type { Village } from '@fingerpost/domain/records/village';
import { getNextVisibilityChange, selectVisibleRecords } from '@fingerpost/domain/rules/visibility';
import { startChangeListener } from '../db/change-listener';
import { getListTableName } from '../db/queries/list-records';
import { getVillageTime, type ServiceContext } from './context';
import { type EncodedJson, encodeJson } from './encoded-json';
import { PUBLIC_LIST_LOADERS } from './lists/public-lists';
import { loadVillage } from './village';

export interface PublicCache {
  getList<Name extends PublicListName>(listName: Name): Promise<EncodedJson<PublicRecords[Name][]>>;
  getVillage(): Promise<EncodedJson<Village>>;
  stop(): Promise<void>;
}

interface CacheEntry<Value> {
  reply: EncodedJson<Value>;
  expiresAtMs: number;
}

/** Caches public replies by table name. Database triggers invalidate them, so writers need not. */
export async function startPublicCache(context: ServiceContext): Promise<PublicCache> {
  const { database, clock, settings, logger } = context;
  const entries = new Map<string, Promise<CacheEntry<unknown>>>();

  const listener = await startChangeListener(settings.DATABASE_URL, logger, (tableName) => {
    if (tableName === null) entries.clear();
    else entries.delete(tableName);
    // Public offers embed their business and share its visibility.
    if (tableName === 'businesses') entries.delete('offers');
  });

  let flushedCommitCount = 0;
  let lastFlush = Promise.resolve();

  /** Guarantees read-your-writes: a client's next request could otherwise overtake the notification. */
  function waitForOwnNotifications(): Promise<void> {
    if (flushedCommitCount !== database.getCommitCount()) {
      flushedCommitCount = database.getCommitCount();
      lastFlush = listener.flush();
    }
    return lastFlush;
  }

  async function getReply<Value>(
    tableName: string,
    loadEntry: () => Promise<CacheEntry<Value>>,
  ): Promise<EncodedJson<Value>> {
    await waitForOwnNotifications();
    if (!listener.isConnected()) return (await loadEntry()).reply;

    const pendingEntry = (entries.get(tableName) as Promise<CacheEntry<Value>> | undefined) ?? loadEntry();
    entries.set(tableName, pendingEntry);
    const evictEntry = () => entries.get(tableName) === pendingEntry && entries.delete(tableName);
    try {
      const { reply, expiresAtMs } = await pendingEntry;
      if (clock.getTime().getTime() < expiresAtMs) return reply;
    } catch (error) {
      evictEntry();
      throw error;
    }
    evictEntry();
    return getReply(tableName, loadEntry);
  }

  return {
    getList: (listName) =>
      getReply(getListTableName(listName), async () => {
        const records = await PUBLIC_LIST_LOADERS[listName](database);
        const time = getVillageTime(context);
        return {
          reply: await encodeJson(selectVisibleRecords(listName, records, time)),
          expiresAtMs: getNextVisibilityChange(records, time).getTime(),
        };
      }),
    getVillage: () =>
      getReply('council_options', async () => ({
        reply: await encodeJson(await loadVillage(context)),
        expiresAtMs: Infinity,
      })),
    stop: listener.stop,
  };
}
