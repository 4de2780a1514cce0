import { formatClaimReference } from '@dhuri/domain';
import { and, eq, or } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { claims } from '../../db/schema/claims';
import { orders, subOrders } from '../../db/schema/orders';
import { createNotFoundError, requireFound } from '../../errors';
import type { Download } from '../files/download';
import { downloadFile, listAttachments } from '../files/stored-files';
import { listClaims, type ClaimRecord } from './list-claims';
import type { Claim } from './schemas';

/** The buyer and the seller both see a claim. */
async function getVisibleClaim(db: Queryable, { companyId }: CompanyActor, claimId: string): Promise<ClaimRecord> {
  const isParty = or(eq(orders.buyerCompanyId, companyId), eq(subOrders.sellerId, companyId));
  const [record] = await listClaims(db, and(eq(claims.id, claimId), isParty));
  return requireFound(record, 'Claim');
}

export async function getClaim(db: Queryable, actor: CompanyActor, claimId: string): Promise<Claim> {
  const { claim, photoIds } = await getVisibleClaim(db, actor, claimId);
  return { ...claim, photos: await listAttachments(db, photoIds, `/claims/${claimId}/photos`) };
}

export async function downloadClaimPhoto(
  context: Context,
  actor: CompanyActor,
  input: { claimId: string; fileId: string },
): Promise<Download> {
  const { photoIds } = await getVisibleClaim(context.db, actor, input.claimId);
  if (!photoIds.includes(input.fileId)) throw createNotFoundError('Photo');
  return downloadFile(context, input.fileId);
}

/** For the operator. `claimNumber` is the number in the claim's reference. */
export async function getClaimByNumber(db: Queryable, claimNumber: number): Promise<ClaimRecord> {
  const [record] = await listClaims(db, eq(claims.number, claimNumber));
  return requireFound(record, `Claim ${formatClaimReference(claimNumber)}`);
}
