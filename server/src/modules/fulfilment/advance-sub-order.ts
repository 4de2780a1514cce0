import type { Seller } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { lockOrderAndSubOrder } from '../orders/lock-order';
import { changeStatus, type StatusChange } from './change-status';
import type { ShipmentInput, TrackingUpdateInput } from './schemas';

type Step = Pick<StatusChange, 'status' | 'courier' | 'awb'>;

/** Does nothing when the sub-order already reflects `step`, so that a request can be repeated. */
function advanceSubOrder(context: Context, seller: Seller, subOrderId: string, step: Step): Promise<void> {
  return runInTransaction(context.db, async (tx) => {
    const locked = await lockOrderAndSubOrder(tx, { subOrderId, sellerId: seller.companyId });
    const { status, courier, awb } = locked.subOrder;
    const isRepeat = status === step.status && courier === (step.courier ?? courier) && awb === (step.awb ?? awb);
    if (!isRepeat) await changeStatus(tx, locked, { ...step, actor: 'seller', at: context.clock.now() });
  });
}

export function acceptSubOrder(context: Context, seller: Seller, subOrderId: string): Promise<void> {
  return advanceSubOrder(context, seller, subOrderId, { status: 'accepted' });
}

export function shipSubOrder(
  context: Context,
  seller: Seller,
  { subOrderId, ...shipment }: ShipmentInput & { subOrderId: string },
): Promise<void> {
  return advanceSubOrder(context, seller, subOrderId, { status: 'shipped', ...shipment });
}

export function deliverSubOrder(context: Context, seller: Seller, subOrderId: string): Promise<void> {
  return advanceSubOrder(context, seller, subOrderId, { status: 'delivered' });
}

/** Acts on the seller's behalf, because a closed or unverified seller cannot finish a shipment that is in transit. */
export async function deliverSubOrderAsOperator(context: Context, tx: Transaction, subOrderId: string): Promise<void> {
  const locked = await lockOrderAndSubOrder(tx, { subOrderId });
  await changeStatus(tx, locked, { actor: 'seller', status: 'delivered', at: context.clock.now() });
}

/** Every call adds a tracking event, so only `request` makes a repetition harmless. */
export async function addTrackingUpdate(
  context: Context,
  seller: Seller,
  { subOrderId, ...update }: TrackingUpdateInput & { subOrderId: string },
  request?: IdempotentRequest,
): Promise<void> {
  await runIdempotently(context, request, async (tx) => {
    const locked = await lockOrderAndSubOrder(tx, { subOrderId, sellerId: seller.companyId });
    await changeStatus(tx, locked, { ...update, actor: 'seller', status: 'in_transit', at: context.clock.now() });
    return {};
  });
}
