import type { PushGateway } from '@fingerpost/server/gateways/push';

export interface RecordedPush {
  token: string;
  title: string;
  body: string;
  path: string | null;
}

export function createPushRecorder() {
  const pushes: RecordedPush[] = [];
  const takenPushes = new WeakSet<RecordedPush>();

  const gateway: PushGateway = {
    async send(token, title, body, path) {
      pushes.push({ token, title, body, path: path ?? null });
      return { isTokenGone: false };
    },
    async sendBatch(tokens, title, body, path) {
      pushes.push(...tokens.map((token) => ({ token, title, body, path: path ?? null })));
      return { goneTokens: [], failedTokens: [] };
    },
  };

  /** Returns each push for `token` once. */
  function takePushes(token: string): RecordedPush[] {
    const newPushes = pushes.filter((push) => push.token === token && !takenPushes.has(push));
    newPushes.forEach((push) => takenPushes.add(push));
    return newPushes;
  }

  return { gateway, pushes, takePushes };
}
