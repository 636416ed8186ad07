import { randomUUID } from 'node:crypto';
import { LIMITS } from '@fingerpost/domain/limits';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
let staff;

beforeEach(async () => {
  staff = await server.signInStaff();
});

const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'green' } });
const sendPicture = (data) => staff.post('/api/staff/pictures').attach('file', data, 'picture.jpg');

async function readStoredMetadata(url) {
  return sharp((await server.visitor.get(url).expect(200)).body).metadata();
}

test.each(['jpeg', 'png', 'webp'])('a %s upload is served to visitors as WebP', async (format) => {
  const { body } = await sendPicture(await createImage(60, 40).toFormat(format).toBuffer()).expect(201);

  expect(await readStoredMetadata(body.url)).toMatchObject({ format: 'webp', width: 60, height: 40 });
});

test('a picture is served at each stored width', async () => {
  const { body } = await sendPicture(await createImage(2000, 100).jpeg().toBuffer());

  for (const width of [240, 480, 960, 1600])
    expect(await readStoredMetadata(`${body.url}?width=${width}`)).toMatchObject({
      width,
      height: width / 20,
    });
});

test('a picture may be cached permanently', async () => {
  const { body } = await sendPicture(await createImage(60, 40).png().toBuffer());

  await server.visitor.get(body.url).expect('Cache-Control', /immutable/);
});

test('a photo is turned upright and loses its metadata', async () => {
  const photo = createImage(60, 40)
    .withExif({ IFD0: { Artist: 'A. Resident' } })
    .withMetadata({ orientation: 6 });
  const { body } = await sendPicture(await photo.jpeg().toBuffer());

  const { width, height, exif } = await readStoredMetadata(body.url);

  expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
});

test.each([
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => createImage(9, 9).gif().toBuffer()],
  ['text', () => Buffer.from('not a picture')],
  ['an empty file', () => Buffer.alloc(0)],
  ['a truncated JPEG', async () => (await createImage(600, 400).jpeg().toBuffer()).subarray(0, 900)],
])('%s is refused', async (_description, buildFile) => {
  const { body } = await sendPicture(await buildFile()).expect(422);

  expect(body.message).toBe('That file is not a readable JPEG, PNG or WebP picture.');
});

test.each([
  [LIMITS.staffImageBytes, 201],
  [LIMITS.staffImageBytes + 1, 413],
])('a file of %i bytes gets a %i', async (byteCount, expectedStatus) => {
  const paddedJpeg = Buffer.concat([await createImage(9, 9).jpeg().toBuffer()], byteCount);

  await sendPicture(paddedJpeg).expect(expectedStatus);
});

test('a picture over 50 megapixels is refused from its header', async () => {
  const jpeg = await createImage(9, 9).jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(5_001, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(10_000, frameHeaderOffset + 7);

  const { body } = await sendPicture(jpeg).expect(413);

  expect(body.message).toBe('A picture can be at most 50 megapixels.');
});

test('an upload without a file is refused', async () => {
  await staff.post('/api/staff/pictures').expect(422);
});

test('a width that is not stored is refused', async () => {
  await server.visitor.get(`/api/pictures/${randomUUID()}?width=123`).expect(422);
});

test('an unknown picture is a 404', async () => {
  await server.visitor.get(`/api/pictures/${randomUUID()}`).expect(404);
});
