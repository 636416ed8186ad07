import { randomUUID } from 'node:crypto';
import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { addDays } from '@fingerpost/domain/time/calendar';
import { buildBooking } from '../../../server/test/support/bookings';
import { PHOTO } from '../../../server/test/support/photo';
import { createRecord } from '../../../server/test/support/records';
import {
  changeReportStatus,
  createReport,
  lodgeReport,
  markDuplicate,
  REPORT_DEFAULTS,
} from '../../../server/test/support/reports';
import {
  buildRecordValues,
  CALLER,
  createBookedDate,
  createMany,
  createOwnBooking,
  createUniqueRecord,
  generateEmail,
  reserveDate,
} from './setup';

function buildListCases(listName) {
  const prepareValues = async (actors) => ({ body: await buildRecordValues(actors, listName) });
  const prepareRecord = async (actors) => ({ id: (await createUniqueRecord(actors, listName)).id });
  return {
    [`GET /staff/${listName}`]: {},
    [`GET /staff/${listName}.csv`]: {},
    [`POST /staff/${listName}`]: prepareValues,
    [`GET /staff/${listName}/:id`]: prepareRecord,
    [`PATCH /staff/${listName}/:id`]: async (actors) => ({
      ...(await prepareRecord(actors)),
      ...(await prepareValues(actors)),
    }),
    [`DELETE /staff/${listName}/:id`]: prepareRecord,
  };
}

function prepareImport(header, otherCells) {
  return ({ size }) => ({
    file: Buffer.from(
      [header, ...Array.from({ length: size }, () => `${randomUUID()},${otherCells}`)].join('\n'),
    ),
  });
}

function prepareReport(body) {
  return async ({ resident }) => ({ id: (await createReport(resident)).id, body });
}

async function buildMoveBody(actors) {
  return { collection_date_id: (await createUniqueRecord(actors, 'collection-dates')).id };
}

const GUIDE_CASES = {
  ...Object.assign({}, ...LIST_NAMES.map(buildListCases)),
  'POST /staff/pictures': { file: PHOTO },
  'POST /staff/imports/businesses': prepareImport('Name,Category,Address', 'Shops,1 Main Street'),
  'POST /staff/imports/services': prepareImport('Name,Category', 'Transport'),
  'POST /staff/imports/events': prepareImport('Title,Starts,Ends', '2098-01-01 10:00,2098-01-01 11:00'),
  'POST /staff/events/:id/repeat': async ({ staff, size }) => ({
    id: (await createRecord(staff, 'events', { title: randomUUID() })).id,
    body: { until: addDays('2099-01-01', 7 * size) },
  }),
  'POST /staff/grounds/status': async ({ staff, size }) => ({
    body: {
      grounds: (await createMany(size, () => createRecord(staff, 'grounds'))).map(({ id, version }) => ({
        id,
        version,
      })),
      status: 'closed',
    },
  }),
  'GET /staff/parking-sources': {},
};

const REPORT_CASES = {
  'GET /staff/reports': {},
  'GET /staff/reports/count': {},
  'GET /staff/reports.csv': { query: { status: 'open' } },
  'GET /staff/reports/:id': prepareReport(),
  'POST /staff/reports': { body: { ...REPORT_DEFAULTS, caller: CALLER } },
  'POST /staff/reports/:id/status': prepareReport({ status: 'acknowledged', note: 'Thank you.' }),
  'POST /staff/reports/:id/notes': prepareReport({ text: 'Needs traffic control.' }),
  'POST /staff/reports/:id/duplicate': async (actors) =>
    prepareReport({ original_id: (await createReport(actors.staff)).id })(actors),
  'DELETE /staff/reports/:id/duplicate': async ({ resident, staff }) =>
    markDuplicate(staff, await createReport(resident), await createReport(staff)),
  'POST /staff/reports/batch': async ({ resident, size }) => ({
    body: {
      ids: (await createMany(size, () => createReport(resident))).map(({ id }) => id),
      status: 'resolved',
    },
  }),
  'GET /staff/category-policies': {},
  'PATCH /staff/category-policies': () => ({
    body: { policies: [{ category: 'tree', target_days: 5, team_email: generateEmail() }] },
  }),
  'GET /staff/phone-calls': {},
  'DELETE /staff/phone-calls/:id': async ({ staff }) => {
    await changeReportStatus(staff, await lodgeReport(staff, CALLER), 'resolved');
    return { id: (await staff.get('/api/staff/phone-calls')).body[0].id };
  },
};

const BOOKING_CASES = {
  'GET /staff/bookings': {},
  'GET /staff/bookings.csv': { query: { status: 'requested' } },
  'GET /staff/collection-loads': {},
  'POST /staff/bookings': async (actors) => ({
    body: buildBooking(await createUniqueRecord(actors, 'collection-dates'), { caller: CALLER }),
  }),
  'POST /staff/bookings/:id/confirm': createOwnBooking,
  'POST /staff/bookings/:id/cancel': async (actors) => ({
    id: (await createOwnBooking(actors)).id,
    body: { reason: 'No access.' },
  }),
  'POST /staff/bookings/:id/reschedule': async (actors) => ({
    id: (await createOwnBooking(actors)).id,
    body: await buildMoveBody(actors),
  }),
  'POST /staff/bookings/:id/collect': async (actors) => {
    const { id, collection_date_id } = await createOwnBooking(actors);
    await actors.staff.post(`/api/staff/bookings/${id}/confirm`);
    await actors.server.runSql('UPDATE collection_dates SET date = $2 WHERE id = $1', [
      collection_date_id,
      reserveDate(actors.server, -1),
    ]);
    return { id };
  },
  'GET /staff/collection-dates/:id/run-sheet': createBookedDate,
  'POST /staff/collection-dates/:id/confirm': createBookedDate,
  'POST /staff/collection-dates/:id/move': async (actors) => ({
    id: (await createBookedDate(actors)).id,
    body: await buildMoveBody(actors),
  }),
  'POST /staff/collection-dates/weekly': ({ server, size }) => {
    const [date] = Array.from({ length: size }, () => reserveDate(server));
    return { body: { date, slots: 5, week_count: size } };
  },
  'PATCH /staff/cleanup-options': {
    body: {
      cleanup_items: ['Mattresses', 'Furniture'],
      cleanup_exclusions: 'Paint.',
      cleanup_instructions: 'Kerbside.',
    },
  },
};

const OFFICE_CASES = {
  'GET /staff/workload': {},
  'GET /staff/overview': {},
  'GET /staff/activity': {},
  'GET /staff/connections': {},
  'GET /staff/setup': {},
  'GET /staff/members': {},
  'POST /staff/members': () => ({ body: { email: generateEmail() } }),
  'DELETE /staff/members/:id': async ({ server }) => ({
    id: (await server.signInStaff(generateEmail())).profile.id,
  }),
  'GET /staff/retention/preview': { query: { months: '24' } },
  'PATCH /staff/retention': { body: { retention_months: 600 } },
};

export const STAFF_CASES = { staff: { ...GUIDE_CASES, ...REPORT_CASES, ...BOOKING_CASES, ...OFFICE_CASES } };
