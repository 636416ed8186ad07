import { fileURLToPath } from 'node:url';
import { VILLAGE_CENTRE } from './geography';

export const SAMPLE_VILLAGE_SETTINGS = {
  VILLAGE_NAME: 'Wattle Cove',
  COUNCIL_NAME: 'Wattle Cove Council',
  VILLAGE_TIME_ZONE: 'Australia/Sydney',
  VILLAGE_CENTRE: `${VILLAGE_CENTRE.lat},${VILLAGE_CENTRE.lng}`,
  VILLAGE_BOUNDARY_FILE: fileURLToPath(new URL('boundary.geojson', import.meta.url)),
  MAIL_FROM: 'Wattle Cove Council <guide@wattlecove.example>',
  MAP_ATTRIBUTION: 'Map of a fictional village',
  PARKING_SENSOR_KEY: 'wattle-cove-sensor-key',
};

export const TEST_LOGINS = {
  resident: 'resident@wattlecove.example',
  neighbor: 'neighbour@wattlecove.example',
  staff: 'staff@wattlecove.example',
  colleague: 'priya.nair@wattlecove.example',
};
