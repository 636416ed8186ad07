import {
  type Connection,
  CONNECTION_NAMES,
  type ConnectionName,
} from '@fingerpost/domain/records/connections';
import { findConnectionStates } from '../db/queries/connection-states';
import { findEmptyLists } from '../db/queries/list-records';
import type { ServiceContext } from './context';

export async function listConnections({
  database,
  gateways,
  settings,
}: ServiceContext): Promise<Connection[]> {
  const isConfigured: Record<ConnectionName, boolean> = {
    mail: true,
    push: gateways.push !== null,
    catalogue: gateways.catalogue !== null || settings.CATALOGUE_SEARCH_URL !== undefined,
    parking: gateways.parkingFeed !== null || settings.PARKING_SENSOR_KEY !== undefined,
  };
  return (await findConnectionStates(database))
    .map((state) => ({ ...state, is_configured: isConfigured[state.name] }))
    .sort((first, second) => CONNECTION_NAMES.indexOf(first.name) - CONNECTION_NAMES.indexOf(second.name));
}

export async function loadSetupState({ database }: ServiceContext) {
  return { empty_lists: await findEmptyLists(database) };
}
