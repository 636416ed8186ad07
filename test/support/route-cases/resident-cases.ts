import { randomUUID } from 'node:crypto';
import { PUBLIC_LIST_NAMES } from '@fingerpost/domain/lists/names';
import { upsertUnsubscribeToken } from '@fingerpost/server/db/queries/ground-subscribers';
import { buildBooking } from '../../../server/test/support/bookings';
import { PHOTO } from '../../../server/test/support/photo';
import { createRecord, RECORD_DEFAULTS, VILLAGE_CENTRE } from '../../../server/test/support/records';
import { createReport, postReportWithPhoto, REPORT_DEFAULTS } from '../../../server/test/support/reports';
import { createMany, createOwnBooking, createUniqueRecord, generateEmail } from './setup';

async function prepareUnsubscribe({ server, resident }) {
  const token = await server.context.database.runTransaction(null, (transaction) =>
    upsertUnsubscribeToken(transaction, resident.profile.id, randomUUID()),
  );
  return { query: { token } };
}

async function prepareOwnReports({ resident, size }) {
  const [report] = await createMany(size, () => createReport(resident));
  return { id: report.id };
}

export const RESIDENT_CASES = {
  anyone: {
    ...Object.fromEntries(PUBLIC_LIST_NAMES.map((listName) => [`GET /${listName}`, {}])),
    'GET /health': {},
    'GET /village': {},
    'GET /directory-preview': {},
    'GET /events.ics': {},
    'GET /parking-patterns': {},
    'GET /library/search': () => ({ query: { q: randomUUID() } }),
    'GET /pictures/:id': async ({ staff }) => {
      const { body } = await staff.post('/api/staff/pictures').attach('file', PHOTO, 'shop.jpg');
      return { id: body.url.split('/').at(-1), query: { width: '240' } };
    },
    'POST /calendar-files': {
      body: { ...RECORD_DEFAULTS.events, id: randomUUID(), venue: '', description: '', all_day: false },
    },
    'POST /auth/codes': () => ({ body: { email: generateEmail(), return_path: '/reports' } }),
    'POST /auth/sessions': async ({ server }) => {
      const email = generateEmail();
      await server.visitor.post('/api/auth/codes').send({ email });
      return { body: { email, code: server.mail.findLast(({ to }) => to === email).subject.slice(0, 6) } };
    },
    'GET /ground-alerts/unsubscribe': prepareUnsubscribe,
    'POST /ground-alerts/unsubscribe': prepareUnsubscribe,
  },
  signedIn: {
    'DELETE /auth/sessions/current': {},
    'GET /me': {},
    'PATCH /me': () => ({ body: { push_token: `ios:${randomUUID()}`, ground_alerts: false } }),
    'DELETE /me': prepareOwnReports,
    'GET /me/export': prepareOwnReports,
    'GET /reports': prepareOwnReports,
    'POST /reports': () => ({ body: { ...REPORT_DEFAULTS, id: randomUUID() }, file: PHOTO }),
    'GET /reports/nearby': { query: { category: 'pothole', ...VILLAGE_CENTRE } },
    'POST /reports/:id/follow': prepareOwnReports,
    'DELETE /reports/:id/follow': prepareOwnReports,
    'GET /bookings': createOwnBooking,
    'POST /bookings': async (actors) => ({
      body: buildBooking(await createUniqueRecord(actors, 'collection-dates')),
    }),
  },
  ownerOrStaff: {
    'GET /reports/:id': prepareOwnReports,
    'GET /reports/:id/photo': async ({ resident }) => ({
      id: (await postReportWithPhoto(resident, PHOTO)).body.id,
    }),
  },
  owner: {
    'POST /bookings/:id/cancel': createOwnBooking,
  },
  sensor: {
    'POST /parking-readings': async ({ staff, size }) => {
      const carParks = await createMany(size, () =>
        createRecord(staff, 'car-parks', { external_id: randomUUID() }),
      );
      return {
        body: carParks.map(({ external_id }) => ({
          external_id,
          free_spaces: 20,
          reported_at: null,
          closed: false,
        })),
      };
    },
  },
};
