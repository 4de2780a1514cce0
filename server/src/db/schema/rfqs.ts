import { QUOTE_STATUSES, RFQ_STATUSES, type Unit } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, sequenceNumber } from '../columns';
import { categoryId, companies, users } from './companies';

export const rfqStatus = pgEnum('rfq_status', RFQ_STATUSES);
export const quoteStatus = pgEnum('quote_status', QUOTE_STATUSES);

export interface RfqItem {
  desc: string;
  spec: string;
  qty: number;
  unit: Unit;
}

export interface QuoteLine {
  itemIndex: number;
  unitPaise: number;
  gstRatePct: number;
  hsn: string;
}

export const rfqs = pgTable(
  'rfqs',
  {
    id: primaryId(),
    number: sequenceNumber(2001),
    buyerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    categoryId: categoryId().notNull(),
    items: jsonb().$type<RfqItem[]>().notNull(),
    attachmentIds: uuid().array().notNull(),
    neededBy: date().notNull(),
    pincode: text().notNull(),
    /** Null when the pin code is neither in the buyer's address book nor in the pin code table. */
    city: text(),
    stateCode: text().notNull(),
    status: rfqStatus().notNull(),
    createdAt: instant().notNull(),
    acceptedAt: instant(),
  },
  (table) => [
    index().on(table.buyerCompanyId, table.number),
    index('rfqs_open')
      .on(table.number)
      .where(sql`${table.status} in ('open', 'quoted')`),
  ],
);

export const quotes = pgTable(
  'quotes',
  {
    id: primaryId(),
    number: sequenceNumber(),
    rfqId: uuid()
      .notNull()
      .references(() => rfqs.id, { onDelete: 'cascade' }),
    sellerId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Increases with each revision. The buyer accepts one particular version. */
    version: integer().notNull(),
    /** One line per RFQ item, in `itemIndex` order. */
    lines: jsonb().$type<QuoteLine[]>().notNull(),
    leadDays: integer().notNull(),
    validUntil: date().notNull(),
    status: quoteStatus().notNull(),
    /** Set on acceptance: the first instant at which the quote can no longer be ordered. */
    orderDeadline: instant(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.rfqId, table.sellerId),
    index().on(table.sellerId, table.number),
    uniqueIndex('quotes_one_accepted')
      .on(table.rfqId)
      .where(sql`${table.status} = 'accepted'`),
    index('quotes_sent')
      .on(table.validUntil)
      .where(sql`${table.status} = 'sent'`),
    check('quotes_order_deadline', sql`(${table.status} = 'accepted') = (${table.orderDeadline} is not null)`),
  ],
);

export type RfqRow = typeof rfqs.$inferSelect;
export type QuoteRow = typeof quotes.$inferSelect;
