import { MAX_LINE_COUNT } from '@dhuri/domain';
import { PAGE_SIZE } from '../../server/src/db/paging';
import { TEST_LOGINS } from './fixtures';
import { advanceSubOrder, createPaidOrder, LONG_NAME } from './fulfilment';
import { respondWithJson } from './network';

const INVOICE_COUNT = 3000;
const FIRST_INVOICE_NUMBER = 1001;
const INVOICE_TOTALS = { totalPaise: 531_000, taxPaise: 81_000 };

function repeatLines(subOrder) {
  const lines = Array.from({ length: MAX_LINE_COUNT }, (_, index) => subOrder.lines[index % subOrder.lines.length]);
  return { ...subOrder, lines };
}

/** A delivered order whose lines repeat up to 200 in the responses, because no seeded seller has 200 products. */
export async function createLongOrder(page, server) {
  const buyer = await server.signUp();
  const seller = await server.signIn(TEST_LOGINS.seller);
  const order = await createPaidOrder(server, buyer, { 'YAM-EM-001': 4, 'YAM-EM-002': 10, 'YAM-TI-001': 2 });
  const subOrderId = order.subOrders[0].id;
  await advanceSubOrder(seller, subOrderId, ['accept', 'ship', 'deliver']);
  const buyerOrder = await buyer.get(`/orders/${order.id}`);
  await respondWithJson(page, '/orders/*', 200, { ...buyerOrder, subOrders: buyerOrder.subOrders.map(repeatLines) });
  await respondWithJson(page, '/seller-orders/*', 200, repeatLines(await seller.get(`/seller-orders/${subOrderId}`)));
  return { buyer, seller, orderId: order.id, subOrderId };
}

/** Answers with one month, Mar 2026, whose 3,000 invoices are numbered from YT/1001. */
export async function serveLongMonth(page) {
  const month = {
    month: '2026-03',
    invoiceCount: INVOICE_COUNT,
    missingCount: 0,
    totalPaise: INVOICE_COUNT * INVOICE_TOTALS.totalPaise,
    taxPaise: INVOICE_COUNT * INVOICE_TOTALS.taxPaise,
  };
  await respondWithJson(page, '/invoices/months', 200, { items: [month] });
  await page.route(/\/invoices\?/, (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      id: String(offset + index),
      orderId: 'order',
      reference: 'DH-10482',
      sellerName: index === 1 ? LONG_NAME : 'Yamunika Tooling',
      date: '2026-03-04',
      invoiceNo: `YT/${FIRST_INVOICE_NUMBER + offset + index}`,
      ...INVOICE_TOTALS,
    }));
    const nextCursor = offset + PAGE_SIZE < INVOICE_COUNT ? String(offset + PAGE_SIZE) : null;
    return route.fulfill({ json: { items, nextCursor }, headers: { 'access-control-allow-origin': '*' } });
  });
}
