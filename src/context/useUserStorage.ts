import { useStore } from 'zustand';

import type { UserStorage } from '../services/offline/userStorage';
import { useAppServices } from './AppServicesContext';

/**
 * The current user's storage. Sign-out deletes it; after a 401 it stays until another user signs in.
 * While signed out, this is an anonymous storage that the next sign-in deletes.
 */
export function useUserStorage(): UserStorage {
  return useStore(useAppServices().session.store, (state) => state.data.storage);
}
