import {
  countDaysBetween,
  formatWholeNumber,
  IST_OFFSET_MS,
  toIstDate,
  type CategoryId,
  type Unit,
} from '@dhuri/domain';
import type { TFunction } from 'i18next';
import type { en } from '../locales/en';

/** A YYYY-MM-DD date, an ISO 8601 instant, or epoch milliseconds. */
type DateInput = string | number;

export interface Formatters {
  /** 12 Jan, with the year when it is not the current one. */
  formatDate: (date: DateInput) => string;
  /** Tue, 12 Jan */
  formatWeekdayDate: (date: DateInput) => string;
  /** 12 Jan 2027 */
  formatFullDate: (date: DateInput) => string;
  /** Today, Yesterday or 12 Jan */
  formatRelativeDate: (date: DateInput) => string;
  /** Jan 2027 */
  formatMonth: (date: DateInput) => string;
  /** 9:41 am */
  formatTime: (instant: DateInput) => string;
  /** 12 Jan, 9:41 am */
  formatDateTime: (instant: DateInput) => string;
  /** 2,000 pieces */
  formatQuantity: (qty: number, unit: Unit) => string;
  /** piece, or pieces for a `count` other than 1 */
  getUnitName: (unit: Unit, count?: number) => string;
  getStateName: (stateCode: string) => string;
  getCategoryName: (categoryId: CategoryId) => string;
}

type CommonResources = typeof en.common;
type MonthKey = keyof CommonResources['dates']['months'];
type WeekdayKey = keyof CommonResources['dates']['weekdays'];
type StateKey = keyof CommonResources['states'];

const NO_BREAK_SPACE = '\u00A0';

/** Returns a Date whose UTC fields are the IST wall-clock fields of `date`. */
function shiftToIst(date: DateInput): Date {
  return new Date(new Date(date).getTime() + IST_OFFSET_MS);
}

export function isToday(instant: DateInput): boolean {
  return toIstDate(new Date(instant)) === toIstDate(new Date());
}

/** Dates are formatted in IST whatever the phone's time zone, and without Intl, whose output differs by engine. */
export function createFormatters(t: TFunction, getNowMs: () => number = Date.now): Formatters {
  const getYear = (date: DateInput) => shiftToIst(date).getUTCFullYear();
  const getMonthName = (date: DateInput) => t(`dates.months.${String(shiftToIst(date).getUTCMonth()) as MonthKey}`);
  const getWeekdayName = (date: DateInput) => t(`dates.weekdays.${String(shiftToIst(date).getUTCDay()) as WeekdayKey}`);
  const getUnitName = (unit: Unit, count = 1) => t(`units.${unit}`, { count });

  const formatDayAndMonth = (date: DateInput) =>
    `${shiftToIst(date).getUTCDate()}${NO_BREAK_SPACE}${getMonthName(date)}`;
  const formatFullDate = (date: DateInput) => `${formatDayAndMonth(date)} ${getYear(date)}`;
  const formatDate = (date: DateInput) =>
    getYear(date) === getYear(getNowMs()) ? formatDayAndMonth(date) : formatFullDate(date);

  function formatRelativeDate(date: DateInput): string {
    const ageDays = countDaysBetween(toIstDate(new Date(date)), toIstDate(new Date(getNowMs())));
    if (ageDays === 0) return t('dates.today');
    return ageDays === 1 ? t('dates.yesterday') : formatDate(date);
  }

  function formatTime(instant: DateInput): string {
    const hours = shiftToIst(instant).getUTCHours();
    const minutes = String(shiftToIst(instant).getUTCMinutes()).padStart(2, '0');
    return `${hours % 12 || 12}:${minutes}${NO_BREAK_SPACE}${t(hours < 12 ? 'dates.am' : 'dates.pm')}`;
  }

  return {
    formatDate,
    formatFullDate,
    formatRelativeDate,
    formatTime,
    getUnitName,
    formatWeekdayDate: (date) => `${getWeekdayName(date)}, ${formatDayAndMonth(date)}`,
    formatMonth: (date) => `${getMonthName(date)} ${getYear(date)}`,
    formatDateTime: (instant) => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatQuantity: (qty, unit) => `${formatWholeNumber(qty)} ${getUnitName(unit, qty)}`,
    getStateName: (stateCode) => t(`states.${stateCode as StateKey}`),
    getCategoryName: (categoryId) => t(`categories.${categoryId}`),
  };
}
