import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findChangedGroups, getFieldGroups, mergeEdits } from '../src/lists/record-changes';
import { buildDuplicateValues, buildFormSchema, buildInitialValues } from '../src/lists/record-form';
import { createRecordSearch } from '../src/lists/record-search';
import { findAddressNeighbors } from '../src/rules/address-neighbors';
import { getHiddenReason, sortEndedLast } from '../src/rules/hidden-reason';
import { selectVisibleRecords } from '../src/rules/visibility';
import { validateInput } from '../src/schemas/validate';
import { addDays, HOUR_MS } from '../src/time/calendar';

const TIME = { now: new Date('2027-03-10T10:00:30+11:00'), timeZone: 'Australia/Sydney' };
const CONTEXT = { now: TIME.now.toISOString(), today: '2027-03-10', businessesById: new Map() };
const BUSINESS = {
  name: 'Joe’s Café (50% off?)',
  address: '1 Main Street',
  phone: null,
  lat: 1,
  lng: 1,
  active: true,
};

const buildTimestamp = (hourCount) => new Date(TIME.now.getTime() + hourCount * HOUR_MS).toISOString();

describe('hidden reasons', () => {
  const offsets = fc.integer({ min: -2, max: 3 });
  const dates = offsets.map((dayCount) => addDays(CONTEXT.today, dayCount));
  const records = fc.record({
    active: fc.boolean(),
    published: fc.boolean(),
    lat: fc.constantFrom(null, 0),
    starts_at: offsets.map(buildTimestamp),
    ends_at: offsets.map(buildTimestamp),
    valid_from: dates,
    valid_to: dates,
    date: dates,
    slots: fc.nat(2),
    booked: fc.nat(2),
  });

  test.each(['businesses', 'events', 'offers', 'notices', 'collection-dates'])(
    '%s have one exactly when the public list omits them',
    (listName) => {
      fc.assert(
        fc.property(records, (record) => {
          const expectedCount = getHiddenReason(listName, record, CONTEXT) ? 0 : 1;

          expect(selectVisibleRecords(listName, [record], TIME)).toHaveLength(expectedCount);
        }),
      );
    },
  );

  test('a current offer of an inactive business names the business', () => {
    const offer = { ...buildInitialValues('offers', TIME), business_id: 'id' };
    const businessesById = new Map([['id', { ...BUSINESS, active: false }]]);

    expect(getHiddenReason('offers', offer, { ...CONTEXT, businessesById })).toBe('businessHidden');
  });

  test('ended events follow upcoming ones, latest first', () => {
    const buildEvents = (...hourCounts) =>
      hourCounts.map((hourCount) => ({ ends_at: buildTimestamp(hourCount) }));

    expect(sortEndedLast('events', buildEvents(-2, -1, 1, 2), CONTEXT)).toEqual(buildEvents(1, 2, -1, -2));
  });
});

describe('search', () => {
  const searchBusinesses = createRecordSearch(
    'businesses',
    [BUSINESS, { name: 'Hardware', address: '2 High Street' }],
    new Map(),
  );

  test.each(['cafe', 'JOES', "joe's", 'main joe', '(', '%', '?'])('"%s" finds the café', (query) => {
    expect(searchBusinesses(query)).toEqual([BUSINESS]);
  });

  test('an empty field does not match "null"', () => {
    expect(searchBusinesses('null')).toEqual([]);
  });

  test('an offer is found by its business', () => {
    const offers = [{ title: 'Two for one', business_id: 'id' }];

    expect(createRecordSearch('offers', offers, new Map([['id', BUSINESS]]))('joes')).toEqual(offers);
  });
});

describe('changes', () => {
  test('padding, blank text and key order are not changes', () => {
    const before = {
      ...BUSINESS,
      weekly_hours: { periods: [{ opens: '09:00', closes: '17:00', weekday: 1 }], closed_dates: [] },
    };
    const after = {
      address: ' 1 Main Street ',
      phone: '',
      weekly_hours: { closed_dates: [], periods: [{ weekday: 1, opens: '09:00', closes: '17:00' }] },
    };

    expect(findChangedGroups('businesses', before, after)).toEqual([]);
  });

  function mergeBusiness(myChanges, theirChanges) {
    return mergeEdits('businesses', {
      base: BUSINESS,
      mine: { ...BUSINESS, ...myChanges },
      theirs: { ...BUSINESS, ...theirChanges },
    });
  }

  test('edits to different fields are both kept', () => {
    const { values, contestedValues } = mergeBusiness({ name: 'Mine' }, { phone: '000' });

    expect(values).toEqual({ ...BUSINESS, name: 'Mine', phone: '000' });
    expect(contestedValues).toEqual({});
  });

  test('a field that both changed keeps mine and reports theirs', () => {
    expect(mergeBusiness({ name: 'Mine' }, { name: 'Theirs' })).toMatchObject({
      values: { name: 'Mine' },
      contestedValues: { name: 'Theirs' },
    });
  });

  test('the same change by both is not contested', () => {
    expect(mergeBusiness({ name: 'Same' }, { name: 'Same' }).contestedValues).toEqual({});
  });

  test('two moves of a pin are never combined', () => {
    expect(mergeBusiness({ lat: 2 }, { lng: 3 }).values).toMatchObject({ lat: 2, lng: 1 });
  });
});

describe('forms', () => {
  test.each(['events', 'offers', 'notices'])(
    '%s saved with the initial dates are public at once',
    (listName) => {
      expect(getHiddenReason(listName, buildInitialValues(listName, TIME), CONTEXT)).toBeNull();
    },
  );

  test('untouched required text asks to be filled in', () => {
    const schema = buildFormSchema('notices', getFieldGroups('notices'));

    expect(validateInput(schema, buildInitialValues('notices', TIME)).errors).toEqual({
      title: 'Fill this in.',
    });
  });

  test('a cross-field error is reported on its field', () => {
    const values = { ...buildInitialValues('events', TIME), title: 'Fair', ends_at: buildTimestamp(0) };

    expect(validateInput(buildFormSchema('events', getFieldGroups('events')), values).errors).toEqual({
      ends_at: 'The end must be after the start.',
    });
  });

  test('a duplicate of a past event falls on the next such weekday', () => {
    const event = {
      all_day: false,
      starts_at: '2026-06-05T23:00:00.000Z',
      ends_at: '2026-06-06T01:00:00.000Z',
    };

    expect(buildDuplicateValues(event, TIME).starts_at).toBe('2027-03-12T22:00:00.000Z');
  });
});

test('the neighbors of an unpinned business are the nearest numbers in its street', () => {
  const unpinned = { ...BUSINESS, address: '70 Wattle St', lat: null, lng: null };
  const addresses = [
    '100 Wattle Street',
    '9 Wattle Street',
    '69 Ferry Road',
    '58 Wattle Street',
    '2/72 wattle st',
  ];
  const businesses = [unpinned, ...addresses.map((address) => ({ ...BUSINESS, address }))];

  expect(findAddressNeighbors(unpinned, businesses).map(({ address }) => address)).toEqual([
    '58 Wattle Street',
    '2/72 wattle st',
  ]);
});
