import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { App } from '@/App';
import { devicePushGateway } from '@/device/devicePushGateway';
// Compiles the lazy modules before any test waits for them.
import '@/components/map/ClusteredMap';
import '@/screens/guideBundle';
import '@/screens/signedInBundle';
import { SERVER_URL } from './renderScreen';

/** Starts the whole app from a link to `path`, with a stored session unless `profile` is null. */
export async function launchApp(path, { profile = null, token = 'stored-token' } = {}) {
  SecureStore.getItemAsync.mockResolvedValue(token);
  await AsyncStorage.setItem('private:profile', JSON.stringify(profile));
  Linking.getInitialURL.mockResolvedValue(SERVER_URL + path);
  await renderAsync(<App serverUrl={SERVER_URL} pushGateway={devicePushGateway} />);
}
