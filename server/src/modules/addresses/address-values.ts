import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { addresses } from '../../db/schema/addresses';
import { createValidationError } from '../../errors';
import { findPincode } from '../pincodes/find-pincode';
import type { Address, AddressInput } from './schemas';

type AddressValues = Omit<Address, 'id'> & { number: SQL | undefined };

/** Returns the column values for `input`. The coordinates are those of the pin code. */
export async function resolveAddressValues(
  db: Queryable,
  companyId: string,
  { makeDefault, ...input }: AddressInput,
): Promise<AddressValues> {
  const location = await findPincode(db, input.pincode);
  const stateCode = input.stateCode ?? location?.stateCode;
  if (!stateCode) {
    throw createValidationError([
      { path: 'stateCode', message: `is required, because pin code ${input.pincode} is not listed` },
    ]);
  }

  const firstNumber = sql`(select coalesce(min(number), 0) - 1 from ${addresses} where company_id = ${companyId})`;
  return {
    ...input,
    stateCode,
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    contactName: input.contactName ?? null,
    contactPhone: input.contactPhone ?? null,
    number: makeDefault ? firstNumber : undefined,
  };
}
