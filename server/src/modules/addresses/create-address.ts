import { eq } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { addresses } from '../../db/schema/addresses';
import { AppError, requireFound } from '../../errors';
import { resolveAddressValues } from './address-values';
import { ADDRESS_COLUMNS } from './list-addresses';
import type { Address, AddressInput } from './schemas';

/** The address book is returned in one response. */
const MAX_ADDRESS_COUNT = 100;

export async function insertAddress(tx: Transaction, companyId: string, input: AddressInput): Promise<{ id: string }> {
  const values = { ...(await resolveAddressValues(tx, companyId, input)), companyId };
  return getOnlyRow(await tx.insert(addresses).values(values).returning({ id: addresses.id }));
}

/** Only the id is stored for replays, so that no copy of the delivery contact outlives its erasure. */
export async function createAddress(
  context: Context,
  buyer: Buyer,
  input: AddressInput,
  request?: IdempotentRequest,
): Promise<Address> {
  const { id } = await runIdempotently(context, request, async (tx) => {
    if ((await tx.$count(addresses, eq(addresses.companyId, buyer.companyId))) >= MAX_ADDRESS_COUNT) {
      throw new AppError(409, 'address_limit', `A company can have at most ${MAX_ADDRESS_COUNT} addresses`, {
        maxCount: MAX_ADDRESS_COUNT,
      });
    }
    return insertAddress(tx, buyer.companyId, input);
  });
  const [address] = await context.db.select(ADDRESS_COLUMNS).from(addresses).where(eq(addresses.id, id));
  return requireFound(address, 'Address');
}
