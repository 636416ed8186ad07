import type { Village } from '@fingerpost/domain/records/village';
import { getEventDates } from '@fingerpost/domain/rules/event-schedule';
import type { CalendarEntry } from '@fingerpost/domain/schemas/calendar-entry';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { ApiClient } from '@/lib/apiClient';
import { showToast } from '@/lib/toasts';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export interface CalendarContext {
  village: Village;
  api: ApiClient;
}

async function requestEditorAccess(): Promise<boolean> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !needsPermission || (await requestCalendarPermissionsAsync()).granted;
}

function toEditorTimes(entry: CalendarEntry, village: Village) {
  if (!entry.all_day)
    return {
      startDate: new Date(entry.starts_at),
      endDate: new Date(entry.ends_at),
      timeZone: village.time_zone,
    };
  // The editor reads all-day dates in the device's zone. Noon avoids a midnight end, whose meaning varies by app.
  const { firstDate, lastDate } = getEventDates(entry, village.utc_offsets);
  return { startDate: new Date(`${firstDate}T12:00:00`), endDate: new Date(`${lastDate}T12:00:00`) };
}

/** Opens the system's event editor, filled in with `entry`. */
export async function addToCalendar(entry: CalendarEntry, { village }: CalendarContext): Promise<void> {
  if (!(await requestEditorAccess())) {
    showToast('Allow calendar access in Settings to add this.', 'info', {
      label: 'Open settings',
      onPress: () => void openSettings(),
    });
    return;
  }
  try {
    const { action } = await createEventInCalendarAsync({
      title: entry.title,
      location: entry.venue,
      notes: entry.description,
      allDay: entry.all_day,
      ...toEditorTimes(entry, village),
    });
    // Android reports `done` whether or not the event was saved.
    if (action === 'saved') showToast('Added to your calendar.');
  } catch {
    showToast('Your calendar could not be opened. Check that a calendar app is installed.', 'danger');
  }
}
