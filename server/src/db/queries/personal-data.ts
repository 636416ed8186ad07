import type { Executor } from '../executor';

/** Columns are listed, so that private notes and other people's text can never be included. */
export async function findPersonalRecords({ manager }: Executor, profileId: string) {
  const reports = await manager.query<object[]>(
    `SELECT reference, category, description, landmark, lat, lng, status, staff_reply, created_at,
            ARRAY(SELECT json_build_object('status', status, 'note', note, 'at', at)
                  FROM report_events WHERE report_id = reports.id ORDER BY sequence_number) AS history
     FROM reports WHERE user_id = $1 ORDER BY created_at`,
    [profileId],
  );
  const followedReports = await manager.query<object[]>(
    `SELECT reference, category, status, report_followers.created_at AS followed_at
     FROM report_followers JOIN reports ON reports.id = report_id
     WHERE profile_id = $1 ORDER BY followed_at`,
    [profileId],
  );
  const bookings = await manager.query<object[]>(
    `SELECT reference, address, date, items, volume_m3, status, cancellation_reason, created_at
     FROM bookings JOIN collection_dates ON collection_dates.id = collection_date_id
     WHERE user_id = $1 ORDER BY created_at`,
    [profileId],
  );
  return { reports, followed_reports: followedReports, bookings };
}

/** Returns the next `limit` photos of the profile's reports, in order of reference. */
export function findPersonalPhotos(
  { manager }: Executor,
  profileId: string,
  afterReference: string,
  limit: number,
) {
  return manager.query<{ reference: string; data: Buffer }[]>(
    `SELECT reference, data FROM report_photos JOIN reports ON reports.id = report_id
     WHERE user_id = $1 AND reference > $2 ORDER BY reference LIMIT $3`,
    [profileId, afterReference, limit],
  );
}
