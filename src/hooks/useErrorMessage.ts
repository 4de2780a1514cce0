import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Namespace } from '../i18n';
import { isApiError } from '../services/api/ApiError';

/**
 * Returns a function that maps an error to the user's words: `errors.<code>` in `namespace`, then in `common`,
 * then a general message. The error's `details` fill the placeholders.
 */
export function useErrorMessage(namespace: Namespace = 'common'): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const defaultValue = t('errors.unknown');
      if (!isApiError(error)) return defaultValue;
      const code = error.isNetworkError ? 'network_error' : error.code;
      return t([`${namespace}:errors.${code}`, `common:errors.${code}`], {
        defaultValue,
        replace: error.details ?? {},
      });
    },
    [namespace, t],
  );
}
