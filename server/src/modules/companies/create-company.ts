import type { Context } from '../../context';
import { getOnlyRow, runInTransaction } from '../../db/database';
import { companies } from '../../db/schema/companies';
import { insertAddress } from '../addresses/create-address';
import { resolveCompanyDetails } from './company-details';
import type { CompanyInput } from './schemas';
import { joinCompany } from './users';

const FIRST_ADDRESS_LABEL = 'Main works';

/** A GSTIN is public and grants no access, so every sign-up creates its own company. Returns the company's id. */
export function createCompany(context: Context, userId: string, input: CompanyInput): Promise<string> {
  return runInTransaction(context.db, async (tx) => {
    const now = context.clock.now();
    const details = await resolveCompanyDetails(tx, input);
    const verification = input.kind === 'seller' ? 'pending' : 'verified';
    const company = getOnlyRow(
      await tx
        .insert(companies)
        .values({ ...details, kind: input.kind, verification, createdAt: now })
        .returning(),
    );

    await joinCompany(tx, { userId, companyId: company.id, name: input.userName, isTeamManager: true, joinedAt: now });
    if (input.kind === 'buyer')
      await insertAddress(tx, company.id, { ...details.billingAddress, label: FIRST_ADDRESS_LABEL });
    return company.id;
  });
}
