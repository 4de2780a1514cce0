import { formatOrderReference, hasSubOrderShipped, isSubOrderActive, type SubOrderStatus } from '@dhuri/domain';
import { orders, type OrderRow } from '../../db/schema/orders';
import type { Order, OrderSummary } from './order-schemas';

/** The columns behind the fields that the order list and the order detail share. */
export const COMMON_ORDER_COLUMNS = {
  id: orders.id,
  number: orders.number,
  status: orders.status,
  cancellationReason: orders.cancellationReason,
  paymentMode: orders.paymentMode,
  paymentDeadline: orders.paymentDeadline,
  poNumber: orders.poNumber,
  totalPaise: orders.totalPaise,
  createdAt: orders.createdAt,
};

export function formatCommonOrderFields(
  { number, paymentDeadline, createdAt, ...order }: Pick<OrderRow, keyof typeof COMMON_ORDER_COLUMNS>,
  subOrders: { status: SubOrderStatus }[],
): Pick<Order, keyof Order & keyof OrderSummary> {
  const activeStatuses = subOrders.map((subOrder) => subOrder.status).filter(isSubOrderActive);
  return {
    ...order,
    reference: formatOrderReference(number),
    paymentDeadline: paymentDeadline?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
    isFullyShipped: activeStatuses.length > 0 && activeStatuses.every(hasSubOrderShipped),
  };
}
