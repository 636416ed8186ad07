import { addDays, toTimestamp } from '@fingerpost/domain/time/calendar';
import { beforeEach, expect, test } from 'vitest';
import { pruneParkingHistory } from '../../src/services/parking/history';
import { postReadings } from '../support/parking';
import { createRecord } from '../support/records';
import { setUpTestServer, TEST_SETTINGS } from '../support/test-server';

// A Wednesday. Daylight saving time ended ten days earlier.
const TODAY = '2027-04-14';
const DAYTIME_HOURS = [10, 11, 12, 13, 14, 15];

const server = await setUpTestServer();

const getTimestamp = (daysAgo, time) =>
  toTimestamp(addDays(TODAY, -daysAgo), time, TEST_SETTINGS.VILLAGE_TIME_ZONE);
const getPatterns = async () => (await server.visitor.get('/api/parking-patterns')).body;

function postHistory(daysAgoList, { hours = DAYTIME_HOURS, minute = 10, ...values } = {}) {
  const readings = daysAgoList.flatMap((daysAgo) =>
    hours.map((hour) => ({
      external_id: 'plaza',
      free_spaces: hour,
      reported_at: getTimestamp(daysAgo, `${hour}:${minute}`),
      ...values,
    })),
  );
  return postReadings(server, readings).expect(200);
}

beforeEach(async () => {
  server.clock.setTime(getTimestamp(0, '09:00'));
  await createRecord(await server.signInStaff(), 'car-parks', { external_id: 'plaza' });
});

test('a pattern follows the village’s hours across a clock change', async () => {
  await postHistory([7, 14, 21]);
  const expectedHours = Array.from({ length: 24 }, (_, hour) => (DAYTIME_HOURS.includes(hour) ? hour : null));
  expect(await getPatterns()).toMatchObject([{ weekday: 3, free_spaces_by_hour: expectedHours }]);
});

test('one unusual day does not move the usual count', async () => {
  await postHistory([7, 14], { free_spaces: 100 });
  await postHistory([56], { free_spaces: 0 });
  expect((await getPatterns())[0].free_spaces_by_hour[12]).toBe(100);
});

test('a repeated reading counts once in its hour’s mean', async () => {
  await postHistory([7, 14, 21], { free_spaces: 100 });
  await postHistory([7, 14, 21], { free_spaces: 100 });
  await postHistory([7, 14, 21], { free_spaces: 40, minute: 30 });
  expect((await getPatterns())[0].free_spaces_by_hour[12]).toBe(70);
});

test.each([
  ['two weeks', [7, 14], {}],
  ['other weekdays', [1, 8, 15], {}],
  ['a third day that is nine weeks old', [7, 14, 63], {}],
  ['five hours of the day', [7, 14, 21], { hours: DAYTIME_HOURS.slice(1) }],
  ['a closed car park', [7, 14, 21], { closed: true }],
])('readings from %s give no pattern', async (_description, daysAgoList, options) => {
  await postHistory(daysAgoList, options);
  expect(await getPatterns()).toEqual([]);
});

test('pruning keeps eight weeks of history', async () => {
  await postHistory([56, 57]);
  await pruneParkingHistory(server.context);
  expect(await server.runSql('SELECT DISTINCT date FROM parking_hours')).toEqual([
    { date: addDays(TODAY, -56) },
  ]);
});

test('pruning removes an id that has not been seen for eight weeks', async () => {
  await postReadings(server, [{ external_id: 'current', free_spaces: 1 }]);
  server.clock.setTime(getTimestamp(57, '09:00'));
  await postReadings(server, [{ external_id: 'retired', free_spaces: 1 }]);
  server.clock.setTime(getTimestamp(0, '09:00'));

  await pruneParkingHistory(server.context);

  expect(await server.runSql('SELECT external_id FROM parking_sources')).toEqual([
    { external_id: 'current' },
  ]);
});
