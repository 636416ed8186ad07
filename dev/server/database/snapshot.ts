import type { Database } from '@fingerpost/server/db/database';

/** Records every row and sequence, and returns a function that restores them and empties the job queue. */
export async function takeSnapshot(database: Database): Promise<() => Promise<void>> {
  const tables = await database.manager.query<{ name: string }[]>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const sequences = await database.manager.query<object[]>(
    `SELECT sequencename, start_value, last_value FROM pg_sequences WHERE schemaname = 'public'`,
  );
  const contents: { name: string; columns: string; rows: string }[] = [];
  for (const { name } of tables) {
    const [content] = await database.manager.query<[{ columns: string; rows: string }]>(
      `SELECT (SELECT coalesce(json_agg(${name}), '[]')::text FROM ${name}) AS rows,
              string_agg(quote_ident(attname), ', ') AS columns
       FROM pg_attribute WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`,
      [name],
    );
    contents.push({ name, ...content });
  }

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineStatements = (statements: string[]) =>
    `WITH ${statements.map((statement, index) => `step_${index} AS (${statement})`).join(', ')} SELECT`;
  const deleteAll = combineStatements(contents.map(({ name }) => `DELETE FROM ${name}`));
  const insertAll = combineStatements(
    contents.map(
      ({ name, columns }, index) =>
        `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
         SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $${index + 1})`,
    ),
  );

  return () =>
    database.runTransaction(null, async ({ manager }) => {
      await manager.query(
        'SELECT count(*) FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
      );
      await manager.query(deleteAll);
      await manager.query(
        insertAll,
        contents.map(({ rows }) => rows),
      );
      await manager.query(
        `SELECT setval(sequencename::text, coalesce(last_value, start_value), last_value IS NOT NULL)
         FROM json_populate_recordset(NULL::pg_sequences, $1)`,
        [JSON.stringify(sequences)],
      );
    });
}
