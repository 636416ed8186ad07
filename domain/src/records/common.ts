/** An ISO 8601 timestamp in UTC, as `Date.prototype.toISOString` writes it. Sorts as a string. */
export type Timestamp = string;

/** A day in the village's time zone, as `YYYY-MM-DD`. Sorts as a string. */
export type CalendarDate = string;

/** A wall-clock time in the village's time zone, as `HH:mm`. Sorts as a string. */
export type ClockTime = string;

/** Both dates are inclusive. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A record that staff edit. `version` increases with each staff edit or import. */
export interface VersionedRecord {
  id: string;
  version: number;
  updated_at: Timestamp;
}

/** `next` is the `cursor` query parameter of the following page, or null on the last page. */
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export type FieldErrors = Record<string, string>;

export interface ErrorReply {
  code: string;
  message: string;
  fields?: FieldErrors;
}
