import { expect, test } from 'vitest';
import { createPushRelayGateway } from '../../src/gateways/push-relay';
import { startMockHttpServer, testGatewayFailures } from '../support/mock-http-server';
import { startMockPushRelay } from '../support/mock-push-relay';

function sendPush(url, timeoutMs) {
  return createPushRelayGateway(url, 'example.village.guide', timeoutMs).send('ios:a1', 'Title', 'Body');
}

testGatewayFailures(sendPush);

test.each(['', '/', '/api/push'])('a relay URL that ends in "%s" posts to /api/push', async (suffix) => {
  const { url, requests } = await startMockPushRelay();
  await sendPush(url + suffix);
  expect(requests[0].url.pathname).toBe('/api/push');
});

test('an iOS push names the app and carries its path where expo-notifications reads it', async () => {
  const { gateway, notifications } = await startMockPushRelay();
  await gateway.send('ios:a1', 'Title', 'Body', '/grounds');
  expect(notifications).toMatchObject([
    {
      tokens: ['a1'],
      platform: 1,
      topic: 'example.village.guide',
      title: 'Title',
      message: 'Body',
      data: { body: { path: '/grounds' } },
    },
  ]);
});

test('an Android push has no topic, which would broadcast it', async () => {
  const { gateway, notifications } = await startMockPushRelay();
  await gateway.send('android:instance:a1', 'Title', 'Body');
  expect(notifications).toMatchObject([{ tokens: ['instance:a1'], platform: 2 }]);
  expect(notifications[0]).not.toHaveProperty('topic');
});

test('a long message is truncated to fit the 4 KB payload limit', async () => {
  const { gateway, requests } = await startMockPushRelay();
  await gateway.send('ios:a1', 'Title', '🌧'.repeat(2000));
  expect(Buffer.byteLength(requests[0].body)).toBeLessThan(4096);
});

test.each(['Unregistered', 'NotRegistered', 'Requested entity was not found.'])(
  '"%s" means that the token is gone',
  async (error) => {
    const { gateway } = await startMockPushRelay({ a1: error });
    expect(await gateway.send('ios:a1', 'Title', 'Body')).toEqual({ isTokenGone: true });
  },
);

test('a token of no known platform is gone', async () => {
  const { gateway } = await startMockPushRelay();
  expect(await gateway.send('a1', 'Title', 'Body')).toEqual({ isTokenGone: true });
});

test('BadDeviceToken is a failure to retry, since a wrong setting also causes it', async () => {
  const { url } = await startMockPushRelay({ a1: 'BadDeviceToken' });
  await expect(sendPush(url)).rejects.toThrow('could not deliver a notification (BadDeviceToken)');
});

test('an error that quotes the token is not repeated', async () => {
  const { url } = await startMockPushRelay({ a1: 'Post "https://apns.example/3/device/a1": timeout' });
  await expect(sendPush(url)).rejects.toThrow(/^The push relay could not deliver a notification\.$/);
});

test('failures are matched to tokens that the relay has masked', async () => {
  const [delivered, gone, failed] = ['a', 'b', 'c'].map((letter) => `0123456789${letter}9876543210`);
  const maskToken = (token) => `**********${token.slice(10, -10)}**********`;
  const { gateway } = await startMockPushRelay(
    { [gone]: 'Unregistered', [failed]: 'ServiceUnavailable' },
    maskToken,
  );
  const tokens = [delivered, gone, failed].map((token) => `ios:${token}`);
  await expect(gateway.sendBatch(tokens, 'Title', 'Body')).rejects.toMatchObject({
    result: { goneTokens: [`ios:${gone}`], failedTokens: [`ios:${failed}`] },
  });
});

test('a failure without a token fails every token of its platform', async () => {
  const { gateway } = await startMockPushRelay({ a1: 'fcm service send message error: timeout' }, () => '');
  await expect(
    gateway.sendBatch(['android:a1', 'android:a2', 'ios:b1'], 'Title', 'Body'),
  ).rejects.toMatchObject({
    result: { goneTokens: [], failedTokens: ['android:a1', 'android:a2'] },
  });
});

test('a platform that the relay has disabled is a failure', async () => {
  const { url } = await startMockHttpServer(JSON.stringify({ success: 'ok', counts: 0, logs: [] }));
  await expect(sendPush(url)).rejects.toThrow('turned off');
});
