import { expect, test } from 'vitest';
import { priceSellerGroup } from './seller-group';

const INPUT = {
  sellerStateCode: '07',
  deliveryStateCode: '07',
  shippingRule: { zone: 'local', originPincode: '110020', baseDays: 1, feePaise: 6000, freeAbovePaise: 200_000 },
  lines: [{ qty: 1, unitPaise: 50_000, gstRatePct: 18 }],
  now: new Date('2027-01-10T06:00:00Z'),
};

test('taxes the shipping fee with the goods', () => {
  expect(priceSellerGroup(INPUT)).toMatchObject({ shippingPaise: 6000, taxPaise: 10_080, totalPaise: 66_080 });
});

test('takes the tax split from the states, not from the shipping zone', () => {
  expect(priceSellerGroup({ ...INPUT, deliveryStateCode: '06' }).taxSplit).toBe('inter');
});

test('adds leadDays to the ETA', () => {
  expect(priceSellerGroup({ ...INPUT, leadDays: 7 }).eta).toBe('2027-01-19');
});
