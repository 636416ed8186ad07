import type { Transaction } from '../executor';

/** The limiter writes `expire` from the system clock, so the transaction's clock does not apply. */
export async function deleteExpiredRateLimits({ manager }: Transaction): Promise<void> {
  await manager.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}

/** Spares the last day's uploads, whose form may not have been saved yet. */
export async function deleteUnusedPictures({ manager, now }: Transaction): Promise<void> {
  await manager.query(
    `DELETE FROM pictures
     WHERE created_at < $1::timestamptz - interval '24 hours'
       AND NOT EXISTS (SELECT FROM businesses WHERE split_part(photo_url, '/', -1) = pictures.id::text)
       AND NOT EXISTS (SELECT FROM events WHERE split_part(image_url, '/', -1) = pictures.id::text)`,
    [now],
  );
}
