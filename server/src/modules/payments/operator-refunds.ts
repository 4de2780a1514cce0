import { formatOrderReference } from '@dhuri/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { refunds } from '../../db/schema/payments';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs/job';
import { markRefundPaid, payRefundJob } from './refunds';
import { REFUND_COLUMNS } from './schemas';

interface UnpaidRefund extends Pick<typeof refunds.$inferSelect, keyof typeof REFUND_COLUMNS> {
  orderReference: string;
  buyerName: string;
}

/** Lists the refunds that need the operator, oldest first: those that the gateway kept failing, and those owed. */
export async function listUnpaidRefunds({ db }: Context): Promise<UnpaidRefund[]> {
  const rows = await db
    .select({ ...REFUND_COLUMNS, orderNumber: orders.number, buyer: orders.buyer })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(inArray(refunds.status, ['failed', 'owed']))
    .orderBy(refunds.number);
  return rows.map(({ orderNumber, buyer, ...refund }) => ({
    ...refund,
    orderReference: formatOrderReference(orderNumber),
    buyerName: buyer.legalName,
  }));
}

export async function retryRefund(tx: Transaction, refundId: string): Promise<void> {
  const { rowCount } = await tx
    .update(refunds)
    .set({ status: 'pending' })
    .where(and(eq(refunds.id, refundId), eq(refunds.status, 'failed')));
  if (rowCount === 0) throw new AppError(409, 'refund_not_failed', `No refund with id ${refundId} has status failed`);
  await enqueueJob(tx, payRefundJob, { refundId });
}

/** Records that the operator paid the refund by bank transfer. */
export async function recordRefundTransfer({ clock }: Context, tx: Transaction, refundId: string): Promise<void> {
  if (!(await markRefundPaid(tx, { refundId, fromStatuses: ['failed', 'owed'], now: clock.now() }))) {
    throw new AppError(409, 'refund_not_owed', `No refund with id ${refundId} has status failed or owed`);
  }
}
