import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, runInTransaction } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { users } from '../../db/schema/companies';
import { notifications } from '../../db/schema/notifications';
import { enqueueJob, type Job, type JobContext } from '../../jobs/job';
import type { RealtimeEvent } from '../../realtime/events';
import { sendPushJob } from './send-push';

/** One user, or every current member of a company. */
export type Recipient = { companyId: string; userId?: never } | { userId: string; companyId?: never };

export interface SocketAnnouncement {
  to: Recipient;
  event: RealtimeEvent;
}

// Both queries join `sessions`, because a user who is not signed in has neither a socket nor a push token.
const getRecipientsQuery = definePreparedQuery((db) =>
  db
    .selectDistinct({ id: users.id, companyId: users.companyId })
    .from(users)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(
      sql`${users.companyId} = any(${sql.placeholder('companyIds')}) or ${users.id} = any(${sql.placeholder('userIds')})`,
    )
    .prepare('list_event_recipients'),
);

const getNotificationRecipientsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: notifications.id,
      userId: notifications.userId,
      hasPushToken: sql<boolean>`count(${sessions.pushToken}) > 0`,
    })
    .from(notifications)
    .innerJoin(sessions, eq(sessions.userId, notifications.userId))
    .where(sql`${notifications.id} = any(${sql.placeholder('notificationIds')})`)
    .groupBy(notifications.id)
    .prepare('list_notification_recipients'),
);

async function emitEvents({ db, realtime }: JobContext, events: SocketAnnouncement[]): Promise<void> {
  if (events.length === 0) return;

  const companyIds = events.flatMap(({ to }) => to.companyId ?? []);
  const userIds = events.flatMap(({ to }) => to.userId ?? []);
  const recipients = await getRecipientsQuery(db).execute({ companyIds, userIds });

  for (const { to, event } of events) {
    const eventRecipients = recipients.filter((user) => user.id === to.userId || user.companyId === to.companyId);
    realtime.emit(
      eventRecipients.map((user) => user.id),
      event,
    );
  }
}

async function announceNotifications({ db, realtime }: JobContext, notificationIds: string[]): Promise<void> {
  if (notificationIds.length === 0) return;

  const rows = await getNotificationRecipientsQuery(db).execute({ notificationIds });
  realtime.emit(
    rows.map((row) => row.userId),
    { name: 'notification.created', data: {} },
  );

  const pushableRows = rows.filter((row) => row.hasPushToken);
  if (pushableRows.length === 0) return;
  await runInTransaction(db, async (tx) => {
    for (const { id } of pushableRows) await enqueueJob(tx, sendPushJob, { notificationId: id });
  });
}

export const deliverAnnouncementsJob: Job<{ notificationIds: string[]; events: SocketAnnouncement[] }> = {
  name: 'deliver_announcements',
  maxAttempts: 5,
  async run(context, { notificationIds, events }) {
    await emitEvents(context, events);
    await announceNotifications(context, notificationIds);
  },
};
