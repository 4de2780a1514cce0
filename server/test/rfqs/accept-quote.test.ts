import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { checkOutCart } from '../../dev/checkout-steps';
import { companies } from '../../src/db/schema/companies';
import { quotes, rfqs } from '../../src/db/schema/rfqs';
import { createBuyer, createColleague, createSeller } from '../support/companies';
import { fillCart } from '../support/orders';
import { createProduct } from '../support/products';
import { createOpenRfq, createQuote, TAPS } from '../support/rfqs';
import { startTestServer } from '../support/test-server';

const { context, callAs, runDueJobs } = await startTestServer();
let buyer, seller, otherSeller, rfq, quote, otherQuote;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  otherSeller = await createSeller(context);
  rfq = await createOpenRfq(context, buyer);
  quote = await createQuote(context, seller, rfq);
  otherQuote = await createQuote(context, otherSeller, rfq, { pricesPaise: [70_000, 50_000] });
});

const accept = ({ id, version }, user = buyer) => callAs(user).post(`/quotes/${id}/accept`, { version });
const getRfq = async () => (await callAs(buyer).get(`/rfqs/${rfq.id}`)).body;
const listCartLines = async (user = buyer) =>
  (await callAs(user).get('/cart')).body.groups.flatMap(({ lines }) => lines);
const checkOut = (user = buyer) => checkOutCart(context, user, { paymentMode: 'online' });

async function getStoredStatuses() {
  const [rfqRow] = await context.db.select().from(rfqs).where(eq(rfqs.id, rfq.id));
  const quoteRows = await context.db.select().from(quotes).where(eq(quotes.rfqId, rfq.id)).orderBy(quotes.number);
  return { rfq: rfqRow.status, quotes: quoteRows.map(({ status }) => status) };
}

test('accepting one quote loses the others', async () => {
  await accept(quote);

  expect(await getStoredStatuses()).toEqual({ rfq: 'accepted', quotes: ['accepted', 'lost'] });
});

test('accepting puts the lines in the cart at the quoted prices', async () => {
  await accept(quote);

  expect(await listCartLines()).toMatchObject([
    { qty: 50, unitPaise: 62_000 },
    { qty: 100, unitPaise: 41_000 },
  ]);
});

test('sellers are notified of winning and losing', async () => {
  await accept(quote);

  expect((await callAs(seller).get('/notifications')).body.items[0].type).toBe('quote.accepted');
  expect((await callAs(otherSeller).get('/notifications')).body.items[0].type).toBe('quote.lost');
});

test('two quotes accepted concurrently leave exactly one accepted', async () => {
  const colleague = await createColleague(context, buyer);

  const responses = await Promise.all([accept(quote), accept(otherQuote, colleague)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await getStoredStatuses()).quotes.sort()).toEqual(['accepted', 'lost']);
});

test('accepting again succeeds without adding lines', async () => {
  await accept(quote);

  expect((await accept(quote)).status).toBe(204);
  expect(await listCartLines()).toHaveLength(2);
});

test('accepting a version that has been revised is a 409', async () => {
  await createQuote(context, seller, rfq, { pricesPaise: [99_000, 41_000] });

  expect(await accept(quote)).toMatchObject({ status: 409, body: { error: { code: 'quote_revised' } } });
});

test('the quote of a seller that lost its verification cannot be accepted', async () => {
  await context.db.update(companies).set({ verification: 'rejected' }).where(eq(companies.id, seller.companyId));

  expect((await accept(quote)).body.error.code).toBe('quote_unavailable');
});

test('a quote that does not fit in the cart stays unaccepted', async () => {
  await fillCart(context, buyer, [await createProduct(context, seller)]);
  rfq = await createOpenRfq(context, buyer, { items: Array(200).fill(TAPS) });
  const longQuote = await createQuote(context, seller, rfq, { pricesPaise: Array(200).fill(100) });

  expect((await accept(longQuote)).body.error.code).toBe('too_many_lines');
  expect(await getStoredStatuses()).toEqual({ rfq: 'quoted', quotes: ['sent'] });
});

describe('with validUntil 2027-01-12', () => {
  test('the quote is acceptable at 18:29:59 UTC', async () => {
    context.clock.set('2027-01-12T18:29:59Z');
    await runDueJobs();

    expect((await accept(quote)).status).toBe(204);
  });

  test('the quote has expired at 18:30:00 UTC, before the expiry job runs', async () => {
    context.clock.set('2027-01-12T18:30:00Z');

    expect((await accept(quote)).body.error.code).toBe('quote_expired');
  });

  test('the expiry job expires sent quotes and leaves their RFQ open', async () => {
    context.clock.set('2027-01-12T18:30:00Z');

    await runDueJobs();

    expect(await getStoredStatuses()).toEqual({ rfq: 'quoted', quotes: ['expired', 'expired'] });
  });

  test('the expiry job leaves accepted and lost quotes unchanged', async () => {
    await accept(quote);
    context.clock.set('2027-02-01T00:00:00Z');

    await runDueJobs();

    expect(await getStoredStatuses()).toEqual({ rfq: 'accepted', quotes: ['accepted', 'lost'] });
  });

  test.each([
    ['2027-01-13T17:59:59Z', 'orderable'],
    ['2027-01-13T18:00:00Z', 'lapsed'],
  ])('a quote accepted at 18:00 UTC on its last day is, at %s, %s', async (instant, expectedStatus) => {
    context.clock.set('2027-01-12T18:00:00Z');
    await accept(quote);

    context.clock.set(instant);

    expect((await getRfq()).award.status).toBe(expectedStatus);
  });
});

test('the expiry job expires an RFQ after neededBy, with its valid quotes', async () => {
  await createQuote(context, seller, rfq, { validDays: 60 });
  context.clock.set('2027-01-25T18:30:00Z');

  await runDueJobs();

  expect(await getStoredStatuses()).toEqual({ rfq: 'expired', quotes: ['expired', 'expired'] });
});

describe('an accepted quote', () => {
  beforeEach(() => accept(quote).then(() => undefined));

  test('keeps its quantities when the cart is edited', async () => {
    const [line] = await listCartLines();

    await callAs(buyer).patch('/cart', { lines: [{ productId: line.id, qty: 1 }] });
    await callAs(buyer).patch('/cart', { lines: [{ productId: quote.id, qty: 1 }] });

    expect((await listCartLines()).map(({ qty }) => qty)).toEqual([50, 100]);
  });

  test('links to its order', async () => {
    const order = await checkOut();

    expect((await getRfq()).award).toMatchObject({ status: 'ordered', orderId: order.id });
  });

  test('cannot return to the cart once it is ordered', async () => {
    await checkOut();

    expect((await accept(quote)).body.error.code).toBe('quote_ordered');
  });

  test('is ordered once when two colleagues check out concurrently', async () => {
    const colleague = await createColleague(context, buyer);
    await accept(quote, colleague);

    const results = await Promise.allSettled([checkOut(), checkOut(colleague)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect((await callAs(buyer).get('/orders')).body.items).toHaveLength(1);
  });

  test('can be ordered again after its unpaid order expires', async () => {
    await checkOut();
    context.clock.advance(31 * 60_000);
    await runDueJobs();

    await callAs(buyer).put(`/cart/quotes/${quote.id}`);

    expect(await listCartLines()).toHaveLength(2);
  });
});
