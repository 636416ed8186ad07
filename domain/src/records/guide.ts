import type { CalendarDate, ClockTime, Coordinates, Timestamp, VersionedRecord } from './common';

export interface OpeningPeriod {
  /** ISO weekday: 1 is Monday, 7 is Sunday. */
  weekday: number;
  opens: ClockTime;
  /** A value at or before `opens` falls on the next day. */
  closes: ClockTime;
}

export interface WeeklyHours {
  periods: OpeningPeriod[];
  closed_dates: CalendarDate[];
}

export interface Business extends VersionedRecord {
  name: string;
  category: string;
  address: string;
  /** Null until staff place the pin; the business is hidden until then. */
  lat: number | null;
  lng: number | null;
  phone: string | null;
  website: string | null;
  hours: string;
  weekly_hours: WeeklyHours | null;
  description: string;
  photo_url: string | null;
  active: boolean;
}

export type PublicBusiness = Business & Coordinates;

export interface CommunityService extends VersionedRecord {
  name: string;
  category: string;
  description: string;
  eligibility: string | null;
  hours: string | null;
  phone: string | null;
  email: string | null;
}

export interface VillageEvent extends VersionedRecord {
  title: string;
  starts_at: Timestamp;
  /** Exclusive: an all-day event ends at the village's midnight after its last day. */
  ends_at: Timestamp;
  all_day: boolean;
  venue: string;
  description: string;
  image_url: string | null;
  published: boolean;
}

export interface Offer extends VersionedRecord {
  business_id: string;
  title: string;
  terms: string;
  valid_from: CalendarDate;
  valid_to: CalendarDate;
  published: boolean;
}

/** Carries the business's display fields so that Home need not download the directory. */
export interface PublicOffer extends Offer {
  business_name: string;
  business_category: string;
  business_photo_url: string | null;
}

export interface CouncilContact extends VersionedRecord {
  label: string;
  phone: string | null;
  email: string | null;
  hours: string | null;
  /** Marks the emergency line, which the report form also shows. */
  after_hours: boolean;
}

export interface Notice extends VersionedRecord {
  title: string;
  body: string;
  urgent: boolean;
  starts_at: Timestamp;
  ends_at: Timestamp;
}
