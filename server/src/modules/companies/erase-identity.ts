import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { companies, users } from '../../db/schema/companies';
import { announceAccountChange } from './announce-account-change';
import type { CompanyRow } from './lock-company';
import { updateCompany } from './update-company';
import { leaveCompany } from './users';

export const ANONYMOUS_COMPANY = {
  legalName: 'Deleted company',
  gstin: '',
  billingAddress: { line1: '', city: '', pincode: '', stateCode: '' },
};

/** The row remains, because orders refer to it. The number is free to sign up again. */
export async function anonymiseUser(tx: Transaction, userId: string, now: Date): Promise<void> {
  await leaveCompany(tx, userId);
  await tx.update(users).set({ phone: null, name: null, deletedAt: now }).where(eq(users.id, userId));
}

/**
 * Call it after a member has left the locked company. The longest-standing member manages the team,
 * and a company without members closes. Returns whether it closed.
 */
export async function reassignManagerOrCloseCompany(
  context: Context,
  tx: Transaction,
  company: CompanyRow,
): Promise<boolean> {
  const companyId = company.id;
  const now = context.clock.now();
  const [successor] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.companyId, companyId))
    .orderBy(desc(users.isTeamManager), users.joinedAt, users.id)
    .limit(1);

  if (successor) {
    await tx.update(users).set({ isTeamManager: true }).where(eq(users.id, successor.id));
    await announceAccountChange(tx, now, companyId);
    return false;
  }

  // Ending the verification hides the products, blocks checkout and frees the GSTIN for a new seller.
  // The erasure job removes the listings, because their lock can be held for a whole catalogue import.
  const verification = company.kind === 'seller' ? 'rejected' : undefined;
  await updateCompany(context, tx, { companyId, changes: { closedAt: now, verification, rejectionReason: null } });
  return true;
}

/** For a closed company that no tax record names. A proprietor's legal name, GSTIN and address are personal data. */
export async function anonymiseCompany(tx: Transaction, companyId: string): Promise<void> {
  await tx.update(companies).set(ANONYMOUS_COMPANY).where(eq(companies.id, companyId));
}
