import { tzOffset } from '@date-fns/tz/tzOffset';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getStartOfDay,
  isCalendarDate,
  toCalendarDate,
  toClockTime,
  toTimestamp,
} from '../src/time/calendar';
import { formatAge, formatClockTime, formatDateTime, formatRelativeDate } from '../src/time/format';
import { getOffsetMs } from '../src/time/zone-offset';

// Lord Howe shifts by half an hour, and Santiago skips midnight itself.
const timeZones = fc.constantFrom(
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Europe/London',
  'America/Santiago',
  'Asia/Kolkata',
);
const instants = fc.date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });

test('an instant lies between the start of its village date and the start of the next', () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const date = toCalendarDate(instant, timeZone);
      const timestamp = instant.toISOString();
      expect(
        getStartOfDay(date, timeZone) <= timestamp && timestamp < getStartOfDay(addDays(date, 1), timeZone),
      ).toBe(true);
    }),
  );
});

test('a village date and time survive conversion to a timestamp and back', () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const [date, time] = [toCalendarDate(instant, timeZone), toClockTime(instant, timeZone)];
      const timestamp = toTimestamp(date, time, timeZone);
      expect([toCalendarDate(timestamp, timeZone), toClockTime(timestamp, timeZone)]).toEqual([date, time]);
    }),
  );
});

test('countDaysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -800, max: 800 }), (dayCount) => {
      expect(countDaysBetween('2027-03-10', addDays('2027-03-10', dayCount))).toBe(dayCount);
    }),
  );
});

test.each([
  ['2027-04-04', 'Australia/Sydney', '2027-04-03T13:00:00.000Z'],
  ['2027-04-05', 'Australia/Sydney', '2027-04-04T14:00:00.000Z'],
  ['2027-09-05', 'America/Santiago', '2027-09-05T04:00:00.000Z'],
])('%s in %s starts at %s', (date, timeZone, expected) => {
  expect(getStartOfDay(date, timeZone)).toBe(expected);
});

test.each([
  ['repeated', '2027-04-04', '2027-04-03T15:30:00.000Z'],
  ['skipped', '2027-10-03', '2027-10-02T16:30:00.000Z'],
])('a %s time takes the offset from before the transition', (_description, date, expected) => {
  expect(toTimestamp(date, '02:30', 'Australia/Sydney')).toBe(expected);
});

test.each(['2027-02-29', '2027-13-01', '10/03/2027', ''])('%j is not a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test.each([
  ['00:00', '12 am'],
  ['12:05', '12:05 pm'],
  ['17:00', '5 pm'],
])('%s is formatted as %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

test.each([
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-16', 'Saturday 16 January'],
  ['2028-01-16', 'Sunday 16 January 2028'],
])('on 8 January 2027, %s is formatted as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

test('a date and time are formatted in the village’s zone', () => {
  const time = { now: new Date('2027-01-08T14:00Z'), timeZone: 'Australia/Sydney' };

  expect(formatDateTime('2027-01-08T12:30Z', time)).toBe('yesterday at 11:30 pm');
});

test('an age is rounded down', () => {
  expect(formatAge('2027-01-08T12:00:00Z', new Date('2027-01-08T12:02:59Z'))).toBe('2 min ago');
});

test('a cached offset equals the zone’s own, on and around transition days', () => {
  const zones = fc.constantFrom('Australia/Sydney', 'Australia/Lord_Howe', 'America/Santiago');
  const instants = fc.date({ min: new Date('2027-04-02'), max: new Date('2027-04-06'), noInvalidDate: true });
  fc.assert(
    fc.property(zones, instants, (timeZone, instant) => {
      expect(getOffsetMs(instant.getTime(), timeZone)).toBe(tzOffset(timeZone, instant) * 60_000);
    }),
    { unbiased: true },
  );
});
