import { addMilliseconds, MINUTE_MS } from '@dhuri/domain';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { orders, type OrderRow } from '../../db/schema/orders';
import { cancelUnpaidOrder } from './cancel-unpaid-order';
import { lockOrder } from './lock-order';
import { isPastPaymentDeadline, queryPaymentResults } from './record-payment-result';

/** How long past its deadline an order keeps its stock while the gateway cannot say whether it was paid. */
const GATEWAY_OUTAGE_GRACE_MS = 30 * MINUTE_MS;

/** Records what the gateway knows of the order's payments, then cancels the order if it is unpaid past its deadline. */
export async function reconcileOrder(context: Context, order: Pick<OrderRow, 'id' | 'paymentDeadline'>): Promise<void> {
  const hasGatewayAnswered = await queryPaymentResults(context, order.id);
  const now = context.clock.now();
  if (!isPastPaymentDeadline(order, hasGatewayAnswered ? now : addMilliseconds(now, -GATEWAY_OUTAGE_GRACE_MS))) return;

  await runInTransaction(context.db, async (tx) =>
    cancelUnpaidOrder(tx, await lockOrder(tx, order.id), { reason: 'expired', now }),
  );
}

export async function expireOrders(context: Context): Promise<void> {
  const overdueOrders = await context.db
    .select({ id: orders.id, paymentDeadline: orders.paymentDeadline })
    .from(orders)
    .where(and(eq(orders.status, 'payment_pending'), lte(orders.paymentDeadline, context.clock.now())))
    .orderBy(orders.paymentDeadline);
  for (const order of overdueOrders) await reconcileOrder(context, order);
}
