import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799366401000 implements MigrationInterface {
  name = 'Accounts1799366401000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE profiles (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE CHECK (email = lower(email)),
        role text NOT NULL DEFAULT 'resident' CHECK (role IN ('resident', 'staff')),
        push_token text UNIQUE,
        ground_alerts boolean NOT NULL DEFAULT false,
        alert_ground_ids uuid[],
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON profiles (email) WHERE role = 'staff';

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        push_token text UNIQUE,
        last_used_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (profile_id);

      CREATE TABLE sign_in_codes (
        id uuid PRIMARY KEY,
        email text NOT NULL,
        code_hash text NOT NULL,
        link_hash text NOT NULL UNIQUE,
        wrong_guess_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sign_in_codes (email);

      CREATE TABLE queued_messages (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        subject text NOT NULL,
        paragraphs text[] NOT NULL,
        path text NOT NULL,
        link_label text NOT NULL
      );

      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE rate_limits, queued_messages, sign_in_codes, sessions, profiles');
  }
}
