import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Grounds1799366404000 implements MigrationInterface {
  name = 'Grounds1799366404000';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE grounds (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        version integer NOT NULL DEFAULT 1,
        updated_at timestamptz NOT NULL,
        name text NOT NULL,
        status text NOT NULL CHECK (status IN ('open', 'partial', 'closed')),
        note text,
        next_inspection_at timestamptz,
        updated_by uuid REFERENCES profiles ON DELETE SET NULL
      );
      CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON grounds
        FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();

      CREATE TABLE unsubscribe_tokens (
        profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
        token text NOT NULL UNIQUE
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE unsubscribe_tokens, grounds');
  }
}
