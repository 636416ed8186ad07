import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BOOKING_STATUSES } from '../src/records/bookings';
import { checkBookingLimit } from '../src/rules/booking-limit';
import { checkStaffStatusChange } from '../src/rules/booking-status';
import { isDateBookable } from '../src/rules/collection-dates';
import { getAddressKey, groupByStreet } from '../src/rules/street-address';
import { addDays, getIsoWeekday, getToday, toTimestamp } from '../src/time/calendar';
import { listWeeklyDates } from '../src/time/weeks';

// Three years that include 29 February 2028.
const dateArbitrary = fc.nat(3 * 365).map((dayCount) => addDays('2027-01-01', dayCount));
const toBookings = (dates, status = 'confirmed') => dates.map((date) => ({ status, collection_date: date }));

/** An independent statement of the limit: as YYYYMMDD numbers, dates a year apart differ by 10,000. */
function hasThreeWithinYear(dates) {
  const numbers = dates.toSorted().map((date) => Number(date.replaceAll('-', '')));
  return numbers.some((number, index) => numbers[index + 2] - number < 10_000);
}

describe('the yearly limit', () => {
  test('refuses exactly the bookings that would put three into 12 months', () => {
    fc.assert(
      fc.property(fc.array(dateArbitrary, { maxLength: 12 }), (requestedDates) => {
        const acceptedDates = [];
        for (const date of requestedDates) {
          const isRefused = checkBookingLimit(toBookings(acceptedDates), date) !== null;
          expect(isRefused).toBe(hasThreeWithinYear([...acceptedDates, date]));
          if (!isRefused) acceptedDates.push(date);
        }
      }),
    );
  });

  test.each(['collected', 'cancelled'])('ignores %s bookings', (status) => {
    expect(checkBookingLimit(toBookings(['2027-03-01', '2027-03-08'], status), '2027-03-15')).toBeNull();
  });

  test('the 12 months from 29 February end on 28 February', () => {
    const bookings = toBookings(['2028-02-29', '2028-02-29']);

    expect(checkBookingLimit(bookings, '2029-02-28')?.code).toBe('booking_limit');
    expect(checkBookingLimit(bookings, '2029-03-01')).toBeNull();
  });
});

describe('collection dates', () => {
  test('a date is offered from two village days ahead, at any hour in any zone', () => {
    fc.assert(
      fc.property(
        dateArbitrary,
        fc.constantFrom('00:00', '12:00', '23:59'),
        fc.constantFrom('Australia/Sydney', 'Europe/London', 'America/Los_Angeles'),
        fc.integer({ min: -1, max: 4 }),
        (date, clockTime, timeZone, leadDays) => {
          const today = getToday({ now: new Date(toTimestamp(date, clockTime, timeZone)), timeZone });
          const collectionDate = { date: addDays(date, leadDays), slots: 10, booked: 9 };
          expect(isDateBookable(collectionDate, today)).toBe(leadDays >= 2);
        },
      ),
    );
  });

  test('a weekly run has distinct dates on one weekday', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 1, max: 104 }), (firstDate, weekCount) => {
        const dates = listWeeklyDates(firstDate, weekCount);
        expect(new Set(dates).size).toBe(weekCount);
        expect(new Set(dates.map(getIsoWeekday))).toEqual(new Set([getIsoWeekday(firstDate)]));
      }),
    );
  });
});

test('statuses move from requested to confirmed to collected, or to cancelled', () => {
  const today = '2027-03-20';
  const allowedChanges = BOOKING_STATUSES.flatMap((status) =>
    ['confirmed', 'collected', 'cancelled']
      .filter(
        (next) => next !== status && !checkStaffStatusChange({ status, collection_date: today }, next, today),
      )
      .map((next) => `${status} > ${next}`),
  );

  expect(allowedChanges).toEqual([
    'requested > confirmed',
    'requested > cancelled',
    'confirmed > collected',
    'confirmed > cancelled',
  ]);
});

describe('addresses', () => {
  test.each([
    ['12 Wattle St.', '12 wattle street'],
    ['12, WATTLE STREET Wattle Cove NSW 2066', '12 wattle street'],
    ['12 Wattle St Lane Cove', '12 wattle street'],
    ['12 Wattle Street Lane Cove', '12 wattle street'],
    ['Unit 3, 12A Wattle St', '3/12a wattle street'],
    ['3 / 12a Wattle Street', '3/12a wattle street'],
    ['Shop 2, Level 1, 5-7 Main Rd', '2/1/5-7 main road'],
    ['4 St John’s Rd', '4 st johns road'],
    ['9 Orange Grove Rd', '9 orange grove road'],
    ['10 5th Ave', '10 5th avenue'],
  ])('the key of "%s" is "%s"', (address, expectedKey) => {
    expect(getAddressKey(address)).toBe(expectedKey);
  });

  test('a run sheet is ordered by street, house number and unit, whatever the order of booking', () => {
    const expectedStreets = [
      ['Banksia Avenue', ['100 Banksia Ave']],
      [
        'Wattle Street',
        ['2 wattle st', '9/10 Wattle Street', 'Unit 10, 10 Wattle St', '10A Wattle St', '11 Wattle St'],
      ],
    ];
    const bookings = expectedStreets.flatMap(([, addresses]) => addresses.map((address) => ({ address })));

    fc.assert(
      fc.property(fc.shuffledSubarray(bookings, { minLength: bookings.length }), (shuffledBookings) => {
        const streets = groupByStreet(shuffledBookings);
        expect(streets.map((street) => [street.name, street.bookings.map(({ address }) => address)])).toEqual(
          expectedStreets,
        );
      }),
    );
  });
});
