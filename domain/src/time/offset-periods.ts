import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, MINUTE_MS } from './calendar';
import type { OffsetPeriod } from './zone-offset';

const RANGE_START_MS = Date.UTC(2000, 0);
const RANGE_END_MS = Date.UTC(2100, 0);
// No zone changes its offset twice within this time. The closest pairs are about a week apart.
const SCAN_STEP_MS = 5 * DAY_MS;

/** Returns the first minute after `startMs`, and not after `endMs`, whose offset differs from that of `startMs`. */
function findTransition(zoneName: string, startMs: number, endMs: number): number {
  if (endMs - startMs <= MINUTE_MS) return endMs;
  const middleMs = Math.floor((startMs + endMs) / 2 / MINUTE_MS) * MINUTE_MS;
  return tzOffset(zoneName, new Date(middleMs)) === tzOffset(zoneName, new Date(startMs))
    ? findTransition(zoneName, middleMs, endMs)
    : findTransition(zoneName, startMs, middleMs);
}

/** Lists a zone's offsets from 2000 to 2099. `tzScan` is not used because it rounds transitions to the hour. */
export function listOffsetPeriods(zoneName: string): OffsetPeriod[] {
  const periods: OffsetPeriod[] = [];
  let offsetMinutes = tzOffset(zoneName, new Date(RANGE_START_MS));
  for (let startMs = RANGE_START_MS; startMs < RANGE_END_MS; startMs += SCAN_STEP_MS) {
    const endMs = startMs + SCAN_STEP_MS;
    const nextOffsetMinutes = tzOffset(zoneName, new Date(endMs));
    if (nextOffsetMinutes !== offsetMinutes)
      periods.push({ until_ms: findTransition(zoneName, startMs, endMs), offset_minutes: offsetMinutes });
    offsetMinutes = nextOffsetMinutes;
  }
  return [...periods, { until_ms: RANGE_END_MS, offset_minutes: offsetMinutes }];
}
