import { sql } from 'drizzle-orm';
import { boolean, check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, paise, primaryId, sequenceNumber } from '../columns';
import { orders, subOrders } from './orders';

export const paymentStatus = pgEnum('payment_status', ['pending', 'captured', 'failed', 'cancelled']);
/** `owed` has no payment to reverse, so the operator pays it by bank transfer. */
export const refundStatus = pgEnum('refund_status', ['pending', 'paid', 'failed', 'owed']);
export const refundReason = pgEnum('refund_reason', [
  'rejected',
  'cancelled',
  'claim',
  'late_payment',
  'duplicate_payment',
  'wrong_amount',
]);

export type RefundReason = (typeof refundReason.enumValues)[number];

/** One attempt to pay an order online. */
export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    number: sequenceNumber(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    status: paymentStatus().notNull(),
    capturedPaise: paise().notNull().default(0),
    paymentRef: text(),
    /** True for the one capture that paid the order. Any other capture is refunded. */
    isApplied: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    uniqueIndex('payments_one_applied')
      .on(table.orderId)
      .where(sql`${table.isApplied}`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    number: sequenceNumber(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Null for a whole capture that did not pay the order. */
    subOrderId: uuid().references(() => subOrders.id),
    /** Null when credit that was already repaid is released. */
    paymentId: uuid().references(() => payments.id),
    amountPaise: paise().notNull(),
    reason: refundReason().notNull(),
    status: refundStatus().notNull(),
    createdAt: instant().notNull(),
    paidAt: instant(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.subOrderId),
    index('refunds_for_operator')
      .on(table.number)
      .where(sql`${table.status} in ('failed', 'owed')`),
    uniqueIndex('refunds_one_per_capture')
      .on(table.paymentId)
      .where(sql`${table.subOrderId} is null`),
    uniqueIndex('refunds_one_per_cancellation')
      .on(table.subOrderId)
      .where(sql`${table.reason} in ('rejected', 'cancelled')`),
    check('refunds_amount_positive', sql`${table.amountPaise} > 0`),
  ],
);
