import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let staff;
let event;

// Sydney's clocks go back on 4 April 2027.
beforeEach(async () => {
  staff = await server.signInStaff();
  event = await createRecord(staff, 'events', {
    starts_at: '2027-03-27T09:00+11:00',
    ends_at: '2027-03-27T13:00+11:00',
    venue: 'Plaza',
    published: false,
  });
});

function sendRepeat(until, client = staff, id = event.id) {
  return client.post(`/api/staff/events/${id}/repeat`).send({ until });
}

test('repeats keep their wall-clock times across a clock change', async () => {
  const { body } = await sendRepeat('2027-04-10').expect(200);

  expect(body).toMatchObject([
    { starts_at: '2027-04-02T22:00:00.000Z', ends_at: '2027-04-03T02:00:00.000Z' },
    { starts_at: '2027-04-09T23:00:00.000Z', ends_at: '2027-04-10T03:00:00.000Z' },
  ]);
});

test('a repeat copies the other fields', async () => {
  const { body } = await sendRepeat('2027-04-03');

  expect(body).toMatchObject([{ title: event.title, venue: 'Plaza', published: false, version: 1 }]);
});

test('concurrent repeats add each week once', async () => {
  const colleague = await server.signInStaff('colleague@village.example');

  await Promise.all([staff, staff, colleague].map((client) => sendRepeat('2027-04-17', client).expect(200)));

  expect((await staff.get('/api/staff/events')).body).toHaveLength(4);
});

test('extending a series adds only the new weeks', async () => {
  await sendRepeat('2027-04-10');

  const { body } = await sendRepeat('2027-04-17');

  expect(body).toMatchObject([{ starts_at: '2027-04-16T23:00:00.000Z' }]);
});

test('weeks in the past are not added', async () => {
  const pastEvent = await createRecord(staff, 'events', {
    starts_at: '2026-01-03T09:00+11:00',
    ends_at: '2026-01-03T10:00+11:00',
  });

  const { body } = await sendRepeat('2027-03-13', staff, pastEvent.id);

  expect(body).toMatchObject([{ starts_at: '2027-03-12T22:00:00.000Z' }]);
});

test('52 weeks are accepted', async () => {
  expect((await sendRepeat('2028-03-31')).body).toHaveLength(52);
});

test.each([
  ['2027-04-02', 'Choose Saturday 3 April 2027 or later.'],
  ['2028-04-01', 'An event can be repeated for at most 52 weeks at a time.'],
])('until %s is refused', async (until, expectedMessage) => {
  const { body } = await sendRepeat(until).expect(422);

  expect(body.fields).toEqual({ until: expectedMessage });
});

test('an unknown event is a 404', async () => {
  await sendRepeat('2027-04-10', staff, randomUUID()).expect(404);
});

test('a retried repeat writes one activity entry', async () => {
  await sendRepeat('2027-04-10');
  await sendRepeat('2027-04-10');

  expect(await server.runSql(`SELECT summary FROM activity_entries WHERE summary LIKE 'Repeated%'`)).toEqual([
    { summary: 'Repeated the event “Night market” for 2 weeks' },
  ]);
});
