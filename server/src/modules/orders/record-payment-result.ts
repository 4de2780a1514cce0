import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery, runInTransaction } from '../../db/database';
import { orders, type OrderRow } from '../../db/schema/orders';
import { payments, type RefundReason } from '../../db/schema/payments';
import { requireFound } from '../../errors';
import type { PaymentResult } from '../../gateways/payment-gateway';
import { listUncapturedPaymentIds, savePaymentResult } from '../payments/payment-attempts';
import { createRefund } from '../payments/refunds';
import { confirmOrder } from './confirm-order';

/**
 * A webhook reports a capture as it happens, so one past the deadline is late. A query finds a capture whose
 * webhook was lost, so that capture counts for as long as the order has not been cancelled.
 */
type ResultSource = 'webhook' | 'query';

const getLockPaymentOrderQuery = definePreparedQuery((db) =>
  db
    .select({ order: orders })
    .from(orders)
    .innerJoin(payments, eq(payments.orderId, orders.id))
    .where(eq(payments.id, sql.placeholder('paymentId')))
    .for('no key update', { of: orders })
    .prepare('lock_payment_order'),
);

export function isPastPaymentDeadline({ paymentDeadline }: Pick<OrderRow, 'paymentDeadline'>, now: Date): boolean {
  return paymentDeadline !== null && now >= paymentDeadline;
}

/** Returns null when the capture pays the order. */
function getRefundReason(order: OrderRow, capturedPaise: number, isLate: boolean): RefundReason | null {
  if (order.confirmedAt !== null) return 'duplicate_payment';
  if (order.status !== 'payment_pending' || isLate) return 'late_payment';
  return capturedPaise === order.totalPaise ? null : 'wrong_amount';
}

/** Safe to repeat, and to call with results in any order. */
export async function recordPaymentResult(
  context: Context,
  result: PaymentResult,
  source: ResultSource,
): Promise<void> {
  if (result.status === 'pending') return;

  await runInTransaction(context.db, async (tx) => {
    const [row] = await getLockPaymentOrderQuery(tx).execute({ paymentId: result.paymentId });
    const { order } = requireFound(row, 'Payment');
    if (result.status !== 'captured') {
      await savePaymentResult(tx, result, false);
      return;
    }

    const now = context.clock.now();
    const { paymentId, amountPaise, paymentRef } = result;
    const reason = getRefundReason(order, amountPaise, source === 'webhook' && isPastPaymentDeadline(order, now));
    const isNewCapture = await savePaymentResult(tx, result, reason === null);
    if (!isNewCapture) return;

    if (reason === null) await confirmOrder(tx, order, { now, paymentRef });
    else
      await createRefund(tx, { orderId: order.id, subOrderId: null, paymentId, amountPaise, reason, createdAt: now });
  });
}

/** Asks the gateway about the order's open attempts and records the answers. Returns false if it could not be reached. */
export async function queryPaymentResults(context: Context, orderId: string): Promise<boolean> {
  const paymentIds = await listUncapturedPaymentIds(context.db, orderId);
  const answers = await Promise.allSettled(paymentIds.map((paymentId) => context.payments.getPayment(paymentId)));
  for (const answer of answers) {
    if (answer.status === 'rejected') context.logger.warn({ error: answer.reason, orderId }, 'Payment query failed');
    else if (answer.value) await recordPaymentResult(context, answer.value, 'query');
  }
  return answers.every((answer) => answer.status === 'fulfilled');
}
