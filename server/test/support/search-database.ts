import { sql } from 'drizzle-orm';

/** Returns the names of the tables, in any schema, that have a row containing `text`. */
export async function findTablesContaining({ db }, text) {
  const { rows: tables } = await db.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
    order by tablename`);

  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await db.execute(sql`
      select 1 from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} as entry
      where strpos(lower(entry::text), lower(${text})) > 0
      limit 1`);
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}
