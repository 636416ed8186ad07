import type { Profile } from '@fingerpost/domain/records/account';
import type { CouncilOptions, LibraryAccess, Village } from '@fingerpost/domain/records/village';
import { listOffsetPeriods } from '@fingerpost/domain/time/offset-periods';
import type { OffsetPeriod } from '@fingerpost/domain/time/zone-offset';
import { recordActivity } from '../db/queries/activity';
import { findCouncilOptions, updateCouncilOptions } from '../db/queries/council-options';
import { assertCurrentVersion } from '../errors';
import type { ServiceContext } from './context';

type VillageSource = Pick<ServiceContext, 'settings' | 'gateways'>;

// Listing a zone's periods takes tens of milliseconds.
const offsetPeriodsByZone = new Map<string, OffsetPeriod[]>();

function getOffsetPeriods(zoneName: string): OffsetPeriod[] {
  const periods = offsetPeriodsByZone.get(zoneName) ?? listOffsetPeriods(zoneName);
  offsetPeriodsByZone.set(zoneName, periods);
  return periods;
}

function getLibraryAccess({ settings, gateways }: VillageSource): LibraryAccess {
  if (gateways.catalogue) return { mode: 'search' };
  return settings.CATALOGUE_SEARCH_URL
    ? { mode: 'link', search_url: settings.CATALOGUE_SEARCH_URL }
    : { mode: 'none' };
}

export function buildVillage(source: VillageSource, options: CouncilOptions): Village {
  const { settings } = source;
  return {
    name: settings.VILLAGE_NAME,
    council_name: settings.COUNCIL_NAME,
    public_url: settings.PUBLIC_URL,
    time_zone: settings.VILLAGE_TIME_ZONE,
    utc_offsets: getOffsetPeriods(settings.VILLAGE_TIME_ZONE),
    centre: settings.VILLAGE_CENTRE,
    boundary: settings.VILLAGE_BOUNDARY_FILE ?? null,
    map_tile_url: settings.MAP_TILE_URL ?? null,
    map_attribution: settings.MAP_ATTRIBUTION ?? null,
    library: getLibraryAccess(source),
    has_push: source.gateways.push !== null,
    ...options,
  };
}

export async function loadVillage(context: ServiceContext): Promise<Village> {
  return buildVillage(context, await findCouncilOptions(context.database));
}

export function saveCouncilOptions(
  { database }: ServiceContext,
  actor: Profile,
  changes: Partial<CouncilOptions>,
  activitySummary: string,
): Promise<CouncilOptions> {
  return database.runTransaction(actor, async (transaction) => {
    const previous = await findCouncilOptions(transaction, { lock: true });
    assertCurrentVersion(previous, changes.version);
    const options = { ...previous, ...changes, version: previous.version + 1 };
    await updateCouncilOptions(transaction, options);
    await recordActivity(transaction, [
      { subject_type: 'options', subject_id: null, summary: activitySummary },
    ]);
    return options;
  });
}
