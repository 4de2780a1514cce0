import { jwtDecode } from 'jwt-decode';

/** The response of code verification, refresh and company setup. */
export interface IssuedTokens {
  accessToken: string;
  refreshToken: string;
  expiresIn: number;
}

/** `role` and `companyId` are null until company setup. */
export interface SessionUser {
  id: string;
  role: 'buyer' | 'seller' | null;
  companyId: string | null;
}

interface AccessTokenClaims {
  sub: string;
  role?: SessionUser['role'];
  companyId?: SessionUser['companyId'];
}

export function decodeSessionUser(accessToken: string): SessionUser {
  const claims = jwtDecode<AccessTokenClaims>(accessToken);
  return { id: claims.sub, role: claims.role ?? null, companyId: claims.companyId ?? null };
}
