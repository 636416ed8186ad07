import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { findByRole } from '../support/controls';
import { launchApp } from '../support/launchApp';
import { launchWithServer } from '../support/launchWithServer';
import { SERVER_URL } from '../support/renderScreen';

test('a link that the system reports late still opens its screen', async () => {
  // React Navigation's default gives up after 150 ms.
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 200, `${SERVER_URL}/grounds`)),
  );
  await launchWithServer('/');
  expect(await findByRole('heading', 'Top Oval')).toBeOnTheScreen();
});

test('offline, a list opens from a file outside AsyncStorage and the cache directory', async () => {
  await launchWithServer('/grounds');
  await findByRole('heading', 'Top Oval');
  await screen.unmountAsync();
  Paths.cache.list().forEach((entry) => entry.delete());
  fetch.mockRejectedValue(new TypeError('Offline'));

  await launchApp('/grounds');

  expect(await findByRole('heading', 'Top Oval')).toBeOnTheScreen();
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Top Oval');
});

test('a tab is rendered in advance, and stays hidden until it is opened', async () => {
  await launchWithServer('/');
  await screen.findByText('No car parks listed', { includeHiddenElements: true });
  expect(screen.queryByText('No car parks listed')).toBeNull();

  await userEvent.press(screen.getByLabelText('Parking'));

  expect(await screen.findByText('No car parks listed')).toBeOnTheScreen();
});
