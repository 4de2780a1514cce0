import { formatOrderReference } from '@dhuri/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { createPage, isBeforeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { creditEntries } from '../../db/schema/credit';
import { orders, subOrders } from '../../db/schema/orders';
import type { CreditEntry } from './schemas';

export async function listCreditEntries(
  { db }: Context,
  companyId: string,
  cursor?: string,
): Promise<Page<CreditEntry>> {
  const rows = await db
    .select({
      entry: creditEntries,
      orderId: orders.id,
      orderNumber: orders.number,
      sellerName: sql<string | null>`${subOrders.seller} ->> 'legalName'`,
    })
    .from(creditEntries)
    .leftJoin(subOrders, eq(subOrders.id, creditEntries.subOrderId))
    .leftJoin(orders, eq(orders.id, subOrders.orderId))
    .where(and(eq(creditEntries.companyId, companyId), isBeforeCursor(creditEntries.number, cursor)))
    .orderBy(desc(creditEntries.number))
    .limit(PAGE_SIZE + 1);

  const { items, nextCursor } = createPage(rows, (row) => row.entry.number);
  return {
    nextCursor,
    items: items.map(({ entry, orderId, orderNumber, sellerName }) => ({
      id: String(entry.number),
      kind: entry.kind,
      amountPaise: entry.amountPaise,
      balancePaise: entry.balancePaise,
      at: entry.at.toISOString(),
      note: entry.note,
      orderId,
      reference: orderNumber === null ? null : formatOrderReference(orderNumber),
      sellerName,
    })),
  };
}
