import { eq } from 'drizzle-orm';
import type { Buyer } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { addresses } from '../../db/schema/addresses';
import { AppError, createNotFoundError } from '../../errors';

/** A buyer keeps at least one address, because the cart is priced for one. */
export async function deleteAddress(context: Context, buyer: Buyer, addressId: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    const companyAddresses = await tx
      .select({ id: addresses.id })
      .from(addresses)
      .where(eq(addresses.companyId, buyer.companyId))
      .orderBy(addresses.id)
      .for('update');
    if (!companyAddresses.some((address) => address.id === addressId)) throw createNotFoundError('Address');
    if (companyAddresses.length === 1) throw new AppError(409, 'last_address', 'The only address cannot be deleted');

    await tx.delete(addresses).where(eq(addresses.id, addressId));
  });
}
