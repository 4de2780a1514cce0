import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { creditAccounts } from '../../db/schema/credit';
import { deleteCompanyAddresses } from '../addresses/erase-addresses';
import { eraseSellerListings } from '../catalog/seller-listings';
import { setCreditLimit } from '../credit/set-credit-limit';
import { eraseCompanyRfqs } from '../rfqs/erase-rfqs';
import { deleteCompanyInvitations } from '../team/delete-invitations';

/** Dues remain. Once they are repaid, the GSTIN can have another credit account. */
async function closeCreditAccount(context: Context, tx: Transaction, companyId: string): Promise<void> {
  const [account] = await tx.select().from(creditAccounts).where(eq(creditAccounts.companyId, companyId));
  if (account) await setCreditLimit(context, tx, { companyId, limitPaise: 0, creditDays: account.creditDays });
}

export async function eraseClosedCompany(context: Context, companyId: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    await deleteCompanyInvitations(tx, companyId);
    await deleteCompanyAddresses(tx, companyId);
    await eraseCompanyRfqs(tx, companyId, context.clock.now());
    await eraseSellerListings(tx, companyId);
    await closeCreditAccount(context, tx, companyId);
  });
}
