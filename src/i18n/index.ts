import AsyncStorage from '@react-native-async-storage/async-storage';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../locales/en';
import { hi } from '../locales/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Namespace = keyof typeof en;
export type Language = 'en' | 'hi';

/** Each language is named in its own script, so the names are not translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

const LANGUAGE_STORAGE_KEY = 'language';

export function toLanguage(languageCode: string | null): Language {
  return languageCode === 'hi' ? 'hi' : 'en';
}

// Hermes has no Intl.PluralRules. For a language code without a region, i18next then selects
// `_one` for a count of 1 and `_other` for the rest, which is correct for both languages.
void i18next.use(initReactI18next).init({
  resources: { en, hi },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Applies the language that the user chose earlier, or else the phone's. */
export async function restoreLanguage(deviceLanguageCode: string | null): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY);
  await i18next.changeLanguage(toLanguage(storedLanguage ?? deviceLanguageCode));
}

export async function changeLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}

export { i18next };
