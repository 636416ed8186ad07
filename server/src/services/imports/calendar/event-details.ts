import { cleanText, type ImportCandidate } from '@fingerpost/domain/imports/candidate';
import { type CalendarEvent, getText } from './properties';

export const CANCELLED_REASON = 'It is cancelled in the calendar.';

const HTML_ENTITIES = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ', '#39': "'" }),
);

function getWithdrawalReason(event: CalendarEvent): string | undefined {
  if (/^CANCELL?ED$/i.test(getText(event, 'STATUS'))) return CANCELLED_REASON;
  return /^(PRIVATE|CONFIDENTIAL)$/i.test(getText(event, 'CLASS'))
    ? 'It is marked private in the calendar.'
    : undefined;
}

/** Google Calendar writes its editor's few HTML tags into DESCRIPTION, which is plain text everywhere else. */
function readDescription(event: CalendarEvent): string {
  const description = getText(event, 'DESCRIPTION');
  if (!getText(event, 'UID').endsWith('@google.com')) return description;
  return description
    .replace(/<a href="([^"<>]*)"[^<>]*>([^<]*)/g, (_, url, label) =>
      url.includes(label) ? label : `${label} (${url})`,
    )
    .replace(/<br ?\/?>|<[ou]l>|<\/(p|li)>/g, '\n')
    .replaceAll('<li>', '• ')
    .replace(/<\/?(a|b|i|u|p|em|strong|span|li|[ou]l|html-blob)( [^<>]*)?>/g, '')
    .replace(/&(#?\w+);/g, (entity, name) => HTML_ENTITIES.get(name) ?? entity);
}

/** Reads what an event's occurrences share: everything but their times. */
export function readEventDetails(event: CalendarEvent): Pick<ImportCandidate, 'values' | 'withdrawalReason'> {
  const texts = {
    title: getText(event, 'SUMMARY'),
    venue: getText(event, 'LOCATION'),
    description: readDescription(event),
  };
  const entries = Object.entries(texts).flatMap(([key, text]) => (text ? [[key, cleanText(text)]] : []));
  return { values: Object.fromEntries(entries), withdrawalReason: getWithdrawalReason(event) };
}
