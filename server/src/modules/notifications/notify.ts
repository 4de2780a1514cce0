import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database';
import { users } from '../../db/schema/companies';
import { notifications } from '../../db/schema/notifications';
import { enqueueJob } from '../../jobs/job';
import { deliverAnnouncementsJob, type Recipient, type SocketAnnouncement } from './deliver-announcements';
import type { NotificationContent } from './notification-content';

export interface Announcement {
  to: Recipient;
  /** Stored for each recipient and pushed. Omit it for the party that made the change. */
  notification?: NotificationContent;
  event?: SocketAnnouncement['event'];
}

const getStoreQuery = definePreparedQuery((db) => {
  const stored = db.$with('stored', { id: notifications.id }).as(sql`
    insert into ${notifications} (user_id, content, created_at)
    select recipient.id, message.content, ${sql.placeholder('now')}::timestamptz
    from json_to_recordset(${sql.placeholder('messagesJson')}::json) as message("companyId" uuid, "userId" uuid, content jsonb),
      lateral (
        select ${users.id} from ${users} where ${users.companyId} = message."companyId" and ${users.deletedAt} is null
        union all
        select ${users.id} from ${users} where ${users.id} = message."userId" and ${users.deletedAt} is null
      ) recipient
    returning id`);
  return db.with(stored).select().from(stored).prepare('store_notifications');
});

async function storeNotifications(tx: Transaction, announcements: Announcement[], now: Date): Promise<string[]> {
  const messages = announcements.flatMap(({ to, notification }) =>
    notification ? [{ ...to, content: notification }] : [],
  );
  if (messages.length === 0) return [];

  const rows = await getStoreQuery(tx).execute({ now, messagesJson: JSON.stringify(messages) });
  return rows.map((row) => row.id);
}

/** Stores the notifications in `tx`. Sockets and pushes follow in a job, so their failure cannot roll anything back. */
export async function notify(tx: Transaction, now: Date, announcements: Announcement[]): Promise<void> {
  const notificationIds = await storeNotifications(tx, announcements, now);
  const events = announcements.flatMap(({ to, event }) => (event ? [{ to, event }] : []));
  if (notificationIds.length > 0 || events.length > 0)
    await enqueueJob(tx, deliverAnnouncementsJob, { notificationIds, events });
}
