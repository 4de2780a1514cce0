import { CLAIM_REASONS, CLAIM_STATUSES } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, paise, primaryId, sequenceNumber } from '../columns';
import { subOrders } from './orders';

export const claimReason = pgEnum('claim_reason', CLAIM_REASONS);
export const claimStatus = pgEnum('claim_status', CLAIM_STATUSES);

export const claims = pgTable(
  'claims',
  {
    id: primaryId(),
    number: sequenceNumber(1001).unique(),
    subOrderId: uuid()
      .notNull()
      .references(() => subOrders.id),
    reason: claimReason().notNull(),
    description: text().notNull(),
    photoIds: uuid().array().notNull(),
    status: claimStatus().notNull(),
    /** The operator's explanation of the decision, which both parties read. */
    outcome: text(),
    /** Refunded, or released from credit. */
    refundPaise: paise().notNull().default(0),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    index().on(table.subOrderId),
    uniqueIndex('claims_open')
      .on(table.subOrderId)
      .where(sql`${table.status} = 'open'`),
    check(
      'claims_refund',
      sql`${table.refundPaise} = 0 or (${table.refundPaise} > 0 and ${table.status} = 'resolved')`,
    ),
  ],
);
