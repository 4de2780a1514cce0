import { formatClaimReference, formatOrderReference, type SubOrderStatus } from '@dhuri/domain';
import { eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { claims } from '../../db/schema/claims';
import { BUYER_NAME, orders, SELLER_NAME, subOrders } from '../../db/schema/orders';
import type { Claim } from './schemas';

export interface ClaimRecord {
  claim: Omit<Claim, 'photos'>;
  photoIds: string[];
  subOrder: { status: SubOrderStatus; totalPaise: number };
}

/** `condition` may refer to the claim, its sub-order and its order. Oldest first. */
export async function listClaims(db: Queryable, condition: SQL | undefined): Promise<ClaimRecord[]> {
  const rows = await db
    .select({
      claim: claims,
      subOrder: { status: subOrders.status, totalPaise: subOrders.totalPaise },
      orderId: orders.id,
      orderNumber: orders.number,
      paymentMode: orders.paymentMode,
      buyerName: BUYER_NAME,
      sellerName: SELLER_NAME,
    })
    .from(claims)
    .innerJoin(subOrders, eq(subOrders.id, claims.subOrderId))
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(condition)
    .orderBy(claims.number);

  return rows.map(
    ({ claim: { number, photoIds, createdAt, closedAt, ...claim }, subOrder, orderNumber, ...order }) => ({
      photoIds,
      subOrder,
      claim: {
        ...claim,
        ...order,
        reference: formatClaimReference(number),
        orderReference: formatOrderReference(orderNumber),
        createdAt: createdAt.toISOString(),
        closedAt: closedAt?.toISOString() ?? null,
      },
    }),
  );
}

export function listOpenClaims(db: Queryable): Promise<ClaimRecord[]> {
  return listClaims(db, eq(claims.status, 'open'));
}
