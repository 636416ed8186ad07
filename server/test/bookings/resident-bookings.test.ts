import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { queueDueReminders } from '../../src/services/bookings/reminders';
import { buildBooking, createBooking, getBookedCount } from '../support/bookings';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let staff, resident, saturday;

const createDate = (date, slots = 10) => createRecord(staff, 'collection-dates', { date, slots });
const postBooking = (client, date, values) => client.post('/api/bookings').send(buildBooking(date, values));
const countCreated = (responses) => responses.filter(({ status }) => status === 201).length;
const signInResidents = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => server.signInResident(`r${index}@village.example`)),
  );

beforeEach(async () => {
  [staff, resident] = await Promise.all([server.signInStaff(), server.signInResident()]);
  saturday = await createDate('2027-03-20');
});

describe('booking', () => {
  test('a new booking is requested, and is listed for its owner alone', async () => {
    const neighbor = await server.signInResident('neighbor@village.example');

    const booking = await createBooking(resident, saturday);

    expect(booking).toMatchObject({ status: 'requested', collection_date: '2027-03-20' });
    expect((await resident.get('/api/bookings')).body).toEqual([booking]);
    expect((await neighbor.get('/api/bookings')).body).toEqual([]);
  });

  test('the receipt gives the reference, the date and the instructions', async () => {
    const { reference } = await createBooking(resident, saturday);
    await server.runJobs();

    expect(server.mail).toMatchObject([
      {
        subject: expect.stringContaining(reference),
        text: expect.stringMatching(/Saturday 20 March.*kerb/s),
      },
    ]);
  });

  test.each([
    ['volume_m3', 0],
    ['volume_m3', 4],
    ['address', '  '],
    ['items', []],
    ['items', ['Asbestos']],
  ])('%s of %j is refused by its field', async (field, value) => {
    const response = await postBooking(resident, saturday, { [field]: value });

    expect([response.status, Object.keys(response.body.fields)]).toEqual([422, [field]]);
  });

  test.each([
    ['2027-03-18T23:59:00+11:00', 201],
    ['2027-03-19T00:00:00+11:00', 409],
  ])('booking 20 March at %s returns %i', async (time, expectedStatus) => {
    server.clock.setTime(time);

    expect((await postBooking(resident, saturday)).status).toBe(expectedStatus);
  });

  test('a retry returns the first booking, even after it took the last slot', async () => {
    const date = await createDate('2027-03-27', 1);
    const values = { id: randomUUID() };

    const [first, second] = await Promise.all([1, 2].map(() => createBooking(resident, date, values)));
    await server.runJobs();

    expect(second).toEqual(first);
    expect(server.mail).toHaveLength(1);
  });

  test('an id reused with other content is refused', async () => {
    const { id } = await createBooking(resident, saturday);

    expect((await postBooking(resident, saturday, { id, volume_m3: 3 })).body.code).toBe('id_in_use');
  });

  test('of several residents who send one id at once, the first gets it', async () => {
    const values = { id: randomUUID() };
    const residents = await signInResidents(4);

    const responses = await Promise.all(residents.map((client) => postBooking(client, saturday, values)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });
});

describe('cancelling', () => {
  test('a repeated cancellation frees one slot', async () => {
    const { id } = await createBooking(resident, saturday);
    await createBooking(resident, saturday);

    const responses = await Promise.all([1, 2].map(() => resident.post(`/api/bookings/${id}/cancel`)));

    expect(responses.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
    expect(await getBookedCount(staff, saturday)).toBe(1);
  });

  test.each([
    ['2027-03-19T23:59:00+11:00', 200],
    ['2027-03-20T00:00:00+11:00', 409],
  ])('cancelling 20 March at %s returns %i', async (time, expectedStatus) => {
    const { id } = await createBooking(resident, saturday);
    server.clock.setTime(time);

    expect((await resident.post(`/api/bookings/${id}/cancel`)).status).toBe(expectedStatus);
  });

  test("another person's booking is not found", async () => {
    const { id } = await createBooking(resident, saturday);

    expect((await staff.post(`/api/bookings/${id}/cancel`)).status).toBe(404);
  });
});

describe('concurrency', () => {
  test('200 concurrent bookings for 10 slots give 10 bookings and 10 receipts', async () => {
    const residents = await signInResidents(200);

    const responses = await Promise.all(residents.map((client) => postBooking(client, saturday)));
    await server.runJobs();

    expect(countCreated(responses)).toBe(10);
    expect(responses.filter(({ body }) => body.code === 'date_full')).toHaveLength(190);
    expect(await getBookedCount(staff, saturday)).toBe(10);
    expect(server.mail).toHaveLength(10);
  });

  test("one resident's 10 concurrent bookings give 2", async () => {
    const responses = await Promise.all(Array.from({ length: 10 }, () => postBooking(resident, saturday)));

    expect(countCreated(responses)).toBe(2);
    expect(responses.filter(({ body }) => body.code === 'booking_limit')).toHaveLength(8);
  });

  test('booked counts stay exact under concurrent moves, cancellations and account deletions', async () => {
    const dates = [await createDate('2027-04-03', 40), await createDate('2027-04-10', 40)];
    const officers = await Promise.all(
      [0, 1, 2].map((index) => server.signInStaff(`s${index}@village.example`)),
    );
    const residents = await signInResidents(12);
    const bookings = await Promise.all(
      residents.map((client, index) => createBooking(client, dates[index % 2])),
    );

    const requests = bookings.flatMap(({ id }, index) => {
      const otherDate = dates[(index + 1) % 2];
      return [
        officers[index % 3]
          .post(`/api/staff/bookings/${id}/reschedule`)
          .send({ collection_date_id: otherDate.id }),
        postBooking(residents[index], otherDate),
        [
          () => residents[index].post(`/api/bookings/${id}/cancel`),
          () => residents[index].delete('/api/me'),
          () =>
            staff
              .post(`/api/staff/collection-dates/${dates[index % 2].id}/move`)
              .send({ collection_date_id: otherDate.id, raise_slots: true }),
        ][index % 3](),
      ];
    });
    const responses = await Promise.all(requests);

    const counts = await server.runSql(
      `SELECT booked, (SELECT count(*) FROM bookings WHERE collection_date_id = dates.id AND status <> 'cancelled') AS actual
       FROM collection_dates AS dates`,
    );
    expect(responses.filter(({ status }) => status >= 500)).toHaveLength(0);
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(4);
    expect(counts.map(({ booked }) => booked)).toEqual(counts.map(({ actual }) => actual));
  });
});

describe('reminders', () => {
  /** Runs the job on two servers at once at each time, and returns the running total of reminders. */
  async function countRemindersAt(...times) {
    const counts = [];
    for (const time of times) {
      server.clock.setTime(`${time}:00+11:00`);
      await Promise.all([1, 2].map(() => queueDueReminders(server.context)));
      await server.runJobs();
      counts.push(server.mail.filter(({ subject }) => subject.startsWith('Reminder')).length);
    }
    return counts;
  }

  test('one reminder goes out, in the daytime two days before', async () => {
    await createBooking(resident, saturday);

    const counts = await countRemindersAt(
      '2027-03-17T12:00',
      '2027-03-18T08:55',
      '2027-03-18T09:00',
      '2027-03-19T09:00',
    );

    expect(counts).toEqual([0, 0, 1, 1]);
  });

  test('a reminder that missed the daytime waits for the next morning', async () => {
    await createBooking(resident, saturday);

    expect(await countRemindersAt('2027-03-18T18:00', '2027-03-19T09:00')).toEqual([0, 1]);
  });

  test('a rescheduled booking is reminded of its current date only', async () => {
    const { id } = await createBooking(resident, saturday);
    const laterDate = await createDate('2027-03-27');
    await staff.post(`/api/staff/bookings/${id}/reschedule`).send({ collection_date_id: laterDate.id });

    expect(await countRemindersAt('2027-03-18T10:00', '2027-03-25T10:00')).toEqual([0, 1]);
  });

  test('a cancelled booking gets no reminder', async () => {
    const { id } = await createBooking(resident, saturday);
    await resident.post(`/api/bookings/${id}/cancel`);

    expect(await countRemindersAt('2027-03-18T10:00')).toEqual([0]);
  });
});
