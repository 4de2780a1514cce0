import { and, eq, sum } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/database';
import { creditEntries } from '../../db/schema/credit';
import { refunds } from '../../db/schema/payments';
import { AppError } from '../../errors';
import { releaseCredit } from '../credit/ledger';
import { getAppliedPaymentId } from '../payments/payment-attempts';
import { createRefund } from '../payments/refunds';
import type { LockedSubOrder } from './lock-order';

/** Returns what has gone back to the buyer for the sub-order: refunds in any status, and released credit. */
export async function getReturnedPaise(db: Queryable, subOrderId: string): Promise<number> {
  const refundRows = await db
    .select({ paise: sum(refunds.amountPaise) })
    .from(refunds)
    .where(eq(refunds.subOrderId, subOrderId));
  const releaseRows = await db
    .select({ paise: sum(creditEntries.amountPaise) })
    .from(creditEntries)
    .where(and(eq(creditEntries.subOrderId, subOrderId), eq(creditEntries.kind, 'release')));
  return Number(getOnlyRow(refundRows).paise) + Number(getOnlyRow(releaseRows).paise);
}

/** Credit that was already repaid becomes a refund owed. This locks the credit account, so release stock first. */
export async function refundOrReleaseCredit(
  tx: Transaction,
  { order, subOrder }: LockedSubOrder,
  { amountPaise, reason, at }: { amountPaise: number; reason: 'rejected' | 'cancelled' | 'claim'; at: Date },
): Promise<void> {
  const refundablePaise = subOrder.totalPaise - (await getReturnedPaise(tx, subOrder.id));
  if (amountPaise > refundablePaise) {
    const message = `amountPaise ${amountPaise} exceeds the ${refundablePaise} that remains of the sub-order's total`;
    throw new AppError(422, 'refund_exceeds_total', message, { refundablePaise });
  }

  const refund = { orderId: order.id, subOrderId: subOrder.id, reason, createdAt: at };
  if (order.paymentMode === 'online') {
    await createRefund(tx, { ...refund, amountPaise, paymentId: await getAppliedPaymentId(tx, order.id) });
    return;
  }
  const release = { companyId: order.buyerCompanyId, subOrderId: subOrder.id, amountPaise, at };
  const releasedPaise = await releaseCredit(tx, release);
  await createRefund(tx, { ...refund, amountPaise: amountPaise - releasedPaise, paymentId: null });
}
