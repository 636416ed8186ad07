import { DAY_MS, MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { describe, expect, test } from 'vitest';
import { GatewayError } from '../../src/gateways/gateway-error';
import { findTablesContaining } from '../support/database-search';
import { setUpTestServer } from '../support/test-server';

const EMAIL = 'ann@village.example';

const server = await setUpTestServer();

const postCodeRequest = (body = {}) => server.visitor.post('/api/auth/codes').send({ email: EMAIL, ...body });
const postCode = (code, email = EMAIL) => server.visitor.post('/api/auth/sessions').send({ email, code });
const postLink = (linkToken) => server.visitor.post('/api/auth/sessions').send({ link_token: linkToken });

async function requestSignInEmail(body) {
  await postCodeRequest(body).expect(204);
  const { subject, text } = server.mail.at(-1);
  const link = new URL(/https:\S+/.exec(text)[0]);
  return { code: /\d{6}/.exec(subject)[0], link, linkToken: link.searchParams.get('token') };
}

function postWrongCodes(correctCode, count) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => postCode(wrongCode)));
}

function failMailWith(error) {
  server.context.gateways.mail = { send: () => Promise.reject(error) };
}

describe('codes and links', () => {
  test('a code starts a session for a new resident', async () => {
    const { code } = await requestSignInEmail();
    const { body } = await postCode(code).expect(201);
    const response = await server.visitor.get('/api/me').auth(body.token, { type: 'bearer' });
    expect(response.body).toMatchObject({ email: EMAIL, role: 'resident', ground_alerts: false });
  });

  test('an address is trimmed and compared without case', async () => {
    const { profile } = await server.signInResident(EMAIL);
    const { code } = await requestSignInEmail({ email: ' Ann@Village.Example ' });
    expect((await postCode(code, 'ANN@village.example')).body.profile.id).toBe(profile.id);
  });

  test('a code may be typed with a space', async () => {
    const { code } = await requestSignInEmail();
    await postCode(`${code.slice(0, 3)} ${code.slice(3)}`).expect(201);
  });

  test('a code does not work for another address', async () => {
    const { code } = await requestSignInEmail();
    await postCode(code, 'bob@village.example').expect(401);
  });

  test('one email starts one session, even when used concurrently', async () => {
    const { code, linkToken } = await requestSignInEmail();
    const responses = await Promise.all([
      postCode(code),
      postCode(code),
      postLink(linkToken),
      postLink(linkToken),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 401, 401, 401]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 201],
    [10 * MINUTE_MS, 401],
  ])('after %i ms a code and a link return %i', async (ageMs, expectedStatus) => {
    const { code } = await requestSignInEmail();
    const { linkToken } = await requestSignInEmail();
    server.clock.advanceTime(ageMs);
    await postCode(code).expect(expectedStatus);
    await postLink(linkToken).expect(expectedStatus);
  });

  test('a new request leaves an earlier link working', async () => {
    const { linkToken } = await requestSignInEmail();
    await requestSignInEmail();
    await postLink(linkToken).expect(201);
  });

  test('the replies do not tell whether an account exists', async () => {
    await server.signInResident(EMAIL);
    const getReplies = async (email) =>
      [await postCode('123456', email), await postCodeRequest({ email })].map(({ status, text }) => ({
        status,
        text,
      }));
    expect(await getReplies('stranger@village.example')).toEqual(await getReplies(EMAIL));
  });

  test('codes and tokens are not stored in clear text', async () => {
    const { token } = await server.signInResident();
    const { code, linkToken } = await requestSignInEmail();
    for (const secret of [`"${code}"`, linkToken, token])
      expect(await findTablesContaining(server, secret)).toEqual([]);
  });

  test.each([
    ['/reports/new?category=tree', '/reports/new?category=tree'],
    ['//elsewhere.example', null],
    ['https://elsewhere.example', null],
  ])('the link for return path %s leads to %s', async (returnPath, expectedPath) => {
    const { link } = await requestSignInEmail({ return_path: returnPath });
    expect(link.searchParams.get('next')).toBe(expectedPath);
  });
});

describe('limits', () => {
  test.each([
    [4, 201],
    [5, 401],
  ])('after %i wrong guesses the right code returns %i', async (guessCount, expectedStatus) => {
    const { code } = await requestSignInEmail();
    await postWrongCodes(code, guessCount);
    await postCode(code).expect(expectedStatus);
  });

  test('wrong guesses leave the link working', async () => {
    const { code, linkToken } = await requestSignInEmail();
    await postWrongCodes(code, 5);
    await postLink(linkToken).expect(201);
  });

  test('after 20 wrong guesses in a day only links work', async () => {
    await postWrongCodes('', 20);
    const { code, linkToken } = await requestSignInEmail();
    await postCode(code).expect(429, /20 wrong codes/);
    await postLink(linkToken).expect(201);
  });

  test('an address gets five emails in ten minutes', async () => {
    const responses = await Promise.all(Array.from({ length: 6 }, () => postCodeRequest()));
    const refusal = responses.find(({ status }) => status === 429);
    expect(server.mail).toHaveLength(5);
    expect(refusal.body.message).toContain('5 sign-in emails');
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('a network address gets 100 emails in ten minutes', async () => {
    await postCodeRequest();
    await server.runSql(`UPDATE rate_limits SET points = 99 WHERE key LIKE 'sign_in_network%'`);
    await postCodeRequest({ email: 'hundredth@village.example' }).expect(204);
    await postCodeRequest({ email: 'next@village.example' }).expect(429, /100 sign-in emails/);
  });
});

describe('mail failures', () => {
  test('an outage is reported and leaves no code', async () => {
    failMailWith(new GatewayError('Down'));
    await postCodeRequest().expect(503, /could not send the email/);
    expect(await server.runSql('SELECT id FROM sign_in_codes')).toEqual([]);
  });

  test('an unknown recipient is reported on the email field', async () => {
    failMailWith(new GatewayError('Unknown recipient', { isPermanent: true }));
    expect((await postCodeRequest().expect(422)).body.fields.email).toContain('Check its spelling');
  });

  test('failed sends do not count towards the limit', async () => {
    const workingGateway = server.context.gateways.mail;
    failMailWith(new GatewayError('Down'));
    await Promise.all(Array.from({ length: 5 }, () => postCodeRequest().expect(503)));
    server.context.gateways.mail = workingGateway;
    await postCodeRequest().expect(204);
  });
});

describe('sessions', () => {
  test.each([
    ['signInResident', 90],
    ['signInStaff', 14],
  ])('a session from %s ends after %i days unused', async (signIn, idleDays) => {
    const client = await server[signIn]();
    server.clock.advanceTime(idleDays * DAY_MS + 1);
    await client.get('/api/me').expect(401);
  });

  test('using a session extends it', async () => {
    const resident = await server.signInResident();
    server.clock.advanceTime(90 * DAY_MS);
    await resident.get('/api/me').expect(200);
    server.clock.advanceTime(90 * DAY_MS);
    await resident.get('/api/me').expect(200);
  });

  test('signing out ends only that session', async () => {
    const [phone, laptop] = [await server.signInResident(), await server.signInResident()];
    await phone.delete('/api/auth/sessions/current').expect(204);
    await phone.get('/api/me').expect(401);
    await laptop.get('/api/me').expect(200);
  });
});
