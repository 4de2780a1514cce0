import { and, eq } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { addresses } from '../../db/schema/addresses';
import { requireFound } from '../../errors';
import { resolveAddressValues } from './address-values';
import { ADDRESS_COLUMNS } from './list-addresses';
import type { Address, AddressInput } from './schemas';

export async function updateAddress(
  { db }: Context,
  buyer: Buyer,
  addressId: string,
  input: AddressInput,
): Promise<Address> {
  const [address] = await db
    .update(addresses)
    .set(await resolveAddressValues(db, buyer.companyId, input))
    .where(and(eq(addresses.id, addressId), eq(addresses.companyId, buyer.companyId)))
    .returning(ADDRESS_COLUMNS);
  return requireFound(address, 'Address');
}
