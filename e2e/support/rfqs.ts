import { addDays, toIstDate } from '@dhuri/domain';

export const REAMERS = { desc: 'HSS reamer 12 mm H7', spec: 'Straight shank', qty: 50, unit: 'piece' };

export function getDateAfterDays(dayCount) {
  return addDays(toIstDate(new Date()), dayCount);
}

export function createRfq(buyer, overrides = {}) {
  const defaults = { title: 'Reamers for gear housing', categoryId: 'cutting-tools', pincode: '110001' };
  return buyer.post('/rfqs', { ...defaults, items: [REAMERS], neededBy: getDateAfterDays(15), ...overrides });
}

export function sendQuote(seller, rfq, pricesPaise = [62_000]) {
  const lines = pricesPaise.map((unitPaise, itemIndex) => ({ itemIndex, unitPaise, gstRatePct: 18, hsn: '82076010' }));
  return seller.post(`/seller/rfqs/${rfq.id}/quote`, { lines, leadDays: 7, validDays: 10 });
}
