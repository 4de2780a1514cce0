import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { deletionRequests } from '../../db/schema/privacy';
import { eraseClaimEvidence } from '../claims/erase-claim-evidence';
import { cancelUnpaidPurchases, cancelUnshippedSales } from './cancel-company-orders';
import { eraseEndedOrderContacts } from './contact-erasure';
import { eraseCompanyIdentity } from './erase-company-identity';

type DeletionRequest = typeof deletionRequests.$inferSelect;

/** Returns the number of the company's sub-orders and claims that cannot be settled yet. */
async function settleClosedCompany(context: Context, companyId: string): Promise<number> {
  await cancelUnpaidPurchases(context, companyId);
  const unpaidSaleCount = await cancelUnshippedSales(context, companyId);
  await runInTransaction(context.db, (tx) => eraseCompanyIdentity(tx, companyId));
  const openClaimCount = await runInTransaction(context.db, (tx) => eraseClaimEvidence(tx, companyId));
  return unpaidSaleCount + openClaimCount;
}

/** Does the steps that depend on orders and claims, and marks the request done when none is left. */
export async function completeDeletion(context: Context, { userId, closedCompanyId }: DeletionRequest): Promise<void> {
  const unsettledCount = closedCompanyId === null ? 0 : await settleClosedCompany(context, closedCompanyId);
  const openOrderCount = await runInTransaction(context.db, (tx) => eraseEndedOrderContacts(tx, userId));
  if (unsettledCount + openOrderCount > 0) return;
  await context.db.update(deletionRequests).set({ status: 'done' }).where(eq(deletionRequests.userId, userId));
}

export async function completeWaitingDeletions(context: Context): Promise<void> {
  const requests = await context.db
    .select()
    .from(deletionRequests)
    .where(and(eq(deletionRequests.status, 'received'), isNotNull(deletionRequests.erasedAt)))
    .orderBy(deletionRequests.requestedAt);
  for (const request of requests) await completeDeletion(context, request);
}
