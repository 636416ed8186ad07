import type { ParkingReading } from '@fingerpost/domain/records/parking';
import { externalIdSchema, freeSpacesSchema } from '@fingerpost/domain/schemas/parking';
import { createRequiredTextSchema } from '@fingerpost/domain/schemas/text';
import { timestampSchema } from '@fingerpost/domain/schemas/values';
import * as v from 'valibot';

export const FEED_SYSTEM_NAME = 'The parking feed';

export type FeedRecord = Partial<Record<keyof ParkingReading, unknown>>;

const feedRecordSchema = v.object({
  external_id: externalIdSchema,
  name: v.fallback(v.nullable(createRequiredTextSchema(200)), null),
  free_spaces: v.fallback(v.nullable(freeSpacesSchema), null),
  reported_at: v.fallback(v.nullable(timestampSchema), null),
  closed: v.boolean(),
});

/** Skips a record without a usable id. Any other unusable value becomes null. */
export function toReadings(records: FeedRecord[]): ParkingReading[] {
  return records.flatMap((record) => {
    const result = v.safeParse(feedRecordSchema, record);
    return result.success ? [result.output] : [];
  });
}
