import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, migrateDevDatabase } from '../../dev/databases';
import { createDevContext } from '../../dev/dev-context';
import { createApp } from '../../src/app';
import { closeContext } from '../../src/context';
import { startHttpServer } from '../../src/server';
import { createApiClient } from '../support/api-client';
import { PDF_CONTENT } from '../support/files';
import { addInvoice, createSale } from '../support/fulfilment';
import { startTestServer } from '../support/test-server';

const runCommand = promisify(execFile);
const { context, callAs } = await startTestServer();

/** Follows the backup and restore steps of docs/deployment.md, and serves the copy. */
async function startRestoredServer() {
  const directory = await mkdtemp(join(tmpdir(), 'dhuri-restore-'));
  const [dumpPath, storageDirectory] = [join(directory, 'dhuri.dump'), join(directory, 'storage')];
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, context.config.databaseUrl]);
  await cp(context.config.storageDirectory, storageDirectory, { recursive: true });

  const databaseUrl = await createTemporaryDatabase();
  await runCommand('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`, dumpPath]);
  const restoredContext = createDevContext({
    environment: { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory, HOST: '127.0.0.1', PORT: '0' },
    baseClock: context.clock,
  });
  await migrateDevDatabase(restoredContext);
  const server = await startHttpServer(restoredContext, createApp(restoredContext));

  onTestFinished(async () => {
    await server.stop();
    await closeContext(restoredContext);
    await dropDatabase(databaseUrl);
    await rm(directory, { recursive: true });
  });
  return {
    context: restoredContext,
    callAs: (user) => createApiClient(restoredContext, `http://127.0.0.1:${server.port}`, user),
  };
}

test('a restored server has the same order and invoice', async () => {
  const sale = await createSale(context, 'delivered');
  await addInvoice(context, sale, 'INV/1');
  const order = (await callAs(sale.buyer).get(`/orders/${sale.order.id}`)).body;

  const client = (await startRestoredServer()).callAs(sale.buyer);

  expect((await client.get(`/orders/${order.id}`)).body).toEqual(order);
  expect((await client.get(`/sub-orders/${sale.subOrderId}/invoice`)).body).toEqual(PDF_CONTENT);
});

test('a restored server continues the order references', async () => {
  const { order } = await createSale(context);

  const { order: nextOrder } = await createSale((await startRestoredServer()).context);

  expect(nextOrder.reference > order.reference).toBe(true);
});
