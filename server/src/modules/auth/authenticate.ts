import { eq, sql } from 'drizzle-orm';
import type { SignedInUser } from '../../actors';
import type { Context } from '../../context';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { companies, users } from '../../db/schema/companies';
import { AppError } from '../../errors';
import { readSessionId } from './access-token';

const getSessionUserQuery = definePreparedQuery((db) =>
  db
    .select({
      userId: users.id,
      company: { companyId: companies.id, role: companies.kind, verification: companies.verification },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('get_session_user'),
);

export function createUnauthenticatedError(message: string): AppError {
  return new AppError(401, 'unauthenticated', message);
}

export async function getSessionUser(db: Queryable, sessionId: string): Promise<SignedInUser> {
  const [row] = await getSessionUserQuery(db).execute({ sessionId });
  if (!row) throw createUnauthenticatedError('The session was revoked');
  return { userId: row.userId, sessionId, membership: row.company && { userId: row.userId, ...row.company } };
}

/** Reads the role, company, verification and revocation from the database, so that a change applies at once. */
export async function authenticate(context: Context, accessToken: string): Promise<SignedInUser> {
  const sessionId = readSessionId(context, accessToken);
  if (sessionId === null) throw createUnauthenticatedError('The access token is missing, invalid or expired');
  return getSessionUser(context.db, sessionId);
}
