import type { ParkingReading } from '@fingerpost/domain/records/parking';
import * as v from 'valibot';
import { GatewayError } from '../gateway-error';
import { FEED_SYSTEM_NAME, toReadings } from './feed-records';

const replySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    last_updated: v.string(),
    lots: v.array(v.fallback(v.record(v.string(), v.unknown()), {})),
  }),
);

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

export function parseParkApiFeed(body: Buffer): ParkingReading[] {
  const reply = v.safeParse(replySchema, new TextDecoder().decode(body));
  if (!reply.success) throw new GatewayError(`${FEED_SYSTEM_NAME} sent a reply that is not ParkAPI JSON.`);
  const { last_updated, lots } = reply.output;
  // ParkAPI writes UTC without a Z.
  const reportedAt = UTC_OFFSET_SUFFIX.test(last_updated) ? last_updated : `${last_updated}Z`;
  return toReadings(
    lots.map((lot) => ({
      external_id: lot.id,
      name: lot.name,
      // A count beside `nodata` is a placeholder, which would otherwise read as full.
      free_spaces: lot.state === 'nodata' ? null : lot.free,
      reported_at: reportedAt,
      closed: lot.state === 'closed',
    })),
  );
}
