import { usePersistedDraft } from '../../hooks/usePersistedDraft';

/** The text of the list, which is kept until its lines are in the cart. */
export function useListDraft(): ReturnType<typeof usePersistedDraft<string>> {
  return usePersistedDraft<string>('pastedList');
}
