import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { companies, users } from './companies';
import { orders } from './orders';

export const deletionStatus = pgEnum('deletion_status', ['received', 'done']);

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    /** Set when the user was the company's last member. */
    closedCompanyId: uuid().references(() => companies.id),
    status: deletionStatus().notNull(),
    requestedAt: instant().notNull(),
    /** When everything was erased that does not wait for an open order or claim. */
    erasedAt: instant(),
  },
  (table) => [
    index('deletion_requests_received')
      .on(table.requestedAt)
      .where(sql`${table.status} = 'received'`),
  ],
);

/** Orders whose delivery contact is erased once their sub-orders end. */
export const pendingContactErasures = pgTable(
  'pending_contact_erasures',
  {
    userId: uuid()
      .notNull()
      .references(() => deletionRequests.userId),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.orderId] })],
);
