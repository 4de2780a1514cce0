import { acceptQuote } from '../../src/modules/rfqs/accept-quote';
import { createRfq } from '../../src/modules/rfqs/create-rfq';
import { sendQuote } from '../../src/modules/rfqs/send-quote';

export const REAMERS = { desc: 'HSS reamer 12 mm H7', spec: 'Straight shank', qty: 50, unit: 'piece' };
export const TAPS = { desc: 'Spiral tap M12', spec: '', qty: 100, unit: 'piece' };

export function createRfqInput(overrides = {}) {
  return {
    title: 'Reamers and taps',
    categoryId: 'cutting-tools',
    items: [REAMERS, TAPS],
    attachmentIds: [],
    neededBy: '2027-01-25',
    pincode: '110001',
    ...overrides,
  };
}

/** ₹620 and ₹410 at 18% GST, valid until 2027-01-12 when it is sent at the test start time. */
export function createQuoteInput({ pricesPaise = [62_000, 41_000], ...overrides } = {}) {
  const lines = pricesPaise.map((unitPaise, itemIndex) => ({ itemIndex, unitPaise, gstRatePct: 18, hsn: '82076010' }));
  return { lines, leadDays: 7, validDays: 2, ...overrides };
}

export function createOpenRfq(context, buyer, overrides?) {
  return createRfq(context, buyer, createRfqInput(overrides));
}

export function createQuote(context, seller, rfq, overrides?) {
  return sendQuote(context, seller, { rfqId: rfq.id, ...createQuoteInput(overrides) });
}

/** Leaves the quote in the buyer's cart. */
export async function createAcceptedQuote(context, buyer, seller, overrides?) {
  const rfq = await createOpenRfq(context, buyer);
  const quote = await createQuote(context, seller, rfq, overrides);
  await acceptQuote(context, buyer, { quoteId: quote.id, version: quote.version });
  return { rfq, quote };
}
