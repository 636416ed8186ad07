import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAYS_FROM_EXCEL_EPOCH = 25_569;

/** `options` holds the query parameters under `query`, and the other multipart fields by name. */
export function sendImport(staff, listName, content, { query = {}, ...fields } = {}) {
  const request = staff.post(`/api/staff/imports/${listName}`).query(query);
  for (const [name, value] of Object.entries(fields))
    request.field(name, typeof value === 'string' ? value : JSON.stringify(value));
  return request.attach('file', Buffer.from(content), 'upload');
}

export async function importRows(staff, listName, content, options) {
  return (await sendImport(staff, listName, content, options).expect(200)).body.rows;
}

/** Each event is an array of content lines. */
export function buildCalendar(events, headerLines = []) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...headerLines, ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

function buildCell(value, reference) {
  if (value instanceof Date)
    return `<c r="${reference}" s="1"><v>${value / 86_400_000 + DAYS_FROM_EXCEL_EPOCH}</v></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

export function buildSheetXml(rows) {
  return rows
    .map((cells, rowIndex) => {
      const cellXml = cells.map((value, index) =>
        buildCell(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
      );
      return `<row r="${rowIndex + 1}">${cellXml.join('')}</row>`;
    })
    .join('');
}

/** Builds an .xlsx file from the row XML of each sheet, by name. */
export function buildWorkbook(sheets) {
  const names = Object.keys(sheets);
  const sheetTags = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationships = [...names.map((name) => [name, 'worksheet']), ['styles', 'styles']].map(
    ([name, type]) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${name}.xml"/>`,
  );
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIP_TYPES}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ['xl/styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>'],
    ...names.map((name) => [
      `xl/${name}.xml`,
      `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 });
}
