import { and, eq, isNull } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/database';
import { users } from '../../db/schema/companies';
import { AppError } from '../../errors';
import type { UserChanges } from './schemas';

interface Membership {
  userId: string;
  companyId: string;
  name: string | undefined;
  isTeamManager: boolean;
  joinedAt: Date;
}

/** Returns the user's id. */
export async function findOrCreateUser(tx: Transaction, phone: string, now: Date): Promise<string> {
  const rows = await tx
    .insert(users)
    .values({ phone, createdAt: now })
    .onConflictDoUpdate({ target: users.phone, set: { phone } })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function joinCompany(tx: Transaction, { userId, ...membership }: Membership): Promise<void> {
  const { rowCount } = await tx
    .update(users)
    .set(membership)
    .where(and(eq(users.id, userId), isNull(users.companyId), isNull(users.deletedAt)));
  if (rowCount === 0) throw new AppError(409, 'company_exists', 'The user already belongs to a company');
}

export async function leaveCompany(tx: Transaction, userId: string): Promise<void> {
  await tx.update(users).set({ companyId: null, joinedAt: null, isTeamManager: false }).where(eq(users.id, userId));
}

export async function updateUser(db: Queryable, userId: string, changes: UserChanges): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await db
    .update(users)
    .set(changes)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
}
