import { HOUR_MS } from '@fingerpost/domain/time/calendar';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createBooking } from '../support/bookings';
import { createRecord } from '../support/records';
import { setUpTestServer, startTestServer } from '../support/test-server';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signInStaff();
});

async function fetchList(listName, { visitor } = server) {
  return (await visitor.get(`/api/${listName}`).expect(200)).body;
}

const LISTENER_SESSIONS = `pg_stat_activity WHERE datname = current_database() AND application_name = 'fingerpost_listener'`;

test('an unchanged list is a 304 without a database query', async () => {
  await createRecord(staff, 'businesses');
  const { headers } = await server.visitor.get('/api/businesses');
  const logQuery = vi.spyOn(server.context.database.manager.dataSource.logger, 'logQuery');
  onTestFinished(() => logQuery.mockRestore());

  await server.visitor.get('/api/businesses').set('If-None-Match', headers.etag).expect(304);

  expect(logQuery).not.toHaveBeenCalled();
});

test.each(['br', 'gzip'])('a list is sent as %s to a client that accepts it', async (encoding) => {
  const { headers } = await server.visitor.get('/api/businesses').set('Accept-Encoding', encoding);

  expect(headers['content-encoding']).toBe(encoding);
});

test('a cached offer disappears at the village’s midnight', async () => {
  const business = await createRecord(staff, 'businesses');
  await createRecord(staff, 'offers', { business_id: business.id, valid_to: '2027-03-10' });
  server.clock.setTime('2027-03-10T23:59:59+11:00');
  expect(await fetchList('offers')).toHaveLength(1);

  server.clock.advanceTime(1_000);

  expect(await fetchList('offers')).toEqual([]);
});

test('a cached offer disappears when its business is deactivated', async () => {
  const business = await createRecord(staff, 'businesses');
  await createRecord(staff, 'offers', { business_id: business.id });
  expect(await fetchList('offers')).toHaveLength(1);

  await staff.patch(`/api/staff/businesses/${business.id}`).send({ active: false }).expect(200);

  expect(await fetchList('offers')).toEqual([]);
});

test('a cached event disappears when it ends', async () => {
  await createRecord(staff, 'events', {
    starts_at: '2027-03-10T09:00+11:00',
    ends_at: '2027-03-10T11:00+11:00',
  });
  expect(await fetchList('events')).toHaveLength(1);

  server.clock.advanceTime(HOUR_MS);

  expect(await fetchList('events')).toEqual([]);
});

test('a cached collection date disappears when its last slot is taken', async () => {
  const date = await createRecord(staff, 'collection-dates', { slots: 1 });
  expect(await fetchList('collection-dates')).toHaveLength(1);

  await createBooking(await server.signInResident(), date);

  expect(await fetchList('collection-dates')).toEqual([]);
});

test('a notice appears when its period starts', async () => {
  await createRecord(staff, 'notices', { starts_at: '2027-03-10T11:00+11:00' });
  expect(await fetchList('notices')).toEqual([]);

  server.clock.advanceTime(HOUR_MS);

  expect(await fetchList('notices')).toHaveLength(1);
});

test('an edit reaches the cache of another server', async () => {
  const secondServer = await startTestServer(server.context.settings.DATABASE_URL);
  onTestFinished(secondServer.stop);
  expect(await fetchList('grounds', secondServer)).toEqual([]);

  await createRecord(staff, 'grounds');

  await expect.poll(() => fetchList('grounds', secondServer), { timeout: 10_000 }).toHaveLength(1);
});

test('an edit made while the listener is disconnected is shown', async () => {
  await fetchList('grounds');
  await server.runSql(`SELECT pg_terminate_backend(pid, 5000) FROM ${LISTENER_SESSIONS}`);

  await createRecord(staff, 'grounds');

  expect(await fetchList('grounds')).toHaveLength(1);
});

test('an edit made after the listener reconnects is shown', async () => {
  await server.runSql(`SELECT pg_terminate_backend(pid, 5000) FROM ${LISTENER_SESSIONS}`);
  await expect
    .poll(() => server.runSql(`SELECT pid FROM ${LISTENER_SESSIONS}`), { timeout: 10_000 })
    .toHaveLength(1);
  await fetchList('grounds');

  await createRecord(staff, 'grounds');

  expect(await fetchList('grounds')).toHaveLength(1);
});
