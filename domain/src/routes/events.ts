import { calendarEntrySchema } from '../schemas/calendar-entry';
import { defineRoutes, FILE_REPLY } from './route';

export const eventRoutes = defineRoutes({
  getCalendarFeed: { method: 'GET', path: '/events.ics', access: 'public', reply: FILE_REPLY },
  /** Formats one entry as an iCalendar file. It stores nothing. */
  createCalendarFile: {
    method: 'POST',
    path: '/calendar-files',
    access: 'public',
    body: calendarEntrySchema,
    reply: FILE_REPLY,
  },
});
