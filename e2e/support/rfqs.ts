import { addDays, calculateTotals, joinQuoteLines, toIstDate } from '@dhuri/domain';
import { TEST_LOGINS } from './fixtures';
import { editResponses } from './network';

const REAMERS = { desc: 'HSS reamer 12 mm H7', spec: 'Straight shank', qty: 50, unit: 'piece' };

export const LONG_TEXT =
  'Solid carbide through-coolant step drills and form reamers for the hydraulic manifold block line at the Manesar plant';
const LONG_NAME = 'Shree Venkateshwara Precision Carbide Tools and Industrial Engineering Supplies Private Limited';
export const LONG_LIST = Array.from({ length: 200 }, (_, index) => ({
  ...REAMERS,
  desc: index === 1 ? LONG_TEXT : `HSS reamer ${index + 1} mm H7`,
  qty: 150,
}));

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

/** Derives 11 more expensive quotes from the only real one. */
function addCompetingQuotes(rfq) {
  const [realQuote] = rfq.quotes;
  const quotes = Array.from({ length: 12 }, (_, index) => {
    const leadDays = [20, 9, 2][index] ?? index + 4;
    const lines = realQuote.lines.map((line) => ({ ...line, unitPaise: line.unitPaise + index * 725 }));
    const totals = calculateTotals({ taxSplit: 'inter', shippingPaise: 0, lines: joinQuoteLines(rfq.items, lines) });
    return {
      ...realQuote,
      id: String(index),
      lines,
      leadDays,
      version: index === 2 ? 2 : 1,
      status: index === 11 ? 'expired' : 'sent',
      seller: { ...realQuote.seller, legalName: index === 1 ? LONG_NAME : `Sample Tools ${index + 1}` },
      price: { ...realQuote.price, ...totals, eta: addDays(realQuote.price.eta, leadDays - realQuote.leadDays) },
      labels: [['lowest_total'], ['lowest_on_time'], ['fastest']][index] ?? [],
    };
  });
  return { ...rfq, quotes, lowestUnitPaise: realQuote.lines.map((line) => line.unitPaise) };
}

/** Creates an RFQ for `LONG_LIST` that the test seller has quoted. */
export async function createLongRfq(server, overrides = {}) {
  const buyer = await server.signUp();
  const seller = await server.signIn(TEST_LOGINS.seller);
  const rfq = await createRfq(buyer, { items: LONG_LIST, ...overrides });
  await sendQuote(seller, rfq, Array(LONG_LIST.length).fill(62_050));
  return { buyer, seller, link: `dhuri://rfqs/${rfq.id}` };
}

export async function openLongComparison({ page, server, openApp }, overrides?) {
  const { buyer, link } = await createLongRfq(server, overrides);
  await editResponses(page, '/rfqs/*', addCompetingQuotes);
  await openApp(buyer, { link });
  await page.getByText('12 quotes').waitFor();
}

/** Scrolls the last list of 200 items so that `offset` pixels are above the viewport. */
export function scrollItemList(page, offset) {
  return page
    .getByText('200 items', { exact: true })
    .last()
    .evaluate((label, top) => {
      let list = label;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop = top;
    }, offset);
}
