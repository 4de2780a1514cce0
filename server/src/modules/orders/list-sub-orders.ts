import { formatClaimReference, sumTaxAmounts, sumValues } from '@dhuri/domain';
import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { selectJsonArray, type SqlValue } from '../../db/json';
import { claims } from '../../db/schema/claims';
import { creditEntries } from '../../db/schema/credit';
import { invoices } from '../../db/schema/invoices';
import { subOrders, trackingEvents } from '../../db/schema/orders';
import { refunds } from '../../db/schema/payments';
import { getThumbnailUrl } from '../catalog/image-urls';
import { REFUND_COLUMNS } from '../payments/schemas';
import type { SubOrder } from './sub-order-schemas';

const SUB_ORDER_FIELDS = {
  id: subOrders.id,
  status: subOrders.status,
  sellerId: subOrders.sellerId,
  seller: subOrders.seller,
  lines: subOrders.lines,
  taxSplit: subOrders.taxSplit,
  subtotalPaise: subOrders.subtotalPaise,
  shippingPaise: subOrders.shippingPaise,
  taxPaise: subOrders.taxPaise,
  totalPaise: subOrders.totalPaise,
  eta: subOrders.eta,
  courier: subOrders.courier,
  awb: subOrders.awb,
  deliveredAt: subOrders.deliveredAt,
  events: selectJsonArray(
    { status: trackingEvents.status, note: trackingEvents.note, at: trackingEvents.at },
    sql`from ${trackingEvents} where ${trackingEvents.subOrderId} = ${subOrders.id} order by ${trackingEvents.number}`,
  ),
  currentInvoices: selectJsonArray(
    { invoiceNo: invoices.invoiceNo, invoiceDate: invoices.invoiceDate, uploadedAt: invoices.uploadedAt },
    sql`from ${invoices} where ${invoices.subOrderId} = ${subOrders.id} and ${invoices.isCurrent}`,
  ),
  refunds: selectJsonArray(
    REFUND_COLUMNS,
    sql`from ${refunds} where ${refunds.subOrderId} = ${subOrders.id} order by ${refunds.number}`,
  ),
  creditReleases: selectJsonArray(
    { amountPaise: creditEntries.amountPaise },
    sql`from ${creditEntries} where ${creditEntries.subOrderId} = ${subOrders.id} and ${creditEntries.kind} = 'release'`,
  ),
  claims: selectJsonArray(
    {
      id: claims.id,
      number: claims.number,
      reason: claims.reason,
      status: claims.status,
      description: claims.description,
      outcome: claims.outcome,
      refundPaise: claims.refundPaise,
      createdAt: claims.createdAt,
      closedAt: claims.closedAt,
    },
    sql`from ${claims} where ${claims.subOrderId} = ${subOrders.id} order by ${claims.number} desc`,
  ),
};

type SubOrderData = SqlValue<ReturnType<typeof selectJsonArray<typeof SUB_ORDER_FIELDS>>>[number];

/** A subquery for the sub-orders that match `condition`. Pass each result to `formatSubOrder`. */
export function selectSubOrders(condition: SQL): SQL<SubOrderData[]> {
  return selectJsonArray(SUB_ORDER_FIELDS, sql`from ${subOrders} where ${condition} order by ${subOrders.number}`);
}

export function formatSubOrder({ sellerId, currentInvoices, creditReleases, ...subOrder }: SubOrderData): SubOrder {
  return {
    ...subOrder,
    ...sumTaxAmounts(subOrder.lines),
    seller: { id: sellerId, ...subOrder.seller },
    lines: subOrder.lines.map(({ image, ...line }) => ({ ...line, thumbnailUrl: getThumbnailUrl(image) })),
    invoice: currentInvoices[0] ?? null,
    creditReleasedPaise: sumValues(creditReleases.map((release) => release.amountPaise)),
    claims: subOrder.claims.map(({ number, ...claim }) => ({ ...claim, reference: formatClaimReference(number) })),
  };
}

/** `condition` may refer only to the columns of `subOrders`. */
export async function listSubOrders(db: Queryable, condition: SQL): Promise<SubOrder[]> {
  const { rows } = await db.execute<{ data: SubOrderData[] }>(sql`select ${selectSubOrders(condition)} as data`);
  return rows.flatMap((row) => row.data).map(formatSubOrder);
}
