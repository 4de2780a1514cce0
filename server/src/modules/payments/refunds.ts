import { formatOrderReference } from '@dhuri/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, runInTransaction, type Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { refunds, type RefundReason } from '../../db/schema/payments';
import { enqueueJob, type Job } from '../../jobs/job';
import { notify } from '../notifications/notify';

type RefundStatus = (typeof refunds.$inferSelect)['status'];

interface RefundInput {
  orderId: string;
  subOrderId: string | null;
  /** Null records a refund that the operator owes. */
  paymentId: string | null;
  amountPaise: number;
  reason: RefundReason;
  createdAt: Date;
}

/** Returns false, and tells nobody, when the refund's status is not one of `fromStatuses`. */
export async function markRefundPaid(
  tx: Transaction,
  { refundId, fromStatuses, now }: { refundId: string; fromStatuses: RefundStatus[]; now: Date },
): Promise<boolean> {
  const [refund] = await tx
    .update(refunds)
    .set({ status: 'paid', paidAt: now })
    .from(orders)
    .where(and(eq(refunds.id, refundId), inArray(refunds.status, fromStatuses), eq(orders.id, refunds.orderId)))
    .returning({
      amountPaise: refunds.amountPaise,
      orderId: orders.id,
      orderNumber: orders.number,
      companyId: orders.buyerCompanyId,
    });
  if (!refund) return false;

  await notify(tx, now, [
    {
      to: { companyId: refund.companyId },
      notification: {
        type: 'refund.paid',
        target: { kind: 'order', id: refund.orderId },
        reference: formatOrderReference(refund.orderNumber),
        amountPaise: refund.amountPaise,
      },
    },
  ]);
  return true;
}

/** The gateway pays each `refundId` once, so a call whose response was lost is safe to repeat. */
export const payRefundJob: Job<{ refundId: string }> = {
  name: 'pay_refund',
  maxAttempts: 10,
  async run({ db, clock, payments }, { refundId }, { isLastAttempt }) {
    const isPendingRefund = and(eq(refunds.id, refundId), eq(refunds.status, 'pending'));
    const [refund] = await db.select().from(refunds).where(isPendingRefund);
    if (!refund?.paymentId) return;

    try {
      await payments.refund({ refundId, paymentId: refund.paymentId, amountPaise: refund.amountPaise });
    } catch (error) {
      if (isLastAttempt) await db.update(refunds).set({ status: 'failed' }).where(isPendingRefund);
      throw error;
    }
    await runInTransaction(db, (tx) => markRefundPaid(tx, { refundId, fromStatuses: ['pending'], now: clock.now() }));
  },
};

export async function createRefund(tx: Transaction, input: RefundInput): Promise<void> {
  if (input.amountPaise === 0) return;

  const status = input.paymentId ? 'pending' : 'owed';
  const rows = await tx
    .insert(refunds)
    .values({ ...input, status })
    .returning({ refundId: refunds.id });
  if (status === 'pending') await enqueueJob(tx, payRefundJob, getOnlyRow(rows));
}
