import { formatOrderReference, getMonthRange } from '@dhuri/domain';
import { and, between, count, desc, eq, isNotNull, notInArray, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { invoices } from '../../db/schema/invoices';
import { orders, subOrders } from '../../db/schema/orders';
import { DateSchema } from '../../http/fields';
import type { Buyer } from '../auth/actors';
import type { InvoiceListQuery, InvoiceMonth, Purchase } from './schemas';

const PositionSchema = z.tuple([z.boolean(), DateSchema, z.int()]);

export const isActiveSubOrder = notInArray(subOrders.status, ['rejected', 'cancelled']);

const isCurrentInvoice = and(eq(invoices.subOrderId, subOrders.id), eq(invoices.isCurrent, true));
const lacksInvoice = sql<boolean>`(${invoices.id} is null)`;
const purchaseDate = sql<string>`coalesce(${invoices.invoiceDate}, (${orders.createdAt} at time zone 'Asia/Kolkata')::date)`;
const purchaseMonth = sql<string>`to_char(${purchaseDate}, 'YYYY-MM')`;

/** A purchase is a paid or credit sub-order that was neither rejected nor cancelled. */
function isPurchaseOf(buyer: Buyer): SQL | undefined {
  return and(eq(orders.buyerCompanyId, buyer.companyId), isNotNull(orders.confirmedAt), isActiveSubOrder);
}

function sumInvoiced(column: Column): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where not ${lacksInvoice}), 0)`.mapWith(Number);
}

/** Returns the months that have purchases, newest first. */
export function listInvoiceMonths({ db }: Context, buyer: Buyer): Promise<InvoiceMonth[]> {
  return db
    .select({
      month: purchaseMonth,
      invoiceCount: count(invoices.id),
      missingCount: sql`count(*) filter (where ${lacksInvoice})`.mapWith(Number),
      totalPaise: sumInvoiced(subOrders.totalPaise),
      taxPaise: sumInvoiced(subOrders.taxPaise),
    })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .leftJoin(invoices, isCurrentInvoice)
    .where(isPurchaseOf(buyer))
    .groupBy(purchaseMonth)
    .orderBy(desc(purchaseMonth));
}

function isAfterCursor(cursor: string | undefined): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [isMissing, date, number] = decodeCursor(cursor, PositionSchema);
  return sql`(${lacksInvoice}, ${purchaseDate}, ${subOrders.number}) < (${isMissing}, ${date}, ${number})`;
}

/** Returns a month's purchases: first those without an invoice, then the others, each newest first. */
export async function listPurchases(
  { db }: Context,
  buyer: Buyer,
  { month, cursor }: InvoiceListQuery,
): Promise<Page<Purchase>> {
  const { from, to } = getMonthRange(month);
  const rows = await db
    .select({
      number: subOrders.number,
      orderNumber: orders.number,
      purchase: {
        id: subOrders.id,
        orderId: orders.id,
        sellerName: sql<string>`${subOrders.seller} ->> 'legalName'`,
        date: purchaseDate,
        invoiceNo: invoices.invoiceNo,
        totalPaise: subOrders.totalPaise,
        taxPaise: subOrders.taxPaise,
      },
    })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .leftJoin(invoices, isCurrentInvoice)
    .where(and(isPurchaseOf(buyer), between(purchaseDate, from, to), isAfterCursor(cursor)))
    .orderBy(desc(lacksInvoice), desc(purchaseDate), desc(subOrders.number))
    .limit(PAGE_SIZE + 1);

  const page = createPage(rows, ({ purchase, number }) => [purchase.invoiceNo === null, purchase.date, number]);
  const items = page.items.map(({ purchase, orderNumber }) => ({
    ...purchase,
    reference: formatOrderReference(orderNumber),
  }));
  return { items, nextCursor: page.nextCursor };
}
