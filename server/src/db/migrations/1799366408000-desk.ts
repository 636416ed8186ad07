import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Desk1799366408000 implements MigrationInterface {
  name = 'Desk1799366408000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE report_notes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
        author_id uuid REFERENCES profiles ON DELETE SET NULL,
        text text NOT NULL,
        at timestamptz NOT NULL
      );
      CREATE INDEX ON report_notes (report_id);
      CREATE INDEX ON report_notes (author_id);

      CREATE TABLE reply_templates (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        status text CHECK (status IN ('acknowledged', 'in_progress', 'resolved', 'rejected'))
      );

      CREATE TABLE category_policies (
        category text PRIMARY KEY,
        target_days integer CHECK (target_days > 0),
        team_email text,
        version integer NOT NULL DEFAULT 1
      );
      INSERT INTO category_policies (category)
        VALUES ('pothole'), ('graffiti'), ('dumping'), ('lighting'), ('tree'), ('other');

      CREATE TABLE phone_calls (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        report_id uuid REFERENCES reports ON DELETE CASCADE,
        booking_id uuid REFERENCES bookings ON DELETE CASCADE,
        message text NOT NULL,
        created_at timestamptz NOT NULL,
        CHECK (num_nonnulls(report_id, booking_id) = 1)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE phone_calls, category_policies, reply_templates, report_notes');
  }
}
