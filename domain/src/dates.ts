/** A calendar date in India Standard Time, as YYYY-MM-DD. Such strings compare in date order. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** IST is UTC+05:30 all year. */
export const IST_OFFSET_MS = 330 * MINUTE_MS;

function toUtcDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function isIsoDate(text: string): boolean {
  return (
    /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && toUtcDate(Date.parse(text)) === text
  );
}

export function toIstDate(instant: Date): IsoDate {
  return toUtcDate(instant.getTime() + IST_OFFSET_MS);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Returns a negative count when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getIstDayStart(date: IsoDate): Date {
  return new Date(Date.parse(date) - IST_OFFSET_MS);
}

/** Returns the first instant after `date`. */
export function getIstDayEnd(date: IsoDate): Date {
  return getIstDayStart(addDays(date, 1));
}

/** Returns the April–March year that contains `date`, as 2026-27. */
export function getFinancialYear(date: IsoDate): string {
  const calendarYear = Number(date.slice(0, 4));
  const startYear = date.slice(5) >= '04-01' ? calendarYear : calendarYear - 1;
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}
