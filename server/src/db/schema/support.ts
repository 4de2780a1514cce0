import { TICKET_TOPICS } from '@dhuri/domain';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, sequenceNumber } from '../columns';
import { products } from './catalog';
import { users } from './companies';
import { orders } from './orders';

export const ticketTopic = pgEnum('ticket_topic', TICKET_TOPICS);
export const ticketStatus = pgEnum('ticket_status', ['open', 'closed']);
export const messageSender = pgEnum('message_sender', ['user', 'support']);

export interface ScheduledDelivery {
  qty: number;
  date: string;
}

export const tickets = pgTable(
  'tickets',
  {
    id: primaryId(),
    number: sequenceNumber(3001),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    topic: ticketTopic().notNull(),
    status: ticketStatus().notNull(),
    orderId: uuid().references(() => orders.id),
    productId: uuid().references(() => products.id, { onDelete: 'set null' }),
    /** In date order. Empty unless the topic is bulk scheduling. */
    schedule: jsonb().$type<ScheduledDelivery[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.number),
    index().on(table.productId),
    index('tickets_open')
      .on(table.number)
      .where(sql`${table.status} = 'open'`),
  ],
);

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    id: primaryId(),
    number: sequenceNumber(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    sender: messageSender().notNull(),
    text: text().notNull(),
    attachmentIds: uuid().array().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.ticketId, table.number)],
);
