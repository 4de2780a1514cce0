import { beforeEach, expect, test, vi } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { rejectSubOrder } from '../../src/modules/fulfilment/end-sub-order';
import { listUnpaidRefunds, recordRefundTransfer, retryRefund } from '../../src/modules/payments/operator-refunds';
import { payRefundJob } from '../../src/modules/payments/refunds';
import { createBuyer, createSeller } from '../support/companies';
import { createPaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { startTestServer } from '../support/test-server';

const { context, callAs, runJobs, retryFailedJobs } = await startTestServer();
let buyer, order;

beforeEach(async () => {
  context.payments.refunds.clear();
  buyer = await createBuyer(context);
  const seller = await createSeller(context);
  order = await createPaidOrder(context, buyer, [await createProduct(context, seller)]);
  await rejectSubOrder(context, seller, { subOrderId: order.subOrders[0].id, reason: 'Out of stock' });
});

const readRefund = async () => (await callAs(buyer).get(`/orders/${order.id}`)).body.subOrders[0].refunds[0];

async function exhaustRefundAttempts() {
  const refundSpy = vi.spyOn(context.payments, 'refund').mockRejectedValue(new Error('Gateway error'));
  for (let attempt = 0; attempt < payRefundJob.maxAttempts; attempt += 1) await retryFailedJobs();
  refundSpy.mockRestore();
  return readRefund();
}

test('a refund whose gateway call times out is retried and paid once', async () => {
  const { refund } = context.payments;
  vi.spyOn(context.payments, 'refund').mockImplementationOnce(async (request) => {
    await refund(request);
    throw new Error('Timeout');
  });
  await runJobs();
  expect((await readRefund()).status).toBe('pending');

  await retryFailedJobs();

  expect((await readRefund()).status).toBe('paid');
  expect([...context.payments.refunds.values()]).toMatchObject([{ amountPaise: 59_000 }]);
});

test('the buyer is notified of a paid refund', async () => {
  await runJobs();

  const { items } = (await callAs(buyer).get('/notifications')).body;

  expect(items.filter((item) => item.type === 'refund.paid')).toHaveLength(1);
});

test('a refund that keeps failing is listed for the operator', async () => {
  const { id } = await exhaustRefundAttempts();

  expect(await listUnpaidRefunds(context)).toContainEqual(
    expect.objectContaining({ id, status: 'failed', orderReference: order.reference }),
  );
});

test('the operator retries a failed refund', async () => {
  const { id } = await exhaustRefundAttempts();

  await runInTransaction(context.db, (tx) => retryRefund(tx, id));
  await runJobs();

  expect((await readRefund()).status).toBe('paid');
});

test('a refund that the gateway is still paying cannot also be recorded as a bank transfer', async () => {
  const { id } = await readRefund();

  await expect(runInTransaction(context.db, (tx) => recordRefundTransfer(context, tx, id))).rejects.toMatchObject({
    code: 'refund_not_owed',
  });
});
