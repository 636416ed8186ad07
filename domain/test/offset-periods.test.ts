import { tzOffset } from '@date-fns/tz/tzOffset';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../src/time/calendar';
import { listOffsetPeriods } from '../src/time/offset-periods';
import { getOffsetMs } from '../src/time/zone-offset';

const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });

// Adelaide changes at half past a UTC hour, Lord Howe by half an hour, and Recife twice in one week.
describe.each([
  'Australia/Sydney',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'America/Recife',
  'Africa/Casablanca',
  'Asia/Kolkata',
])('the offset periods of %s', (zoneName) => {
  const periods = listOffsetPeriods(zoneName);
  const expectIntlOffset = (instantMs) =>
    expect(getOffsetMs(instantMs, periods)).toBe(tzOffset(zoneName, new Date(instantMs)) * MINUTE_MS);

  test('agree with Intl at any instant', () => {
    fc.assert(fc.property(instants, (instantMs) => void expectIntlOffset(instantMs)));
  });

  test('agree with Intl on both sides of each transition', () => {
    for (const { until_ms } of periods) [until_ms - 1, until_ms].forEach(expectIntlOffset);
  });
});

test('the last period applies after its end', () => {
  expect(getOffsetMs(Date.UTC(2200, 0), listOffsetPeriods('Asia/Kolkata'))).toBe(330 * MINUTE_MS);
});
