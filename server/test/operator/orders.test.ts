import { DAY_MS } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { refunds } from '../../src/db/schema/payments';
import { createBuyer, createSeller } from '../support/companies';
import { advanceToStatus, createSale } from '../support/fulfilment';
import { createOperator } from '../support/operator';
import { createCreditOrder, createPaidOrder, getCreditUsedPaise } from '../support/orders';
import { createProduct, getStock } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs, runJobs } = await startTestServer();
const operator = createOperator(context);

let buyer, seller, product;
beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  product = await createProduct(context, seller);
});

async function deliverOrder(order) {
  await advanceToStatus(context, seller, order.subOrders[0].id, 'delivered');
  return order;
}

async function openClaim() {
  const order = await deliverOrder(await createPaidOrder(context, buyer, [product]));
  const input = { reason: 'damaged', description: 'The shank is bent' };
  const path = `/sub-orders/${order.subOrders[0].id}/claims`;
  return (await callAs(buyer).post(path, input, { 'idempotency-key': crypto.randomUUID() })).body;
}

const cancelSubOrder = (order, ...options) =>
  operator.runJson('sub-orders', 'cancel', order.reference, '--reason', 'No response', ...options);

describe('credit', () => {
  test('keeps the terms when the limit changes', async () => {
    await operator.run('credit', 'set-limit', buyer.gstin, '10,000', '--days', '45');
    await operator.run('credit', 'set-limit', buyer.gstin, '1,50,000');

    expect((await operator.runJson('credit', 'show', buyer.gstin)).account).toMatchObject({
      limitPaise: 15_000_000,
      creditDays: 45,
    });
  });

  test('requires the terms on approval', async () => {
    expect((await operator.runJson('credit', 'set-limit', buyer.gstin, '10000')).error.message).toContain('--days');
  });

  test('records a bank transfer once when the command is run twice', async () => {
    await createCreditOrder(context, buyer, [product]);
    const repay = () => operator.run('credit', 'repay', buyer.gstin, '90', '--reference', 'UTR 1');

    await Promise.all([repay(), repay()]);

    expect(await getCreditUsedPaise(context, buyer)).toBe(50_000);
  });

  test('refuses a bank reference that differs only in case and separators', async () => {
    await createCreditOrder(context, buyer, [product]);
    await operator.run('credit', 'repay', buyer.gstin, '90', '--reference', 'N010 27-5521');

    const { error } = await operator.runJson('credit', 'repay', buyer.gstin, '90', '--reference', 'n010275521');

    expect(error.code).toBe('duplicate_repayment');
  });

  test('lists an overdue amount', async () => {
    const order = await deliverOrder(await createCreditOrder(context, buyer, [product]));
    context.clock.advance(31 * DAY_MS);

    expect((await operator.run('credit', 'overdue')).stdout).toMatch(
      new RegExp(`${order.reference} .* 2027-02-09 +₹590.00`),
    );
  });
});

describe('orders', () => {
  test("lists one buyer's orders", async () => {
    const order = await createPaidOrder(context, buyer, [product]);
    await createPaidOrder(context, await createBuyer(context), [product]);

    expect(await operator.runJson('orders', 'list', '--buyer', buyer.gstin)).toMatchObject([
      { reference: order.reference },
    ]);
  });

  test('shows the lines of an order', async () => {
    const order = await createPaidOrder(context, buyer, [{ product, qty: 3 }]);

    expect((await operator.run('orders', 'show', order.reference)).stdout).toMatch(
      /Carbide End Mill 6 mm +82077010 +3 +₹500.00 +18/,
    );
  });

  test('asks which sub-order to cancel when there are two', async () => {
    const order = await createPaidOrder(context, buyer, [
      product,
      await createProduct(context, await createSeller(context)),
    ]);

    expect((await cancelSubOrder(order)).error.message).toContain(seller.gstin);
  });

  test("cancels only the named seller's sub-order", async () => {
    const otherProduct = await createProduct(context, await createSeller(context));
    const order = await createPaidOrder(context, buyer, [product, otherProduct]);

    await cancelSubOrder(order, '--seller', seller.gstin);

    expect([await getStock(context, product), await getStock(context, otherProduct)]).toEqual([100, 99]);
  });

  test('marks the shipment of a seller that lost its verification delivered', async () => {
    const { order, readOrder } = await createSale(context, 'shipped', { buyer, seller });
    await operator.run('sellers', 'reject', seller.gstin, '--reason', 'The GST registration is cancelled');

    await operator.run('sub-orders', 'deliver', order.reference);

    expect((await readOrder()).status).toBe('completed');
  });

  test('refuses to mark a sub-order delivered before it has shipped', async () => {
    const { order } = await createSale(context, 'accepted', { buyer, seller });

    expect((await operator.runJson('sub-orders', 'deliver', order.reference)).error.code).toBe('invalid_transition');
  });
});

describe('claims', () => {
  test('lists an open claim', async () => {
    const claim = await openClaim();

    expect((await operator.run('claims', 'list')).stdout).toContain(claim.reference);
  });

  test("shows the buyer's description", async () => {
    expect((await operator.run('claims', 'show', (await openClaim()).reference)).stdout).toContain(
      '> The shank is bent',
    );
  });

  test('rejects a claim with an explanation', async () => {
    const claim = await openClaim();

    await operator.run('claims', 'reject', claim.reference, '--outcome', 'It was used');

    expect((await callAs(buyer).get(`/claims/${claim.id}`)).body).toMatchObject({
      status: 'rejected',
      outcome: 'It was used',
    });
  });

  test("takes a claim's refund off the seller's statement", async () => {
    await operator.run('claims', 'resolve', (await openClaim()).reference, '--outcome', 'Refunded', '--refund', '90');

    const period = ['--from', '2027-01-10', '--to', '2027-01-10'];
    expect(await operator.runJson('sellers', 'statement', ...period, '--seller', seller.gstin)).toMatchObject([
      { deliveredPaise: 59_000, refundedPaise: 9000, owedPaise: 50_000 },
    ]);
  });
});

describe('refunds', () => {
  async function createFailedRefund() {
    const order = await createPaidOrder(context, buyer, [product]);
    await cancelSubOrder(order);
    await context.db.update(refunds).set({ status: 'failed' }).where(eq(refunds.orderId, order.id));
    await runJobs();
    return (await operator.runJson('refunds', 'list')).find((refund) => refund.orderReference === order.reference);
  }

  test('sends a failed refund to the gateway again', async () => {
    const refund = await createFailedRefund();

    await operator.run('refunds', 'retry', refund.id);
    await runJobs();

    expect(context.payments.refunds.get(refund.id)).toMatchObject({ amountPaise: 59_000 });
  });

  test('no longer lists a refund that was paid by bank transfer', async () => {
    const refund = await createFailedRefund();

    await operator.run('refunds', 'mark-paid', refund.id);

    expect((await operator.run('refunds', 'list')).stdout).not.toContain(refund.id);
  });
});
