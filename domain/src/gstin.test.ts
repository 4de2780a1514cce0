import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseGstin } from './gstin';

test.each([
  '01ZZZCZ9999Z1ZX',
  '02ZZZCZ9999Z1ZV',
  '03ZZZCZ9999Z1ZT',
  '04ZZZCZ9999Z1ZR',
  '05ZZZCZ9999Z1ZP',
  '06ZZZCZ9999Z1ZN',
  '07ZZZCZ9999Z1ZL',
  '08ZZZCZ9999Z1ZJ',
  '09ZZZCZ9999Z1ZH',
  '10ZZZCZ9999Z1ZY',
  '11ZZZCZ9999Z1ZW',
  '12ZZZCZ9999Z1ZU',
  '13ZZZCZ9999Z1ZS',
  '14ZZZCZ9999Z1ZQ',
  '15ZZZCZ9999Z1ZO',
  '16ZZZCZ9999Z1ZM',
  '17ZZZCZ9999Z1ZK',
  '18ZZZCZ9999Z1ZI',
  '19ZZZCZ9999Z1ZG',
  '20ZZZCZ9999Z1ZX',
  '21ZZZCZ9999Z1ZV',
  '22ZZZCZ9999Z1ZT',
  '23ZZZCZ9999Z1ZR',
  '24ZZZCZ9999Z1ZP',
  '26ZZZCZ9999Z1ZL',
  '27ZZZCZ9999Z1ZJ',
  '29ZZZCZ9999Z1ZF',
  '30ZZZCZ9999Z1ZW',
  '31ZZZCZ9999Z1ZU',
  '32ZZZCZ9999Z1ZS',
  '33ZZZCZ9999Z1ZQ',
  '34ZZZCZ9999Z1ZO',
  '35ZZZCZ9999Z1ZM',
  '36ZZZCZ9999Z1ZK',
  '37ZZZCZ9999Z1ZI',
  '38ZZZCZ9999Z1ZG',
  '97ZZZCZ9999Z1ZC',
])('accepts %s and derives its state code', (gstin) => {
  expect(parseGstin(gstin)).toEqual({ ok: true, gstin, stateCode: gstin.slice(0, 2) });
});

test.each([
  { input: '07ZZZCZ9999Z1Z', expectedReason: 'length' },
  { input: 'ZZZCZ9999Z', expectedReason: 'length' },
  { input: '07ZZZCZ9999Z1ZM', expectedReason: 'check_character' },
  { input: '07ZZZCZ9899Z1ZL', expectedReason: 'check_character' },
  { input: 'O7ZZZCZ9999Z1ZL', expectedReason: 'format' },
  { input: '27ZZZCZ9999Z0ZK', expectedReason: 'format' },
  { input: '07ZZZCZ9999Z1DU', expectedReason: 'format' },
  { input: '25ZZZCZ9999Z1ZN', expectedReason: 'state_code' },
  { input: '28ZZZCZ9999Z1ZH', expectedReason: 'state_code' },
  { input: '39ZZZCZ9999Z1ZE', expectedReason: 'state_code' },
])('rejects $input with reason $expectedReason', ({ input, expectedReason }) => {
  expect(parseGstin(input)).toEqual({ ok: false, reason: expectedReason });
});

test.each([
  { input: '07zzzcz9999z1zl', expected: '07ZZZCZ9999Z1ZL' },
  { input: ' 07ZZZCZ9999Z1ZL\n', expected: '07ZZZCZ9999Z1ZL' },
  { input: '07 ZZZCZ 9999Z 1ZL', expected: '07ZZZCZ9999Z1ZL' },
  { input: '07-ZZZCZ9999Z-1-Z-L', expected: '07ZZZCZ9999Z1ZL' },
  { input: 'GSTIN: 07ZZZCZ9999Z1ZL', expected: '07ZZZCZ9999Z1ZL' },
  { input: 'GSTIN/UIN : 07ZZZCZ9999Z1ZL', expected: '07ZZZCZ9999Z1ZL' },
  { input: '\u200B07ZZZCZ9999Z1ZL\u00A0', expected: '07ZZZCZ9999Z1ZL' },
])('normalises $input', ({ input, expected }) => {
  expect(parseGstin(input)).toMatchObject({ ok: true, gstin: expected });
});

test('detects every single-character substitution', () => {
  const gstin = '07ZZZCZ9999Z1ZL';
  const characters = fc.constantFrom(...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  fc.assert(
    fc.property(fc.nat(14), characters, (index, character) => {
      fc.pre(gstin[index] !== character);
      expect(parseGstin(gstin.slice(0, index) + character + gstin.slice(index + 1)).ok).toBe(false);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('returns a result for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (input) => {
      expect(parseGstin(input).ok).toBe(false);
    }),
    { seed: 1 },
  );
});
