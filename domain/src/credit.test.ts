import { expect, test } from 'vitest';
import { getCreditOption } from './credit';

test.each([
  { limitPaise: 1000000, usedPaise: 800000, totalPaise: 300000, expected: 'disabled' },
  { limitPaise: 1000000, usedPaise: 800000, totalPaise: 200000, expected: 'enabled' },
  { limitPaise: 1000000, usedPaise: 800000, totalPaise: 200001, expected: 'disabled' },
  { limitPaise: 0, usedPaise: 0, totalPaise: 100, expected: 'hidden' },
])('is $expected for $totalPaise with $usedPaise of $limitPaise used', ({ expected, totalPaise, ...account }) => {
  expect(getCreditOption(account, totalPaise)).toBe(expected);
});
