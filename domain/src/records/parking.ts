import type { Coordinates, Timestamp, VersionedRecord } from './common';

export interface CarPark extends VersionedRecord, Coordinates {
  name: string;
  capacity: number;
  /** Null, like `reported_at`, until the first reading. */
  free_spaces: number | null;
  reported_at: Timestamp | null;
  note: string | null;
  external_id: string | null;
  /** The staff closure. The public list also sets it while `feed_closed` is true. */
  closed: boolean;
  feed_closed: boolean;
}
