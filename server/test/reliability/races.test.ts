import { randomUUID } from 'node:crypto';
import { getCartExpectation, PAYMENT_TIMEOUT_MS } from '@dhuri/domain';
import { expect, test, vi } from 'vitest';
import { expireOrders } from '../../src/modules/orders/expire-orders';
import { getOrder } from '../../src/modules/orders/get-order';
import { recordPaymentResult } from '../../src/modules/orders/record-payment-result';
import { startPayment } from '../../src/modules/orders/start-payment';
import { createBuyer, createColleague, createPhone, createSeller } from '../support/companies';
import { approveCredit, createUnpaidOrder, fillCart } from '../support/orders';
import { createProduct, getStock } from '../support/products';
import { startTestServer } from '../support/test-server';
import { forceRace } from '../support/force-race';

const POOL_SIZE = 6;

const { context, callAs } = await startTestServer({ DATABASE_POOL_SIZE: String(POOL_SIZE) });
const seller = await createSeller(context);

const createLockQuery = (table, column, values) => ({
  text: `select from ${table} where ${column} = any($1) for update`,
  values: [values],
});
const listStatuses = (responses) => responses.map(({ status }) => status).sort();

/** Fills the cart, and returns a function that checks it out. */
async function prepareCheckout(buyer, products, paymentMode = 'online') {
  const body = {
    addressId: buyer.addressId,
    paymentMode,
    ...getCartExpectation(await fillCart(context, buyer, products)),
  };
  return () => callAs(buyer).post('/orders', body, { 'idempotency-key': randomUUID() });
}

/** An order at its deadline, whose capture the expiry job does not learn from the gateway. */
async function preparePaymentRace() {
  const buyer = await createBuyer(context);
  const product = await createProduct(context, seller, { stock: 1 });
  const { id } = await createUnpaidOrder(context, buyer, [product]);
  const capture = context.payments.settlePayment((await startPayment(context, buyer, id)).paymentId, 'success');
  vi.spyOn(context.payments, 'getPayment').mockResolvedValue(null);
  context.clock.advance(PAYMENT_TIMEOUT_MS);

  return {
    lockQuery: createLockQuery('orders', 'id', [id]),
    recordCapture: () => recordPaymentResult(context, capture, 'query'),
    expireOrder: () => expireOrders(context),
    async getOutcome() {
      const { status, refunds } = await getOrder(context, buyer, id);
      return { status, refundCount: refunds.length, stock: await getStock(context, product) };
    },
  };
}

test('an expiry that waits behind a capture leaves the order paid', async () => {
  const { lockQuery, recordCapture, expireOrder, getOutcome } = await preparePaymentRace();

  await forceRace(context, { lockQuery, contenders: [recordCapture, expireOrder] });

  expect(await getOutcome()).toEqual({ status: 'placed', refundCount: 0, stock: 0 });
});

test('a capture that waits behind an expiry is refunded', async () => {
  const { lockQuery, recordCapture, expireOrder, getOutcome } = await preparePaymentRace();

  await forceRace(context, { lockQuery, contenders: [expireOrder, recordCapture] });

  expect(await getOutcome()).toEqual({ status: 'cancelled', refundCount: 1, stock: 1 });
});

test('carts with the last units in opposite order give one order and one refusal, not a deadlock', async () => {
  const products = [
    await createProduct(context, seller, { stock: 1 }),
    await createProduct(context, seller, { stock: 1 }),
  ];
  const contenders = [
    await prepareCheckout(await createBuyer(context), products),
    await prepareCheckout(await createBuyer(context), products.toReversed()),
  ];

  const responses = await forceRace(context, {
    lockQuery: createLockQuery(
      'products',
      'id',
      products.map(({ id }) => id),
    ),
    contenders,
  });

  expect(listStatuses(responses)).toEqual([201, 409]);
});

test.each([
  ['a new price', `price_tiers = '[{"minQty": 1, "unitPaise": 52000}]'`],
  ['a withdrawal', 'active = false'],
])('a checkout that waits behind %s asks the buyer to confirm', async (_change, assignment) => {
  const product = await createProduct(context, seller);
  const contenders = [await prepareCheckout(await createBuyer(context), [product])];

  const [{ body }] = await forceRace(context, {
    lockQuery: { text: `update products set ${assignment} where id = $1`, values: [product.id] },
    contenders,
  });

  expect(body.error.code).toBe('price_changed');
});

test("two colleagues' credit checkouts cannot share the same headroom", async () => {
  const buyer = await createBuyer(context);
  await approveCredit(context, buyer, 100_000);
  const contenders = [
    await prepareCheckout(buyer, [await createProduct(context, seller)], 'credit'),
    await prepareCheckout(await createColleague(context, buyer), [await createProduct(context, seller)], 'credit'),
  ];

  const responses = await forceRace(context, {
    lockQuery: createLockQuery('credit_accounts', 'company_id', [buyer.companyId]),
    contenders,
  });

  expect(listStatuses(responses)).toEqual([201, 409]);
});

test('checkouts complete when they outnumber the connections and hold them all', async () => {
  const product = await createProduct(context, seller);
  const contenders = [];
  for (let index = 0; index < 4 * POOL_SIZE; index += 1) {
    const buyer = await createBuyer(context);
    await approveCredit(context, buyer);
    contenders.push(await prepareCheckout(buyer, [product], 'credit'));
  }

  const responses = await forceRace(context, {
    lockQuery: createLockQuery('products', 'id', [product.id]),
    contenders,
    blockedCount: POOL_SIZE,
  });

  expect(listStatuses(responses)).toEqual(contenders.map(() => 201));
});

test('20 parallel wrong codes consume exactly 5 tries', async () => {
  const phone = createPhone();
  await callAs().post('/auth/otp/request', { phone });
  const code = context.sms.findLatestCode(phone).code === '000000' ? '000001' : '000000';
  const contenders = Array.from({ length: 20 }, () => () => callAs().post('/auth/otp/verify', { phone, code }));

  const responses = await forceRace(context, {
    lockQuery: 'select from otp_challenges for update',
    contenders,
    blockedCount: POOL_SIZE,
  });

  // The fifth wrong try answers with the lockout.
  expect(responses.flatMap(({ body }) => body.error.details.remainingTryCount ?? []).sort()).toEqual([1, 2, 3, 4]);
});
