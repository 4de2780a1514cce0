import { runOperator } from '../src/cli/run-operator';
import { getMigrationsDirectory } from '../src/db/require-migrated';
import { getDatabaseUrl } from './databases';
import { createDevContext } from './dev-context';

await runOperator(
  () => createDevContext({ environment: { ...process.env, DATABASE_URL: getDatabaseUrl() } }),
  getMigrationsDirectory(import.meta.url),
);
