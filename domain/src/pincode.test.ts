import { expect, test } from 'vitest';
import { parsePincode } from './pincode';

test.each([
  ['110001', '110001'],
  ['682555', '682555'],
  ['110 001', '110001'],
])('parses %s as %s', (input, expected) => {
  expect(parsePincode(input)).toBe(expected);
});

test.each(['012345', '11000', '1100011', '11000A', ''])('rejects "%s"', (input) => {
  expect(parsePincode(input)).toBeNull();
});
