import { eq } from 'drizzle-orm';
import type { SignedInUser } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { enqueueJob, type Job } from '../../jobs/job';

export const registerPushTokenJob: Job<{ sessionId: string }> = {
  name: 'register_push_token',
  maxAttempts: 10,
  async run({ db, push }, { sessionId }) {
    const [session] = await db
      .select({ pushToken: sessions.pushToken })
      .from(sessions)
      .where(eq(sessions.id, sessionId));
    if (session?.pushToken) await push.register(session.pushToken);
  },
};

/** A device token belongs to one session, so the previous user of a phone stops receiving pushes on it. */
export async function setPushToken(context: Context, { sessionId }: SignedInUser, pushToken: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
    await tx.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
    await enqueueJob(tx, registerPushTokenJob, { sessionId });
  });
}
