import { DAY_MS } from '@fingerpost/domain/time/calendar';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertReports, listReferences, savePolicy } from '../support/desk';
import { changeReportStatus, createReport, lodgeReport, markDuplicate } from '../support/reports';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let staff;
let resident;

beforeEach(async () => {
  staff = await server.signInStaff();
  resident = await server.signInResident('ann.lee@village.example');
});

function buildReferences(count) {
  return Array.from({ length: count }, (_, index) => `R-${1001 + index}`);
}

describe('pages', () => {
  test('the cursor visits each report once, newest first', async () => {
    await insertReports(server, 100);
    expect(await listReferences(staff)).toEqual(buildReferences(100).reverse());
  });

  test('the order can be oldest first', async () => {
    await insertReports(server, 60);
    expect(await listReferences(staff, { order: 'oldest' })).toEqual(buildReferences(60));
  });

  test('a report that arrives between two pages does not shift the second', async () => {
    await insertReports(server, 51);
    const { body: firstPage } = await staff.get('/api/staff/reports');
    await createReport(resident);

    const { body: secondPage } = await staff.get('/api/staff/reports').query({ cursor: firstPage.next });

    expect(secondPage).toMatchObject({ items: [{ reference: 'R-1001' }], next: null });
  });

  test('a search finds matches on both sides of its ordered scan', async () => {
    await insertReports(server, 60, 'Wasp nest');
    await insertReports(server, 2100, 'Litter');
    await insertReports(server, 1, 'Wasp nest');

    expect(await listReferences(staff, { q: 'wasp' })).toEqual(['R-3161', ...buildReferences(60).reverse()]);
  });
});

describe('filters', () => {
  test.each([
    [{ status: 'open' }, ['R-1002', 'R-1001']],
    [{ status: 'submitted' }, ['R-1001']],
    [{ status: 'resolved' }, ['R-1003']],
    [{ status: '' }, ['R-1004', 'R-1003', 'R-1002', 'R-1001']],
    [{ status: 'open', category: 'tree' }, ['R-1002']],
  ])('%o lists %j', async (filter, expectedReferences) => {
    const original = await createReport(resident);
    await changeReportStatus(staff, await createReport(resident, { category: 'tree' }), 'in_progress');
    await changeReportStatus(staff, await createReport(resident, { category: 'tree' }), 'resolved');
    await markDuplicate(staff, await createReport(resident), original);

    expect(await listReferences(staff, filter)).toEqual(expectedReferences);
  });

  test('the assignee filter separates a colleague’s reports from unassigned ones', async () => {
    const { id } = await createReport(resident);
    await createReport(resident);
    await staff.post('/api/staff/reports/batch').send({ ids: [id], assignee_id: staff.profile.id });

    expect(await listReferences(staff, { assignee: staff.profile.id })).toEqual(['R-1001']);
    expect(await listReferences(staff, { assignee: 'none' })).toEqual(['R-1002']);
  });

  test('a report becomes overdue just after its category’s target', async () => {
    await savePolicy(staff, { target_days: 2 });
    await createReport(resident);

    server.clock.advanceTime(2 * DAY_MS);
    expect(await listReferences(staff, { overdue: true })).toEqual([]);
    server.clock.advanceTime(1);
    expect(await listReferences(staff, { overdue: true })).toEqual(['R-1001']);
  });

  test('closed reports, duplicates and categories without a target are never overdue', async () => {
    await savePolicy(staff, { target_days: 1 });
    await changeReportStatus(staff, await createReport(resident), 'resolved');
    await markDuplicate(
      staff,
      await createReport(resident),
      await createReport(resident, { category: 'tree' }),
    );
    server.clock.advanceTime(5 * DAY_MS);

    expect(await listReferences(staff, { overdue: true })).toEqual([]);
  });

  test('a date range is whole days in the village’s time zone', async () => {
    for (const localTime of ['10T23:59', '11T00:00', '11T23:59', '12T00:00']) {
      server.clock.setTime(`2027-03-${localTime}+11:00`);
      await createReport(resident);
    }
    expect(await listReferences(staff, { received_from: '2027-03-11', received_to: '2027-03-11' })).toEqual([
      'R-1003',
      'R-1002',
    ]);
  });
});

describe('search', () => {
  async function searchEach(searchTexts) {
    return Object.fromEntries(
      await Promise.all(searchTexts.map(async (q) => [q, await listReferences(staff, { q })])),
    );
  }

  test.each([
    ['a reference, however it is typed', ['R-1001', 'r1001', ' r 1001 ', '#1001', '1001'], ['R-1001']],
    ['words without their case, accents or apostrophes', ['JOES cafe', "joe's", 'café outside'], ['R-1001']],
    ['the start of a word in the description or landmark', ['subsid', 'wattle st', '12/14'], ['R-1001']],
    ['an email address or its start', ['Ann.Lee@village.example', 'ann.lee'], ['R-1001']],
    ['a caller’s name or number', ['nguyen', '5550 0142', '0255500142'], ['R-1002']],
    [
      'nothing for operators and wildcards',
      ['%', '_', '(', '\\', "'", '!cafe & zebra:*', 'cafe | nguyen'],
      [],
    ],
  ])('finds %s', async (_, searchTexts, expectedReferences) => {
    await createReport(resident, {
      description: 'Subsidence outside Joe’s Café.',
      landmark: '12/14 Wattle Street',
    });
    await lodgeReport(staff, { name: 'Mai Nguyễn', phone: '02 5550 0142' });

    expect(await searchEach(searchTexts)).toEqual(
      Object.fromEntries(searchTexts.map((q) => [q, expectedReferences])),
    );
  });
});

describe('CSV export', () => {
  async function exportRows(filter = {}) {
    const { text } = await staff.get('/api/staff/reports.csv').query(filter).expect(200);
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }

  test('it holds every filtered report, across batches', async () => {
    await insertReports(server, 1000);
    await createReport(resident);

    const rows = await exportRows({ category: 'other', order: 'oldest' });

    expect(rows.map((row) => row.Reference)).toEqual(buildReferences(1000));
  });

  test('formulas and markup stay text', async () => {
    await createReport(resident, {
      description: '=HYPERLINK("x", "y")\n<b>, bold</b>',
      landmark: '@SUM(A1)',
    });

    expect(await exportRows()).toMatchObject([
      { Description: `'=HYPERLINK("x", "y")\n<b>, bold</b>`, Landmark: "'@SUM(A1)" },
    ]);
  });

  test('times are the village’s, and a negative latitude stays a number', async () => {
    await createReport(resident);
    expect(await exportRows()).toMatchObject([{ Received: '2027-03-10 10:00', Latitude: '-33.815' }]);
  });

  test.each([
    [{ received_from: '2027-03-01', received_to: '2027-03-31' }, 'reports-2027-03-01-to-2027-03-31.csv'],
    [{}, 'reports-2027-03-10-to-2027-03-13.csv'],
  ])('%o is saved as %s', async (filter, expectedFileName) => {
    await createReport(resident);
    server.clock.advanceTime(3 * DAY_MS);

    const { headers } = await staff.get('/api/staff/reports.csv').query(filter);

    expect(headers['content-disposition']).toContain(expectedFileName);
  });
});
