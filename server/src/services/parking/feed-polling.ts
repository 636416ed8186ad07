import { discardMisdatedValues } from '@fingerpost/domain/rules/parking-readings';
import { GatewayError } from '../../gateways/gateway-error';
import { trackConnection } from '../connection-tracking';
import type { ServiceContext } from '../context';
import { storeReadings } from './readings';

export async function pollParkingFeed(context: ServiceContext): Promise<void> {
  const { parkingFeed } = context.gateways;
  if (!parkingFeed) return;
  try {
    const readings = await trackConnection(context, 'parking', () => parkingFeed.fetchRecords());
    const now = context.clock.getTime().toISOString();
    await storeReadings(
      context,
      readings.map((reading) => discardMisdatedValues(reading, now)),
    );
  } catch (error) {
    // `trackConnection` has recorded a gateway failure, and the next tick is the retry.
    if (!(error instanceof GatewayError)) throw error;
  }
}
