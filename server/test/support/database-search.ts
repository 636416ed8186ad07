/** Returns the tables, the job queue's included, in which any row contains `text` in any letter case. */
export async function findTablesContaining(server, text) {
  const tables = await server.runSql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name FROM ${name} AS record WHERE strpos(lower(to_json(record)::text), lower($1)) > 0`,
  );
  return (await server.runSql(searches.join(' UNION '), [text])).map(({ name }) => name);
}

export async function countRows(server, tableName) {
  return (await server.runSql(`SELECT count(*) FROM ${tableName}`))[0].count;
}
