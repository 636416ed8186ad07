import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { ScreenGate } from '@/navigation/ScreenGate';
import { SCREEN_TABLE } from '@/navigation/screenTable';
import { launchApp } from '../support/launchApp';
import { SERVER_URL } from '../support/renderScreen';
import { startSampleServer } from '../support/sampleServer';

// The two presets cover the phone and the tablet layouts between them.
const WINDOW = Platform.select({
  android: { width: 390, height: 844, scale: 3, fontScale: 1 },
  ios: { width: 1180, height: 820, scale: 2, fontScale: 1 },
});
const DEFAULT_WINDOW = Dimensions.get('window');
const REDIRECTS = { GroundsSubscribe: 'Grounds' };

const LINKS = Object.entries(SCREEN_TABLE).flatMap(([name, { path }]) => {
  const listNames = name === 'StaffRecord' ? LIST_NAMES : ['businesses'];
  return listNames.map((listName) => [`/${path.replace(':list', listName)}`, name]);
});

let server;
let logError;

beforeAll(async () => {
  server = await startSampleServer();
  globalThis.fetch = server.sendRequest;
  Dimensions.set({ window: WINDOW });
  logError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterAll(async () => {
  logError.mockRestore();
  Dimensions.set({ window: DEFAULT_WINDOW });
  await server.stop();
});

/** Replaces `:id` with the first record of the API list that the preceding segments name. */
async function insertRecordId(path, { token }) {
  if (!path.includes(':id')) return path;
  const listPath = path
    .replace(/\/:id.*/, '')
    .replace('/lists', '')
    .replace('directory', 'businesses');
  const response = await fetch(`${SERVER_URL}/api${listPath}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const reply = await response.json();
  return path.replace(':id', (reply.items ?? reply)[0].id);
}

const getQueryClient = () => screen.UNSAFE_getByType(QueryClientProvider).props.client;
const getRouteName = () => screen.UNSAFE_queryAllByType(ScreenGate).at(-1)?.props.route.name;
const hasSkeleton = (element) => within(element).queryAllByLabelText('Loading').length > 0;

/** Sends each map the layout and ready events that a device would, until nothing is loading. */
async function waitUntilLoaded(routeName) {
  await waitFor(async () => {
    for (const map of screen.queryAllByTestId('village-map').filter(hasSkeleton))
      await fireEventAsync(map, 'layout', { nativeEvent: { layout: { width: 360, height: 280 } } });
    expect(getRouteName()).toBe(routeName);
    expect(getQueryClient().isFetching()).toBe(0);
    expect(hasSkeleton(screen.root)).toBe(false);
  });
  for (const map of screen.queryAllByLabelText(/^Map /)) await fireEventAsync(map, 'mapReady');
}

/** A browser and the test renderer both accept a string outside `Text`; a phone does not. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

function listRenderErrors() {
  const failedQueries = getQueryClient()
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.status === 'error' });
  // A real server's replies can arrive outside `act`.
  const loggedErrors = logError.mock.calls.filter(
    ([message]) => !String(message).includes('not wrapped in act'),
  );
  return [
    ...findStringsOutsideText(screen.toJSON()),
    ...failedQueries.map(({ queryHash }) => queryHash),
    ...loggedErrors,
  ];
}

test.each(LINKS)('a link to %s renders %s', async (path, name) => {
  const session = { signedIn: server.resident, staff: server.staff }[SCREEN_TABLE[name].access] ?? {};

  await launchApp(await insertRecordId(path, session), session);
  await waitUntilLoaded(REDIRECTS[name] ?? name);

  expect(listRenderErrors()).toEqual([]);
});
