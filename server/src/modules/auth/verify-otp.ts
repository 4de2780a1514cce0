import { addMilliseconds, DAY_MS, MINUTE_MS } from '@dhuri/domain';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { AppError } from '../../errors';
import { findOrCreateUser } from '../companies/users';
import {
  assertNotLocked,
  createRetryLaterError,
  hashCode,
  hashPhone,
  keepRecentTimes,
  lockChallenge,
  updateChallenge,
  type OtpChallenge,
} from './otp-challenge';
import type { OtpVerification, Tokens } from './schemas';
import { startSession } from './sessions';

const MAX_WRONG_TRY_COUNT = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;

/** Returns the error instead of throwing it, because the count must be committed. */
async function recordWrongTry(context: Context, tx: Transaction, challenge: OtpChallenge): Promise<AppError> {
  const now = context.clock.now();
  const wrongTryCount = challenge.wrongTryCount + 1;
  const recentFailureTimes = [...keepRecentTimes(challenge.recentFailureTimes, DAY_MS, now), now];
  const oldestCountedFailureTime = recentFailureTimes.at(-context.config.otp.failuresPerDay);

  if (wrongTryCount < MAX_WRONG_TRY_COUNT && !oldestCountedFailureTime) {
    await updateChallenge(tx, challenge.phoneHash, { wrongTryCount, recentFailureTimes });
    return new AppError(400, 'otp_incorrect', 'code is incorrect', {
      remainingTryCount: MAX_WRONG_TRY_COUNT - wrongTryCount,
    });
  }

  const lockedUntil = oldestCountedFailureTime
    ? addMilliseconds(oldestCountedFailureTime, DAY_MS)
    : addMilliseconds(now, LOCKOUT_MS);
  await updateChallenge(tx, challenge.phoneHash, { codeHash: null, wrongTryCount: 0, recentFailureTimes, lockedUntil });
  return createRetryLaterError('otp_locked', lockedUntil, now);
}

export async function verifyOtp(context: Context, { phone, code }: OtpVerification): Promise<Tokens> {
  const result = await runInTransaction(context.db, async (tx) => {
    const challenge = await lockChallenge(tx, hashPhone(context.config, phone));
    const now = context.clock.now();
    if (challenge) assertNotLocked(challenge, now);
    if (!challenge?.codeHash || challenge.expiresAt <= now) {
      throw new AppError(400, 'otp_expired', 'phone has no unused, unexpired code');
    }
    if (challenge.codeHash !== hashCode(context.config, phone, code)) return recordWrongTry(context, tx, challenge);

    await updateChallenge(tx, challenge.phoneHash, { codeHash: null, wrongTryCount: 0 });
    return startSession(context, tx, await findOrCreateUser(tx, phone, now));
  });

  if (result instanceof AppError) throw result;
  return result;
}
