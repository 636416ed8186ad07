import { expect, test } from 'vitest';
import { parseBoundary } from '../../src/boundary';
import { parseSettings } from '../../src/settings';
import { TEST_SETTINGS } from '../support/test-server';

const VALID_SETTINGS = { ...TEST_SETTINGS, DATABASE_URL: 'postgres://localhost/fingerpost' };

test('one error names every missing or invalid setting', () => {
  const settings = {
    ...VALID_SETTINGS,
    SMTP_URL: ' ',
    VILLAGE_TIME_ZONE: 'Sydney',
    PARKING_FEED_URL: 'https://feed.example',
  };

  expect(() => parseSettings(settings)).toThrow(
    /SMTP_URL is required.*VILLAGE_TIME_ZONE must be.*PARKING_FEED_FORMAT is required/s,
  );
});

test.each([
  ['PUBLIC_URL', 'http://guide.village.example'],
  ['PUBLIC_URL', 'https://village.example/guide'],
  ['VILLAGE_CENTRE', '151.17,-33.8'],
  ['VILLAGE_CENTRE', '-33,8,151,2'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['MAP_TILE_URL', 'https://tiles.example/map.png'],
  ['PARKING_SENSOR_KEY', 'short'],
  ['VILLAGE_BOUNDARY_FILE', 'missing.geojson'],
])('%s=%s is refused', (name, value) => {
  expect(() => parseSettings({ ...VALID_SETTINGS, [name]: value })).toThrow(`${name} must`);
});

test('PUBLIC_URL may be plain http on loopback', () => {
  expect(parseSettings({ ...VALID_SETTINGS, PUBLIC_URL: 'http://localhost:4000/' }).PUBLIC_URL).toBe(
    'http://localhost:4000',
  );
});

const RINGS = JSON.parse('[[[151, -33], [152, -33], [152, -34], [151, -33]]]');
const POLYGON = { type: 'Polygon', coordinates: RINGS };
const FEATURE = { type: 'Feature', geometry: POLYGON };

test.each([POLYGON, FEATURE, { type: 'FeatureCollection', features: [FEATURE] }])(
  'a boundary may be a $type',
  (document) => {
    expect(parseBoundary(`\ufeff${JSON.stringify(document)}`)).toEqual({
      type: 'MultiPolygon',
      coordinates: [RINGS],
    });
  },
);
