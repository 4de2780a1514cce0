import { expect, test } from 'vitest';
import { calculateEta, calculateShippingFee, getShippingZone } from './shipping';

test.each([
  { subtotalPaise: 499999, feePaise: 9900, freeAbovePaise: 500000, expectedPaise: 9900 },
  { subtotalPaise: 500000, feePaise: 9900, freeAbovePaise: 500000, expectedPaise: 0 },
  { subtotalPaise: 100, feePaise: 9900, freeAbovePaise: 0, expectedPaise: 0 },
  { subtotalPaise: 1000000000, feePaise: 9900, freeAbovePaise: null, expectedPaise: 9900 },
])(
  'charges $expectedPaise on $subtotalPaise when free above $freeAbovePaise',
  ({ subtotalPaise, expectedPaise, ...rule }) => {
    expect(calculateShippingFee(rule, subtotalPaise)).toBe(expectedPaise);
  },
);

const ROUTE_CASES = [
  {
    originPincode: '110020',
    destinationPincode: '110001',
    baseDays: 2,
    now: '2027-01-10T18:29:59Z',
    expectedZone: 'local',
    expectedEta: '2027-01-13',
  },
  {
    originPincode: '110020',
    destinationPincode: '110001',
    baseDays: 2,
    now: '2027-01-10T18:30:00Z',
    expectedZone: 'local',
    expectedEta: '2027-01-14',
  },
  {
    originPincode: '400001',
    destinationPincode: '403001',
    baseDays: 2,
    now: '2027-01-10T06:00:00Z',
    expectedZone: 'regional',
    expectedEta: '2027-01-14',
  },
  {
    originPincode: '110020',
    destinationPincode: '122001',
    baseDays: 2,
    now: '2027-01-10T06:00:00Z',
    expectedZone: 'national',
    expectedEta: '2027-01-16',
  },
  {
    originPincode: '396195',
    destinationPincode: '396230',
    baseDays: 2,
    now: '2027-02-27T06:00:00Z',
    expectedZone: 'local',
    expectedEta: '2027-03-02',
  },
];

test.each(ROUTE_CASES)('$originPincode to $destinationPincode is $expectedZone', (route) => {
  expect(getShippingZone(route.originPincode, route.destinationPincode)).toBe(route.expectedZone);
});

test.each(ROUTE_CASES)('a $expectedZone order at $now arrives on $expectedEta', (route) => {
  expect(calculateEta({ zone: route.expectedZone, baseDays: route.baseDays }, new Date(route.now))).toBe(
    route.expectedEta,
  );
});
