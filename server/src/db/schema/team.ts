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
    expiresAt: instant().notNull(),
  },
  (table) => [unique().on(table.companyId, table.phone), index().on(table.phone), index().on(table.expiresAt)],
);

/** One row per invitation SMS. It outlives the invitation, so that cancelling does not reset the daily limit. */
export const invitationSends = pgTable(
  'invitation_sends',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.companyId, table.sentAt)],
);
