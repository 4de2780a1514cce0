import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { sequenceNumber } from '../columns';
import { products } from './catalog';
import { users } from './companies';
import { quotes } from './rfqs';

/** Holds no price: the cart is priced on every read. */
export const cartLines = pgTable(
  'cart_lines',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    number: sequenceNumber(),
    qty: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.productId] }),
    index().on(table.productId),
    check('cart_lines_qty_positive', sql`${table.qty} > 0`),
  ],
);

/** An accepted quote in a cart. It stands for all of the quote's lines, which are locked and ordered together. */
export const cartQuotes = pgTable(
  'cart_quotes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    quoteId: uuid()
      .notNull()
      .references(() => quotes.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.quoteId] }), index().on(table.quoteId)],
);
