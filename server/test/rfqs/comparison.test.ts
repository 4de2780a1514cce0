import { readSheet } from 'read-excel-file/node';
import { beforeEach, expect, test } from 'vitest';
import { checkOutCart } from '../../dev/checkout-steps';
import { createBuyer, createSeller, DELHI, PUNE } from '../support/companies';
import { createAcceptedQuote, createOpenRfq, createQuote, TAPS } from '../support/rfqs';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
let buyer;

beforeEach(async () => {
  buyer = await createBuyer(context);
});

const getRfq = async ({ id }) => (await callAs(buyer).get(`/rfqs/${id}`)).body;
const readWorkbook = async ({ id }) => readSheet((await callAs(buyer).get(`/rfqs/${id}/comparison`)).body);

async function createRfqWithThreeQuotes() {
  const rfq = await createOpenRfq(context, buyer);
  for (const [legalName, address, terms] of [
    ['Yamunika', DELHI, { pricesPaise: [62_000, 41_000], leadDays: 7, validDays: 10 }],
    ['Sahyagiri', PUNE, { pricesPaise: [58_500, 39_800], leadDays: 12, validDays: 1 }],
    ['Ajikrupa', PUNE, { pricesPaise: [64_000, 38_500], leadDays: 7, validDays: 10 }],
  ]) {
    await createQuote(context, await createSeller(context, { legalName, address }), rfq, terms);
  }
  return rfq;
}

test('sorts quotes by total and labels them', async () => {
  const { quotes } = await getRfq(await createRfqWithThreeQuotes());

  expect(quotes.map(({ seller, price, labels }) => [seller.legalName, price.totalPaise, price.eta, labels])).toEqual([
    ['Sahyagiri', 8_147_900, '2027-01-27', ['lowest_total']],
    ['Ajikrupa', 8_319_000, '2027-01-22', ['lowest_on_time']],
    ['Yamunika', 8_496_000, '2027-01-19', ['fastest']],
  ]);
});

test('a labelled quote comes before a cheaper one that has no label', async () => {
  const rfq = await createRfqWithThreeQuotes();
  await createQuote(context, await createSeller(context), rfq, { pricesPaise: [59_000, 40_000], leadDays: 30 });

  const { quotes } = await getRfq(rfq);

  expect(quotes.map(({ labels }) => labels)).toEqual([['lowest_total'], ['lowest_on_time'], ['fastest'], []]);
});

test('finds the lowest unit price of each item', async () => {
  expect((await getRfq(await createRfqWithThreeQuotes())).lowestUnitPaise).toEqual([58_500, 38_500]);
});

test('an expired quote comes last and no longer competes', async () => {
  const rfq = await createRfqWithThreeQuotes();
  context.clock.set('2027-01-12T06:00:00Z');

  expect(await getRfq(rfq)).toMatchObject({
    lowestUnitPaise: [62_000, 38_500],
    quotes: [
      { labels: ['lowest_total', 'lowest_on_time'] },
      { labels: ['fastest'] },
      { status: 'expired', labels: [] },
    ],
  });
});

test.each([
  ['CGST and SGST', DELHI],
  ['IGST', PUNE],
])('the total and arrival date equal those of the order, with shipping and %s', async (_taxName, address) => {
  const seller = await createSeller(context, { address, feePaise: 17_777 });
  const lines = [
    { itemIndex: 0, unitPaise: 12_345, gstRatePct: 18, hsn: '8207' },
    { itemIndex: 1, unitPaise: 9999, gstRatePct: 5, hsn: '8207' },
  ];
  const { rfq } = await createAcceptedQuote(context, buyer, seller, { lines });
  const [{ price }] = (await getRfq(rfq)).quotes;

  const { id } = await checkOutCart(context, buyer, { paymentMode: 'online' });

  expect(price.shippingPaise).toBe(17_777);
  expect((await callAs(buyer).get(`/orders/${id}`)).body).toMatchObject({
    totalPaise: price.totalPaise,
    subOrders: [{ eta: price.eta }],
  });
});

test('the arrival date of an accepted quote follows the clock until it is ordered', async () => {
  const { rfq } = await createAcceptedQuote(context, buyer, await createSeller(context));

  context.clock.set('2027-01-12T06:00:00Z');

  expect((await getRfq(rfq)).quotes[0].price.eta).toBe('2027-01-21');
});

test('the seller of an accepted quote sees the arrival date that the buyer sees', async () => {
  const seller = await createSeller(context);
  const { rfq } = await createAcceptedQuote(context, buyer, seller);

  context.clock.set('2027-01-12T06:00:00Z');

  expect((await callAs(seller).get(`/seller/rfqs/${rfq.id}`)).body.quote.price.eta).toBe('2027-01-21');
  expect((await callAs(seller).get('/seller/quotes')).body.items[0].price.eta).toBe('2027-01-21');
});

test("the workbook has each quote's total as a number", async () => {
  const rows = await readWorkbook(await createRfqWithThreeQuotes());

  const totalRow = rows.find(([heading]) => heading === 'Total with shipping and GST (₹)');
  expect(totalRow.slice(1).filter(Boolean)).toEqual([81_479, 83_190, 84_960]);
});

test.each(['=SUM(A1:A9)', '<b>&"फ्लैंज"'])('the description %s stays text in the workbook', async (desc) => {
  const rfq = await createOpenRfq(context, buyer, { items: [{ ...TAPS, desc }] });
  await createQuote(context, await createSeller(context), rfq, { pricesPaise: [125_050] });

  const rows = await readWorkbook(rfq);

  expect(rows).toContainEqual([1, desc, null, 100, 'piece', 1250.5, 18, '82076010', 125_050]);
});
