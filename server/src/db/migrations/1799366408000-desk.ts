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
        sequence_number bigint GENERATED ALWAYS AS IDENTITY,
        CHECK (num_nonnulls(report_id, booking_id) = 1)
      );

      CREATE INDEX activity_by_subject ON activity_entries (subject_id, id);

      -- Drops case, diacritics and apostrophes, and splits at any other punctuation.
      CREATE FUNCTION extract_search_terms(source text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
        RETURN strip(to_tsvector('simple', regexp_replace(
          regexp_replace(normalize(source, NFKD), '[\\u0300-\\u036f''‘’ʼ]', '', 'g'),
          '[[:punct:]]', ' ', 'g')));

      -- Matches when every term of the source starts a stored term. Null when the source has no terms.
      CREATE FUNCTION build_prefix_query(source text) RETURNS tsquery IMMUTABLE PARALLEL SAFE
        RETURN (SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery
                FROM unnest(extract_search_terms(source)));

      ALTER TABLE reports ADD search_terms tsvector GENERATED ALWAYS AS (extract_search_terms(
        substr(reference, 3) || ' ' || category || ' ' || description || ' ' || coalesce(landmark, '') || ' ' ||
        coalesce(caller_name, '') || ' ' ||
        coalesce(caller_phone || ' ' || regexp_replace(caller_phone, '[^0-9]', '', 'g'), '')
      )) STORED;
      -- Without the pending list, a search takes the same time before and after a vacuum.
      CREATE INDEX ON reports USING gin (search_terms) WITH (fastupdate = off);
      CREATE INDEX profiles_by_email_prefix ON profiles (email text_pattern_ops);

      -- The included columns let any combination of the queue's filters run as an index-only scan.
      CREATE INDEX reports_by_time ON reports (created_at, reference)
        INCLUDE (status, category, assignee_id, closed_at, duplicate_of_id);
      CREATE INDEX open_reports_by_time ON reports (created_at, reference) INCLUDE (status, category, assignee_id)
        WHERE closed_at IS NULL AND duplicate_of_id IS NULL;
      CREATE INDEX reports_by_status ON reports (status, closed_at) INCLUDE (created_at, reference, category);
      CREATE INDEX reports_by_category ON reports (category, created_at, reference);
      CREATE INDEX reports_by_assignee ON reports (assignee_id) WHERE assignee_id IS NOT NULL;
      CREATE INDEX reports_by_original ON reports (duplicate_of_id) WHERE duplicate_of_id IS NOT NULL;
      CREATE INDEX reports_by_previous ON reports (previous_report_id) WHERE previous_report_id IS NOT NULL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP INDEX reports_by_previous, reports_by_original, reports_by_assignee, reports_by_category,
        reports_by_status, open_reports_by_time, reports_by_time, profiles_by_email_prefix, activity_by_subject;
      ALTER TABLE reports DROP search_terms;
      DROP FUNCTION build_prefix_query, extract_search_terms;
      DROP TABLE phone_calls, category_policies, reply_templates, report_notes;
    `);
  }
}
