import { addMilliseconds, HOUR_MS, toIstDate, type IsoDate } from './dates';
import { isSubOrderActive, type SubOrderStatus } from './order-status';

export const CLAIM_REASONS = ['damaged', 'wrong_item', 'not_received'] as const;
export const CLAIM_STATUSES = ['open', 'resolved', 'rejected'] as const;
const CLAIM_PERIOD_MS = 168 * HOUR_MS;

export type ClaimReason = (typeof CLAIM_REASONS)[number];
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];
export type ClaimRefusal = 'claim_not_applicable' | 'claim_already_open' | 'claim_too_early' | 'claim_period_over';
type ClaimEligibility = { ok: true; reasons: readonly ClaimReason[] } | { ok: false; refusal: ClaimRefusal };

interface ClaimSubject {
  status: SubOrderStatus;
  eta: IsoDate;
  deliveredAt: Date | null;
  hasOpenClaim: boolean;
}

/** Returns the last instant at which a claim is accepted. */
export function getClaimDeadline(deliveredAt: Date): Date {
  return addMilliseconds(deliveredAt, CLAIM_PERIOD_MS);
}

/** Before delivery only `not_received` can be claimed, from the day after the ETA. */
export function getClaimEligibility(subject: ClaimSubject, now: Date): ClaimEligibility {
  if (!isSubOrderActive(subject.status)) return { ok: false, refusal: 'claim_not_applicable' };
  if (subject.hasOpenClaim) return { ok: false, refusal: 'claim_already_open' };
  if (subject.deliveredAt === null) {
    const isOverdue = toIstDate(now) > subject.eta;
    return isOverdue ? { ok: true, reasons: ['not_received'] } : { ok: false, refusal: 'claim_too_early' };
  }
  const isInPeriod = now <= getClaimDeadline(subject.deliveredAt);
  return isInPeriod ? { ok: true, reasons: CLAIM_REASONS } : { ok: false, refusal: 'claim_period_over' };
}
