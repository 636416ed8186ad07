import type { ImportRecord } from '../records/imports';
import { normalizeText } from '../text';
import { type ImportCandidate, quoteText, RowError } from './candidate';
import { type DateSettings, readEventEnd, readEventStart } from './event-time-text';
import { findWeekdayLabel, parseWeeklyHours } from './weekly-hours-text';

export interface Cell {
  heading: string;
  text: string;
}

/** Converts a field's non-blank cells. It may read earlier fields from `candidate` and add to its notes. */
type FieldReader = (cells: Cell[], candidate: ImportCandidate, settings: DateSettings) => ImportRecord;

const DEGREES = /^([+-]?\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?°? ?([nsew])?$/;
const MAX_WEEKLY_HOURS_LENGTH = 3000;

function getTexts(cells: Cell[]): string[] {
  return cells.map((cell) => cell.text);
}

export function joinCells(cells: Cell[]): string {
  return getTexts(cells).join(', ');
}

function readBoolean(cells: Cell[]): boolean {
  const text = joinCells(cells);
  if (/^(y|yes|true|1|x|✓|active|published)$/i.test(text)) return true;
  if (/^(n|no|false|0|inactive|unpublished|hidden|draft)$/i.test(text)) return false;
  throw new RowError(`${quoteText(text)} is not yes or no.`);
}

function readDegrees(cells: Cell[]): number {
  const text = joinCells(cells);
  // Degrees never reach 1,000, so a comma can only be the decimal mark.
  const [, number, hemisphere] =
    DEGREES.exec(normalizeText(text).replace(/[−–]/, '-').replace(',', '.')) ?? [];
  if (!number) throw new RowError(`${quoteText(text)} is not a number of degrees, like -33.815.`);
  return hemisphere === 's' || hemisphere === 'w' ? -Math.abs(Number(number)) : Number(number);
}

/** Omits a suburb or postcode that the street address already has after a comma. */
function readAddress(cells: Cell[]): ImportRecord {
  const [street = '', ...otherParts] = getTexts(cells);
  const locality = ` ${normalizeText(street.split(',').slice(1).join(' '))} `;
  const newParts = otherParts.filter((part) => !locality.includes(` ${normalizeText(part)} `));
  return { address: [street, ...newParts].join(', ') };
}

function readPhone(cells: Cell[], { notes }: ImportCandidate): ImportRecord {
  const phone = joinCells(cells);
  if (/^\d[.,]\d+E\+\d+$/i.test(phone))
    throw new RowError(
      `${quoteText(phone)} lost its digits in a spreadsheet. Format the column as text and type it again.`,
    );
  if (/^[1-9]\d{8}$/.test(phone))
    notes.push('The phone number may have lost its leading 0 in a spreadsheet.');
  return { phone };
}

function readWeeklyHours(cells: Cell[], { values, notes }: ImportCandidate): ImportRecord {
  const hours = cells
    .map(({ heading, text }) => `${findWeekdayLabel(heading.toLowerCase()) ?? ''} ${text}`.trim())
    .join('\n');
  const weeklyHours = hours.length <= MAX_WEEKLY_HOURS_LENGTH && parseWeeklyHours(hours);
  if (weeklyHours) return { weekly_hours: weeklyHours };
  // In an exported row this is a typing error, which must not replace the stored hours.
  if (values.id)
    throw new RowError(`${quoteText(hours)} cannot be read. Write it like Mon-Fri 9am-5pm; Sat 9am-noon.`);
  notes.push(
    'The hours are not exact times like 9am-5pm, so they are shown as text and not used for Open now.',
  );
  return { weekly_hours: null, hours };
}

function createPictureReader(key: 'photo_url' | 'image_url'): FieldReader {
  return (cells, { notes }) => {
    const url = joinCells(cells);
    if (url.startsWith('/')) return { [key]: url };
    notes.push('The picture is left out. Upload it here after importing.');
    return {};
  };
}

/** By field key. Any other field is its cells' text. */
export const FIELD_READERS: Record<string, FieldReader> = {
  address: readAddress,
  phone: readPhone,
  weekly_hours: readWeeklyHours,
  hours: (cells, { values }) => ({ hours: [values.hours, ...getTexts(cells)].filter(Boolean).join('\n') }),
  lat: (cells) => ({ lat: readDegrees(cells) }),
  lng: (cells) => ({ lng: readDegrees(cells) }),
  active: (cells) => ({ active: readBoolean(cells) }),
  published: (cells) => ({ published: readBoolean(cells) }),
  all_day: (cells) => ({ all_day: readBoolean(cells) }),
  starts_at: (cells, candidate, settings) => readEventStart(getTexts(cells), candidate, settings),
  ends_at: (cells, candidate, settings) => readEventEnd(getTexts(cells), candidate, settings),
  photo_url: createPictureReader('photo_url'),
  image_url: createPictureReader('image_url'),
};
