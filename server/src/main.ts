import { access, constants, mkdir } from 'node:fs/promises';
import { createApp } from './app';
import { closeContext } from './context';
import { getMigrationsDirectory, requireMigratedDatabase } from './db/require-migrated';
import { exitWithFailure } from './describe-failure';
import { createProductionContext } from './production-context';
import { shutDownOnSignal, startServer } from './server';

async function runServer(): Promise<void> {
  const context = createProductionContext(process.env);
  await requireMigratedDatabase(context.db, getMigrationsDirectory(import.meta.url));
  await mkdir(context.config.storageDirectory, { recursive: true });
  await access(context.config.storageDirectory, constants.W_OK);

  const server = await startServer(context, createApp(context));
  shutDownOnSignal(async () => {
    await server.stop();
    await closeContext(context);
  });
  context.logger.info({ port: server.port }, 'Listening');
}

await runServer().catch(exitWithFailure);
