import { quoteText, RowError } from '@fingerpost/domain/imports/candidate';
import ical, { type VEvent } from 'node-ical';

/** Returns the IANA zone of a TZID, or the village's for a time that has none. */
export type TimeZoneResolver = (tzid: string) => string;

// node-ical resolves these to the process's zone.
const OUTLOOK_CUSTOM_ZONE = /^(tzone:|Customized Time Zone|\(no TZ description\))/;

/** Returns the zone that node-ical gives a DTSTART with `parameters`, if that is an IANA zone. */
function findIanaZone(parameters: string, year: string, definition?: string): string | undefined {
  // node-ical exposes its zone table only through a parsed event.
  const lines = [
    definition,
    'BEGIN:VEVENT',
    'UID:event',
    `DTSTART${parameters}:${year}0101T120000`,
    'END:VEVENT',
  ];
  try {
    const { tz = '' } = (ical.sync.parseICS(lines.join('\n')).event as VEvent).start;
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: tz }).resolvedOptions();
    // An abbreviation is ambiguous: EST names both Sydney and New York.
    return tz.includes('/') || timeZone === 'UTC' ? timeZone : undefined;
  } catch {
    return undefined;
  }
}

/** Resolves an IANA or Windows zone by name, and any other by the offsets that the file defines for `year`. */
export function createTimeZoneResolver(
  calendarText: string,
  villageZone: string,
  year: string,
): TimeZoneResolver {
  const zonesByTzid = new Map<string, string | undefined>([['', villageZone]]);
  const definitions = new Map(
    calendarText
      .split(/^(?=BEGIN:V(?:TIMEZONE|EVENT))/m)
      .filter((block) => block.startsWith('BEGIN:VTIMEZONE'))
      .map((block) => [
        /^TZID:(.*)/m.exec(block)?.[1]?.replaceAll('\\', ''),
        block.replace(/^TZID:.*/m, 'TZID:Defined'),
      ]),
  );

  function findZone(tzid: string): string | undefined {
    const namedZone = OUTLOOK_CUSTOM_ZONE.test(tzid)
      ? undefined
      : findIanaZone(`;TZID="${tzid.replace('(GMT', '(UTC')}"`, year);
    return namedZone ?? findIanaZone('', year, definitions.get(tzid));
  }

  return (tzid) => {
    if (!zonesByTzid.has(tzid)) zonesByTzid.set(tzid, findZone(tzid));
    const zone = zonesByTzid.get(tzid);
    if (!zone) throw new RowError(`The time zone ${quoteText(tzid)} is not known.`);
    return zone;
  };
}
