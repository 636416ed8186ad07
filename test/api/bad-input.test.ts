import { buildRoutePath } from '@fingerpost/domain/routes/route';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../server/test/support/test-server';
import { prepareCall, ROUTE_CASES, sendCall } from '../support/route-cases';

const server = await setUpTestServer({ gateways: { catalogue: { search: async () => [] } } });

const RUNS_PER_FIELD = Number(process.env.TEST_RUNS_PER_FIELD ?? 5);

const badValues = fc.oneof(
  { weight: 1, arbitrary: fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })) },
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      ...[null, true, [], {}, [null], -1, 0, 0.5, 2 ** 31, 1e308, -1e308],
      ...[
        '',
        'NUL \0 in the middle',
        '🌳🚧 emoji 👩‍👩‍👧',
        'lone \ud800 surrogate',
        `'"\\%_(&|!:*<>`,
        'x'.repeat(5000),
      ],
      ...[
        '9999999999',
        '1e999',
        'NaN',
        '0000-00-00',
        '2027-02-30',
        '9999-12-31',
        '2199-12-31',
        '1970-01-01T00:00:00+14:00',
      ],
      ...['not-a-uuid', '00000000-0000-4000-8000-000000000000', '__proto__', 'constructor'],
    ),
  },
);

/** Returns the path of every value inside `value`, including `value` itself. */
function listPaths(value, path) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function listFieldPaths(route, input) {
  const schemaPaths = ['query', 'body'].flatMap((part) =>
    Object.keys(route[part]?.entries ?? {}).map((key) => [part, key]),
  );
  const paths = [
    ...schemaPaths,
    ...listPaths(input.body, ['body']).slice(1),
    ...(route.path.includes(':id') ? [['id']] : []),
  ];
  return [...new Map(paths.map((path) => [path.join('.'), path])).values()];
}

function replaceValue(container, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length > 0 ? replaceValue(copy[key], remainingPath, value) : value;
  return copy;
}

function corruptInput(input, path, value) {
  const text = (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
  if (path[0] !== 'body') return replaceValue(input, path, text);
  // A multipart body holds only text, so a value of another type is sent as JSON without the file.
  return replaceValue(typeof value === 'string' ? input : { ...input, file: undefined }, path, value);
}

function listCases(isIncluded) {
  return ROUTE_CASES.filter(({ route }) => isIncluded(route)).map((routeCase) => [routeCase.name, routeCase]);
}

test.each(listCases((route) => route.body || route.query || route.path.includes(':id')))(
  'a bad field is never a server error on %s',
  async (_name, routeCase) => {
    const { caller, input } = await prepareCall(server, routeCase);
    const paths = listFieldPaths(routeCase.route, input);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), badValues, async (path, value) => {
        const response = await sendCall(caller, routeCase.route, corruptInput(input, path, value));
        expect(response.status).toBeLessThan(500);
      }),
      { numRuns: RUNS_PER_FIELD * paths.length, unbiased: true },
    );
  },
);

test.each(listCases((route) => route.body))(
  'a body that is not a JSON object is refused on %s',
  async (_name, routeCase) => {
    const { caller, input } = await prepareCall(server, routeCase);

    for (const body of ['{"truncated": ', 'null', '"text"']) {
      expect((await sendCall(caller, routeCase.route, { id: input.id }).type('json').send(body)).status).toBe(
        400,
      );
    }
  },
);

test.each(listCases((route) => route.upload))(
  'a truncated file is never a server error on %s',
  async (_name, routeCase) => {
    const { caller, input } = await prepareCall(server, routeCase);

    await fc.assert(
      fc.asyncProperty(fc.nat(input.file.length - 1), async (byteCount) => {
        const response = await sendCall(caller, routeCase.route, {
          ...input,
          file: input.file.subarray(0, byteCount),
        });
        expect(response.status).toBeLessThan(500);
      }),
      { numRuns: 3 * RUNS_PER_FIELD },
    );
  },
);

test.each(listCases((route) => route.upload))(
  'a truncated multipart body is refused on %s',
  async (_name, routeCase) => {
    const { caller } = await prepareCall(server, routeCase);
    const body = `--boundary\r\nContent-Disposition: form-data; name="${routeCase.route.upload.field}"; filename="a"\r\n\r\npartial`;

    const response = await caller
      .post(buildRoutePath(routeCase.route))
      .type('multipart/form-data; boundary=boundary')
      .send(body);

    expect(response.body.code).toBe('malformed_request');
  },
);
