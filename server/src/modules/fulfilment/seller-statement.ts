import { getIstDayEnd, getIstDayStart, type DateRange } from '@dhuri/domain';
import { and, eq, gte, isNotNull, lt, sql, sum, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { claims } from '../../db/schema/claims';
import { companies } from '../../db/schema/companies';
import { subOrders } from '../../db/schema/orders';

interface SellerStatement {
  sellerId: string;
  legalName: string;
  gstin: string;
  deliveryCount: number;
  deliveredPaise: number;
  refundedPaise: number;
  /** Before any tax withheld. */
  owedPaise: number;
}

function isInRange(column: Column, { from, to }: DateRange): SQL | undefined {
  return and(gte(column, getIstDayStart(from)), lt(column, getIstDayEnd(to)));
}

/**
 * Returns what each seller is owed for a period: its deliveries, less the refunds of claims on delivered sub-orders.
 * A refund counts in the period of its decision, so that the statement of a settled period never changes.
 */
export async function listSellerStatements(
  db: Queryable,
  query: DateRange & { sellerId?: string },
): Promise<SellerStatement[]> {
  const isOfSeller = query.sellerId === undefined ? undefined : eq(subOrders.sellerId, query.sellerId);
  const deliveries = db
    .select({
      sellerId: subOrders.sellerId,
      deliveryCount: sql<number>`count(*)`.as('delivery_count'),
      deliveredPaise: sql<number>`sum(${subOrders.totalPaise})`.as('delivered_paise'),
      refundedPaise: sql<number>`0`.as('refunded_paise'),
    })
    .from(subOrders)
    .where(and(isOfSeller, isInRange(subOrders.deliveredAt, query)))
    .groupBy(subOrders.sellerId);
  const refunds = db
    .select({
      sellerId: subOrders.sellerId,
      deliveryCount: sql<number>`0`.as('delivery_count'),
      deliveredPaise: sql<number>`0`.as('delivered_paise'),
      refundedPaise: sql<number>`${claims.refundPaise}`.as('refunded_paise'),
    })
    .from(claims)
    .innerJoin(subOrders, eq(subOrders.id, claims.subOrderId))
    .where(
      and(
        isOfSeller,
        isNotNull(subOrders.deliveredAt),
        eq(claims.status, 'resolved'),
        isInRange(claims.closedAt, query),
      ),
    );
  const entries = deliveries.unionAll(refunds).as('entries');

  const rows = await db
    .select({
      sellerId: companies.id,
      legalName: companies.legalName,
      gstin: companies.gstin,
      deliveryCount: sum(entries.deliveryCount).mapWith(Number),
      deliveredPaise: sum(entries.deliveredPaise).mapWith(Number),
      refundedPaise: sum(entries.refundedPaise).mapWith(Number),
    })
    .from(entries)
    .innerJoin(companies, eq(companies.id, entries.sellerId))
    .groupBy(companies.id)
    .orderBy(companies.legalName);
  return rows.map((row) => ({ ...row, owedPaise: row.deliveredPaise - row.refundedPaise }));
}
