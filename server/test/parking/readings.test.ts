import { beforeEach, describe, expect, test } from 'vitest';
import { GatewayError } from '../../src/gateways/gateway-error';
import { pollParkingFeed } from '../../src/services/parking/feed-polling';
import { getRelativeTime, postReadings } from '../support/parking';
import { createRecord } from '../support/records';
import { setUpTestServer, START_TIME } from '../support/test-server';

const server = await setUpTestServer();
let staff;
let carPark;

beforeEach(async () => {
  staff = await server.signInStaff();
  carPark = await createRecord(staff, 'car-parks', { external_id: 'plaza', capacity: 200 });
});

const postReading = (values) => postReadings(server, [{ external_id: 'plaza', free_spaces: 50, ...values }]);
const patchCarPark = (values) => staff.patch(`/api/staff/car-parks/${carPark.id}`).send(values);
const getCarPark = async () => (await server.visitor.get('/api/car-parks')).body[0];
const getSources = async () => (await staff.get('/api/staff/parking-sources')).body;
const getConnection = async () =>
  (await server.runSql(`SELECT * FROM connection_states WHERE name = 'parking'`))[0];

describe('counters', () => {
  test('a reading sets the count and time without raising the version', async () => {
    await postReading().expect(200);
    expect(await getCarPark()).toMatchObject({ free_spaces: 50, reported_at: START_TIME, version: 1 });
  });

  test('bad records are reported by index and do not lose the others', async () => {
    const { body } = await postReadings(server, [
      null,
      { external_id: 'plaza', free_spaces: 12 },
      { external_id: 'plaza', free_spaces: 'many' },
      { external_id: 'wharf', free_spaces: 3 },
    ]);

    expect(body).toEqual({
      accepted: 2,
      unmatched: ['wharf'],
      rejected: [
        { index: 0, message: 'A reading must be an object.' },
        { index: 2, message: 'free_spaces must be an integer.' },
      ],
    });
    expect(await getCarPark()).toMatchObject({ free_spaces: 12 });
  });

  test.each([
    [-3, 0],
    [1e15, 200],
  ])('a count of %d is clamped to %d', async (count, expected) => {
    await postReading({ free_spaces: count });
    expect(await getCarPark()).toMatchObject({ free_spaces: expected });
  });

  test('the newest reading wins, in whatever order concurrent batches arrive', async () => {
    const buildReading = (age) => ({
      external_id: 'plaza',
      free_spaces: age,
      reported_at: getRelativeTime(server, -age),
    });
    await Promise.all(
      [[7, 1, 9], [4, 2], [8], [3, 6]].map((ages) =>
        postReadings(server, ages.map(buildReading)).expect(200),
      ),
    );
    expect(await getCarPark()).toMatchObject({ free_spaces: 1 });
  });

  test('a reading dated over 5 minutes ahead is refused', async () => {
    const { body } = await postReading({ reported_at: getRelativeTime(server, 5.1) }).expect(422);
    expect(body.message).toContain('5 minutes ahead');
    expect(await getCarPark()).toMatchObject({ free_spaces: null });
  });

  test('a closure by a counter ends with its next open reading', async () => {
    await postReading({ closed: true });
    expect(await getCarPark()).toMatchObject({ closed: true });
    await postReading();
    expect(await getCarPark()).toMatchObject({ closed: false });
  });

  test('a closure by staff outlasts an open reading', async () => {
    await patchCarPark({ closed: true });
    await postReading({ closed: false });
    expect(await getCarPark()).toMatchObject({ closed: true });
  });
});

describe('the feed', () => {
  function pollRecord(values) {
    const record = {
      external_id: 'plaza',
      name: 'Plaza',
      free_spaces: 70,
      reported_at: START_TIME,
      closed: false,
    };
    server.context.gateways.parkingFeed = { fetchRecords: async () => [{ ...record, ...values }] };
    return pollParkingFeed(server.context);
  }

  test('a poll stores each record with its own time and records the success', async () => {
    const reportedAt = getRelativeTime(server, -40);
    await pollRecord({ reported_at: reportedAt });
    expect(await getCarPark()).toMatchObject({ free_spaces: 70, reported_at: reportedAt });
    expect(await getConnection()).toMatchObject({ last_success_at: START_TIME });
  });

  test.each([null, '1970-01-01T00:00:00.000Z', '2030-01-01T00:00:00.000Z'])(
    'a record dated %s is listed as seen but is no reading',
    async (reportedAt) => {
      await pollRecord({ reported_at: reportedAt, closed: true });
      expect(await getSources()).toMatchObject([{ external_id: 'plaza', name: 'Plaza', free_spaces: null }]);
      expect(await getCarPark()).toMatchObject({ free_spaces: null, closed: false });
    },
  );

  test('a record without a count does not make the last count look fresh', async () => {
    const reportedAt = getRelativeTime(server, -40);
    await pollRecord({ reported_at: reportedAt });
    await pollRecord({ free_spaces: null });
    expect(await getCarPark()).toMatchObject({ free_spaces: 70, reported_at: reportedAt });
  });

  test('an older open record does not lift a closure that had no count', async () => {
    await pollRecord({ free_spaces: null, closed: true });
    await pollRecord({ reported_at: getRelativeTime(server, -1) });
    expect(await getCarPark()).toMatchObject({ closed: true });
  });

  test('a failure is recorded and keeps the last count', async () => {
    await pollRecord();
    server.context.gateways.parkingFeed = {
      fetchRecords: () => Promise.reject(new GatewayError('It is down.')),
    };
    await pollParkingFeed(server.context);
    expect(await getConnection()).toMatchObject({ last_error: 'It is down.' });
    expect(await getCarPark()).toMatchObject({ free_spaces: 70 });
  });
});

describe('staff', () => {
  test('matching an id applies its latest reading in place of the former id’s', async () => {
    await postReading({ external_id: 'wharf', free_spaces: 33, reported_at: getRelativeTime(server, -2) });
    await postReading({ closed: true });
    await patchCarPark({ external_id: 'wharf' });
    expect(await getCarPark()).toMatchObject({ free_spaces: 33, closed: false });
  });

  test('a create may carry a reading', async () => {
    const reading = { free_spaces: 50, reported_at: getRelativeTime(server, -15) };
    expect(await createRecord(staff, 'car-parks', reading)).toMatchObject(reading);
  });

  test('an undated count replaces a reading from a clock that runs ahead', async () => {
    await postReading({ reported_at: getRelativeTime(server, 3) });
    expect((await patchCarPark({ free_spaces: 8 })).body).toMatchObject({ free_spaces: 8 });
  });

  test('a count does not raise the version', async () => {
    expect((await patchCarPark({ free_spaces: 8 })).body).toMatchObject({
      reported_at: START_TIME,
      version: 1,
    });
  });

  test('an edit that carries an older reading keeps the newer one', async () => {
    await postReading();
    await patchCarPark({ name: 'Renamed', free_spaces: 8, reported_at: getRelativeTime(server, -1) });
    expect(await getCarPark()).toMatchObject({ name: 'Renamed', free_spaces: 50 });
  });

  test.each([
    ['reported_at', { free_spaces: 8, reported_at: '2030-01-01T00:00:00Z' }],
    ['free_spaces', { reported_at: START_TIME }],
  ])('an invalid reading is refused at %s', async (field, values) => {
    const { body } = await patchCarPark(values).expect(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('lowering the capacity clamps the count', async () => {
    await postReading();
    expect((await patchCarPark({ capacity: 30 })).body).toMatchObject({ capacity: 30, free_spaces: 30 });
  });
});
