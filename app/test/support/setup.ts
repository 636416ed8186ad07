import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { confirmationStore } from '@/lib/confirmation';
import { toastStore } from '@/lib/toasts';

configure({ asyncUtilTimeout: 15_000 });

// The query cache's garbage collection timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (interval) => clearInterval(interval),
});

beforeEach(async () => {
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
  confirmationStore.setState(null);
  toastStore.setState(null);
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
});
