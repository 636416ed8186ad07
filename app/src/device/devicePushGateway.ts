import * as Notifications from 'expo-notifications';
import type { PushGateway, ReceivedPush } from './pushGateway';

function toReceivedPush(
  { request: { content } }: Notifications.Notification,
  wasOpened: boolean,
): ReceivedPush {
  const path = content.data?.path;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    path: typeof path === 'string' ? path : null,
    wasOpened,
  };
}

async function readDeviceToken(): Promise<string> {
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return `${type}:${data}`;
}

export const devicePushGateway: PushGateway = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Council updates',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? readDeviceToken() : null;
  },

  async getToken() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted ? readDeviceToken() : null;
  },

  onReceive(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The library retains the response, which a later subscriber would otherwise open again.
      Notifications.clearLastNotificationResponse();
      handler(toReceivedPush(notification, true));
    }

    // A tap that launched the app precedes every listener.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        handler(toReceivedPush(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(handleResponse),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
