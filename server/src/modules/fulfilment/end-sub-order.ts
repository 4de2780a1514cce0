import type { Buyer, Seller } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { releaseStock } from '../catalog/stock';
import { lockOrderAndSubOrder, type LockedSubOrder } from '../orders/lock-order';
import { refundOrReleaseCredit } from '../orders/refund-or-release-credit';
import { changeStatus, type StatusChange } from './change-status';

interface ReasonInput {
  subOrderId: string;
  /** Shown to the other party in the timeline. */
  reason: string;
}

/** Returns the stock and the money. Does nothing when the sub-order already has the status, so both return once. */
async function endSubOrder(
  tx: Transaction,
  locked: LockedSubOrder,
  change: StatusChange & { status: 'rejected' | 'cancelled' },
): Promise<void> {
  const { status, lines, totalPaise } = locked.subOrder;
  if (status === change.status) return;

  await changeStatus(tx, locked, change);
  await releaseStock(tx, lines);
  await refundOrReleaseCredit(tx, locked, { amountPaise: totalPaise, reason: change.status, at: change.at });
}

export function rejectSubOrder(context: Context, seller: Seller, { subOrderId, reason }: ReasonInput): Promise<void> {
  return runInTransaction(context.db, async (tx) => {
    const locked = await lockOrderAndSubOrder(tx, { subOrderId, sellerId: seller.companyId });
    await endSubOrder(tx, locked, { actor: 'seller', status: 'rejected', note: reason, at: context.clock.now() });
  });
}

export function cancelSubOrder(context: Context, buyer: Buyer, subOrderId: string): Promise<void> {
  return runInTransaction(context.db, async (tx) => {
    const locked = await lockOrderAndSubOrder(tx, { subOrderId, buyerCompanyId: buyer.companyId });
    await endSubOrder(tx, locked, { actor: 'buyer', status: 'cancelled', at: context.clock.now() });
  });
}

export async function cancelSubOrderAsOperator(
  context: Context,
  tx: Transaction,
  { subOrderId, reason }: ReasonInput,
): Promise<void> {
  const locked = await lockOrderAndSubOrder(tx, { subOrderId });
  await endSubOrder(tx, locked, { actor: 'operator', status: 'cancelled', note: reason, at: context.clock.now() });
}
