import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addOffset, describePosition, formatDistance, getDistanceMeters } from '../src/rules/geography';

const BAKERY = { name: 'Corner Bakery', lat: -33.815, lng: 151.17 };

test.each([
  [344, '340 m'],
  [996, '1.0 km'],
  [1240, '1.2 km'],
])('%d meters reads %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [{ east: 1, north: 1 }, 'at Corner Bakery'],
  [{ east: -1, north: 40 }, '40 m north of Corner Bakery'],
  [{ east: -1, north: -40 }, '40 m south of Corner Bakery'],
  [{ east: -30, north: 40 }, '50 m north-west of Corner Bakery'],
  [{ east: 30, north: -40 }, '50 m south-east of Corner Bakery'],
])('the offset %j is %s', (offset, expected) => {
  expect(describePosition(addOffset(BAKERY, offset), BAKERY)).toBe(expected);
});

test('an offset moves a point by its length at any inhabited latitude', () => {
  const arbitraryMeters = fc.integer({ min: -500, max: 500 });
  fc.assert(
    fc.property(fc.integer({ min: -70, max: 70 }), arbitraryMeters, arbitraryMeters, (lat, east, north) => {
      const origin = { lat, lng: 151 };
      expect(getDistanceMeters(origin, addOffset(origin, { east, north }))).toBeCloseTo(
        Math.hypot(east, north),
        0,
      );
    }),
  );
});
