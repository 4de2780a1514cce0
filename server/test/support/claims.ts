import { runInTransaction } from '../../src/db/database';
import { rejectClaim, resolveClaim } from '../../src/modules/claims/decide-claim';
import { openClaim } from '../../src/modules/claims/open-claim';

function createDecision(claim) {
  return { claimNumber: Number(claim.reference.replace('CL-', '')), outcome: 'Decided from the photos' };
}

export function createClaim(context, { buyer, subOrderId }, reason = 'damaged') {
  return openClaim(context, buyer, { subOrderId, reason, description: 'Two flutes are chipped', photoIds: [] });
}

export function upholdClaim(context, claim, refundPaise?) {
  return runInTransaction(context.db, (tx) => resolveClaim(context, tx, { ...createDecision(claim), refundPaise }));
}

export function declineClaim(context, claim) {
  return runInTransaction(context.db, (tx) => rejectClaim(context, tx, createDecision(claim)));
}
