import { and, desc, eq, inArray, not, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { createPage, isBeforeCursor, PAGE_SIZE } from '../../db/paging';
import { notifications } from '../../db/schema/notifications';
import { renderNotification } from './notification-text';
import type { NotificationPage, NotificationQuery } from './schemas';

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), not(notifications.isRead));
}

export async function listNotifications(
  { db }: Context,
  userId: string,
  query: NotificationQuery,
): Promise<NotificationPage> {
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isBeforeCursor(notifications.number, query.cursor)))
    .orderBy(desc(notifications.number))
    .limit(PAGE_SIZE + 1);
  const page = createPage(rows, (row) => row.number);

  return {
    items: page.items.map(({ id, content, isRead, createdAt }) => ({
      id,
      type: content.type,
      ...renderNotification(content, query.language),
      target: content.target,
      isRead,
      createdAt: createdAt.toISOString(),
    })),
    nextCursor: page.nextCursor,
    unreadCount: await db.$count(notifications, isUnreadBy(userId)),
  };
}

/** Without `ids`, marks all of the user's notifications. */
export async function markNotificationsRead({ db }: Context, userId: string, ids?: string[]): Promise<void> {
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(and(isUnreadBy(userId), ids && inArray(notifications.id, ids)));
}

export async function deleteUserNotifications(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(notifications).where(eq(notifications.userId, userId));
}
