import { addDays, toIstDate } from '@dhuri/domain';

export const getDateAfterDays = (dayCount) => addDays(toIstDate(new Date()), dayCount);

export const REAMERS = { desc: 'HSS reamer 12 mm', spec: 'Straight shank', qty: 50, unit: 'piece' };

export function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => ({ ...REAMERS, desc: `Drill ${index + 1} mm` }));
}

/** Has the fields of the buyer's view, the seller's view and a list row. */
export function createRfq(overrides = {}) {
  return {
    id: 'rfq-1',
    reference: 'RQ-2041',
    title: 'Reamers for pump job',
    categoryId: 'cutting-tools',
    status: 'open',
    neededBy: getDateAfterDays(15),
    pincode: '110001',
    city: 'New Delhi',
    stateCode: '07',
    createdAt: new Date().toISOString(),
    items: [REAMERS],
    firstItem: REAMERS,
    itemCount: 1,
    attachments: [],
    quotes: [],
    quoteCount: 0,
    lowestUnitPaise: [],
    award: null,
    buyerName: 'Narela Precision Works',
    sellerStateCode: '07',
    shippingRule: { zone: 'local', originPincode: '110020', baseDays: 1, feePaise: 0, freeAbovePaise: null },
    isDeliverable: true,
    quote: null,
    ...overrides,
  };
}

/** A quote for 50 reamers at 18% IGST. */
export function createQuote(legalName, { unitPaise = 62_000, arrivalDays = 9, ...overrides } = {}) {
  const subtotalPaise = unitPaise * REAMERS.qty;
  const taxPaise = (subtotalPaise * 18) / 100;
  return {
    id: legalName,
    version: 1,
    status: 'sent',
    lines: [{ itemIndex: 0, unitPaise, gstRatePct: 18, hsn: '82076010' }],
    leadDays: 7,
    validUntil: getDateAfterDays(10),
    sentAt: new Date().toISOString(),
    price: {
      subtotalPaise,
      shippingPaise: 0,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise: taxPaise,
      taxPaise,
      totalPaise: subtotalPaise + taxPaise,
      eta: getDateAfterDays(arrivalDays),
    },
    seller: { id: legalName, legalName, gstin: '07ZZZCY4101A1Z9' },
    labels: [],
    ...overrides,
  };
}
