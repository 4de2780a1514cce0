import { createSecretKey, type KeyObject } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Config } from '../../config';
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

function getSigningKey(config: Config): KeyObject {
  return createSecretKey(config.authSecret, 'utf8');
}

export function signAccessToken({ config, clock }: Context, claims: AccessTokenClaims): Promise<string> {
  const nowSeconds = Math.floor(clock.now().getTime() / 1000);
  return new SignJWT({ sid: claims.sessionId, role: claims.role, companyId: claims.companyId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(claims.userId)
    .setIssuedAt(nowSeconds)
    .setExpirationTime(nowSeconds + ACCESS_TOKEN_LIFETIME_SECONDS)
    .sign(getSigningKey(config));
}

/** Resolves to null when `accessToken` is malformed, expired or not signed by this server. */
export async function readSessionId({ config, clock }: Context, accessToken: string): Promise<string | null> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, getSigningKey(config), {
      algorithms: [ALGORITHM],
      currentDate: clock.now(),
    });
    return payload.sid;
  } catch {
    return null;
  }
}
