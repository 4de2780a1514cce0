import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@dhuri/domain';
import { beforeEach, expect, test } from 'vitest';
import { createBuyer, createColleague, createSeller } from '../support/companies';
import { forceRace } from '../support/force-race';
import { createCheckoutBody, createPaidOrder, createUnpaidOrder } from '../support/orders';
import { createProduct } from '../support/products';
import { createAcceptedQuote, createOpenRfq, createQuote } from '../support/rfqs';
import { startTestServer } from '../support/test-server';

const { context, callAs, runDueJobs } = await startTestServer();
let buyer, seller, quote;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  ({ quote } = await createAcceptedQuote(context, buyer, seller));
});

const readLines = async (user = buyer) => (await callAs(user).get('/cart')).body.groups.flatMap((group) => group.lines);
const restoreQuote = (user = buyer, { id } = quote) => callAs(user).put(`/cart/quotes/${id}`);
const removeQuote = () => callAs(buyer).delete(`/cart/quotes/${quote.id}`);
const postOrder = (user, body) => callAs(user).post('/orders', body, { 'idempotency-key': randomUUID() });

test("a quote and the seller's catalogue line become one sub-order, delayed by the lead time", async () => {
  const product = await createProduct(context, seller);

  const order = await createPaidOrder(context, buyer, [product]);

  expect(order.subOrders).toMatchObject([
    {
      eta: '2027-01-19',
      lines: [{ productId: product.id }, { quoteId: quote.id, qty: 50 }, { quoteId: quote.id, qty: 100 }],
    },
  ]);
  expect(await readLines()).toEqual([]);
});

test("a checkout cannot change a quote's quantity", async () => {
  const body = await createCheckoutBody(context, buyer);
  body.expectedLines[0].qty = 1;

  expect((await postOrder(buyer, body)).body.error.code).toBe('price_changed');
});

test('removing a quote removes all its lines', async () => {
  await removeQuote();

  expect(await readLines()).toEqual([]);
});

test('a removed quote can be restored', async () => {
  await removeQuote();

  await restoreQuote();

  expect(await readLines()).toMatchObject([{ unitPaise: 62_000 }, { unitPaise: 41_000 }]);
});

test('another company cannot put the quote in its cart', async () => {
  expect((await restoreQuote(await createBuyer(context))).status).toBe(404);
});

test('a quote that was not accepted cannot be put in the cart', async () => {
  const sentQuote = await createQuote(context, seller, await createOpenRfq(context, buyer));

  expect((await restoreQuote(buyer, sentQuote)).status).toBe(404);
});

test.each([
  ['2027-01-12T18:29:59Z', null],
  ['2027-01-12T18:30:00Z', 'quote_expired'],
])('at %s the lines have the issue %s', async (instant, issue) => {
  context.clock.set(instant);

  expect(await readLines()).toMatchObject([{ issue }, { issue }]);
});

test('an ordered quote cannot be restored', async () => {
  await createUnpaidOrder(context, buyer, []);

  expect((await restoreQuote()).body.error.code).toBe('quote_ordered');
});

test("a colleague's cart shows that the quote is ordered", async () => {
  const colleague = await createColleague(context, buyer);
  await restoreQuote(colleague);

  await createUnpaidOrder(context, buyer, []);

  expect(await readLines(colleague)).toMatchObject([{ issue: 'quote_ordered' }, { issue: 'quote_ordered' }]);
});

test('two colleagues who check out at once order the quote once', async () => {
  const colleague = await createColleague(context, buyer);
  await restoreQuote(colleague);
  const body = await createCheckoutBody(context, buyer);

  const responses = await forceRace(context, {
    lockQuery: 'lock table ordered_quotes in share mode',
    contenders: [buyer, colleague].map((user) => () => postOrder(user, body)),
  });

  expect(responses.map((response) => response.body.error?.code).sort()).toEqual(['quote_ordered', undefined]);
});

test('a quote can be ordered again after its unpaid order expires', async () => {
  await createUnpaidOrder(context, buyer, []);
  context.clock.advance(30 * MINUTE_MS);
  await runDueJobs();

  await restoreQuote();

  expect((await postOrder(buyer, await createCheckoutBody(context, buyer))).status).toBe(201);
});
