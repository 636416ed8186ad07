import { isDeepStrictEqual } from 'node:util';
import type { ParkingReading, ParkingSource, ReadingsReceipt } from '@fingerpost/domain/records/parking';
import { applyReading } from '@fingerpost/domain/rules/parking-readings';
import { parseSensorReadings } from '@fingerpost/domain/rules/sensor-readings';
import { addParkingSamples } from '../../db/queries/parking-history';
import {
  findParkingSources,
  lockCarParksByExternalId,
  updateCarParkReadings,
  upsertParkingSources,
} from '../../db/queries/parking-readings';
import { createValidationError } from '../../errors';
import { trackConnection } from '../connection-tracking';
import type { ServiceContext } from '../context';
import { buildParkingSample } from './history';

/** Stores readings from counters or the feed. Returns the ids that match no car park. */
export function storeReadings(
  { database, settings }: ServiceContext,
  readings: ParkingReading[],
): Promise<string[]> {
  return database.runTransaction(null, async (transaction) => {
    const sources = await upsertParkingSources(transaction, readings);
    const externalIds = sources.map((source) => source.external_id);
    const carParks = await lockCarParksByExternalId(transaction, externalIds);
    const carParksByExternalId = new Map(carParks.map((carPark) => [carPark.external_id, carPark]));

    const changedCarParks = sources.flatMap((source) => {
      const carPark = carParksByExternalId.get(source.external_id);
      if (!carPark) return [];
      const updatedCarPark = applyReading(carPark, source);
      return isDeepStrictEqual(updatedCarPark, carPark) ? [] : [updatedCarPark];
    });
    await updateCarParkReadings(transaction, changedCarParks);

    // A late reading does not replace the current count, but it still belongs in the history.
    const samples = readings.flatMap((reading) => {
      const carPark = carParksByExternalId.get(reading.external_id);
      const sample = carPark && buildParkingSample(carPark, reading, settings.VILLAGE_TIME_ZONE);
      return sample ? [sample] : [];
    });
    await addParkingSamples(transaction, samples);

    return externalIds.filter((externalId) => !carParksByExternalId.has(externalId));
  });
}

/** Stores the valid records and reports the others. It throws only when every record is invalid. */
export async function receiveSensorReadings(
  context: ServiceContext,
  records: unknown[],
): Promise<ReadingsReceipt> {
  const { readings, rejected } = parseSensorReadings(records, context.clock.getTime().toISOString());
  const [firstRejection] = rejected;
  if (firstRejection && readings.length === 0) {
    throw createValidationError({ [firstRejection.index]: firstRejection.message });
  }
  const unmatched = await trackConnection(context, 'parking', () => storeReadings(context, readings));
  return { accepted: readings.length, unmatched, rejected };
}

export function listParkingSources({ database }: ServiceContext): Promise<ParkingSource[]> {
  return findParkingSources(database);
}
