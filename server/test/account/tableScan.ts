/** Returns, by table and the job queue included, the rows that hold one of `values` as text or as bytes. */
export async function findRowsContaining(database, values: string[]): Promise<Record<string, string[]>> {
  const patterns = values.flatMap(value => [`%${value}%`, `%${Buffer.from(value).toString('hex')}%`]);
  const { rows: tables } = await database.query(
    `select format('%I.%I', schemaname, tablename) as name
       from pg_tables where schemaname in ('public', 'graphile_worker') order by name`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await database.query(
      `select record::text as content from ${name} record where record::text like any($1) order by 1`,
      [patterns],
    );
    if (rows.length > 0) rowsByTable[name.replace('public.', '')] = rows.map(row => row.content);
  }
  return rowsByTable;
}

export async function findTablesContaining(database, values: string[]): Promise<string[]> {
  return Object.keys(await findRowsContaining(database, values));
}
