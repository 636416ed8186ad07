import type { CalendarDate, Timestamp } from '@fingerpost/domain/records/common';
import type { Executor, Transaction } from '../executor';

const ERASED_DESCRIPTION = 'The details of this report were removed after the retention period.';

interface RecordIds {
  reportIds: string[];
  bookingIds: string[];
}

export async function findRecordIdsOfProfile({ manager }: Executor, profileId: string): Promise<RecordIds> {
  const [ids] = await manager.query<[RecordIds]>(
    `SELECT ARRAY(SELECT id FROM reports WHERE user_id = $1) AS "reportIds",
            ARRAY(SELECT id FROM bookings WHERE user_id = $1) AS "bookingIds"`,
    [profileId],
  );
  return ids;
}

/** Finds the closed reports and past bookings that are older than the cutoff and not yet erased. */
export async function findExpiredRecordIds(
  { manager }: Executor,
  closedBefore: Timestamp,
  collectedBefore: CalendarDate,
) {
  const [ids] = await manager.query<[RecordIds & { photoCount: number }]>(
    `WITH expired AS (SELECT id, photo_path FROM reports WHERE closed_at < $1 AND description <> $3)
     SELECT ARRAY(SELECT id FROM expired) AS "reportIds",
            (SELECT count(photo_path) FROM expired) AS "photoCount",
            ARRAY(SELECT bookings.id FROM bookings JOIN collection_dates ON collection_dates.id = collection_date_id
                  WHERE date < $2 AND address <> '') AS "bookingIds"`,
    [closedBefore, collectedBefore, ERASED_DESCRIPTION],
  );
  return ids;
}

/** Removes owners, callers, photos and street addresses. Counts, categories and statuses remain. */
export async function erasePersonalDetails(
  { manager }: Transaction,
  { reportIds, bookingIds }: RecordIds,
): Promise<void> {
  const clearOwner = 'user_id = NULL, caller_name = NULL, caller_phone = NULL, request_hash = NULL';
  await manager.query(
    `WITH photos AS (DELETE FROM report_photos WHERE report_id = ANY($1)),
          calls AS (DELETE FROM phone_calls WHERE report_id = ANY($1) OR booking_id = ANY($2)),
          owners AS (UPDATE reports SET ${clearOwner}, photo_path = NULL WHERE id = ANY($1))
     UPDATE bookings SET ${clearOwner}, address = '', address_key = NULL, cancellation_reason = NULL
     WHERE id = ANY($2)`,
    [reportIds, bookingIds],
  );
}

/** Removes everything that the reporter and staff wrote about the reports, and their followers. */
export async function eraseReportText({ manager }: Transaction, reportIds: string[]): Promise<void> {
  await manager.query(
    `WITH notes AS (DELETE FROM report_notes WHERE report_id = ANY($1)),
          followers AS (DELETE FROM report_followers WHERE report_id = ANY($1)),
          replies AS (UPDATE report_events SET note = NULL WHERE report_id = ANY($1) AND note IS NOT NULL)
     UPDATE reports SET description = $2, landmark = NULL, staff_reply = NULL WHERE id = ANY($1)`,
    [reportIds, ERASED_DESCRIPTION],
  );
}
