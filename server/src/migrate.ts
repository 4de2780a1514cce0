import { z } from 'zod';
import { DatabaseUrlSchema, parseEnvironment } from './config';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { getMigrationsDirectory } from './db/require-migrated';
import { exitWithFailure } from './describe-failure';
import { createLogger } from './logger';

async function runMigration(): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: DatabaseUrlSchema }), process.env);
  const logger = createLogger('warn');
  const db = connectDatabase({ url: DATABASE_URL, poolSize: 2, logger });
  await migrateDatabase(db, { migrationsDirectory: getMigrationsDirectory(import.meta.url), logger });
  await db.$client.end();
  console.log('The database is up to date.');
}

await runMigration().catch(exitWithFailure);
