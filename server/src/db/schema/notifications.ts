import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { NotificationContent } from '../../modules/notifications/notification-content';
import { instant, primaryId, sequenceNumber } from '../columns';
import { users } from './companies';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    number: sequenceNumber(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    content: jsonb().$type<NotificationContent>().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.number),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
  ],
);
