import type { Transaction } from '../../db/database';
import type { NotificationContent } from '../notifications/notification-content';
import { notify } from '../notifications/notify';

/** Makes the members' devices refetch the company, its team and its credit. */
export function announceAccountChange(
  tx: Transaction,
  now: Date,
  companyId: string,
  notification?: NotificationContent,
): Promise<void> {
  return notify(tx, now, [{ to: { companyId }, event: { name: 'account.updated', data: {} }, notification }]);
}
