import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { findByRole, pressButton, pressControl } from '../support/controls';
import { launchApp } from '../support/launchApp';
import { launchWithServer, OVAL } from '../support/launchWithServer';
import { RESIDENT } from '../support/renderScreen';

const NOTIFICATION = { request: { content: { title: 'Top Oval is closed', data: { path: '/grounds' } } } };

describe('notifications', () => {
  test('a tap that launched the app opens its screen', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
    await launchWithServer('/more');
    expect(await findByRole('heading', 'Top Oval')).toBeOnTheScreen();
  });

  test('a tap while the app runs opens its screen', async () => {
    await launchWithServer('/more');
    await findByRole('heading', 'More');
    await act(async () =>
      Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: NOTIFICATION }),
    );
    expect(await findByRole('heading', 'Top Oval')).toBeOnTheScreen();
  });

  test('a push in the foreground shows a toast and refreshes the screen', async () => {
    const server = await launchWithServer('/grounds');
    await findByRole('heading', 'Top Oval');
    server.grounds = [{ ...OVAL, status: 'closed' }];
    await act(async () => Notifications.addNotificationReceivedListener.mock.lastCall[0](NOTIFICATION));
    expect(screen.getByText('Top Oval is closed')).toBeOnTheScreen();
    expect(await findByRole('text', 'Closed')).toBeOnTheScreen();
  });

  test('permission is asked only when alerts are turned on, and the token is saved', async () => {
    const server = await launchWithServer('/grounds');
    const alertsSwitch = await findByRole('switch', 'Ground alerts');
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await userEvent.press(alertsSwitch);
    await findByRole('text', 'Sent to your phone.');
    expect(server.profile).toMatchObject({ ground_alerts: true, push_token: 'ios:device-token' });
  });

  test('a refused permission stores no token and offers the settings', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    const server = await launchWithServer('/grounds', {
      storedProfile: { ...RESIDENT, ground_alerts: true },
    });
    await pressButton('Notify this phone instead');
    expect(await findByRole('button', 'Open settings')).toBeOnTheScreen();
    expect(server.profile.push_token).toBeNull();
  });
});

describe('a push token that this phone saved', () => {
  let server;

  beforeEach(async () => {
    server = await launchWithServer('/grounds');
    await pressControl('switch', 'Ground alerts');
    await findByRole('text', 'Sent to your phone.');
    await screen.unmountAsync();
  });

  test('is replaced once the system rotates it', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'ios', data: 'rotated-token' });
    await launchApp('/grounds', server);
    await waitFor(() => expect(server.profile.push_token).toBe('ios:rotated-token'));
  });

  test('is removed once notifications are turned off in Settings', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await launchApp('/grounds', server);
    await findByRole('text', 'Sent to you by email.');
    expect(server.profile.push_token).toBeNull();
  });

  test('does not overwrite the token of a newer phone', async () => {
    server.profile = { ...server.profile, push_token: 'android:newer-phone' };
    await launchApp('/grounds', { profile: RESIDENT });
    await findByRole('text', 'Sent to your phone.');
    expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
    expect(server.profile.push_token).toBe('android:newer-phone');
  });
});
