import { LIMITS } from '@fingerpost/domain/limits';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { postReportWithPhoto, REPORT_DEFAULTS } from '../../server/test/support/reports';
import { PHOTO } from '../support/route-cases/setup';
import { expect, test } from './fixtures';

const FAR_OVER_FACTOR = 4;

/** A JPEG decoder ignores what follows the image. */
function padPhoto(byteCount) {
  return Buffer.concat([PHOTO], byteCount);
}

function buildServicesCsv(rowCount, description = '') {
  return Buffer.from(
    [
      'Name,Category,Description',
      ...Array.from({ length: rowCount }, (_, index) => `Service ${index},Care,${description}`),
    ].join('\n'),
  );
}

function postPicture(staff, image) {
  return staff.post('/api/staff/pictures').attach('file', image, 'shop.jpg');
}

function postImport(staff, file, fileName = 'services.csv') {
  return staff.post('/api/staff/imports/services').attach('file', file, fileName);
}

const SIZE_LIMITS = [
  {
    name: '100 KB',
    limit: LIMITS.jsonBodyBytes,
    sendInput: (staff, byteCount) =>
      staff.post('/api/reports').type('json').send(JSON.stringify(REPORT_DEFAULTS).padEnd(byteCount)),
  },
  {
    name: '1.5 MB',
    limit: LIMITS.reportPhotoBytes,
    sendInput: (staff, byteCount) => postReportWithPhoto(staff, padPhoto(byteCount)),
  },
  {
    name: '10 MB',
    subject: 'a picture',
    limit: LIMITS.staffImageBytes,
    sendInput: (staff, byteCount) => postPicture(staff, padPhoto(byteCount)),
  },
  {
    name: '50 megapixels',
    limit: LIMITS.imagePixels,
    async sendInput(staff, pixelCount) {
      const create = {
        width: 10_000,
        height: Math.floor(pixelCount / 10_000),
        channels: 3,
        background: 'gray',
      };
      return postPicture(staff, await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer());
    },
  },
  {
    name: '10 MB',
    subject: 'an import',
    limit: LIMITS.importBytes,
    sendInput: (staff, byteCount) =>
      postImport(staff, buildServicesCsv(Math.floor(byteCount / 3_020), 'word '.repeat(600))),
  },
  {
    name: '10,000 rows',
    limit: LIMITS.importRows,
    sendInput: (staff, rowCount) => postImport(staff, buildServicesCsv(rowCount)),
  },
];

for (const { name, subject = 'input', limit, sendInput } of SIZE_LIMITS) {
  test(`${subject} is accepted just under ${name} and refused far over it`, async ({ install }) => {
    const staff = await install.signInStaff();

    const [accepted, refused] = [
      await sendInput(staff, limit - 1),
      await sendInput(staff, limit * FAR_OVER_FACTOR),
    ];

    expect(accepted.status).toBeLessThan(300);
    expect([413, 422]).toContain(refused.status);
    expect(refused.body.message).toContain(name);
  });
}

test('a workbook that unpacks to far over 50 MB is refused', async ({ install }) => {
  const workbook = zipSync(
    { 'xl/worksheets/sheet1.xml': new Uint8Array(LIMITS.importUnpackedBytes * FAR_OVER_FACTOR) },
    { level: 1 },
  );

  const { body } = await postImport(await install.signInStaff(), Buffer.from(workbook), 'services.xlsx');

  expect(body.message).toContain('50 MB');
});
