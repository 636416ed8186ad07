import ical, { type ParameterValue } from 'node-ical';
import { createFileError } from '../file-errors';
import { decodeText } from '../text-decoding';

const PROPERTY_NAMES = [
  'UID',
  'SEQUENCE',
  'STATUS',
  'CLASS',
  'SUMMARY',
  'LOCATION',
  'DESCRIPTION',
  'DTSTART',
  'DTEND',
  'DURATION',
  'RRULE',
  'RDATE',
  'EXRULE',
  'EXDATE',
  'RECURRENCE-ID',
] as const;

type PropertyName = (typeof PROPERTY_NAMES)[number];

/** A VEVENT, whose values are unescaped but not interpreted. */
export type CalendarEvent = Partial<Record<PropertyName, ParameterValue | ParameterValue[]>>;

export interface CalendarProperty {
  value: string;
  parameters: Record<string, string>;
}

// A Unicode noncharacter, which text never contains.
const BACKSLASH_PLACEHOLDER = '\uffff';

/** Unfolds before decoding too, since some writers fold inside a UTF-8 sequence. */
export function decodeCalendar(data: Buffer): string {
  const unfoldLines = (text: string) => text.replace(/\r?\n[ \t]/g, '');
  return unfoldLines(decodeText(Buffer.from(unfoldLines(data.toString('latin1')), 'latin1')));
}

/**
 * Renames a property to an extension, which node-ical returns uninterpreted. It would otherwise read times in
 * the process's zone, truncate UNTIL, fail the file for one bad rule and use the UID as an object key.
 */
function rewriteLine(line: string): string {
  const name = line.split(/[;:]/, 1).join('').toUpperCase();
  if (name === 'BEGIN' || name === 'END') return /VCALENDAR/i.test(line) ? '' : line.toUpperCase().trim();
  if (!PROPERTY_NAMES.some((propertyName) => propertyName === name)) return '';
  // node-ical misreads `\\n`, drops a line that has U+2028, and strips quotes unless a space follows them.
  const content = line
    .slice(name.length)
    .replaceAll('\\\\', BACKSLASH_PLACEHOLDER)
    .replace(/[\u2028\u2029]/g, '\\n');
  return `X-${name}${content} `;
}

export function parseCalendarEvents(text: string): CalendarEvent[] {
  const countLines = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const damagedFileError = createFileError('This calendar file is damaged or cut short. Export it again.');
  if (countLines(/^BEGIN:/gim) !== countLines(/^END:/gim)) throw damagedFileError;
  try {
    const components = Object.values(ical.sync.parseICS(text.split('\n').map(rewriteLine).join('\n')));
    return components.filter((component) => component?.type === 'VEVENT') as CalendarEvent[];
  } catch {
    throw damagedFileError;
  }
}

export function getProperties(event: CalendarEvent, name: PropertyName): CalendarProperty[] {
  return [event[name] ?? []].flat().map((property) => {
    const { val, params } = typeof property === 'string' ? { val: property, params: {} } : property;
    return {
      value: val.replaceAll(BACKSLASH_PLACEHOLDER, '\\').trim(),
      parameters: Object.fromEntries(
        Object.entries(params).map(([key, value]) => [key.toUpperCase(), String(value)]),
      ),
    };
  });
}

export function getText(event: CalendarEvent, name: PropertyName): string {
  return getProperties(event, name)[0]?.value ?? '';
}
