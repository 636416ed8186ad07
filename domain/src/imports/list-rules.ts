import type { Coordinates } from '../records/common';
import type { ImportListName, ImportRecord } from '../records/imports';
import { getDistanceMeters } from '../rules/geography';
import { formatNumber, normalizeText } from '../text';
import { addDays, getStartOfDay, HOUR_MS, toCalendarDate, type VillageTime } from '../time/calendar';
import type { ImportCandidate } from './candidate';

const DEFAULT_CATEGORY = 'Other';

const DISTANT_PIN_METERS = 100_000;

export interface ImportSettings extends VillageTime {
  center: Coordinates;
}

/** Adds values, notes or problems to `candidate`. `stored` is its matching record, or empty without one. */
type CompletionStep = (candidate: ImportCandidate, stored: ImportRecord, settings: ImportSettings) => void;

interface ListImportRules {
  /** Identifies a record when its row has no known id. */
  getMatchKey(record: ImportRecord): string;
  completionSteps: CompletionStep[];
}

export function toMatchText(text = ''): string {
  return normalizeText(text.replace(/[.,]/g, ' '));
}

const fillCategory: CompletionStep = ({ values, notes }, stored) => {
  if (values.category ?? stored.category) return;
  values.category = DEFAULT_CATEGORY;
  notes.push(`It has no category, so it goes under ${DEFAULT_CATEGORY}.`);
};

const checkPin: CompletionStep = ({ values, notes, problems }, stored, { center }) => {
  const { lat = null, lng = null } = values;
  if (lat === null || lng === null) {
    if (lat !== lng) problems.push('Give both latitude and longitude, or neither.');
  } else if (lat === 0 && lng === 0) {
    // Databases export an unknown position as 0, 0.
    delete values.lat;
    delete values.lng;
  } else if (lat !== stored.lat || lng !== stored.lng) {
    const meters = getDistanceMeters(center, { lat, lng });
    if (meters > DISTANT_PIN_METERS)
      notes.push(`Its pin is ${formatNumber(Math.round(meters / 1000))} km from the village.`);
  }
};

const keepClosedDates: CompletionStep = ({ values }, stored) => {
  if (values.weekly_hours?.closed_dates.length === 0 && stored.weekly_hours)
    values.weekly_hours.closed_dates = stored.weekly_hours.closed_dates;
};

const fillEventEnd: CompletionStep = ({ values, notes }, stored, { timeZone }) => {
  const { starts_at: startsAt, ends_at: endsAt = startsAt } = values;
  if (!startsAt || endsAt !== startsAt) return;
  const addDuration = (durationMs: number) => new Date(Date.parse(startsAt) + durationMs).toISOString();
  if (startsAt === stored.starts_at) {
    values.ends_at = stored.ends_at;
  } else if (values.all_day) {
    values.ends_at = getStartOfDay(addDays(toCalendarDate(startsAt, timeZone), 1), timeZone);
  } else if (stored.starts_at && stored.ends_at && !stored.all_day) {
    values.ends_at = addDuration(Date.parse(stored.ends_at) - Date.parse(stored.starts_at));
  } else {
    values.ends_at = addDuration(HOUR_MS);
    notes.push('It has no end time, so it runs for one hour.');
  }
};

const noteEndedEvent: CompletionStep = ({ values, notes }, stored, { now }) => {
  if (values.ends_at && values.ends_at !== stored.ends_at && Date.parse(values.ends_at) <= now.getTime())
    notes.push('It has already ended, so it will not be shown.');
};

export const LIST_IMPORT_RULES: Record<ImportListName, ListImportRules> = {
  businesses: {
    getMatchKey: ({ name, address }) => `${toMatchText(name)}\n${toMatchText(address)}`,
    completionSteps: [fillCategory, checkPin, keepClosedDates],
  },
  services: { getMatchKey: ({ name }) => toMatchText(name), completionSteps: [fillCategory] },
  events: {
    getMatchKey: ({ title, starts_at }) => `${toMatchText(title)}\n${starts_at}`,
    completionSteps: [fillEventEnd, noteEndedEvent],
  },
};
