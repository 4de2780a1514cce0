import { eq, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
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

async function storeNotifications(tx: Transaction, announcements: Announcement[], now: Date): Promise<string[]> {
  const messages = announcements.flatMap(({ to, notification }) =>
    notification ? [{ ...to, content: notification }] : [],
  );
  if (messages.length === 0) return [];

  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into ${notifications} (user_id, content, created_at)
    select ${users.id}, message.content, ${now}
    from json_to_recordset(${JSON.stringify(messages)}) as message("companyId" uuid, "userId" uuid, content jsonb)
    join ${users} on ${or(eq(users.companyId, sql`message."companyId"`), eq(users.id, sql`message."userId"`))}
    where ${users.deletedAt} is null
    returning id`);
  return rows.map((row) => row.id);
}

/** Stores the notifications in `tx`. Sockets and pushes follow in a job, so their failure cannot roll anything back. */
export async function notify(tx: Transaction, now: Date, announcements: Announcement[]): Promise<void> {
  const notificationIds = await storeNotifications(tx, announcements, now);
  const events = announcements.flatMap(({ to, event }) => (event ? [{ to, event }] : []));
  if (notificationIds.length > 0 || events.length > 0)
    await enqueueJob(tx, deliverAnnouncementsJob, { notificationIds, events });
}
