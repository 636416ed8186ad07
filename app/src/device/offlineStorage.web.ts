import AsyncStorage from '@react-native-async-storage/async-storage';

export const offlineStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  async setItem(key: string, value: string) {
    // The write is synchronous in browsers, so it waits until the list has been painted.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    await AsyncStorage.setItem(key, value);
  },
};
