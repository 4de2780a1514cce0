import { DAY_MS } from '@dhuri/domain';
import { expect, openLink, test, TEST_LOGINS } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { goBack, pressButton, scrollToText, waitForText } from '../support/pageSteps';
import {
  createRfq,
  getDateAfterDays,
  LONG_LIST,
  LONG_TEXT,
  openLongComparison,
  scrollItemList,
  sendQuote,
} from '../support/rfqs';
import { captureContent, captureState } from '../support/screenshots';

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
  await pressButton(page, 'Withdraw request');
  await captureState(page, 'rfqs-detail-confirm-withdraw');
  await pressButton(page, 'Keep it open');
  await scrollToText(page, 'Withdraw request');
  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'rfqs-detail-breakdown-offline');
  await goBack(page);
  await captureState(page, 'rfqs-list-offline');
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

  await goBack(page);
  await failRequests(page, '/rfqs/*');
  await openLink(page, `dhuri://rfqs/${crypto.randomUUID()}`);
  await waitForText(page, 'This did not load');
  await captureState(page, 'rfqs-detail-error');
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
  await pressButton(page, /HSS reamer 4 mm/);
  await captureContent(page, 'rfqs-create-200-items');
  await pressButton(page, 'Skip to delivery');
  await expect(page.getByRole('button', { name: /HSS reamer 199 mm/ })).toBeInViewport();
  await captureState(page, 'rfqs-create-200-items-end');
  await pressButton(page, 'Discard draft');
  await captureState(page, 'rfqs-create-confirm-discard');
});

test('the RFQ form while it is sent and after a failure', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await pressButton(page, 'Request quotes');
  await page.getByLabel('Title').fill('Taps for flange batch');
  await pressButton(page, /^Category/);
  await captureContent(page, 'rfqs-create-category');
  await page.getByRole('radio', { name: 'Cutting tools' }).click();
  await page.getByLabel('Description').fill('Spiral tap M12');
  await page.getByLabel('Quantity').fill('100');
  await pressButton(page, /^Unit/);
  await captureState(page, 'rfqs-create-unit');
  await page.getByRole('radio', { name: 'pieces' }).click();
  await pressButton(page, /^Needed by/);
  await page.getByLabel('Needed by', { exact: true }).fill(getDateAfterDays(15));

  await failRequests(page, '/rfqs');
  const releaseRequests = await stallRequests(page, '/rfqs');
  await pressButton(page, 'Send request');
  await captureState(page, 'rfqs-create-submitting');
  releaseRequests();
  await waitForText(page, /Something went wrong/);
  await captureState(page, 'rfqs-create-error');
});

test('12 quotes for 200 items', async ({ page, server, openApp }) => {
  await openLongComparison({ page, server, openApp }, { title: LONG_TEXT });
  await captureContent(page, 'rfqs-detail-12-quotes');

  await pressButton(page, 'Next quotes');
  await scrollToText(page, 'Withdraw request');
  await captureContent(page, 'rfqs-detail-200-items');
  await scrollItemList(page, 1400);
  await captureContent(page, 'rfqs-detail-200-items-scrolled');
  await page.getByRole('tab', { name: 'Item details' }).click();
  await captureState(page, 'rfqs-detail-200-items-details');

  for (let pageIndex = 1; pageIndex < 5; pageIndex += 1) await pressButton(page, 'Next quotes');
  await page.getByRole('radio', { name: /Sample Tools 12/ }).click();
  await waitForText(page, 'This quote has expired.');
  await captureState(page, 'rfqs-detail-expired-quote');
});

test('a quote while it is accepted', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const rfq = await createRfq(buyer);
  await sendQuote(await server.signIn(TEST_LOGINS.seller), rfq);
  await stallRequests(page, '/quotes/*/accept');
  await openApp(buyer, { link: `dhuri://rfqs/${rfq.id}` });
  await pressButton(page, /^Accept Yamunika/);
  await pressButton(page, 'Accept quote');
  await captureState(page, 'rfqs-detail-accepting');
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
