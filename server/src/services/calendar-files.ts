import type { VillageEvent } from '@fingerpost/domain/records/guide';
import { getEventDates } from '@fingerpost/domain/rules/event-schedule';
import type { CalendarEntry } from '@fingerpost/domain/schemas/calendar-entry';
import { addDays, type VillageTime } from '@fingerpost/domain/time/calendar';
import { ICalCalendar, type ICalEventData } from 'ical-generator';
import type { Settings } from '../settings';

const PRODUCT_ID = '//Fingerpost//Village guide//EN';
const FEED_REFRESH_SECONDS = 3600;

function toCalendarEvent(entry: CalendarEntry, timeZone: string): ICalEventData {
  const { firstDate, lastDate } = getEventDates(entry, timeZone);
  // Without a `timezone`, ical-generator writes UTC. A CalendarDate parses as UTC midnight, and DTEND is exclusive.
  const [start, end] = entry.all_day ? [firstDate, addDays(lastDate, 1)] : [entry.starts_at, entry.ends_at];
  return {
    id: entry.id,
    summary: entry.title,
    location: entry.venue || null,
    description: entry.description || null,
    allDay: entry.all_day,
    start: new Date(start),
    end: new Date(end),
  };
}

export function buildCalendarFile(entry: CalendarEntry, { now, timeZone }: VillageTime<string>): string {
  const event = { ...toCalendarEvent(entry, timeZone), stamp: now };
  return new ICalCalendar({ prodId: PRODUCT_ID, events: [event] }).toString();
}

export function buildCalendarFeed(events: VillageEvent[], settings: Settings): string {
  return new ICalCalendar({
    prodId: PRODUCT_ID,
    name: `${settings.VILLAGE_NAME} events`,
    ttl: FEED_REFRESH_SECONDS,
    events: events.map((event) => ({
      ...toCalendarEvent(event, settings.VILLAGE_TIME_ZONE),
      stamp: new Date(event.updated_at),
      sequence: event.version,
      url: `${settings.PUBLIC_URL}/events/${event.id}`,
    })),
  }).toString();
}
