import { expect, test } from 'vitest';
import { needsEWayBill } from './shipment';

test('an e-way bill is needed above ₹50,000, and not at that amount', () => {
  expect([5_000_000, 5_000_001].map(needsEWayBill)).toEqual([false, true]);
});
