import type { PublicRecords } from '@fingerpost/domain/lists/names';
import { getListingDate } from '@fingerpost/domain/rules/event-schedule';
import { getToday, type VillageTime } from '@fingerpost/domain/time/calendar';
import { formatRelativeDate } from '@fingerpost/domain/time/format';
import type { SearchableListName } from '@/lib/search/searchFields';
import { GROUND_STATUS_BADGES } from '../grounds/groundStatusBadges';
import { getCategoryAppearance, getServiceAppearance } from '../guide/categoryAppearance';
import { EVENT_APPEARANCE } from '../guide/events/eventAppearance';
import type { SearchResult } from './searchRows';

function joinFacts(...facts: (string | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Describes each kind of record as a row of Search. */
export const RESULT_BUILDERS: {
  [Name in SearchableListName]: (record: PublicRecords[Name], time: VillageTime) => SearchResult;
} = {
  businesses: ({ id, name, category, address }) => ({
    title: name,
    subtitle: joinFacts(category, address),
    ...getCategoryAppearance(category),
    target: ['BusinessDetail', { id }],
  }),
  services: ({ id, name, category }) => ({
    title: name,
    subtitle: category,
    ...getServiceAppearance(category),
    target: ['ServiceDetail', { id }],
  }),
  events: (event, time) => ({
    title: event.title,
    subtitle: joinFacts(
      formatRelativeDate(getListingDate(event, time), getToday(time), 'medium'),
      event.venue,
    ),
    ...EVENT_APPEARANCE,
    target: ['EventDetail', { id: event.id }],
  }),
  offers: ({ title, business_id, business_name }) => ({
    title,
    subtitle: business_name,
    icon: 'tag',
    tone: 'warning',
    target: ['BusinessDetail', { id: business_id }],
  }),
  grounds({ name, status, note }) {
    const { label, icon, tone } = GROUND_STATUS_BADGES[status];
    return { title: name, subtitle: joinFacts(label, note), icon, tone, target: ['Grounds'] };
  },
  'car-parks': ({ name, note }) => ({
    title: name,
    subtitle: note,
    icon: 'parking',
    tone: 'info',
    target: ['Parking'],
  }),
  contacts: ({ label, phone, email }) => ({
    title: label,
    subtitle: phone ?? email,
    icon: 'phone',
    target: ['Contact'],
  }),
};
