import { getGstinStateCode } from '@dhuri/domain';
import type { Queryable } from '../../db/database';
import type { companies } from '../../db/schema/companies';
import { findPincode } from '../pincodes/find-pincode';
import type { CompanyDetails } from './schemas';

type DetailColumns = Pick<typeof companies.$inferSelect, 'legalName' | 'gstin' | 'stateCode' | 'billingAddress'>;

/** The company's state comes from its GSTIN. Its billing address may be in another state. */
export async function resolveCompanyDetails(
  db: Queryable,
  { legalName, gstin, billingAddress }: CompanyDetails,
): Promise<DetailColumns> {
  const stateCode = getGstinStateCode(gstin);
  const billingStateCode =
    billingAddress.stateCode ?? (await findPincode(db, billingAddress.pincode))?.stateCode ?? stateCode;
  return { legalName, gstin, stateCode, billingAddress: { ...billingAddress, stateCode: billingStateCode } };
}
