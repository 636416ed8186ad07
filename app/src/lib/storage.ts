import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keys with this prefix belong to the signed-in person and are deleted when that person changes. */
export const PRIVATE_KEY_PREFIX = 'private:';

export async function readStoredJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export function writeStoredJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function deleteStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function deletePrivateValues(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(PRIVATE_KEY_PREFIX)).map(deleteStoredValue));
}
