import { isSubOrderActive, sumValues } from '@dhuri/domain';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { buildJsonObject, selectJsonArray, type SqlValue } from '../../db/json';
import { createPage, decodeCursor, PAGE_SIZE, type Page } from '../../db/paging';
import { orders, subOrders } from '../../db/schema/orders';
import { refunds } from '../../db/schema/payments';
import { getThumbnailUrl } from '../catalog/image-urls';
import { commonOrderJson, formatCommonOrderFields } from './order-fields';
import type { OrderListQuery, OrderSummary } from './order-schemas';

/** The statuses are SQL literals, so that the prepared plan can use the partial index `orders_active`. */
const FILTER_CONDITIONS = {
  all: undefined,
  active: sql`${orders.status} in ('payment_pending', 'placed', 'partially_shipped')`,
  completed: sql`${orders.status} = 'completed'`,
};

const summaryJson = buildJsonObject({
  common: commonOrderJson,
  preview: orders.preview,
  subOrders: selectJsonArray(
    {
      status: subOrders.status,
      eta: subOrders.eta,
      hasInvoice: subOrders.hasInvoice,
    },
    sql`from ${subOrders} where ${subOrders.orderId} = ${orders.id}`,
  ),
  refunds: selectJsonArray(
    { amountPaise: refunds.amountPaise, paidAt: refunds.paidAt },
    sql`from ${refunds} where ${refunds.orderId} = ${orders.id} order by ${refunds.paidAt} nulls last`,
  ),
});

/** The limit is a literal too: with a parameter there, PostgreSQL would plan the query again on every call. */
function defineListQuery(filter: OrderListQuery['filter']) {
  const condition = and(
    eq(orders.buyerCompanyId, sql.placeholder('companyId')),
    lt(orders.number, sql.placeholder('beforeNumber')),
    FILTER_CONDITIONS[filter],
  );
  const source = sql`(select * from ${orders} where ${condition}
    order by ${orders.number} desc limit ${sql.raw(String(PAGE_SIZE + 1))}) as ${orders}`;
  return definePreparedQuery((db) =>
    db.select({ summary: summaryJson }).from(source).orderBy(desc(orders.number)).prepare(`list_${filter}_orders`),
  );
}

const LIST_QUERIES = {
  all: defineListQuery('all'),
  active: defineListQuery('active'),
  completed: defineListQuery('completed'),
};

function formatOrderSummary({ common, preview, ...row }: SqlValue<typeof summaryJson>): OrderSummary {
  const awaitedSubOrders = row.subOrders.filter(({ status }) => isSubOrderActive(status) && status !== 'delivered');
  const lastRefund = row.refunds.at(-1);
  return {
    ...formatCommonOrderFields(common, row.subOrders),
    lineCount: preview.lineCount,
    previewLines: preview.lines.map(({ name, image }) => ({ name, thumbnailUrl: getThumbnailUrl(image) })),
    nextEta: awaitedSubOrders.map((subOrder) => subOrder.eta).sort()[0] ?? null,
    hasInvoice: row.subOrders.some((subOrder) => subOrder.hasInvoice),
    refund: lastRefund
      ? { amountPaise: sumValues(row.refunds.map((refund) => refund.amountPaise)), paidAt: lastRefund.paidAt }
      : null,
  };
}

export async function listOrders({ db }: Context, buyer: Buyer, query: OrderListQuery): Promise<Page<OrderSummary>> {
  const beforeNumber = query.cursor === undefined ? Number.MAX_SAFE_INTEGER : decodeCursor(query.cursor, z.int());
  const rows = await LIST_QUERIES[query.filter](db).execute({ companyId: buyer.companyId, beforeNumber });
  const { items, nextCursor } = createPage(rows, (row) => row.summary.common.number);
  return { items: items.map((row) => formatOrderSummary(row.summary)), nextCursor };
}
