import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatNumber } from '../src/text';

test('a number is grouped as English does', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(1, 100), (integer, divisor) => {
      expect(formatNumber(integer / divisor)).toBe((integer / divisor).toLocaleString('en'));
    }),
  );
});
