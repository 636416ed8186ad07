import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fingerpost/domain/time/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { deliverMessages, signInWithPush } from '../support/report-messages';
import { changeReportStatus, createReport, readHistory } from '../support/reports';
import { setUpTestServer, START_TIME } from '../support/test-server';

const server = await setUpTestServer();
let resident, staff, report;

beforeEach(async () => {
  resident = await signInWithPush(server, 'resident@village.example');
  staff = await server.signInStaff();
  report = await createReport(resident);
});

const postStatus = (body) => staff.post(`/api/staff/reports/${report.id}/status`).send(body);
const postAssignee = (assignee_id) =>
  staff.post('/api/staff/reports/batch').send({ ids: [report.id], assignee_id });
const postBatch = (reports, update) =>
  staff.post('/api/staff/reports/batch').send({ ids: reports.map(({ id }) => id), ...update });

describe('a status change', () => {
  test('is added to the history with its note', async () => {
    await changeReportStatus(staff, report, 'in_progress', 'A crew is booked.');

    expect(await readHistory(resident, report)).toEqual(['submitted', 'in_progress: A crew is booked.']);
  });

  test('reaches the reporter as a push that opens the report, and an email', async () => {
    await changeReportStatus(staff, report, 'in_progress', 'A crew is booked.');

    const { mail, pushes } = await deliverMessages(server, resident);

    expect(pushes).toMatchObject([
      {
        title: expect.stringContaining('In progress'),
        body: 'A crew is booked.',
        path: `/reports/${report.id}`,
      },
    ]);
    expect(mail.filter(({ text }) => text.includes('A crew is booked.'))).toHaveLength(1);
  });

  test('is applied and announced once despite concurrent retries', async () => {
    await Promise.all([1, 2, 3].map(() => changeReportStatus(staff, report, 'resolved', 'Patched.')));

    expect(await readHistory(resident, report)).toEqual(['submitted', 'resolved: Patched.']);
    expect((await deliverMessages(server, resident)).pushes).toHaveLength(1);
  });

  test('cannot move back', async () => {
    await changeReportStatus(staff, report, 'in_progress');

    expect((await postStatus({ status: 'acknowledged' }).expect(409)).body.message).toContain(
      'cannot move back',
    );
  });

  test('has one winner when two officers close a report differently at once', async () => {
    const colleague = await server.signInStaff('colleague@village.example');

    await Promise.allSettled([
      changeReportStatus(staff, report, 'resolved'),
      changeReportStatus(colleague, report, 'rejected', 'Private land.'),
    ]);

    expect(await readHistory(resident, report)).toHaveLength(2);
  });

  test('to rejected needs a reason', async () => {
    expect((await postStatus({ status: 'rejected', note: ' ' }).expect(422)).body.fields).toHaveProperty(
      'note',
    );
  });

  test('is logged without its note', async () => {
    await changeReportStatus(staff, report, 'resolved', 'Thanks, Margaret.');

    expect(await server.runSql('SELECT summary FROM activity_entries')).toEqual([
      { summary: `Marked ${report.reference} as resolved` },
    ]);
  });
});

describe('a reply without a status change', () => {
  test('is added to the history once despite a retry', async () => {
    await postStatus({ note: 'Which lane?' }).expect(200);
    await postStatus({ note: 'Which lane?' }).expect(200);

    expect(await readHistory(resident, report)).toEqual(['submitted', 'submitted: Which lane?']);
  });

  test('is sent again when staff repeat it on a later day', async () => {
    await postStatus({ note: 'Still waiting for parts.' });
    server.clock.advanceTime(DAY_MS);
    await postStatus({ note: 'Still waiting for parts.' });

    expect((await deliverMessages(server, resident)).pushes).toHaveLength(2);
  });

  test('keeps the closing time of a closed report', async () => {
    await changeReportStatus(staff, report, 'resolved');
    server.clock.advanceTime(DAY_MS);

    const response = await postStatus({ status: 'resolved', note: 'Checked again today.' });

    expect(response.body).toMatchObject({ closed_at: START_TIME, staff_reply: 'Checked again today.' });
  });
});

describe('assignment', () => {
  test('can be set and cleared', async () => {
    expect((await postAssignee(staff.profile.id)).body[0].assignee_id).toBe(staff.profile.id);
    expect((await postAssignee(null)).body[0].assignee_id).toBeNull();
  });

  test('to a resident is refused', async () => {
    expect((await postAssignee(resident.profile.id)).status).toBe(422);
  });

  test('changes nothing that the reporter reads', async () => {
    server.clock.advanceTime(DAY_MS);
    await postAssignee(staff.profile.id).expect(200);

    expect((await resident.get('/api/reports')).body).toEqual([report]);
  });
});

describe('a batch', () => {
  test('gives each report the status, reply and assignee', async () => {
    const acknowledgedReport = await changeReportStatus(staff, await createReport(resident), 'acknowledged');
    const assignee_id = staff.profile.id;

    const response = await postBatch([report, acknowledgedReport], {
      status: 'acknowledged',
      note: 'Thanks.',
      assignee_id,
    });

    const expectedReport = { status: 'acknowledged', staff_reply: 'Thanks.', assignee_id };
    expect(response.body).toMatchObject([expectedReport, expectedReport]);
  });

  test('changes none and names the report that cannot take the status', async () => {
    const resolvedReport = await changeReportStatus(staff, await createReport(resident), 'resolved');

    const response = await postBatch([report, resolvedReport], { status: 'acknowledged' }).expect(409);

    expect(response.body.message).toContain(resolvedReport.reference);
    expect(await readHistory(resident, report)).toEqual(['submitted']);
  });

  test('is refused when it names an unknown report', async () => {
    expect((await postBatch([report, { id: randomUUID() }], { status: 'acknowledged' })).status).toBe(404);
  });
});
