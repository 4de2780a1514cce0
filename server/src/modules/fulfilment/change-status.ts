import { canTransitionSubOrder, type SubOrderActor, type SubOrderStatus } from '@dhuri/domain';
import type { Transaction } from '../../db/database';
import { AppError } from '../../errors';
import type { LockedSubOrder } from '../orders/lock-order';
import { transitionSubOrder } from '../orders/transition-sub-order';
import { announceToParties } from './announce-to-parties';

export interface StatusChange {
  actor: SubOrderActor;
  status: Exclude<SubOrderStatus, 'placed'>;
  at: Date;
  note?: string;
  courier?: string;
  awb?: string;
}

/** Applies `change` if the transition table allows it, and announces it. */
export async function changeStatus(tx: Transaction, locked: LockedSubOrder, change: StatusChange): Promise<void> {
  const { actor, ...transition } = change;
  const { status, at } = transition;
  const currentStatus = locked.subOrder.status;
  if (!canTransitionSubOrder(actor, currentStatus, status)) {
    const message = `The ${actor} cannot change a sub-order from ${currentStatus} to ${status}`;
    throw new AppError(409, 'invalid_transition', message, { status: currentStatus });
  }

  await transitionSubOrder(tx, locked, transition);
  const changed = { order: locked.order, subOrder: { ...locked.subOrder, status } };
  await announceToParties(tx, changed, { type: `suborder.${status}`, actor, at });
}
