import { addMilliseconds } from '@dhuri/domain';
import { lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { invitations, invitationSends } from '../../db/schema/team';
import type { ModuleJobs } from '../../jobs/job';
import { SEND_LIMIT_WINDOW_MS } from './invite-colleague';
import { sendInvitationJob } from './send-invitation';

async function deleteExpiredInvitations({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.delete(invitations).where(lte(invitations.expiresAt, now));
  await db.delete(invitationSends).where(lte(invitationSends.sentAt, addMilliseconds(now, -SEND_LIMIT_WINDOW_MS)));
}

export const teamJobs: ModuleJobs = {
  queued: [sendInvitationJob],
  periodic: [{ name: 'delete_expired_invitations', run: deleteExpiredInvitations }],
};
