import type { CarPark } from '../records/parking';
import { MINUTE_MS } from '../time/calendar';

const MAX_FRESH_AGE_MS = 10 * MINUTE_MS;

export type ParkingBand = 'green' | 'amber' | 'red' | 'grey';

export type ParkingStatus =
  | { state: 'closed' | 'noReading'; band: 'grey' }
  | { state: 'fresh' | 'stale'; band: ParkingBand; freeSpaces: number };

export function clampFreeSpaces(freeSpaces: number, capacity: number): number {
  return Math.min(Math.max(freeSpaces, 0), capacity);
}

function getParkingBand(freeSpaces: number, capacity: number): ParkingBand {
  const freeRatio = freeSpaces / capacity;
  if (freeRatio >= 0.3) return 'green';
  return freeRatio >= 0.1 ? 'amber' : 'red';
}

export function isCarParkClosed(carPark: CarPark): boolean {
  return carPark.closed || carPark.feed_closed;
}

export function getParkingStatus(carPark: CarPark, now: Date): ParkingStatus {
  if (isCarParkClosed(carPark)) return { state: 'closed', band: 'grey' };
  if (carPark.free_spaces === null || carPark.reported_at === null)
    return { state: 'noReading', band: 'grey' };
  const freeSpaces = clampFreeSpaces(carPark.free_spaces, carPark.capacity);
  if (now.getTime() - Date.parse(carPark.reported_at) > MAX_FRESH_AGE_MS) {
    return { state: 'stale', band: 'grey', freeSpaces };
  }
  return { state: 'fresh', band: getParkingBand(freeSpaces, carPark.capacity), freeSpaces };
}

export interface ParkingSummary {
  freeSpaces: number;
  capacity: number;
  includedCount: number;
  excludedCount: number;
}

/** Totals the car parks that are open and have a fresh reading. */
export function summarizeParking(carParks: CarPark[], now: Date): ParkingSummary {
  const summary = { freeSpaces: 0, capacity: 0, includedCount: 0, excludedCount: 0 };
  for (const carPark of carParks) {
    const status = getParkingStatus(carPark, now);
    if (status.state === 'fresh') {
      summary.freeSpaces += status.freeSpaces;
      summary.capacity += carPark.capacity;
      summary.includedCount += 1;
    } else {
      summary.excludedCount += 1;
    }
  }
  return summary;
}
