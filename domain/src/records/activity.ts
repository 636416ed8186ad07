import type { Timestamp } from './common';

export interface ActivityEntry {
  id: number;
  at: Timestamp;
  /** Null after the staff member's account is deleted. */
  actor_id: string | null;
  /** A list name, or `reports`, `bookings`, `staff` or `options`. */
  subject_type: string;
  subject_id: string | null;
  /** A sentence for staff. It must not contain a resident's details. */
  summary: string;
}

export interface ListedActivityEntry extends ActivityEntry {
  actor_email: string | null;
}

export type ActivityFilter = Partial<Record<'actor_id' | 'subject_type' | 'subject_id', string>>;
