import { addMilliseconds, DAY_MS } from '@dhuri/domain';
import { lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { otpChallenges, refreshTokens, sessions } from '../../db/schema/auth';
import type { ModuleJobs } from '../../jobs/job';
import { registerPushTokenJob } from './push-tokens';
import { disconnectSessionsJob, revokeSessions } from './revoke-sessions';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

async function deleteExpiredCredentials({ db, clock }: Context): Promise<void> {
  const idleCutoff = addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS);
  await runInTransaction(db, async (tx) => {
    await revokeSessions(tx, lt(sessions.refreshedAt, idleCutoff));
    await tx.delete(refreshTokens).where(lt(refreshTokens.createdAt, idleCutoff));
    // No limit on a phone number looks back further than a day.
    await tx.delete(otpChallenges).where(lt(otpChallenges.expiresAt, addMilliseconds(clock.now(), -DAY_MS)));
  });
}

export const authJobs: ModuleJobs = {
  queued: [disconnectSessionsJob, registerPushTokenJob],
  periodic: [{ name: 'delete_expired_credentials', run: deleteExpiredCredentials }],
};
