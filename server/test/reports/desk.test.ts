import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fingerpost/domain/time/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBooking, createBooking } from '../support/bookings';
import { addNote, insertReports, listReferences, savePolicy } from '../support/desk';
import { createRecord } from '../support/records';
import {
  changeReportStatus,
  createReport,
  followReport,
  lodgeReport,
  markDuplicate,
} from '../support/reports';
import { setUpTestServer, START_TIME } from '../support/test-server';

const CALLER = { name: 'Mai Nguyen', phone: '02 5550 0142' };

const server = await setUpTestServer();
let staff;
let resident;

beforeEach(async () => {
  staff = await server.signInStaff();
  resident = await server.signInResident();
});

async function readAsStaff(path) {
  return (await staff.get(`/api/staff/${path}`).expect(200)).body;
}

describe('report detail', () => {
  test('it has the reporter, history, due time and follower count', async () => {
    await savePolicy(staff, { target_days: 2 });
    const report = await createReport(resident);
    await followReport(await server.signInResident('neighbour@village.example'), report);

    expect(await readAsStaff(`reports/${report.id}`)).toMatchObject({
      reporter_email: resident.profile.email,
      history: [{ status: 'submitted' }],
      due_at: '2027-03-11T23:00:00.000Z',
      follower_count: 1,
    });
  });

  test('it links the earlier report and the duplicates', async () => {
    const previous = await changeReportStatus(staff, await createReport(resident), 'resolved');
    const report = await createReport(resident, { previous_report_id: previous.id });
    const duplicate = await markDuplicate(staff, await createReport(resident), report);

    expect((await readAsStaff(`reports/${report.id}`)).related_reports).toMatchObject([
      { id: previous.id, relation: 'previous' },
      { id: duplicate.id, relation: 'duplicate' },
    ]);
  });

  test('it suggests only nearby open reports of its category as the same issue', async () => {
    const report = await createReport(resident);
    const nearbyReport = await createReport(resident, { lat: report.lat + 0.0003 });
    await createReport(resident, { lat: report.lat + 0.003 });
    await createReport(resident, { category: 'tree' });

    expect((await readAsStaff(`reports/${report.id}`)).nearby_reports).toMatchObject([
      { id: nearbyReport.id },
    ]);
  });
});

describe('private notes', () => {
  test('staff see a note with its author', async () => {
    const report = await createReport(resident);
    await addNote(staff, report, 'Gate code 4821').expect(201);

    expect((await readAsStaff(`reports/${report.id}`)).notes).toMatchObject([
      { text: 'Gate code 4821', author_email: staff.profile.email, at: START_TIME },
    ]);
  });

  test('a note changes nothing that the reporter reads or receives', async () => {
    const report = await createReport(resident);
    async function readReporterView() {
      await server.runJobs();
      return [(await resident.get(`/api/reports/${report.id}`)).body, server.mail.length];
    }
    const viewBeforeNote = await readReporterView();

    server.clock.advanceTime(DAY_MS);
    await addNote(staff, report, 'Gate code 4821').expect(201);

    expect(await readReporterView()).toEqual(viewBeforeNote);
  });

  test('a retry with the same id saves one note', async () => {
    const [report, id] = [await createReport(resident), randomUUID()];

    await Promise.all([1, 2].map(() => addNote(staff, report, 'Gate code', id).expect(201)));

    expect((await readAsStaff(`reports/${report.id}`)).notes).toMatchObject([{ id }]);
  });

  test('an id reused for other text is a conflict', async () => {
    const [report, id] = [await createReport(resident), randomUUID()];
    await addNote(staff, report, 'Gate code', id);

    expect((await addNote(staff, report, 'Other text', id)).body.code).toBe('id_in_use');
  });

  test('a note on an unknown report is a 404', async () => {
    expect((await addNote(staff, { id: randomUUID() }, 'Gate code')).status).toBe(404);
  });
});

describe('category policies', () => {
  test('a save changes only the named category', async () => {
    const { body } = await savePolicy(staff, { target_days: 5, team_email: ' Roads@Village.example ' });

    expect(body.filter((policy) => policy.version > 1)).toEqual([
      { category: 'pothole', target_days: 5, team_email: 'roads@village.example', version: 2 },
    ]);
  });

  test('a save based on an outdated copy is refused', async () => {
    await savePolicy(staff, { target_days: 5, version: 1 });
    expect((await savePolicy(staff, { target_days: 9, version: 1 })).status).toBe(409);
  });
});

describe('To phone', () => {
  test('several changes to one report make one call, with its messages in order', async () => {
    const report = await lodgeReport(staff, CALLER);
    await changeReportStatus(staff, report, 'in_progress', 'Crew booked.');
    await changeReportStatus(staff, report, 'resolved', 'Filled today.');

    expect(await readAsStaff('phone-calls')).toMatchObject([
      {
        reference: report.reference,
        caller_name: CALLER.name,
        caller_phone: CALLER.phone,
        messages: [
          { message: expect.stringContaining('Crew booked.') },
          { message: expect.stringContaining('Filled today.') },
        ],
      },
    ]);
  });

  test('a change to a caller’s booking is listed', async () => {
    const collectionDate = await createRecord(staff, 'collection-dates');
    const { body: booking } = await staff
      .post('/api/staff/bookings')
      .send(buildBooking(collectionDate, { caller: CALLER }));
    await staff.post(`/api/staff/bookings/${booking.id}/cancel`).send({ reason: 'Truck is off the road.' });

    expect(await readAsStaff('phone-calls')).toMatchObject([
      { booking_id: booking.id, reference: booking.reference, caller_phone: CALLER.phone },
    ]);
  });

  test('marking a call done keeps a message that arrived meanwhile', async () => {
    const report = await lodgeReport(staff, CALLER);
    await changeReportStatus(staff, report, 'acknowledged');
    await changeReportStatus(staff, report, 'in_progress');
    const [call] = await readAsStaff('phone-calls');
    await changeReportStatus(staff, report, 'resolved', 'Filled today.');

    await staff.delete(`/api/staff/phone-calls/${call.id}`).expect(204);

    expect(await readAsStaff('phone-calls')).toMatchObject([
      { messages: [{ message: expect.stringContaining('Filled today.') }] },
    ]);
  });
});

describe('overview', () => {
  /** Resolves reports after 1, 2 and 6 days, rejects one and leaves one open, from Wednesday to the next Tuesday. */
  async function createWeekOfReports() {
    await savePolicy(staff, { target_days: 3 });
    const resolutions = [
      { report: await createReport(resident), dayCount: 1 },
      { report: await createReport(resident), dayCount: 2 },
      { report: await createReport(resident, { category: 'tree' }), dayCount: 6 },
    ];
    await createReport(resident);
    for (const { report, dayCount } of resolutions) {
      server.clock.setTime(Date.parse(START_TIME) + dayCount * DAY_MS);
      await changeReportStatus(staff, report, 'resolved');
    }
    await changeReportStatus(staff, await createReport(resident), 'rejected', 'Private land.');
  }

  test('the totals count a rejected report as received but not resolved', async () => {
    await createWeekOfReports();
    expect((await readAsStaff('overview')).totals).toEqual({
      received: 5,
      resolved: 3,
      median_days_to_resolve: 2,
      overdue: 1,
    });
  });

  test('each category has its own figures', async () => {
    await createWeekOfReports();
    expect((await readAsStaff('overview')).categories.slice(0, 2)).toEqual([
      { category: 'pothole', received: 4, resolved: 2, median_days_to_resolve: 1.5, overdue: 1 },
      { category: 'graffiti', received: 0, resolved: 0, median_days_to_resolve: null, overdue: 0 },
    ]);
  });

  test('each week’s figures equal the lengths of the lists behind them', async () => {
    await createWeekOfReports();
    const { weeks } = await readAsStaff('overview?weeks=4');

    expect(weeks).toHaveLength(4);
    for (const { from, to, received, resolved } of weeks) {
      expect(await listReferences(staff, { received_from: from, received_to: to })).toHaveLength(received);
      expect(await listReferences(staff, { resolved_from: from, resolved_to: to })).toHaveLength(resolved);
    }
  });

  test('a week starts at the village’s Monday midnight', async () => {
    for (const time of ['2027-03-14T23:59+11:00', '2027-03-15T00:00+11:00']) {
      server.clock.setTime(time);
      await createReport(resident);
    }
    expect((await readAsStaff('overview?weeks=4')).weeks.map((week) => week.received)).toEqual([0, 0, 1, 1]);
  });

  test('cleanup take-up reaches four weeks ahead', async () => {
    await createBooking(resident, await createRecord(staff, 'collection-dates', { date: '2027-04-07' }));
    await createRecord(staff, 'collection-dates', { date: '2027-04-08' });

    expect((await readAsStaff('overview')).collection_dates).toMatchObject([
      { date: '2027-04-07', booked: 1, slots: 10 },
    ]);
  });

  test('the workload counts what is waiting, duplicates aside', async () => {
    await savePolicy(staff, { target_days: 1 });
    await markDuplicate(staff, await createReport(resident), await createReport(resident));
    await changeReportStatus(staff, await lodgeReport(staff, CALLER), 'acknowledged');
    await createBooking(resident, await createRecord(staff, 'collection-dates'));
    await createRecord(staff, 'businesses', { lat: null, lng: null, active: false });
    server.clock.advanceTime(2 * DAY_MS);

    expect(await readAsStaff('workload')).toEqual({
      new_reports: 1,
      overdue_reports: 2,
      bookings_to_confirm: 1,
      phone_calls: 1,
      businesses_without_pin: 1,
    });
  });
});

describe('activity log', () => {
  test('it says who changed what and when, newest first', async () => {
    await addNote(staff, await createReport(resident), 'Gate code');
    await savePolicy(staff, { target_days: 5 });

    expect((await readAsStaff('activity')).items).toMatchObject([
      { summary: 'Set the Pothole category to a target of 5 days and no team mailbox' },
      { summary: 'Added a private note to R-1001', actor_email: staff.profile.email, at: START_TIME },
    ]);
  });

  test('it holds nothing about a caller or from a note', async () => {
    const report = await changeReportStatus(
      staff,
      await lodgeReport(staff, CALLER),
      'resolved',
      `Thanks, ${CALLER.name}.`,
    );
    await addNote(staff, report, `Ring ${CALLER.phone}`);
    const [call] = await readAsStaff('phone-calls');
    await staff.delete(`/api/staff/phone-calls/${call.id}`).expect(204);

    expect(JSON.stringify(await readAsStaff('activity'))).not.toMatch(/Nguyen|5550 0142/);
  });

  test('it filters by colleague', async () => {
    const colleague = await server.signInStaff('colleague@village.example');
    await savePolicy(staff, { target_days: 5 });
    await savePolicy(colleague, { target_days: 6 });

    expect((await readAsStaff(`activity?actor_id=${colleague.profile.id}`)).items).toMatchObject([
      { actor_id: colleague.profile.id },
    ]);
  });

  test('its cursor continues after the last entry of a page', async () => {
    await insertReports(server, 51);
    const ids = (await server.runSql('SELECT id FROM reports')).map(({ id }) => id);
    await staff.post('/api/staff/reports/batch').send({ ids, status: 'acknowledged' });

    const { next } = await readAsStaff('activity');

    expect(await readAsStaff(`activity?cursor=${next}`)).toMatchObject({ items: [{ id: 1 }], next: null });
  });
});
