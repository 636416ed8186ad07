import type { VillageTime } from '@fingerpost/domain/time/calendar';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import type { Gateways } from '../gateways/gateways';
import type { Logger } from '../logger';
import type { Settings } from '../settings';

/** The dependencies that every service receives as its first argument. */
export interface ServiceContext {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  database: Database;
  gateways: Gateways;
}

export function getVillageTime({
  clock,
  settings,
}: Pick<ServiceContext, 'clock' | 'settings'>): VillageTime<string> {
  return { now: clock.getTime(), timeZone: settings.VILLAGE_TIME_ZONE };
}
