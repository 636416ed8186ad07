import iconv from 'iconv-lite';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildSheetXml, buildWorkbook, importRows, sendImport } from '../support/import-files';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const DRY_RUN = { query: { dry_run: true } };
const BAKERY_CSV = 'Name,Category,Address\nCorner Bakery,Cafés,1 Main Street';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signInStaff();
});

const importBusinesses = (content, options) => importRows(staff, 'businesses', content, options);
const listBusinesses = async () => (await staff.get('/api/staff/businesses')).body;
const getActions = (rows) => rows.map(({ action }) => action);

describe('matching', () => {
  test('a dry run stores nothing', async () => {
    expect(getActions(await importBusinesses(BAKERY_CSV, DRY_RUN))).toEqual(['create']);
    expect(await listBusinesses()).toEqual([]);
  });

  test('importing again does not raise the version', async () => {
    await importBusinesses(BAKERY_CSV);

    expect(getActions(await importBusinesses(BAKERY_CSV))).toEqual(['unchanged']);
    expect(await listBusinesses()).toMatchObject([{ version: 1 }]);
  });

  test('name and address match without case', async () => {
    const { id } = await createRecord(staff, 'businesses');

    await importBusinesses('Name,Address,Phone\nCORNER BAKERY,1 main street,02 5550 0101');

    expect(await listBusinesses()).toMatchObject([{ id, phone: '02 5550 0101', version: 2 }]);
  });

  test('an id matches a renamed business', async () => {
    const { id } = await createRecord(staff, 'businesses');

    const rows = await importBusinesses(`ID,Name\n${id},Hilltop Bakery`);

    expect(rows).toMatchObject([{ action: 'update', previous: { name: 'Corner Bakery' } }]);
  });

  test('missing columns and blank cells leave stored values alone', async () => {
    const business = await createRecord(staff, 'businesses', { description: 'Sourdough', active: false });

    await importBusinesses('Name,Address,Lat,Lng\nCorner Bakery,1 Main Street,,');

    expect(await listBusinesses()).toEqual([business]);
  });

  test('a business that a file has twice is created once', async () => {
    const rows = await importBusinesses(`${BAKERY_CSV}\ncorner bakery,Cafés,1 Main Street`);

    expect(rows).toMatchObject([
      { action: 'create' },
      { action: 'skip', problems: [expect.stringContaining('row 2')] },
    ]);
  });

  test('concurrent imports by different staff create a business once', async () => {
    const colleagues = await Promise.all(
      [1, 2, 3, 4].map((index) => server.signInStaff(`staff${index}@village.example`)),
    );

    await Promise.all(colleagues.map((colleague) => importRows(colleague, 'businesses', BAKERY_CSV)));

    expect(await listBusinesses()).toHaveLength(1);
  });

  test('a business without coordinates is hidden from visitors', async () => {
    await importBusinesses(
      'Name,Address,Lat,Lng\nBlank,1 A St,,\nZero,2 A St,0,0\nPinned,3 A St,-33.8,151.1',
    );

    expect((await server.visitor.get('/api/businesses')).body).toMatchObject([{ name: 'Pinned' }]);
  });

  test('a bad row is skipped and the others are stored', async () => {
    await importBusinesses('Name,Address,Website\nBad,1 A St,javascript:alert(1)\nGood,2 A St,good.example');

    expect(await listBusinesses()).toMatchObject([{ name: 'Good', website: 'https://good.example' }]);
  });

  test('a category takes its stored spelling', async () => {
    await createRecord(staff, 'businesses');

    const [row] = await importBusinesses('Name,Category,Address\nTea Room,CAFES,2 Main Street');

    expect(row.record.category).toBe('Cafés');
  });

  test('the query count does not depend on the row count', async () => {
    async function countQueries(rowCount) {
      const lines = Array.from({ length: rowCount }, (_, index) => `Shop ${index},1 Main Street,${rowCount}`);
      const query = vi.spyOn(server.context.database.manager.dataSource.logger, 'logQuery');
      await importBusinesses(['Name,Address,Description', ...lines].join('\n'));
      const queryCount = query.mock.calls.length;
      query.mockRestore();
      return queryCount;
    }

    const smallCount = await countQueries(2);

    expect(smallCount).toBeGreaterThan(0);
    expect(await countQueries(200)).toBe(smallCount);
  });

  test('an import is one activity entry', async () => {
    await importBusinesses(`${BAKERY_CSV}\nTea Room,Cafés,2 Main Street`);

    expect(await server.runSql('SELECT summary FROM activity_entries')).toEqual([
      { summary: 'Imported businesses: 2 added, 0 changed, 0 skipped' },
    ]);
  });
});

describe('options', () => {
  test('columns replace the automatic match', async () => {
    const [row] = await importBusinesses('Trader,Premises\nTea Room,2 Main Street', {
      columns: ['name', 'address'],
    });

    expect(row.record).toMatchObject({ name: 'Tea Room', address: '2 Main Street' });
  });

  test('a value fills a missing column', async () => {
    const [row] = await importBusinesses('Name,Address\nTea Room,2 Main Street', {
      values: { category: 'Cafés' },
    });

    expect(row.record.category).toBe('Cafés');
  });

  test('the date order settles an ambiguous date', async () => {
    const [row] = await importRows(staff, 'events', 'Title,Starts\nFair,5/6/2027 10:00', {
      date_order: 'month_first',
    });

    expect(row.record.starts_at).toBe('2027-05-06T00:00:00.000Z');
  });

  test('a field that staff cannot edit is refused', async () => {
    await sendImport(staff, 'businesses', BAKERY_CSV, { values: { version: '9' } }).expect(422);
  });
});

describe('files as people save them', () => {
  const cleanCsv = 'Name,Address,Lat,Lng\nCrème Café’s,"1 Main Street, Cove",-33.8,151.17\n';
  const semicolonCsv = 'Name;Address;Lat;Lng\nCrème Café’s;1 Main Street, Cove;-33,8;151,17\n';
  const sheetRows = [
    ['Name', 'Address', 'Lat', 'Lng'],
    ['Crème Café’s', '1 Main Street, Cove', -33.8, 151.17],
  ];

  test.each([
    ['a byte-order mark and CRLF', `\ufeff${cleanCsv.replaceAll('\n', '\r\n')}`],
    ['Windows-1252', iconv.encode(cleanCsv, 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(semicolonCsv.replaceAll(';', '\t'), 'utf-16')],
    ['decomposed accents', cleanCsv.normalize('NFD')],
    ['semicolons and decimal commas', semicolonCsv],
    ['a title row', `Traders, by name, March\n\n${semicolonCsv}`],
    ['a separator line', `sep=;\n${semicolonCsv}`],
    ['empty rows', `${cleanCsv.replace('\n', '\n\n')},,,\n`],
    ['spaces after separators', cleanCsv.replace(/,(?! )/g, ', ')],
    ['repeated headings', `${cleanCsv}Name,Address,Lat,Lng\n`],
    [
      'Excel, on a second sheet',
      buildWorkbook({ Notes: buildSheetXml([['Read me']]), Traders: buildSheetXml(sheetRows) }),
    ],
  ])('%s gives the clean result', async (_, content) => {
    expect(await importBusinesses(content, DRY_RUN)).toMatchObject([
      {
        action: 'create',
        record: { name: 'Crème Café’s', address: '1 Main Street, Cove', lat: -33.8, lng: 151.17 },
      },
    ]);
  });

  test('an unquoted comma skips its row instead of shifting its cells', async () => {
    const [row] = await importBusinesses('Name,Address,Description\nTea Room,2 Main Street, Cove,');

    expect(row.problems).toEqual([expect.stringContaining('4 cells under 3 headings')]);
  });

  test('a footnote does not become a service', async () => {
    const rows = await importRows(
      staff,
      'services',
      'Name,Category\nCommunity bus,Transport\nCorrect at 1 March,',
    );

    expect(getActions(rows)).toEqual(['create', 'skip']);
  });

  test('Excel dates are village time, and midnight is a time only beside other times', async () => {
    const sheet = buildSheetXml([
      ['Title', 'Starts', 'Ends'],
      ['Dance', new Date('2027-06-05T19:10Z'), new Date('2027-06-06')],
      ['Fair', new Date('2027-06-05'), new Date('2027-06-06')],
    ]);

    expect(await importRows(staff, 'events', buildWorkbook({ Events: sheet }))).toMatchObject([
      {
        record: {
          all_day: false,
          starts_at: '2027-06-05T09:10:00.000Z',
          ends_at: '2027-06-05T14:00:00.000Z',
        },
      },
      {
        record: { all_day: true, starts_at: '2027-06-04T14:00:00.000Z', ends_at: '2027-06-06T14:00:00.000Z' },
      },
    ]);
  });
});

test.each([
  ['an empty file', () => '', 422, /empty/],
  ['an unclosed quote', () => 'Name,Address\n"Tea Room,2 Main Street\nDeli,3 Main Street', 422, /Row 2/],
  ['an old Excel file', () => Buffer.from('d0cf11e0a1b11ae100003e000300', 'hex'), 422, /\.xlsx/],
  ['a truncated workbook', () => buildWorkbook({ Sheet: '' }).slice(0, 100), 422, /damaged/],
  ['10,001 rows', () => `Name,Address\n${'Deli,3 Main Street\n'.repeat(10_001)}`, 413, /10,000 rows/],
  [
    'a workbook that unpacks past the limit',
    () => buildWorkbook({ Sheet: ' '.repeat(51 * 1024 ** 2) }),
    413,
    /50 MB/,
  ],
  [
    'a workbook with one distant cell',
    () => buildWorkbook({ Sheet: '<row><c r="XFD999999"><v>1</v></c></row>' }),
    413,
    /cells/,
  ],
])('%s is refused with its cause', async (_, buildContent, expectedStatus, expectedMessage) => {
  const { body } = await sendImport(staff, 'businesses', buildContent()).expect(expectedStatus);

  expect(body.message).toMatch(expectedMessage);
});
