import type { PublicListName, PublicRecords } from '../lists/names';
import type { CalendarDate, Timestamp } from '../records/common';
import type { Business, PublicBusiness } from '../records/guide';
import { addDays, getStartOfDay, getToday, type VillageTime } from '../time/calendar';
import { isDateBookable } from './collection-dates';

export function isBusinessVisible(business: Business): business is PublicBusiness {
  return business.active && business.lat !== null && business.lng !== null;
}

type VisibilityRule<Item> = (record: Item, time: { now: Timestamp; today: CalendarDate }) => boolean;

const VISIBILITY_RULES: { [Name in PublicListName]?: VisibilityRule<PublicRecords[Name]> } = {
  businesses: isBusinessVisible,
  events: (event, { now }) => event.published && event.ends_at > now,
  offers: (offer, { today }) => offer.published && offer.valid_from <= today && today <= offer.valid_to,
  notices: (notice, { now }) => notice.starts_at <= now && now < notice.ends_at,
  'collection-dates': (collectionDate, { today }) => isDateBookable(collectionDate, today),
};

/** The server filters each reply with this, and the app filters its cached copy again. */
export function selectVisibleRecords<Name extends PublicListName>(
  listName: Name,
  records: PublicRecords[Name][],
  time: VillageTime,
): PublicRecords[Name][] {
  const isVisible = VISIBILITY_RULES[listName];
  if (!isVisible) return records;
  const ruleTime = { now: time.now.toISOString(), today: getToday(time) };
  const visibleRecords = records.filter((record) => isVisible(record, ruleTime));
  // Returning the same array keeps memoized consumers from recomputing on each clock tick.
  return visibleRecords.length === records.length ? records : visibleRecords;
}

/** Returns the earliest time at which `selectVisibleRecords` could change without a write. */
export function getNextVisibilityChange(records: PublicRecords[PublicListName][], time: VillageTime): Date {
  const now = time.now.toISOString();
  const nextMidnight = getStartOfDay(addDays(getToday(time), 1), time.timeZone);
  const earliest = records
    .flatMap((record) => ('ends_at' in record ? [record.starts_at, record.ends_at] : []))
    .filter((boundary) => boundary > now)
    .reduce((first, second) => (first < second ? first : second), nextMidnight);
  return new Date(earliest);
}
