import { MAX_LINE_TEXT_LENGTH } from '@dhuri/domain';
import { object } from 'yup';
import { addressFieldSchemas, type AddressValues } from '../../components/form/AddressFields';
import type { Schema } from '../../services/api/types';
import { createTextSchema, gstinSchema } from '../../utils/fieldSchemas';

export interface CompanyValues extends AddressValues {
  legalName: string;
  gstin: string;
}

export const companySchema = object({
  legalName: createTextSchema({ maxLength: MAX_LINE_TEXT_LENGTH }),
  gstin: gstinSchema,
  ...addressFieldSchemas,
});

/** The server normalises the values with the same parsers that validated them here. */
export function toCompanyDetails({ legalName, gstin, line1, pincode, city }: CompanyValues): Schema<'CompanyDetails'> {
  return { legalName, gstin, billingAddress: { line1, pincode, city } };
}
