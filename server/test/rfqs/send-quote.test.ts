import { beforeEach, expect, test } from 'vitest';
import { simulateRfqs } from '../../dev/simulator/simulate-rfqs';
import { createBuyer, createSeller, PUNE } from '../support/companies';
import { createOpenRfq, createQuoteInput } from '../support/rfqs';
import { connectSocket } from '../support/sockets';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
const { context, callAs } = server;
let buyer, seller, rfq;

beforeEach(async () => {
  buyer = await createBuyer(context);
  seller = await createSeller(context);
  rfq = await createOpenRfq(context, buyer);
});

const postQuote = (overrides?, headers?) =>
  callAs(seller).post(`/seller/rfqs/${rfq.id}/quote`, createQuoteInput(overrides), headers);
const listQuotes = async () => (await callAs(buyer).get(`/rfqs/${rfq.id}`)).body.quotes;
const listNotifications = async (user) => (await callAs(user).get('/notifications')).body.items;

test('a seller is notified of a new RFQ in its category', async () => {
  expect(await listNotifications(seller)).toMatchObject([
    { type: 'rfq.created', target: { kind: 'sellerRfq', id: rfq.id } },
  ]);
});

test('the buyer is notified of a quote and of its revision', async () => {
  await postQuote();
  await postQuote({ pricesPaise: [60_000, 40_000] });

  expect(await listNotifications(buyer)).toMatchObject([
    { type: 'quote.revised', body: expect.stringContaining('₹82,600') },
    { type: 'quote.sent', body: expect.stringContaining('₹84,960') },
  ]);
});

test("a quote reaches the buyer's socket", async () => {
  await server.runJobs();
  const { events } = await connectSocket(server, buyer);

  await postQuote();
  await server.runJobs();

  await expect.poll(() => events).toContainEqual({ name: 'rfq.quote', data: { rfqId: rfq.id } });
});

test("quoting moves the RFQ from the seller's open list to its sent quotes", async () => {
  const { totalCount } = (await callAs(seller).get('/seller/rfqs')).body;

  await postQuote();

  expect((await callAs(seller).get('/seller/rfqs')).body.totalCount).toBe(totalCount - 1);
  expect((await callAs(seller).get('/seller/quotes')).body.items).toMatchObject([
    { status: 'sent', validUntil: '2027-01-12', price: { totalPaise: 8_496_000 }, rfq: { id: rfq.id } },
  ]);
});

test('a revision replaces the quote with a new version', async () => {
  await postQuote();

  await postQuote({ leadDays: 3 });

  expect(await listQuotes()).toMatchObject([{ version: 2, leadDays: 3 }]);
});

test('a replay with the same Idempotency-Key is not a revision', async () => {
  await postQuote({}, { 'idempotency-key': 'key-1' });
  await postQuote({}, { 'idempotency-key': 'key-1' });

  expect(await listQuotes()).toMatchObject([{ version: 1 }]);
});

test('revising an expired quote renews it', async () => {
  await postQuote();
  context.clock.set('2027-01-14T06:00:00Z');
  await server.runDueJobs();

  await postQuote();

  expect(await listQuotes()).toMatchObject([{ status: 'sent', validUntil: '2027-01-16' }]);
});

test('an accepted quote cannot be revised', async () => {
  const { body: quote } = await postQuote();
  await callAs(buyer).post(`/quotes/${quote.id}/accept`, { version: 1 });

  expect((await postQuote()).body.error.code).toBe('rfq_not_open');
});

test('lines are matched to items by itemIndex, in any order', async () => {
  await postQuote({ lines: createQuoteInput().lines.reverse() });

  expect(await listQuotes()).toMatchObject([{ price: { subtotalPaise: 7_200_000 } }]);
});

test.each([[[0]], [[0, 0]], [[0, 2]], [[0, 1, 2]]])('rejects lines for item indexes %j', async (itemIndexes) => {
  const [line] = createQuoteInput().lines;

  const { body } = await postQuote({ lines: itemIndexes.map((itemIndex) => ({ ...line, itemIndex })) });

  expect(body.error.details.fields).toMatchObject([{ path: 'lines' }]);
});

test.each([1_900_000_000, 100_000_000_000])(
  'rejects a total above ₹100 crore at %i paise a unit',
  async (unitPaise) => {
    expect((await postQuote({ pricesPaise: [unitPaise, 1] })).body.error.code).toBe('total_too_large');
  },
);

test('a seller that does not deliver to the pin code sees the RFQ and cannot quote', async () => {
  seller = await createSeller(context, { address: PUNE, zones: ['local'] });

  expect((await callAs(seller).get('/seller/rfqs')).body.items[0]).toMatchObject({ id: rfq.id, isDeliverable: false });
  expect((await postQuote()).body.error.code).toBe('not_deliverable');
});

test('the simulator sends one quote for a new RFQ', async () => {
  context.clock.advance(10_000);

  await simulateRfqs(context, [seller]);
  await simulateRfqs(context, [seller]);

  expect(await listQuotes()).toMatchObject([{ version: 1, seller: { id: seller.companyId } }]);
});
