import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Reports1799366406000 implements MigrationInterface {
  name = 'Reports1799366406000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE SEQUENCE report_references START 1001;

      CREATE TABLE reports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        reference text NOT NULL UNIQUE DEFAULT 'R-' || nextval('report_references'),
        user_id uuid REFERENCES profiles ON DELETE SET NULL,
        caller_name text,
        caller_phone text,
        category text NOT NULL
          CHECK (category IN ('pothole', 'graffiti', 'dumping', 'lighting', 'tree', 'other')),
        description text NOT NULL,
        landmark text,
        photo_path text,
        lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
        lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
        status text NOT NULL DEFAULT 'submitted'
          CHECK (status IN ('submitted', 'acknowledged', 'in_progress', 'resolved', 'rejected')),
        staff_reply text,
        previous_report_id uuid REFERENCES reports,
        duplicate_of_id uuid REFERENCES reports,
        assignee_id uuid REFERENCES profiles ON DELETE SET NULL,
        request_hash text,
        created_at timestamptz NOT NULL,
        updated_at timestamptz NOT NULL,
        closed_at timestamptz,
        CHECK (duplicate_of_id <> id),
        CHECK ((closed_at IS NOT NULL) = (status IN ('resolved', 'rejected')))
      );
      CREATE INDEX ON reports (user_id, created_at);
      CREATE INDEX ON reports (category, lat, lng) WHERE closed_at IS NULL AND duplicate_of_id IS NULL;

      CREATE TABLE report_events (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
        status text NOT NULL
          CHECK (status IN ('submitted', 'acknowledged', 'in_progress', 'resolved', 'rejected')),
        note text,
        at timestamptz NOT NULL,
        sequence_number bigint GENERATED ALWAYS AS IDENTITY
      );
      CREATE INDEX ON report_events (report_id, sequence_number);

      CREATE TABLE report_photos (
        report_id uuid PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
        data bytea NOT NULL
      );

      CREATE TABLE report_followers (
        report_id uuid REFERENCES reports ON DELETE CASCADE,
        profile_id uuid REFERENCES profiles ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (report_id, profile_id)
      );
      CREATE INDEX ON report_followers (profile_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE report_followers, report_photos, report_events, reports; DROP SEQUENCE report_references',
    );
  }
}
