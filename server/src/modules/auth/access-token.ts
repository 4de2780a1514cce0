import { createSigner, createVerifier } from 'fast-jwt';
import type { Context } from '../../context';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';

/** `role` and `companyId` are for the app. The server reads both from the database. */
interface AccessTokenClaims {
  userId: string;
  sessionId: string;
  role: string | null;
  companyId: string | null;
}

export function signAccessToken(
  { config, clock }: Context,
  { userId, sessionId, role, companyId }: AccessTokenClaims,
): string {
  const signToken = createSigner({
    key: config.authSecret,
    algorithm: ALGORITHM,
    clockTimestamp: clock.now().getTime(),
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS * 1000,
  });
  return signToken({ sub: userId, sid: sessionId, role, companyId });
}

/** Returns null when `accessToken` is malformed, expired or not signed by this server. */
export function readSessionId({ config, clock }: Context, accessToken: string): string | null {
  // Expiry is checked below, against the injected clock.
  const verifyToken = createVerifier({ key: config.authSecret, algorithms: [ALGORITHM], ignoreExpiration: true });
  try {
    const { sid, exp }: { sid: string; exp: number } = verifyToken(accessToken);
    return clock.now().getTime() < exp * 1000 ? sid : null;
  } catch {
    return null;
  }
}
