import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getParkingStatus } from '../src/rules/parking';
import { findBusiestHour } from '../src/rules/parking-patterns';
import { applyReading, checkReadingTime } from '../src/rules/parking-readings';

const NOW = new Date('2027-03-09T23:00:00Z');

const getPastTime = (seconds) => new Date(NOW.getTime() - seconds * 1000).toISOString();
const buildCarPark = (values) => ({
  capacity: 200,
  free_spaces: 50,
  reported_at: getPastTime(0),
  closed: false,
  feed_closed: false,
  ...values,
});

test.each([
  [60, 'green'],
  [59, 'amber'],
  [20, 'amber'],
  [19, 'red'],
  [0, 'red'],
])('%d free of 200 is %s', (freeSpaces, expected) => {
  expect(getParkingStatus(buildCarPark({ free_spaces: freeSpaces }), NOW).band).toBe(expected);
});

test.each([
  [{ reported_at: getPastTime(600) }, { state: 'fresh', band: 'amber', freeSpaces: 50 }],
  [{ reported_at: getPastTime(601) }, { state: 'stale', band: 'grey', freeSpaces: 50 }],
  [
    { free_spaces: 0, closed: true },
    { state: 'closed', band: 'grey' },
  ],
  [{ feed_closed: true }, { state: 'closed', band: 'grey' }],
  [
    { free_spaces: null, reported_at: null },
    { state: 'noReading', band: 'grey' },
  ],
])('%j has the status %j', (values, expected) => {
  expect(getParkingStatus(buildCarPark(values), NOW)).toEqual(expected);
});

test('a reading may be dated at most 5 minutes ahead', () => {
  expect(checkReadingTime(getPastTime(-300), NOW.toISOString())).toBeNull();
  expect(checkReadingTime(getPastTime(-301), NOW.toISOString()).message).toContain('5 minutes');
});

test('readings in any order leave the newest one, within the capacity', () => {
  const arbitrarySamples = fc.uniqueArray(
    fc.record({ age: fc.nat(100_000), count: fc.integer({ min: -50, max: 300 }), closed: fc.boolean() }),
    {
      minLength: 1,
      selector: ({ age }) => age,
    },
  );
  fc.assert(
    fc.property(arbitrarySamples, (samples) => {
      const [newest] = [...samples].sort((first, second) => first.age - second.age);

      const carPark = samples
        .map(({ age, count, closed }) => ({ free_spaces: count, reported_at: getPastTime(age), closed }))
        .reduce(applyReading, buildCarPark({ free_spaces: null, reported_at: null }));

      expect(carPark).toMatchObject({
        free_spaces: Math.max(0, Math.min(200, newest.count)),
        reported_at: getPastTime(newest.age),
        feed_closed: newest.closed,
      });
    }),
  );
});

test('an hour without history is not the busiest', () => {
  expect(findBusiestHour([null, 40, 5, 30])).toBe(2);
});
