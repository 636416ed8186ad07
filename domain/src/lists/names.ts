import type { CollectionDate } from '../records/bookings';
import type { VersionedRecord } from '../records/common';
import type { Ground } from '../records/grounds';
import type {
  Business,
  CommunityService,
  CouncilContact,
  Notice,
  Offer,
  PublicBusiness,
  PublicOffer,
  VillageEvent,
} from '../records/guide';
import type { CarPark } from '../records/parking';
import type { ReplyTemplate } from '../records/report-desk';

/** The record type of each list that staff edit. */
export interface ListRecords {
  businesses: Business;
  services: CommunityService;
  events: VillageEvent;
  offers: Offer;
  'car-parks': CarPark;
  grounds: Ground;
  'collection-dates': CollectionDate;
  contacts: CouncilContact;
  notices: Notice;
  'reply-templates': ReplyTemplate;
}

export type ListName = keyof ListRecords;

/** The values that a create or an update may set. The list's description says which are required. */
export type ListValues<Name extends ListName> = Partial<Omit<ListRecords[Name], keyof VersionedRecord>>;

export const PUBLIC_LIST_NAMES = [
  'businesses',
  'services',
  'events',
  'offers',
  'car-parks',
  'grounds',
  'collection-dates',
  'contacts',
  'notices',
] as const satisfies ListName[];

export type PublicListName = (typeof PUBLIC_LIST_NAMES)[number];

export interface PublicRecords extends Omit<ListRecords, 'businesses' | 'offers' | 'reply-templates'> {
  businesses: PublicBusiness;
  offers: PublicOffer;
}

export const LIST_NAMES: readonly ListName[] = [...PUBLIC_LIST_NAMES, 'reply-templates'];
