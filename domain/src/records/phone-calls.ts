import type { Timestamp } from './common';

/** A pending call to a caller without an email address. Exactly one of the two ids is set. */
export interface PhoneCall {
  id: string;
  report_id: string | null;
  booking_id: string | null;
  message: string;
  created_at: Timestamp;
}
