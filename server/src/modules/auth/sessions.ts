import { createHash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow, runInTransaction, type Transaction } from '../../db/database';
import { refreshTokens, sessions } from '../../db/schema/auth';
import { ACCESS_TOKEN_LIFETIME_SECONDS, signAccessToken } from './access-token';
import { createUnauthenticatedError, getSessionUser } from './authenticate';
import { revokeSessions } from './revoke-sessions';
import type { Tokens } from './schemas';

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

/** Issues tokens with the user's current role and company. The refresh token succeeds the session's last used one. */
export async function issueTokens(context: Context, tx: Transaction, sessionId: string): Promise<Tokens> {
  const { userId, membership } = await getSessionUser(tx, sessionId);
  const refreshToken = randomBytes(32).toString('base64url');
  await tx.insert(refreshTokens).values({
    tokenHash: hashRefreshToken(refreshToken),
    sessionId,
    predecessorHash: sql`(select ${sessions.lastUsedTokenHash} from ${sessions} where ${eq(sessions.id, sessionId)})`,
    createdAt: context.clock.now(),
  });

  const claims = { userId, sessionId, role: membership?.role ?? null, companyId: membership?.companyId ?? null };
  return {
    accessToken: signAccessToken(context, claims),
    refreshToken,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
}

export async function startSession(context: Context, tx: Transaction, userId: string): Promise<Tokens> {
  const session = getOnlyRow(
    await tx.insert(sessions).values({ userId, refreshedAt: context.clock.now() }).returning(),
  );
  return issueTokens(context, tx, session.id);
}

interface PresentedToken {
  token: typeof refreshTokens.$inferSelect;
  session: typeof sessions.$inferSelect;
}

async function lockTokenSession(tx: Transaction, refreshToken: string): Promise<PresentedToken | undefined> {
  const [row] = await tx
    .select({ token: refreshTokens, session: sessions })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .where(eq(refreshTokens.tokenHash, hashRefreshToken(refreshToken)))
    .for('update', { of: sessions });
  return row;
}

/**
 * A token stays valid until its successor is first used, so a lost response does not sign the user out.
 * Presenting it after that means that it was copied, and revokes the session.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const tokens = await runInTransaction(context.db, async (tx) => {
    const presented = await lockTokenSession(tx, refreshToken);
    if (!presented) return null;

    const { token, session } = presented;
    if (session.lastUsedTokenHash !== token.tokenHash && session.lastUsedTokenHash !== token.predecessorHash) {
      await revokeSessions(tx, eq(sessions.id, session.id));
      return null;
    }

    await tx
      .update(sessions)
      .set({ lastUsedTokenHash: token.tokenHash, refreshedAt: context.clock.now() })
      .where(eq(sessions.id, session.id));
    return issueTokens(context, tx, session.id);
  });

  if (!tokens) throw createUnauthenticatedError('refreshToken is invalid, expired or revoked');
  return tokens;
}

export async function signOut(context: Context, refreshToken: string): Promise<void> {
  await runInTransaction(context.db, async (tx) => {
    const presented = await lockTokenSession(tx, refreshToken);
    if (presented) await revokeSessions(tx, eq(sessions.id, presented.session.id));
  });
}
