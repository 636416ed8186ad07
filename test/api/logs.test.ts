import { expect, test } from 'vitest';
import { setUpTestServer } from '../../server/test/support/test-server';

const server = await setUpTestServer();
const EMAIL = 'private.person@village.example';

test('signing in and searching log no address, code or token', async () => {
  await server.visitor.post('/api/auth/codes').send({ email: EMAIL });
  const code = server.mail[0].subject.slice(0, 6);
  const [, linkToken] = /token=([\w-]+)/.exec(server.mail[0].text);
  const staff = await server.signInStaff();

  await server.visitor.get(`/sign-in/link?token=${linkToken}`);
  await server.visitor.post('/api/auth/sessions').send({ email: EMAIL, code }).expect(201);
  await staff.get('/api/staff/reports').query({ q: EMAIL }).expect(200);

  const log = server.logLines.join('');
  expect(log).toContain('/api/auth/sessions');
  expect(log).not.toMatch(new RegExp(`private\\.person|\\b${code}\\b|${linkToken}|${staff.token}`));
});

test('an unexpected error is logged without the address that it quotes', async () => {
  server.context.gateways.mail = {
    send: () => Promise.reject(Object.assign(new Error(`Cannot route <${EMAIL}>`), { envelope: EMAIL })),
  };

  await server.visitor.post('/api/auth/codes').send({ email: EMAIL }).expect(500);

  expect(server.logLines.join('')).toContain('Cannot route <[email]>');
  expect(server.logLines.join('')).not.toContain('private.person');
});
