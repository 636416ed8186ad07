import type { Profile } from '@fingerpost/domain/records/account';
import { findPersonalPhotos, findPersonalRecords } from '../../db/queries/personal-data';
import type { ServiceContext } from '../context';
import { streamZip, type ZipEntry } from '../zip';

const PHOTO_BATCH_SIZE = 20;

/** Returns a zip file with the person's profile, reports and bookings as JSON, and their photos. */
export async function exportPersonalData({ database, clock, settings }: ServiceContext, profile: Profile) {
  const records = await findPersonalRecords(database, profile.id);
  const document = { held_by: settings.COUNCIL_NAME, exported_at: clock.getTime(), profile, ...records };

  async function* generateEntries(): AsyncIterable<ZipEntry> {
    yield { path: 'my-data.json', data: Buffer.from(JSON.stringify(document, null, 2)) };
    let cursor: string | undefined = '';
    while (cursor !== undefined) {
      const photos = await findPersonalPhotos(database, profile.id, cursor, PHOTO_BATCH_SIZE);
      yield* photos.map(({ reference, data }) => ({ path: `photos/${reference}.jpg`, data }));
      cursor = photos[PHOTO_BATCH_SIZE - 1]?.reference;
    }
  }

  return { contentType: 'application/zip', fileName: 'my-data.zip', body: streamZip(generateEntries()) };
}
