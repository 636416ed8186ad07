import { randomUUID } from 'node:crypto';
import { REPORT_STATUSES } from '@fingerpost/domain/records/reports';
import { formatDate } from '@fingerpost/domain/time/format';
import { buildBooking } from '../../server/test/support/bookings';
import { REPORT_DEFAULTS } from '../../server/test/support/reports';

// Operations choose among the newest records, so that concurrent clients contend for them.
const RECENT_RECORD_COUNT = 20;

/** Returns a function that runs one random operation, and the ledger of what the servers acknowledged. */
export function createWorkload({ sendRequest, random, residents, staffMembers, dates }) {
  const ledger = {
    reports: [],
    bookings: [],
    messages: [],
    deletedResidents: new Set(),
    unconfirmedIds: new Set(),
  };
  const pickRecent = (records) => random.pickItem(records.slice(-RECENT_RECORD_COUNT));
  const pickResident = () =>
    random.pickItem(residents.filter((resident) => !ledger.deletedResidents.has(resident)));
  const sendAsStaff = (path, body) =>
    sendRequest(random.pickItem(staffMembers), 'POST', `/staff${path}`, body);

  function expectMessages(resident, channels, text) {
    ledger.messages.push(...channels.map((channel) => ({ resident, channel, text })));
  }

  async function createRecord(path, values) {
    const resident = pickResident();
    const id = randomUUID();
    const { ok, body, wasRetried } = await sendRequest(resident, 'POST', path, { ...values, id });
    // A retry is refused once the account is deleted, although an earlier attempt may have committed.
    if (!ok && wasRetried) ledger.unconfirmedIds.add(id);
    if (ok) expectMessages(resident, ['mail'], body.reference);
    return ok && { ...body, resident };
  }

  async function submitReport() {
    const report = await createRecord('/reports', REPORT_DEFAULTS);
    if (report) ledger.reports.push({ ...report, changes: [] });
  }

  async function submitBooking() {
    const booking = await createRecord('/bookings', buildBooking(random.pickItem(dates)));
    if (booking) ledger.bookings.push({ ...booking, possibleDateIds: [booking.collection_date_id] });
  }

  async function changeReportStatus() {
    const report = pickRecent(ledger.reports);
    if (!report) return submitReport();
    const change = { status: random.pickItem(REPORT_STATUSES.slice(1)), note: randomUUID() };
    if (!(await sendAsStaff(`/reports/${report.id}/status`, change)).ok) return;
    report.changes.push(change);
    expectMessages(report.resident, ['mail', 'push'], change.note);
  }

  async function cancelBooking() {
    const booking = pickRecent(ledger.bookings);
    if (!booking) return submitBooking();
    if ((await sendRequest(booking.resident, 'POST', `/bookings/${booking.id}/cancel`)).ok)
      booking.isCancelled = true;
  }

  async function rescheduleBooking() {
    const booking = pickRecent(ledger.bookings);
    // The ledger could not tell which of two concurrent moves committed last.
    if (!booking || booking.isMoving) return submitBooking();
    booking.isMoving = true;
    const target = random.pickItem(dates.filter(({ id }) => !booking.possibleDateIds.includes(id)));
    const { ok, wasRetried } = await sendAsStaff(`/bookings/${booking.id}/reschedule`, {
      collection_date_id: target.id,
    });
    booking.isMoving = false;
    if (ok) {
      booking.possibleDateIds = [target.id];
      expectMessages(
        booking.resident,
        ['mail', 'push'],
        `${booking.reference} has moved to ${formatDate(target.date)}`,
      );
    } else if (wasRetried) {
      booking.possibleDateIds.push(target.id);
    }
  }

  async function deleteAccount() {
    const resident = pickRecent(ledger.bookings)?.resident ?? pickResident();
    // 401 means that an earlier attempt deleted it.
    if ([204, 401].includes((await sendRequest(resident, 'DELETE', '/me')).status))
      ledger.deletedResidents.add(resident);
  }

  const weightedOperations = [
    [submitReport, 30],
    [changeReportStatus, 25],
    [submitBooking, 21],
    [cancelBooking, 11],
    [rescheduleBooking, 11],
    [deleteAccount, 2],
  ].flatMap(([operation, weight]) => Array(weight).fill(operation));

  return { ledger, runOperation: () => random.pickItem(weightedOperations)() };
}
