import { act, screen, waitFor } from '@testing-library/react-native';
import { offlineStorage } from '@/device/offlineStorage';
import { INDEX_VERSION } from '@/lib/search/invertedIndex';
import { SEARCH_FIELDS } from '@/lib/search/searchFields';
import { createSearchIndex } from '@/lib/search/searchIndex';
import { waitForTypingPause } from '@/lib/typingPause';
import { SearchScreen } from '@/screens/guide/SearchScreen';
import { createReply, serveDirectory, startServices, waitForPersister } from '../support/directoryCache';
import { mockServer, renderScreen } from '../support/renderScreen';

const createBusiness = (name) => ({
  id: name,
  name,
  category: 'Shops',
  address: 'Main Street',
  description: '',
  active: true,
  lat: 0,
  lng: 0,
});
const createEvent = (title, year) => ({
  id: title,
  title,
  venue: 'Plaza',
  description: '',
  starts_at: `${year}-01-01T00:00:00.000Z`,
  ends_at: `${year}-01-01T01:00:00.000Z`,
  published: true,
});

const SHOPS = Array.from({ length: 300 }, (_, index) => createBusiness(`Shop ${index}`));

async function waitForStoredIndex({ queryClient }, listName) {
  await waitFor(() =>
    expect(queryClient.getQueryData(['public', `/api/${listName}`])?.invertedIndex).toBeDefined(),
  );
  await act(waitForPersister);
}

async function storeDirectory(businesses, etag) {
  const services = startServices();
  mockServer({ 'GET /businesses': () => createReply(businesses, etag) });
  await services.loadDirectory();
  await waitForStoredIndex(services, 'businesses');
  return services;
}

function renderSearch(query) {
  return renderScreen(SearchScreen, { name: 'Search', params: { q: query } });
}

// An earlier suite's typing would delay each refresh.
beforeAll(waitForTypingPause);

test('a later launch searches a long list without indexing it', async () => {
  await storeDirectory(SHOPS, 'W/"first"');
  serveDirectory(new Response(null, { status: 304 }));
  const getTitle = jest.spyOn(SEARCH_FIELDS.businesses, 'getTitle');

  await renderSearch('shpo 299');

  expect(await screen.findByText('Shop 299')).toBeOnTheScreen();
  expect(getTitle).not.toHaveBeenCalled();
  getTitle.mockRestore();
});

test('a changed list is stored with its own index', async () => {
  const { loadDirectory } = await storeDirectory(SHOPS, 'W/"first"');
  serveDirectory(createReply([createBusiness('Florist'), ...SHOPS], 'W/"second"'));
  await loadDirectory();
  serveDirectory(new Response(null, { status: 304 }));

  await renderSearch('299');

  expect(await screen.findByText('Shop 299')).toBeOnTheScreen();
});

test('an unchanged list and its index are not written again', async () => {
  await storeDirectory(SHOPS, 'W/"first"');
  const { loadDirectory } = startServices();
  serveDirectory(new Response(null, { status: 304 }));
  await loadDirectory();
  const writeData = jest.spyOn(offlineStorage, 'setItem').mockClear();

  await loadDirectory();

  expect(writeData).not.toHaveBeenCalled();
});

test('a search finds the right event after an earlier one in the list has ended', async () => {
  const futureEvents = Array.from({ length: 300 }, (_, index) => createEvent(`Concert ${index}`, 2099));
  mockServer({ 'GET /events': [createEvent('Parade', 2020), ...futureEvents] });

  const { services } = await renderSearch('250');
  await waitForStoredIndex(services, 'events');

  expect(await screen.findByText('Concert 250')).toBeOnTheScreen();
});

test('an index of another version is rebuilt', () => {
  const storedIndex = { version: INDEX_VERSION + 1, shards: {}, vocabulary: '' };

  const index = createSearchIndex(['Florist'], { getTitle: String }, storedIndex);

  expect(index.findMatches([{ prefixes: ['flo'] }]).items).toEqual(['Florist']);
});

// Devices hold indexes of this version. When either test below needs a new value, increment `INDEX_VERSION`.
describe('version 1', () => {
  test('has this shape', async () => {
    const business = { name: 'Joe’s Café', category: 'Cafes', address: '1/2', description: 'Jam—' };

    expect(await createSearchIndex([business], SEARCH_FIELDS.businesses).buildInBackground()).toEqual({
      version: 1,
      vocabulary: ' joes cafe cafes 1 2 jam ',
      shards: {
        1: { titlePostings: {}, entries: [{ word: '1', postings: { 4: [0] } }] },
        2: { titlePostings: {}, entries: [{ word: '2', postings: { 4: [0] } }] },
        c: {
          titlePostings: { 1: [0] },
          entries: [
            { word: 'cafe', postings: { 1: [0] } },
            { word: 'cafes', postings: { 2: [0] } },
          ],
        },
        j: {
          titlePostings: { 0: [0] },
          entries: [
            { word: 'joes', postings: { 0: [0] } },
            { word: 'jam', postings: { 4: [0] } },
          ],
        },
      },
    });
  });

  test.each([
    ['businesses', ['name', 'category', 'address description']],
    ['services', ['name', 'category', 'description eligibility']],
    ['events', ['title', 'venue', 'description']],
    ['offers', ['title', 'business_name', 'terms']],
    ['grounds', ['name', undefined, 'note']],
    ['car-parks', ['name', undefined, 'parking note']],
    ['contacts', ['label', undefined, 'council']],
  ])('indexes these fields of %s', (listName, expectedFields) => {
    const record = new Proxy({}, { get: (_target, fieldName) => fieldName });
    const { getTitle, getKeywords, getDetails } = SEARCH_FIELDS[listName];

    expect([getTitle, getKeywords, getDetails].map((getText) => getText?.(record))).toEqual(expectedFields);
  });
});
