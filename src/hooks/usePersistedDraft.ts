import { useMemo } from 'react';

import { useUserStorage } from '../context/useUserStorage';

interface PersistedDraft<Values> {
  /** The values that were stored when the component mounted. Saving does not change them or cause a render. */
  initialDraft: Values | undefined;
  saveDraft: (values: Values) => void;
  clearDraft: () => void;
}

/** Keeps a form's JSON values across navigation and restarts. `draftKey` names the form, such as `quote:<rfqId>`. */
export function usePersistedDraft<Values>(draftKey: string): PersistedDraft<Values> {
  const storage = useUserStorage();

  return useMemo(() => {
    const storageKey = `draft:${draftKey}`;
    return {
      initialDraft: storage.getItem<Values>(storageKey),
      saveDraft: (values) => void storage.setItem(storageKey, values),
      clearDraft: () => void storage.removeItem(storageKey),
    };
  }, [storage, draftKey]);
}
