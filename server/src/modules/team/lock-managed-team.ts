import { and, eq } from 'drizzle-orm';
import type { CompanyActor } from '../../actors';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema/companies';
import { AppError } from '../../errors';
import { lockCompany } from '../companies/lock-company';

/** Locks the actor's company, and throws unless the actor manages its team. */
export async function lockManagedTeam(tx: Transaction, { userId, companyId }: CompanyActor): Promise<void> {
  await lockCompany(tx, companyId);
  const isManager = and(eq(users.id, userId), eq(users.companyId, companyId), eq(users.isTeamManager, true));
  if ((await tx.$count(users, isManager)) === 0) {
    throw new AppError(403, 'not_team_manager', 'Only the team manager can change the team');
  }
}
