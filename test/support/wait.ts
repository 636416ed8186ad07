import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `isDone` resolves truthy. Returns false if `timeoutMs` passes first. */
export async function waitUntil(isDone, { timeoutMs = 60_000, intervalMs = 50 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) return false;
    await sleep(intervalMs);
  }
  return true;
}
