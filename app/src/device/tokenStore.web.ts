import AsyncStorage from '@react-native-async-storage/async-storage';

export const TOKEN_KEY = 'session-token';

// Browsers have no keychain. The content security policy keeps other scripts away from this storage.
export const tokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token: string) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
