import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { updateProduct } from '../../src/modules/catalog/save-products';
import { createBuyer, createSeller } from '../support/companies';
import { createPaidOrder, createUnpaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
const seller = await createSeller(context);

async function createPurchase() {
  const buyer = await createBuyer(context);
  const product = await createProduct(context, seller);
  return { buyer, product, order: await createPaidOrder(context, buyer, [{ product, qty: 3 }]) };
}

const changeProduct = (product, changes) => runInTransaction(context.db, (tx) => updateProduct(tx, product, changes));
const listItems = async (buyer, query = '') => (await callAs(buyer).get(`/reorder-items${query}`)).body.items;

test('pairs the price that was paid with the current price', async () => {
  const { buyer, product } = await createPurchase();

  await changeProduct(product, { priceTiers: [{ minQty: 1, unitPaise: 52_000 }] });

  expect(await listItems(buyer)).toMatchObject([
    { lastPurchase: { qty: 3, unitPaise: 50_000 }, product: { unitPaise: 52_000 } },
  ]);
});

test('keeps a product that is no longer sold, without an offer', async () => {
  const { buyer, product } = await createPurchase();

  await changeProduct(product, { active: false });

  expect(await listItems(buyer)).toMatchObject([{ lastPurchase: { name: product.name }, product: null }]);
});

test('lists a product once, with its latest purchase', async () => {
  const { buyer, product } = await createPurchase();

  await createPaidOrder(context, buyer, [{ product, qty: 7 }]);

  expect(await listItems(buyer)).toMatchObject([{ lastPurchase: { qty: 7 } }]);
});

test('leaves unpaid orders out of the recent purchases', async () => {
  const buyer = await createBuyer(context);
  await createUnpaidOrder(context, buyer, [await createProduct(context, seller)]);

  expect(await listItems(buyer)).toEqual([]);
});

test('orderId selects the products of that order', async () => {
  const { buyer, product, order } = await createPurchase();
  await createPaidOrder(context, buyer, [await createProduct(context, seller)]);

  expect(await listItems(buyer, `?orderId=${order.id}`)).toMatchObject([{ productId: product.id }]);
});

test("another company's order is not found", async () => {
  const { order } = await createPurchase();

  expect((await callAs(await createBuyer(context)).get(`/reorder-items?orderId=${order.id}`)).status).toBe(404);
});
