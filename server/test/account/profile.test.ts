import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

const getProfile = async (client) => (await client.get('/api/me')).body;
const registerPhone = (client, pushToken) =>
  client.patch('/api/me').send({ push_token: pushToken }).expect(200);

test('a resident cannot set their own role or address', async () => {
  const resident = await server.signInResident();
  await resident.patch('/api/me').send({ role: 'staff', email: 'mayor@village.example' }).expect(200);
  expect(await getProfile(resident)).toEqual(resident.profile);
});

describe('push tokens', () => {
  test('a token moves to the profile that registered it last', async () => {
    const [ann, bob] = [await server.signInResident(), await server.signInResident('bob@village.example')];
    await registerPhone(ann, 'ios:shared');
    await registerPhone(bob, 'ios:shared');
    expect([await getProfile(ann), await getProfile(bob)]).toMatchObject([
      { push_token: null },
      { push_token: 'ios:shared' },
    ]);
  });

  test('concurrent registrations of one token leave one owner', async () => {
    const residents = await Promise.all(
      ['a', 'b', 'c', 'd'].map((name) => server.signInResident(`${name}@village.example`)),
    );
    await Promise.all(residents.map((resident) => registerPhone(resident, 'ios:shared')));
    expect(await server.runSql('SELECT id FROM profiles WHERE push_token IS NOT NULL')).toHaveLength(1);
  });

  test.each([
    ['latest', null],
    ['earlier', 'ios:latest'],
  ])('signing out on the %s phone leaves the token %s', async (phoneName, expectedToken) => {
    const phones = { earlier: await server.signInResident(), latest: await server.signInResident() };
    await registerPhone(phones.earlier, 'ios:earlier');
    await registerPhone(phones.latest, 'ios:latest');
    await phones[phoneName].delete('/api/auth/sessions/current');
    expect((await server.signInResident()).profile.push_token).toBe(expectedToken);
  });
});

describe('staff members', () => {
  test('an address added before its first sign-in is listed', async () => {
    const staff = await server.signInStaff();
    await staff.post('/api/staff/members').send({ email: 'New@Village.Example' }).expect(201);
    expect((await staff.get('/api/staff/members')).body.map(({ email }) => email)).toEqual([
      'new@village.example',
      'staff@village.example',
    ]);
  });

  test('adding someone twice is refused on the email field', async () => {
    const staff = await server.signInStaff();
    const { body } = await staff.post('/api/staff/members').send({ email: staff.profile.email }).expect(409);
    expect(body.fields.email).toContain('already');
  });

  test('a role change acts on an existing session at once', async () => {
    const [staff, resident] = [await server.signInStaff(), await server.signInResident()];
    await staff.post('/api/staff/members').send({ email: resident.profile.email });
    await resident.get('/api/staff/members').expect(200);
    await staff.delete(`/api/staff/members/${resident.profile.id}`).expect(204);
    await resident.get('/api/staff/members').expect(403);
  });

  test('the last staff member cannot give up the role', async () => {
    const staff = await server.signInStaff();
    await staff.delete(`/api/staff/members/${staff.profile.id}`).expect(409, /at least one staff member/);
  });

  test('the last staff member cannot delete their account', async () => {
    const staff = await server.signInStaff();
    await staff.delete('/api/me').expect(409, /at least one staff member/);
  });

  test('one staff member remains when all leave at once', async () => {
    const members = await Promise.all(
      [...'abcdef'].map((name) => server.signInStaff(`${name}@village.example`)),
    );
    const responses = await Promise.all(
      members.map((member, index) =>
        member.delete(index % 2 ? '/api/me' : `/api/staff/members/${member.profile.id}`),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 409]);
    expect(await server.runSql(`SELECT id FROM profiles WHERE role = 'staff'`)).toHaveLength(1);
  });
});
