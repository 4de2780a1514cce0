import { formatOrderReference, hasSubOrderShipped, isSubOrderActive, type SubOrderStatus } from '@dhuri/domain';
import { buildJsonObject, type SqlValue } from '../../db/json';
import { orders } from '../../db/schema/orders';
import type { Order, OrderSummary } from './order-schemas';

/** The columns behind the fields that the order list and the order detail share. */
export const commonOrderJson = buildJsonObject({
  id: orders.id,
  number: orders.number,
  status: orders.status,
  cancellationReason: orders.cancellationReason,
  paymentMode: orders.paymentMode,
  paymentDeadline: orders.paymentDeadline,
  poNumber: orders.poNumber,
  totalPaise: orders.totalPaise,
  createdAt: orders.createdAt,
});

export function formatCommonOrderFields(
  { number, ...order }: SqlValue<typeof commonOrderJson>,
  subOrders: { status: SubOrderStatus }[],
): Pick<Order, keyof Order & keyof OrderSummary> {
  const activeStatuses = subOrders.map((subOrder) => subOrder.status).filter(isSubOrderActive);
  return {
    ...order,
    reference: formatOrderReference(number),
    isFullyShipped: activeStatuses.length > 0 && activeStatuses.every(hasSubOrderShipped),
  };
}
