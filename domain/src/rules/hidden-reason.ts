import type { ListName, ListRecords } from '../lists/names';
import type { CalendarDate, Timestamp } from '../records/common';
import type { Business } from '../records/guide';
import type { TimeZone } from '../time/zone-offset';
import { isDateBookable } from './collection-dates';
import { isBusinessVisible } from './visibility';

export type HiddenReason =
  'inactive' | 'needsPin' | 'draft' | 'businessHidden' | 'startsLater' | 'full' | 'bookingClosed' | 'ended';

export interface ListingContext {
  now: Timestamp;
  today: CalendarDate;
  timeZone: TimeZone;
  /** Only offers need it. */
  businessesById: ReadonlyMap<string, Business>;
}

type HiddenRule<Item> = (record: Item, context: ListingContext) => HiddenReason | null;

const HIDDEN_RULES: { [Name in ListName]?: HiddenRule<ListRecords[Name]> } = {
  businesses({ active, lat }) {
    if (lat === null) return 'needsPin';
    return active ? null : 'inactive';
  },
  events({ ends_at, published }, { now }) {
    if (ends_at <= now) return 'ended';
    return published ? null : 'draft';
  },
  offers(offer, { today, businessesById }) {
    const business = businessesById.get(offer.business_id);
    if (offer.valid_to < today) return 'ended';
    if (!offer.published) return 'draft';
    if (business && !isBusinessVisible(business)) return 'businessHidden';
    return offer.valid_from > today ? 'startsLater' : null;
  },
  notices({ starts_at, ends_at }, { now }) {
    if (ends_at <= now) return 'ended';
    return starts_at > now ? 'startsLater' : null;
  },
  'collection-dates'(collectionDate, { today }) {
    if (collectionDate.date < today) return 'ended';
    if (collectionDate.booked >= collectionDate.slots) return 'full';
    return isDateBookable(collectionDate, today) ? null : 'bookingClosed';
  },
};

/** Explains to staff why the public list omits a record. Returns null for a record that is not hidden. */
export function getHiddenReason<Name extends ListName>(
  listName: Name,
  record: ListRecords[Name],
  context: ListingContext,
): HiddenReason | null {
  return HIDDEN_RULES[listName]?.(record, context) ?? null;
}

function getEndMs(record: ListRecords[ListName]): number {
  if ('ends_at' in record) return Date.parse(record.ends_at);
  if ('valid_to' in record) return Date.parse(record.valid_to);
  return 'date' in record ? Date.parse(record.date) : Infinity;
}

/** Keeps the order of current and upcoming records, and follows them with ended ones, latest first. */
export function sortEndedLast<Name extends ListName>(
  listName: Name,
  records: ListRecords[Name][],
  context: ListingContext,
): ListRecords[Name][] {
  const hasEnded = (record: ListRecords[Name]) => getHiddenReason(listName, record, context) === 'ended';
  const endedRecords = records.filter(hasEnded).sort((first, second) => getEndMs(second) - getEndMs(first));
  return records.filter((record) => !hasEnded(record)).concat(endedRecords);
}
