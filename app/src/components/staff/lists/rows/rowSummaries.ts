import type { ListName, ListRecords } from '@fingerpost/domain/lists/names';
import type { CalendarDate } from '@fingerpost/domain/records/common';
import { REPORT_STATUS_LABELS } from '@fingerpost/domain/records/reports';
import { formatEventTimes, getEventDates } from '@fingerpost/domain/rules/event-schedule';
import type { ListingContext } from '@fingerpost/domain/rules/hidden-reason';
import { formatCount, formatNumber } from '@fingerpost/domain/text';
import { formatDateTime, formatRelativeDate } from '@fingerpost/domain/time/format';
import type { BadgeProps } from '@/components/base/Badge';
import type { IconName } from '@/components/base/Icon';
import { GROUND_STATUS_BADGES } from '@/components/grounds/groundStatusBadges';
import { getCategoryAppearance } from '@/components/guide/categoryAppearance';
import type { Tone } from '@/styles';

export interface RowSummary {
  /** Joined into the subtitle, without those that are empty. */
  details: (string | null | undefined | false)[];
  badge?: BadgeProps | false;
  pictureUrl?: string | null;
  /** Shown as the thumbnail when there is no picture. */
  date?: CalendarDate;
  icon?: IconName;
  tone?: Tone;
}

const SUMMARY_BUILDERS: {
  [Name in ListName]: (record: ListRecords[Name], context: ListingContext) => RowSummary;
} = {
  businesses: ({ category, address, photo_url }) => ({
    ...getCategoryAppearance(category),
    pictureUrl: photo_url,
    details: [category, address],
  }),
  services: ({ category, phone, email }) => ({
    ...getCategoryAppearance(category, 'hand-heart'),
    details: [category, phone ?? email],
  }),
  events(event, { today, timeZone }) {
    const { firstDate, lastDate } = getEventDates(event, timeZone);
    const day = firstDate === lastDate && formatRelativeDate(firstDate, today, 'medium');
    return {
      date: firstDate,
      pictureUrl: event.image_url,
      details: [day, formatEventTimes(event, timeZone), event.venue],
    };
  },
  offers({ business_id, valid_from, valid_to }, { today, businessesById }) {
    const business = businessesById.get(business_id);
    const dates = [valid_from, valid_to].map((date) => formatRelativeDate(date, today, 'short'));
    return { tone: 'warning', pictureUrl: business?.photo_url, details: [business?.name, dates.join(' – ')] };
  },
  'car-parks': ({ capacity, note, closed }) => ({
    tone: 'info',
    details: [formatCount(capacity, 'space'), note],
    badge: closed && { label: 'Closed', icon: 'close-circle', tone: 'danger' },
  }),
  grounds: ({ status, note }) => ({ details: [note], badge: GROUND_STATUS_BADGES[status] }),
  'collection-dates': ({ date, booked, slots }) => ({
    date,
    details: [`${formatNumber(booked)} of ${formatCount(slots, 'slot')} booked`],
  }),
  contacts: ({ phone, email, hours, after_hours }) => ({
    details: [phone, email, hours],
    badge: after_hours && { label: 'After hours', icon: 'phone-alert', tone: 'danger' },
  }),
  notices({ starts_at, ends_at, urgent }, { now, timeZone }) {
    const time = { now: new Date(now), timeZone };
    return {
      tone: urgent ? 'danger' : 'info',
      details: [`From ${formatDateTime(starts_at, time)} until ${formatDateTime(ends_at, time)}`],
      badge: urgent && { label: 'Urgent', icon: 'alert', tone: 'danger' },
    };
  },
  'reply-templates': ({ body, status }) => ({
    tone: 'teal',
    details: [body],
    badge: status !== null && { label: REPORT_STATUS_LABELS[status], icon: 'arrow-right', tone: 'info' },
  }),
};

export function buildRowSummary<Name extends ListName>(
  listName: Name,
  record: ListRecords[Name],
  context: ListingContext,
): RowSummary {
  return SUMMARY_BUILDERS[listName](record, context);
}
