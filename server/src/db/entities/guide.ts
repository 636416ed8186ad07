import type { Timestamp } from '@fingerpost/domain/records/common';
import type {
  Business,
  CommunityService,
  CouncilContact,
  Notice,
  Offer,
  VillageEvent,
} from '@fingerpost/domain/records/guide';
import { EntitySchema } from 'typeorm';
import {
  allowNull,
  boolean,
  bytes,
  date,
  float,
  integer,
  json,
  primaryUuid,
  text,
  timestamp,
  uuid,
  versionedColumns,
} from './columns';

export const businessEntity = new EntitySchema<Business>({
  name: 'businesses',
  columns: {
    ...versionedColumns,
    name: text,
    category: text,
    address: text,
    lat: allowNull(float),
    lng: allowNull(float),
    phone: allowNull(text),
    website: allowNull(text),
    hours: text,
    weekly_hours: allowNull(json),
    description: text,
    photo_url: allowNull(text),
    active: boolean,
  },
});

export const serviceEntity = new EntitySchema<CommunityService>({
  name: 'services',
  columns: {
    ...versionedColumns,
    name: text,
    category: text,
    description: text,
    eligibility: allowNull(text),
    hours: allowNull(text),
    phone: allowNull(text),
    email: allowNull(text),
  },
});

export const eventEntity = new EntitySchema<VillageEvent>({
  name: 'events',
  columns: {
    ...versionedColumns,
    title: text,
    starts_at: timestamp,
    ends_at: timestamp,
    all_day: boolean,
    venue: text,
    description: text,
    image_url: allowNull(text),
    published: boolean,
  },
});

/** Links an event to the calendar occurrence that it was imported from. */
export interface EventSource {
  event_id: string;
  /** A hash of the occurrence's UID and original start. */
  source_key: string;
  /** True when the calendar, rather than staff, unpublished the event. */
  withdrawn: boolean;
}

export const eventSourceEntity = new EntitySchema<EventSource>({
  name: 'event_sources',
  columns: { event_id: primaryUuid, source_key: text, withdrawn: boolean },
});

export const offerEntity = new EntitySchema<Offer>({
  name: 'offers',
  columns: {
    ...versionedColumns,
    business_id: uuid,
    title: text,
    terms: text,
    valid_from: date,
    valid_to: date,
    published: boolean,
  },
});

export const contactEntity = new EntitySchema<CouncilContact>({
  name: 'contacts',
  columns: {
    ...versionedColumns,
    label: text,
    phone: allowNull(text),
    email: allowNull(text),
    hours: allowNull(text),
    after_hours: boolean,
  },
});

export const noticeEntity = new EntitySchema<Notice>({
  name: 'notices',
  columns: {
    ...versionedColumns,
    title: text,
    body: text,
    urgent: boolean,
    starts_at: timestamp,
    ends_at: timestamp,
  },
});

/** One stored size of a listing picture, as WebP. */
export interface PictureRow {
  id: string;
  width: number;
  data: Buffer;
  created_at: Timestamp;
}

export const pictureEntity = new EntitySchema<PictureRow>({
  name: 'pictures',
  columns: { id: primaryUuid, width: { ...integer, primary: true }, data: bytes, created_at: timestamp },
});
