import { openLink, test, TEST_LOGINS } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { goBack, pressButton, waitForText } from '../support/pageSteps';
import { createLongRfq, createRfq, LONG_LIST, LONG_TEXT, scrollItemList } from '../support/rfqs';
import { captureContent, captureState } from '../support/screenshots';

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
  await pressButton(page, /^GST/);
  await captureState(page, 'quotes-form-gst');
  await pressButton(page, 'Close');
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

  await goBack(page);
  await pressButton(page, 'Revise quote');
  await page.getByLabel('Lead time').fill('20');
  await page.context().setOffline(true);
  await waitForText(page, /Your draft is saved/);
  await captureState(page, 'quotes-form-late-offline');
  await goBack(page);
  await captureState(page, 'quotes-rfq-offline');
  await goBack(page);
  await captureState(page, 'quotes-sent-offline');
  await page.getByRole('tab', { name: /^Open RFQs/ }).click();
  await captureState(page, 'quotes-open-rfqs-offline');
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
  await pressButton(page, /^Send quote$/);
  await waitForText(page, /An HSN code has/);
  await captureState(page, 'quotes-form-200-items-invalid');
  await pressButton(page, 'Skip to lead time');
  await captureState(page, 'quotes-form-200-items-end');

  await editResponses(page, '/seller/rfqs/*', (rfq) => ({ ...rfq, shippingRule: null }));
  await openLink(page, `dhuri://rfqs/${remoteRfq.id}`);
  await waitForText(page, /You cannot quote/);
  await captureState(page, 'quotes-rfq-not-deliverable');
});

test('an RFQ of 200 items that the seller has quoted', async ({ page, server, openApp }) => {
  const { seller, link } = await createLongRfq(server);
  await openApp(seller, { link });
  await waitForText(page, 'Your quote');
  await captureContent(page, 'quotes-rfq-200-items');

  await scrollItemList(page, 600);
  await captureState(page, 'quotes-rfq-200-items-scrolled');
});

test("the seller's RFQ and quote form while they load and fail", async ({ page, server, openApp }) => {
  await failRequests(page, '/seller/rfqs/*');
  const releaseRequests = await stallRequests(page, '/seller/rfqs/*');
  await openApp(await server.signIn(TEST_LOGINS.seller));
  await page.getByRole('tab', { name: /^Open RFQs/ }).click();
  await pressButton(page, /^Form cutters/);
  await captureState(page, 'quotes-rfq-loading');
  await goBack(page);
  await pressButton(page, /^Send quote for Form cutters/);
  await captureState(page, 'quotes-form-loading');

  releaseRequests();
  await waitForText(page, 'This did not load');
  await captureState(page, 'quotes-form-load-error');
  await goBack(page);
  await pressButton(page, /^Form cutters/);
  await waitForText(page, 'This did not load');
  await captureState(page, 'quotes-rfq-error');
});

test("the seller's lists while they load, fail and are empty", async ({ page, server, openApp }) => {
  const emptyPage = () => ({ items: [], nextCursor: null, totalCount: 0 });
  await editResponses(page, '/seller/rfqs', emptyPage);
  await editResponses(page, '/seller/quotes', emptyPage);
  const stopFailing = await failRequests(page, '/seller/rfqs');
  const releaseRequests = await stallRequests(page, '/seller/rfqs');
  const stopFailingQuotes = await failRequests(page, '/seller/quotes');
  const releaseQuotes = await stallRequests(page, '/seller/quotes');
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
  await captureState(page, 'quotes-sent-loading');

  releaseQuotes();
  await waitForText(page, 'This did not load');
  await captureState(page, 'quotes-sent-error');

  await stopFailingQuotes();
  await pressButton(page, 'Retry');
  await waitForText(page, 'No quotes sent yet');
  await captureState(page, 'quotes-sent-empty');
});

test('a seller without categories', async ({ page, server, openApp }) => {
  await editResponses(page, '/me', (me) => ({ ...me, company: { ...me.company, categories: [] } }));
  await editResponses(page, '/seller/rfqs', () => ({ items: [], nextCursor: null, totalCount: 0 }));
  await openApp(await server.signIn(TEST_LOGINS.seller));
  await page.getByRole('tab', { name: /^Open RFQs/ }).click();
  await waitForText(page, 'Your categories are not set yet');
  await captureContent(page, 'quotes-open-rfqs-no-categories');
});
