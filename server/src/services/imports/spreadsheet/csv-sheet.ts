import { findHeadingRow, HEADING_SEARCH_ROW_COUNT } from '@fingerpost/domain/imports/column-match';
import type { SheetRow } from '@fingerpost/domain/imports/row-reader';
import { LIMITS } from '@fingerpost/domain/limits';
import type { ImportListName } from '@fingerpost/domain/records/imports';
import { formatCount } from '@fingerpost/domain/text';
import Papa from 'papaparse';
import { unescapeCsvText } from '../../csv';
import { createFileError, createRowLimitError } from '../file-errors';
import type { Sheet } from './spreadsheet';

const SAMPLE_LENGTH = 50_000;
// Excel's last row. It can write every empty row up to this one.
const MAX_ROW_NUMBER = 1_048_576;

/** Takes Papa's guess for the heading line. Over a whole file, a title row or decimal commas mislead it. */
function findDelimiter(listName: ImportListName, text: string): string {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split(/\n+/, HEADING_SEARCH_ROW_COUNT)
    .map((line) => {
      const { data, meta } = Papa.parse<string[]>(line);
      return { cells: data[0] ?? [], delimiter: meta.delimiter };
    });
  return findHeadingRow(listName, lines)?.delimiter ?? ',';
}

/** Flags the rows whose cells may have shifted, as an unquoted separator or a missing one causes. */
function flagMisalignedRows(rows: SheetRow[], headingCount: number): SheetRow[] {
  const hasTrailingSeparators =
    rows.filter(({ cells }) => cells[headingCount] === '').length * 2 > rows.length;
  return rows.map((row) => {
    const cellCount = row.cells.length - Number(hasTrailingSeparators && row.cells.at(-1) === '');
    if (cellCount === headingCount) return row;
    const mismatch = `This row has ${formatCount(cellCount, 'cell')} under ${formatCount(headingCount, 'heading')}.`;
    return cellCount > headingCount
      ? { ...row, problems: [`${mismatch} Put quotes around any text that has a comma or semicolon.`] }
      : { ...row, notes: [`${mismatch} Check that each value is in its column.`] };
  });
}

export function readCsvSheet(listName: ImportListName, text: string): Sheet {
  const delimiter = findDelimiter(listName, text);
  // Papa recognizes an opening quote only directly after the delimiter.
  const spaceBeforeQuote = new RegExp(`(?<=[${delimiter}]) +(?="[^"])`, 'g');
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text.replace(spaceBeforeQuote, ''), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0)
        throw createFileError(`Row ${rowNumber} has a quotation mark (") that is not closed or not doubled.`);
      const cells = data.map((cell) => unescapeCsvText(cell.trim()));
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (rows.length > LIMITS.importRows + HEADING_SEARCH_ROW_COUNT || rowNumber > MAX_ROW_NUMBER + 1)
        throw createRowLimitError();
    },
  });
  const headingRow = findHeadingRow(listName, rows.slice(0, HEADING_SEARCH_ROW_COUNT));
  return { name: '', rows: flagMisalignedRows(rows, headingRow?.cells.length ?? 0) };
}
