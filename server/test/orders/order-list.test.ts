import { beforeEach, expect, test } from 'vitest';
import { acceptSubOrder, deliverSubOrder, shipSubOrder } from '../../src/modules/fulfilment/advance-sub-order';
import { rejectSubOrder } from '../../src/modules/fulfilment/end-sub-order';
import { createBuyer, createColleague, createSeller, PUNE } from '../support/companies';
import { createPaidOrder, createUnpaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs, runJobs } = await startTestServer();
let buyer, seller, product;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  product = await createProduct(context, seller);
});

const listOrders = async (query = '', user = buyer) => (await callAs(user).get(`/orders${query}`)).body;

async function shipFirstSubOrder(order) {
  const subOrderId = order.subOrders[0].id;
  await acceptSubOrder(context, seller, subOrderId);
  await shipSubOrder(context, seller, { subOrderId, courier: 'Road freight', awb: '1' });
  return subOrderId;
}

test('pages run from the newest order to the oldest without gaps', async () => {
  const ids = [];
  for (let index = 0; index < 21; index++) ids.unshift((await createUnpaidOrder(context, buyer, [product])).id);

  const firstPage = await listOrders();
  const secondPage = await listOrders(`?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map((order) => order.id)).toEqual(ids);
  expect(secondPage.nextCursor).toBeNull();
});

test('a malformed cursor gets 400', async () => {
  expect((await callAs(buyer).get('/orders?cursor=abc')).status).toBe(400);
});

test('the filters separate active from completed orders', async () => {
  const completedOrder = await createPaidOrder(context, buyer, [product]);
  await deliverSubOrder(context, seller, await shipFirstSubOrder(completedOrder));
  const activeOrder = await createUnpaidOrder(context, buyer, [product]);

  expect((await listOrders('?filter=active')).items).toMatchObject([{ id: activeOrder.id }]);
  expect((await listOrders('?filter=completed')).items).toMatchObject([{ id: completedOrder.id, nextEta: null }]);
});

test('a row of a partly shipped order has the earliest ETA and a preview of its lines', async () => {
  const puneProduct = await createProduct(context, await createSeller(context, { address: PUNE }), { name: 'Helmet' });
  await shipFirstSubOrder(await createPaidOrder(context, buyer, [product, puneProduct]));

  expect((await listOrders()).items).toMatchObject([
    {
      status: 'partially_shipped',
      isFullyShipped: false,
      nextEta: '2027-01-12',
      lineCount: 2,
      previewLines: [{ name: product.name }, { name: 'Helmet' }],
    },
  ]);
});

test('a row says when every sub-order has shipped', async () => {
  await shipFirstSubOrder(await createPaidOrder(context, buyer, [product]));

  expect((await listOrders()).items).toMatchObject([{ status: 'partially_shipped', isFullyShipped: true }]);
});

test('a row of a rejected order has its refund', async () => {
  const order = await createPaidOrder(context, buyer, [product]);
  await rejectSubOrder(context, seller, { subOrderId: order.subOrders[0].id, reason: 'Out of stock' });
  await runJobs();

  expect((await listOrders()).items).toMatchObject([
    { refund: { amountPaise: 59_000, paidAt: '2027-01-10T06:00:00.000Z' } },
  ]);
});

test("a colleague sees the company's orders", async () => {
  const { id } = await createPaidOrder(context, buyer, [product]);

  expect((await listOrders('', await createColleague(context, buyer))).items).toMatchObject([{ id }]);
});

test('another company finds the order neither in its list nor by id', async () => {
  const { id } = await createPaidOrder(context, buyer, [product]);
  const otherBuyer = await createBuyer(context);

  expect((await listOrders('', otherBuyer)).items).toEqual([]);
  expect((await callAs(otherBuyer).get(`/orders/${id}`)).status).toBe(404);
});
