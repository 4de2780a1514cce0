import { addDays, calculateTotals, DAY_MS, joinQuoteLines } from '@dhuri/domain';
import { expect, openLink, test, TEST_LOGINS } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { goBack, pressButton } from '../support/pageSteps';
import { createRfq, REAMERS, sendQuote } from '../support/rfqs';
import { captureContent, captureState } from '../support/screenshots';

const LONG_TEXT =
  'Solid carbide through-coolant step drills and form reamers for the hydraulic manifold block line at the Manesar plant';
const LONG_NAME = 'Shree Venkateshwara Precision Carbide Tools and Industrial Engineering Supplies Private Limited';
const LONG_LIST = Array.from({ length: 200 }, (_, index) => ({
  ...REAMERS,
  desc: index === 1 ? LONG_TEXT : `HSS reamer ${index + 3} mm H7`,
  qty: 150,
}));

const waitForText = (page, text) => expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
const scrollToText = (page, text) =>
  page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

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

test("the buyer's requests and a comparison", async ({ page, server, openApp }) => {
  await openApp(await server.signIn(TEST_LOGINS.buyer));
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await waitForText(page, 'Reamers and taps for pump job');
  await captureContent(page, 'rfqs-list');

  for (const [title, state] of [
    [/Form cutters/, 'awaiting'],
    [/Carbide drills/, 'accepted'],
    [/Tool trolleys/, 'withdrawn'],
    [/Flap discs/, 'expired'],
  ]) {
    await pressButton(page, title);
    await waitForText(page, /^Request RQ/);
    await captureState(page, `rfqs-detail-${state}`);
    await goBack(page);
  }

  await pressButton(page, /Reamers and taps/);
  await waitForText(page, 'Lowest on time');
  await captureContent(page, 'rfqs-detail');
  await pressButton(page, '2 attachments');
  await captureState(page, 'rfqs-detail-attachments');
  await pressButton(page, 'Close');
  await pressButton(page, /^Accept Ajikrupa/);
  await captureState(page, 'rfqs-detail-confirm-accept');
  await pressButton(page, 'Cancel');
  await scrollToText(page, 'Withdraw request');
  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'rfqs-detail-breakdown-offline');
});

test('requests that are loading, failed and empty', async ({ page, server, openApp }) => {
  const stopFailing = await failRequests(page, '/rfqs');
  const releaseRequests = await stallRequests(page, '/rfqs');
  await openApp(await server.signUp());
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await captureState(page, 'rfqs-list-loading');

  releaseRequests();
  await waitForText(page, 'This did not load');
  await captureState(page, 'rfqs-list-error');

  await stopFailing();
  await pressButton(page, 'Retry');
  await waitForText(page, 'Let sellers compete for your order');
  await captureState(page, 'rfqs-list-empty');

  const releaseRfq = await stallRequests(page, '/rfqs/*');
  await openLink(page, `dhuri://rfqs/${crypto.randomUUID()}`);
  await captureState(page, 'rfqs-detail-loading');
  releaseRfq();
  await waitForText(page, 'This is no longer available.');
  await captureState(page, 'rfqs-detail-not-found');
});

test('the RFQ form', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const longRfq = await createRfq(buyer, { items: LONG_LIST.slice(0, 199) });
  await buyer.post(`/rfqs/${longRfq.id}/withdraw`);
  await openApp(buyer);
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await pressButton(page, 'Request quotes');
  await waitForText(page, 'Add another item');
  await captureContent(page, 'rfqs-create');

  await pressButton(page, 'Send request');
  await waitForText(page, 'Fill this in.');
  await captureState(page, 'rfqs-create-invalid');

  await page.getByLabel('Title').fill('Taps for flange batch');
  await page.getByLabel('Description').fill('Spiral tap M12');
  await page.getByLabel('Quantity').fill('100');
  await page.getByLabel('Delivery pin code').last().fill('999998');
  await scrollToText(page, 'State');
  await page.context().setOffline(true);
  await waitForText(page, /Your draft is saved/);
  await captureState(page, 'rfqs-create-unlisted-pincode-offline');
  await page.context().setOffline(false);

  await goBack(page);
  await pressButton(page, /Reamers for gear housing/);
  await pressButton(page, 'Request again');
  await waitForText(page, 'You have an unsent request');
  await captureState(page, 'rfqs-create-draft-and-prefill');
  await pressButton(page, 'Add to this request');
  await scrollToText(page, 'HSS reamer 7 mm H7');
  await captureState(page, 'rfqs-create-200-items');
});

test('12 quotes for 200 items', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const rfq = await createRfq(buyer, { title: LONG_TEXT, items: LONG_LIST });
  await sendQuote(await server.signIn(TEST_LOGINS.seller), rfq, Array(200).fill(62_050));
  await editResponses(page, '/rfqs/*', addCompetingQuotes);
  await openApp(buyer, { link: `dhuri://rfqs/${rfq.id}` });
  await waitForText(page, '12 quotes');
  await captureContent(page, 'rfqs-detail-12-quotes');

  await page.getByRole('radio', { name: /Sample Tools 12/ }).click();
  await scrollToText(page, 'Total with shipping and GST');
  await expect(page.getByText('Sample Tools 12', { exact: true }).last()).toBeInViewport();
  await captureState(page, 'rfqs-detail-12-quotes-scrolled');
});

test('an accepted quote that was not ordered in time', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const rfq = await createRfq(buyer);
  const quote = await sendQuote(await server.signIn(TEST_LOGINS.seller), rfq);
  await buyer.post(`/quotes/${quote.id}/accept`, { version: 1 });
  await server.advanceClock(12 * DAY_MS);
  await openApp(buyer, { link: `dhuri://rfqs/${rfq.id}` });
  await waitForText(page, 'Not ordered');
  await captureState(page, 'rfqs-detail-lapsed');
});

test("the seller's RFQs, quote form and quotes", async ({ page, server, openApp }) => {
  await openApp(await server.signIn(TEST_LOGINS.seller));
  await page.getByRole('tab', { name: /^Open RFQs/ }).click();
  await waitForText(page, 'Form cutters for die repair');
  await captureContent(page, 'quotes-open-rfqs');

  await pressButton(page, /^Form cutters/);
  await waitForText(page, 'Open for quotes');
  await captureContent(page, 'quotes-rfq');
  await pressButton(page, /^Send quote$/);
  await page
    .getByLabel(/^Unit price/)
    .first()
    .fill('12,50');
  await pressButton(page, /^Send quote$/);
  await waitForText(page, /An HSN code has/);
  await captureState(page, 'quotes-form-invalid');
  await goBack(page);
  await goBack(page);

  await page.getByRole('tab', { name: /^Quotes sent/ }).click();
  await waitForText(page, 'Flap discs for weld dressing');
  await captureContent(page, 'quotes-sent');
  await pressButton(page, /^Carbide drills/);
  await waitForText(page, /The buyer accepted your quote/);
  await captureState(page, 'quotes-rfq-won');
  await goBack(page);

  await pressButton(page, /^Reamers and taps/);
  await pressButton(page, 'Revise quote');
  await waitForText(page, /before it is needed/);
  await captureContent(page, 'quotes-form');
  await failRequests(page, '/seller/rfqs/*/quote', { status: 409, code: 'rfq_not_open' });
  const releaseQuote = await stallRequests(page, '/seller/rfqs/*/quote');
  await pressButton(page, 'Revise quote');
  await captureState(page, 'quotes-form-submitting');
  releaseQuote();
  await waitForText(page, 'This request is no longer open.');
  await captureState(page, 'quotes-form-error');

  await page.getByLabel('Lead time').fill('20');
  await page.context().setOffline(true);
  await waitForText(page, /Your draft is saved/);
  await captureState(page, 'quotes-form-late-offline');
});

test('a quote for 200 items, and an RFQ that the seller cannot deliver', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const longRfq = await createRfq(buyer, { title: LONG_TEXT, items: LONG_LIST });
  const remoteRfq = await createRfq(buyer, { pincode: '744101' });
  await openApp(await server.signIn(TEST_LOGINS.seller), { link: `dhuri://rfqs/${longRfq.id}` });
  await pressButton(page, /^Send quote$/);
  await page.getByLabel(/^Unit price/).fill('1,250.50');
  await page.getByLabel(/^HSN/).fill('82076010');
  await captureContent(page, 'quotes-form-200-items');

  await editResponses(page, '/seller/rfqs/*', (rfq) => ({ ...rfq, shippingRule: null }));
  await openLink(page, `dhuri://rfqs/${remoteRfq.id}`);
  await waitForText(page, /You cannot quote/);
  await captureState(page, 'quotes-rfq-not-deliverable');
});

test("the seller's lists while they load, fail and are empty", async ({ page, server, openApp }) => {
  const emptyPage = () => ({ items: [], nextCursor: null, totalCount: 0 });
  await editResponses(page, '/seller/rfqs', emptyPage);
  await editResponses(page, '/seller/quotes', emptyPage);
  const stopFailing = await failRequests(page, '/seller/rfqs');
  const releaseRequests = await stallRequests(page, '/seller/rfqs');
  await openApp(await server.signIn(TEST_LOGINS.seller));
  await waitForText(page, 'Yamunika Tooling');
  await captureState(page, 'quotes-open-rfqs-loading');

  releaseRequests();
  await waitForText(page, 'This did not load');
  await captureState(page, 'quotes-open-rfqs-error');

  await stopFailing();
  await pressButton(page, 'Retry');
  await waitForText(page, 'No requests waiting for you');
  await captureState(page, 'quotes-open-rfqs-empty');

  await page.getByRole('tab', { name: /^Quotes sent/ }).click();
  await waitForText(page, 'No quotes sent yet');
  await captureState(page, 'quotes-sent-empty');
});
