import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, isUniqueViolation, type Transaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { AppError } from '../../errors';
import type { NotificationType } from '../notifications/notification-content';
import { notify } from '../notifications/notify';
import type { CompanyRow } from './lock-company';

interface CompanyUpdate {
  companyId: string;
  changes: Partial<CompanyRow>;
  notificationType?: NotificationType;
}

/** Applies an operator's change to a locked company and announces it to the members. */
export async function updateCompany(
  context: Context,
  tx: Transaction,
  { companyId, changes, notificationType }: CompanyUpdate,
): Promise<CompanyRow> {
  try {
    const company = getOnlyRow(await tx.update(companies).set(changes).where(eq(companies.id, companyId)).returning());
    await notify(tx, context.clock.now(), [
      {
        to: { companyId },
        event: { name: 'account.updated', data: {} },
        notification: notificationType && { type: notificationType, target: { kind: 'account', id: companyId } },
      },
    ]);
    return company;
  } catch (error) {
    if (!isUniqueViolation(error, 'companies_verified_seller_gstin')) throw error;
    throw new AppError(409, 'gstin_in_use', 'Another verified seller has this GSTIN');
  }
}
