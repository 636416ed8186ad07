import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { beforeEach, expect, test, vi } from 'vitest';
import { GatewayError } from '../../src/gateways/gateway-error';
import { createRecord } from '../support/records';
import { setUpTestServer, START_TIME } from '../support/test-server';

const server = await setUpTestServer({ settings: { TRUST_PROXY: '1' } });
const searchCatalogue = vi.fn();

beforeEach(() => {
  searchCatalogue.mockReset().mockResolvedValue([]);
  server.context.gateways.catalogue = { search: searchCatalogue };
});

function searchLibrary(query) {
  return server.visitor.get('/api/library/search').query({ q: query });
}

async function fetchConnection(name) {
  const staff = await server.signInStaff();
  return (await staff.get('/api/staff/connections')).body.find((connection) => connection.name === name);
}

test('a blank query is refused', async () => {
  expect((await searchLibrary('  ')).status).toBe(422);
});

test('equal queries share one catalogue request', async () => {
  await Promise.all(['Native plants', 'native  plants', 'NATIVE PLANTS '].map(searchLibrary));

  expect(searchCatalogue).toHaveBeenCalledTimes(1);
});

test('a cached result expires after a minute', async () => {
  await searchLibrary('birds');
  server.clock.advanceTime(MINUTE_MS);

  await searchLibrary('birds');

  expect(searchCatalogue).toHaveBeenCalledTimes(2);
});

test('a catalogue failure is reported and not cached', async () => {
  searchCatalogue.mockRejectedValueOnce(new GatewayError('The catalogue could not be reached.'));

  expect((await searchLibrary('maps').expect(503)).body.message).toBe('Catalogue unavailable, try later');
  await searchLibrary('maps').expect(200);
});

test('one network address reaches the catalogue 30 times a minute', async () => {
  const responses = await Promise.all(
    Array.from({ length: 31 }, (_, index) => searchLibrary(`topic ${index}`)),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('all network addresses together reach the catalogue 120 times a minute', async () => {
  await Promise.all(
    Array.from({ length: 125 }, (_, index) =>
      searchLibrary(`subject ${index}`).set('X-Forwarded-For', `127.0.1.${index}`),
    ),
  );

  expect(searchCatalogue).toHaveBeenCalledTimes(120);
});

test('Connections shows when the catalogue last worked', async () => {
  await searchLibrary('cooking');

  expect(await fetchConnection('catalogue')).toMatchObject({
    is_configured: true,
    last_success_at: START_TIME,
    last_error: null,
  });
});

test('Connections shows the catalogue’s last error', async () => {
  searchCatalogue.mockRejectedValueOnce(new GatewayError('The catalogue did not answer in time.'));
  await searchLibrary('sailing');

  expect(await fetchConnection('catalogue')).toMatchObject({
    last_error: 'The catalogue did not answer in time.',
  });
});

test('Connections shows a missing catalogue as not configured', async () => {
  server.context.gateways.catalogue = null;

  expect(await fetchConnection('catalogue')).toMatchObject({ is_configured: false });
});

test('the setup state omits a list once it has a record', async () => {
  const staff = await server.signInStaff();
  await createRecord(staff, 'car-parks');

  const { empty_lists } = (await staff.get('/api/staff/setup')).body;

  expect(empty_lists).toContain('grounds');
  expect(empty_lists).not.toContain('car-parks');
});
