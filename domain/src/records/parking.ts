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

/** One site's state, from a counter or a feed. Null means that it gave no usable value. */
export interface ParkingReading {
  external_id: string;
  name: string | null;
  free_spaces: number | null;
  reported_at: Timestamp | null;
  closed: boolean;
}

/** An id that a counter or the feed has sent, with its newest reading. */
export interface ParkingSource extends ParkingReading {
  last_seen_at: Timestamp;
}

export interface ReadingsReceipt {
  accepted: number;
  /** The accepted ids that no car park has yet. */
  unmatched: string[];
  rejected: { index: number; message: string }[];
}

/** A car park's usual free spaces on one ISO weekday. */
export interface ParkingPattern {
  car_park_id: string;
  weekday: number;
  /** Indexed by the hour in the village's time zone. Null where there is too little history. */
  free_spaces_by_hour: (number | null)[];
}
