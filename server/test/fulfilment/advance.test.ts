import { expect, test } from 'vitest';
import { createBuyer, createSeller } from '../support/companies';
import { advanceToStatus, createSale } from '../support/fulfilment';
import { createPaidOrder, createUnpaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs, runJobs } = server;

const SHIPMENT = { courier: 'Tezraftar Cargo', awb: '7410 2289 5531' };

function postAction({ seller, subOrderId }, action, body?, headers?) {
  return callAs(seller).post(`/seller-orders/${subOrderId}/${action}`, body, headers);
}

async function listNotificationTitles(user) {
  return (await callAs(user).get('/notifications')).body.items.map((item) => item.title);
}

test("shows each of the seller's steps in the buyer's timeline", async () => {
  const sale = await createSale(context);

  await postAction(sale, 'accept');
  await postAction(sale, 'ship', SHIPMENT);
  await postAction(sale, 'tracking-updates', { note: 'Left Bhiwandi' });
  await postAction(sale, 'tracking-updates', { note: 'Out for delivery' });
  await postAction(sale, 'deliver');

  const subOrder = await sale.readSubOrder();
  expect(subOrder).toMatchObject({ status: 'delivered', ...SHIPMENT });
  expect(subOrder.events.map(({ status, note }) => [status, note])).toEqual([
    ['placed', null],
    ['accepted', null],
    ['shipped', null],
    ['in_transit', 'Left Bhiwandi'],
    ['in_transit', 'Out for delivery'],
    ['delivered', null],
  ]);
});

test.each([
  ['placed', 'accept', undefined],
  ['accepted', 'ship', SHIPMENT],
  ['shipped', 'deliver', undefined],
  ['shipped', 'tracking-updates', { note: 'Left Bhiwandi' }],
])('from %s, a repeated %s request writes one tracking event', async (status, action, body) => {
  const sale = await createSale(context, status);
  const eventCount = (await sale.readSubOrder()).events.length;
  const sendRequest = () => postAction(sale, action, body, { 'idempotency-key': 'key-1' });

  const responses = await Promise.all([sendRequest(), sendRequest()]);

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
  expect((await sale.readSubOrder()).events).toHaveLength(eventCount + 1);
});

test.each([
  ['placed', 'ship', SHIPMENT],
  ['accepted', 'deliver', undefined],
  ['accepted', 'reject', { reason: 'Out of stock' }],
  ['shipped', 'accept', undefined],
  ['shipped', 'ship', SHIPMENT],
  ['delivered', 'tracking-updates', { note: 'Late note' }],
])('from %s, refuses %s', async (status, action, body) => {
  const response = await postAction(await createSale(context, status), action, body);

  expect(response.status).toBe(409);
  expect(response.body.error).toMatchObject({ code: 'invalid_transition', details: { status } });
});

test('corrects the AWB with a tracking update', async () => {
  const sale = await createSale(context, 'shipped');

  const { body } = await postAction(sale, 'tracking-updates', { note: 'AWB corrected', awb: '9999' });

  expect(body).toMatchObject({ courier: 'Road freight', awb: '9999' });
});

test('names the field when the AWB is blank', async () => {
  const { status, body } = await postAction(await createSale(context, 'accepted'), 'ship', { ...SHIPMENT, awb: ' ' });

  expect(status).toBe(400);
  expect(body.error.details.fields).toMatchObject([{ path: 'awb' }]);
});

test("answers 404 for another seller's sub-order", async () => {
  const { subOrderId } = await createSale(context);

  expect((await postAction({ seller: await createSeller(context), subOrderId }, 'accept')).status).toBe(404);
});

test('answers 404 for an unpaid sub-order', async () => {
  const sale = await createSale(context, 'placed', { createOrder: createUnpaidOrder });

  expect((await postAction(sale, 'accept')).status).toBe(404);
});

test('completes the order only when its last sub-order is delivered', async () => {
  const buyer = await createBuyer(context);
  const sellers = [await createSeller(context), await createSeller(context)];
  const order = await createPaidOrder(
    context,
    buyer,
    await Promise.all(sellers.map((seller) => createProduct(context, seller))),
  );

  const statuses = [];
  for (const seller of sellers) {
    const subOrder = order.subOrders.find((candidate) => candidate.seller.id === seller.companyId);
    await advanceToStatus(context, seller, subOrder.id, 'delivered');
    statuses.push((await callAs(buyer).get(`/orders/${order.id}`)).body.status);
  }

  expect(statuses).toEqual(['partially_shipped', 'completed']);
});

test('sends suborder.status to the buyer and the seller', async () => {
  const sale = await createSale(context, 'accepted');
  await runJobs();
  const connections = [await connectSocket(server, sale.buyer), await connectSocket(server, sale.seller)];

  await postAction(sale, 'ship', SHIPMENT);
  await runJobs();

  const expectedEvent = {
    name: 'suborder.status',
    data: { orderId: sale.order.id, subOrderId: sale.subOrderId, status: 'shipped' },
  };
  for (const { events } of connections) await expect.poll(() => events).toContainEqual(expectedEvent);
});

test('notifies the buyer of an acceptance, and not the seller that made it', async () => {
  const sale = await createSale(context, 'accepted');
  const expectedTitle = `Order ${sale.order.reference} accepted`;

  expect(await listNotificationTitles(sale.buyer)).toContain(expectedTitle);
  expect(await listNotificationTitles(sale.seller)).not.toContain(expectedTitle);
});
