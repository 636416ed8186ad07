import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRetentionCutoff } from '../src/rules/retention';
import { addDays } from '../src/time/calendar';

test('a cutoff in a shorter month is that month’s last day', () => {
  expect(getRetentionCutoff('2028-05-31', 3)).toBe('2028-02-29');
});

test('the cutoff agrees with date-fns for any day and period', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.integer({ min: 1, max: 120 }), (dayCount, months) => {
      const today = addDays('2027-01-01', dayCount);
      expect(getRetentionCutoff(today, months)).toBe(format(subMonths(`${today}T12:00`, months), 'yyyy-MM-dd'));
    }),
  );
});
