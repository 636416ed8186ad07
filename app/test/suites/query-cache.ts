import { getPublicListRoute } from '@fingerpost/domain/routes/public';
import { reportRoutes } from '@fingerpost/domain/routes/reports';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { offlineStorage } from '@/device/offlineStorage';
import { prefetchTabs } from '@/lib/prefetch';
import { buildQueryOptions, hasOfflineCopy } from '@/lib/queryCache';
import { recordTyping, waitForTypingPause } from '@/lib/typingPause';
import { createReply, serveDirectory, startServices, waitForPersister } from '../support/directoryCache';
import { mockServer, RESIDENT, SERVER_URL } from '../support/renderScreen';

const BAKERY = { id: 'bakery-id', name: 'Corner Bakery' };
const FLORIST = { id: 'florist-id', name: 'New Florist' };

const listRequestPaths = () => fetch.mock.calls.map(([url]) => url.replace(`${SERVER_URL}/api`, ''));

async function startWithDirectory() {
  const services = startServices();
  serveDirectory(createReply([BAKERY], 'W/"first"'));
  await services.loadDirectory();
  return services;
}

test('a list from an earlier launch is revalidated by its ETag, and a 304 keeps it', async () => {
  await startWithDirectory();
  const { loadDirectory } = startServices();
  serveDirectory(new Response(null, { status: 304 }));
  const restoredRecords = await loadDirectory();

  expect(await loadDirectory()).toBe(restoredRecords);
  expect(fetch.mock.calls.map(([, { headers }]) => headers)).toEqual([{ 'If-None-Match': 'W/"first"' }]);
});

test('a 200 with the cached ETag is not parsed', async () => {
  const { loadDirectory } = await startWithDirectory();
  const reply = createReply([BAKERY], 'W/"first"');
  serveDirectory(reply);

  await loadDirectory();

  expect(reply.bodyUsed).toBe(false);
});

test('a changed list replaces the stored copy', async () => {
  const { loadDirectory } = await startWithDirectory();
  serveDirectory(createReply([FLORIST], 'W/"second"'));

  await loadDirectory();

  expect(await startServices().loadDirectory()).toEqual([FLORIST]);
});

test('an unchanged list renews its stored time without being written again', async () => {
  const { loadDirectory, queryClient, directoryKey } = await startWithDirectory();
  serveDirectory(new Response(null, { status: 304 }));
  const writeData = jest.spyOn(offlineStorage, 'setItem').mockClear();

  await loadDirectory();

  const nextLaunch = startServices();
  await nextLaunch.loadDirectory();
  expect(nextLaunch.queryClient.getQueryState(directoryKey).dataUpdatedAt).toBe(
    queryClient.getQueryState(directoryKey).dataUpdatedAt,
  );
  expect(writeData).not.toHaveBeenCalled();
});

test('a failed write deletes the outdated copy', async () => {
  const { loadDirectory, directoryKey } = await startWithDirectory();
  serveDirectory(createReply([FLORIST], 'W/"second"'));
  jest.spyOn(offlineStorage, 'setItem').mockRejectedValueOnce(new Error('No space left on device'));

  await loadDirectory();

  expect(await hasOfflineCopy(directoryKey)).toBe(false);
});

test('prefetchTabs fetches only the first rows of a directory that is not stored', async () => {
  mockServer();

  await prefetchTabs(startServices());

  expect(listRequestPaths().sort()).toEqual(['/directory-preview', '/parking-patterns']);
  await waitForPersister();
});

test('prefetchTabs restores a stored directory without a request for it', async () => {
  await startWithDirectory();
  const services = startServices();
  mockServer();

  await prefetchTabs(services);
  await waitForPersister();

  expect(services.queryClient.getQueryData(services.directoryKey).value).toEqual([BAKERY]);
  expect(listRequestPaths()).toEqual(['/parking-patterns']);
});

test('a reply that arrives after sign-out is not stored', async () => {
  const { api, queryClient, session } = startServices();
  await session.start({ token: 'session-token', profile: RESIDENT });
  mockServer({ 'GET /reports': () => session.end().then(() => [{ description: 'A deep pothole' }]) });

  await queryClient.prefetchQuery(buildQueryOptions(api, reportRoutes.list, {}));
  await fetch.mock.results[0].value;
  await waitForPersister();
  await waitForPersister();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

describe('while a search is being typed', () => {
  afterEach(waitForTypingPause);

  test('a changed list is not parsed until typing pauses', async () => {
    const { api } = startServices();
    serveDirectory(createReply([FLORIST], 'W/"second"'));
    const onPause = jest.fn();
    recordTyping();
    waitForTypingPause().then(onPause);

    await api.revalidate(getPublicListRoute('businesses'), { etag: 'W/"first"', value: [BAKERY] });

    expect(onPause).toHaveBeenCalled();
  });

  test('a first download does not wait', async () => {
    const onPause = jest.fn();
    recordTyping();
    waitForTypingPause().then(onPause);

    await startWithDirectory();

    expect(onPause).not.toHaveBeenCalled();
  });
});
