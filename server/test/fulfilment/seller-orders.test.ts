import { expect, test } from 'vitest';
import { PAGE_SIZE } from '../../src/db/paging';
import { createBuyer, createSeller, DELHI, PUNE } from '../support/companies';
import { addInvoice, createSale } from '../support/fulfilment';
import { createPaidOrder, createUnpaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();

/** Creates one seller's sub-orders in every state, and returns their ids by name. */
async function createInbox() {
  const seller = await createSeller(context);
  const ids = {};
  for (const status of ['placed', 'accepted', 'shipped', 'delivered']) {
    ids[status] = (await createSale(context, status, { seller })).subOrderId;
  }
  await addInvoice(context, { seller, subOrderId: ids.delivered }, 'INV/1');
  ids.unpaid = (await createSale(context, 'placed', { seller, createOrder: createUnpaidOrder })).subOrderId;
  return { client: callAs(seller), ids };
}

test.each([
  ['all', ['delivered', 'shipped', 'accepted', 'placed']],
  ['to_accept', ['placed']],
  ['to_ship', ['accepted']],
  ['on_the_way', ['shipped']],
  ['invoice_due', ['shipped', 'accepted']],
])('the filter %s lists %j', async (filter, expectedNames) => {
  const { client, ids } = await createInbox();

  const { body } = await client.get(`/seller-orders?filter=${filter}`);

  expect(body.items.map((item) => item.id)).toEqual(expectedNames.map((name) => ids[name]));
});

test('counts each sub-order that needs action once', async () => {
  const { client } = await createInbox();

  expect((await client.get('/seller-order-counts')).body).toEqual({
    toAccept: 1,
    toShip: 1,
    invoiceDue: 2,
    needingAction: 3,
  });
});

test('hides the detail of an unpaid sub-order', async () => {
  const { client, ids } = await createInbox();

  expect((await client.get(`/seller-orders/${ids.unpaid}`)).status).toBe(404);
});

test("hides the detail of another seller's sub-order", async () => {
  const { subOrderId } = await createSale(context);

  expect((await callAs(await createSeller(context)).get(`/seller-orders/${subOrderId}`)).status).toBe(404);
});

test('continues the list from its cursor', async () => {
  const oldest = await createSale(context);
  for (let index = 0; index < PAGE_SIZE; index++) await createPaidOrder(context, oldest.buyer, [oldest.product]);
  const client = callAs(oldest.seller);

  const { nextCursor } = (await client.get('/seller-orders')).body;

  expect((await client.get(`/seller-orders?cursor=${nextCursor}`)).body).toMatchObject({
    items: [{ id: oldest.subOrderId }],
    nextCursor: null,
  });
});

test('gives the seller everything that its invoice needs', async () => {
  const buyer = await createBuyer(context, { legalName: 'Narela Precision Works' });
  const seller = await createSeller(context, { address: PUNE, feePaise: 10_000 });
  const { subOrderId } = await createSale(context, 'placed', { buyer, seller, poNumber: '2027/014' });

  const { body } = await callAs(seller).get(`/seller-orders/${subOrderId}`);

  expect(body).toMatchObject({
    buyer: { legalName: 'Narela Precision Works', gstin: buyer.gstin, billingAddress: DELHI },
    deliveryAddress: DELHI,
    poNumber: '2027/014',
    lines: [{ hsn: '82077010', unit: 'piece', qty: 2, taxablePaise: 110_000, igstPaise: 19_800 }],
    totalPaise: 129_800,
  });
});

test("shows a seller only its own part of a buyer's order", async () => {
  const seller = await createSeller(context);
  const products = [
    await createProduct(context, seller, { name: 'Own product' }),
    await createProduct(context, await createSeller(context), { name: 'Other product' }),
  ];
  await createPaidOrder(context, await createBuyer(context), products);

  const { body } = await callAs(seller).get('/seller-orders');

  expect(body.items).toMatchObject([{ totalPaise: 59_000, lineCount: 1, firstLine: { name: 'Own product' } }]);
});
