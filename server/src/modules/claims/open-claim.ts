import { getClaimEligibility, type ClaimReason, type ClaimRefusal } from '@dhuri/domain';
import { and, eq } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { claims } from '../../db/schema/claims';
import { AppError } from '../../errors';
import { attachFiles } from '../files/stored-files';
import { announceToParties } from '../fulfilment/announce-to-parties';
import { lockOrderAndSubOrder, type LockedSubOrder } from '../orders/lock-order';
import { getClaim } from './get-claim';
import type { Claim, ClaimInput } from './schemas';

const REFUSAL_MESSAGES: Record<ClaimRefusal, string> = {
  claim_not_applicable: 'A rejected or cancelled sub-order takes no claim',
  claim_already_open: 'The sub-order already has an open claim',
  claim_too_early: 'The sub-order is not delivered and its ETA has not passed',
  claim_period_over: 'More than 168 hours have passed since delivery',
};

async function assertCanClaim(
  tx: Transaction,
  { subOrder }: LockedSubOrder,
  reason: ClaimReason,
  now: Date,
): Promise<void> {
  const openClaimCount = await tx.$count(claims, and(eq(claims.subOrderId, subOrder.id), eq(claims.status, 'open')));
  const eligibility = getClaimEligibility({ ...subOrder, hasOpenClaim: openClaimCount > 0 }, now);
  if (!eligibility.ok) throw new AppError(409, eligibility.refusal, REFUSAL_MESSAGES[eligibility.refusal]);
  if (!eligibility.reasons.includes(reason)) {
    throw new AppError(409, 'claim_reason_not_allowed', `reason ${reason} requires a delivered sub-order`);
  }
}

export function openClaim(
  context: Context,
  buyer: Buyer,
  input: ClaimInput & { subOrderId: string },
  request?: IdempotentRequest,
): Promise<Claim> {
  return runIdempotently(context, request, async (tx) => {
    const locked = await lockOrderAndSubOrder(tx, { subOrderId: input.subOrderId, buyerCompanyId: buyer.companyId });
    const now = context.clock.now();
    await assertCanClaim(tx, locked, input.reason, now);

    await attachFiles(tx, { userId: buyer.userId, fileIds: input.photoIds, allowedKinds: ['image'] });
    const rows = await tx
      .insert(claims)
      .values({ ...input, status: 'open', createdAt: now })
      .returning({ id: claims.id });
    await announceToParties(tx, locked, { type: 'claim.opened', actor: 'buyer', at: now });
    return getClaim(tx, buyer, getOnlyRow(rows).id);
  });
}
