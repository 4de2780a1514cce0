import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, isUniqueViolation, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { AppError } from '../../errors';
import { refreshSellerListings } from '../catalog/seller-listings';
import type { NotificationType } from '../notifications/notification-content';
import { notify } from '../notifications/notify';
import type { CompanyRow } from './lock-company';

const UNIQUE_GSTIN_CONSTRAINTS = ['companies_verified_seller_gstin', 'credit_accounts_gstin'];

interface CompanyUpdate {
  companyId: string;
  changes: Partial<CompanyRow>;
  notificationType?: NotificationType;
}

/** Changes a locked company, keeps its listings consistent with its verification, and tells its members. */
export async function updateCompany(
  context: Context,
  tx: Transaction,
  { companyId, changes, notificationType }: CompanyUpdate,
): Promise<CompanyRow> {
  try {
    const company = getOnlyRow(await tx.update(companies).set(changes).where(eq(companies.id, companyId)).returning());
    if (changes.verification) await refreshSellerListings(tx, companyId);
    await notify(tx, context.clock.now(), [
      {
        to: { companyId },
        event: { name: 'account.updated', data: {} },
        notification: notificationType && { type: notificationType, target: { kind: 'account', id: companyId } },
      },
    ]);
    return company;
  } catch (error) {
    if (!UNIQUE_GSTIN_CONSTRAINTS.some((name) => isUniqueViolation(error, name))) throw error;
    throw new AppError(409, 'gstin_in_use', 'Another verified seller or credit account has this GSTIN');
  }
}
