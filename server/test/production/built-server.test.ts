import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../bench/api-client';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createDeployment } from '../../dev/deployment';
import { DEMO_CATALOG_DIRECTORY } from '../../dev/seed/demo-companies';
import { createGstin, createPhone, DELHI } from '../support/companies';

const databaseUrl = await createTemporaryDatabase();
const deployment = await createDeployment({ DATABASE_URL: databaseUrl });
const { gateways, runOperator } = deployment;
await deployment.migrate();
const server = await deployment.startServer();

afterAll(async () => {
  await server.stop();
  await deployment.remove();
  await dropDatabase(databaseUrl);
});

async function signUp(kind) {
  const phone = createPhone();
  const gstin = createGstin();
  const anonymousApi = createApiClient(server.url);
  await anonymousApi.post('/auth/otp/request', { phone });
  const userTokens = await anonymousApi.post('/auth/otp/verify', gateways.sms.findLatestCode(phone));

  const company = { kind, gstin, legalName: `First ${kind}`, billingAddress: DELHI };
  const { accessToken } = await createApiClient(server.url, userTokens.accessToken).post('/companies', company);
  return { gstin, api: createApiClient(server.url, accessToken) };
}

test('a buyer buys from a seller that the operator set up on an empty database', { timeout: 180_000 }, async () => {
  const seller = await signUp('seller');
  const catalogPath = join(DEMO_CATALOG_DIRECTORY, 'products', 'yamunika-tooling.csv');
  await runOperator('sellers', 'verify', seller.gstin);
  await runOperator('sellers', 'set-shipping', seller.gstin, '--zone', 'local', '--days', '1', '--fee', '60');
  await runOperator(
    'catalog',
    'import',
    '--seller',
    seller.gstin,
    catalogPath,
    '--images',
    join(DEMO_CATALOG_DIRECTORY, 'images'),
  );

  const { api } = await signUp('buyer');
  const [address] = (await api.get('/addresses')).items;
  const { items } = await api.get('/products?q=carbide+end+mill&pincode=110001');
  const product = items.find(({ unitPaise }) => unitPaise === 50_000);
  const cart = await api.patch('/cart', { lines: [{ productId: product.id, qty: 10 }] });
  const order = await api.post('/orders', {
    addressId: address.id,
    paymentMode: 'online',
    expectedTotalPaise: 538_080,
    expectedLines: cart.groups[0].lines,
  });
  const { paymentId } = await api.post(`/orders/${order.id}/payments`);
  await gateways.capturePayment(server.url, paymentId);

  expect((await seller.api.get('/seller-orders')).items).toMatchObject([
    { reference: order.reference, status: 'placed', totalPaise: 538_080 },
  ]);
});

test('migrating again succeeds', async () => {
  await expect(deployment.migrate()).resolves.toBeUndefined();
});

test.each(['AUTH_SECRET', 'PAYMENT_GATEWAY_SECRET'])('refuses to start without %s', async (name) => {
  await expect(deployment.startServer({ [name]: undefined })).rejects.toThrow(
    `code 1: Invalid configuration: ${name} (not set)`,
  );
});

test('refuses to start on a database that is not migrated', async () => {
  const emptyDatabaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(emptyDatabaseUrl));

  await expect(deployment.startServer({ DATABASE_URL: emptyDatabaseUrl })).rejects.toThrow('Run "npm run migrate"');
});

test('exits with 0 on SIGTERM', async () => {
  expect(await (await deployment.startServer()).stop()).toBe(0);
});

test('has no dev route', async () => {
  expect((await fetch(`${server.url}/dev/sms`)).status).toBe(404);
});

test('the API bundle holds no dev, operator, import or pin code loading code', async () => {
  const bundle = await readFile(join(deployment.directory, 'dist', 'main.js'), 'utf8');
  const sourcePaths = bundle.match(/(?<=^\/\/ )\S+\.ts$/gm);

  expect(sourcePaths).toContain('src/app.ts');
  expect(sourcePaths.filter((path) => /^dev\/|\/cli\/|\/import\/|load-pincodes/.test(path))).toEqual([]);
});
