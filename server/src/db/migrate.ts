import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import { loadPincodes } from '../modules/pincodes/load-pincodes';
import type { Database } from './database';

/** Brings the schema, the job queue and the pin code table up to date. Running it again changes nothing. */
export async function migrateDatabase(
  db: Database,
  options: { migrationsDirectory: string; logger: Logger },
): Promise<void> {
  await migrate(db, { migrationsFolder: options.migrationsDirectory });
  await runMigrations({ pgPool: db.$client, logger: createWorkerLogger(options.logger) });
  await loadPincodes(db);
}
