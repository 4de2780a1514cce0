import { formatOrderReference } from '@dhuri/domain';
import { and, count, desc, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/database';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { claims } from '../../db/schema/claims';
import { BUYER_NAME, isInvoiceDue, orders, subOrders, type OrderLine } from '../../db/schema/orders';
import { getThumbnailUrl } from '../catalog/image-urls';
import type { SellerOrderCounts, SellerOrderFilter, SellerOrderQuery, SellerOrderSummary } from './schemas';

const FILTER_CONDITIONS = {
  all: sql`true`,
  to_accept: eq(subOrders.status, 'placed'),
  to_ship: eq(subOrders.status, 'accepted'),
  on_the_way: inArray(subOrders.status, ['shipped', 'in_transit']),
  invoice_due: isInvoiceDue(subOrders),
} satisfies Record<SellerOrderFilter, SQL>;

/** A seller cannot see a sub-order until its order is paid or its credit is reserved. */
export function isVisibleToSeller(seller: Seller): SQL | undefined {
  return and(eq(subOrders.sellerId, seller.companyId), isNotNull(subOrders.confirmedAt));
}

export async function listSellerOrders(
  { db }: Context,
  seller: Seller,
  { filter = 'all', cursor }: SellerOrderQuery,
): Promise<Page<SellerOrderSummary>> {
  const rows = await db
    .select({
      summary: {
        id: subOrders.id,
        status: subOrders.status,
        eta: subOrders.eta,
        totalPaise: subOrders.totalPaise,
        hasInvoice: subOrders.hasInvoice,
        buyerName: BUYER_NAME,
        lineCount: sql<number>`jsonb_array_length(${subOrders.lines})`,
      },
      number: subOrders.number,
      orderNumber: orders.number,
      orderedAt: orders.createdAt,
      address: orders.deliveryAddress,
      line: sql<OrderLine>`${subOrders.lines} -> 0`,
      openClaimId: claims.id,
    })
    .from(subOrders)
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .leftJoin(claims, and(eq(claims.subOrderId, subOrders.id), eq(claims.status, 'open')))
    .where(and(isVisibleToSeller(seller), FILTER_CONDITIONS[filter], isBeforeCursor(subOrders.number, cursor)))
    .orderBy(desc(subOrders.number))
    .limit(PAGE_SIZE + 1);

  const page = createPage(rows, (row) => row.number);
  const items = page.items.map(({ summary, orderNumber, orderedAt, address, line, openClaimId }) => ({
    ...summary,
    reference: formatOrderReference(orderNumber),
    orderedAt: orderedAt.toISOString(),
    city: address.city,
    pincode: address.pincode,
    firstLine: { name: line.name, qty: line.qty, unit: line.unit, thumbnailUrl: getThumbnailUrl(line.image) },
    hasOpenClaim: openClaimId !== null,
  }));
  return { items, nextCursor: page.nextCursor };
}

function countMatching(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

export async function countSellerOrders({ db }: Context, seller: Seller): Promise<SellerOrderCounts> {
  const { to_accept: isToAccept, to_ship: isToShip, invoice_due: isWithoutInvoice } = FILTER_CONDITIONS;
  const rows = await db
    .select({
      toAccept: countMatching(isToAccept),
      toShip: countMatching(isToShip),
      invoiceDue: countMatching(isWithoutInvoice),
      needingAction: count(),
    })
    .from(subOrders)
    .where(and(isVisibleToSeller(seller), or(isToAccept, isToShip, isWithoutInvoice)));
  return getOnlyRow(rows);
}
