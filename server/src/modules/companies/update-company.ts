import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, isUniqueViolation, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { AppError } from '../../errors';
import type { NotificationType } from '../notifications/notification-content';
import { announceAccountChange } from './announce-account-change';
import type { CompanyRow } from './lock-company';

const UNIQUE_GSTIN_CONSTRAINTS = ['companies_verified_seller_gstin', 'credit_accounts_gstin'];

interface CompanyUpdate {
  companyId: string;
  changes: Partial<CompanyRow>;
  notificationType?: NotificationType;
}

/** Changes a locked company and notifies its members. */
export async function updateCompany(
  context: Context,
  tx: Transaction,
  { companyId, changes, notificationType }: CompanyUpdate,
): Promise<CompanyRow> {
  try {
    const company = getOnlyRow(await tx.update(companies).set(changes).where(eq(companies.id, companyId)).returning());
    const notification = notificationType && {
      type: notificationType,
      target: { kind: 'account' as const, id: companyId },
    };
    await announceAccountChange(tx, context.clock.now(), companyId, notification);
    return company;
  } catch (error) {
    if (!UNIQUE_GSTIN_CONSTRAINTS.some((name) => isUniqueViolation(error, name))) throw error;
    throw new AppError(409, 'gstin_in_use', 'Another verified seller or credit account has this GSTIN');
  }
}
