import { REPORT_DEFAULTS } from './reports';

/** Inserts ownerless reports that share one creation time, past the daily limit on residents. */
export function insertReports(server, reportCount, description = REPORT_DEFAULTS.description) {
  return server.runSql(
    `INSERT INTO reports (category, description, lat, lng, created_at, updated_at)
     SELECT 'other', $2, 0, 0, $3, $3 FROM generate_series(1, $1)`,
    [reportCount, description, server.context.clock.getTime()],
  );
}

export function savePolicy(staff, values) {
  return staff
    .patch('/api/staff/category-policies')
    .send({ policies: [{ category: 'pothole', target_days: null, team_email: null, ...values }] });
}

/** Follows the queue's cursor to its last page. */
export async function listReferences(staff, filter = {}) {
  const references = [];
  let cursor;
  do {
    const { body } = await staff
      .get('/api/staff/reports')
      .query({ ...filter, cursor })
      .expect(200);
    references.push(...body.items.map((report) => report.reference));
    cursor = body.next;
  } while (cursor);
  return references;
}

export function addNote(staff, report, text, id) {
  return staff.post(`/api/staff/reports/${report.id}/notes`).send({ text, id });
}
