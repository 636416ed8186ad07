import { expect, test } from 'vitest';
import { getRetentionCutoff } from '../src/rules/retention';

test('a cutoff in a shorter month is that month’s last day', () => {
  expect(getRetentionCutoff('2028-05-31', 3)).toBe('2028-02-29');
});
