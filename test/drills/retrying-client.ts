import { setTimeout as sleep } from 'node:timers/promises';

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 50;
const MAX_ATTEMPTS = 1_000;

/** Sends each request to alternating servers until one gives a reply below 500. */
export function createRetryingClient(serverUrls) {
  const counts = { attempts: 0, retries: 0, internalErrors: 0 };

  async function sendOnce({ token }, method, path, body) {
    const response = await fetch(`${serverUrls[(counts.attempts += 1) % serverUrls.length]}/api${path}`, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { ok: response.ok, status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }

  async function sendRequest(...request) {
    for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
      const reply = await sendOnce(...request).catch(() => null);
      if (reply && reply.status < 500) return { ...reply, wasRetried: attempt > 1 };
      counts.retries += 1;
      if (reply?.status === 500) counts.internalErrors += 1;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${request[1]} ${request[2]} failed ${MAX_ATTEMPTS} times.`);
  }

  return { sendRequest, counts };
}
