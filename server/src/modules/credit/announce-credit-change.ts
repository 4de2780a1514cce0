import type { Transaction } from '../../db/database';
import { announceAccountChange } from '../companies/announce-account-change';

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
  return announceAccountChange(tx, now, companyId, { ...content, target: { kind: 'credit', id: companyId } });
}
