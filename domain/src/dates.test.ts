import { expect, test } from 'vitest';
import { addDays, countDaysBetween, getFinancialYear, getIstDayEnd, isIsoDate, toIstDate } from './dates';

test.each([
  { instant: '2027-03-31T18:29:59Z', expected: '2026-27' },
  { instant: '2027-03-31T18:30:00Z', expected: '2027-28' },
  { instant: '2027-01-10T06:00:00Z', expected: '2026-27' },
])('$instant is in financial year $expected', ({ instant, expected }) => {
  expect(getFinancialYear(toIstDate(new Date(instant)))).toBe(expected);
});

test('an IST day ends at 18:30 UTC', () => {
  expect(getIstDayEnd('2027-01-12').toISOString()).toBe('2027-01-12T18:30:00.000Z');
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts days to an earlier date as negative', () => {
  expect(countDaysBetween('2027-01-25', '2027-01-19')).toBe(-6);
});

test.each(['2027-02-30', '2027-13-01', '10/01/2027', '0000-01-01', ''])('rejects "%s" as a date', (text) => {
  expect(isIsoDate(text)).toBe(false);
});
