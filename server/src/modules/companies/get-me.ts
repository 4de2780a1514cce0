import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { companies, users } from '../../db/schema/companies';
import { invitations } from '../../db/schema/team';
import { requireFound } from '../../errors';
import { CompanySchema, type Me } from './schemas';

function listInvitations(db: Queryable, phone: string, now: Date): Promise<Me['invitations']> {
  return db
    .select({ id: invitations.id, legalName: companies.legalName, gstin: companies.gstin, kind: companies.kind })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId))
    .where(and(eq(invitations.phone, phone), gt(invitations.expiresAt, now)))
    .orderBy(invitations.expiresAt);
}

export async function getMe({ db, clock }: Context, userId: string): Promise<Me> {
  const [row] = await db
    .select({ user: users, company: companies })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, userId));
  const { user, company } = requireFound(row, 'User');
  const phone = requireFound(user.phone, 'User');

  return {
    user: { id: user.id, phone, name: user.name, language: user.language, isTeamManager: user.isTeamManager },
    company: company && CompanySchema.parse(company),
    invitations: company ? [] : await listInvitations(db, phone, clock.now()),
  };
}
