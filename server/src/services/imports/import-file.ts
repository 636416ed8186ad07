import type { ImportCandidate } from '@fingerpost/domain/imports/candidate';
import { resolveDateRange } from '@fingerpost/domain/imports/date-range';
import type { DateRange } from '@fingerpost/domain/records/common';
import type { ImportListName, ImportReply } from '@fingerpost/domain/records/imports';
import type { SpreadsheetOptions } from '@fingerpost/domain/routes/imports';
import type { VillageTime } from '@fingerpost/domain/time/calendar';
import { createValidationError } from '../../errors';
import { readCalendar } from './calendar/occurrences';
import { createFileError, createUnsupportedFormatError } from './file-errors';
import { readCsvSheet } from './spreadsheet/csv-sheet';
import { readExcelSheets } from './spreadsheet/excel-sheets';
import { readSpreadsheet, type Sheet } from './spreadsheet/spreadsheet';
import { decodeText } from './text-decoding';

export interface ImportFile extends Omit<ImportReply, 'rows'> {
  listName: ImportListName;
  candidates: ImportCandidate[];
}

const SAMPLE_BYTES = 512;
const ZIP_SIGNATURE = 'PK\x03\x04';
// An .xls or password-protected workbook, a PDF, a picture, HTML, XML or JSON.
const UNSUPPORTED_FORMAT = /[\x01-\x08]|^%PDF|^\s*(<|\[?\s*\{)/;

/** Recognizes the format by content, since file names and media types are unreliable. */
export async function readImportFile(
  listName: ImportListName,
  data: Buffer,
  options: SpreadsheetOptions & Partial<DateRange>,
  time: VillageTime<string>,
): Promise<ImportFile> {
  const readSheets = (sheets: Sheet[]) => ({
    listName,
    ...readSpreadsheet(listName, sheets, options, time.timeZone),
  });
  if (data.indexOf(ZIP_SIGNATURE) === 0) return readSheets(await readExcelSheets(data));

  const sample = decodeText(data.subarray(0, SAMPLE_BYTES));
  if (/BEGIN:VCALENDAR/i.test(sample)) {
    if (listName !== 'events') throw createFileError('This is a calendar file. Import it under Events.');
    const range = resolveDateRange(options, time);
    if (range.to < range.from)
      throw createValidationError({ to: 'The last day cannot be before the first.' });
    return { listName, calendar: range, candidates: await readCalendar(data, range, time.timeZone) };
  }

  if (UNSUPPORTED_FORMAT.test(sample)) throw createUnsupportedFormatError();
  return readSheets([readCsvSheet(listName, decodeText(data))]);
}
