import { randomUUID } from 'node:crypto';
import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { beforeEach, describe, expect, test } from 'vitest';
import { createRecord, RECORD_DEFAULTS } from '../support/records';
import { setUpTestServer, START_TIME } from '../support/test-server';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signInStaff();
});

async function createListing(listName, values) {
  const business = listName === 'offers' ? await createRecord(staff, 'businesses') : undefined;
  return createRecord(staff, listName, { business_id: business?.id, ...values });
}

const sendCreate = (listName, values) =>
  staff.post(`/api/staff/${listName}`).send({ ...RECORD_DEFAULTS[listName], ...values });
const sendUpdate = (listName, { id }, values, client = staff) =>
  client.patch(`/api/staff/${listName}/${id}`).send(values);
const fetchStaffList = async (listName) => (await staff.get(`/api/staff/${listName}`).expect(200)).body;
const fetchPublicList = async (listName) => (await server.visitor.get(`/api/${listName}`).expect(200)).body;

describe.each(LIST_NAMES)('%s', (listName) => {
  test('a created record reads back the same, alone and in the list', async () => {
    const record = await createListing(listName);

    await staff.get(`/api/staff/${listName}/${record.id}`).expect(200, record);
    expect(await fetchStaffList(listName)).toEqual([record]);
  });

  test('a deleted record leaves the list', async () => {
    const { id } = await createListing(listName);

    await staff.delete(`/api/staff/${listName}/${id}`).expect(204);

    expect(await fetchStaffList(listName)).toEqual([]);
  });
});

describe('creating', () => {
  test('each missing required field is named', async () => {
    const { body } = await staff.post('/api/staff/businesses').send({ name: '  ' }).expect(422);

    expect(Object.keys(body.fields)).toEqual(['name', 'category', 'address']);
  });

  test('a retry with the same id adds one record', async () => {
    const id = randomUUID();

    await Promise.all([
      sendCreate('businesses', { id }).expect(201),
      sendCreate('businesses', { id }).expect(201),
    ]);

    expect(await fetchStaffList('businesses')).toMatchObject([{ id }]);
  });

  test('a used id with other content is a conflict', async () => {
    const { id } = await createListing('businesses');

    await sendCreate('businesses', { id, name: 'Another shop' }).expect(409);
  });

  test('a website without a scheme is stored with https', async () => {
    const business = await createListing('businesses', { website: 'bakery.example/menu' });

    expect(business.website).toBe('https://bakery.example/menu');
  });

  test.each([
    ['businesses', { website: 'javascript:alert(1)' }, 'website'],
    ['businesses', { photo_url: 'https://other.example/photo.jpg' }, 'photo_url'],
    ['businesses', { lng: null }, 'lat'],
    ['events', { ends_at: RECORD_DEFAULTS.events.starts_at }, 'ends_at'],
    ['notices', { ends_at: '2019-01-01T00:00Z' }, 'ends_at'],
    ['offers', { business_id: '00000000-0000-4000-8000-000000000000' }, 'business_id'],
    ['reply-templates', { status: 'submitted' }, 'status'],
  ])('%s rejects %j', async (listName, values, field) => {
    const { body } = await sendCreate(listName, values).expect(422);

    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe('updating', () => {
  test('fields that are not sent keep their values', async () => {
    const weekly_hours = {
      periods: [{ weekday: 5, opens: '18:00', closes: '02:00' }],
      closed_dates: ['2027-12-25'],
    };
    const business = await createListing('businesses', { active: false, description: 'Pies.', weekly_hours });

    await sendUpdate('businesses', business, { name: 'Pie Shop', version: 1 }).expect(200);

    expect(await fetchStaffList('businesses')).toEqual([{ ...business, name: 'Pie Shop', version: 2 }]);
  });

  test('blank text clears an optional field', async () => {
    const business = await createListing('businesses', { phone: '02 5550 0123' });

    const { body } = await sendUpdate('businesses', business, { phone: ' ' });

    expect(body.phone).toBeNull();
  });

  test('a cross-field rule is checked against the stored fields', async () => {
    const offer = await createListing('offers', { valid_from: '2027-03-10' });

    const { body } = await sendUpdate('offers', offer, { valid_to: '2027-03-09' }).expect(422);

    expect(body.fields).toEqual({ valid_to: 'The last day cannot be before the first.' });
  });

  test('a column that is not a described field cannot be set', async () => {
    const collectionDate = await createListing('collection-dates');

    await sendUpdate('collection-dates', collectionDate, { id: randomUUID(), booked: 5 }).expect(200);

    expect(await fetchStaffList('collection-dates')).toMatchObject([{ id: collectionDate.id, booked: 0 }]);
  });

  test('an outdated version is refused and changes nothing', async () => {
    const business = await createListing('businesses');
    await sendUpdate('businesses', business, { name: 'First edit', version: 1 });

    const { body } = await sendUpdate('businesses', business, { name: 'Second edit', version: 1 }).expect(
      409,
    );

    expect(body.code).toBe('version_conflict');
    expect(await fetchStaffList('businesses')).toMatchObject([{ name: 'First edit', version: 2 }]);
  });

  test('one of several concurrent saves of a version succeeds', async () => {
    const business = await createListing('businesses');
    const colleagues = await Promise.all(
      [1, 2, 3].map((index) => server.signInStaff(`staff${index}@village.example`)),
    );

    const responses = await Promise.all(
      colleagues.map((colleague) =>
        sendUpdate('businesses', business, { name: colleague.profile.email, version: 1 }, colleague),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });
});

test.each(['get', 'patch', 'delete'])('%s of an unknown record is a 404', async (method) => {
  await staff[method](`/api/staff/events/${randomUUID()}`).send({}).expect(404);
});

test('deleting a business deletes its offers only', async () => {
  const deletedOffer = await createListing('offers');
  const otherOffer = await createListing('offers');

  await staff.delete(`/api/staff/businesses/${deletedOffer.business_id}`).expect(204);

  expect(await fetchStaffList('offers')).toEqual([otherOffer]);
});

describe('visibility', () => {
  test.each([
    ['businesses', { active: false }],
    ['businesses', { lat: null, lng: null }],
    ['events', { published: false }],
    ['events', { starts_at: '2027-03-01T00:00Z', ends_at: START_TIME }],
    ['offers', { published: false }],
    ['offers', { valid_to: '2027-03-09' }],
    ['offers', { valid_from: '2027-03-11' }],
    ['notices', { ends_at: START_TIME }],
    ['notices', { starts_at: '2027-03-11T00:00Z' }],
  ])('%s with %j are listed for staff only', async (listName, values) => {
    await createListing(listName, values);

    expect(await fetchStaffList(listName)).toHaveLength(1);
    expect(await fetchPublicList(listName)).toEqual([]);
  });

  test.each([
    ['events', { starts_at: '2027-03-01T00:00Z' }],
    ['offers', { valid_from: '2027-03-10', valid_to: '2027-03-10' }],
    ['notices', { starts_at: START_TIME }],
  ])('%s with %j are public', async (listName, values) => {
    await createListing(listName, values);

    expect(await fetchPublicList(listName)).toHaveLength(1);
  });

  test('an offer is hidden while its business has no pin', async () => {
    const business = await createListing('businesses', { lat: null, lng: null });
    await createRecord(staff, 'offers', { business_id: business.id });

    expect(await fetchPublicList('offers')).toEqual([]);
  });

  test('reply templates have no public route', async () => {
    await server.visitor.get('/api/reply-templates').expect(404);
  });
});

describe('the activity log', () => {
  const fetchActivity = () =>
    server.runSql(
      `SELECT actor_id, subject_id, summary FROM activity_entries WHERE subject_type = 'businesses' ORDER BY id`,
    );

  test('records who added, edited and deleted a record', async () => {
    const business = await createListing('businesses');
    await sendUpdate('businesses', business, { name: business.name, lat: -33.8, phone: '02 5550 0123' });
    await staff.delete(`/api/staff/businesses/${business.id}`);

    const entry = { actor_id: staff.profile.id, subject_id: business.id };
    expect(await fetchActivity()).toEqual([
      { ...entry, summary: 'Added the business “Corner Bakery”' },
      { ...entry, summary: 'Edited the business “Corner Bakery” (pin and phone)' },
      { ...entry, summary: 'Deleted the business “Corner Bakery”' },
    ]);
  });

  test('omits a refused edit', async () => {
    const business = await createListing('businesses');

    await sendUpdate('businesses', business, { name: 'Pie Shop', version: 0 }).expect(409);

    expect(await fetchActivity()).toHaveLength(1);
  });
});
