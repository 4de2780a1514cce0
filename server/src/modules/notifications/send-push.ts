import { eq } from 'drizzle-orm';
import { sessions } from '../../db/schema/auth';
import { users } from '../../db/schema/companies';
import { notifications } from '../../db/schema/notifications';
import type { Job } from '../../jobs/job';
import { renderNotification } from './notification-text';

/** One job per notification, so that a failed push is retried without repeating the others. */
export const sendPushJob: Job<{ notificationId: string }> = {
  name: 'send_push',
  maxAttempts: 5,
  async run({ db, push }, { notificationId }) {
    const devices = await db
      .select({
        userId: users.id,
        language: users.language,
        content: notifications.content,
        pushToken: sessions.pushToken,
      })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .innerJoin(sessions, eq(sessions.userId, users.id))
      .where(eq(notifications.id, notificationId));
    const tokens = devices.flatMap((device) => device.pushToken ?? []);
    const [device] = devices;
    if (!device || tokens.length === 0) return;

    const { userId, content, language } = device;
    await push.send(userId, {
      notificationId,
      tokens,
      ...renderNotification(content, language),
      target: content.target,
    });
  },
};
