import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, runInTransaction, type Transaction } from '../../db/database';
import { users } from '../../db/schema/companies';
import { deletionRequests } from '../../db/schema/privacy';
import { enqueueJob } from '../../jobs/job';
import { eraseAddressContacts } from '../addresses/erase-addresses';
import { revokeUserSessions } from '../auth/revoke-sessions';
import { clearCart } from '../cart/clear-cart';
import { anonymiseUser, reassignManagerOrCloseCompany } from '../companies/erase-identity';
import { lockCompany } from '../companies/lock-company';
import { deletePhoneInvitations } from '../team/delete-invitations';
import { scheduleContactErasure } from './contact-erasure';
import { eraseUserDataJob } from './erase-user-data';

/**
 * Returns the user with a membership that cannot change. The cart's lock, which the caller holds, blocks a removal.
 * The row lock blocks joining; a member's row is not locked, because a colleague's deletion may have to update it.
 */
async function lockMembership(tx: Transaction, userId: string): Promise<typeof users.$inferSelect> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.companyId)))
    .for('no key update');
  return getOnlyRow(await tx.select().from(users).where(eq(users.id, userId)));
}

/** Ends the user's access, and does every step that needs the phone number or name, so that no job has to store them. */
export async function requestDeletion(context: Context, userId: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    const now = context.clock.now();
    await clearCart(tx, userId);
    const { phone, name, companyId } = await lockMembership(tx, userId);
    // A concurrent request has already deleted the user.
    if (phone === null) return;

    const company = companyId === null ? null : await lockCompany(tx, companyId);
    await anonymiseUser(tx, userId, now);
    await revokeUserSessions(tx, userId);
    const isCompanyClosed = company !== null && (await reassignManagerOrCloseCompany(context, tx, company));
    const closedCompanyId = isCompanyClosed ? companyId : null;

    await tx.insert(deletionRequests).values({ userId, closedCompanyId, status: 'received', requestedAt: now });
    await deletePhoneInvitations(tx, phone);
    await eraseAddressContacts(tx, { phone, name, companyId });
    await scheduleContactErasure(tx, { userId, phone, name, companyId, isCompanyClosed });
    await enqueueJob(tx, eraseUserDataJob, { userId });
  });
}
