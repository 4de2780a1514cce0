import { openAccountRow } from '../support/account';
import { openLink, test, TEST_LOGINS } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { goBack, pressButton, waitForText } from '../support/pageSteps';
import { captureContent, captureState } from '../support/screenshots';
import { findProduct } from '../support/search';

test('tickets, a thread and a new ticket', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  await buyer.post('/tickets', {
    topic: 'order_issue',
    text: 'The invoice shows our old address. Can it be reissued?',
  });
  await openApp(buyer);
  await openAccountRow(page, 'Support');
  await waitForText(page, 'Bulk scheduling');
  await captureContent(page, 'tickets-list');

  await pressButton(page, /^Bulk scheduling/);
  await waitForText(page, 'Requested deliveries');
  await captureContent(page, 'tickets-thread');
  await goBack(page);

  await pressButton(page, /^Technical help/);
  await waitForText(page, /This request is closed/);
  await captureState(page, 'tickets-thread-closed');
  await goBack(page);

  await pressButton(page, 'Ask for help');
  await captureContent(page, 'tickets-create');
  await page.getByRole('radio', { name: /^Bulk scheduling/ }).click();
  await pressButton(page, 'Add another delivery');
  await pressButton(page, 'Send to support');
  await waitForText(page, 'Choose a date.');
  await captureState(page, 'tickets-create-invalid');

  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'tickets-create-offline');
  await goBack(page);
  await captureState(page, 'tickets-list-offline');
});

test('a long thread about a product, with an attachment, online and offline', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const product = await findProduct(buyer, 'end mill');
  const { id } = await buyer.post('/tickets', {
    topic: 'technical',
    text: 'Does this cut Inconel?',
    productId: product.id,
  });
  for (let trialNumber = 1; trialNumber <= 12; trialNumber += 1) {
    await buyer.post(`/tickets/${id}/messages`, { text: `Trial ${trialNumber}: the edge chipped after 40 parts.` });
  }
  const form = new FormData();
  form.append('file', new File(['%PDF-1.4\n%%EOF\n'], 'Tool life report.pdf'));
  const attachmentIds = [(await buyer.post('/files', form)).id];
  await buyer.post(`/tickets/${id}/messages`, { text: 'Here is the full report.', attachmentIds });
  await openApp(buyer, { link: `dhuri://tickets/${id}` });
  await waitForText(page, 'Tool life report.pdf');
  await captureState(page, 'tickets-thread-long');

  await page.getByLabel('Message').fill('We can send the broken tools as well, if that helps your engineer.');
  await failRequests(page, '/tickets/*/messages');
  const releaseRequests = await stallRequests(page, '/tickets/*/messages');
  await pressButton(page, /^Send/);
  await captureState(page, 'tickets-thread-sending');
  releaseRequests();
  await waitForText(page, /Something went wrong/);
  await captureState(page, 'tickets-thread-send-error');

  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'tickets-thread-offline');
});

test('tickets that load, fail and are empty', async ({ page, server, openApp }) => {
  const stopFailing = await failRequests(page, '/tickets');
  const releaseRequests = await stallRequests(page, '/tickets');
  await openApp(await server.signUp());
  await openAccountRow(page, 'Support');
  await captureState(page, 'tickets-list-loading');

  releaseRequests();
  await waitForText(page, 'This did not load');
  await captureState(page, 'tickets-list-error');

  await stopFailing();
  await pressButton(page, 'Retry');
  await waitForText(page, 'We are here to help');
  await captureState(page, 'tickets-list-empty');

  await failRequests(page, '/tickets/*');
  const releaseThread = await stallRequests(page, '/tickets/*');
  await openLink(page, `dhuri://tickets/${crypto.randomUUID()}`);
  await captureState(page, 'tickets-thread-loading');

  releaseThread();
  await waitForText(page, 'This did not load');
  await captureState(page, 'tickets-thread-error');
});

test('bulk help for a product', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const product = await findProduct(buyer, 'end mill');
  await openApp(buyer, { link: `dhuri://products/${product.id}` });
  await page.getByRole('textbox', { name: /^Quantity/ }).fill('5000');
  await pressButton(page, /^Buying in bulk/);
  await waitForText(page, 'Delivery 1');
  await captureContent(page, 'tickets-create-bulk');

  await failRequests(page, '/tickets');
  const releaseRequests = await stallRequests(page, '/tickets');
  await page.getByRole('radio', { name: /^Technical help/ }).click();
  await page.getByLabel('Message').fill('Which coating suits SS 304?');
  await pressButton(page, 'Send to support');
  await captureState(page, 'tickets-create-submitting');

  releaseRequests();
  await waitForText(page, /Something went wrong/);
  await captureState(page, 'tickets-create-error');
});
