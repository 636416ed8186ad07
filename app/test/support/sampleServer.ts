import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { SERVER_URL } from './renderScreen';

/** Starts the real server with the sample village, in a process of its own since the presets cannot load it. */
export async function startSampleServer() {
  const child = fork(require.resolve('./sampleServerProcess.mts'), { execArgv: ['--import', 'tsx'] });
  const [{ url: origin, resident, staff }] = await once(child, 'message');

  return {
    resident,
    staff,
    /** Replaces `expo/fetch`, whose native module is mocked. */
    async sendRequest(url, { method, headers, body }) {
      const [reply] = await once(
        request(url.replace(SERVER_URL, origin), { method, headers }).end(body),
        'response',
      );
      return new Response(await buffer(reply), { status: reply.statusCode, headers: reply.headers });
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
