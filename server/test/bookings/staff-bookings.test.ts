import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBooking, createBooking, getBookedCount } from '../support/bookings';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const PHONE_CALLER = { name: 'Joan Park', phone: '02 5550 1234' };

const server = await setUpTestServer();
let staff, resident, saturday, booking;

const createDate = (date, slots = 10) => createRecord(staff, 'collection-dates', { date, slots });
const changeBooking = (action, body, { id } = booking) =>
  staff.post(`/api/staff/bookings/${id}/${action}`).send(body);
const changeDate = (action, body) =>
  staff.post(`/api/staff/collection-dates/${saturday.id}/${action}`).send(body);
const lodgeBooking = (caller, values, date = saturday) =>
  staff.post('/api/staff/bookings').send({ caller, ...buildBooking(date, values) });
const listBookings = async (query) => (await staff.get('/api/staff/bookings').query(query)).body.items;
const listPhoneCalls = () => server.runSql('SELECT booking_id, message FROM phone_calls');

/** Returns the subjects of the mail sent so far, receipts excepted. */
async function listUpdateSubjects() {
  await server.runJobs();
  return server.mail.map(({ subject }) => subject).filter((subject) => !subject.startsWith('We have'));
}

function insertCancelledBookings(count) {
  return server.runSql(
    `INSERT INTO bookings (address, collection_date_id, items, volume_m3, status, created_at)
     SELECT number || ' Long Road', $1, '{Furniture}', 1, 'cancelled', now() FROM generate_series(1, $2) AS number`,
    [saturday.id, count],
  );
}

beforeEach(async () => {
  [staff, resident] = await Promise.all([server.signInStaff(), server.signInResident()]);
  saturday = await createDate('2027-03-20');
  booking = await createBooking(resident, saturday);
});

describe('status changes', () => {
  test('a repeated confirmation sends one email and one push', async () => {
    await resident.patch('/api/me').send({ push_token: 'ios:resident' });

    await changeBooking('confirm');
    const retry = await changeBooking('confirm');

    expect(retry.body.status).toBe('confirmed');
    expect(await listUpdateSubjects()).toEqual([`Your cleanup ${booking.reference} is confirmed`]);
    expect(server.pushes).toMatchObject([{ token: 'ios:resident', path: `/bookings/${booking.id}` }]);
  });

  test('a confirmed booking can be collected from its date', async () => {
    await changeBooking('confirm');
    expect((await changeBooking('collect')).body.code).toBe('not_due');

    server.clock.setTime('2027-03-20T00:00:00+11:00');

    expect((await changeBooking('collect')).body.status).toBe('collected');
  });

  test('staff cancel on the day, which frees the slot and gives the resident the reason', async () => {
    server.clock.setTime('2027-03-20T09:00:00+11:00');

    await changeBooking('cancel', { reason: 'The pile holds <b>asbestos</b>.' });
    await server.runJobs();

    expect(await getBookedCount(staff, saturday)).toBe(0);
    expect(server.mail.at(-1).text).toContain('The pile holds <b>asbestos</b>.');
  });

  test('a blank reason is refused', async () => {
    expect((await changeBooking('cancel', { reason: ' ' })).body.fields).toHaveProperty('reason');
  });

  test('a cancellation with no body tells the resident whom to ask', async () => {
    await changeBooking('cancel').expect(200);
    await server.runJobs();

    expect(server.mail.at(-1).text).toContain('contact the council');
  });

  test('confirm all changes only the requested bookings of its date', async () => {
    await changeBooking('cancel', { reason: 'Duplicate' });
    const requested = await createBooking(resident, saturday);
    await createBooking(resident, await createDate('2027-03-27'));

    expect((await changeDate('confirm')).body).toEqual({ confirmed_count: 1 });
    expect(await listBookings({ status: 'confirmed' })).toMatchObject([{ id: requested.id }]);
  });

  test('the activity log names the reference and not the resident', async () => {
    await changeBooking('cancel', { reason: 'Joan asked' });

    expect(
      await server.runSql(`SELECT summary FROM activity_entries WHERE subject_type = 'bookings'`),
    ).toEqual([{ summary: `Marked cleanup ${booking.reference} as cancelled` }]);
  });
});

describe('rescheduling', () => {
  test('a repeated reschedule moves one slot and tells the resident once', async () => {
    const target = await createDate('2027-03-27', 1);

    await changeBooking('reschedule', { collection_date_id: target.id });
    await changeBooking('reschedule', { collection_date_id: target.id }).expect(200);

    expect([await getBookedCount(staff, saturday), await getBookedCount(staff, target)]).toEqual([0, 1]);
    expect(await listUpdateSubjects()).toEqual([expect.stringContaining('moved to Saturday 27 March')]);
  });

  test.each([
    ['2027-03-27', 0, 'date_full'],
    ['2027-03-10', 5, 'date_unavailable'],
  ])('a move to %s with %i slots is refused as %s', async (date, slots, expectedCode) => {
    const target = await createDate(date, slots);

    expect((await changeBooking('reschedule', { collection_date_id: target.id })).body.code).toBe(
      expectedCode,
    );
  });

  test('a move cannot put a third open booking into 12 months', async () => {
    await createBooking(resident, saturday);
    const third = await createBooking(resident, await createDate('2028-03-20'));

    const response = await changeBooking('reschedule', { collection_date_id: saturday.id }, third);

    expect(response.body.code).toBe('booking_limit');
  });
});

describe('moving a date', () => {
  let target;
  beforeEach(async () => {
    await lodgeBooking(PHONE_CALLER);
    target = await createDate('2027-03-27', 1);
  });

  test('nothing moves when the new date is short of slots', async () => {
    const response = await changeDate('move', { collection_date_id: target.id });

    expect(response.body.message).toBe('Saturday 27 March needs 1 more slot, so nothing was moved.');
    expect(await listBookings({ collection_date_id: saturday.id })).toHaveLength(2);
    expect(await listUpdateSubjects()).toEqual([]);
  });

  test('raising the slots moves every open booking and closes the old date', async () => {
    await changeDate('move', { collection_date_id: target.id, raise_slots: true });

    expect((await staff.get('/api/staff/collection-loads')).body).toMatchObject([
      { date: '2027-03-20', slots: 0, booked: 0, open_count: 0 },
      { date: '2027-03-27', slots: 2, booked: 2, open_count: 2, requested_count: 2, open_volume_m3: 2 },
    ]);
  });

  test('a repeated move emails the resident once and lists the caller to phone once', async () => {
    const move = { collection_date_id: target.id, raise_slots: true };

    await changeDate('move', move);
    await changeDate('move', move).expect(200, { moved_count: 0 });

    expect(await listUpdateSubjects()).toHaveLength(1);
    expect(await listPhoneCalls()).toMatchObject([{ message: expect.stringContaining('Saturday 27 March') }]);
  });
});

describe('lodging', () => {
  test('a booking lodged with an email address belongs to that resident', async () => {
    const { body } = await lodgeBooking({ email: ' Resident@Village.example' });

    expect(body).toMatchObject({ user_id: resident.profile.id, caller_name: null });
  });

  test('the yearly limit applies to a lodged booking', async () => {
    await createBooking(resident, saturday);

    expect((await lodgeBooking({ email: resident.profile.email })).body.code).toBe('booking_limit');
  });

  test('a retry for a caller without email takes one slot', async () => {
    const values = { id: randomUUID() };

    await lodgeBooking(PHONE_CALLER, values);
    await lodgeBooking(PHONE_CALLER, values).expect(201);

    expect(await getBookedCount(staff, saturday)).toBe(2);
  });
});

describe('the third-in-12-months flag', () => {
  test('flags only the third for an address, however it is spelled', async () => {
    await lodgeBooking({ email: 'a@village.example' }, { address: '12 wattle st.' });
    await lodgeBooking({ email: 'b@village.example' }, { address: '12 Wattle St, Wattle Cove NSW 2066' });

    expect((await listBookings()).map((item) => item.is_third_for_address)).toEqual([true, false, false]);
  });

  test.each([
    ['collected', '2028-03-19', true],
    ['collected', '2028-03-20', false],
    ['cancelled', '2028-03-19', false],
  ])('after two %s on 20 March 2027, the flag for %s is %s', async (status, date, expectedFlag) => {
    await createBooking(resident, saturday, { address: '1 Ferry Road' });
    await server.runSql('UPDATE bookings SET status = $1', [status]);

    await createBooking(resident, await createDate(date), { address: '2 Hill Street' });

    expect((await listBookings())[0].is_third_for_resident).toBe(expectedFlag);
  });
});

describe('the list and its export', () => {
  test('a reference is found with or without its prefix', async () => {
    await createBooking(resident, saturday);
    const number = booking.reference.slice(2);

    for (const q of [booking.reference, `c ${number}`, number]) {
      expect(await listBookings({ q })).toMatchObject([{ id: booking.id }]);
    }
  });

  test.each([
    ['oconnell', 1],
    ["5 O'Connell Road", 1],
    ['%', 0],
  ])('searching for %s finds %i', async (q, expectedCount) => {
    await createBooking(resident, saturday, { address: '5 O’Connell Rd' });

    expect(await listBookings({ q })).toHaveLength(expectedCount);
  });

  test('the status booked omits cancelled bookings', async () => {
    await insertCancelledBookings(1);

    expect(await listBookings({ status: 'booked' })).toMatchObject([{ id: booking.id }]);
  });

  test('the export holds each filtered booking once, across batches', async () => {
    await insertCancelledBookings(10_100);

    const response = await staff.get('/api/staff/bookings.csv?status=cancelled&from=2027-03-01');

    const references = Papa.parse(response.text.trim(), { header: true }).data.map((row) => row.Reference);
    expect([references.length, new Set(references).size]).toEqual([10_100, 10_100]);
    expect(response.headers['content-disposition']).toContain('bookings-2027-03-01-to-2027-03-20.csv');
  });

  test('a formula in an address is exported as text', async () => {
    await createBooking(resident, saturday, { address: '=1+1' });

    const { text } = await staff.get('/api/staff/bookings.csv');

    expect(Papa.parse(text, { header: true }).data[0].Address).toBe("'=1+1");
  });
});

describe('collection dates and options', () => {
  test.each([{ date: '2027-03-21' }, { slots: 0 }])('a date with a booking refuses %j', async (values) => {
    const response = await staff.patch(`/api/staff/collection-dates/${saturday.id}`).send(values);

    expect([response.status, Object.keys(response.body.fields)]).toEqual([409, Object.keys(values)]);
  });

  test('a date cannot be deleted while a cancelled booking names it', async () => {
    await resident.post(`/api/bookings/${booking.id}/cancel`);

    expect((await staff.delete(`/api/staff/collection-dates/${saturday.id}`)).status).toBe(409);
  });

  test('a weekly run skips the dates that exist', async () => {
    const { body } = await staff
      .post('/api/staff/collection-dates/weekly')
      .send({ date: '2027-03-13', slots: 4, week_count: 3 });

    expect(body.map(({ date }) => date)).toEqual(['2027-03-13', '2027-03-27']);
  });

  test('edited options reach residents', async () => {
    const options = {
      cleanup_items: ['Carpet'],
      cleanup_exclusions: 'Glass.',
      cleanup_instructions: 'By 6 am.',
    };

    await staff.patch('/api/staff/cleanup-options').send(options);

    expect((await server.visitor.get('/api/village')).body).toMatchObject(options);
  });
});
