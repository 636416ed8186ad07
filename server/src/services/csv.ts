import Papa from 'papaparse';

/** Pass a number as a number: as text, a negative one is escaped like a formula. */
export type CsvCell = string | number | null;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

// A spreadsheet evaluates a formula and drops a number's leading zero. Text that already has
// apostrophes before either is escaped too, which makes `unescapeCsvText` an exact inverse.
const UNSAFE_TEXT = /^'*(\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$)/;

function formatLines(rows: CsvCell[][]): string {
  const lines = Papa.unparse(rows, {
    newline: LINE_BREAK,
    escapeFormulae: UNSAFE_TEXT,
    // LibreOffice also splits unquoted cells at these by default.
    quotes: (cell) => /[;\t]/.test(cell),
  });
  return rows.length === 0 ? '' : lines + LINE_BREAK;
}

export function formatCsv(header: string[], rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + formatLines([header, ...rows]);
}

/** Yields one chunk per batch, for a streamed `FileReply.body`. */
export async function* streamCsv(header: string[], batches: AsyncIterable<CsvCell[][]>) {
  yield formatCsv(header, []);
  for await (const rows of batches) yield formatLines(rows);
}

/** Removes the apostrophe that an export added. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && UNSAFE_TEXT.test(text) ? text.slice(1) : text;
}
