import { File, Paths } from 'expo-file-system';

export type OfflineStorage = typeof offlineStorage;

// Not in the cache directory, which the system may clear while the device is offline.
function getFile(key: string): File {
  return new File(Paths.document, 'offline', `${key.replace(/\W+/g, '-')}.json`);
}

/** One file per key. AsyncStorage on Android cannot read a value over 2 MB, which a large directory exceeds. */
export const offlineStorage = {
  async getItem(key: string): Promise<string | null> {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const file = getFile(key);
    file.create({ intermediates: true, overwrite: true });
    file.write(value);
  },

  async removeItem(key: string): Promise<void> {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
