import { and, eq, gt, inArray } from 'drizzle-orm';
import type { SignedInUser } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { users } from '../../db/schema/companies';
import { invitations } from '../../db/schema/team';
import { createNotFoundError, requireFound } from '../../errors';
import type { Tokens } from '../auth/schemas';
import { issueTokens } from '../auth/sessions';
import { lockCart } from '../cart/lock-cart';
import { announceAccountChange } from '../companies/announce-account-change';
import { lockCompany } from '../companies/lock-company';
import { joinCompany } from '../companies/users';

/** Deletes an unexpired invitation of the user's number, and returns the id of the inviting company, now locked. */
async function consumeInvitation(tx: Transaction, userId: string, invitationId: string, now: Date): Promise<string> {
  const isAnswerable = and(
    eq(invitations.id, invitationId),
    gt(invitations.expiresAt, now),
    inArray(invitations.phone, tx.select({ phone: users.phone }).from(users).where(eq(users.id, userId))),
  );
  const [invitation] = await tx.select().from(invitations).where(isAnswerable);
  const { companyId } = requireFound(invitation, 'Invitation');

  await lockCompany(tx, companyId);
  // The invitation may have been cancelled while this transaction waited for the lock.
  const { rowCount } = await tx.delete(invitations).where(isAnswerable);
  if (rowCount === 0) throw createNotFoundError('Invitation');

  await announceAccountChange(tx, now, companyId);
  return companyId;
}

/** Other companies' invitations stay until they expire: deleting them would reveal that the number is registered. */
export function acceptInvitation(
  context: Context,
  { userId, sessionId }: Pick<SignedInUser, 'userId' | 'sessionId'>,
  input: { invitationId: string; userName?: string },
): Promise<Tokens> {
  return runInTransaction(context.db, async (tx) => {
    // A deletion takes this lock first too. Without it, the two would lock the user and the invitation in opposite order.
    await lockCart(tx, userId);
    const now = context.clock.now();
    const companyId = await consumeInvitation(tx, userId, input.invitationId, now);
    await joinCompany(tx, { userId, companyId, name: input.userName, isTeamManager: false, joinedAt: now });
    return issueTokens(context, tx, sessionId);
  });
}

export async function declineInvitation(context: Context, userId: string, invitationId: string): Promise<void> {
  await runInTransaction(context.db, (tx) => consumeInvitation(tx, userId, invitationId, context.clock.now()));
}
