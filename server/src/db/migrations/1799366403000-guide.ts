import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Guide1799366403000 implements MigrationInterface {
  name = 'Guide1799366403000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE businesses (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        name text NOT NULL,
        category text NOT NULL,
        address text NOT NULL,
        lat double precision CHECK (lat BETWEEN -90 AND 90),
        lng double precision CHECK (lng BETWEEN -180 AND 180),
        phone text,
        website text,
        hours text NOT NULL DEFAULT '',
        weekly_hours jsonb,
        description text NOT NULL DEFAULT '',
        photo_url text,
        active boolean NOT NULL DEFAULT true,
        CHECK ((lat IS NULL) = (lng IS NULL))
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON businesses
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE services (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        name text NOT NULL,
        category text NOT NULL,
        description text NOT NULL DEFAULT '',
        eligibility text,
        hours text,
        phone text,
        email text
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON services
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE events (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        title text NOT NULL,
        starts_at timestamptz NOT NULL,
        ends_at timestamptz NOT NULL,
        all_day boolean NOT NULL DEFAULT false,
        venue text NOT NULL DEFAULT '',
        description text NOT NULL DEFAULT '',
        image_url text,
        published boolean NOT NULL DEFAULT true,
        CHECK (ends_at > starts_at)
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON events
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE event_sources (
        event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
        source_key text NOT NULL UNIQUE,
        withdrawn boolean NOT NULL
      );

      CREATE TABLE offers (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
        title text NOT NULL,
        terms text NOT NULL DEFAULT '',
        valid_from date NOT NULL,
        valid_to date NOT NULL,
        published boolean NOT NULL DEFAULT true,
        CHECK (valid_to >= valid_from)
      );
      CREATE INDEX ON offers (business_id);
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON offers
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE contacts (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        label text NOT NULL,
        phone text,
        email text,
        hours text,
        after_hours boolean NOT NULL DEFAULT false
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON contacts
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE notices (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        title text NOT NULL,
        body text NOT NULL DEFAULT '',
        urgent boolean NOT NULL DEFAULT false,
        starts_at timestamptz NOT NULL,
        ends_at timestamptz NOT NULL,
        CHECK (ends_at > starts_at)
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON notices
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE pictures (
        id uuid,
        width integer,
        data bytea NOT NULL,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (id, width)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE pictures, notices, contacts, offers, event_sources, events, services, businesses',
    );
  }
}
