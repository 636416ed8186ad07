import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBooking } from '../../server/test/support/bookings';
import { sendImport } from '../../server/test/support/import-files';
import { postReadings } from '../../server/test/support/parking';
import { PHOTO } from '../../server/test/support/photo';
import { createRecord, RECORD_DEFAULTS } from '../../server/test/support/records';
import { setUpTestServer } from '../../server/test/support/test-server';
import { prepareCall, ROUTE_CASES, sendCall } from '../support/route-cases';
import { createUniqueRecord } from '../support/route-cases/setup';

const SERVICES_CSV = 'Name,Category\nCommunity bus,Transport';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signInStaff();
});

function listOptionalParameters({ route }) {
  return Object.entries(route.query?.entries ?? {})
    .filter(([name, { type }]) => type === 'optional' && name !== 'dry_run')
    .map(([name]) => name);
}

describe('requests as scripts write them', () => {
  test.each(ROUTE_CASES.filter((routeCase) => listOptionalParameters(routeCase).length > 0))(
    '$name ignores blank query parameters',
    async (routeCase) => {
      const { caller, input } = await prepareCall(server, routeCase);
      const query = Object.fromEntries(listOptionalParameters(routeCase).map((name) => [name, '']));

      expect((await sendCall(caller, routeCase.route, { ...input, query })).status).toBe(200);
    },
  );

  test.each(LIST_NAMES)('a record of %s can be read and sent back whole', async (listName) => {
    await createUniqueRecord({ server, staff }, listName);
    const [record] = (await staff.get(`/api/staff/${listName}`)).body;

    const { body } = await staff.patch(`/api/staff/${listName}/${record.id}`).send(record);

    expect(body).toEqual({ ...record, version: 2 });
  });

  test.each([null, 5])(
    'a car park read with the count %s and sent back keeps a newer reading',
    async (free_spaces) => {
      const carPark = await createRecord(staff, 'car-parks', { external_id: 'plaza', free_spaces });
      server.clock.advanceTime(1000);
      await postReadings(server, [{ external_id: 'plaza', free_spaces: 80 }]);

      const { body } = await staff.patch(`/api/staff/car-parks/${carPark.id}`).send(carPark);

      expect(body.free_spaces).toBe(80);
    },
  );

  test('a profile can be read and sent back whole', async () => {
    expect((await staff.patch('/api/me').send(staff.profile)).body).toEqual(staff.profile);
  });

  test('JSON is read under curl’s default content type', async () => {
    const { body } = await staff.patch('/api/me').type('form').send('{"ground_alerts": true}');

    expect(body.ground_alerts).toBe(true);
  });

  test.each([
    ['as a multipart field', { dry_run: 'true' }, 200],
    ['without a value', { query: { dry_run: '' } }, 422],
  ])('dry_run %s imports nothing', async (_description, options, expectedStatus) => {
    await sendImport(staff, 'services', SERVICES_CSV, options).expect(expectedStatus);

    expect((await staff.get('/api/staff/services')).body).toEqual([]);
  });
});

describe('an error names its cause', () => {
  test('missing fields', async () => {
    expect((await staff.post('/api/staff/services').send({})).body.message).toContain('name and category');
  });

  test('a timestamp without an offset', async () => {
    const event = { ...RECORD_DEFAULTS.events, starts_at: '2098-01-01T10:00' };

    expect((await staff.post('/api/staff/events').send(event)).body.fields.starts_at).toContain('UTC offset');
  });

  test('a date in another format', async () => {
    const { body } = await staff.post('/api/staff/collection-dates').send({ date: '20/03/2027', slots: 5 });

    expect(body.fields.date).toContain('written like');
  });

  test('an unknown filter value', async () => {
    expect((await staff.get('/api/staff/reports?status=new')).body.fields.status).toContain('"submitted"');
  });

  test('an item that is not on the council’s list', async () => {
    const booking = buildBooking(await createRecord(staff, 'collection-dates'), { items: ['sofa'] });

    expect((await staff.post('/api/bookings').send(booking)).body.message).toMatch(/sofa.*Furniture/);
  });

  test('a file in the wrong part', async () => {
    const { body } = await staff.post('/api/staff/pictures').attach('image', PHOTO, 'shop.jpg');

    expect(body.message).toContain('part named file');
  });
});
