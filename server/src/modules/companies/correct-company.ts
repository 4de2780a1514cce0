import { getGstinStateCode } from '@dhuri/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { lockCompany, type CompanyRow } from './lock-company';
import { updateCompany } from './update-company';

interface CompanyCorrection {
  companyId: string;
  legalName?: string;
  /** Normalised and valid. */
  gstin?: string;
}

/** Existing orders keep the details that they were placed with. */
export async function correctCompany(context: Context, tx: Transaction, input: CompanyCorrection): Promise<CompanyRow> {
  const company = await lockCompany(tx, input.companyId);
  const { legalName = company.legalName, gstin = company.gstin } = input;
  return updateCompany(context, tx, {
    companyId: company.id,
    changes: { legalName, gstin, stateCode: getGstinStateCode(gstin) },
  });
}
