import { expect, test } from 'vitest';
import { getInvoiceNumberKey, isInvoiceNumber } from './invoice-number';

test.each(['INV/2026-27/0001', '1'])('accepts %s', (input) => {
  expect(isInvoiceNumber(input)).toBe(true);
});

test.each(['INV/2026-27/00001', '/001', '-001', 'INV_1', '', 'INV 27 01', 'INV.27'])('rejects "%s"', (input) => {
  expect(isInvoiceNumber(input)).toBe(false);
});

test('numbers that differ only in case have one key', () => {
  expect(getInvoiceNumberKey('inv/7', '2027-03-31')).toBe(getInvoiceNumberKey('INV/7', '2027-03-30'));
});

test('a number has another key in the next financial year', () => {
  expect(getInvoiceNumberKey('INV/7', '2027-04-01')).not.toBe(getInvoiceNumberKey('INV/7', '2027-03-31'));
});
