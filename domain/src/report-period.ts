import { addDays, type IsoDate } from './dates';

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** `month` is YYYY-MM. */
export function getMonthRange(month: string): DateRange {
  const from = `${month}-01`;
  const nextMonth = addDays(from, 31).slice(0, 7);
  return { from, to: addDays(`${nextMonth}-01`, -1) };
}

/** `financialYear` is a result of `getFinancialYear`, such as 2026-27. */
export function getFinancialYearRange(financialYear: string): DateRange {
  const startYear = Number(financialYear.slice(0, 4));
  return { from: `${startYear}-04-01`, to: `${startYear + 1}-03-31` };
}

/** One month as YYYY-MM, or one financial year such as 2026-27. */
export type ExportPeriod = { month: string } | { financialYear: string };

export function getExportFileName(period: ExportPeriod): string {
  return `Dhuri-GST-${'month' in period ? period.month : `FY${period.financialYear}`}.zip`;
}
