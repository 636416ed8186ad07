import { VILLAGE_CENTRE } from './records';

export const REPORT_DEFAULTS = {
  category: 'pothole',
  description: 'Deep pothole beside the crossing.',
  ...VILLAGE_CENTRE,
};

async function postJson(client, path, body) {
  const response = await client.post(path).send(body);
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${response.text}`);
  return response.body;
}

export function createReport(resident, values = {}) {
  return postJson(resident, '/api/reports', { ...REPORT_DEFAULTS, ...values });
}

/** Returns the multipart request, so that a test can also assert on a refusal. */
export function postReportWithPhoto(resident, photo, values = {}) {
  return resident
    .post('/api/reports')
    .field({ ...REPORT_DEFAULTS, ...values })
    .attach('photo', photo, 'photo.jpg');
}

export function lodgeReport(staff, caller, values = {}) {
  return postJson(staff, '/api/staff/reports', { ...REPORT_DEFAULTS, ...values, caller });
}

export function changeReportStatus(staff, report, status, note) {
  return postJson(staff, `/api/staff/reports/${report.id}/status`, { status, note });
}

export function markDuplicate(staff, report, original) {
  return postJson(staff, `/api/staff/reports/${report.id}/duplicate`, { original_id: original.id });
}

export function followReport(resident, report) {
  return postJson(resident, `/api/reports/${report.id}/follow`);
}

/** Returns the history that `client` sees, with each event as "status" or "status: note". */
export async function readHistory(client, report) {
  const { body } = await client.get(`/api/reports/${report.id}`).expect(200);
  return body.history.map(({ status, note }) => (note ? `${status}: ${note}` : status));
}
