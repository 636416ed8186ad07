import type { CarPark, ParkingPattern } from '@fingerpost/domain/records/parking';
import { clampFreeSpaces } from '@fingerpost/domain/rules/parking';
import {
  buildParkingPatterns,
  getHourOfDay,
  HISTORY_DAYS,
  listComparableDates,
} from '@fingerpost/domain/rules/parking-patterns';
import type { ReadingValues } from '@fingerpost/domain/rules/parking-readings';
import {
  addDays,
  getIsoWeekday,
  getStartOfDay,
  getToday,
  toCalendarDate,
} from '@fingerpost/domain/time/calendar';
import {
  deleteParkingHoursBefore,
  type ParkingSample,
  summarizeParkingHours,
} from '../../db/queries/parking-history';
import { deleteParkingSourcesUnseenSince } from '../../db/queries/parking-readings';
import { getVillageTime, type ServiceContext } from '../context';

/** Returns null for a reading without a count, and for a closed car park, whose vacant spaces nobody can use. */
export function buildParkingSample(
  carPark: CarPark,
  { free_spaces, reported_at, closed }: ReadingValues,
  timeZone: string,
): ParkingSample | null {
  if (free_spaces === null || reported_at === null || closed || carPark.closed) return null;
  return {
    car_park_id: carPark.id,
    date: toCalendarDate(reported_at, timeZone),
    hour: getHourOfDay(reported_at, timeZone),
    free_spaces: clampFreeSpaces(free_spaces, carPark.capacity),
    reported_at,
  };
}

export async function listParkingPatterns(context: ServiceContext): Promise<ParkingPattern[]> {
  const today = getToday(getVillageTime(context));
  const summaries = await summarizeParkingHours(context.database, listComparableDates(today));
  return buildParkingPatterns(summaries, getIsoWeekday(today));
}

export function pruneParkingHistory(context: ServiceContext): Promise<void> {
  const time = getVillageTime(context);
  const oldestDate = addDays(getToday(time), -HISTORY_DAYS);
  return context.database.runTransaction(null, async (transaction) => {
    await deleteParkingHoursBefore(transaction, oldestDate);
    await deleteParkingSourcesUnseenSince(transaction, getStartOfDay(oldestDate, time.timeZone));
  });
}
