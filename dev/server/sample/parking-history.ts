import { getToday } from '@fingerpost/domain/time/calendar';
import { getVillageTime, type ServiceContext } from '@fingerpost/server/services/context';

const SEEDED_DAY_COUNT = 28;

/** Gives each car park a daily peak, at an hour that differs between car parks and is higher at weekends. */
export async function seedParkingHistory(context: ServiceContext): Promise<void> {
  await context.database.manager.query(
    `INSERT INTO parking_hours (car_park_id, date, hour, free_spaces_sum, reading_count, last_reported_at)
     SELECT id, date, hour,
            round(capacity * (0.92 - peak_share * exp(-power((hour - peak_hour) / 4.0::float, 2)))), 1, date
     FROM (SELECT id, capacity, 10 + 2 * (rank() OVER (ORDER BY name) % 3) AS peak_hour FROM car_parks) AS peaks,
          (SELECT $1::date - generate_series(1, $2) AS date) AS dates,
          LATERAL (SELECT CASE WHEN extract(isodow FROM date) > 5 THEN 0.88 ELSE 0.78 END AS peak_share) AS shares,
          generate_series(0, 23) AS hour
     ON CONFLICT DO NOTHING`,
    [getToday(getVillageTime(context)), SEEDED_DAY_COUNT],
  );
}
