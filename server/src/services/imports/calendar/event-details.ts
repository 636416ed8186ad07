import { cleanText, type ImportCandidate } from '@fingerpost/domain/imports/candidate';
import { type CalendarEvent, getText } from './properties';

export const CANCELLED_REASON = 'It is cancelled in the calendar.';

function getWithdrawalReason(event: CalendarEvent): string | undefined {
  if (/^CANCELL?ED$/i.test(getText(event, 'STATUS'))) return CANCELLED_REASON;
  return /^(PRIVATE|CONFIDENTIAL)$/i.test(getText(event, 'CLASS'))
    ? 'It is marked private in the calendar.'
    : undefined;
}

/** Reads what an event's occurrences share: everything but their times. */
export function readEventDetails(event: CalendarEvent): Pick<ImportCandidate, 'values' | 'withdrawalReason'> {
  const texts = {
    title: getText(event, 'SUMMARY'),
    venue: getText(event, 'LOCATION'),
    description: getText(event, 'DESCRIPTION'),
  };
  const entries = Object.entries(texts).flatMap(([key, text]) => (text ? [[key, cleanText(text)]] : []));
  return { values: Object.fromEntries(entries), withdrawalReason: getWithdrawalReason(event) };
}
