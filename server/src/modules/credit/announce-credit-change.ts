import type { Transaction } from '../../db/database';
import { notify } from '../notifications/notify';

interface CreditChange {
  companyId: string;
  type: 'credit.updated' | 'credit.repaid';
  amountPaise: number;
}

export function announceCreditChange(
  tx: Transaction,
  now: Date,
  { companyId, ...content }: CreditChange,
): Promise<void> {
  return notify(tx, now, [
    {
      to: { companyId },
      notification: { ...content, target: { kind: 'credit', id: companyId } },
      event: { name: 'account.updated', data: {} },
    },
  ]);
}
