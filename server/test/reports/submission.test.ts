import { randomUUID } from 'node:crypto';
import { SAMPLE_VILLAGE_SETTINGS } from '@fingerpost/dev/sample/village';
import { LIMITS } from '@fingerpost/domain/limits';
import { DAY_MS, HOUR_MS } from '@fingerpost/domain/time/calendar';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createRecord } from '../support/records';
import {
  changeReportStatus,
  createReport,
  lodgeReport,
  postReportWithPhoto,
  REPORT_DEFAULTS,
} from '../support/reports';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer({
  settings: { VILLAGE_BOUNDARY_FILE: SAMPLE_VILLAGE_SETTINGS.VILLAGE_BOUNDARY_FILE },
});
let resident, neighbor, staff;

beforeEach(async () => {
  resident = await server.signInResident();
  neighbor = await server.signInResident('neighbor@village.example');
  staff = await server.signInStaff();
});

const postReport = (client, values) => client.post('/api/reports').send({ ...REPORT_DEFAULTS, ...values });
const listReports = async (client) => (await client.get('/api/reports')).body;
const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'grey' } });
const createReports = (count) => Promise.all(Array.from({ length: count }, () => postReport(resident)));

describe('a new report', () => {
  test('is submitted, with a reference and its first event', async () => {
    const { id } = await createReport(resident);

    expect((await resident.get(`/api/reports/${id}`)).body).toMatchObject({
      ...REPORT_DEFAULTS,
      reference: expect.stringMatching(/^R-\d{4}$/),
      status: 'submitted',
      history: [{ status: 'submitted', note: null }],
    });
  });

  test('ignores a status and an owner in the request', async () => {
    const report = await createReport(resident, { status: 'resolved', user_id: neighbor.profile.id });

    expect(report).toMatchObject({ status: 'submitted', user_id: resident.profile.id });
  });

  test('emails its reference to the reporter', async () => {
    const { reference } = await createReport(resident);
    await server.runJobs();

    expect(server.mail).toMatchObject([
      { to: resident.profile.email, subject: expect.stringContaining(reference) },
    ]);
  });

  test('is announced to the team mailbox of its category only', async () => {
    await server.runSql(`UPDATE category_policies SET team_email = category || '@council.example'`);
    await createReport(resident);
    await server.runJobs();

    expect(server.mail.map(({ to }) => to).toSorted()).toEqual([
      'pothole@council.example',
      resident.profile.email,
    ]);
  });

  test.each([10, 1000])('accepts a description of %i characters', async (length) => {
    expect((await postReport(resident, { description: 'x'.repeat(length) })).status).toBe(201);
  });

  test.each([
    ['a 9-character description', { description: ` ${'x'.repeat(9)} ` }],
    ['a 1,001-character description', { description: 'x'.repeat(1001) }],
    ['no location', { lat: undefined }],
    ['a blank location', { lat: ' ' }],
    ['an unknown category', { category: 'noise' }],
  ])('is refused with %s', async (_name, values) => {
    const response = await postReport(resident, values).expect(422);

    expect(Object.keys(response.body.fields)).toEqual(Object.keys(values));
  });

  test('is refused outside the boundary, with the council’s contact', async () => {
    await createRecord(staff, 'contacts');

    const response = await postReport(resident, { lat: -34.5 }).expect(422);

    expect(response.body.fields.lat).toContain('Front desk (02 5550 0100)');
  });
});

describe('a reused id', () => {
  test('makes one report and one email from concurrent retries', async () => {
    const id = randomUUID();
    const reports = await Promise.all([1, 2, 3].map(() => createReport(resident, { id })));
    await server.runJobs();

    expect(await listReports(resident)).toEqual([reports[2]]);
    expect(server.mail).toHaveLength(1);
  });

  test('is refused with other content', async () => {
    const { id } = await createReport(resident, { id: randomUUID() });

    const response = await postReport(resident, { id, description: 'Edited after sending.' }).expect(409);

    expect(response.body.code).toBe('id_in_use');
  });

  test('tells another resident nothing of the first report', async () => {
    const { id } = await createReport(resident, { id: randomUUID() });

    const response = await postReport(neighbor, { id }).expect(409);

    expect(Object.keys(response.body)).toEqual(['code', 'message']);
  });
});

describe('the daily limit', () => {
  test('holds under concurrent requests', async () => {
    const responses = await createReports(23);

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
    expect(await listReports(resident)).toHaveLength(20);
  });

  test('lifts when its Retry-After has passed', async () => {
    await createReports(20);
    server.clock.advanceTime(DAY_MS - HOUR_MS);
    await postReport(resident).expect(429).expect('Retry-After', '3600');

    server.clock.advanceTime(HOUR_MS);

    expect((await postReport(resident)).status).toBe(201);
  });

  test('does not refuse a retry', async () => {
    const report = await createReport(resident, { id: randomUUID() });
    await createReports(19);

    expect(await createReport(resident, { id: report.id })).toEqual(report);
  });
});

describe('a photo', () => {
  test('is stored upright, without its metadata', async () => {
    const photo = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { body: report } = await postReportWithPhoto(resident, photo).expect(201);

    const { width, height, exif } = await sharp((await resident.get(report.photo_path)).body).metadata();

    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  test.each(['png', 'webp'])('in %s reaches staff as a JPEG', async (format) => {
    const { body: report } = await postReportWithPhoto(
      resident,
      await createImage(8, 8).toFormat(format).toBuffer(),
    );

    expect(await sharp((await staff.get(report.photo_path)).body).metadata()).toMatchObject({
      format: 'jpeg',
    });
  });

  test('of exactly the size limit is accepted', async () => {
    const paddedPhoto = Buffer.concat([await createImage(8, 8).jpeg().toBuffer()], LIMITS.reportPhotoBytes);

    expect((await postReportWithPhoto(resident, paddedPhoto)).status).toBe(201);
  });

  test.each([
    ['an SVG', 422, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['truncated', 422, async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000)],
    ['over 1.5 MB', 413, () => Buffer.alloc(LIMITS.reportPhotoBytes + 1)],
    ['over 50 megapixels', 413, () => createImage(7100, 7100).jpeg({ optimiseCoding: false }).toBuffer()],
  ])('that is %s is refused with its report', async (_name, expectedStatus, createPhoto) => {
    const response = await postReportWithPhoto(resident, await createPhoto()).expect(expectedStatus);

    expect(response.body.fields).toHaveProperty('photo');
    expect(await listReports(resident)).toEqual([]);
  });
});

describe('a follow-up', () => {
  test('links to the resolved report', async () => {
    const { id } = await changeReportStatus(staff, await createReport(resident), 'resolved');

    expect(await createReport(resident, { previous_report_id: id })).toMatchObject({
      previous_report_id: id,
    });
  });

  test('of an open report is refused', async () => {
    const { id } = await createReport(resident);

    expect((await postReport(resident, { previous_report_id: id })).status).toBe(422);
  });

  test('of a report that the resident neither sent nor follows is refused', async () => {
    const { id } = await changeReportStatus(staff, await createReport(neighbor), 'resolved');

    expect((await postReport(resident, { previous_report_id: id })).status).toBe(422);
  });
});

describe('a report lodged for a caller', () => {
  const CALLER = { name: 'Margaret Olsen', phone: '02 5550 0871' };

  test('with an email address is theirs when they first sign in', async () => {
    const { id } = await lodgeReport(staff, { email: ' Caller@Village.example ' });

    expect(await listReports(await server.signInResident('caller@village.example'))).toMatchObject([
      { id, ...REPORT_DEFAULTS },
    ]);
  });

  test('without an email address puts each change on the To phone list', async () => {
    const report = await lodgeReport(staff, CALLER);

    await changeReportStatus(staff, report, 'resolved', 'Patched on Tuesday.');

    expect(await server.runSql('SELECT report_id, message FROM phone_calls')).toEqual([
      { report_id: report.id, message: expect.stringContaining('Patched on Tuesday.') },
    ]);
  });

  test('is logged once despite a retry, without the caller’s details', async () => {
    const { id, reference } = await lodgeReport(staff, CALLER, { id: randomUUID() });
    await lodgeReport(staff, CALLER, { id });

    expect(await server.runSql('SELECT summary FROM activity_entries')).toEqual([
      { summary: `Lodged ${reference} for a caller` },
    ]);
  });
});
