import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Parking1799366405000 implements MigrationInterface {
  name = 'Parking1799366405000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE car_parks (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        name text NOT NULL,
        lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
        lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
        capacity integer NOT NULL CHECK (capacity > 0),
        free_spaces integer,
        reported_at timestamptz,
        note text,
        external_id text UNIQUE,
        closed boolean NOT NULL DEFAULT false,
        feed_closed boolean NOT NULL DEFAULT false,
        CHECK (free_spaces BETWEEN 0 AND capacity)
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON car_parks
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE parking_sources (
        external_id text PRIMARY KEY,
        name text,
        free_spaces integer CHECK (free_spaces >= 0),
        reported_at timestamptz,
        closed boolean NOT NULL,
        last_seen_at timestamptz NOT NULL
      );

      CREATE TABLE parking_hours (
        car_park_id uuid NOT NULL REFERENCES car_parks ON DELETE CASCADE,
        date date NOT NULL,
        hour integer NOT NULL CHECK (hour BETWEEN 0 AND 23),
        free_spaces_sum double precision NOT NULL CHECK (free_spaces_sum >= 0),
        reading_count integer NOT NULL CHECK (reading_count > 0),
        last_reported_at timestamptz NOT NULL,
        PRIMARY KEY (date, car_park_id, hour)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE parking_hours, parking_sources, car_parks');
  }
}
