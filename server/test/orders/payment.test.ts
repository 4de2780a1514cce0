import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { MINUTE_MS } from '@dhuri/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import { expireOrders } from '../../src/modules/orders/expire-orders';
import { createBuyer, createSeller } from '../support/companies';
import { forceRace } from '../support/force-race';
import { createUnpaidOrder } from '../support/orders';
import { createProduct, getStock } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, url, callAs, runJobs, runDueJobs } = await startTestServer();
let buyer, seller, product, orderPath, orderId;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  product = await createProduct(context, seller);
  orderId = (await createUnpaidOrder(context, buyer, [{ product, qty: 2 }])).id;
  orderPath = `/orders/${orderId}`;
});

const readOrder = async () => (await callAs(buyer).get(orderPath)).body;
const startAttempt = async () => (await callAs(buyer).post(`${orderPath}/payments`)).body.paymentId;
const sendWebhook = (result) => context.payments.sendWebhook(url, result);
const finishAttempt = (paymentId, outcome) => sendWebhook(context.payments.settlePayment(paymentId, outcome));
const listGatewayRefunds = (paymentId) =>
  [...context.payments.refunds.values()].filter((refund) => refund.paymentId === paymentId);
const listNotificationTypes = async (user) =>
  (await callAs(user).get('/notifications')).body.items.map((item) => item.type);

async function runJobsAfter(minuteCount) {
  context.clock.advance(minuteCount * MINUTE_MS);
  await runDueJobs();
}

test('a captured payment places the order', async () => {
  await finishAttempt(await startAttempt(), 'success');

  expect(await readOrder()).toMatchObject({
    status: 'placed',
    paymentRef: expect.stringMatching(/^TEST-/),
    subOrders: [{ status: 'placed', events: [{ status: 'placed' }] }],
  });
});

test('the seller is not told of an unpaid order', async () => {
  await startAttempt();

  expect(await listNotificationTypes(seller)).toEqual([]);
});

test('a repeated webhook notifies the seller once', async () => {
  const paymentId = await startAttempt();

  await finishAttempt(paymentId, 'success');
  await finishAttempt(paymentId, 'success');

  expect(await listNotificationTypes(seller)).toEqual(['order.placed']);
});

test('a repeated webhook refunds nothing', async () => {
  const paymentId = await startAttempt();

  await finishAttempt(paymentId, 'success');
  await finishAttempt(paymentId, 'success');

  expect((await readOrder()).refunds).toEqual([]);
});

test.each([
  ['failure', 'failed'],
  ['cancel', 'cancelled'],
])('after a payment %s the order still awaits payment', async (outcome, lastPaymentStatus) => {
  await finishAttempt(await startAttempt(), outcome);

  expect(await readOrder()).toMatchObject({ status: 'payment_pending', lastPaymentStatus });
});

test('a retry is a new attempt with the same amount and deadline', async () => {
  const createPayment = vi.spyOn(context.payments, 'createPayment');
  await finishAttempt(await startAttempt(), 'failure');
  context.clock.advance(10 * MINUTE_MS);

  await startAttempt();

  const [[first], [second]] = createPayment.mock.calls;
  expect(second.paymentId).not.toBe(first.paymentId);
  expect(second).toMatchObject({ amountPaise: 118_000, expiresAt: first.expiresAt });
});

test('a failure that arrives after the capture changes nothing', async () => {
  const paymentId = await startAttempt();
  await finishAttempt(paymentId, 'success');

  await sendWebhook({ paymentId, status: 'failed', amountPaise: 118_000, paymentRef: null });

  expect(await readOrder()).toMatchObject({ status: 'placed', lastPaymentStatus: 'captured' });
});

test('a webhook without a signature is refused', async () => {
  const result = { paymentId: await startAttempt(), status: 'captured', amountPaise: 118_000, paymentRef: 'X' };

  const { status } = await callAs().post('/webhooks/payment', result);

  expect(status).toBe(401);
  expect((await readOrder()).status).toBe('payment_pending');
});

test('a webhook for an unknown payment gets 404', async () => {
  const response = await sendWebhook({ paymentId: randomUUID(), status: 'captured', amountPaise: 1, paymentRef: 'X' });

  expect(response.status).toBe(404);
});

test('a refresh finds a capture whose webhook was lost', async () => {
  context.payments.settlePayment(await startAttempt(), 'success');

  expect((await callAs(buyer).post(`${orderPath}/payments/refresh`)).body.status).toBe('placed');
});

test.each(['payments', 'cancel'])('POST …/%s is refused after a capture whose webhook was lost', async (action) => {
  context.payments.settlePayment(await startAttempt(), 'success');

  expect((await callAs(buyer).post(`${orderPath}/${action}`)).body.error.code).toBe('order_already_paid');
});

test.each(['payments', 'payments/refresh', 'cancel'])(
  "POST …/%s does not find another company's order",
  async (action) => {
    expect((await callAs(await createBuyer(context)).post(`${orderPath}/${action}`)).status).toBe(404);
  },
);

test('an unreachable gateway gets 502', async () => {
  vi.spyOn(context.payments, 'createPayment').mockRejectedValue(new Error('Timeout'));

  expect((await callAs(buyer).post(`${orderPath}/payments`)).body.error.code).toBe('payment_gateway_unavailable');
});

test('an order does not expire before minute 30', async () => {
  await runJobsAfter(29.9);

  expect((await readOrder()).status).toBe('payment_pending');
});

test('an order expires at minute 30', async () => {
  await runJobsAfter(30);

  expect(await readOrder()).toMatchObject({ status: 'cancelled', cancellationReason: 'expired', refunds: [] });
});

test('a repeated expiry releases the stock once', async () => {
  await runJobsAfter(30);
  await runJobsAfter(1);

  expect(await getStock(context, product)).toBe(100);
});

test('no attempt starts after the deadline, even before the expiry job runs', async () => {
  context.clock.advance(30 * MINUTE_MS);

  expect((await callAs(buyer).post(`${orderPath}/payments`)).body.error.code).toBe('order_not_payable');
});

test('expiry asks the gateway first, and keeps an order that was paid', async () => {
  context.payments.settlePayment(await startAttempt(), 'success');

  await runJobsAfter(30);

  expect((await readOrder()).status).toBe('placed');
});

test.each([
  [59, 'payment_pending'],
  [60, 'cancelled'],
])('while the gateway is unreachable, at minute %i the order is %s', async (minuteCount, status) => {
  await startAttempt();
  vi.spyOn(context.payments, 'getPayment').mockRejectedValue(new Error('Timeout'));

  await runJobsAfter(minuteCount);

  expect((await readOrder()).status).toBe(status);
});

test.each(['after', 'before'])('a payment at minute 31, %s the expiry job, is refunded once', async (timing) => {
  const paymentId = await startAttempt();
  context.clock.advance(31 * MINUTE_MS);
  if (timing === 'after') await runDueJobs();

  await Promise.all([finishAttempt(paymentId, 'success'), finishAttempt(paymentId, 'success')]);
  await runDueJobs();

  expect(await readOrder()).toMatchObject({
    status: 'cancelled',
    refunds: [{ reason: 'late_payment', status: 'paid' }],
  });
  expect(listGatewayRefunds(paymentId)).toMatchObject([{ amountPaise: 118_000 }]);
});

test('of two concurrent captures, one pays the order and the other is refunded', async () => {
  const paymentIds = [await startAttempt(), await startAttempt()];

  await forceRace(context, {
    lockQuery: `select from orders where id = '${orderId}' for update`,
    contenders: paymentIds.map((paymentId) => () => finishAttempt(paymentId, 'success')),
  });
  await runJobs();

  expect(await readOrder()).toMatchObject({ status: 'placed', refunds: [{ reason: 'duplicate_payment' }] });
  expect(paymentIds.flatMap(listGatewayRefunds)).toMatchObject([{ amountPaise: 118_000 }]);
});

test('a capture of the wrong amount is refunded and does not pay the order', async () => {
  await sendWebhook({ paymentId: await startAttempt(), status: 'captured', amountPaise: 100, paymentRef: 'X' });

  expect(await readOrder()).toMatchObject({
    status: 'payment_pending',
    refunds: [{ reason: 'wrong_amount', amountPaise: 100 }],
  });
});

test('expiry queries the gateway for an order while the query for an earlier one is unanswered', async () => {
  await startAttempt();
  context.clock.advance(MINUTE_MS);
  const laterOrder = await createUnpaidOrder(context, buyer, [product]);
  const { paymentId } = (await callAs(buyer).post(`/orders/${laterOrder.id}/payments`)).body;
  context.clock.advance(30 * MINUTE_MS);
  const gateway = new EventEmitter();
  const laterQuery = once(gateway, paymentId);
  vi.spyOn(context.payments, 'getPayment').mockImplementation(async (queriedId) => {
    gateway.emit(queriedId);
    await laterQuery;
    return null;
  });

  await expireOrders(context);

  expect((await readOrder()).status).toBe('cancelled');
});

test('two concurrent expiries release the stock once', async () => {
  context.clock.advance(30 * MINUTE_MS);
  const refresh = () => callAs(buyer).post(`${orderPath}/payments/refresh`);

  await forceRace(context, {
    lockQuery: `select from orders where id = '${orderId}' for update`,
    contenders: [() => expireOrders(context), refresh],
  });

  expect(await getStock(context, product)).toBe(100);
});

test('the buyer cancels an unpaid order', async () => {
  const { body } = await callAs(buyer).post(`${orderPath}/cancel`);

  expect(body).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'buyer',
    subOrders: [{ status: 'cancelled' }],
  });
});

test('a repeated cancellation releases the stock once', async () => {
  await callAs(buyer).post(`${orderPath}/cancel`);
  await callAs(buyer).post(`${orderPath}/cancel`);

  expect(await getStock(context, product)).toBe(100);
});

test('a capture after the buyer cancelled is refunded', async () => {
  const paymentId = await startAttempt();
  await callAs(buyer).post(`${orderPath}/cancel`);

  await finishAttempt(paymentId, 'success');

  expect(await readOrder()).toMatchObject({ status: 'cancelled', refunds: [{ amountPaise: 118_000 }] });
});
