import { clampFreeSpaces } from '@fingerpost/domain/rules/parking';
import { SAMPLE_CAR_PARKS } from '../sample/council';
import { SAMPLE_VILLAGE_SETTINGS } from '../sample/village';

const POST_INTERVAL_MS = 30_000;
const MAX_DRIFT_FRACTION = 0.06;

/** Posts a changing count for each sample car park, as a counter would. Returns the function that stops it. */
export function startParkingSensors(serverUrl: string): () => void {
  async function postReadings(): Promise<void> {
    const readings = SAMPLE_CAR_PARKS.map(({ external_id, free_spaces, capacity }) => {
      const drift = Math.round((Math.random() * 2 - 1) * MAX_DRIFT_FRACTION * capacity);
      return { external_id, free_spaces: clampFreeSpaces(free_spaces + drift, capacity) };
    });
    await fetch(`${serverUrl}/api/parking-readings`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${SAMPLE_VILLAGE_SETTINGS.PARKING_SENSOR_KEY}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(readings),
      // The console's failure switch drops these requests too.
    }).catch(() => {});
  }

  void postReadings();
  const interval = setInterval(postReadings, POST_INTERVAL_MS);
  return () => clearInterval(interval);
}
