import { Readable } from 'node:stream';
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
/** During an outage each query lasts a full timeout, so a sequence of them would occupy the job worker for minutes. */
const GATEWAY_QUERY_CONCURRENCY = 25;

type PayableOrder = Pick<OrderRow, 'id' | 'paymentDeadline'>;

async function expireIfOverdue(context: Context, order: PayableOrder, hasGatewayAnswered: boolean): Promise<void> {
  const now = context.clock.now();
  if (!isPastPaymentDeadline(order, hasGatewayAnswered ? now : addMilliseconds(now, -GATEWAY_OUTAGE_GRACE_MS))) return;

  await runInTransaction(context.db, async (tx) =>
    cancelUnpaidOrder(tx, await lockOrder(tx, order.id), { reason: 'expired', now }),
  );
}

/** Records what the gateway knows of the order's payments, then cancels the order if it is unpaid past its deadline. */
export async function reconcileOrder(context: Context, order: PayableOrder): Promise<void> {
  await expireIfOverdue(context, order, await queryPaymentResults(context, order.id));
}

export async function expireOrders(context: Context): Promise<void> {
  const overdueOrders = await context.db
    .select({ id: orders.id, paymentDeadline: orders.paymentDeadline })
    .from(orders)
    .where(and(eq(orders.status, 'payment_pending'), lte(orders.paymentDeadline, context.clock.now())))
    .orderBy(orders.paymentDeadline);

  const queriedOrders = Readable.from(overdueOrders).map(
    async (order: PayableOrder) => ({ order, hasGatewayAnswered: await queryPaymentResults(context, order.id) }),
    { concurrency: GATEWAY_QUERY_CONCURRENCY },
  );
  // Cancellations run in sequence, because each can hold a connection while it waits for product locks.
  for await (const { order, hasGatewayAnswered } of queriedOrders)
    await expireIfOverdue(context, order, hasGatewayAnswered);
}
