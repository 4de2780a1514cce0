import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocateByWeight, formatRupees, formatRupeesExact, parseRupees } from './money';

test.each([
  { input: '19.99', expectedPaise: 1999 },
  { input: '1,250.50', expectedPaise: 125050 },
  { input: '1,25,000', expectedPaise: 12500000 },
  { input: '₹ 450', expectedPaise: 45000 },
  { input: '450/-', expectedPaise: 45000 },
  { input: '0.5', expectedPaise: 50 },
  { input: '1.005', expectedPaise: null },
  { input: '-5', expectedPaise: null },
  { input: '1e3', expectedPaise: null },
  { input: '12,50', expectedPaise: null },
  { input: 'Rs. 1,200', expectedPaise: 120000 },
  { input: '', expectedPaise: null },
])('parses $input as $expectedPaise', ({ input, expectedPaise }) => {
  expect(parseRupees(input)).toBe(expectedPaise);
});

test.each([
  { paise: 1234567890, expected: '₹1,23,45,678.90' },
  { paise: 450000, expected: '₹4,500' },
])('formats $paise as $expected', ({ paise, expected }) => {
  expect(formatRupees(paise)).toBe(expected);
});

test('parses every formatted amount back to its paise', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.constantFrom(formatRupees, formatRupeesExact), (paise, format) => {
      expect(parseRupees(format(paise))).toBe(paise);
    }),
    { seed: 1 },
  );
});

test('returns null or a safe non-negative integer for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,₹/- e') }), (input) => {
      const paise = parseRupees(input) ?? 0;
      expect(Number.isSafeInteger(paise) && paise >= 0).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('allocates a tied remainder to the later index', () => {
  expect(allocateByWeight(100, [1, 1, 1])).toEqual([33, 33, 34]);
});
