import { randomUUID } from 'node:crypto';
import { getAllDayTimes } from '@fingerpost/domain/rules/event-schedule';
import ical from 'node-ical';
import { expect, test } from 'vitest';
import { createRecord } from '../support/records';
import { setUpTestServer, TEST_SETTINGS } from '../support/test-server';

const server = await setUpTestServer();

const CLEANUP_ENTRY = {
  id: randomUUID(),
  title: 'Household cleanup',
  venue: '1 Main Street',
  description: '',
  ...getAllDayTimes('2027-03-20', TEST_SETTINGS.VILLAGE_TIME_ZONE),
};

function parseEvents(calendarText) {
  return Object.values(ical.parseICS(calendarText)).filter(({ type }) => type === 'VEVENT');
}

async function createEvent(values) {
  return createRecord(await server.signInStaff(), 'events', values);
}

async function readFeed() {
  const response = await server.visitor
    .get('/api/events.ics')
    .expect(200)
    .expect('Content-Type', /^text\/calendar/);
  return response.text;
}

test('the feed gives an event its times, venue and link', async () => {
  const { id } = await createEvent({
    title: 'Jazz night',
    venue: 'Village Plaza',
    starts_at: '2027-03-12T18:00:00+11:00',
    ends_at: '2027-03-12T21:00:00+11:00',
  });

  expect(parseEvents(await readFeed())).toMatchObject([
    {
      uid: id,
      summary: 'Jazz night',
      location: 'Village Plaza',
      start: new Date('2027-03-12T07:00:00Z'),
      end: new Date('2027-03-12T10:00:00Z'),
      url: { val: `${TEST_SETTINGS.PUBLIC_URL}/events/${id}` },
    },
  ]);
});

test.each([
  ['2027-04-04', 'DTSTART;VALUE=DATE:20270404\r\nDTEND;VALUE=DATE:20270405'],
  ['2027-10-03', 'DTSTART;VALUE=DATE:20271003\r\nDTEND;VALUE=DATE:20271004'],
])('an all-day event keeps its date on the DST transition of %s', async (date, expectedLines) => {
  await createEvent(getAllDayTimes(date, TEST_SETTINGS.VILLAGE_TIME_ZONE));

  expect(await readFeed()).toContain(expectedLines);
});

test('the feed omits an unpublished event', async () => {
  await createEvent({ published: false });

  expect(parseEvents(await readFeed())).toEqual([]);
});

test('an event leaves the feed when it ends', async () => {
  const event = await createEvent({ starts_at: '2027-03-10T00:00:00Z', ends_at: '2027-03-10T01:00:00Z' });
  expect(parseEvents(await readFeed())).toHaveLength(1);

  server.clock.setTime(event.ends_at);

  expect(parseEvents(await readFeed())).toEqual([]);
});

test('an edit reaches the feed under the same UID with a higher sequence number', async () => {
  const { id } = await createEvent();
  const [original] = parseEvents(await readFeed());

  await (await server.signInStaff()).patch(`/api/staff/events/${id}`).send({ title: 'Renamed' }).expect(200);

  const [edited] = parseEvents(await readFeed());
  expect(edited).toMatchObject({ uid: original.uid, summary: 'Renamed' });
  expect(Number(edited.sequence)).toBeGreaterThan(Number(original.sequence));
});

test('markup and iCalendar syntax in an event stay text', async () => {
  const text = '<b>Fête</b>; a, b \\ 🎪\nEND:VEVENT\nBEGIN:VEVENT\nUID:other\nSUMMARY:Injected';
  const line = text.replaceAll('\n', ' ');
  await createEvent({ title: line, venue: line, description: text });

  expect(parseEvents(await readFeed())).toMatchObject([{ summary: line, location: line, description: text }]);
});

test('a calendar file holds the posted entry as a download', async () => {
  const response = await server.visitor.post('/api/calendar-files').send(CLEANUP_ENTRY).expect(200);

  expect(response.headers['content-disposition']).toBe('attachment; filename=event.ics');
  expect(response.text).toContain('DTSTART;VALUE=DATE:20270320\r\nDTEND;VALUE=DATE:20270321');
});

test('a calendar entry that ends before it starts is refused', async () => {
  const response = await server.visitor
    .post('/api/calendar-files')
    .send({ ...CLEANUP_ENTRY, ends_at: '2027-03-01T00:00:00Z' })
    .expect(422);

  expect(response.body.fields).toEqual({ ends_at: 'The end must be after the start.' });
});
