import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from './phone';

test.each([
  { input: '9876543210', expected: '+919876543210' },
  { input: '98765 43210', expected: '+919876543210' },
  { input: '+91 98765-43210', expected: '+919876543210' },
  { input: '09876543210', expected: '+919876543210' },
  { input: '919876543210', expected: '+919876543210' },
  { input: '0091 9876543210', expected: '+919876543210' },
  { input: '+91 09876543210', expected: '+919876543210' },
  { input: '(+91) 98765 43210', expected: '+919876543210' },
  { input: '\u202A+91 98765 43210\u202C', expected: '+919876543210' },
  { input: '९८७६५४३२१०', expected: '+919876543210' },
  { input: '9198765432', expected: '+919198765432' },
  { input: '6000012345', expected: '+916000012345' },
])('parses $input', ({ input, expected }) => {
  expect(parsePhone(input)).toBe(expected);
});

test.each(['5876543210', '987654321', '98765432100', '011 23456789', '+1 2025550123'])('rejects %s', (input) => {
  expect(parsePhone(input)).toBeNull();
});

test('formats a number in two groups of five', () => {
  expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
});
