import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { createRecord } from '../support/records';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer({
  webDirectory: fileURLToPath(new URL('../../../app/public', import.meta.url)),
  settings: {
    APP_IDENTIFIER: 'example.village.guide',
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_SHA256: 'AB:CD',
  },
});

async function fetchRecordPage(section, listName, values) {
  const { id } = await createRecord(await server.signInStaff(), listName, values);
  return (await server.visitor.get(`/${section}/${id}`).expect(200)).text;
}

test('a business link has the business’s title', async () => {
  expect(await fetchRecordPage('directory', 'businesses', { name: 'Corner Bakery' })).toContain(
    'property="og:title" content="Corner Bakery"',
  );
});

test('an event link gives its time in the village’s zone', async () => {
  const page = await fetchRecordPage('events', 'events', {
    starts_at: '2027-03-12T22:00Z',
    ends_at: '2027-03-13T02:00Z',
    venue: 'Plaza',
  });

  expect(page).toContain('Saturday 13 March · 9 am – 1 pm · Plaza');
});

test('a hidden business is not previewed', async () => {
  expect(
    await fetchRecordPage('directory', 'businesses', { name: 'Secret Shop', active: false }),
  ).not.toContain('Secret Shop');
});

test('markup and replacement patterns in a name stay text', async () => {
  const page = await fetchRecordPage('directory', 'businesses', { name: '"></title><script>$`' });

  expect(page).toContain('<title>&#34;&#62;&#60;/title&#62;&#60;script&#62;$`</title>');
});

test('a missing script is a 404 rather than the page', async () => {
  expect((await server.visitor.get('/_expo/static/js/web/old-release.js')).status).toBe(404);
});

test('a path that cannot be decoded is a 400', async () => {
  expect((await server.visitor.get('/directory/%E0%A4%A')).status).toBe(400);
});

test('scripts may come only from the server itself', async () => {
  expect((await server.visitor.get('/')).headers['content-security-policy']).toContain("script-src 'self';");
});

test.each([
  ['apple-app-site-association', 'TEAM123456.example.village.guide'],
  ['assetlinks.json', '"package_name":"example.village.guide"'],
])('%s names the council’s app', async (fileName, expectedText) => {
  expect((await server.visitor.get(`/.well-known/${fileName}`)).text).toContain(expectedText);
});
