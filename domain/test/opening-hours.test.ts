import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getOpeningStatus, isOpenAt, toLocalTime } from '../src/rules/opening-hours';
import { formatOpeningPeriod, formatOpeningStatus } from '../src/rules/opening-hours-text';
import { addDays, DAY_MS, MINUTE_MS } from '../src/time/calendar';

const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const HALF_HOUR_MS = 30 * MINUTE_MS;

function buildHours(weekdays, ranges, closedDates = []) {
  return {
    periods: weekdays.flatMap((weekday) => ranges.map(([opens, closes]) => ({ weekday, opens, closes }))),
    closed_dates: closedDates,
  };
}

describe('status text', () => {
  const office = buildHours(WEEKDAYS, [['09:00', '17:00']]);
  const splitShift = buildHours(EVERY_DAY, [
    ['17:30', '22:00'],
    ['12:00', '14:30'],
  ]);
  const fridayNight = buildHours([5], [['20:00', '02:00']]);

  // 12 March 2027 is a Friday.
  test.each([
    ['at opening time', office, '2027-03-12 09:00', 'Open until 5 pm'],
    ['before opening time', office, '2027-03-12 08:59', 'Opens 9 am'],
    ['at closing time', office, '2027-03-11 17:00', 'Opens 9 am tomorrow'],
    ['before a weekend', office, '2027-03-12 18:00', 'Opens 9 am Monday'],
    ['between split shifts', splitShift, '2027-03-12 15:00', 'Opens 5:30 pm'],
    ['before split shifts stored out of order', splitShift, '2027-03-12 08:00', 'Opens 12 pm'],
    ['before midnight in an overnight period', fridayNight, '2027-03-12 23:00', 'Open until 2 am'],
    ['after midnight in an overnight period', fridayNight, '2027-03-13 01:59', 'Open until 2 am'],
    [
      'in a period that runs into a closed date',
      { ...fridayNight, closed_dates: ['2027-03-13'] },
      '2027-03-13 01:00',
      'Open until 2 am',
    ],
    [
      'on a closed date',
      { ...fridayNight, closed_dates: ['2027-03-12'] },
      '2027-03-12 21:00',
      'Opens 8 pm Fri 19 Mar',
    ],
    [
      'in a period that ends at midnight',
      buildHours([5], [['18:00', '00:00']]),
      '2027-03-12 23:59',
      'Open until midnight',
    ],
    [
      'in whole days that join up',
      buildHours(WEEKDAYS, [['00:00', '00:00']]),
      '2027-03-09 10:00',
      'Open until midnight Friday',
    ],
    ['when never closed', buildHours(EVERY_DAY, [['00:00', '00:00']]), '2027-03-12 03:00', 'Open 24 hours'],
  ])('%s', (_name, hours, localTimeText, expectedText) => {
    const [date, time] = localTimeText.split(' ');

    expect(formatOpeningStatus(getOpeningStatus(hours, { date, time }), { date, time })).toBe(expectedText);
  });
});

test.each([
  ['09:00', '17:30', '9 am – 5:30 pm'],
  ['18:00', '00:00', '6 pm – midnight'],
  ['00:00', '00:00', 'Open 24 hours'],
])('a period from %s to %s reads "%s"', (opens, closes, expectedText) => {
  expect(formatOpeningPeriod({ weekday: 1, opens, closes })).toBe(expectedText);
});

describe.each([
  ['Australia/Sydney', '2027-04-04', 'clocks go back'],
  ['Australia/Sydney', '2027-10-03', 'clocks go forward'],
  ['America/Santiago', '2027-09-05', 'clocks skip midnight'],
])('in %s around %s, when %s', (timeZone, transitionDate) => {
  const wallClockFormat = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const toWallClockMs = ({ date, time }) => Date.parse(`${date}T${time}Z`);
  const readWallClockMs = (now) => Date.parse(`${wallClockFormat.format(now).replace(' ', 'T')}Z`);

  /** A reference model: expands each period into a numeric interval on the wall clock. */
  function isOpenInModel(hours, wallClockMs) {
    return [wallClockMs - DAY_MS, wallClockMs].some((dayMs) => {
      const date = new Date(dayMs).toISOString().slice(0, 10);
      const periods = hours.periods.filter(({ weekday }) => weekday % 7 === new Date(dayMs).getUTCDay());
      return (
        !hours.closed_dates.includes(date) &&
        periods.some(({ opens, closes }) => {
          const endMs = toWallClockMs({ date, time: closes }) + (closes > opens ? 0 : DAY_MS);
          return toWallClockMs({ date, time: opens }) <= wallClockMs && wallClockMs < endMs;
        })
      );
    });
  }

  const clockTimes = fc.nat(47).map((index) => new Date(index * HALF_HOUR_MS).toISOString().slice(11, 16));
  const weeklyHours = fc.record({
    periods: fc.array(
      fc.record({ weekday: fc.constantFrom(...EVERY_DAY), opens: clockTimes, closes: clockTimes }),
      { minLength: 1 },
    ),
    closed_dates: fc.subarray([-1, 0, 1].map((dayOffset) => addDays(transitionDate, dayOffset))),
  });
  const instants = Array.from(
    { length: 72 },
    (_, index) => new Date(Date.parse(transitionDate) - DAY_MS + index * HALF_HOUR_MS),
  );

  test('a business is open exactly when the wall clock is inside a period', () => {
    const localTimes = instants.map((now) => toLocalTime({ now, timeZone }));
    const wallClockReadings = instants.map(readWallClockMs);

    fc.assert(
      fc.property(weeklyHours, (hours) => {
        expect(localTimes.map((localTime) => isOpenAt(hours, localTime))).toEqual(
          wallClockReadings.map((wallClockMs) => isOpenInModel(hours, wallClockMs)),
        );
      }),
    );
  });

  test('changesAt is the first time at which the status differs', () => {
    fc.assert(
      fc.property(weeklyHours, fc.constantFrom(...instants), (hours, now) => {
        const { isOpen, changesAt } = getOpeningStatus(hours, toLocalTime({ now, timeZone }));
        fc.pre(!isOpen || changesAt !== null);

        let expectedMs = readWallClockMs(now);
        while (isOpenInModel(hours, expectedMs) === isOpen) expectedMs += HALF_HOUR_MS;

        expect(toWallClockMs(changesAt)).toBe(expectedMs);
      }),
    );
  });
});
