import { eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { enqueueJob, type Job } from '../../jobs/job';

export const disconnectSessionsJob: Job<{ sessionIds: string[] }> = {
  name: 'disconnect_sessions',
  maxAttempts: 3,
  run: async ({ realtime }, { sessionIds }) => realtime.disconnectSessions(sessionIds),
};

/** Ends the access tokens, refresh tokens, push tokens and sockets of the sessions that match `condition`. */
export async function revokeSessions(tx: Transaction, condition: SQL): Promise<void> {
  const revokedSessions = await tx.delete(sessions).where(condition).returning({ id: sessions.id });
  if (revokedSessions.length > 0) {
    await enqueueJob(tx, disconnectSessionsJob, { sessionIds: revokedSessions.map((session) => session.id) });
  }
}

export async function revokeUserSessions(tx: Transaction, userId: string): Promise<void> {
  await revokeSessions(tx, eq(sessions.userId, userId));
}
