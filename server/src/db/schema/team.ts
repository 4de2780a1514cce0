import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { companies } from './companies';

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    phone: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.companyId, table.phone), index().on(table.phone)],
);
