import { setImmediate } from 'node:timers/promises';
import { toCalendarDate, toClockTime } from '@fingerpost/domain/time/calendar';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createRuleExpander } from '../../src/services/imports/calendar/rule-expander';
import { buildCalendar, importRows, sendImport } from '../support/import-files';
import { createRecord } from '../support/records';
import { setUpTestServer, TEST_SETTINGS } from '../support/test-server';

const MARKET = ['UID:market', 'SUMMARY:Market'];
const WEEKLY_MARKET = [
  ...MARKET,
  'DTSTART;TZID=Australia/Sydney:20270327T080000',
  'DURATION:PT5H',
  'RRULE:FREQ=WEEKLY;COUNT=3',
];
const SECOND_MARKET = [...MARKET, 'RECURRENCE-ID:20270402T210000Z'];

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signInStaff();
});

function formatVillageTime(instant) {
  const timeZone = TEST_SETTINGS.VILLAGE_TIME_ZONE;
  return `${toCalendarDate(instant, timeZone).slice(5)} ${toClockTime(instant, timeZone)}`;
}

const importCalendar = (events, query) => importRows(staff, 'events', buildCalendar(events), { query });

async function listVisibleStarts() {
  const { body: events } = await server.visitor.get('/api/events');
  return events.map(({ starts_at }) => formatVillageTime(starts_at));
}

describe('times', () => {
  test.each([
    ['DTSTART:20271028T133000', '10-28 13:30'],
    ['DTSTART:20271028T023000Z', '10-28 13:30'],
    ['DTSTART;TZID="(GMT+10:00) Canberra, Melbourne, Sydney":20271028T133000', '10-28 13:30'],
    ['DTSTART;TZID=(GMT+10:00) Brisbane:20271028T133000', '10-28 14:30'],
    ['dtstart;tzid=W. Australia Standard Time:20271028T133000', '10-28 16:30'],
    ['DTSTART;VALUE=DATE:20271028', '10-28 00:00'],
    // This time does not exist in the test process's zone.
    ['DTSTART:20270314T023000', '03-14 02:30'],
  ])('%s is %s in the village', async (startLine, expectedStart) => {
    await importCalendar([[...MARKET, startLine]]);

    expect(await listVisibleStarts()).toEqual([expectedStart]);
  });

  test('a custom zone is read from its definition', async () => {
    const buildObservance = (name, offset) => [
      `BEGIN:${name}`,
      'DTSTART:16010101T020000',
      `TZOFFSETTO:${offset}`,
      `END:${name}`,
    ];
    const definition = [
      'BEGIN:VTIMEZONE',
      'TZID:Customized Time Zone',
      ...buildObservance('STANDARD', '+0930'),
      ...buildObservance('DAYLIGHT', '+1030'),
      'END:VTIMEZONE',
    ];

    await importRows(
      staff,
      'events',
      buildCalendar([[...MARKET, 'DTSTART;TZID=Customized Time Zone:20271028T133000']], definition),
    );

    expect(await listVisibleStarts()).toEqual(['10-28 14:00']);
  });

  test.each(['Middle Earth', 'Customized Time Zone', 'tzone://Microsoft/Custom', 'EST'])(
    'the undefined zone %s is a problem on its row',
    async (zone) => {
      const rows = await importCalendar([[...MARKET, `DTSTART;TZID="${zone}":20271028T133000`]]);

      expect(rows).toMatchObject([{ action: 'skip', problems: [`The time zone “${zone}” is not known.`] }]);
    },
  );

  test('an all-day event keeps its dates across a clock change', async () => {
    const [{ record }] = await importCalendar([
      [...MARKET, 'DTSTART;VALUE=DATE:20270403', 'DTEND;VALUE=DATE:20270405'],
    ]);

    expect([record.starts_at, record.ends_at].map(formatVillageTime)).toEqual(['04-03 00:00', '04-05 00:00']);
  });
});

describe('repeats', () => {
  test.each([
    [
      'keeps its time across a clock change',
      '20270403T080000',
      ['RRULE:COUNT=2;FREQ=WEEKLY'],
      ['04-03 08:00', '04-10 08:00'],
    ],
    [
      'ends at a UTC UNTIL',
      '20270403T080000',
      ['RRULE:FREQ=WEEKLY;UNTIL=20270409T220000Z'],
      ['04-03 08:00', '04-10 08:00'],
    ],
    [
      'includes the day whose midnight UNTIL names',
      '20270601',
      ['RRULE:FREQ=WEEKLY;UNTIL=20270607T140000Z'],
      ['06-01 00:00', '06-08 00:00'],
    ],
    [
      'excludes the day after an end-of-day UNTIL',
      '20270601',
      ['RRULE:FREQ=DAILY;UNTIL=20270601T235959Z'],
      ['06-01 00:00'],
    ],
    [
      'skips months without its day',
      '20200131',
      ['RRULE:FREQ=MONTHLY;UNTIL=20270630'],
      ['03-31 00:00', '05-31 00:00'],
    ],
    [
      'treats an UNTIL in 9999 as never',
      '20200601T080000',
      ['RRULE:FREQ=YEARLY;UNTIL=99991231T235959Z'],
      ['06-01 08:00'],
    ],
    ['on 29 February waits for a leap year', '20200229', ['RRULE:FREQ=YEARLY'], ['02-29 00:00']],
    [
      'omits an EXDATE',
      '20270601T080000',
      ['RRULE:FREQ=DAILY;COUNT=2', 'EXDATE:20270531T220000Z'],
      ['06-02 08:00'],
    ],
    ['adds an RDATE', '20270601T080000', ['RDATE:20270601T140000'], ['06-01 08:00', '06-01 14:00']],
  ])('a series %s', async (_, start, lines, expectedStarts) => {
    await importCalendar([[...MARKET, `DTSTART:${start}`, ...lines]]);

    expect(await listVisibleStarts()).toEqual(expectedStarts);
  });

  test('the range selects a moved occurrence by its new date', async () => {
    await importCalendar([[...SECOND_MARKET, 'DTSTART:20270501T090000'], WEEKLY_MARKET], {
      from: '2027-05-01',
      to: '2027-05-01',
    });

    expect(await listVisibleStarts()).toEqual(['05-01 09:00']);
  });

  test('an unreadable rule skips only its own event', async () => {
    const rows = await importCalendar([
      WEEKLY_MARKET,
      ['SUMMARY:Fair', 'DTSTART:20270601', 'RRULE:FREQ=OFTEN'],
    ]);

    expect(rows.map(({ action }) => action)).toEqual(['skip', 'create', 'create', 'create']);
  });

  test.each(['FREQ=SECONDLY', `FREQ=YEARLY;BYHOUR=1,2,3;BYMINUTE=${[...Array(60).keys()]}`])(
    'the rule %s is past the limit',
    async (rule) => {
      const calendar = buildCalendar([[...MARKET, 'DTSTART:20270601T080000', `RRULE:${rule}`]]);

      const { body } = await sendImport(staff, 'events', calendar).expect(413);

      expect(body.message).toContain('10,000 occurrences');
    },
  );
});

describe('importing again', () => {
  test.each([
    ['changes nothing', [WEEKLY_MARKET], ['03-27 08:00', '04-03 08:00', '04-10 08:00']],
    [
      'moves an occurrence',
      [WEEKLY_MARKET, [...SECOND_MARKET, 'DTSTART:20270405T090000']],
      ['03-27 08:00', '04-05 09:00', '04-10 08:00'],
    ],
    [
      'moves an occurrence out of the range',
      [WEEKLY_MARKET, [...SECOND_MARKET, 'DTSTART:20290101T090000']],
      ['03-27 08:00', '04-10 08:00', '01-01 09:00'],
    ],
    [
      'changes the time of a series',
      [WEEKLY_MARKET.map((line) => line.replace('T08', 'T09'))],
      ['03-27 09:00', '04-03 09:00', '04-10 09:00'],
    ],
    [
      'hides a cancelled occurrence',
      [WEEKLY_MARKET, [...SECOND_MARKET, 'STATUS:CANCELLED']],
      ['03-27 08:00', '04-10 08:00'],
    ],
    [
      'hides a newly excluded date',
      [[...WEEKLY_MARKET, 'EXDATE:20270403T080000']],
      ['03-27 08:00', '04-10 08:00'],
    ],
    [
      'keeps the events that the file lacks',
      [['SUMMARY:Fair', 'DTSTART:20200101']],
      ['03-27 08:00', '04-03 08:00', '04-10 08:00'],
    ],
  ])('%s', async (_, events, expectedStarts) => {
    await importCalendar([WEEKLY_MARKET]);

    await importCalendar(events);

    expect(await listVisibleStarts()).toEqual(expectedStarts);
  });

  test('follows an event that is renamed and moved', async () => {
    await importCalendar([[...MARKET, 'DTSTART:20270601']]);

    await importCalendar([['UID:market', 'SUMMARY:Night market', 'DTSTART:20270608']]);

    expect(await listVisibleStarts()).toEqual(['06-08 00:00']);
  });

  test('shows an event that the calendar reinstates', async () => {
    await importCalendar([WEEKLY_MARKET]);
    await importCalendar([[...WEEKLY_MARKET, 'STATUS:CANCELLED']]);

    await importCalendar([WEEKLY_MARKET]);

    expect(await listVisibleStarts()).toHaveLength(3);
  });

  test('matches an event that staff entered and hid, and leaves it hidden', async () => {
    await createRecord(staff, 'events', {
      title: 'Market',
      starts_at: '2027-06-01T00:00:00Z',
      published: false,
    });

    const rows = await importCalendar([[...MARKET, 'DTSTART:20270601T100000']]);

    expect(rows).toMatchObject([{ action: 'unchanged', record: { published: false } }]);
  });
});

test.each(['STATUS:CANCELLED', 'CLASS:PRIVATE'])('a new event with %s is not stored', async (line) => {
  await importCalendar([[...WEEKLY_MARKET, line]]);

  expect((await staff.get('/api/staff/events')).body).toEqual([]);
});

test.each([
  ['SUMMARY;LANGUAGE=en-au:"Hamlet" and "Lear"', '"Hamlet" and "Lear"'],
  ['SUMMARY:Tea\\, cake \r\n and old\\\\new books', 'Tea, cake and old\\new books'],
])('the line %j keeps its text', async (line, expectedTitle) => {
  const [row] = await importCalendar([[line, 'DTSTART:20270601']]);

  expect(row.record.title).toBe(expectedTitle);
});

test.each([
  ['1@google.com', 'Tea & cake\nBook (https://fair.example)'],
  ['1@village.example', '<b>Tea &amp; cake</b><br><a href="https://fair.example">Book</a>'],
])('markup in the description of %s becomes %j', async (uid, expectedDescription) => {
  const description = 'DESCRIPTION:<b>Tea &amp; cake</b><br><a href="https://fair.example">Book</a>';

  const [row] = await importCalendar([[`UID:${uid}`, 'SUMMARY:Fair', 'DTSTART:20270601', description]]);

  expect(row.record.description).toBe(expectedDescription);
});

test('the UID __proto__ does not modify Object.prototype', async () => {
  await importCalendar([['UID:__proto__', 'SUMMARY:Market', 'DTSTART:20270601']]);

  expect(Object.keys(Object.prototype)).toEqual([]);
});

test('a truncated calendar is refused', async () => {
  await sendImport(staff, 'events', buildCalendar([WEEKLY_MARKET]).slice(0, -40)).expect(422);
});

test('a rule that takes minutes to expand leaves the event loop free, and is refused at the timeout', async () => {
  const expander = createRuleExpander(500);
  onTestFinished(expander.stop);
  const rule = `FREQ=YEARLY;COUNT=9999999;BYDAY=MO,TU,WE,TH,FR;BYHOUR=${[...Array(24).keys()]}`;
  const start = { date: '1000-01-01', time: '08:00:00', timeZone: 'UTC' };

  const expansion = expander.expandRule(rule, start, { from: '2027-01-01', to: '2027-12-31' });

  expect(await Promise.race([expansion, setImmediate('event loop')])).toBe('event loop');
  await expect(expansion).rejects.toThrow('10,000 occurrences');
});
