import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { DAY_MS, HOUR_MS } from '@fingerpost/domain/time/calendar';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { formatCsv, unescapeCsvText } from '../../src/services/csv';
import { importRows } from '../support/import-files';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

const fragment = fc.constantFrom(
  '=1+1',
  '+61',
  '-33.8',
  '-',
  '@',
  "'",
  '"',
  ', "',
  ';',
  '\n',
  '\t',
  ' ',
  'NA',
  '007',
  '#REF!',
  'e\u0301',
  '\u00a0',
  '🌳',
  'Cove',
);
const text = fc.string({ unit: fragment, maxLength: 4 });
const requiredText = text.filter((value) => value.trim() !== '');
const phone = fc.constantFrom(null, '+61 2 5550 0101', '+61255500101', '0255500101');
const clockTime = fc.constantFrom('00:00', '02:00', '09:30', '23:59');
const weeklyHours = fc.record({
  // Alternate days, so that a period past midnight cannot overlap the next.
  periods: fc.uniqueArray(
    fc.record({ weekday: fc.constantFrom(2, 4, 7), opens: clockTime, closes: clockTime }),
    { minLength: 1, selector: ({ weekday }) => weekday },
  ),
  closed_dates: fc.subarray(['2027-12-25', '2027-04-25']),
});
// Village midnight, and both readings of the hour that repeats when daylight saving ends.
const startMs = fc
  .constantFrom('2027-04-02T13:00Z', '2027-04-03T15:30Z', '2027-04-03T16:30Z')
  .map(Date.parse);
const eventTimes = fc
  .tuple(startMs, fc.constantFrom(1234, HOUR_MS, DAY_MS, 49 * HOUR_MS))
  .map(([start, durationMs]) => ({
    starts_at: new Date(start).toISOString(),
    ends_at: new Date(start + durationMs).toISOString(),
  }));

const RECORD_ARBITRARIES = {
  businesses: fc.record({
    name: requiredText,
    category: requiredText,
    address: requiredText,
    description: text,
    hours: text,
    phone,
    lat: fc.double({ min: -90, max: -1e-9, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
    photo_url: fc.option(fc.uuid().map((id) => `/api/pictures/${id}`)),
    weekly_hours: fc.option(weeklyHours),
    active: fc.boolean(),
  }),
  services: fc.record({ name: requiredText, category: requiredText, eligibility: text, hours: text, phone }),
  events: fc
    .tuple(
      fc.record({ title: requiredText, venue: text, all_day: fc.boolean(), published: fc.boolean() }),
      eventTimes,
    )
    .map(([values, times]) => ({ ...values, ...times })),
};

test.each(Object.entries(RECORD_ARBITRARIES))(
  'exported %s import back unchanged',
  async (listName, recordArbitrary) => {
    const staff = await server.signInStaff();
    const property = fc.asyncProperty(recordArbitrary, fc.boolean(), async (values, isDeletedFirst) => {
      await server.runSql(`DELETE FROM ${listName}`);
      const record = await createRecord(staff, listName, values);
      const { text: csv } = await staff.get(`/api/staff/${listName}.csv`);
      if (isDeletedFirst) await server.runSql(`DELETE FROM ${listName}`);

      const rows = await importRows(staff, listName, csv);

      expect(rows).toMatchObject([{ action: isDeletedFirst ? 'create' : 'unchanged', record }]);
    });
    await fc.assert(property, { numRuns: 15 });
  },
);

test('no exported text starts a formula, and unescaping restores it', () => {
  fc.assert(
    fc.property(text, (value) => {
      const [, [cell]] = Papa.parse(formatCsv(['Text'], [[value]]), { delimiter: ',', newline: '\r\n' }).data;

      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(unescapeCsvText(cell)).toBe(value);
    }),
  );
});

test.each(LIST_NAMES)('%s export as a dated CSV file', async (listName) => {
  const staff = await server.signInStaff();
  const business = await createRecord(staff, 'businesses');
  const { id } = await createRecord(staff, listName, { business_id: business.id });

  const response = await staff.get(`/api/staff/${listName}.csv`);

  expect(response.headers['content-disposition']).toContain(`${listName}-2027-03-10.csv`);
  expect(response.text).toContain(id);
});
