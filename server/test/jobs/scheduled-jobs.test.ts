import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startJobs } from '../../src/jobs/supervisor';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const fetchRecords = vi.fn(async () => []);

beforeEach(() => {
  fetchRecords.mockClear();
  server.context.gateways.parkingFeed = { fetchRecords };
  // The scheduler reads `Date`, so stopping that just before a minute puts the tick under the test's control.
  vi.setSystemTime('2026-01-01T00:00:59.990Z');
  return () => vi.useRealTimers();
});

async function startRunner() {
  onTestFinished(await startJobs(server.context));
}

function waitUntil(isMet) {
  return vi.waitUntil(isMet, { timeout: 30_000 });
}

async function isQueueEmpty() {
  return (await server.runSql('SELECT id FROM graphile_worker.jobs')).length === 0;
}

test('a starting server reads the parking feed without waiting for a tick', async () => {
  await startRunner();
  await waitUntil(isQueueEmpty);

  expect(fetchRecords).toHaveBeenCalledOnce();
});

test('a starting server makes up for a missed daily cleanup', async () => {
  await server.runSql(`INSERT INTO rate_limits VALUES ('expired', 1, 0)`);

  await startRunner();
  await waitUntil(isQueueEmpty);

  expect(await server.runSql('SELECT key FROM rate_limits')).toEqual([]);
});

test('a tick runs its job once across two servers', async () => {
  await Promise.all([startRunner(), startRunner()]);
  await waitUntil(isQueueEmpty);
  fetchRecords.mockClear();

  vi.setSystemTime('2026-01-01T00:01:00Z');
  await waitUntil(() => fetchRecords.mock.calls.length > 0);
  await waitUntil(isQueueEmpty);

  expect(fetchRecords).toHaveBeenCalledOnce();
});
