import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getEventDates } from '../src/rules/event-schedule';
import { moveRangeStart, moveRangeToDate, toAllDayRange, toTimedRange } from '../src/rules/time-range';
import { addDays, MINUTE_MS, toTimestamp } from '../src/time/calendar';

const SYDNEY = 'Australia/Sydney';
// Santiago skips midnight, and Lord Howe changes by half an hour.
const timeZones = fc.constantFrom(SYDNEY, 'Europe/London', 'America/Santiago', 'Australia/Lord_Howe');
const datesNearClockChange = fc
  .tuple(
    fc.constantFrom('2027-03-28', '2027-04-04', '2027-09-05', '2027-10-03', '2027-10-31'),
    fc.integer({ min: -2, max: 1 }),
  )
  .map(([date, dayCount]) => addDays(date, dayCount));

function buildRange(date, startTime, endTime, timeZone = SYDNEY) {
  return { starts_at: toTimestamp(date, startTime, timeZone), ends_at: toTimestamp(date, endTime, timeZone) };
}

test('a moved range keeps its wall-clock times', () => {
  fc.assert(
    fc.property(timeZones, datesNearClockChange, datesNearClockChange, (timeZone, from, to) => {
      expect(moveRangeToDate(buildRange(from, '09:00', '13:30', timeZone), to, timeZone)).toEqual(
        buildRange(to, '09:00', '13:30', timeZone),
      );
    }),
  );
});

test('a moved all-day range still occupies one date', () => {
  fc.assert(
    fc.property(timeZones, datesNearClockChange, datesNearClockChange, (timeZone, from, to) => {
      const range = toAllDayRange(buildRange(from, '09:00', '10:00', timeZone), timeZone);

      expect(getEventDates(moveRangeToDate(range, to, timeZone), timeZone)).toEqual({
        firstDate: to,
        lastDate: to,
      });
    }),
    { numRuns: 500 },
  );
});

test('a moved range ends after it starts, even in a skipped or repeated hour', () => {
  const quarterHours = fc.integer({ min: 1, max: 16 }).map((count) => count * 15 * MINUTE_MS);
  const dates = fc.constantFrom('2027-04-04', '2027-10-03', '2027-06-06');
  fc.assert(
    fc.property(dates, dates, quarterHours, quarterHours, (from, to, offsetMs, durationMs) => {
      const startMs = Date.parse(toTimestamp(from, '00:00', SYDNEY)) + offsetMs;
      const range = {
        starts_at: new Date(startMs).toISOString(),
        ends_at: new Date(startMs + durationMs).toISOString(),
      };

      const moved = moveRangeToDate(range, to, SYDNEY);

      expect(moved.ends_at > moved.starts_at).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test('moving the start moves the end by as much', () => {
  const expected = buildRange('2027-04-10', '18:30', '20:30');

  expect(moveRangeStart(buildRange('2027-03-27', '10:00', '12:00'), expected.starts_at, SYDNEY)).toEqual(
    expected,
  );
});

test.each([
  ['within a day', '2027-04-03', '21:00'],
  ['to midnight', '2027-04-04', '00:00'],
  ['past midnight', '2027-04-04', '01:00'],
])('turning all day on and off restores a range that runs %s', (_description, endDate, endTime) => {
  const range = {
    starts_at: toTimestamp('2027-04-03', '18:00', SYDNEY),
    ends_at: toTimestamp(endDate, endTime, SYDNEY),
  };

  expect(toTimedRange(toAllDayRange(range, SYDNEY), range, SYDNEY)).toEqual(range);
});
