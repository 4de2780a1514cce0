import type { DateRange, IsoDate } from '@dhuri/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Queryable } from '../../db/database';
import { invoices } from '../../db/schema/invoices';
import { orders, subOrders, type OrderLine, type PartySnapshot } from '../../db/schema/orders';
import { isInvoiceInRange } from './purchase-conditions';

export const BATCH_SIZE = 100;

export interface ExportedInvoice {
  subOrderId: string;
  fileId: string;
  invoiceNo: string;
  invoiceDate: IsoDate;
  seller: PartySnapshot;
  lines: OrderLine[];
  totalPaise: number;
  deliveryStateCode: string;
  orderNumber: number;
  poNumber: string | null;
}

function readBatch(db: Queryable, buyer: Buyer, range: DateRange, after?: ExportedInvoice): Promise<ExportedInvoice[]> {
  return db
    .select({
      subOrderId: invoices.subOrderId,
      fileId: invoices.fileId,
      invoiceNo: invoices.invoiceNo,
      invoiceDate: invoices.invoiceDate,
      seller: subOrders.seller,
      lines: subOrders.lines,
      totalPaise: subOrders.totalPaise,
      deliveryStateCode: sql<string>`${orders.deliveryAddress} ->> 'stateCode'`,
      orderNumber: orders.number,
      poNumber: orders.poNumber,
    })
    .from(invoices)
    .innerJoin(subOrders, eq(subOrders.id, invoices.subOrderId))
    .innerJoin(orders, eq(orders.id, subOrders.orderId))
    .where(
      and(
        isInvoiceInRange(buyer, range),
        after && sql`(${invoices.invoiceDate}, ${invoices.subOrderId}) > (${after.invoiceDate}, ${after.subOrderId})`,
      ),
    )
    .orderBy(invoices.invoiceDate, invoices.subOrderId)
    .limit(BATCH_SIZE);
}

/** Yields the current invoices in `range` by date. It holds one batch in memory, and no connection between batches. */
export async function* readInvoices(db: Queryable, buyer: Buyer, range: DateRange): AsyncGenerator<ExportedInvoice> {
  let batch: ExportedInvoice[] = [];
  do {
    batch = await readBatch(db, buyer, range, batch.at(-1));
    yield* batch;
  } while (batch.length === BATCH_SIZE);
}
