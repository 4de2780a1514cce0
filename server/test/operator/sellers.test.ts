import { describe, expect, test } from 'vitest';
import { createBuyer, createSeller } from '../support/companies';
import { createOperator } from '../support/operator';
import { createProduct } from '../support/products';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runJobs } = server;
const operator = createOperator(context);

async function getCompany(member) {
  return (await callAs(member).get('/me')).body.company;
}

describe('verification', () => {
  test('flags a pending seller whose GSTIN another company has', async () => {
    const { gstin } = await createSeller(context);
    await createSeller(context, { gstin, verification: 'pending' });

    expect((await operator.run('sellers', 'pending')).stdout).toContain(`${gstin} DUPLICATE`);
  });

  test('refuses a GSTIN that two sellers have, and lists their ids', async () => {
    const first = await createSeller(context, { verification: 'pending' });
    const second = await createSeller(context, { gstin: first.gstin, verification: 'pending' });

    const { exitCode, stderr } = await operator.run('sellers', 'verify', first.gstin);

    expect(exitCode).toBe(1);
    expect(stderr).toContain(first.companyId);
    expect(stderr).toContain(second.companyId);
  });

  test('verifies by company id', async () => {
    const seller = await createSeller(context, { verification: 'pending' });

    await operator.run('sellers', 'verify', seller.companyId);

    expect((await getCompany(seller)).verification).toBe('verified');
  });

  test("reaches the seller's open app", async () => {
    const seller = await createSeller(context, { verification: 'pending' });
    const { events } = await connectSocket(server, seller);

    await operator.run('sellers', 'verify', seller.gstin.toLowerCase());
    await runJobs();

    await expect.poll(() => events.map((event) => event.name)).toContain('account.updated');
  });

  test('shows a rejected seller the reason', async () => {
    const seller = await createSeller(context, { verification: 'pending' });

    await operator.run('sellers', 'reject', seller.gstin, '--reason', 'The GSTIN is cancelled');

    expect(await getCompany(seller)).toMatchObject({
      verification: 'rejected',
      rejectionReason: 'The GSTIN is cancelled',
    });
  });
});

test('replaces the categories', async () => {
  const seller = await createSeller(context);

  await operator.run('sellers', 'set-categories', seller.gstin, 'safety', 'power-hand-tools');

  expect((await getCompany(seller)).categories).toEqual(['safety', 'power-hand-tools']);
});

test('corrects a legal name', async () => {
  const buyer = await createBuyer(context);

  await operator.run('companies', 'correct', buyer.gstin, '--legal-name', 'Corrected Works');

  expect((await getCompany(buyer)).legalName).toBe('Corrected Works');
});

describe('shipping rules', () => {
  const setShipping = (seller, options) =>
    operator.runJson('sellers', 'set-shipping', seller.gstin, ...options.split(' '));

  test('ships from the billing pin code at first', async () => {
    const seller = await createSeller(context, { zones: [] });

    expect(await setShipping(seller, '--zone local --days 2 --fee 60.50 --free-above 2,000')).toEqual([
      { zone: 'local', originPincode: '110001', baseDays: 2, feePaise: 6050, freeAbovePaise: 200_000 },
    ]);
  });

  test('keeps the other zones and moves their origin too', async () => {
    const seller = await createSeller(context, { zones: ['local'] });

    expect(await setShipping(seller, '--zone national --days 3 --fee 150 --origin 411026')).toMatchObject([
      { zone: 'local', originPincode: '411026', feePaise: 0 },
      { zone: 'national', originPincode: '411026', feePaise: 15_000, freeAbovePaise: null },
    ]);
  });

  test('removes a zone', async () => {
    const seller = await createSeller(context, { zones: ['local', 'national'] });

    await operator.run('sellers', 'remove-shipping', seller.gstin, '--zone', 'national');

    expect(await operator.runJson('sellers', 'show-shipping', seller.gstin)).toMatchObject([{ zone: 'local' }]);
  });
});

describe('catalog update', () => {
  const PRICE_TIERS = [
    { minQty: 1, unitPaise: 50_000 },
    { minQty: 10, unitPaise: 45_000 },
  ];

  async function updateNewProduct(...options) {
    const seller = await createSeller(context);
    const { sku } = await createProduct(context, seller, { priceTiers: PRICE_TIERS });
    return operator.runJson('catalog', 'update', sku, '--seller', seller.gstin, ...options);
  }

  test('changes only the given fields', async () => {
    expect(await updateNewProduct('--stock', '0', '--active', 'no')).toMatchObject({
      stock: 0,
      active: false,
      priceTiers: PRICE_TIERS,
    });
  });

  test('keeps the quantity discounts when the price changes', async () => {
    expect((await updateNewProduct('--price', '520')).priceTiers).toEqual([
      { minQty: 1, unitPaise: 52_000 },
      PRICE_TIERS[1],
    ]);
  });

  test('replaces the quantity discounts', async () => {
    expect((await updateNewProduct('--tiers', '1,000=400')).priceTiers).toEqual([
      PRICE_TIERS[0],
      { minQty: 1000, unitPaise: 40_000 },
    ]);
  });

  test('refuses a price below a quantity discount', async () => {
    expect((await updateNewProduct('--price', '400')).error.message).toContain('₹400.00 from 1, ₹450.00 from 10');
  });
});

test('reindexing lists a product that has no listing', async () => {
  const seller = await createSeller(context);
  const { id } = await createProduct(context, seller);

  await operator.run('catalog', 'reindex');

  expect((await callAs(seller).get(`/products?sellerId=${seller.companyId}`)).body.items).toMatchObject([{ id }]);
});
