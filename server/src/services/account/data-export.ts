import type { Profile } from '@fingerpost/domain/records/account';
import { findPersonalRecords } from '../../db/queries/personal-data';
import type { ServiceContext } from '../context';

/** Returns the person's profile, reports and bookings as indented JSON. */
export async function exportPersonalData(
  { database, clock, settings }: ServiceContext,
  profile: Profile,
): Promise<string> {
  const records = await findPersonalRecords(database, profile.id);
  return JSON.stringify(
    { held_by: settings.COUNCIL_NAME, exported_at: clock.getTime(), profile, ...records },
    null,
    2,
  );
}
