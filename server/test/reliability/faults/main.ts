/** Kills one of two production servers and crashes PostgreSQL under checkout load, then checks that nothing was lost. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_TOTAL_PAISE } from '@dhuri/domain';
import { io } from 'socket.io-client';
import { createDeployment } from '../../../dev/deployment';
import { runInTransaction } from '../../../src/db/database';
import { notify } from '../../../src/modules/notifications/notify';
import { createProductionContext } from '../../../src/production-context';
import { createAccessToken } from '../../support/api-client';
import { createBuyer, createSeller } from '../../support/companies';
import { approveCredit } from '../../support/orders';
import { createProduct } from '../../support/products';
import { findGatewayDifferences, findInvariantViolations } from '../invariants';
import { startCheckoutLoad } from './checkout-load';
import { startPostgresCluster } from './postgres-cluster';

const BUYER_COUNT = 12;
const INITIAL_STOCK = 1_000_000;
const CRASH_COUNT = 4;
const PHASE_MS = 5000;
/** A killed worker's jobs are unlocked after one minute, by a job that runs every minute. */
const JOB_TIMEOUT_MS = 180_000;
const SOCKET_TIMEOUT_MS = 20_000;

async function startServer(deployment) {
  const server = await deployment.startServer();
  server.process.stderr.pipe(process.stderr);
  return server;
}

async function createMarketplace(context) {
  const products = [];
  for (let index = 0; index < 3; index += 1) {
    products.push(
      await createProduct(context, await createSeller(context, { feePaise: 6001 }), { stock: INITIAL_STOCK }),
    );
  }
  const buyers = [];
  for (let index = 0; index < BUYER_COUNT; index += 1) {
    buyers.push(await createBuyer(context));
    await approveCredit(context, buyers[index], MAX_TOTAL_PAISE);
  }
  return { products, buyers };
}

async function waitUntilJobsFinish(pool) {
  const endTimeMs = Date.now() + JOB_TIMEOUT_MS;
  while ((await pool.query('select from graphile_worker.jobs where key is null')).rowCount > 0) {
    assert.ok(Date.now() < endTimeMs, `Jobs remain after ${JOB_TIMEOUT_MS} ms`);
    await sleep(1000);
  }
}

/** Only one process runs the job that emits the event, so one of the two sockets receives it from the other process. */
async function assertEventReachesEveryServer(context, servers, buyer) {
  const auth = { token: createAccessToken(context, buyer) };
  const sockets = servers.map(({ url }) => io(url, { transports: ['websocket'], auth }));
  const waitForAll = (event) =>
    Promise.all(sockets.map((socket) => once(socket, event, { signal: AbortSignal.timeout(SOCKET_TIMEOUT_MS) })));

  await waitForAll('connect');
  const announcement = { to: { userId: buyer.userId }, event: { name: 'account.updated', data: {} } };
  await Promise.all([
    waitForAll('account.updated'),
    runInTransaction(context.db, (tx) => notify(tx, new Date(), [announcement])),
  ]);
}

async function runFaults(cluster, deployment, servers) {
  const context = createProductionContext({ ...deployment.environment, LOG_LEVEL: 'silent' });
  const pool = context.db.$client;
  const { gateways } = deployment;
  const { products, buyers } = await createMarketplace(context);

  async function injectFaults() {
    await sleep(PHASE_MS);
    console.log('Killing one server with SIGKILL');
    servers[0].process.kill('SIGKILL');
    await sleep(PHASE_MS);
    servers[0] = await startServer(deployment);
    for (let crashIndex = 0; crashIndex < CRASH_COUNT; crashIndex += 1) {
      console.log('Crashing and restarting PostgreSQL');
      await cluster.crashAndRestart();
      await sleep(PHASE_MS);
    }
  }

  const getServerUrls = () => servers.map(({ url }) => url);
  const [report] = await Promise.all([
    startCheckoutLoad({ context, gateways, buyers, products, getServerUrls, durationMs: (4 + CRASH_COUNT) * PHASE_MS }),
    injectFaults(),
  ]);
  await waitUntilJobsFinish(pool);

  const { rows: orders } = await pool.query('select id, status from orders');
  assert.deepEqual(orders.map(({ id }) => id).sort(), report.acknowledgedOrderIds.sort());
  assert.equal(orders.filter(({ status }) => status === 'payment_pending').length, 0);
  assert.deepEqual(await findInvariantViolations(pool, INITIAL_STOCK), []);
  assert.deepEqual(await findGatewayDifferences(pool, gateways.payments), { capturedPaise: 0, refundedPaise: 0 });
  for (const { url } of servers) assert.equal((await fetch(`${url}/health`)).status, 200);
  await assertEventReachesEveryServer(context, servers, buyers[0]);

  console.log(
    `Passed: ${orders.length} orders, ${gateways.payments.refunds.size} refunds, ${report.retryCount} retried requests`,
  );
}

const cluster = await startPostgresCluster();
const deployment = await createDeployment({ DATABASE_URL: cluster.url });
const servers = [];
try {
  await deployment.migrate();
  servers.push(await startServer(deployment), await startServer(deployment));
  await runFaults(cluster, deployment, servers);
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}
for (const server of servers) server.process.kill('SIGKILL');
await deployment.remove();
await cluster.remove();
process.exit();
