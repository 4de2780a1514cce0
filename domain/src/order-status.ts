import { MINUTE_MS } from './dates';

export const ORDER_STATUSES = ['payment_pending', 'placed', 'partially_shipped', 'completed', 'cancelled'] as const;
export const SUB_ORDER_STATUSES = [
  'placed',
  'accepted',
  'rejected',
  'shipped',
  'in_transit',
  'delivered',
  'cancelled',
] as const;
export const PAYMENT_MODES = ['online', 'credit'] as const;
export const PAYMENT_TIMEOUT_MS = 30 * MINUTE_MS;

export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type SubOrderStatus = (typeof SUB_ORDER_STATUSES)[number];
export type PaymentMode = (typeof PAYMENT_MODES)[number];
export type SubOrderActor = 'seller' | 'buyer' | 'operator';

const SUB_ORDER_TRANSITIONS: Record<SubOrderActor, Partial<Record<SubOrderStatus, SubOrderStatus[]>>> = {
  seller: {
    placed: ['accepted', 'rejected'],
    accepted: ['shipped'],
    shipped: ['in_transit', 'delivered'],
    in_transit: ['in_transit', 'delivered'],
  },
  buyer: { placed: ['cancelled'] },
  operator: { placed: ['cancelled'], accepted: ['cancelled'] },
};

export function canTransitionSubOrder(actor: SubOrderActor, from: SubOrderStatus, to: SubOrderStatus): boolean {
  return SUB_ORDER_TRANSITIONS[actor][from]?.includes(to) ?? false;
}

export function isSubOrderActive(status: SubOrderStatus): boolean {
  return status !== 'rejected' && status !== 'cancelled';
}

/** True while the goods are still to be delivered. */
export function isSubOrderOpen(status: SubOrderStatus): boolean {
  return isSubOrderActive(status) && status !== 'delivered';
}

export const OPEN_SUB_ORDER_STATUSES = SUB_ORDER_STATUSES.filter(isSubOrderOpen);

export function hasSubOrderShipped(status: SubOrderStatus): boolean {
  return status === 'shipped' || status === 'in_transit' || status === 'delivered';
}

/** Derives the status of a paid or credit order. Rejected and cancelled sub-orders are ignored. */
export function deriveOrderStatus(subOrderStatuses: readonly SubOrderStatus[]): OrderStatus {
  const activeStatuses = subOrderStatuses.filter(isSubOrderActive);
  if (activeStatuses.length === 0) return 'cancelled';
  if (activeStatuses.every((status) => status === 'delivered')) return 'completed';
  return activeStatuses.some(hasSubOrderShipped) ? 'partially_shipped' : 'placed';
}

/** A seller can upload an invoice once it has accepted the sub-order, unless that was cancelled since. */
export const INVOICEABLE_STATUSES: readonly SubOrderStatus[] = ['accepted', 'shipped', 'in_transit', 'delivered'];
