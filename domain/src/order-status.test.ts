import { expect, test } from 'vitest';
import { canTransitionSubOrder, deriveOrderStatus } from './order-status';

test.each([
  { subOrderStatuses: ['placed', 'placed'], expected: 'placed' },
  { subOrderStatuses: ['accepted', 'rejected'], expected: 'placed' },
  { subOrderStatuses: ['shipped', 'placed'], expected: 'partially_shipped' },
  { subOrderStatuses: ['shipped', 'shipped'], expected: 'partially_shipped' },
  { subOrderStatuses: ['in_transit'], expected: 'partially_shipped' },
  { subOrderStatuses: ['delivered', 'placed'], expected: 'partially_shipped' },
  { subOrderStatuses: ['shipped', 'rejected'], expected: 'partially_shipped' },
  { subOrderStatuses: ['delivered', 'delivered'], expected: 'completed' },
  { subOrderStatuses: ['delivered', 'rejected'], expected: 'completed' },
  { subOrderStatuses: ['rejected', 'cancelled'], expected: 'cancelled' },
])('derives $expected from $subOrderStatuses', ({ subOrderStatuses, expected }) => {
  expect(deriveOrderStatus(subOrderStatuses)).toBe(expected);
});

test.each([
  ['seller', 'placed', 'accepted', true],
  ['seller', 'accepted', 'rejected', false],
  ['seller', 'shipped', 'delivered', true],
  ['seller', 'in_transit', 'in_transit', true],
  ['seller', 'delivered', 'shipped', false],
  ['buyer', 'placed', 'cancelled', true],
  ['buyer', 'accepted', 'cancelled', false],
  ['operator', 'accepted', 'cancelled', true],
  ['operator', 'shipped', 'cancelled', false],
])('%s moving %s to %s is allowed: %s', (actor, from, to, expected) => {
  expect(canTransitionSubOrder(actor, from, to)).toBe(expected);
});
