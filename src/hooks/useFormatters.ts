import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../utils/formatters';

/** Returns the date, quantity and name formatters of the current language. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
}
