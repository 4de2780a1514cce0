import { expect, test } from 'vitest';
import { getFinancialYearRange, getMonthRange } from './report-period';

test.each([
  ['2027-01', '2027-01-31'],
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2026-12', '2026-12-31'],
])('month %s ends on %s', (month, expectedEnd) => {
  expect(getMonthRange(month)).toEqual({ from: `${month}-01`, to: expectedEnd });
});

test('a financial year runs from April to March', () => {
  expect(getFinancialYearRange('2026-27')).toEqual({ from: '2026-04-01', to: '2027-03-31' });
});
