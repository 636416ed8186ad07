import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Bookings1799366407000 implements MigrationInterface {
  name = 'Bookings1799366407000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE collection_dates (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        date date NOT NULL UNIQUE,
        slots integer NOT NULL,
        booked integer NOT NULL DEFAULT 0,
        CHECK (booked BETWEEN 0 AND slots)
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON collection_dates
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE SEQUENCE booking_references START 1001;

      CREATE TABLE bookings (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        reference text NOT NULL UNIQUE DEFAULT 'C-' || nextval('booking_references'),
        user_id uuid REFERENCES profiles ON DELETE SET NULL,
        caller_name text,
        caller_phone text,
        resident_key text
          GENERATED ALWAYS AS (coalesce(user_id::text, regexp_replace(caller_phone, '[^0-9]', '', 'g'))) STORED,
        address text NOT NULL,
        address_key text CHECK (address <> '' OR address_key IS NULL),
        collection_date_id uuid NOT NULL REFERENCES collection_dates,
        items text[] NOT NULL,
        volume_m3 integer NOT NULL CHECK (volume_m3 BETWEEN 1 AND 3),
        status text NOT NULL DEFAULT 'requested'
          CHECK (status IN ('requested', 'confirmed', 'collected', 'cancelled')),
        cancellation_reason text,
        reminded_for date,
        request_hash text,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON bookings (user_id);
      CREATE INDEX ON bookings (collection_date_id);
      CREATE INDEX ON bookings (resident_key);
      CREATE INDEX ON bookings USING hash (address_key);
      CREATE INDEX ON bookings (length(reference), reference);
      CREATE INDEX ON bookings (status, length(reference), reference);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE bookings, collection_dates; DROP SEQUENCE booking_references');
  }
}
