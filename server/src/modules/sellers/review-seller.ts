import type { CategoryId } from '@dhuri/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { AppError } from '../../errors';
import { refreshSellerListings } from '../catalog/seller-listings';
import { lockCompany, type CompanyRow } from '../companies/lock-company';
import { updateCompany } from '../companies/update-company';

async function lockSeller(tx: Transaction, companyId: string): Promise<CompanyRow> {
  const company = await lockCompany(tx, companyId);
  if (company.kind !== 'seller') throw new AppError(409, 'not_a_seller', `Company ${companyId} is a buyer`);
  return company;
}

async function changeVerification(
  context: Context,
  tx: Transaction,
  companyId: string,
  changes: { verification: 'verified' | 'rejected'; rejectionReason: string | null },
): Promise<CompanyRow> {
  const seller = await updateCompany(context, tx, {
    companyId,
    changes,
    notificationType: `company.${changes.verification}`,
  });
  await refreshSellerListings(tx, companyId);
  return seller;
}

export async function verifySeller(
  context: Context,
  tx: Transaction,
  { companyId }: { companyId: string },
): Promise<CompanyRow> {
  const seller = await lockSeller(tx, companyId);
  if (seller.verification === 'verified') {
    throw new AppError(409, 'already_verified', `Seller ${companyId} is already verified`);
  }
  return changeVerification(context, tx, companyId, { verification: 'verified', rejectionReason: null });
}

/** Rejects a pending seller, or revokes the verification of a verified one. The seller sees `reason`. */
export async function rejectSeller(
  context: Context,
  tx: Transaction,
  { companyId, reason }: { companyId: string; reason: string },
): Promise<CompanyRow> {
  await lockSeller(tx, companyId);
  return changeVerification(context, tx, companyId, { verification: 'rejected', rejectionReason: reason });
}

export async function setSellerCategories(
  context: Context,
  tx: Transaction,
  { companyId, categories }: { companyId: string; categories: CategoryId[] },
): Promise<CompanyRow> {
  await lockSeller(tx, companyId);
  return updateCompany(context, tx, { companyId, changes: { categories: [...new Set(categories)] } });
}
