import { LIMITS, MEGABYTE } from '@fingerpost/domain/limits';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { createLimitError } from '../file-errors';

// Deflate expands at most about 1,000 times, so one chunk cannot overshoot the limit by much.
const CHUNK_BYTES = 16 * 1024;
const MAX_GRID_CELL_COUNT = 5_000_000;
const CELL_REFERENCE = /\sr\s*=\s*["']([A-Z]*)([^"']*)/g;

/** Counts the bytes actually inflated, since an archive's declared sizes can be false. */
function unpackFiles(archive: Buffer): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) files.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    unzip.push(archive.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= archive.length);
    if (unpackedBytes > LIMITS.importUnpackedBytes)
      throw createLimitError(
        `A workbook can be at most ${LIMITS.importUnpackedBytes / MEGABYTE} MB unpacked.`,
      );
  }
  return files;
}

/** read-excel-file allocates every cell up to the last one, however sparse the sheet is. */
function countGridCells(sheetXml: string): number {
  let rowCount = 1;
  let columnCount = 1;
  for (const [, letters = '', digits] of sheetXml.matchAll(CELL_REFERENCE)) {
    const columnNumber = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
    rowCount = Math.max(rowCount, Number(digits) || Infinity);
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount * columnCount;
}

/** Returns an uncompressed copy that holds only checked content, so reading it takes bounded memory. */
export function repackWorkbook(archive: Buffer): Buffer {
  const files = unpackFiles(archive);
  const gridCellCount = [...files.values()]
    .filter((content) => content.includes('sheetData'))
    .reduce((total, content) => total + countGridCells(content.toString()), 0);
  if (gridCellCount > MAX_GRID_CELL_COUNT)
    throw createLimitError(
      'A workbook can span at most 5 million cells. Copy the table into a new workbook.',
    );
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}
