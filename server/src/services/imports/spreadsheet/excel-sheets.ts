import type { SheetRow } from '@fingerpost/domain/imports/row-reader';
import readWorkbook from 'read-excel-file/node';
import { ServiceError } from '../../../errors';
import { unescapeCsvText } from '../../csv';
import { createFileError } from '../file-errors';
import { repackWorkbook } from './excel-archive';
import type { Sheet } from './spreadsheet';

const MIDNIGHT = 'T00:00:00';

/** A date cell holds wall-clock time as UTC, less a floating-point error. A bare time falls in 1899 or 1904. */
function formatDateCell(cell: Date): string {
  const isoString = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  return isoString.slice(isoString < '1905' ? 11 : 0, 19);
}

function hasDateAndTime(cell: unknown): boolean {
  return cell instanceof Date && /T(?!00:00:00)/.test(formatDateCell(cell));
}

function convertRows(grid: unknown[][]): SheetRow[] {
  return grid.flatMap((row, rowIndex) => {
    const cells = row.map((cell, index) => {
      if (!(cell instanceof Date)) return unescapeCsvText(String(cell ?? ''));
      // Excel stores a bare date as its midnight. It is a time only beside a date that has one.
      const isTime = [row[index - 1], row[index + 1]].some(hasDateAndTime);
      return isTime ? formatDateCell(cell) : formatDateCell(cell).replace(MIDNIGHT, '');
    });
    return cells.some(Boolean) ? [{ rowNumber: rowIndex + 1, cells }] : [];
  });
}

export async function readExcelSheets(data: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(repackWorkbook(data));
    return sheets.map((sheet) => ({ name: sheet.sheet, rows: convertRows(sheet.data) }));
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    throw createFileError('This file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV.');
  }
}
