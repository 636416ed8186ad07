import { randomUUID } from 'expo-crypto';
import type { PushGateway } from '@/device/pushGateway';
import { readStoredJson, writeStoredJson } from '@/lib/storage';
import type { RecordedPush } from '../server/stand-ins/push-recorder';

const TOKEN_KEY = 'local-push-token';
const POLL_INTERVAL_MS = 1_000;

/** Receives the pushes that the dev server's recorder holds for this device. */
export function createLocalPushGateway(serverUrl: string): PushGateway {
  const getToken = () => readStoredJson<string>(TOKEN_KEY);

  async function takePushes(): Promise<RecordedPush[]> {
    const token = await getToken();
    if (!token) return [];
    return (await fetch(`${serverUrl}/dev/api/pushes/take?token=${token}`, { method: 'POST' })).json();
  }

  return {
    getToken,

    async register() {
      const token = (await getToken()) ?? `android:local-${randomUUID()}`;
      await writeStoredJson(TOKEN_KEY, token);
      return token;
    },

    onReceive(handler) {
      const interval = setInterval(async () => {
        const pushes = await takePushes().catch(() => []);
        for (const { title, body, path } of pushes) handler({ title, body, path, wasOpened: false });
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
