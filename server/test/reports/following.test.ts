import { addOffset } from '@fingerpost/domain/rules/geography';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { VILLAGE_CENTRE } from '../support/records';
import { deliverMessages, signInWithPush } from '../support/report-messages';
import {
  changeReportStatus,
  createReport,
  followReport,
  lodgeReport,
  markDuplicate,
  postReportWithPhoto,
  readHistory,
} from '../support/reports';
import { setUpTestServer } from '../support/test-server';

const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

const server = await setUpTestServer();
let reporter, neighbor, staff, original;

// Each private value contains "secret", so one search finds any leak.
beforeEach(async () => {
  reporter = await signInWithPush(server, 'secret@village.example');
  neighbor = await signInWithPush(server, 'neighbor@village.example');
  staff = await server.signInStaff();
  const values = { description: 'A secret description.', landmark: 'A secret landmark' };
  original = (await postReportWithPhoto(reporter, PHOTO, values).expect(201)).body;
});

const readReport = async (client, { id }) => (await client.get(`/api/reports/${id}`).expect(200)).body;
const listReports = async (client) => (await client.get('/api/reports')).body;
const deliverPushes = async (client) => (await deliverMessages(server, client)).pushes;

async function listNearbyReports(client, { category = 'pothole', east = 0, north = 0 } = {}) {
  const pin = addOffset(VILLAGE_CENTRE, { east, north });
  return (
    await client
      .get('/api/reports/nearby')
      .query({ category, ...pin })
      .expect(200)
  ).body;
}

describe('privacy', () => {
  test.each(['', '/photo'])('another person’s /reports/:id%s is a 404', async (suffix) => {
    expect((await neighbor.get(`/api/reports/${original.id}${suffix}`)).status).toBe(404);
  });

  test('a reporter receives no staff-only column', async () => {
    const replies = [original, await readReport(reporter, original), await listReports(reporter)];

    expect(JSON.stringify(replies)).not.toMatch(/assignee_id|caller_|request_hash|search_terms/);
  });

  test.each([
    ['a follower', () => followReport(neighbor, original)],
    ['the reporter of a duplicate', async () => markDuplicate(staff, await createReport(neighbor), original)],
  ])('%s never receives the description, photo, email or staff’s reply', async (_name, startFollowing) => {
    const replies = [await startFollowing()];
    await changeReportStatus(staff, original, 'in_progress', 'A secret reply.');
    await changeReportStatus(staff, original, 'in_progress', 'A second secret reply.');
    replies.push(await listNearbyReports(neighbor));
    await changeReportStatus(staff, original, 'rejected', 'A secret reason.');
    replies.push(await listReports(neighbor), await readReport(neighbor, original));

    const messages = await deliverMessages(server, neighbor);

    expect(JSON.stringify(messages.pushes)).toContain('Rejected');
    expect(JSON.stringify(messages.mail)).toContain('Rejected');
    expect(JSON.stringify([replies, messages])).not.toMatch(
      new RegExp(`secret|/photo|${reporter.profile.id}`),
    );
    await neighbor.get(original.photo_path).expect(404);
  });
});

describe('nearby reports', () => {
  test.each([
    [{ east: 74 }, 1],
    [{ north: -74 }, 1],
    [{ east: 76 }, 0],
    [{ east: 60, north: 60 }, 0],
    [{ category: 'tree' }, 0],
  ])('a search at %j finds %i', async (search, expectedCount) => {
    expect(await listNearbyReports(neighbor, search)).toHaveLength(expectedCount);
  });

  test('omit closed reports and duplicates', async () => {
    await changeReportStatus(staff, await createReport(reporter), 'resolved');
    await markDuplicate(staff, await createReport(reporter), original);

    expect(await listNearbyReports(neighbor)).toMatchObject([{ id: original.id }]);
  });

  test('say whether the resident sent or follows them', async () => {
    await followReport(neighbor, original);

    expect(await listNearbyReports(reporter)).toMatchObject([{ is_own: true, is_followed: false }]);
    expect(await listNearbyReports(neighbor)).toMatchObject([{ is_own: false, is_followed: true }]);
  });
});

describe('following', () => {
  test('lists the report once, even after a retry', async () => {
    await followReport(neighbor, original);
    const followedReport = await followReport(neighbor, original);

    expect(await listReports(neighbor)).toEqual([followedReport]);
  });

  test('gives no sign of a reply without a status change', async () => {
    await followReport(neighbor, original);
    await changeReportStatus(staff, original, 'submitted', 'Which lane?');

    expect(await deliverMessages(server, neighbor)).toEqual({ mail: [], pushes: [] });
    expect(await readHistory(neighbor, original)).toEqual(['submitted']);
  });

  test('ends with unfollowing', async () => {
    await followReport(neighbor, original);
    await neighbor.delete(`/api/reports/${original.id}/follow`).expect(204);
    await changeReportStatus(staff, original, 'resolved');

    expect(await listReports(neighbor)).toEqual([]);
    expect(await deliverPushes(neighbor)).toEqual([]);
  });

  test('one’s own report does not double its messages', async () => {
    await followReport(reporter, original);
    await changeReportStatus(staff, original, 'resolved');

    expect(await deliverPushes(reporter)).toHaveLength(1);
  });

  test('a closed report is refused', async () => {
    await changeReportStatus(staff, original, 'resolved');

    await expect(followReport(neighbor, original)).rejects.toThrow('report_closed');
  });
});

describe('a duplicate', () => {
  let duplicate;

  beforeEach(async () => {
    duplicate = await createReport(neighbor);
  });

  test('catches up with its original’s status', async () => {
    await changeReportStatus(staff, original, 'in_progress');

    expect(await markDuplicate(staff, duplicate, original)).toMatchObject({
      status: 'in_progress',
      duplicate_of_id: original.id,
    });
  });

  test('that is ahead of its original does not move back', async () => {
    await changeReportStatus(staff, duplicate, 'in_progress');
    await markDuplicate(staff, duplicate, original);
    await changeReportStatus(staff, original, 'acknowledged');

    expect(await readReport(neighbor, duplicate)).toMatchObject({ status: 'in_progress' });
  });

  test('is announced to its reporter once despite a retry', async () => {
    await markDuplicate(staff, duplicate, original);
    await markDuplicate(staff, duplicate, original);

    expect(await deliverPushes(neighbor)).toMatchObject([
      { body: expect.stringContaining(original.reference) },
    ]);
  });

  test('passes on its original’s progress once, under its own reference', async () => {
    await markDuplicate(staff, duplicate, original);
    await deliverPushes(neighbor);

    await changeReportStatus(staff, original, 'resolved');

    expect(await deliverPushes(neighbor)).toMatchObject([
      {
        title: `Update on report ${duplicate.reference} (pothole): Resolved`,
        path: `/reports/${duplicate.id}`,
      },
    ]);
  });

  test('from a caller puts its original’s progress on the To phone list', async () => {
    const lodgedReport = await lodgeReport(staff, { name: 'Margaret', phone: '02 5550 0871' });
    await markDuplicate(staff, lodgedReport, original);

    await changeReportStatus(staff, original, 'resolved', 'A secret reply.');

    expect(await server.runSql('SELECT report_id, message FROM phone_calls')).toContainEqual({
      report_id: lodgedReport.id,
      message: 'The council has marked this issue as fixed.',
    });
  });

  test('hands its followers to the original, and their earlier links still work', async () => {
    const follower = await server.signInResident('follower@village.example');
    await followReport(follower, duplicate);

    await markDuplicate(staff, duplicate, original);

    expect(await listReports(follower)).toMatchObject([{ id: original.id }]);
    expect(await readReport(follower, duplicate)).toMatchObject({ id: original.id });
  });

  test('stays a 404 for the original’s reporter', async () => {
    await markDuplicate(staff, duplicate, original);

    expect((await reporter.get(`/api/reports/${duplicate.id}`)).status).toBe(404);
  });

  test('of a duplicate joins the first original', async () => {
    await markDuplicate(staff, duplicate, original);

    const report = await markDuplicate(staff, await createReport(neighbor), duplicate);

    expect(report.duplicate_of_id).toBe(original.id);
  });

  test('moves with its original when that is merged in turn', async () => {
    const newOriginal = await changeReportStatus(staff, await createReport(reporter), 'in_progress');
    await markDuplicate(staff, duplicate, original);

    await markDuplicate(staff, original, newOriginal);

    expect(await readReport(neighbor, duplicate)).toMatchObject({
      duplicate_of_id: newOriginal.id,
      status: 'in_progress',
    });
  });

  test('cannot form a cycle, even when two officers merge in opposite directions at once', async () => {
    const colleague = await server.signInStaff('colleague@village.example');

    const results = await Promise.allSettled([
      markDuplicate(staff, duplicate, original),
      markDuplicate(colleague, original, duplicate),
    ]);

    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      expect.stringContaining('invalid_duplicate'),
    ]);
  });

  test('of a closed report is refused', async () => {
    await changeReportStatus(staff, original, 'resolved');

    await expect(markDuplicate(staff, duplicate, original)).rejects.toThrow(
      'Only open reports can be merged',
    );
  });

  test('that is unmarked no longer follows the original', async () => {
    await markDuplicate(staff, duplicate, original);
    await staff.delete(`/api/staff/reports/${duplicate.id}/duplicate`).expect(200);

    await changeReportStatus(staff, original, 'resolved');

    expect(await listReports(neighbor)).toMatchObject([
      { id: duplicate.id, status: 'submitted', duplicate_of_id: null },
    ]);
  });
});
