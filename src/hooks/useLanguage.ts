import { useTranslation } from 'react-i18next';
import { toLanguage, type Language } from '../i18n';

export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language);
}
