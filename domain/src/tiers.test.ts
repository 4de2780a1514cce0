import { expect, test } from 'vitest';
import { getTierUnitPaise } from './tiers';

const PRICE_TIERS = [
  { minQty: 100, unitPaise: 40000 },
  { minQty: 1, unitPaise: 50000 },
  { minQty: 10, unitPaise: 45000 },
];

test.each([
  { qty: 1, expectedUnitPaise: 50000 },
  { qty: 9, expectedUnitPaise: 50000 },
  { qty: 10, expectedUnitPaise: 45000 },
  { qty: 99, expectedUnitPaise: 45000 },
  { qty: 100, expectedUnitPaise: 40000 },
])('prices qty $qty at $expectedUnitPaise paise', ({ qty, expectedUnitPaise }) => {
  expect(getTierUnitPaise(PRICE_TIERS, qty)).toBe(expectedUnitPaise);
});

test.each([0, -1, 1.5])('rejects qty %s', (qty) => {
  expect(() => getTierUnitPaise(PRICE_TIERS, qty)).toThrow(RangeError);
});
