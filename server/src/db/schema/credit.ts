import { sql } from 'drizzle-orm';
import { check, foreignKey, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, paise, sequenceNumber } from '../columns';
import { companies } from './companies';
import { subOrders } from './orders';

export const creditEntryKind = pgEnum('credit_entry_kind', ['reservation', 'release', 'repayment']);

export const creditAccounts = pgTable(
  'credit_accounts',
  {
    companyId: uuid().primaryKey(),
    /** A copy of the company's, for the unique index. The foreign key keeps it current. */
    gstin: text().notNull(),
    /** Zero closes the account to new orders. It may be below `usedPaise`. */
    limitPaise: paise().notNull(),
    /** Equals the balance of the ledger, and the sum of the dues. */
    usedPaise: paise().notNull().default(0),
    creditDays: integer().notNull(),
  },
  (table) => [
    foreignKey({ columns: [table.gstin, table.companyId], foreignColumns: [companies.gstin, companies.id] }).onUpdate(
      'cascade',
    ),
    // A debt counts too, so that a company cannot leave it behind by signing up again.
    uniqueIndex('credit_accounts_gstin')
      .on(table.gstin)
      .where(sql`${table.limitPaise} > 0 or ${table.usedPaise} > 0`),
    check('credit_accounts_not_negative', sql`${table.usedPaise} >= 0 and ${table.limitPaise} >= 0`),
  ],
);

/** The ledger. Rows are only ever added. */
export const creditEntries = pgTable(
  'credit_entries',
  {
    number: sequenceNumber().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => creditAccounts.companyId),
    kind: creditEntryKind().notNull(),
    amountPaise: paise().notNull(),
    /** The credit used after this entry. */
    balancePaise: paise().notNull(),
    /** Null for a repayment. */
    subOrderId: uuid().references(() => subOrders.id),
    /** The bank reference of a repayment. */
    note: text(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.companyId, table.number),
    index().on(table.subOrderId),
    check('credit_entries_amount_positive', sql`${table.amountPaise} > 0`),
  ],
);

/** What remains to be repaid of each sub-order that was bought on credit. */
export const creditDues = pgTable(
  'credit_dues',
  {
    subOrderId: uuid()
      .primaryKey()
      .references(() => subOrders.id),
    companyId: uuid()
      .notNull()
      .references(() => creditAccounts.companyId),
    /** The terms at checkout. */
    creditDays: integer().notNull(),
    outstandingPaise: paise().notNull(),
  },
  (table) => [
    index('credit_dues_open')
      .on(table.companyId)
      .where(sql`${table.outstandingPaise} > 0`),
    check('credit_dues_not_negative', sql`${table.outstandingPaise} >= 0`),
  ],
);
