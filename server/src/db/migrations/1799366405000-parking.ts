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
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE car_parks');
  }
}
