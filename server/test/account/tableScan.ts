/** Returns the tables, the job queue's included, in which any row holds one of `values` as text or as bytes. */
export async function findTablesContaining(database, values: string[]): Promise<string[]> {
  const patterns = values.flatMap(value => [`%${value}%`, `%${Buffer.from(value).toString('hex')}%`]);
  const { rows: tables } = await database.query(
    `select format('%I.%I', schemaname, tablename) as name
       from pg_tables where schemaname in ('public', 'graphile_worker') order by name`,
  );
  const names = [];
  for (const { name } of tables) {
    const { rowCount } = await database.query(`select from ${name} record where record::text like any($1)`, [
      patterns,
    ]);
    if (rowCount > 0) names.push(name.replace('public.', ''));
  }
  return names;
}
