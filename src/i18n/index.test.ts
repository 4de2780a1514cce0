import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { changeLanguage, i18next, restoreLanguage } from '.';

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.restoreAllMocks());

test("uses the phone's language until the user chooses one", async () => {
  await restoreLanguage('hi');

  expect(i18next.t('actions.back')).toBe('वापस');
});

test("uses English when the phone's language has no translation", async () => {
  await restoreLanguage('ta');

  expect(i18next.t('actions.back')).toBe('Back');
});

test("prefers the chosen language to the phone's", async () => {
  await changeLanguage('en');

  await restoreLanguage('hi');

  expect(i18next.t('actions.back')).toBe('Back');
});

test('selects plural forms on an engine without Intl.PluralRules', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = await createInstance().init({ ...i18next.options, lng: 'en' });

  expect([0, 1, 2].map((count) => t('units.box', { count }))).toEqual(['boxes', 'box', 'boxes']);
});
