import { expect, test } from 'vitest';
import { getCartExpectation, priceCart } from './cart';

const SUPPLY = { buyerStateCode: '07', deliveryStateCode: '07', now: new Date('2027-01-10T06:00:00Z') };
const RULE = { zone: 'local', originPincode: '110020', baseDays: 1, feePaise: 6000, freeAbovePaise: 200_000 };
const LINE = {
  id: 'a',
  qty: 1,
  gstRatePct: 18,
  priceTiers: [{ minQty: 1, unitPaise: 50_000 }],
  stock: 10,
  quote: null,
  issue: null,
};

function priceLines(lines, supply = SUPPLY) {
  const group = { seller: { stateCode: '07' }, shippingRule: RULE, lines: lines.map((line) => ({ ...LINE, ...line })) };
  return priceCart([group], supply);
}

test('a line above its stock does not count towards free shipping', () => {
  expect(priceLines([{}, { qty: 11 }]).groups).toMatchObject([{ shippingPaise: 6000, freeShippingGapPaise: 150_000 }]);
});

test('a group without an orderable line has no shipping fee', () => {
  expect(priceLines([{ issue: 'unavailable' }]).totalPaise).toBe(0);
});

test('reducing a line to its stock clears its issue', () => {
  expect(priceLines([{ qty: 10, issue: 'insufficient_stock' }]).groups[0].lines).toMatchObject([{ issue: null }]);
});

test('the longest lead time among the quotes delays the group', () => {
  expect(priceLines([{}, { quote: { leadDays: 3 } }, { quote: { leadDays: 7 } }]).groups[0].eta).toBe('2027-01-19');
});

test('IGST for a delivery to another state stays creditable', () => {
  expect(priceLines([{}], { ...SUPPLY, deliveryStateCode: '27' })).toMatchObject({
    placeOfSupplyWarning: 'delivery_state_differs',
    nonCreditableTaxPaise: 0,
  });
});

test('the expectation for checkout omits a line with an issue', () => {
  const { expectedLines } = getCartExpectation(priceLines([{}, { id: 'b', issue: 'unavailable' }]));

  expect(expectedLines).toEqual([{ id: 'a', qty: 1, unitPaise: 50_000 }]);
});
