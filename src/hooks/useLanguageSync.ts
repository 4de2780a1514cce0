import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useNetworkStatus } from '../context/NetworkContext';
import type { Language } from '../i18n';
import { unwrapResponse } from '../services/api/unwrapResponse';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';
import { ME_QUERY_KEY, useMe } from './useMe';

/** Tells the server the app's language, in which it writes the user's notifications. */
export function useLanguageSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isOffline } = useNetworkStatus();
  const language = useLanguage();
  const serverLanguage = useMe().data?.user.language;

  const { mutate: saveLanguage } = useMutation({
    mutationFn: (newLanguage: Language) => unwrapResponse(api.PATCH('/me', { body: { language: newLanguage } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }),
  });

  useEffect(() => {
    if (!isOffline && serverLanguage && serverLanguage !== language) saveLanguage(language);
  }, [isOffline, language, serverLanguage, saveLanguage]);
}
