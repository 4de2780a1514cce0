import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { cancelSubOrderAsOperator } from '../../src/modules/fulfilment/end-sub-order';
import { createBuyer, createSeller } from '../support/companies';
import { createSale } from '../support/fulfilment';
import { createCreditOrder, createPaidOrder, createUnpaidOrder, getCreditUsedPaise } from '../support/orders';
import { createProduct, getStock } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs, runJobs } = await startTestServer();

const rejectSale = ({ seller, subOrderId }) =>
  callAs(seller).post(`/seller-orders/${subOrderId}/reject`, { reason: 'Out of stock' });
const acceptSale = ({ seller, subOrderId }) => callAs(seller).post(`/seller-orders/${subOrderId}/accept`);
const cancelSale = ({ buyer, subOrderId }) => callAs(buyer).post(`/sub-orders/${subOrderId}/cancel`);
const cancelAsOperator = ({ subOrderId }) =>
  runInTransaction(context.db, (tx) => cancelSubOrderAsOperator(context, tx, { subOrderId, reason: 'No response' }));

test('rejecting the ₹1,180 sub-order refunds and restocks it alone, and leaves the ₹5,310 one placed', async () => {
  const buyer = await createBuyer(context);
  const rejectingSeller = await createSeller(context);
  const keptProduct = await createProduct(context, await createSeller(context), { unitPaise: 45_000 });
  const rejectedProduct = await createProduct(context, rejectingSeller, { unitPaise: 50_000 });
  const { id, subOrders } = await createPaidOrder(context, buyer, [
    { product: keptProduct, qty: 10 },
    { product: rejectedProduct, qty: 2 },
  ]);
  await runJobs();
  context.payments.refunds.clear();

  await rejectSale({
    seller: rejectingSeller,
    subOrderId: subOrders.find(({ totalPaise }) => totalPaise === 118_000).id,
  });
  await runJobs();

  const { body: order } = await callAs(buyer).get(`/orders/${id}`);
  expect(order.status).toBe('placed');
  expect(order.subOrders.sort((left, right) => right.totalPaise - left.totalPaise)).toMatchObject([
    { totalPaise: 531_000, status: 'placed', refunds: [] },
    { totalPaise: 118_000, status: 'rejected', refunds: [{ amountPaise: 118_000, status: 'paid' }] },
  ]);
  expect([...context.payments.refunds.values()]).toMatchObject([{ amountPaise: 118_000 }]);
  expect([await getStock(context, keptProduct), await getStock(context, rejectedProduct)]).toEqual([90, 100]);
});

test.each([
  ['reject', rejectSale, 'rejected'],
  ['cancel', cancelSale, 'cancelled'],
])(
  'a %s request sent twice releases stock and credit once, and writes one tracking event',
  async (_name, sendRequest, status) => {
    const sale = await createSale(context, 'placed', { createOrder: createCreditOrder });
    await createSale(context, 'placed', { createOrder: createCreditOrder, buyer: sale.buyer });

    const responses = await Promise.all([sendRequest(sale), sendRequest(sale)]);

    expect(responses.filter((response) => response.status >= 300)).toEqual([]);
    expect(await getStock(context, sale.product)).toBe(100);
    expect(await getCreditUsedPaise(context, sale.buyer)).toBe(118_000);
    expect((await sale.readSubOrder()).events.map((event) => event.status)).toEqual(['placed', status]);
  },
);

test('a concurrent accept and buyer cancel has exactly one winner', { repeats: 5 }, async () => {
  const sale = await createSale(context);

  const [acceptance, cancellation] = await Promise.all([acceptSale(sale), cancelSale(sale)]);

  const { status, refunds } = await sale.readSubOrder();
  expect([
    { responses: [200, 409], status: 'accepted', refundCount: 0, stock: 98 },
    { responses: [409, 204], status: 'cancelled', refundCount: 1, stock: 100 },
  ]).toContainEqual({
    responses: [acceptance.status, cancellation.status],
    status,
    refundCount: refunds.length,
    stock: await getStock(context, sale.product),
  });
});

test('shows the reason for a rejection to the buyer', async () => {
  const sale = await createSale(context);

  await rejectSale(sale);

  expect((await sale.readSubOrder()).events.at(-1)).toMatchObject({ status: 'rejected', note: 'Out of stock' });
});

test('cancels the order with its only sub-order', async () => {
  const sale = await createSale(context);

  await cancelSale(sale);

  expect((await sale.readOrder()).status).toBe('cancelled');
});

test("notifies the seller of the buyer's cancellation", async () => {
  const sale = await createSale(context);

  await cancelSale(sale);

  const [latest] = (await callAs(sale.seller).get('/notifications')).body.items;
  expect(latest).toMatchObject({ type: 'suborder.cancelled', target: { kind: 'sellerOrder', id: sale.subOrderId } });
});

test('refuses to cancel a sub-order of an unpaid order', async () => {
  const sale = await createSale(context, 'placed', { createOrder: createUnpaidOrder });

  expect((await cancelSale(sale)).body.error.code).toBe('order_not_confirmed');
});

test('answers 404 when another buyer cancels', async () => {
  const { subOrderId } = await createSale(context);

  expect((await cancelSale({ buyer: await createBuyer(context), subOrderId })).status).toBe(404);
});

test('lets the operator cancel an accepted sub-order', async () => {
  const sale = await createSale(context, 'accepted');

  await cancelAsOperator(sale);

  expect(await sale.readSubOrder()).toMatchObject({ status: 'cancelled', refunds: [{ amountPaise: 118_000 }] });
});

test('refuses the operator once the sub-order has shipped', async () => {
  await expect(cancelAsOperator(await createSale(context, 'shipped'))).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});
