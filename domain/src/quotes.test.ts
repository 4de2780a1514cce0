import { expect, test } from 'vitest';
import { calculateOrderDeadline, getCurrentQuoteStatus, getCurrentRfqStatus, getQuoteLabels } from './quotes';

const NEEDED_BY = '2027-01-25';
const cheapAndLate = { totalPaise: 8_147_900, eta: '2027-01-27' };
const onTime = { totalPaise: 8_319_000, eta: NEEDED_BY };
const fast = { totalPaise: 8_496_000, eta: '2027-01-19' };

test.each([
  [cheapAndLate, [onTime, fast], ['lowest_total']],
  [onTime, [cheapAndLate, fast], ['lowest_on_time']],
  [fast, [cheapAndLate, onTime], ['fastest']],
])('labels %o by total and arrival date', (offer, competitors, expectedLabels) => {
  expect(getQuoteLabels(offer, competitors, NEEDED_BY)).toEqual(expectedLabels);
});

test('tied quotes share their labels', () => {
  expect(getQuoteLabels(onTime, [onTime], NEEDED_BY)).toEqual(['lowest_total', 'lowest_on_time', 'fastest']);
});

test('a sole quote has no label', () => {
  expect(getQuoteLabels(onTime, [], NEEDED_BY)).toEqual([]);
});

test.each([
  ['quoted', NEEDED_BY, 'quoted'],
  ['quoted', '2027-01-26', 'expired'],
  ['accepted', '2027-01-26', 'accepted'],
  ['closed', '2027-01-26', 'closed'],
])('an RFQ stored as %s is, on %s, %s', (status, today, expectedStatus) => {
  expect(getCurrentRfqStatus({ status, neededBy: NEEDED_BY }, today)).toBe(expectedStatus);
});

test('a valid quote expires with its RFQ', () => {
  expect(getCurrentQuoteStatus({ status: 'sent', validUntil: '2027-02-10' }, NEEDED_BY, '2027-01-26')).toBe('expired');
});

test.each([
  ['2027-01-10T06:00:00.000Z', '2027-01-12T18:30:00.000Z'],
  ['2027-01-12T18:00:00.000Z', '2027-01-13T18:00:00.000Z'],
])('a quote valid until 2027-01-12 and accepted at %s can be ordered before %s', (acceptedAt, expectedDeadline) => {
  expect(calculateOrderDeadline('2027-01-12', new Date(acceptedAt)).toISOString()).toBe(expectedDeadline);
});
