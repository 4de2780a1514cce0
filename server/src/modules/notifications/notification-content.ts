export const NOTIFICATION_TYPES = [
  'order.placed',
  'order.expired',
  'suborder.accepted',
  'suborder.rejected',
  'suborder.shipped',
  'suborder.in_transit',
  'suborder.delivered',
  'suborder.cancelled',
  'invoice.uploaded',
  'refund.paid',
  'claim.opened',
  'claim.resolved',
  'claim.rejected',
  'rfq.created',
  'rfq.withdrawn',
  'quote.sent',
  'quote.revised',
  'quote.accepted',
  'quote.lost',
  'ticket.replied',
  'ticket.closed',
  'company.verified',
  'company.rejected',
  'credit.updated',
  'credit.repaid',
] as const;

export const NOTIFICATION_TARGET_KINDS = [
  'order',
  'sellerOrder',
  'rfq',
  'sellerRfq',
  'ticket',
  'credit',
  'account',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** What is stored. The text is rendered on reading, in the reader's language. It never holds a person's name or number. */
export interface NotificationContent {
  type: NotificationType;
  /** The record that the notification opens. For `credit` and `account`, `id` is the company's. */
  target: { kind: (typeof NOTIFICATION_TARGET_KINDS)[number]; id: string };
  /** Such as DH-10482. */
  reference?: string;
  /** Legal name of the other party. */
  companyName?: string;
  amountPaise?: number;
}
