import { describe, expect, test } from 'vitest';
import { createParkingFeedGateway } from '../../src/gateways/parking-feed';
import { startMockHttpServer, testGatewayFailures } from '../support/mock-http-server';

async function fetchRecords(format, body) {
  const { url } = await startMockHttpServer(body);
  return createParkingFeedGateway(url, format).fetchRecords();
}

describe.each(['datex2', 'parkapi'])('%s failures', (format) => {
  testGatewayFailures((url, timeoutMs) => createParkingFeedGateway(url, format, timeoutMs).fetchRecords());
});

describe('DATEX II parkingRecordStatus', () => {
  const buildCount = (count) =>
    `<d:parkingOccupancy><d:parkingNumberOfVacantSpaces>${count}</d:parkingNumberOfVacantSpaces></d:parkingOccupancy>`;
  const buildRecord = (id, content) => `<d:parkingRecordStatus><d:parkingRecordReference id="${id}"/>
    <d:parkingStatusOriginTime>2027-03-09T22:58:00.250Z</d:parkingStatusOriginTime>${content}</d:parkingRecordStatus>`;
  const fetchPublication = (...records) =>
    fetchRecords(
      'datex2',
      `<d:d2LogicalModel xmlns:d="http://datex2.eu/schema/2/2_0">
        <d:parkingStatusPublication>${records.join('')}</d:parkingStatusPublication></d:d2LogicalModel>`,
    );

  test('a record gives its id, count and own time', async () => {
    expect(await fetchPublication(buildRecord('007', buildCount(41)))).toEqual([
      {
        external_id: '007',
        name: null,
        free_spaces: 41,
        reported_at: '2027-03-09T22:58:00.250Z',
        closed: false,
      },
    ]);
  });

  test.each([
    ['closed', true],
    ['closedAbnormal', true],
    ['openingTimesInForce', false],
  ])('opening status %s gives closed = %s', async (status, closed) => {
    const content = `${buildCount(300)}<d:parkingSiteOpeningStatus>${status}</d:parkingSiteOpeningStatus>`;
    expect(await fetchPublication(buildRecord('A', content))).toMatchObject([{ closed }]);
  });

  test.each([
    ['a missing count', '', null],
    ['an empty count', buildCount(''), null],
    ['a count that is not a number', buildCount('n/a'), null],
    [
      'the count of one level',
      `<d:groupOfParkingSpacesStatus>${buildCount(3)}</d:groupOfParkingSpacesStatus>`,
      null,
    ],
    ['a negative count', buildCount(-4), 0],
  ])('%s is not taken at face value', async (_description, content, expected) => {
    expect(await fetchPublication(buildRecord('A', content))).toMatchObject([{ free_spaces: expected }]);
  });

  test('a record without an id does not lose the others', async () => {
    const records = await fetchPublication(buildRecord('', buildCount(1)), buildRecord('B', buildCount(2)));
    expect(records).toMatchObject([{ external_id: 'B', free_spaces: 2 }]);
  });

  test('a publication without records is not an error', async () => {
    expect(await fetchPublication()).toEqual([]);
  });
});

test('DATEX II parkingFacilityStatus reads a repeated inner status and a time with an offset', async () => {
  const records = await fetchRecords(
    'datex2',
    `<d2LogicalModel xmlns="http://datex2.eu/schema/2/2_0"><parkingFacilityTableStatusPublication>
      <parkingFacilityStatus>
        <parkingFacilityReference id="wharf"/>
        <parkingFacilityStatus>spacesAvailable</parkingFacilityStatus>
        <parkingFacilityStatus>closed</parkingFacilityStatus>
        <parkingFacilityStatusTime>2027-03-10T09:55:00.000+11:00</parkingFacilityStatusTime>
        <totalNumberOfVacantParkingSpaces>120</totalNumberOfVacantParkingSpaces>
      </parkingFacilityStatus>
    </parkingFacilityTableStatusPublication></d2LogicalModel>`,
  );

  expect(records).toEqual([
    {
      external_id: 'wharf',
      name: null,
      free_spaces: 120,
      reported_at: '2027-03-09T22:55:00.000Z',
      closed: true,
    },
  ]);
});

describe('ParkAPI', () => {
  const fetchLots = (...lots) =>
    fetchRecords('parkapi', JSON.stringify({ last_updated: '2027-03-09T22:58:03.123456', lots }));

  test('a time without an offset is UTC', async () => {
    expect(await fetchLots({ id: 'plaza', name: 'Plaza', free: 82, state: 'many' })).toEqual([
      {
        external_id: 'plaza',
        name: 'Plaza',
        free_spaces: 82,
        reported_at: '2027-03-09T22:58:03.123Z',
        closed: false,
      },
    ]);
  });

  test.each([{ state: 'open' }, { state: 'nodata', free: 0 }])('%j has no count', async (lot) => {
    expect(await fetchLots({ id: 'plaza', ...lot })).toMatchObject([{ free_spaces: null }]);
  });

  test('the closed state is read without a count', async () => {
    expect(await fetchLots({ id: 'plaza', state: 'closed' })).toMatchObject([{ closed: true }]);
  });

  test('malformed lots do not lose the others', async () => {
    const records = await fetchLots(
      null,
      'text',
      { free: 3 },
      { id: 'nul\0' },
      { id: 'plaza', name: 7, free: 5 },
    );
    expect(records).toMatchObject([{ external_id: 'plaza', name: null, free_spaces: 5 }]);
  });
});
