import { randomInt } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@dhuri/domain';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { otpChallenges } from '../../db/schema/auth';
import { AppError, requireFound } from '../../errors';
import {
  assertNotLocked,
  createRetryLaterError,
  hashCode,
  hashPhone,
  keepRecentTimes,
  lockChallenge,
  updateChallenge,
} from './otp-challenge';
import type { OtpSent } from './schemas';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

function assertCanSend(limits: Config['otp'], recentSendTimes: Date[], now: Date): void {
  const oldestCountedSendTime = recentSendTimes.at(-limits.sendsPerHour);
  if (oldestCountedSendTime)
    throw createRetryLaterError('otp_send_limit', addMilliseconds(oldestCountedSendTime, HOUR_MS), now);

  const lastSendTime = recentSendTimes.at(-1);
  const resendAt = lastSendTime && addMilliseconds(lastSendTime, limits.resendSeconds * 1000);
  if (resendAt && resendAt > now) throw createRetryLaterError('otp_resend_too_soon', resendAt, now);
}

/** Replaces the number's previous code. The count of wrong tries carries over. */
export async function requestOtp(context: Context, phone: string): Promise<OtpSent> {
  const { config } = context;
  const phoneHash = hashPhone(config, phone);
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  await runInTransaction(context.db, async (tx) => {
    await tx.insert(otpChallenges).values({ phoneHash, expiresAt: context.clock.now() }).onConflictDoNothing();
    const challenge = requireFound(await lockChallenge(tx, phoneHash), 'OTP challenge');
    const now = context.clock.now();
    const recentSendTimes = keepRecentTimes(challenge.recentSendTimes, HOUR_MS, now);
    assertNotLocked(challenge, now);
    assertCanSend(config.otp, recentSendTimes, now);

    await updateChallenge(tx, phoneHash, {
      codeHash: hashCode(config, phone, code),
      expiresAt: addMilliseconds(now, CODE_LIFETIME_MS),
      recentSendTimes: [...recentSendTimes, now],
    });
  });

  try {
    await context.sms.send({ phone, templateId: 'sign_in_code', variables: { code } });
  } catch (error) {
    context.logger.error({ error }, 'SMS gateway failed');
    throw new AppError(502, 'sms_unavailable', 'The SMS gateway did not accept the message');
  }
  return { expiresInSeconds: CODE_LIFETIME_MS / 1000, resendAfterSeconds: config.otp.resendSeconds };
}
