import { ORDER_STATUSES, PAYMENT_MODES, SUB_ORDER_STATUSES, TAX_SPLITS, type LineTax, type Unit } from '@dhuri/domain';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { boolean, check, date, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, paise, primaryId, sequenceNumber } from '../columns';
import { companies, users, type PostalAddress } from './companies';
import { quotes } from './rfqs';

export const orderStatus = pgEnum('order_status', ORDER_STATUSES);
export const subOrderStatus = pgEnum('sub_order_status', SUB_ORDER_STATUSES);
export const paymentMode = pgEnum('payment_mode', PAYMENT_MODES);
export const taxSplit = pgEnum('tax_split', TAX_SPLITS);
export const unpaidCancellationReason = pgEnum('unpaid_cancellation_reason', ['expired', 'buyer']);

/** A company as it was at checkout. */
export interface PartySnapshot {
  legalName: string;
  gstin: string;
  stateCode: string;
  billingAddress: PostalAddress;
}

/** A line as it was priced at checkout. It has either `productId` or `quoteId`. */
export interface OrderLine extends LineTax {
  productId: string | null;
  quoteId: string | null;
  name: string;
  image: string | null;
  unit: Unit;
  hsn: string;
  qty: number;
  unitPaise: number;
  gstRatePct: number;
}

/** What the order list shows of the lines, so that it reads none of them. */
export interface OrderPreview {
  lineCount: number;
  lines: Pick<OrderLine, 'name' | 'image'>[];
}

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    number: sequenceNumber(10_001).unique(),
    buyerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    placedBy: uuid()
      .notNull()
      .references(() => users.id),
    buyer: jsonb().$type<PartySnapshot>().notNull(),
    /** No foreign key: the address can be deleted, and `deliveryAddress` is the record. */
    addressId: uuid().notNull(),
    deliveryAddress: jsonb().$type<PostalAddress & { label: string }>().notNull(),
    contactName: text(),
    contactPhone: text(),
    poNumber: text(),
    preview: jsonb().$type<OrderPreview>().notNull(),
    status: orderStatus().notNull(),
    /** Set only when the order was cancelled before payment. */
    cancellationReason: unpaidCancellationReason(),
    paymentMode: paymentMode().notNull(),
    paymentRef: text(),
    paymentDeadline: instant(),
    totalPaise: paise().notNull(),
    createdAt: instant().notNull(),
    /** When the order was paid or its credit was reserved. Sellers cannot see the order before then. */
    confirmedAt: instant(),
  },
  (table) => [
    index().on(table.buyerCompanyId, table.number),
    index().on(table.status, table.number),
    index().on(table.placedBy),
    index().on(table.contactPhone),
    index('orders_active')
      .on(table.buyerCompanyId, table.number)
      .where(sql`${table.status} in ('payment_pending', 'placed', 'partially_shipped')`),
    index('orders_awaiting_payment')
      .on(table.paymentDeadline)
      .where(sql`${table.status} = 'payment_pending'`),
  ],
);

/** Both the condition of a partial index and that of the queries which use it. */
export function isInvoiceDue({ status, hasInvoice }: { status: Column; hasInvoice: Column }): SQL {
  return sql`(not ${hasInvoice} and ${status} in ('accepted', 'shipped', 'in_transit', 'delivered'))`;
}

/** A paid or credit sub-order that goes ahead and has no invoice. It is an index condition too. */
export function isInvoiceMissing(columns: { status: Column; hasInvoice: Column; confirmedAt: Column }): SQL {
  const { status, hasInvoice, confirmedAt } = columns;
  return sql`(not ${hasInvoice} and ${confirmedAt} is not null and ${status} not in ('rejected', 'cancelled'))`;
}

export const subOrders = pgTable(
  'sub_orders',
  {
    id: primaryId(),
    number: sequenceNumber(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    sellerId: uuid()
      .notNull()
      .references(() => companies.id),
    /** A copy of the order's, so that an index finds a buyer's sub-orders without an invoice. */
    buyerCompanyId: uuid().notNull(),
    seller: jsonb().$type<PartySnapshot>().notNull(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    taxSplit: taxSplit().notNull(),
    subtotalPaise: paise().notNull(),
    shippingPaise: paise().notNull(),
    taxPaise: paise().notNull(),
    totalPaise: paise().notNull(),
    status: subOrderStatus().notNull(),
    eta: date().notNull(),
    courier: text(),
    awb: text(),
    /** A copy of the order's, so that a seller's lists need no join to hide unpaid sub-orders. */
    confirmedAt: instant(),
    deliveredAt: instant(),
    /** Lets an index find the sub-orders whose invoice is due. */
    hasInvoice: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.sellerId, table.number),
    index().on(table.sellerId, table.status, table.number),
    index('sub_orders_invoice_due').on(table.sellerId, table.number).where(isInvoiceDue(table)),
    index('sub_orders_invoice_missing').on(table.buyerCompanyId).where(isInvoiceMissing(table)),
    // The last two columns let a seller statement read only this index.
    index('sub_orders_delivered')
      .on(table.deliveredAt, table.sellerId, table.totalPaise)
      .where(sql`${table.deliveredAt} is not null`),
    check(
      'sub_orders_total',
      sql`${table.totalPaise} = ${table.subtotalPaise} + ${table.shippingPaise} + ${table.taxPaise}`,
    ),
  ],
);

/** Select fields with the parties' legal names as they were at checkout. */
export const BUYER_NAME = sql<string>`${orders.buyer} ->> 'legalName'`;
export const SELLER_NAME = sql<string>`${subOrders.seller} ->> 'legalName'`;

export const trackingEvents = pgTable(
  'tracking_events',
  {
    number: sequenceNumber().primaryKey(),
    subOrderId: uuid()
      .notNull()
      .references(() => subOrders.id),
    status: subOrderStatus().notNull(),
    note: text(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.subOrderId)],
);

/** The primary key lets a quote be ordered once. The row is deleted when its order is cancelled before payment. */
export const orderedQuotes = pgTable(
  'ordered_quotes',
  {
    quoteId: uuid()
      .primaryKey()
      .references(() => quotes.id, { onDelete: 'cascade' }),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
  },
  (table) => [index().on(table.orderId)],
);

export type OrderRow = typeof orders.$inferSelect;
export type SubOrderRow = typeof subOrders.$inferSelect;
