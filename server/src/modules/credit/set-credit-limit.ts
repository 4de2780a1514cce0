import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { isUniqueViolation, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { creditAccounts } from '../../db/schema/credit';
import { AppError, requireFound } from '../../errors';
import { announceCreditChange } from './announce-credit-change';

interface CreditLimitInput {
  companyId: string;
  /** Zero stops new credit orders. Dues remain. */
  limitPaise: number;
  /** Applies to later orders. */
  creditDays: number;
}

export async function setCreditLimit({ clock }: Context, tx: Transaction, input: CreditLimitInput): Promise<void> {
  const { companyId, limitPaise, creditDays } = input;
  const [company] = await tx
    .select({ gstin: companies.gstin })
    .from(companies)
    .where(and(eq(companies.id, companyId), eq(companies.kind, 'buyer')));
  const { gstin } = requireFound(company, 'Buyer company');

  try {
    await tx
      .insert(creditAccounts)
      .values({ companyId, gstin, limitPaise, creditDays })
      .onConflictDoUpdate({ target: creditAccounts.companyId, set: { limitPaise, creditDays } });
  } catch (error) {
    if (!isUniqueViolation(error, 'credit_accounts_gstin')) throw error;
    throw new AppError(
      409,
      'duplicate_credit_account',
      `Another company with GSTIN ${gstin} has a credit limit or unpaid dues`,
    );
  }
  await announceCreditChange(tx, clock.now(), { companyId, type: 'credit.updated', amountPaise: limitPaise });
}
