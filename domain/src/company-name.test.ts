import { expect, test } from 'vitest';
import { getTradeName } from './company-name';

test.each([
  ['Yamunika Tooling Pvt Ltd', 'Yamunika Tooling'],
  ['Yamunika Tooling Pvt. Ltd.', 'Yamunika Tooling'],
  ['Yamunika Tooling Pvt.Ltd.', 'Yamunika Tooling'],
  ['Yamunika Tooling (P) Ltd', 'Yamunika Tooling'],
  ['Ajikrupa Machine Tools LLP', 'Ajikrupa Machine Tools'],
  ['Tools Unlimited', 'Tools Unlimited'],
])('shortens %s to %s', (legalName, expected) => {
  expect(getTradeName(legalName)).toBe(expected);
});
