import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getListFields } from '../src/lists/descriptions';
import { LIST_NAMES } from '../src/lists/names';
import { callerSchema } from '../src/schemas/caller';
import { coordinatesTextSchema } from '../src/schemas/coordinates';
import {
  allowBlank,
  createRequiredTextSchema,
  emailSchema,
  phoneSchema,
  websiteSchema,
} from '../src/schemas/text';
import { validateInput } from '../src/schemas/validate';
import {
  calendarDateSchema,
  clockTimeSchema,
  createIntegerSchema,
  idSchema,
  latitudeSchema,
  pictureUrlSchema,
  timestampSchema,
} from '../src/schemas/values';
import { weeklyHoursSchema } from '../src/schemas/weekly-hours';

const ID = '0a1b2c3d-0000-4000-8000-000000000000';
const POSITION = { lat: -33.815, lng: 151.17 };

// An accepted case is `[input, expectedOutput]`, or `[input]` when the output is the same.
describe.each([
  {
    name: 'required text',
    schema: createRequiredTextSchema(5),
    accepted: [[' a\r\nb ', 'a\nb'], ['12345'], ['🌳'], ['<b>']],
    rejected: ['', '  ', '123456', 'a\0b', '\ud83c', 5, null],
  },
  {
    name: 'optional phone',
    schema: allowBlank(phoneSchema),
    accepted: [[' ', null], [null], ['000'], ['+61 (2) 5550 0100']],
    rejected: ['ask at the desk', '12', 255500100],
  },
  {
    name: 'email',
    schema: emailSchema,
    accepted: [[' Jo@Village.Example ', 'jo@village.example'], ["o'neil+bins@village.example"]],
    rejected: ['jo', 'jo@village', 'a@b.example, c@d.example', 'jo@village.example\nBcc: x@y.example'],
  },
  {
    name: 'website',
    schema: websiteSchema,
    accepted: [
      [' www.shop.example ', 'https://www.shop.example'],
      ['shop.example:8080/menu', 'https://shop.example:8080/menu'],
      ['shop.example/?from=https://a.example', 'https://shop.example/?from=https://a.example'],
      ['http://shop.example'],
      ['HTTPS://Shop.example/Menu'],
    ],
    rejected: [
      'javascript:alert(1)',
      'JavaScript:1',
      'ftp://shop.example',
      'mailto:a@b.example',
      'a@b.example',
      'shop',
      'my shop.example',
    ],
  },
  {
    name: 'integer',
    schema: createIntegerSchema(1, 3),
    accepted: [[1], [3]],
    rejected: [0, 4, 1.5, NaN, '2'],
  },
  { name: 'latitude', schema: latitudeSchema, accepted: [[-90], [0]], rejected: [90.1, Infinity, NaN, '1'] },
  { name: 'id', schema: idSchema, accepted: [[ID.toUpperCase(), ID]], rejected: ['1', `${ID}0`] },
  {
    name: 'calendar date',
    schema: calendarDateSchema,
    accepted: [['2028-02-29']],
    rejected: ['2027-02-29', '2027-13-01', '0027-03-01', '2200-01-01', '1/3/2027', ''],
  },
  {
    name: 'clock time',
    schema: clockTimeSchema,
    accepted: [['00:00'], ['23:59']],
    rejected: ['24:00', '9:00', '09:60'],
  },
  {
    name: 'timestamp',
    schema: timestampSchema,
    accepted: [['2027-03-10T10:00+11:00', '2027-03-09T23:00:00.000Z']],
    rejected: ['2027-03-10T10:00', '2027-02-30T10:00Z', '2027-03-10', 0],
  },
  {
    name: 'picture URL',
    schema: pictureUrlSchema,
    accepted: [[`/api/pictures/${ID}`]],
    rejected: [`https://other.example/api/pictures/${ID}`, '/api/pictures/../me'],
  },
  {
    name: 'coordinates text',
    schema: coordinatesTextSchema,
    accepted: [
      ['-33.815, 151.17', POSITION],
      [' (−33.815;151.17) ', POSITION],
      ['-33.815\t151.17', POSITION],
    ],
    rejected: ['', '-33.815', '151.17, -33.815', '-33,815'],
  },
])('$name', ({ schema, accepted, rejected }) => {
  test.for(accepted)('accepts %j', ([input, expected = input]) => {
    expect(validateInput(schema, input)).toEqual({ isValid: true, value: expected });
  });

  test.for(rejected)('rejects %j', (input) => {
    expect(validateInput(schema, input).isValid).toBe(false);
  });
});

test('every list field accepts its own output unchanged', () => {
  const schemas = LIST_NAMES.flatMap(getListFields).map(([, field]) => field.schema);
  const input = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.string({ unit: 'binary' }),
    fc.domain(),
    fc.emailAddress(),
  );
  fc.assert(
    fc.property(input, (value) => {
      for (const schema of schemas) {
        const result = validateInput(schema, value);
        if (result.isValid) expect(validateInput(schema, result.value)).toEqual(result);
      }
    }),
  );
});

describe('caller', () => {
  test('an email address is enough', () => {
    expect(validateInput(callerSchema, { email: 'jo@village.example' }).isValid).toBe(true);
  });

  test.each(['name', 'phone'])('without an email address, %s is required', (field) => {
    const caller = { email: '', name: 'Jo', phone: '02 5550 0100', [field]: '' };

    expect(Object.keys(validateInput(callerSchema, caller).errors)).toEqual([field]);
  });
});

describe('weekly hours', () => {
  function validatePeriods(text) {
    const periods = [...text.matchAll(/(\d) (\S*)-([^\s,]*)/g)].map(([, weekday, opens, closes]) => ({
      weekday: Number(weekday),
      opens,
      closes,
    }));
    return validateInput(weeklyHoursSchema, { periods, closed_dates: [] });
  }

  test.each([
    ['a split shift', '1 11:30-14:30, 1 17:30-22:00'],
    ['hours past midnight', '5 18:00-02:00, 6 09:00-17:00'],
    ['consecutive 24-hour days', '7 00:00-00:00, 1 00:00-00:00'],
  ])('accepts %s', (_description, text) => {
    expect(validatePeriods(text).isValid).toBe(true);
  });

  test.each([
    ['', { periods: 'Add the hours for at least one day.' }],
    ['1 09:00-', { 'periods.0.closes': 'Choose a time.' }],
    ['2 11:30-02:30, 2 17:30-22:00', { periods: 'Two sets of hours overlap on Tuesday.' }],
    ['7 22:00-10:00, 1 09:00-17:00', { periods: 'Two sets of hours overlap on Monday.' }],
  ])('rejects "%s"', (text, expectedErrors) => {
    expect(validatePeriods(text).errors).toEqual(expectedErrors);
  });
});
