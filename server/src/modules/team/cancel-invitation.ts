import { and, eq } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Context } from '../../context';
import { runInTransaction } from '../../db/database';
import { invitations } from '../../db/schema/team';
import { createNotFoundError } from '../../errors';
import { lockManagedTeam } from './lock-managed-team';

export async function cancelInvitation(context: Context, manager: CompanyActor, invitationId: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    await lockManagedTeam(tx, manager);
    const { rowCount } = await tx
      .delete(invitations)
      .where(and(eq(invitations.id, invitationId), eq(invitations.companyId, manager.companyId)));
    if (rowCount === 0) throw createNotFoundError('Invitation');
  });
}
