/** A child process of the app's end-to-end tests. It runs the commands of e2e/support/serverHost.ts. */
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { createTemporaryDatabase, dropDatabase, migrateDevDatabase } from '../../dev/databases';
import { createDevContext, DEV_ENVIRONMENT } from '../../dev/dev-context';
import { startDevServer } from '../../dev/dev-server';
import { seedDatabase } from '../../dev/seed/seed-database';
import { closeContext } from '../../src/context';

let runningServer;

async function createEnvironment(template?) {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'dhuri-e2e-'));
  if (template) await cp(template.STORAGE_DIRECTORY, storageDirectory, { recursive: true });
  return {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: await createTemporaryDatabase(template?.DATABASE_URL),
    STORAGE_DIRECTORY: storageDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_POOL_SIZE: '5',
    LOG_LEVEL: 'error',
  };
}

async function removeEnvironment(environment) {
  await dropDatabase(environment.DATABASE_URL);
  await rm(environment.STORAGE_DIRECTORY, { recursive: true });
}

const COMMANDS = {
  async createTemplate() {
    const environment = await createEnvironment();
    const context = createDevContext({ environment });
    await migrateDevDatabase(context);
    await seedDatabase(context);
    await closeContext(context);
    return environment;
  },

  removeTemplate: removeEnvironment,

  async startServer(template) {
    const environment = await createEnvironment(template);
    const context = createDevContext({ environment });
    const server = await startDevServer(context);
    runningServer = { environment, context, server };
    return { url: `http://127.0.0.1:${server.port}`, environment };
  },

  async stopServer() {
    await runningServer.server.stop();
    await closeContext(runningServer.context);
    await removeEnvironment(runningServer.environment);
  },

  async servePreview(directory) {
    const app = new Hono()
      .use(serveStatic({ root: directory }))
      .get('*', serveStatic({ root: directory, path: 'index.html' }));
    const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
  },
};

process.on('message', async ({ command, argument }) => process.send({ result: await COMMANDS[command](argument) }));
process.on('disconnect', () => process.exit());
process.send({ result: 'ready' });
