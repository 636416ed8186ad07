import { expect, test } from 'vitest';
import { groupByCategory } from '../src/rules/categories';
import {
  formatEventTimes,
  getAllDayTimes,
  groupEventsByDay,
  isInThisWeek,
} from '../src/rules/event-schedule';
import { extractDialString } from '../src/rules/phone-number';

const TIME_ZONE = 'Australia/Sydney';

/** Takes times in Sydney's daylight time. */
function buildEvent(start, end) {
  const toTimestamp = (localTime) => new Date(`${localTime}+11:00`).toISOString();
  return { starts_at: toTimestamp(start), ends_at: toTimestamp(end), all_day: false };
}

test('a multi-day event that is under way is grouped under today', () => {
  const exhibition = buildEvent('2027-03-08T10:00', '2027-03-14T16:00');
  const concert = buildEvent('2027-03-10T19:00', '2027-03-10T21:00');

  expect(groupEventsByDay([exhibition, concert], '2027-03-10', TIME_ZONE)).toEqual([
    { date: '2027-03-10', events: [exhibition, concert] },
  ]);
});

test('an event is grouped by its date in the village, not in UTC', () => {
  const dawnWalk = buildEvent('2027-03-11T06:00', '2027-03-11T07:00');

  expect(groupEventsByDay([dawnWalk], '2027-03-10', TIME_ZONE)[0].date).toBe('2027-03-11');
});

test.each([
  ['Wednesday includes Sunday', '2027-03-10', '2027-03-14', true],
  ['Wednesday excludes Monday', '2027-03-10', '2027-03-15', false],
  ['Sunday includes that day', '2027-03-14', '2027-03-14', true],
  ['Sunday excludes Monday', '2027-03-14', '2027-03-15', false],
])('this week on %s', (_name, today, date, expected) => {
  expect(isInThisWeek(date, today)).toBe(expected);
});

test.each([
  ['8 pm – 12 am', buildEvent('2027-03-12T20:00', '2027-03-13T00:00')],
  ['Fri 12 Mar, 8 pm – Sat 13 Mar, 1 am', buildEvent('2027-03-12T20:00', '2027-03-13T01:00')],
  ['Fri 12 Mar, 8 pm – Sun 14 Mar, 12 am', buildEvent('2027-03-12T20:00', '2027-03-14T00:00')],
  ['All day', getAllDayTimes('2027-04-04', TIME_ZONE)],
  ['All day', getAllDayTimes('2027-10-03', TIME_ZONE)],
])('event times read "%s"', (expectedText, event) => {
  expect(formatEventTimes(event, TIME_ZONE)).toBe(expectedText);
});

test('categories that differ only in case or accents are one group', () => {
  const groups = groupByCategory([{ category: 'Shops' }, { category: 'Cafés' }, { category: 'cafes' }]);

  expect(groups.map(({ name, items }) => [name, items.length])).toEqual([
    ['Cafés', 2],
    ['Shops', 1],
  ]);
});

test.each([
  ['(02) 5550 0100', '0255500100'],
  ['02 - 5550 0100', '0255500100'],
  ['+61 (0)2 5550-0100', '+61255500100'],
  ['02 5550 0100 ext. 12', '0255500100'],
  ['02 5550 0100 (9 am to 5 pm)', '0255500100'],
  ['02 5550 0100 / 0491 570 006', '0255500100'],
  ['13 WATER (13 92 83)', '139283'],
  ['02 5550 0100 - 24/7', '0255500100'],
  ['000', '000'],
])('%s is dialed as %s', (phoneText, expected) => {
  expect(extractDialString(phoneText)).toBe(expected);
});
