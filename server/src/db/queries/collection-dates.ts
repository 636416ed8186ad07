import type { CollectionDate, CollectionLoad } from '@fingerpost/domain/records/bookings';
import type { CalendarDate } from '@fingerpost/domain/records/common';
import type { Executor, Transaction } from '../executor';
import { IS_BOOKING_OPEN } from './bookings';

/** Keeps the date from being deleted or given another day, without blocking other bookings for it. */
export async function lockCollectionDateKey({ manager }: Transaction, id: string) {
  const [collectionDate] = await manager.query<CollectionDate[]>(
    'SELECT * FROM collection_dates WHERE id = $1 FOR KEY SHARE',
    [id],
  );
  return collectionDate;
}

/** Locks in id order, since two transactions with the same dates could otherwise deadlock. */
export function lockCollectionDates({ manager }: Transaction, ids: string[]): Promise<CollectionDate[]> {
  return manager.query('SELECT * FROM collection_dates WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    ids,
  ]);
}

/** Returns false, and changes nothing, when fewer than `slotCount` slots are free. */
export async function claimSlots({ manager }: Transaction, id: string, slotCount: number): Promise<boolean> {
  const [, rowCount] = await manager.query<[unknown, number]>(
    'UPDATE collection_dates SET booked = booked + $2 WHERE id = $1 AND booked + $2 <= slots',
    [id, slotCount],
  );
  return rowCount === 1;
}

/** Frees one slot for each occurrence of a date in `ids`. */
export async function releaseSlots({ manager }: Transaction, ids: string[]): Promise<void> {
  await manager.query(
    'UPDATE collection_dates SET booked = booked - cardinality(array_positions($1::uuid[], id)) WHERE id = ANY($1)',
    [ids],
  );
}

export async function updateSlots({ manager, now }: Transaction, id: string, slots: number): Promise<void> {
  await manager.query(
    'UPDATE collection_dates SET slots = $2, version = version + 1, updated_at = $3 WHERE id = $1 AND slots <> $2',
    [id, slots, now],
  );
}

/** Skips the dates that exist, and returns the others. */
export function insertMissingCollectionDates(
  { manager, now }: Transaction,
  dates: CalendarDate[],
  slots: number,
): Promise<CollectionDate[]> {
  return manager.query(
    `INSERT INTO collection_dates (date, slots, updated_at) SELECT unnest($1::date[]), $2, $3
     ON CONFLICT (date) DO NOTHING RETURNING *`,
    [dates, slots, now],
  );
}

export function findCollectionLoads({ manager }: Executor): Promise<CollectionLoad[]> {
  return manager.query(
    `SELECT collection_dates.*,
       count(status) AS open_count,
       count(*) FILTER (WHERE status = 'requested') AS requested_count,
       coalesce(sum(volume_m3), 0) AS open_volume_m3
     FROM collection_dates
     LEFT JOIN bookings ON collection_date_id = collection_dates.id AND ${IS_BOOKING_OPEN}
     GROUP BY collection_dates.id ORDER BY date`,
  );
}
