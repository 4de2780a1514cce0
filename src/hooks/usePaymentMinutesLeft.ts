import { MINUTE_MS, PAYMENT_TIMEOUT_MS } from '@dhuri/domain';

import { useCountdown } from './useCountdown';
import type { OrderSummary } from './useOrders';

/** Returns the minutes left to pay, rounded up; 0 when the order does not await payment or its deadline has passed. */
export function usePaymentMinutesLeft(order: Pick<OrderSummary, 'status' | 'paymentDeadline'>): number {
  const deadlineMs =
    order.status === 'payment_pending' && order.paymentDeadline ? Date.parse(order.paymentDeadline) : 0;
  // The phone's clock can be behind the server's.
  return Math.ceil(Math.min(useCountdown(deadlineMs) * 1000, PAYMENT_TIMEOUT_MS) / MINUTE_MS);
}
