import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { addresses } from '../../db/schema/addresses';

export interface Person {
  phone: string;
  name: string | null;
  companyId: string | null;
}

/** A phone number identifies the person in any company's address book. A name does so only in the person's own. */
export async function eraseAddressContacts(tx: Transaction, { phone, name, companyId }: Person): Promise<void> {
  await tx.update(addresses).set({ contactName: null, contactPhone: null }).where(eq(addresses.contactPhone, phone));
  if (name === null || companyId === null) return;
  await tx
    .update(addresses)
    .set({ contactName: null })
    .where(and(eq(addresses.companyId, companyId), sql`lower(${addresses.contactName}) = lower(${name})`));
}

export async function deleteCompanyAddresses(tx: Transaction, companyId: string): Promise<void> {
  await tx.delete(addresses).where(eq(addresses.companyId, companyId));
}
