import type { CalendarDate, Timestamp } from '@fingerpost/domain/records/common';
import type { HourSummary } from '@fingerpost/domain/rules/parking-patterns';
import { LessThan } from 'typeorm';
import { parkingHourEntity } from '../entities/parking';
import type { Executor, Transaction } from '../executor';

export interface ParkingSample {
  car_park_id: string;
  date: CalendarDate;
  hour: number;
  free_spaces: number;
  reported_at: Timestamp;
}

/** Adds samples to their hours' totals. A feed repeats a reading until it has a newer one, so repeats are ignored. */
export async function addParkingSamples({ manager }: Transaction, samples: ParkingSample[]): Promise<void> {
  if (samples.length === 0) return;
  await manager.query(
    `INSERT INTO parking_hours AS stored (car_park_id, date, hour, free_spaces_sum, reading_count, last_reported_at)
     SELECT car_park_id, date, hour, sum(free_spaces), count(*), max(reported_at)
     FROM json_to_recordset($1)
       AS samples (car_park_id uuid, date date, hour integer, free_spaces integer, reported_at timestamptz)
     GROUP BY car_park_id, date, hour
     ON CONFLICT (date, car_park_id, hour) DO UPDATE SET
       free_spaces_sum = stored.free_spaces_sum + excluded.free_spaces_sum,
       reading_count = stored.reading_count + excluded.reading_count,
       last_reported_at = excluded.last_reported_at
     WHERE excluded.last_reported_at > stored.last_reported_at`,
    [JSON.stringify(samples)],
  );
}

export function summarizeParkingHours({ manager }: Executor, dates: CalendarDate[]) {
  return manager.query<HourSummary[]>(
    `SELECT car_park_id, hour, count(*) AS day_count,
            percentile_cont(0.5) WITHIN GROUP (ORDER BY free_spaces_sum / reading_count) AS free_spaces
     FROM parking_hours WHERE date = ANY($1) GROUP BY car_park_id, hour`,
    [dates],
  );
}

export async function deleteParkingHoursBefore(
  { manager }: Transaction,
  cutoff: CalendarDate,
): Promise<void> {
  await manager.delete(parkingHourEntity, { date: LessThan(cutoff) });
}
