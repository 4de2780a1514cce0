import { and, eq } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { deleteUserIdempotencyKeys } from '../../db/idempotency';
import { users } from '../../db/schema/companies';
import { AppError, createNotFoundError } from '../../errors';
import { revokeUserSessions } from '../auth/revoke-sessions';
import { clearCart } from '../cart/clear-cart';
import { lockCart } from '../cart/lock-cart';
import { announceAccountChange } from '../companies/announce-account-change';
import { leaveCompany } from '../companies/users';
import { deleteUserNotifications } from '../notifications/inbox';
import { lockManagedTeam } from './lock-managed-team';

/** The member keeps its user and tickets. Its cart, notifications and stored responses hold the company's data. */
export async function removeMember(context: Context, manager: CompanyActor, userId: string): Promise<void> {
  const { companyId } = manager;
  await runInTransaction(context.db, async (tx) => {
    await lockCart(tx, userId);
    await lockManagedTeam(tx, manager);
    if (userId === manager.userId) throw new AppError(409, 'cannot_remove_self', 'The team manager cannot be removed');
    if ((await tx.$count(users, and(eq(users.id, userId), eq(users.companyId, companyId)))) === 0) {
      throw createNotFoundError('Member');
    }

    await leaveCompany(tx, userId);
    await revokeUserSessions(tx, userId);
    await clearCart(tx, userId);
    await deleteUserNotifications(tx, userId);
    await deleteUserIdempotencyKeys(tx, userId);
    await announceAccountChange(tx, context.clock.now(), companyId);
  });
}
