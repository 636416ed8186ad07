import { ROUTE_TABLE } from '@fingerpost/domain/routes/table';
import { createBindings } from '@fingerpost/server/routes/bindings';
import { addStaffMember } from '@fingerpost/server/services/account/staff-members';
import { expect, test } from 'vitest';
import { createBooking } from '../../server/test/support/bookings';
import { createRecord } from '../../server/test/support/records';
import { createReport } from '../../server/test/support/reports';
import { setUpTestServer } from '../../server/test/support/test-server';
import { formatRoute, prepareCall, ROUTE_CASES, sendCall } from '../support/route-cases';
import { generateEmail } from '../support/route-cases/setup';

const server = await setUpTestServer({ gateways: { catalogue: { search: async () => [] } } });

const OK = '2xx';

// `resident` owns the record that the request names.
const EXPECTED_STATUSES = {
  anyone: { visitor: OK, resident: OK, otherResident: OK, formerStaff: OK, staff: OK, sensor: OK },
  signedIn: { visitor: 401, resident: OK, otherResident: OK, formerStaff: OK, staff: OK, sensor: 401 },
  ownerOrStaff: { visitor: 401, resident: OK, otherResident: 404, formerStaff: 404, staff: OK, sensor: 401 },
  owner: { visitor: 401, resident: OK, otherResident: 404, formerStaff: 404, staff: 404, sensor: 401 },
  staff: { visitor: 401, resident: 403, otherResident: 403, formerStaff: 403, sensor: 401, staff: OK },
  sensor: { visitor: 401, resident: 401, otherResident: 401, formerStaff: 401, staff: 401, sensor: OK },
};

async function getClient(role, actors) {
  if (role === 'otherResident') return server.signInResident(generateEmail());
  if (role !== 'formerStaff') return actors[role];
  const formerStaff = await server.signInStaff(generateEmail());
  await actors.staff.delete(`/api/staff/members/${formerStaff.profile.id}`).expect(204);
  return formerStaff;
}

test.each([
  ['bound by the server', () => createBindings(server.context, {}).map(({ route }) => route)],
  ['declared in the route table', () => ROUTE_TABLE],
])('every route %s has a stated audience', (_description, getRoutes) => {
  expect(getRoutes().map(formatRoute).sort()).toEqual(ROUTE_CASES.map(({ name }) => name).sort());
});

test.each(ROUTE_CASES.map((routeCase) => [routeCase.name, routeCase.audience, routeCase]))(
  '%s is open to: %s',
  async (_name, audience, routeCase) => {
    const statuses = {};
    let call = null;
    for (const role of Object.keys(EXPECTED_STATUSES[audience])) {
      call ??= await prepareCall(server, routeCase);
      const response = await sendCall(await getClient(role, call.actors), routeCase.route, call.input);
      statuses[role] = response.ok ? OK : response.status;
      // A successful write uses up its prepared records.
      if (response.ok && routeCase.route.method !== 'GET') call = null;
    }

    expect(statuses).toEqual(EXPECTED_STATUSES[audience]);
  },
);

test('a staff write is refused when the role was revoked after the request was authorized', async () => {
  const [staff, colleague] = [await server.signInStaff(), await server.signInStaff(generateEmail())];
  await staff.delete(`/api/staff/members/${colleague.profile.id}`).expect(204);

  const write = addStaffMember(server.context, colleague.profile, colleague.profile.email);

  await expect(write).rejects.toMatchObject({ code: 'staff_only' });
});

test('a resident cannot set their own role or address', async () => {
  const resident = await server.signInResident();

  await resident.patch('/api/me').send({ role: 'staff', email: 'mayor@village.example' });

  expect((await resident.get('/api/me')).body).toEqual(resident.profile);
});

test('a resident cannot set the owner or status of a report', async () => {
  const [resident, staff] = [await server.signInResident(), await server.signInStaff()];

  const report = await createReport(resident, {
    user_id: staff.profile.id,
    status: 'resolved',
    staff_reply: 'Done.',
  });

  expect(report).toMatchObject({ user_id: resident.profile.id, status: 'submitted', staff_reply: null });
});

test('a resident cannot set the owner or status of a booking', async () => {
  const [resident, staff] = [await server.signInResident(), await server.signInStaff()];
  const date = await createRecord(staff, 'collection-dates');

  const booking = await createBooking(resident, date, { user_id: staff.profile.id, status: 'confirmed' });

  expect(booking).toMatchObject({ user_id: resident.profile.id, status: 'requested' });
});
