import { text } from 'node:stream/consumers';
import { LIMITS } from '@fingerpost/domain/limits';
import { expect, onTestFinished, test } from 'vitest';
import { GatewayError } from '../../src/gateways/gateway-error';
import { startHttpServer } from '../../src/http-server';

/** Starts a loopback server for one test. `reply` is a body, or a function of the response and the request. */
export async function startMockHttpServer(reply) {
  const requests = [];
  const { port, stop } = await startHttpServer(
    async (request, response) => {
      const recordedRequest = { url: new URL(request.url, 'http://127.0.0.1'), body: await text(request) };
      requests.push(recordedRequest);
      response.setHeader('Connection', 'close');
      if (typeof reply === 'function') reply(response, recordedRequest);
      else response.end(reply);
    },
    0,
    '127.0.0.1',
  );
  onTestFinished(() => void stop());
  return { url: `http://127.0.0.1:${port}`, requests, stop };
}

/** Defines the failure tests that every HTTP gateway shares. `callGateway` receives a URL and an optional timeout. */
export function testGatewayFailures(callGateway) {
  test('a slow server is a timeout', async () => {
    const { url } = await startMockHttpServer((response) => response.write(' '));
    await expect(callGateway(url, 100)).rejects.toThrow('did not answer in time');
  });

  test('a stopped server is unreachable', async () => {
    const { url, stop } = await startMockHttpServer('');
    await stop();
    await expect(callGateway(url)).rejects.toThrow('could not be reached');
  });

  test('a refusal names its status', async () => {
    const { url } = await startMockHttpServer((response) => response.writeHead(403).end());
    await expect(callGateway(url)).rejects.toThrow('refused the request (HTTP 403)');
  });

  test('an oversized reply is rejected', async () => {
    const { url } = await startMockHttpServer(Buffer.alloc(LIMITS.gatewayReplyBytes + 1, ' '));
    await expect(callGateway(url)).rejects.toThrow('sent more than 10 MB');
  });

  test.each([
    ['an empty reply', ''],
    ['a truncated reply', '<reply><record>{"lots": ['],
    ['a web page', '<html><body>Down for maintenance</body></html>'],
  ])('%s is a gateway error', async (_description, body) => {
    const { url } = await startMockHttpServer(body);
    await expect(callGateway(url)).rejects.toThrow(GatewayError);
  });
}
