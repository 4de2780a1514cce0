import { createHmac } from 'node:crypto';
import { addMilliseconds } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import type { Config } from '../../config';
import type { Transaction } from '../../db/database';
import { otpChallenges } from '../../db/schema/auth';
import { AppError } from '../../errors';

export type OtpChallenge = typeof otpChallenges.$inferSelect;

function calculateHmac(config: Config, value: string): string {
  return createHmac('sha256', config.authSecret).update(value).digest('base64url');
}

export function hashPhone(config: Config, phone: string): string {
  return calculateHmac(config, `phone:${phone}`);
}

export function hashCode(config: Config, phone: string, code: string): string {
  return calculateHmac(config, `code:${phone}:${code}`);
}

/** The row lock makes concurrent tries count one by one. */
export async function lockChallenge(tx: Transaction, phoneHash: string): Promise<OtpChallenge | undefined> {
  const [challenge] = await tx.select().from(otpChallenges).where(eq(otpChallenges.phoneHash, phoneHash)).for('update');
  return challenge;
}

export async function updateChallenge(
  tx: Transaction,
  phoneHash: string,
  changes: Partial<OtpChallenge>,
): Promise<void> {
  await tx.update(otpChallenges).set(changes).where(eq(otpChallenges.phoneHash, phoneHash));
}

export function keepRecentTimes(times: Date[], windowMs: number, now: Date): Date[] {
  return times.filter((time) => addMilliseconds(time, windowMs) > now);
}

export function createRetryLaterError(code: string, retryAt: Date, now: Date): AppError {
  const retryAfterSeconds = Math.ceil((retryAt.getTime() - now.getTime()) / 1000);
  return new AppError(429, code, `This phone number can try again in ${retryAfterSeconds} seconds`, {
    retryAfterSeconds,
  });
}

export function assertNotLocked({ lockedUntil }: OtpChallenge, now: Date): void {
  if (lockedUntil && lockedUntil > now) throw createRetryLaterError('otp_locked', lockedUntil, now);
}
