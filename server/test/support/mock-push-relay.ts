import { createPushRelayGateway } from '../../src/gateways/push-relay';
import { startMockHttpServer } from './mock-http-server';

/** Replies as gorush does in sync mode. `errors` maps a device token to its error, and may be changed later. */
export async function startMockPushRelay(errors = {}, formatLoggedToken = (token) => token) {
  const notifications = [];
  const httpServer = await startMockHttpServer((response, { body }) => {
    const [notification] = JSON.parse(body).notifications;
    notifications.push(notification);
    const logs = notification.tokens
      .filter((token) => errors[token])
      .map((token) => ({ type: 'failed-push', token: formatLoggedToken(token), error: errors[token] }));
    response.end(JSON.stringify({ success: 'ok', counts: notification.tokens.length, logs }));
  });
  return {
    ...httpServer,
    errors,
    notifications,
    gateway: createPushRelayGateway(httpServer.url, 'example.village.guide'),
  };
}
