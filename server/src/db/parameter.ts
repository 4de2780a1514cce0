import { sql, type SQL } from 'drizzle-orm';

/**
 * A prepared query's parameter that goes to the driver unchanged. Unlike `sql.placeholder`, it fits an UPDATE's SET
 * and accepts null for any column. The driver sends an object as JSON, and an array as a PostgreSQL array.
 */
export function createParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}
