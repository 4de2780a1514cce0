import { runOperator } from './cli/run-operator';
import { getMigrationsDirectory } from './db/require-migrated';
import { createProductionContext } from './production-context';

// Logs go to standard error, so that standard output holds only the result.
await runOperator(() => createProductionContext(process.env, process.stderr), getMigrationsDirectory(import.meta.url));
