import type { Timestamp } from '@fingerpost/domain/records/common';

/** One site in a feed. A null `free_spaces` or `reported_at` means that the feed gave no usable value. */
export interface FeedRecord {
  external_id: string;
  name: string | null;
  free_spaces: number | null;
  reported_at: Timestamp | null;
  closed: boolean;
}

export interface ParkingFeedGateway {
  /** Rejects with a `GatewayError`. A malformed record is skipped. */
  fetchRecords(): Promise<FeedRecord[]>;
}
