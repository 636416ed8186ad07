import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { App } from '@/App';
import { devicePushGateway } from '@/device/devicePushGateway';
import { mockServer, RESIDENT, SERVER_URL, VILLAGE } from './support/renderScreen';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-secure-store');
jest.mock('expo-linking', () => ({ createURL: () => 'fingerpost:///', openSettings: jest.fn() }));
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens() {},
}));
// The other areas' screens import native modules that these tests do not use.
jest.mock('@/screens/residentBundle', () => ({
  ...jest.requireActual('@/screens/account'),
  ...jest.requireActual('@/screens/grounds'),
  ...jest.requireActual('@/screens/more'),
}));

// The query cache's garbage collection timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const OVAL = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Top Oval',
  status: 'open',
  note: null,
  next_inspection_at: null,
  updated_at: '2027-01-01T00:00:00Z',
};
const CREEK = { ...OVAL, id: '00000000-0000-4000-8000-000000000002', name: 'Creek Field' };
const NOTIFICATION = { request: { content: { title: 'Top Oval is closed', data: { path: '/grounds' } } } };

/** Starts the whole app from a link, with a stored session. Returns the server's state, which a test may change. */
async function launchApp(
  path,
  { storedProfile = RESIDENT, serverProfile = storedProfile ?? RESIDENT, replies } = {},
) {
  const server = { profile: serverProfile, grounds: [CREEK, OVAL] };
  mockServer({
    'GET /village': VILLAGE,
    'GET /grounds': () => server.grounds,
    'GET /me': () => server.profile,
    'PATCH /me': ({ body }) => (server.profile = { ...server.profile, ...JSON.parse(body) }),
    'POST /auth/sessions': () => ({ token: 'new-token', profile: server.profile }),
    ...replies,
  });
  SecureStore.getItemAsync.mockResolvedValue('stored-token');
  await AsyncStorage.setItem('private:profile', JSON.stringify(storedProfile));
  Linking.getInitialURL.mockResolvedValue(SERVER_URL + path);
  await renderAsync(<App serverUrl={SERVER_URL} pushGateway={devicePushGateway} />);
  return server;
}

const findByRole = (role, name) => screen.findByRole(role, { name }, { timeout: 15_000 });
const pressControl = async (role, name) => userEvent.press(await findByRole(role, name));

describe('pushes', () => {
  test('a tap that launched the app opens its screen', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
    await launchApp('/more');
    expect(await findByRole('heading', 'Top Oval')).toBeOnTheScreen();
  });

  test('a tap while the app runs opens its screen', async () => {
    await launchApp('/more');
    await findByRole('heading', 'More');
    await act(async () =>
      Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: NOTIFICATION }),
    );
    expect(await findByRole('heading', 'Top Oval')).toBeOnTheScreen();
  });

  test('a push in the foreground shows a toast and refreshes the screen', async () => {
    const server = await launchApp('/grounds');
    await findByRole('heading', 'Top Oval');
    server.grounds = [{ ...OVAL, status: 'closed' }];
    await act(async () => Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION));
    expect(screen.getByText('Top Oval is closed')).toBeOnTheScreen();
    expect(await findByRole('text', 'Closed')).toBeOnTheScreen();
  });

  test('permission is asked only when alerts are turned on, and the token is saved', async () => {
    const server = await launchApp('/grounds');
    const alertsSwitch = await findByRole('switch', 'Ground alerts');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await userEvent.press(alertsSwitch);
    await findByRole('text', 'Sent to your phone.');
    expect(server.profile).toMatchObject({ ground_alerts: true, push_token: 'ios:device-token' });
  });

  test('a refused permission stores no token and offers the settings', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const server = await launchApp('/grounds', { storedProfile: { ...RESIDENT, ground_alerts: true } });
    await pressControl('button', 'Notify this phone instead');
    expect(await findByRole('button', 'Open settings')).toBeOnTheScreen();
    expect(server.profile.push_token).toBeNull();
  });
});

describe('grounds', () => {
  test('alerts can be limited to chosen grounds', async () => {
    const server = await launchApp('/grounds', { storedProfile: { ...RESIDENT, ground_alerts: true } });
    await pressControl('button', 'Choose grounds');
    await pressControl('radio', 'Only some');
    await pressControl('checkbox', 'Top Oval');
    await pressControl('button', 'Save');
    await findByRole('text', 'For Top Oval');
    expect(server.profile.alert_ground_ids).toEqual([OVAL.id]);
  });

  test('a saved ground is listed first', async () => {
    await launchApp('/grounds');
    await pressControl('button', 'Save Top Oval');
    await findByRole('button', 'Remove Top Oval from saved');
    expect(screen.getAllByTestId('ground')[0]).toHaveTextContent(/Top Oval/);
  });
});

describe('the session', () => {
  test('a sign-in link stores the token in the keychain and opens the screen where sign-in began', async () => {
    await launchApp('/sign-in/link?token=link-token&next=%2Faccount', { storedProfile: null });
    await pressControl('button', 'Sign in');
    await findByRole('heading', 'Account');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'new-token');
  });

  test('an expired link offers a new one', async () => {
    const refuseLink = () =>
      new Response(JSON.stringify({ code: 'invalid_link', message: 'Expired' }), { status: 401 });
    await launchApp('/sign-in/link?token=link-token', {
      storedProfile: null,
      replies: { 'POST /auth/sessions': refuseLink },
    });
    await pressControl('button', 'Sign in');
    await pressControl('button', 'Get a new link');
    expect(await findByRole('button', 'Send me a code')).toBeOnTheScreen();
  });

  test('a role granted since the last launch shows', async () => {
    await launchApp('/more', { serverProfile: { ...RESIDENT, role: 'staff' } });
    expect(await findByRole('text', 'Staff area')).toBeOnTheScreen();
  });

  test('signing out offline warns that pushes may continue, then clears the keychain', async () => {
    await launchApp('/account', {
      storedProfile: { ...RESIDENT, push_token: 'ios:device-token' },
      replies: { 'DELETE /auth/sessions/current': () => Promise.reject(new TypeError('Offline')) },
    });
    await pressControl('button', 'Sign out');
    await pressControl('button', 'Sign out anyway');
    await findByRole('text', 'You are signed out.');
    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session-token');
  });
});
