import type { ParkingReading } from '@fingerpost/domain/records/parking';
import { fetchReplyBody } from './http-client';
import { parseDatexFeed } from './parking-formats/datex';
import { FEED_SYSTEM_NAME } from './parking-formats/feed-records';
import { parseParkApiFeed } from './parking-formats/park-api';

const FEED_PARSERS = { datex2: parseDatexFeed, parkapi: parseParkApiFeed };

export interface ParkingFeedGateway {
  /** Rejects with a `GatewayError`. A record without a usable id is skipped. */
  fetchRecords(): Promise<ParkingReading[]>;
}

export function createParkingFeedGateway(
  url: string,
  format: keyof typeof FEED_PARSERS,
  timeoutMs?: number,
): ParkingFeedGateway {
  return {
    async fetchRecords() {
      return FEED_PARSERS[format](await fetchReplyBody(url, { systemName: FEED_SYSTEM_NAME, timeoutMs }));
    },
  };
}
