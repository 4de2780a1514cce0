import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { invitations } from '../../db/schema/team';

export async function deletePhoneInvitations(tx: Transaction, phone: string): Promise<void> {
  await tx.delete(invitations).where(eq(invitations.phone, phone));
}

export async function deleteCompanyInvitations(tx: Transaction, companyId: string): Promise<void> {
  await tx.delete(invitations).where(eq(invitations.companyId, companyId));
}
