import * as v from 'valibot';
import type { Timestamp } from '../records/common';
import type { ParkingReading, ReadingsReceipt } from '../records/parking';
import { externalIdSchema, freeSpacesSchema } from '../schemas/parking';
import { validateInput } from '../schemas/validate';
import { timestampSchema } from '../schemas/values';
import { checkReadingTime } from './parking-readings';

const sensorReadingSchema = v.object({
  external_id: externalIdSchema,
  free_spaces: freeSpacesSchema,
  reported_at: v.nullish(timestampSchema),
  closed: v.nullish(v.boolean(), false),
});

// The shared schemas' messages are written for forms; these are read by whoever programs a counter.
const FIELD_REQUIREMENTS: Record<string, string> = {
  input: 'A reading must be an object.',
  external_id: 'external_id must be a string of 1 to 200 characters.',
  free_spaces: 'free_spaces must be an integer.',
  reported_at: 'reported_at must be an ISO 8601 timestamp with Z or an offset.',
  closed: 'closed must be true or false.',
};

/** Validates each record separately. A record without `reported_at` is dated `now`. */
export function parseSensorReadings(records: unknown[], now: Timestamp) {
  const readings: ParkingReading[] = [];
  const rejected: ReadingsReceipt['rejected'] = [];
  for (const [index, record] of records.entries()) {
    const result = validateInput(sensorReadingSchema, record);
    if (!result.isValid) {
      const requirements = Object.keys(result.errors).map((field) => FIELD_REQUIREMENTS[field]);
      rejected.push({ index, message: requirements.join(' ') });
      continue;
    }
    const reportedAt = result.value.reported_at ?? now;
    const refusal = checkReadingTime(reportedAt, now);
    if (refusal) rejected.push({ index, message: refusal.message });
    else readings.push({ ...result.value, name: null, reported_at: reportedAt });
  }
  return { readings, rejected };
}
