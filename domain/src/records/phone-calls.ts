import type { Timestamp } from './common';

/** A pending call to a caller without an email address. Exactly one of the two ids is set. */
export interface PhoneCall {
  id: string;
  report_id: string | null;
  booking_id: string | null;
  message: string;
  created_at: Timestamp;
}

/** Everything that one caller is still to be told about one report or booking. `id` is its latest `PhoneCall`. */
export interface PhoneListEntry extends Pick<PhoneCall, 'id' | 'report_id' | 'booking_id'> {
  reference: string;
  caller_name: string | null;
  caller_phone: string;
  messages: Pick<PhoneCall, 'id' | 'message'>[];
  waiting_since: Timestamp;
}
