import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { addresses } from '../../db/schema/addresses';
import { createValidationError } from '../../errors';
import type { Buyer } from '../auth/actors';
import { findPincode } from '../pincodes/find-pincode';
import { ADDRESS_COLUMNS } from './list-addresses';
import type { Address, AddressInput } from './schemas';

export async function insertAddress(tx: Transaction, companyId: string, input: AddressInput): Promise<Address> {
  const location = await findPincode(tx, input.pincode);
  const stateCode = input.stateCode ?? location?.stateCode;
  if (!stateCode)
    throw createValidationError([
      { path: 'stateCode', message: `is required, because pin code ${input.pincode} is not listed` },
    ]);

  const values = { ...input, companyId, stateCode, lat: location?.lat, lng: location?.lng };
  return getOnlyRow(await tx.insert(addresses).values(values).returning(ADDRESS_COLUMNS));
}

export function createAddress(
  context: Context,
  buyer: Buyer,
  input: AddressInput,
  request?: IdempotentRequest,
): Promise<Address> {
  return runIdempotently(context, request, (tx) => insertAddress(tx, buyer.companyId, input));
}
