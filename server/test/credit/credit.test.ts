import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dhuri/domain';
import { beforeEach, expect, test } from 'vitest';
import { issueSampleInvoice } from '../../dev/simulator/sample-invoice';
import { runInTransaction } from '../../src/db/database';
import { listOverdueDues } from '../../src/modules/credit/dues';
import { recordRepayment } from '../../src/modules/credit/record-repayment';
import { acceptSubOrder, deliverSubOrder, shipSubOrder } from '../../src/modules/fulfilment/advance-sub-order';
import { rejectSubOrder } from '../../src/modules/fulfilment/end-sub-order';
import { createBuyer, createColleague, createSeller } from '../support/companies';
import { forceRace } from '../support/force-race';
import { approveCredit, createCheckoutBody, createCreditOrder, fillCart, getCreditUsedPaise } from '../support/orders';
import { createProduct, getStock } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
const ORDER_PAISE = 59_000;
let buyer, seller, product;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  product = await createProduct(context, seller);
});

async function prepareCreditCheckout(user = buyer, line = product) {
  await fillCart(context, user, [line]);
  const body = await createCheckoutBody(context, user, { paymentMode: 'credit' });
  return () => callAs(user).post('/orders', body, { 'idempotency-key': randomUUID() });
}

const checkOutOnCredit = async () => (await prepareCreditCheckout())();
const createCreditSubOrder = async () => (await createCreditOrder(context, buyer, [product])).subOrders[0].id;
const readCredit = async () => (await callAs(buyer).get('/credit')).body;
const repay = (amountPaise) =>
  runInTransaction(context.db, (tx) => recordRepayment(context, tx, { companyId: buyer.companyId, amountPaise }));

async function shipAndDeliver(subOrderId) {
  await shipSubOrder(context, seller, { subOrderId, courier: 'Road freight', awb: '1' });
  await deliverSubOrder(context, seller, subOrderId);
}

async function createDeliveredSubOrder() {
  const subOrderId = await createCreditSubOrder();
  await acceptSubOrder(context, seller, subOrderId);
  await shipAndDeliver(subOrderId);
  return subOrderId;
}

test('a company without approved credit has no account', async () => {
  expect(await readCredit()).toEqual({ account: null, dues: [] });
});

test('a company without approved credit cannot order on credit', async () => {
  expect((await checkOutOnCredit()).body.error.code).toBe('credit_not_approved');
});

test('an order that equals the headroom is placed at once', async () => {
  await approveCredit(context, buyer, ORDER_PAISE);

  expect((await checkOutOnCredit()).body).toMatchObject({ status: 'placed', paymentDeadline: null });
  expect((await readCredit()).account).toMatchObject({ usedPaise: ORDER_PAISE, availablePaise: 0 });
});

test('an order one paisa above the headroom is refused, and takes no stock', async () => {
  await approveCredit(context, buyer, ORDER_PAISE - 1);

  const { error } = (await checkOutOnCredit()).body;

  expect(error).toMatchObject({ code: 'credit_limit_exceeded', details: { availablePaise: ORDER_PAISE - 1 } });
  expect(await getStock(context, product)).toBe(100);
});

test('two concurrent credit checkouts cannot exceed the limit', async () => {
  await approveCredit(context, buyer, 100_000);
  const checkouts = [
    await prepareCreditCheckout(),
    await prepareCreditCheckout(await createColleague(context, buyer), await createProduct(context, seller)),
  ];

  const responses = await forceRace(context, {
    lockQuery: `select from credit_accounts where company_id = '${buyer.companyId}' for update`,
    contenders: checkouts,
  });

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  expect(await getCreditUsedPaise(context, buyer)).toBe(ORDER_PAISE);
});

test('a sub-order has no due date before its invoice or delivery', async () => {
  await createCreditSubOrder();

  expect((await readCredit()).dues).toMatchObject([{ outstandingPaise: ORDER_PAISE, dueDate: null, isOverdue: false }]);
});

test('without an invoice, the credit days count from the IST date of delivery', async () => {
  context.clock.set('2027-01-10T19:00:00Z');
  await createDeliveredSubOrder();

  expect((await readCredit()).dues).toMatchObject([{ dueDate: '2027-02-10' }]);
});

test('with an invoice, the credit days count from its date', async () => {
  const subOrderId = await createCreditSubOrder();
  await acceptSubOrder(context, seller, subOrderId);
  await issueSampleInvoice(context, seller, subOrderId);
  context.clock.advance(5 * DAY_MS);
  await shipAndDeliver(subOrderId);

  expect((await readCredit()).dues).toMatchObject([{ dueDate: '2027-02-09' }]);
});

test.each([
  [30, 0],
  [31, ORDER_PAISE],
])('%i days after delivery, %i paise are overdue', async (dayCount, overduePaise) => {
  await createDeliveredSubOrder();

  context.clock.advance(dayCount * DAY_MS);

  expect((await readCredit()).account.overduePaise).toBe(overduePaise);
});

test('the operator lists overdue amounts', async () => {
  const subOrderId = await createDeliveredSubOrder();

  context.clock.advance(31 * DAY_MS);

  expect(await listOverdueDues(context)).toContainEqual(expect.objectContaining({ subOrderId }));
});

test('a repayment settles the earliest due first', async () => {
  const undeliveredId = await createCreditSubOrder();
  await createDeliveredSubOrder();

  await repay(ORDER_PAISE + 9000);

  expect((await readCredit()).dues).toMatchObject([{ subOrderId: undeliveredId, outstandingPaise: 50_000 }]);
});

test('a repayment above the credit used is refused', async () => {
  await createCreditSubOrder();

  await expect(repay(ORDER_PAISE + 1)).rejects.toMatchObject({ code: 'invalid_repayment' });
});

test('releasing an amount that was already repaid records a refund owed', async () => {
  const order = await createCreditOrder(context, buyer, [product]);
  await repay(20_000);

  await rejectSubOrder(context, seller, { subOrderId: order.subOrders[0].id, reason: 'Out of stock' });

  expect(await getCreditUsedPaise(context, buyer)).toBe(0);
  expect((await callAs(buyer).get(`/orders/${order.id}`)).body.subOrders).toMatchObject([
    { creditReleasedPaise: 39_000, refunds: [{ amountPaise: 20_000, status: 'owed' }] },
  ]);
});

test('the statement lists entries newest first, each with its balance', async () => {
  const order = await createCreditOrder(context, buyer, [product]);
  await repay(9000);

  expect((await callAs(buyer).get('/credit/entries')).body.items).toMatchObject([
    { kind: 'repayment', amountPaise: 9000, balancePaise: 50_000, reference: null },
    { kind: 'reservation', amountPaise: ORDER_PAISE, balancePaise: ORDER_PAISE, reference: order.reference },
  ]);
});

test('a limit below the credit used leaves nothing available', async () => {
  await createCreditSubOrder();

  await approveCredit(context, buyer, 1000);

  expect((await readCredit()).account).toMatchObject({ usedPaise: ORDER_PAISE, availablePaise: 0 });
});

test('a second company with the same GSTIN cannot get credit', async () => {
  await approveCredit(context, buyer);
  const duplicate = await createBuyer(context, { gstin: buyer.gstin });

  await expect(approveCredit(context, duplicate)).rejects.toMatchObject({ code: 'duplicate_credit_account' });
});

test('a second company with the same GSTIN cannot get credit while the first has dues', async () => {
  await createCreditOrder(context, buyer, [product]);
  await approveCredit(context, buyer, 0);
  const duplicate = await createBuyer(context, { gstin: buyer.gstin });

  await expect(approveCredit(context, duplicate)).rejects.toMatchObject({ code: 'duplicate_credit_account' });
});

test('a GSTIN can have a new credit account once the closed one is repaid', async () => {
  await createCreditOrder(context, buyer, [product]);
  await approveCredit(context, buyer, 0);
  await repay(ORDER_PAISE);
  const successor = await createBuyer(context, { gstin: buyer.gstin });

  await approveCredit(context, successor);

  expect(await getCreditUsedPaise(context, successor)).toBe(0);
});
