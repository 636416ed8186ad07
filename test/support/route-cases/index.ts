import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { ROUTE_TABLE } from '@fingerpost/domain/routes/table';
import supertest from 'supertest';
import { RESIDENT_CASES } from './resident-cases';
import { generateEmail } from './setup';
import { STAFF_CASES } from './staff-cases';

const DEFAULT_CALLERS = {
  anyone: 'visitor',
  signedIn: 'resident',
  owner: 'resident',
  ownerOrStaff: 'resident',
  staff: 'staff',
  sensor: 'sensor',
};

export function formatRoute({ method, path }) {
  return `${method} ${path}`;
}

/**
 * For each route: who may call it, and a request that succeeds. The access, bad-input and query-count
 * tests and the benchmark all walk this table. `audience` is stated here, not read from the route.
 */
export const ROUTE_CASES = Object.entries({ ...RESIDENT_CASES, ...STAFF_CASES }).flatMap(
  ([audience, cases]) =>
    Object.entries(cases).map(([name, input]) => ({
      name,
      audience,
      input,
      route: ROUTE_TABLE.find((route) => formatRoute(route) === name),
    })),
);

/** Creates new people and records for one call. `size` is how many records a batch route is given. */
export async function prepareCall(server, { audience, input }, size = 1) {
  await server.runSql('DELETE FROM rate_limits');
  const actors = {
    server,
    size,
    visitor: server.visitor,
    resident: await server.signInResident(generateEmail()),
    staff: await server.signInStaff(generateEmail()),
    sensor: supertest
      .agent(server.url)
      .set('Authorization', `Bearer ${server.context.settings.PARKING_SENSOR_KEY}`),
  };
  const { id, query, body, file } = typeof input === 'function' ? await input(actors) : input;
  return { actors, caller: actors[DEFAULT_CALLERS[audience]], input: { id, query, body, file } };
}

export function sendCall(client, route, { id, query, body, file }) {
  const request = client[route.method.toLowerCase()](buildRoutePath(route, { id })).query(
    new URLSearchParams(query).toString(),
  );
  return file ? request.field(body ?? {}).attach(route.upload.field, file, 'upload.csv') : request.send(body);
}
