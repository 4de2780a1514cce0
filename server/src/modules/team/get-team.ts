import { and, eq, gt, sql } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Context } from '../../context';
import { users } from '../../db/schema/companies';
import { invitations } from '../../db/schema/team';
import type { Invitation, Team } from './schemas';

function toInvitation({ id, phone, expiresAt }: typeof invitations.$inferSelect): Invitation {
  return { id, phone, expiresAt: expiresAt.toISOString() };
}

/** Members are in order of joining. */
export async function getTeam({ db, clock }: Context, { companyId }: CompanyActor): Promise<Team> {
  const [members, invitationRows] = await Promise.all([
    db
      // Only a deleted user lacks a phone number, and a deleted user has no company.
      .select({
        id: users.id,
        name: users.name,
        phone: sql<string>`${users.phone}`,
        isTeamManager: users.isTeamManager,
      })
      .from(users)
      .where(eq(users.companyId, companyId))
      .orderBy(users.joinedAt, users.id),
    db
      .select()
      .from(invitations)
      .where(and(eq(invitations.companyId, companyId), gt(invitations.expiresAt, clock.now())))
      .orderBy(invitations.expiresAt, invitations.id),
  ]);
  return { members, invitations: invitationRows.map(toInvitation) };
}
