import type { Timestamp } from '@fingerpost/domain/records/common';
import type { CarPark, ParkingReading, ParkingSource } from '@fingerpost/domain/records/parking';
import { LessThan } from 'typeorm';
import { parkingSourceEntity } from '../entities/parking';
import type { Executor, Transaction } from '../executor';

/** Marks each id as seen, and returns it with the newest of its stored and given readings. */
export function upsertParkingSources({ manager, now }: Transaction, readings: ParkingReading[]) {
  return manager.query<ParkingSource[]>(
    `INSERT INTO parking_sources AS stored (external_id, name, free_spaces, reported_at, closed, last_seen_at)
     SELECT DISTINCT ON (external_id) external_id, name, free_spaces, reported_at, closed, $2::timestamptz
     FROM json_populate_recordset(NULL::parking_sources, $1) WITH ORDINALITY
     ORDER BY external_id, reported_at DESC NULLS LAST, ordinality DESC
     ON CONFLICT (external_id) DO UPDATE SET
       last_seen_at = excluded.last_seen_at,
       name = coalesce(excluded.name, stored.name),
       (free_spaces, reported_at, closed) = (
         SELECT free_spaces, reported_at, closed
         FROM (SELECT excluded.*, true AS is_given UNION ALL SELECT stored.*, false) AS candidates
         ORDER BY reported_at DESC NULLS LAST, is_given DESC LIMIT 1)
     RETURNING *`,
    [JSON.stringify(readings), now],
  );
}

export function findParkingSources({ manager }: Executor): Promise<ParkingSource[]> {
  return manager.find(parkingSourceEntity, { order: { external_id: 'ASC' } });
}

export function findParkingSource({ manager }: Executor, externalId: string): Promise<ParkingSource | null> {
  return manager.findOneBy(parkingSourceEntity, { external_id: externalId });
}

export async function deleteParkingSourcesUnseenSince(
  { manager }: Transaction,
  cutoff: Timestamp,
): Promise<void> {
  await manager.delete(parkingSourceEntity, { last_seen_at: LessThan(cutoff) });
}

export function lockCarParksByExternalId({ manager }: Transaction, externalIds: string[]) {
  return manager.query<(CarPark & { external_id: string })[]>(
    'SELECT * FROM car_parks WHERE external_id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [externalIds],
  );
}

/** Leaves `version` and `updated_at` alone, which track staff edits. */
export async function updateCarParkReadings({ manager }: Transaction, carParks: CarPark[]): Promise<void> {
  // Even an update of no rows would clear the public cache.
  if (carParks.length === 0) return;
  await manager.query(
    `UPDATE car_parks
     SET free_spaces = given.free_spaces, reported_at = given.reported_at, feed_closed = given.feed_closed
     FROM json_populate_recordset(NULL::car_parks, $1) AS given WHERE car_parks.id = given.id`,
    [JSON.stringify(carParks)],
  );
}
