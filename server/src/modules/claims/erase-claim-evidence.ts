import { eq } from 'drizzle-orm';
import { isAnyOf } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { claims } from '../../db/schema/claims';
import { files } from '../../db/schema/files';
import { orders, subOrders } from '../../db/schema/orders';
import { deleteFiles } from '../files/delete-files';

/** Erases the descriptions and photos of a buyer's decided claims. Returns the number of claims that are still open. */
export async function eraseClaimEvidence(tx: Transaction, buyerCompanyId: string): Promise<number> {
  const buyerClaims = await tx
    .select({ id: claims.id, status: claims.status, photoIds: claims.photoIds })
    .from(claims)
    .innerJoin(subOrders, eq(subOrders.id, claims.subOrderId))
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(eq(orders.buyerCompanyId, buyerCompanyId));
  const decidedClaims = buyerClaims.filter((claim) => claim.status !== 'open');
  const claimIds = decidedClaims.map((claim) => claim.id);
  const photoIds = decidedClaims.flatMap((claim) => claim.photoIds);

  await tx.update(claims).set({ description: '', photoIds: [] }).where(isAnyOf(claims.id, claimIds));
  await deleteFiles(tx, isAnyOf(files.id, photoIds));
  return buyerClaims.length - decidedClaims.length;
}
