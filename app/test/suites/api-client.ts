import { getPublicListRoute } from '@fingerpost/domain/routes/public';
import { createAppServices } from '@/lib/appServices';
import { SERVER_URL } from '../support/renderScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** Resolves with the list, or with the error that the client threw. */
async function requestSlowList({ headersDelayMs = 0, bodyDelayMs = 0 }) {
  globalThis.fetch = async (_url, { signal }) => {
    await waitUnlessAborted(headersDelayMs, signal);
    return Object.assign(new Response(), {
      json: () => waitUnlessAborted(bodyDelayMs, signal).then(() => []),
    });
  };
  const { api } = createAppServices({ serverUrl: SERVER_URL });
  const outcome = api.call(getPublicListRoute('businesses'), {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(headersDelayMs + bodyDelayMs);
  return outcome;
}

test('a read times out when the server does not answer within 10 seconds', async () => {
  expect(await requestSlowList({ headersDelayMs: 11_000 })).toMatchObject({ isTimeout: true });
});

test('a body may take a minute to download', async () => {
  expect(await requestSlowList({ bodyDelayMs: 60_000 })).toEqual([]);
});

test('a body times out after two minutes', async () => {
  expect(await requestSlowList({ bodyDelayMs: 121_000 })).toMatchObject({ isTimeout: true });
});
