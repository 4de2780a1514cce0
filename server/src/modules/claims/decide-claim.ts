import { formatClaimReference, isSubOrderOpen } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { claims } from '../../db/schema/claims';
import { AppError, requireFound } from '../../errors';
import { announceToParties } from '../fulfilment/announce-to-parties';
import { lockOrderAndSubOrder, type LockedSubOrder } from '../orders/lock-order';
import { getReturnedPaise, refundOrReleaseCredit } from '../orders/refund-or-release-credit';
import { transitionSubOrder } from '../orders/transition-sub-order';

interface DecisionInput {
  /** The digits of the claim's reference. */
  claimNumber: number;
  /** The explanation that both parties read. */
  outcome: string;
}

interface Decision {
  status: 'resolved' | 'rejected';
  outcome: string;
  refundPaise: number;
  closedAt: Date;
}

/** The sub-order's lock also guards its claims, so the claim's status is read after taking it. */
async function lockOpenClaim(tx: Transaction, claimNumber: number): Promise<LockedSubOrder> {
  const reference = formatClaimReference(claimNumber);
  const isClaim = eq(claims.number, claimNumber);
  const [claim] = await tx.select({ subOrderId: claims.subOrderId }).from(claims).where(isClaim);
  const locked = await lockOrderAndSubOrder(tx, requireFound(claim, `Claim ${reference}`));

  const { status } = getOnlyRow(await tx.select({ status: claims.status }).from(claims).where(isClaim));
  if (status !== 'open') throw new AppError(409, 'claim_closed', `Claim ${reference} is already ${status}`);
  return locked;
}

async function closeClaim(
  tx: Transaction,
  locked: LockedSubOrder,
  claimNumber: number,
  decision: Decision,
): Promise<void> {
  await tx.update(claims).set(decision).where(eq(claims.number, claimNumber));
  await announceToParties(tx, locked, { type: `claim.${decision.status}`, actor: 'operator', at: decision.closedAt });
}

export async function rejectClaim(
  context: Context,
  tx: Transaction,
  { claimNumber, outcome }: DecisionInput,
): Promise<void> {
  const locked = await lockOpenClaim(tx, claimNumber);
  await closeClaim(tx, locked, claimNumber, {
    status: 'rejected',
    outcome,
    refundPaise: 0,
    closedAt: context.clock.now(),
  });
}

/**
 * Upholds a claim, with an optional refund or credit release. If the sub-order is still undelivered, it is
 * cancelled without restocking and all that remains of its total is returned.
 */
export async function resolveClaim(
  context: Context,
  tx: Transaction,
  input: DecisionInput & { refundPaise?: number },
): Promise<{ refundPaise: number; isSubOrderCancelled: boolean }> {
  const { claimNumber, outcome } = input;
  const locked = await lockOpenClaim(tx, claimNumber);
  const { order, subOrder } = locked;
  const at = context.clock.now();

  const isUndelivered = isSubOrderOpen(subOrder.status);
  const remainingPaise = subOrder.totalPaise - (await getReturnedPaise(tx, subOrder.id));
  const refundPaise = input.refundPaise ?? (isUndelivered ? remainingPaise : 0);
  if (isUndelivered && refundPaise < remainingPaise) {
    const message = `Upholding this claim cancels the sub-order, so refundPaise must be ${remainingPaise} or omitted`;
    throw new AppError(409, 'refund_incomplete', message, { remainingPaise });
  }

  if (isUndelivered) await transitionSubOrder(tx, locked, { status: 'cancelled', note: outcome, at });
  if (refundPaise > 0) await refundOrReleaseCredit(tx, locked, { amountPaise: refundPaise, reason: 'claim', at });

  const status = isUndelivered ? 'cancelled' : subOrder.status;
  await closeClaim(tx, { order, subOrder: { ...subOrder, status } }, claimNumber, {
    status: 'resolved',
    outcome,
    refundPaise,
    closedAt: at,
  });
  return { refundPaise, isSubOrderCancelled: isUndelivered };
}
