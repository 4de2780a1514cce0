import { i18next } from '../i18n';
import { createFormatters } from './formatters';

const getNowMs = () => Date.parse('2027-01-10T06:00:00Z');
const english = createFormatters(i18next.getFixedT('en'), getNowMs);
const hindi = createFormatters(i18next.getFixedT('hi'), getNowMs);

test('formats a calendar date with its weekday', () => {
  expect(english.formatWeekdayDate('2027-01-12')).toBe('Tue, 12\u00A0Jan');
});

test('formats a date in Hindi', () => {
  expect(hindi.formatWeekdayDate('2027-01-12')).toBe('मंगल, 12\u00A0जनवरी');
});

test('uses the IST date of an instant that is still the previous day in UTC', () => {
  expect(english.formatDateTime('2027-01-09T18:35:00Z')).toBe('10\u00A0Jan, 12:05\u00A0am');
});

test('formats noon as 12\u00A0pm', () => {
  expect(english.formatTime('2027-01-10T06:30:00Z')).toBe('12:00\u00A0pm');
});

test('adds the year to a date outside the current year', () => {
  expect(english.formatDate('2026-12-30')).toBe('30\u00A0Dec 2026');
});

test.each([
  ['2027-01-09T18:30:00Z', 'Today'],
  ['2027-01-09T18:29:00Z', 'Yesterday'],
  ['2027-01-08T12:00:00Z', '8\u00A0Jan'],
])('formats %s relative to now as %s', (instant, expected) => {
  expect(english.formatRelativeDate(instant)).toBe(expected);
});

test.each([
  [1, '1 box'],
  [125000, '1,25,000 boxes'],
])('formats the quantity %d as %s', (qty, expected) => {
  expect(english.formatQuantity(qty, 'box')).toBe(expected);
});

test('names a state in Hindi', () => {
  expect(hindi.getStateName('27')).toBe('महाराष्ट्र');
});
