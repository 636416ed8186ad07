import { eventRoutes } from '@fingerpost/domain/routes/events';
import type { CalendarEntry } from '@fingerpost/domain/schemas/calendar-entry';
import { showErrorToast, showToast } from '@/lib/toasts';
import type { CalendarContext } from './calendar';
import { saveFile } from './files';

/** Downloads `entry` as an iCalendar file. The server writes it, which keeps that library out of the first load. */
export async function addToCalendar(entry: CalendarEntry, { api }: CalendarContext): Promise<void> {
  await api
    .download(eventRoutes.createCalendarFile, { body: entry })
    .then(saveFile)
    .then(() => showToast('Open the downloaded file to add it to your calendar.'), showErrorToast);
}
