import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** For a list without a limit. Drizzle's `inArray` binds one parameter per value, and PostgreSQL allows 65,535. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
