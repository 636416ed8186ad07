import type { PhoneCall, PhoneListEntry } from '@fingerpost/domain/records/phone-calls';
import { phoneCallEntity } from '../entities/desk';
import type { Executor, Transaction } from '../executor';

export async function insertPhoneCalls(
  { manager, now }: Transaction,
  calls: Partial<PhoneCall>[],
): Promise<void> {
  await manager.insert(
    phoneCallEntity,
    calls.map((call) => ({ ...call, created_at: now })),
  );
}

/** Returns the longest-waiting caller first. */
export function findPhoneList({ manager }: Executor): Promise<PhoneListEntry[]> {
  return manager.query(
    `SELECT (array_agg(calls.id ORDER BY sequence_number DESC))[1] AS id, report_id, booking_id,
            coalesce(reports.reference, bookings.reference) AS reference,
            coalesce(reports.caller_name, bookings.caller_name) AS caller_name,
            coalesce(reports.caller_phone, bookings.caller_phone) AS caller_phone,
            json_agg(json_build_object('id', calls.id, 'message', message) ORDER BY sequence_number) AS messages,
            min(calls.created_at) AS waiting_since
     FROM phone_calls calls
       LEFT JOIN reports ON reports.id = report_id
       LEFT JOIN bookings ON bookings.id = booking_id
     GROUP BY report_id, booking_id, reports.id, bookings.id
     ORDER BY min(sequence_number)`,
  );
}

/** Deletes the call `id` and the earlier ones on its report or booking. Returns that topic, if the call existed. */
export async function deletePhoneCallsUpTo({ manager }: Transaction, id: string) {
  const [topic] = await manager.query<Pick<PhoneListEntry, 'report_id' | 'booking_id' | 'reference'>[]>(
    `WITH deleted AS (
       DELETE FROM phone_calls calls USING phone_calls latest
       WHERE latest.id = $1 AND calls.sequence_number <= latest.sequence_number
         AND (calls.report_id = latest.report_id OR calls.booking_id = latest.booking_id)
       RETURNING calls.*
     )
     SELECT report_id, booking_id, coalesce(reports.reference, bookings.reference) AS reference
     FROM deleted LEFT JOIN reports ON reports.id = report_id LEFT JOIN bookings ON bookings.id = booking_id
     WHERE deleted.id = $1`,
    [id],
  );
  return topic;
}
