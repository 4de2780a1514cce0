import { and, eq } from 'drizzle-orm';
import type { Member } from '../../actors';
import type { Context } from '../../context';
import { companies } from '../../db/schema/companies';
import { AppError } from '../../errors';
import { resolveCompanyDetails } from './company-details';
import type { CompanyDetails } from './schemas';

/** Corrects a rejected seller's details and returns it to the review queue. */
export async function resubmitCompany({ db }: Context, member: Member, input: CompanyDetails): Promise<void> {
  const { rowCount } = await db
    .update(companies)
    .set({ ...(await resolveCompanyDetails(db, input)), verification: 'pending', rejectionReason: null })
    .where(and(eq(companies.id, member.companyId), eq(companies.verification, 'rejected')));
  if (rowCount === 0)
    throw new AppError(409, 'company_not_rejected', 'Only a rejected seller can resubmit its details');
}
