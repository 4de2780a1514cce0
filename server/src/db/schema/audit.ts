import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequenceNumber } from '../columns';

/** Amounts, counts, codes and ids. Free text and contact details stay out, so that deletion never edits this table. */
export type AuditDetails = Record<string, unknown>;

export const auditRecords = pgTable(
  'audit_records',
  {
    number: sequenceNumber().primaryKey(),
    at: instant().notNull(),
    /** The operating system account that ran the command. */
    operator: text().notNull(),
    /** The command, such as `sellers verify`. */
    action: text().notNull(),
    /** The id of the company, order, claim, refund, ticket or product that was changed. */
    subjectId: uuid().notNull(),
    details: jsonb().$type<AuditDetails>().notNull(),
  },
  (table) => [index().on(table.subjectId, table.number)],
);
