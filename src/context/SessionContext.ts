import { createContext } from 'react';

import type { IssuedTokens, SessionUser } from '../services/session/tokens';
import { useRequiredContext } from './useRequiredContext';

interface SessionContextValue {
  /** Null while signed out. The stored session is restored before the first render. */
  user: SessionUser | null;
  /** The server ended the last session, rather than the user. */
  hasExpired: boolean;
  /** Starts a session, or replaces the tokens of the current one after company setup. */
  signIn: (tokens: IssuedTokens) => Promise<void>;
  /** Ends the session and deletes the user's data from the device, without a confirmation. Works offline. */
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}
