import { STATE_NAMES } from '@dhuri/domain';
import { en } from '../locales/en';
import { hi } from '../locales/hi';

function flattenMessages(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    flattenMessages(resource).map(([key, message]) => [key, [...new Set(message.match(/{{.+?}}|<\w+>/g))].sort()]),
  );
}

test('both locales have the same keys', () => {
  expect(Object.keys(getPlaceholdersByKey(hi)).sort()).toEqual(Object.keys(getPlaceholdersByKey(en)).sort());
});

test('each message has the same placeholders in both locales', () => {
  expect(getPlaceholdersByKey(hi)).toEqual(getPlaceholdersByKey(en));
});

test('no message is empty', () => {
  expect(flattenMessages({ en, hi }).filter(([, message]) => message.trim() === '')).toEqual([]);
});

test('the English state names are those of the domain package', () => {
  expect(en.common.states).toEqual(STATE_NAMES);
});
