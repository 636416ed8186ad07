import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@fingerpost/domain/limits';
import { MAX_OPEN_BOOKINGS } from '@fingerpost/domain/rules/booking-limit';

/** Each query returns the rows that violate its rule. */
const INVARIANT_QUERIES = {
  datesWithWrongCount: `
    SELECT id FROM collection_dates WHERE booked > slots OR booked <> (
      SELECT count(*) FROM bookings WHERE collection_date_id = collection_dates.id AND status <> 'cancelled')`,
  residentsOverBookingLimit: `
    SELECT user_id FROM bookings WHERE status IN ('requested', 'confirmed')
    GROUP BY user_id HAVING user_id IS NULL OR count(*) > ${MAX_OPEN_BOOKINGS}`,
  residentsOverReportLimit: `
    SELECT user_id FROM reports WHERE user_id IS NOT NULL
    GROUP BY user_id HAVING count(*) > ${LIMITS.reportsPerResidentPerDay}`,
  reportsAheadOfHistory: `
    SELECT id FROM reports WHERE status IS DISTINCT FROM (
      SELECT status FROM report_events WHERE report_id = reports.id ORDER BY sequence_number DESC LIMIT 1)`,
};

async function findRowsById(install, sql) {
  return new Map((await install.runSql(sql)).map((row) => [row.id, row]));
}

function listExpectedHistory({ changes }) {
  return ['submitted', ...changes.map(({ status, note }) => `${status} ${note}`)].sort();
}

/** Compares the database with the ledger, and returns the number of violations of each rule. */
export async function countViolations(install, { reports, bookings, deletedResidents, unconfirmedIds }) {
  const storedProfiles = await findRowsById(install, 'SELECT id FROM profiles');
  const storedBookings = await findRowsById(install, 'SELECT id, status, collection_date_id FROM bookings');
  const storedReports = await findRowsById(
    install,
    `SELECT id, ARRAY(SELECT concat_ws(' ', status, note) FROM report_events WHERE report_id = reports.id) AS history FROM reports`,
  );
  const sentIds = new Set([...unconfirmedIds, ...[...reports, ...bookings].map(({ id }) => id)]);
  const keptBookings = bookings.filter(({ id }) => storedBookings.has(id));

  const violations = {
    lostReports: reports.filter(({ id }) => !storedReports.has(id)),
    lostBookings: bookings.filter(
      ({ id, resident }) => !storedBookings.has(id) && !deletedResidents.has(resident),
    ),
    lostCancellations: bookings.filter(
      ({ id, isCancelled }) => isCancelled && storedBookings.get(id)?.status !== 'cancelled',
    ),
    lostReschedules: keptBookings.filter(
      ({ id, possibleDateIds }) => !possibleDateIds.includes(storedBookings.get(id).collection_date_id),
    ),
    lostDeletions: [...deletedResidents].filter(({ profile }) => storedProfiles.has(profile.id)),
    unacknowledgedRecords: [...storedReports.keys(), ...storedBookings.keys()].filter(
      (id) => !sentIds.has(id),
    ),
    reportsWithWrongHistory: reports.filter(
      (report) =>
        !isDeepStrictEqual(storedReports.get(report.id)?.history.sort(), listExpectedHistory(report)),
    ),
  };
  for (const [name, sql] of Object.entries(INVARIANT_QUERIES)) violations[name] = await install.runSql(sql);
  return Object.fromEntries(Object.entries(violations).map(([name, rows]) => [name, rows.length]));
}

export function countMissingMessages({ mail, pushes }, { messages, deletedResidents }) {
  const receivedText = new Map();
  const appendText = (recipient, text) =>
    receivedText.set(recipient, `${receivedText.get(recipient) ?? ''}\n${text}`);
  for (const { to, subject, text } of mail) appendText(to, `${subject} ${text}`);
  for (const { token, title, body } of pushes) appendText(token, `${title} ${body}`);

  return messages
    .filter(({ resident }) => !deletedResidents.has(resident))
    .filter(
      ({ resident, channel, text }) =>
        !receivedText.get(channel === 'mail' ? resident.profile.email : resident.pushToken)?.includes(text),
    ).length;
}
