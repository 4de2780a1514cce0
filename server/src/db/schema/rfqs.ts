import type { Unit } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgEnum, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sequenceNumber } from '../columns';
import { categoryId, companies, users } from './companies';

export const rfqStatus = pgEnum('rfq_status', ['open', 'quoted', 'accepted', 'closed', 'expired']);
export const quoteStatus = pgEnum('quote_status', ['sent', 'accepted', 'lost', 'expired']);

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
    stateCode: text().notNull(),
    status: rfqStatus().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.buyerCompanyId, table.number)],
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
    version: integer().notNull(),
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
  ],
);
