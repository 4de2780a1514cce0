import { formatOrderReference } from '@dhuri/domain';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { AppError } from '../../errors';
import { createPaymentAttempt } from '../payments/payment-attempts';
import { assertOrderUnpaid } from './cancel-unpaid-order';
import type { PaymentAttempt } from './checkout-schemas';
import { lockOrder } from './lock-order';
import { isPastPaymentDeadline, queryPaymentResults } from './record-payment-result';
import { requireBuyerOrder } from './require-buyer-order';

/** Starts the first attempt or a retry. Every attempt has the order's amount and deadline. */
export async function startPayment(
  context: Context,
  buyer: Buyer,
  orderId: string,
  request?: IdempotentRequest,
): Promise<PaymentAttempt> {
  await requireBuyerOrder(context.db, buyer, orderId);
  // An earlier attempt may have succeeded without its webhook, and the buyer must not pay twice.
  await queryPaymentResults(context, orderId);

  const { deadline, ...attempt } = await runIdempotently(context, request, async (tx) => {
    const order = await lockOrder(tx, orderId);
    const now = context.clock.now();
    assertOrderUnpaid(order);
    if (order.status === 'cancelled' || !order.paymentDeadline || isPastPaymentDeadline(order, now)) {
      throw new AppError(409, 'order_not_payable', 'The order is cancelled or past its paymentDeadline');
    }
    return {
      paymentId: await createPaymentAttempt(tx, orderId, now),
      orderReference: formatOrderReference(order.number),
      amountPaise: order.totalPaise,
      deadline: order.paymentDeadline.toISOString(),
    };
  });

  try {
    const { paymentUrl } = await context.payments.createPayment({ ...attempt, expiresAt: new Date(deadline) });
    return { paymentId: attempt.paymentId, paymentUrl };
  } catch (error) {
    context.logger.warn({ error, orderId }, 'Payment creation failed');
    throw new AppError(502, 'payment_gateway_unavailable', 'The payment gateway did not create the payment');
  }
}
