import { describe, expect, test } from 'vitest';
import { matchColumns } from '../src/imports/column-match';
import { detectDateOrder } from '../src/imports/date-text';
import { createRowReader } from '../src/imports/row-reader';
import { formatWeeklyHoursCell, parseWeeklyHours } from '../src/imports/weekly-hours-text';

/** Reads one row, given as its cells by heading, for a village in UTC. */
function readRow(listName, cellsByHeading) {
  const headings = Object.keys(cellsByHeading);
  const columns = matchColumns(listName, headings).map((field, index) => ({
    field,
    heading: headings[index],
  }));
  return createRowReader(
    listName,
    columns,
    {},
    { timeZone: 'UTC' },
  )({ rowNumber: 2, cells: Object.values(cellsByHeading) });
}

describe('columns', () => {
  test.each([
    ['businesses', ['lon', 'LAT', 'Longtitude'], [null, 'lat', 'lng']],
    ['businesses', ['ward_name', 'bakery_name', 'Contact name'], [null, 'name', null]],
    ['businesses', ['Name', 'Trading name', 'Phone (business hours)'], [null, 'name', 'phone']],
    ['events', ['Subject', 'Start Date', 'Start Time'], ['title', 'starts_at', 'starts_at']],
  ])('%s headed %j match %j', (listName, headings, expectedKeys) => {
    expect(matchColumns(listName, headings)).toEqual(expectedKeys);
  });

  test('address parts join in postal order, without repeating the suburb', () => {
    const { values } = readRow('businesses', {
      Postcode: '2066',
      Suburb: 'Cove',
      Address: '1 Cove Road, Cove',
    });
    expect(values.address).toBe('1 Cove Road, Cove, 2066');
  });
});

describe('cells', () => {
  test.each(['-33.815', '-33,815', '−33.815', '33.815° S', '-3.3815E+01'])(
    'the latitude %s is read',
    (text) => {
      expect(readRow('businesses', { Latitude: text }).values.lat).toBe(-33.815);
    },
  );

  test.each(['NA', 'n/a', '#N/A', 'NULL', '-'])('%s is blank', (text) => {
    expect(readRow('businesses', { Website: text }).values).toEqual({});
  });

  test('a line break in an address becomes a comma', () => {
    expect(readRow('businesses', { Address: '1 Main Street\nCove' }).values.address).toBe(
      '1 Main Street, Cove',
    );
  });

  test.each([
    [{ Latitude: 'about -33.8' }, /not a number of degrees/],
    [{ Active: 'maybe' }, /not yes or no/],
    [{ Phone: '6.12556E+10' }, /lost its digits/],
    [{ Name: '#REF!' }, /spreadsheet error/],
    [{ Name: 'CafŽ' }, /garbled/],
  ])('%j is a problem', (cells, expectedProblem) => {
    expect(readRow('businesses', cells).problems).toEqual([expect.stringMatching(expectedProblem)]);
  });
});

describe('event times', () => {
  test.each([
    '2027-09-13 17:30',
    '2027-09-13T17:30:00',
    '2027-09-14T03:30:00+10:00',
    '2027/09/13 17:30',
    '13/09/2027 5:30 PM',
    '9/13/27 5:30:00 pm',
    '13.9.2027 17.30',
    '13-Sep-27 5.30pm',
    'Monday, 13th of Sept. 2027 at 5:30 p.m.',
    'September 13, 2027, 5:30 pm',
  ])('%s is read', (text) => {
    expect(readRow('events', { Starts: text }).values.starts_at).toBe('2027-09-13T17:30:00.000Z');
  });

  test.each([
    ['3/4/2027', /could be 3 Apr or 4 Mar/],
    ['31/02/2027', /not a date/],
    ['13 March', /not a date/],
    ['March 2027', /not a date/],
    ['13 March 2027 7', /not a date/],
    ['46459.33', /day number/],
    ['5 pm', /has no date/],
  ])('%s is a problem', (text, expectedProblem) => {
    expect(readRow('events', { Starts: text }).problems).toEqual([expect.stringMatching(expectedProblem)]);
  });

  test.each([
    [{ Time: '6-8pm' }, '13T18:00', '13T20:00'],
    [{ Time: '10 to 2pm' }, '13T10:00', '13T14:00'],
    [{ 'Start time': '9 pm', 'End time': '1 am' }, '13T21:00', '14T01:00'],
    [{ 'Start time': 'noon', 'End time': 'midnight' }, '13T12:00', '14T00:00'],
    [{ 'End date': '15 March 2027' }, '13T00:00', '16T00:00'],
    [{ 'End date': '15 March 2027', Time: '10am - 4pm' }, '13T10:00', '15T16:00'],
  ])('13 March with %j runs from %s to %s', (cells, expectedStart, expectedEnd) => {
    expect(readRow('events', { Date: '13 March 2027', ...cells }).values).toMatchObject({
      starts_at: `2027-03-${expectedStart}:00.000Z`,
      ends_at: `2027-03-${expectedEnd}:00.000Z`,
    });
  });

  test.each([
    [['3/4/2027', '25/4/2027'], { dateOrder: 'day_first', isAmbiguous: false }],
    [['3/4/2027', '4/25/2027'], { dateOrder: 'month_first', isAmbiguous: false }],
    [['3/4/2027', '4/25/2027', '25/4/2027'], { isAmbiguous: true }],
    [['4/4/2027', '2027-03-04'], { isAmbiguous: false }],
  ])('the dates %j give %j', (texts, expectedOrder) => {
    expect(detectDateOrder(texts)).toEqual(expectedOrder);
  });
});

describe('weekly hours', () => {
  test.each([
    ['Mon-Tue 9am-5pm; Sun closed', 'Mon 09:00-17:00; Tue 09:00-17:00'],
    ['Friday: 09:00-12:30,13:00-24:00', 'Fri 09:00-12:30; Fri 13:00-00:00'],
    ['Sun to Mon 18:00-02:00', 'Sun 18:00-02:00; Mon 18:00-02:00'],
  ])('%s is read', (text, expectedText) => {
    expect(formatWeeklyHoursCell(parseWeeklyHours(text))).toBe(expectedText);
  });

  test.each(['Mon-Fri 9-5', 'Mon 9:00-5:00', 'Mon 9am-5pm; Tue by appointment'])(
    '%s is not guessed at',
    (text) => {
      expect(parseWeeklyHours(text)).toBeUndefined();
    },
  );

  test('one column a day becomes weekly hours', () => {
    const { values } = readRow('businesses', { hours_sunday: 'CLOSED', hours_saturday: '09:00-12:00' });
    expect(values.weekly_hours.periods).toEqual([{ weekday: 6, opens: '09:00', closes: '12:00' }]);
  });

  test('mistyped weekly hours in an exported row are a problem', () => {
    const { problems } = readRow('businesses', { ID: crypto.randomUUID(), 'Weekly hours': 'Mon 09:00-1700' });
    expect(problems).toEqual([expect.stringContaining('cannot be read')]);
  });

  test('day columns that are not exact are kept as text', () => {
    const { values } = readRow('businesses', { Monday: '9-5', Tuesday: 'Closed', Hours: 'Not holidays' });
    expect(values).toEqual({ weekly_hours: null, hours: 'Mon 9-5\nTue Closed\nNot holidays' });
  });
});
