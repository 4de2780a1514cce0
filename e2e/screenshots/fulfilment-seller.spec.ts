import { expect, test, TEST_LOGINS } from '../support/fixtures';
import {
  advanceSubOrder,
  chooseFile,
  createPaidOrder,
  INVOICE_PDF,
  LONG_NAME,
  scrollToEnd,
  SHIPMENT,
  uploadInvoice,
} from '../support/fulfilment';
import { createLongOrder } from '../support/longLists';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { captureContent, captureState } from '../support/screenshots';
import { getButton } from '../support/signInSteps';

/** Captures a filled sheet while it is sent, after a failure and offline, and then submits it. */
async function captureSubmitStates(page, name, { button, path }) {
  const stopFailing = await failRequests(page, path);
  const releaseRequests = await stallRequests(page, path);
  await button.click();
  await captureState(page, `${name}-submitting`);

  releaseRequests();
  await expect(page.getByRole('dialog').getByText(/Something went wrong/)).toBeVisible();
  await captureState(page, `${name}-error`);

  await page.context().setOffline(true);
  await expect(button).toBeDisabled();
  await captureState(page, `${name}-offline`);

  await stopFailing();
  await page.context().setOffline(false);
  await button.click();
}

test('seller inbox', async ({ page, server, openApp }) => {
  const hardFields = { buyerName: LONG_NAME, totalPaise: 2_345_678_950, lineCount: 200, hasOpenClaim: true };
  await editResponses(page, '/seller-orders', (body) => ({
    ...body,
    items: body.items.map((item, index) => (index === 1 ? { ...item, ...hardFields } : item)),
  }));
  const releaseRequests = await stallRequests(page, '/seller-orders');
  await openApp(await server.signIn(TEST_LOGINS.seller));
  await expect(page.getByRole('button', { name: /^\d+ To accept$/ })).toBeVisible();
  await captureContent(page, 'seller-inbox');

  await page.getByRole('tab', { name: /^Orders/ }).click();
  await captureState(page, 'seller-inbox-orders-loading');
  releaseRequests();
  await expect(page.getByText('Problem reported')).toBeVisible();
  await captureContent(page, 'seller-inbox-orders');

  const stopFailing = await failRequests(page, '/seller-orders');
  await page.getByRole('radio', { name: 'To ship' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'seller-inbox-orders-error');

  await stopFailing();
  await editResponses(page, '/seller-orders', () => ({ items: [], nextCursor: null }));
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Nothing is waiting to be shipped')).toBeVisible();
  await captureContent(page, 'seller-inbox-orders-empty');

  await page.getByRole('radio', { name: 'All' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await captureState(page, 'seller-inbox-offline');
});

test('seller order from placed to delivered', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  const order = await createPaidOrder(server, buyer, { 'YAM-EM-002': 100, 'YAM-TI-001': 2 }, { poNumber: '2027/014' });
  const stopFailing = await failRequests(page, '/seller-orders/*');
  const releaseRequests = await stallRequests(page, '/seller-orders/*');
  await openApp(await server.signIn(TEST_LOGINS.seller), { link: `dhuri://seller-orders/${order.subOrders[0].id}` });
  await expect(page.getByRole('heading', { name: 'Order', exact: true })).toBeVisible();
  await captureState(page, 'seller-order-loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'seller-order-error');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Remember the e-way bill')).toBeVisible();
  await captureContent(page, 'seller-order');
  await scrollToEnd(page.getByRole('list', { name: 'Tracking' }));
  await captureContent(page, 'seller-order-end');

  await getButton(page, 'Reject').click();
  await getButton(page, 'Out of stock').click();
  await captureContent(page, 'seller-order-reject-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Accept').click();
  await page.getByText('Remember the e-way bill').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Upload invoice')).toBeVisible();
  await captureContent(page, 'seller-order-accepted');

  await getButton(page, 'Mark shipped').click();
  await getButton(page, 'Confirm shipment').click();
  await expect(page.getByText('Fill this in.').first()).toBeVisible();
  await captureState(page, 'seller-order-ship-sheet-invalid');
  await page.getByRole('textbox', { name: 'Courier' }).fill(SHIPMENT.courier);
  await page.getByRole('textbox', { name: 'AWB number' }).fill(SHIPMENT.awb);
  await captureContent(page, 'seller-order-ship-sheet');
  await captureSubmitStates(page, 'seller-order-ship-sheet', {
    button: getButton(page, 'Confirm shipment'),
    path: '/seller-orders/*/ship',
  });

  await getButton(page, 'Add update').click();
  await getButton(page, 'Send update').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await captureState(page, 'seller-order-update-sheet-invalid');
  await getButton(page, 'Out for delivery').click();
  await captureContent(page, 'seller-order-update-sheet');
  await captureSubmitStates(page, 'seller-order-update-sheet', {
    button: getButton(page, 'Send update'),
    path: '/seller-orders/*/tracking-updates',
  });

  await getButton(page, 'Mark delivered').click();
  await captureState(page, 'seller-order-deliver-dialog');
  await getButton(page, 'Yes, delivered').click();
  await expect(page.getByText('Marked as delivered')).toBeVisible();
  await captureState(page, 'seller-order-delivered');
});

test('rejecting an order', async ({ page, server, openApp }) => {
  const order = await createPaidOrder(server, await server.signUp(), { 'YAM-EM-002': 10 });
  await openApp(await server.signIn(TEST_LOGINS.seller), { link: `dhuri://seller-orders/${order.subOrders[0].id}` });
  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject order').click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await captureState(page, 'seller-order-reject-sheet-invalid');

  await getButton(page, 'Out of stock').click();
  await captureSubmitStates(page, 'seller-order-reject-sheet', {
    button: getButton(page, 'Reject order'),
    path: '/seller-orders/*/reject',
  });
  await expect(page.getByText('Rejected by seller')).toBeVisible();
  await captureState(page, 'seller-order-rejected');
});

test('an order of 200 lines', async ({ page, server, openApp }) => {
  const { seller, subOrderId } = await createLongOrder(page, server);
  await openApp(seller, { link: `dhuri://seller-orders/${subOrderId}` });
  await scrollToEnd(page.getByText('Total', { exact: true }));
  await captureState(page, 'seller-order-200-lines');

  await getButton(page, 'See all 200 items').click();
  await expect(page.getByText('Item 1 of 200')).toBeVisible();
  await captureContent(page, 'seller-order-lines');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await captureState(page, 'seller-order-lines-offline');
});

test('seller invoice upload', async ({ page, server, openApp }) => {
  const buyer = await server.signUp({
    legalName: LONG_NAME,
    gstin: '27ZZZCZ9999Z1ZJ',
    billingAddress: { line1: 'Plot 62, MIDC Bhosari', city: 'Pune', pincode: '411026' },
  });
  const seller = await server.signIn(TEST_LOGINS.seller);
  const [earlier, current] = [
    (await createPaidOrder(server, buyer, { 'YAM-EM-001': 1 })).subOrders[0],
    (await createPaidOrder(server, buyer, { 'YAM-EM-002': 2 })).subOrders[0],
  ];
  await advanceSubOrder(seller, earlier.id, ['accept']);
  await uploadInvoice(seller, earlier.id, 'YT/2040');
  await advanceSubOrder(seller, current.id, ['accept', 'ship']);
  await openApp(seller, { link: `dhuri://seller-orders/${current.id}` });

  await getButton(page, 'Upload invoice').click();
  await getButton(page, 'Send invoice').click();
  await expect(page.getByText('Choose the invoice PDF.')).toBeVisible();
  await captureState(page, 'seller-invoice-sheet-invalid');
  await chooseFile(page, 'Choose PDF', INVOICE_PDF);
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('YT/2040');
  await captureContent(page, 'seller-invoice-sheet');

  await page.context().setOffline(true);
  await getButton(page, 'Send invoice').click();
  await expect(page.getByText('Uploads when you are back online')).toBeVisible();
  await captureState(page, 'seller-invoice-queued-offline');

  await page.context().setOffline(false);
  await expect(page.getByText(/You already used invoice number/)).toBeVisible();
  await captureContent(page, 'seller-invoice-refused');

  await getButton(page, 'Correct and send again').click();
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('YT/2041');
  await getButton(page, 'Send invoice').click();
  await expect(getButton(page, 'Replace invoice')).toBeVisible();
  await uploadInvoice(seller, current.id, 'YT/2041-A');
  await advanceSubOrder(seller, current.id, ['deliver']);
  await buyer.post(`/sub-orders/${current.id}/claims`, {
    reason: 'wrong_item',
    description: 'We ordered 6 mm and received 8 mm.',
  });
  await expect(page.getByText('Reported problems')).toBeVisible();
  await captureContent(page, 'seller-order-with-invoices-and-claim');

  const stopFailing = await failRequests(page, '/claims/*');
  const releaseClaim = await stallRequests(page, '/claims/*');
  await page.getByRole('button', { name: 'Wrong item' }).click();
  await captureState(page, 'seller-claim-loading');
  releaseClaim();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'seller-claim-error');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await expect(page.getByText("The buyer's report")).toBeVisible();
  await captureState(page, 'seller-claim');

  await page.context().setOffline(true);
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await captureState(page, 'seller-claim-offline');
});
