import { randomUUID } from 'node:crypto';

import type { IssuedTokens, SessionUser } from '../src/services/session/tokens';

export const BUYER: SessionUser = { id: 'buyer-1', role: 'buyer', companyId: 'buyer-company-1' };
export const SELLER: SessionUser = { id: 'seller-1', role: 'seller', companyId: 'seller-company-1' };

/** The access token is unsigned, because the app only decodes it. */
export function createTokens({ id, role, companyId }: SessionUser, expiresIn = 900): IssuedTokens {
  const claims = Buffer.from(JSON.stringify({ sub: id, role, companyId, jti: randomUUID() })).toString('base64url');
  return { accessToken: `e30.${claims}.signature`, refreshToken: randomUUID(), expiresIn };
}
