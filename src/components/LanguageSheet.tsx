import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage';
import { changeLanguage, LANGUAGE_NAMES, toLanguage } from '../i18n';
import { OptionSheet } from './OptionSheet';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([code, label]) => ({ value: toLanguage(code), label }));

export function LanguageSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <OptionSheet
      title={t('language.title')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={changeLanguage}
      {...sheetProps}
    />
  );
}
