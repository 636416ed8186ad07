import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { findByRole, pressButton, pressControl } from '../support/controls';
import { launchWithServer, OVAL } from '../support/launchWithServer';
import { RESIDENT, VILLAGE } from '../support/renderScreen';

describe('grounds', () => {
  test('alerts can be limited to chosen grounds', async () => {
    const server = await launchWithServer('/grounds', {
      storedProfile: { ...RESIDENT, ground_alerts: true },
    });
    await pressButton('Choose grounds');
    await pressControl('radio', 'Only some');
    await pressControl('checkbox', 'Top Oval');
    await pressButton('Save');
    await findByRole('text', 'For Top Oval');
    expect(server.profile.alert_ground_ids).toEqual([OVAL.id]);
  });

  test.each(['ios:device-token', null])(
    'without a push relay, alerts go by email when the token is %s',
    async (push_token) => {
      await launchWithServer('/grounds', {
        storedProfile: { ...RESIDENT, ground_alerts: true, push_token },
        replies: { 'GET /village': { ...VILLAGE, has_push: false } },
      });
      await findByRole('text', 'Sent to you by email.');
      expect(screen.queryByText('Notify this phone instead')).toBeNull();
    },
  );

  test('a saved ground is listed first', async () => {
    await launchWithServer('/grounds');
    await pressButton('Save Top Oval');
    await findByRole('button', 'Remove Top Oval from saved');
    expect(screen.getAllByTestId('ground')[0]).toHaveTextContent(/Top Oval/);
  });
});

describe('the session', () => {
  test('a sign-in link stores the token in the keychain and opens the screen where sign-in began', async () => {
    await launchWithServer('/sign-in/link?token=link-token&next=%2Faccount', { storedProfile: null });
    await pressButton('Sign in');
    await findByRole('heading', 'Account');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'new-token');
  });

  test('an expired link offers a new one', async () => {
    const refuseLink = () =>
      new Response(JSON.stringify({ code: 'invalid_link', message: 'Expired' }), { status: 401 });
    await launchWithServer('/sign-in/link?token=link-token', {
      storedProfile: null,
      replies: { 'POST /auth/sessions': refuseLink },
    });
    await pressButton('Sign in');
    await pressButton('Get a new link');
    expect(await findByRole('button', 'Send me a code')).toBeOnTheScreen();
  });

  test('a role granted since the last launch shows', async () => {
    await launchWithServer('/more', { serverProfile: { ...RESIDENT, role: 'staff' } });
    expect(await findByRole('text', 'Staff area')).toBeOnTheScreen();
  });

  test('signing out deletes the files that were given to the share sheet', async () => {
    await launchWithServer('/account');
    await pressButton('Download my data');
    await waitFor(() => expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(true));
    await pressButton('Sign out');
    await findByRole('text', 'You are signed out.');
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  test('signing out offline warns that pushes may continue, then clears the keychain', async () => {
    await launchWithServer('/account', {
      storedProfile: { ...RESIDENT, push_token: 'ios:device-token' },
      replies: { 'DELETE /auth/sessions/current': () => Promise.reject(new TypeError('Offline')) },
    });
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await findByRole('text', 'You are signed out.');
    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session-token');
  });
});
