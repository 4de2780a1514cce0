import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateTotals, getPlaceOfSupplyWarning, getTaxSplit, GST_RATES_PCT } from './gst';

test.each([
  {
    name: 'odd paisa equal halves',
    input: { taxSplit: 'intra', shippingPaise: 0, lines: [{ qty: 1, unitPaise: 6251, gstRatePct: 18 }] },
    expected: {
      lines: [{ shippingSharePaise: 0, taxablePaise: 6251, cgstPaise: 563, sgstPaise: 563, igstPaise: 0 }],
      subtotalPaise: 6251,
      cgstPaise: 563,
      sgstPaise: 563,
      igstPaise: 0,
      taxPaise: 1126,
      totalPaise: 7377,
    },
  },
  {
    name: 'shipping in taxable value',
    input: { taxSplit: 'intra', shippingPaise: 2000, lines: [{ qty: 1, unitPaise: 10000, gstRatePct: 18 }] },
    expected: {
      lines: [{ shippingSharePaise: 2000, taxablePaise: 12000, cgstPaise: 1080, sgstPaise: 1080, igstPaise: 0 }],
      subtotalPaise: 10000,
      cgstPaise: 1080,
      sgstPaise: 1080,
      igstPaise: 0,
      taxPaise: 2160,
      totalPaise: 14160,
    },
  },
  {
    name: 'per line rounding',
    input: {
      taxSplit: 'intra',
      shippingPaise: 0,
      lines: [
        { qty: 1, unitPaise: 760, gstRatePct: 12 },
        { qty: 1, unitPaise: 760, gstRatePct: 12 },
      ],
    },
    expected: {
      lines: [
        { shippingSharePaise: 0, taxablePaise: 760, cgstPaise: 46, sgstPaise: 46, igstPaise: 0 },
        { shippingSharePaise: 0, taxablePaise: 760, cgstPaise: 46, sgstPaise: 46, igstPaise: 0 },
      ],
      subtotalPaise: 1520,
      cgstPaise: 92,
      sgstPaise: 92,
      igstPaise: 0,
      taxPaise: 184,
      totalPaise: 1704,
    },
  },
  {
    name: 'odd paisa inter state',
    input: { taxSplit: 'inter', shippingPaise: 0, lines: [{ qty: 1, unitPaise: 6251, gstRatePct: 18 }] },
    expected: {
      lines: [{ shippingSharePaise: 0, taxablePaise: 6251, cgstPaise: 0, sgstPaise: 0, igstPaise: 1125 }],
      subtotalPaise: 6251,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 1125,
      taxPaise: 1125,
      totalPaise: 7376,
    },
  },
  {
    name: 'exact half paisa inter state',
    input: { taxSplit: 'inter', shippingPaise: 0, lines: [{ qty: 1, unitPaise: 10025, gstRatePct: 18 }] },
    expected: {
      lines: [{ shippingSharePaise: 0, taxablePaise: 10025, cgstPaise: 0, sgstPaise: 0, igstPaise: 1805 }],
      subtotalPaise: 10025,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 1805,
      taxPaise: 1805,
      totalPaise: 11830,
    },
  },
  {
    name: 'exact half paisa intra state',
    input: { taxSplit: 'intra', shippingPaise: 0, lines: [{ qty: 1, unitPaise: 10020, gstRatePct: 5 }] },
    expected: {
      lines: [{ shippingSharePaise: 0, taxablePaise: 10020, cgstPaise: 251, sgstPaise: 251, igstPaise: 0 }],
      subtotalPaise: 10020,
      cgstPaise: 251,
      sgstPaise: 251,
      igstPaise: 0,
      taxPaise: 502,
      totalPaise: 10522,
    },
  },
  {
    name: 'round per line not per unit',
    input: { taxSplit: 'inter', shippingPaise: 0, lines: [{ qty: 1000, unitPaise: 77, gstRatePct: 18 }] },
    expected: {
      lines: [{ shippingSharePaise: 0, taxablePaise: 77000, cgstPaise: 0, sgstPaise: 0, igstPaise: 13860 }],
      subtotalPaise: 77000,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 13860,
      taxPaise: 13860,
      totalPaise: 90860,
    },
  },
  {
    name: 'ten small lines',
    input: {
      taxSplit: 'inter',
      shippingPaise: 0,
      lines: [
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
        { qty: 1, unitPaise: 77, gstRatePct: 18 },
      ],
    },
    expected: {
      lines: [
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
        { shippingSharePaise: 0, taxablePaise: 77, cgstPaise: 0, sgstPaise: 0, igstPaise: 14 },
      ],
      subtotalPaise: 770,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 140,
      taxPaise: 140,
      totalPaise: 910,
    },
  },
  {
    name: 'mixed rates with shipping',
    input: {
      taxSplit: 'intra',
      shippingPaise: 15000,
      lines: [
        { qty: 10, unitPaise: 45000, gstRatePct: 18 },
        { qty: 20, unitPaise: 7500, gstRatePct: 5 },
      ],
    },
    expected: {
      lines: [
        { shippingSharePaise: 11250, taxablePaise: 461250, cgstPaise: 41513, sgstPaise: 41513, igstPaise: 0 },
        { shippingSharePaise: 3750, taxablePaise: 153750, cgstPaise: 3844, sgstPaise: 3844, igstPaise: 0 },
      ],
      subtotalPaise: 600000,
      cgstPaise: 45357,
      sgstPaise: 45357,
      igstPaise: 0,
      taxPaise: 90714,
      totalPaise: 705714,
    },
  },
  {
    name: 'acceptance check 2',
    input: { taxSplit: 'intra', shippingPaise: 0, lines: [{ qty: 10, unitPaise: 45000, gstRatePct: 18 }] },
    expected: {
      lines: [{ shippingSharePaise: 0, taxablePaise: 450000, cgstPaise: 40500, sgstPaise: 40500, igstPaise: 0 }],
      subtotalPaise: 450000,
      cgstPaise: 40500,
      sgstPaise: 40500,
      igstPaise: 0,
      taxPaise: 81000,
      totalPaise: 531000,
    },
  },
  {
    name: 'total exceeds int32',
    input: { taxSplit: 'inter', shippingPaise: 0, lines: [{ qty: 12, unitPaise: 185000000, gstRatePct: 18 }] },
    expected: {
      lines: [{ shippingSharePaise: 0, taxablePaise: 2220000000, cgstPaise: 0, sgstPaise: 0, igstPaise: 399600000 }],
      subtotalPaise: 2220000000,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: 399600000,
      taxPaise: 399600000,
      totalPaise: 2619600000,
    },
  },
])('calculates totals: $name', ({ input, expected }) => {
  expect(calculateTotals(input)).toEqual(expected);
});

const PLACE_OF_SUPPLY_CASES = [
  { sellerState: '07', buyerGstinState: '07', deliveryState: '07', expectedTaxSplit: 'intra', expectedWarning: 'none' },
  { sellerState: '27', buyerGstinState: '07', deliveryState: '07', expectedTaxSplit: 'inter', expectedWarning: 'none' },
  {
    sellerState: '27',
    buyerGstinState: '07',
    deliveryState: '27',
    expectedTaxSplit: 'intra',
    expectedWarning: 'itc_unavailable',
  },
  {
    sellerState: '07',
    buyerGstinState: '07',
    deliveryState: '06',
    expectedTaxSplit: 'inter',
    expectedWarning: 'delivery_state_differs',
  },
  {
    sellerState: '29',
    buyerGstinState: '07',
    deliveryState: '27',
    expectedTaxSplit: 'inter',
    expectedWarning: 'delivery_state_differs',
  },
  { sellerState: '04', buyerGstinState: '04', deliveryState: '04', expectedTaxSplit: 'intra', expectedWarning: 'none' },
  { sellerState: '03', buyerGstinState: '04', deliveryState: '04', expectedTaxSplit: 'inter', expectedWarning: 'none' },
];

test.each(PLACE_OF_SUPPLY_CASES)('splits tax from $sellerState to $deliveryState as $expectedTaxSplit', (testCase) => {
  expect(getTaxSplit(testCase.sellerState, testCase.deliveryState)).toBe(testCase.expectedTaxSplit);
});

test.each(PLACE_OF_SUPPLY_CASES)(
  'warns a buyer in $buyerGstinState delivering to $deliveryState with $expectedWarning',
  (testCase) => {
    const warning = getPlaceOfSupplyWarning({
      buyerStateCode: testCase.buyerGstinState,
      deliveryStateCode: testCase.deliveryState,
      taxSplit: testCase.expectedTaxSplit,
    });
    expect(warning).toBe(testCase.expectedWarning);
  },
);

const totalsInput = fc.record({
  taxSplit: fc.constantFrom('intra', 'inter'),
  shippingPaise: fc.nat(10_000_000),
  lines: fc.array(
    fc.record({
      qty: fc.integer({ min: 1, max: 1000 }),
      unitPaise: fc.nat(10_000_000),
      gstRatePct: fc.constantFrom(...GST_RATES_PCT),
    }),
    { minLength: 1, maxLength: 20 },
  ),
});

function assertForAllTotals(assertTotals) {
  fc.assert(
    fc.property(totalsInput, (input) => {
      assertTotals(calculateTotals(input), input);
    }),
    { seed: 1, numRuns: 500 },
  );
}

test('shipping shares sum to the fee', () => {
  assertForAllTotals((totals, input) => {
    expect(totals.lines.reduce((sum, line) => sum + line.shippingSharePaise, 0)).toBe(input.shippingPaise);
  });
});

test('the total equals the sum of the lines', () => {
  assertForAllTotals((totals) => {
    const lineSum = totals.lines.reduce(
      (sum, line) => sum + line.taxablePaise + line.cgstPaise + line.sgstPaise + line.igstPaise,
      0,
    );
    expect(totals.totalPaise).toBe(lineSum);
  });
});

test('CGST equals SGST', () => {
  assertForAllTotals((totals) => {
    expect(totals.cgstPaise).toBe(totals.sgstPaise);
  });
});
