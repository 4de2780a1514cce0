import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, paise, primaryId } from '../columns';
import { companies } from './companies';
import { files } from './files';
import { subOrders } from './orders';

/** Every uploaded version of a sub-order's tax invoice. */
export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    subOrderId: uuid()
      .notNull()
      .references(() => subOrders.id),
    sellerId: uuid()
      .notNull()
      .references(() => companies.id),
    buyerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Counts from 1 within the sub-order. */
    version: integer().notNull(),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    invoiceNo: text().notNull(),
    invoiceDate: date().notNull(),
    /** The result of `getInvoiceNumberKey`. */
    numberKey: text().notNull(),
    isCurrent: boolean().notNull(),
    uploadedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.fileId),
    uniqueIndex('invoices_version').on(table.subOrderId, table.version),
    index('invoices_buyer_date')
      .on(table.buyerCompanyId, table.invoiceDate, table.subOrderId)
      .where(sql`${table.isCurrent}`),
    uniqueIndex('invoices_current')
      .on(table.subOrderId)
      .where(sql`${table.isCurrent}`),
    uniqueIndex('invoices_seller_number')
      .on(table.sellerId, table.numberKey)
      .where(sql`${table.isCurrent}`),
  ],
);

/** The sums of a buyer's current invoices by month, without those of cancelled sub-orders, so that no report adds them up. */
export const invoiceTotals = pgTable(
  'invoice_totals',
  {
    buyerCompanyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** YYYY-MM of the invoice date. */
    month: text().notNull(),
    invoiceCount: integer().notNull(),
    totalPaise: paise().notNull(),
    taxPaise: paise().notNull(),
  },
  (table) => [primaryKey({ columns: [table.buyerCompanyId, table.month] })],
);
