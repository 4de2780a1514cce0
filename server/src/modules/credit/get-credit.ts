import { sumValues } from '@dhuri/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { creditAccounts } from '../../db/schema/credit';
import { listCompanyDues } from './dues';
import type { Credit } from './schemas';

export async function getCredit({ db, clock }: Context, companyId: string): Promise<Credit> {
  const [account] = await db.select().from(creditAccounts).where(eq(creditAccounts.companyId, companyId));
  if (!account) return { account: null, dues: [] };

  const { limitPaise, usedPaise, creditDays } = account;
  const dues = await listCompanyDues(db, companyId, clock.now());
  const overduePaise = sumValues(dues.filter((due) => due.isOverdue).map((due) => due.outstandingPaise));
  return {
    account: { limitPaise, usedPaise, creditDays, overduePaise, availablePaise: Math.max(0, limitPaise - usedPaise) },
    dues,
  };
}
