import { addMilliseconds, DAY_MS } from '@dhuri/domain';
import { and, eq, gt } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Context } from '../../context';
import { getOnlyRow, type Transaction } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { users } from '../../db/schema/companies';
import { invitations, invitationSends } from '../../db/schema/team';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs/job';
import { lockManagedTeam } from './lock-managed-team';
import { sendInvitationJob } from './send-invitation';

/** Mobile numbers are reassigned, so an invitation must not stay valid indefinitely. */
const INVITATION_LIFETIME_MS = 14 * DAY_MS;
const MAX_SEND_COUNT = 20;
export const SEND_LIMIT_WINDOW_MS = DAY_MS;

async function recordSend(tx: Transaction, companyId: string, now: Date): Promise<void> {
  const windowStart = addMilliseconds(now, -SEND_LIMIT_WINDOW_MS);
  const isRecent = and(eq(invitationSends.companyId, companyId), gt(invitationSends.sentAt, windowStart));
  if ((await tx.$count(invitationSends, isRecent)) >= MAX_SEND_COUNT) {
    throw new AppError(429, 'invitation_limit', `A company can send at most ${MAX_SEND_COUNT} invitations a day`, {
      maxCount: MAX_SEND_COUNT,
    });
  }
  await tx.insert(invitationSends).values({ companyId, sentAt: now });
}

/**
 * Inviting a number again renews its invitation and repeats the SMS.
 * The outcome does not depend on whether the number is registered outside the manager's company.
 * The result omits the number, because it is stored for replays.
 */
export function inviteColleague(
  context: Context,
  manager: CompanyActor,
  phone: string,
  request?: IdempotentRequest,
): Promise<{ id: string }> {
  const { companyId } = manager;
  return runIdempotently(context, request, async (tx) => {
    await lockManagedTeam(tx, manager);
    if ((await tx.$count(users, and(eq(users.phone, phone), eq(users.companyId, companyId)))) > 0) {
      throw new AppError(409, 'already_member', 'phone belongs to a member of this team');
    }

    const now = context.clock.now();
    await recordSend(tx, companyId, now);
    const expiresAt = addMilliseconds(now, INVITATION_LIFETIME_MS);
    const invitation = getOnlyRow(
      await tx
        .insert(invitations)
        .values({ companyId, phone, expiresAt })
        .onConflictDoUpdate({ target: [invitations.companyId, invitations.phone], set: { expiresAt } })
        .returning({ id: invitations.id }),
    );
    await enqueueJob(tx, sendInvitationJob, { invitationId: invitation.id });
    return invitation;
  });
}
