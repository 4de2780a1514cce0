import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { ConfigError } from '../config';
import type { Database } from './database';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** `entryUrl` is the `import.meta.url` of an entry point in dist/ or dev/. */
export function getMigrationsDirectory(entryUrl: string): string {
  return fileURLToPath(new URL('../migrations', entryUrl));
}

async function countAppliedMigrations(db: Database): Promise<number> {
  try {
    const { rows } = await db.$client.query('select id from drizzle.__drizzle_migrations');
    return rows.length;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) return 0;
    throw error;
  }
}

/** A database that is ahead of this build passes, so that old instances can restart during a rolling deployment. */
export async function requireMigratedDatabase(db: Database, migrationsDirectory: string): Promise<void> {
  const appliedCount = await countAppliedMigrations(db);
  const expectedCount = readMigrationFiles({ migrationsFolder: migrationsDirectory }).length;
  if (appliedCount < expectedCount)
    throw new ConfigError(
      `The database has ${appliedCount} of ${expectedCount} migrations. Run "npm run migrate", or in development restart "npm run dev".`,
    );
}
