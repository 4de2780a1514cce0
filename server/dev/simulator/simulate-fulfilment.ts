import { OPEN_SUB_ORDER_STATUSES, type SubOrderStatus } from '@dhuri/domain';
import { and, eq, inArray, isNotNull, max } from 'drizzle-orm';
import type { Seller } from '../../src/actors';
import type { Context } from '../../src/context';
import { subOrders, trackingEvents } from '../../src/db/schema/orders';
import {
  acceptSubOrder,
  addTrackingUpdate,
  deliverSubOrder,
  shipSubOrder,
} from '../../src/modules/fulfilment/advance-sub-order';
import { issueSampleInvoice } from './sample-invoice';

/** Long enough to read each status, and to cancel an order before it is accepted. */
export const STEP_INTERVAL_MS = 30_000;

const FIRST_AWB = 741_022_890_000;

interface OpenSubOrder {
  subOrderId: string;
  number: number;
  status: SubOrderStatus;
  hasInvoice: boolean;
  lastEventAt: Date | null;
}

function listOpenSubOrders({ db }: Context, seller: Seller): Promise<OpenSubOrder[]> {
  const { id, number, status, hasInvoice } = subOrders;
  return db
    .select({ subOrderId: id, number, status, hasInvoice, lastEventAt: max(trackingEvents.at) })
    .from(subOrders)
    .innerJoin(trackingEvents, eq(trackingEvents.subOrderId, id))
    .where(
      and(
        eq(subOrders.sellerId, seller.companyId),
        isNotNull(subOrders.confirmedAt),
        inArray(status, OPEN_SUB_ORDER_STATUSES),
      ),
    )
    .groupBy(id);
}

async function takeNextStep(
  context: Context,
  seller: Seller,
  { subOrderId, number, status, hasInvoice }: OpenSubOrder,
): Promise<void> {
  if (status === 'placed') return acceptSubOrder(context, seller, subOrderId);
  if (!hasInvoice) await issueSampleInvoice(context, seller, subOrderId);

  if (status === 'accepted') {
    return shipSubOrder(context, seller, { subOrderId, courier: 'Tezraftar Cargo', awb: String(FIRST_AWB + number) });
  }
  if (status === 'shipped') return addTrackingUpdate(context, seller, { subOrderId, note: 'Reached the delivery hub' });
  return deliverSubOrder(context, seller, subOrderId);
}

/** Moves each open sub-order of `sellers` one step, once it has had its status for `STEP_INTERVAL_MS`. */
export async function simulateFulfilment(context: Context, sellers: Seller[]): Promise<void> {
  const cutoffMs = context.clock.now().getTime() - STEP_INTERVAL_MS;
  for (const seller of sellers) {
    for (const subOrder of await listOpenSubOrders(context, seller)) {
      if (Number(subOrder.lastEventAt) <= cutoffMs) await takeNextStep(context, seller, subOrder);
    }
  }
}
