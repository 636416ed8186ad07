import type { ImportCandidate } from '@fingerpost/domain/imports/candidate';
import {
  findHeadingRow,
  HEADING_SEARCH_ROW_COUNT,
  matchColumns,
  MAX_COLUMN_COUNT,
} from '@fingerpost/domain/imports/column-match';
import { detectDateOrder } from '@fingerpost/domain/imports/date-text';
import { createRowReader, type SheetRow } from '@fingerpost/domain/imports/row-reader';
import { LIMITS } from '@fingerpost/domain/limits';
import { getListFields } from '@fingerpost/domain/lists/descriptions';
import type { ImportColumn, ImportListName, SpreadsheetLayout } from '@fingerpost/domain/records/imports';
import type { SpreadsheetOptions } from '@fingerpost/domain/routes/imports';
import { createValidationError } from '../../../errors';
import { createFileError, createLimitError, createRowLimitError } from '../file-errors';

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

const MAX_EXAMPLE_LENGTH = 100;

function assertFieldKeys(listName: ImportListName, { columns = [], values = {} }: SpreadsheetOptions): void {
  const fieldKeys = ['id', ...getListFields(listName).map(([key]) => key)];
  if ([...columns, ...Object.keys(values)].some((key) => key !== null && !fieldKeys.includes(key)))
    throw createValidationError({ columns: `Use only these fields: ${fieldKeys.join(', ')}.` });
}

function findTable(listName: ImportListName, sheets: Sheet[]) {
  const headingRow = findHeadingRow(
    listName,
    sheets.flatMap(({ rows }) => rows.slice(0, HEADING_SEARCH_ROW_COUNT)),
  );
  const sheet = headingRow && sheets.find(({ rows }) => rows.includes(headingRow));
  if (!sheet) throw createFileError('This file is empty.');
  // A paginated export repeats its headings.
  const dataRows = sheet.rows.filter(
    ({ rowNumber, cells }) =>
      rowNumber > headingRow.rowNumber && cells.some((cell, index) => cell !== headingRow.cells[index]),
  );
  if (headingRow.cells.length > MAX_COLUMN_COUNT)
    throw createLimitError(`An import can hold at most ${MAX_COLUMN_COUNT} columns.`);
  if (dataRows.length > LIMITS.importRows) throw createRowLimitError();
  if (dataRows.length === 0)
    throw createFileError('This file needs a row of headings with at least one row below it.');
  return { sheet, headingRow, dataRows };
}

/** Flags a row with one value in a table whose rows mostly have several. */
function flagCaptionRows(rows: SheetRow[]): SheetRow[] {
  const hasOneValue = ({ cells }: SheetRow) => cells.filter(Boolean).length === 1;
  if (rows.filter(hasOneValue).length * 2 > rows.length) return rows;
  const problems = ['This row has only one value, so it looks like a subheading or a footnote.'];
  return rows.map((row) => (hasOneValue(row) ? { ...row, problems } : row));
}

function getDateCells(columns: ImportColumn[], rows: SheetRow[]): string[] {
  return columns.flatMap(({ field }, index) =>
    field === 'starts_at' || field === 'ends_at' ? rows.map(({ cells }) => cells[index] ?? '') : [],
  );
}

/** Reads `options.sheet` or, by default, the sheet with the most recognized headings. */
export function readSpreadsheet(
  listName: ImportListName,
  sheets: Sheet[],
  options: SpreadsheetOptions,
  timeZone: string,
): { spreadsheet: SpreadsheetLayout; candidates: ImportCandidate[] } {
  assertFieldKeys(listName, options);
  const selectedSheets = sheets.filter(({ name }) => name === (options.sheet ?? name));
  if (selectedSheets.length === 0)
    throw createValidationError({ sheet: 'The file has no sheet of that name.' });
  const { sheet, headingRow, dataRows } = findTable(listName, selectedSheets);

  const fieldKeys = options.columns ?? matchColumns(listName, headingRow.cells);
  const columns = headingRow.cells.map((heading, index) => ({
    heading,
    example: dataRows.find(({ cells }) => cells[index])?.cells[index]?.slice(0, MAX_EXAMPLE_LENGTH) ?? '',
    field: fieldKeys[index] ?? null,
  }));
  const detectedOrder = detectDateOrder(getDateCells(columns, dataRows));
  const dateOrder = options.date_order ?? detectedOrder.dateOrder;

  return {
    candidates: flagCaptionRows(dataRows).map(
      createRowReader(listName, columns, options.values ?? {}, { timeZone, dateOrder }),
    ),
    spreadsheet: {
      sheet_names: sheets.filter(({ rows }) => rows.length > 1).map(({ name }) => name),
      sheet: sheet.name,
      heading_row_number: headingRow.rowNumber,
      columns,
      has_ambiguous_dates: detectedOrder.isAmbiguous,
    },
  };
}
