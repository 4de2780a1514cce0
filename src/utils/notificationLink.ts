import type { Schema } from '../services/api/types';

export type NotificationTarget = Schema<'NotificationTarget'>;

const LINK_RESOURCES: Record<NotificationTarget['kind'], string> = {
  order: 'orders',
  sellerOrder: 'seller-orders',
  rfq: 'rfqs',
  sellerRfq: 'rfqs',
  ticket: 'tickets',
  credit: 'credit',
  account: 'company',
};

export function getNotificationLink({ kind, id }: NotificationTarget): string {
  return `dhuri://${LINK_RESOURCES[kind]}/${id}`;
}
