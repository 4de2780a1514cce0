import { addDays, DAY_MS, PAYMENT_TIMEOUT_MS, toIstDate } from '@dhuri/domain';
import { expect, openLink, test, TEST_LOGINS } from '../support/fixtures';
import {
  advanceSubOrder,
  chooseFile,
  createPaidOrder,
  createUnpaidOrder,
  LONG_NAME,
  PHOTO_PATH,
  scrollToEnd,
  uploadInvoice,
} from '../support/fulfilment';
import { createLongOrder, serveLongMonth } from '../support/longLists';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { captureContent, captureState } from '../support/screenshots';
import { getButton } from '../support/signInSteps';

async function createTwoSellerOrder(server, actions) {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  const seller = await server.signIn(TEST_LOGINS.seller);
  const order = await createPaidOrder(
    server,
    buyer,
    { 'YAM-EM-002': 10, 'YAM-TI-001': 2, 'SAH-SH-001': 12 },
    { poNumber: '2027/014' },
  );
  const subOrderId = order.subOrders.find((subOrder) => subOrder.seller.legalName.startsWith('Yamunika')).id;
  await advanceSubOrder(seller, subOrderId, actions);
  return { buyer, seller, order, subOrderId };
}

test('order detail', async ({ page, server, openApp }) => {
  const { buyer, seller, order, subOrderId } = await createTwoSellerOrder(server, ['accept', 'ship']);
  await uploadInvoice(seller, subOrderId, 'YT/2041');
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });
  await expect(getButton(page, 'GST invoice')).toBeVisible();
  await captureContent(page, 'order-detail');

  await getButton(page, 'Report problem').first().click();
  await expect(page.getByText('This shipment has not arrived yet')).toBeVisible();
  await captureContent(page, 'order-report-too-early');
  await getButton(page, 'Back').click();

  await getButton(page, 'Cancel shipment').click();
  await captureState(page, 'order-detail-cancel-dialog');
  await getButton(page, 'Yes, cancel it').click();
  await expect(page.getByText(/refunded on/)).toBeVisible();
  await getButton(page, 'Items and tax').last().click();
  await page.getByText(/^Sold by/).scrollIntoViewIfNeeded();
  await captureContent(page, 'order-detail-cancelled-shipment');

  await scrollToEnd(getButton(page, 'Get help with this order'));
  await captureContent(page, 'order-detail-end');

  await page.context().setOffline(true);
  await getButton(page, 'Buy again').scrollIntoViewIfNeeded();
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await captureState(page, 'order-detail-offline');
});

test('order detail while loading, after an error and with hard data', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  const order = await createPaidOrder(server, buyer, { 'YAM-EM-002': 10 });
  const stopFailing = await failRequests(page, '/orders/*');
  const releaseRequests = await stallRequests(page, '/orders/*');
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });
  await expect(page.getByRole('heading', { name: 'Order', exact: true })).toBeVisible();
  await captureState(page, 'order-detail-loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'order-detail-error');

  await stopFailing();
  await editResponses(page, '/orders/*', (body) => {
    const [subOrder] = body.subOrders;
    const line = { ...subOrder.lines[0], name: LONG_NAME, thumbnailUrl: null, qty: 100_000 };
    const events = [
      ...subOrder.events,
      ...['accepted', 'shipped', 'in_transit'].map((status) => ({
        status,
        at: body.createdAt,
        note: status === 'in_transit' ? LONG_NAME : null,
      })),
    ];
    const hardFields = {
      status: 'in_transit',
      eta: addDays(toIstDate(new Date()), -2),
      courier: 'Shree Maruti Integrated Logistics',
      awb: '7410228955317410',
      totalPaise: 2_345_678_950,
    };
    const seller = { ...subOrder.seller, legalName: LONG_NAME };
    return {
      ...body,
      status: 'partially_shipped',
      totalPaise: hardFields.totalPaise,
      subOrders: [{ ...subOrder, ...hardFields, seller, events, lines: Array(200).fill(line) }],
    };
  });
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/^Running late/)).toBeVisible();
  await captureContent(page, 'order-detail-hard-data');
  await scrollToEnd(page.getByText(/^Sold by/));
  await captureState(page, 'order-detail-hard-data-items');

  await getButton(page, 'Report problem').click();
  await expect(getButton(page, 'Send report')).toBeVisible();
  await captureState(page, 'order-report-overdue');
});

test('a shipment of 200 lines', async ({ page, server, openApp }) => {
  const { buyer, orderId } = await createLongOrder(page, server);
  await openApp(buyer, { link: `dhuri://orders/${orderId}` });
  await scrollToEnd(page.getByText(/^Sold by/));
  await captureContent(page, 'order-detail-200-lines');

  await getButton(page, 'See all 200 items').click();
  await expect(page.getByText('Item 1 of 200')).toBeVisible();
  await captureContent(page, 'order-lines');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await captureState(page, 'order-lines-offline');

  await getButton(page, 'Back').click();
  await getButton(page, 'Report problem').click();
  await expect(page.getByText(/Your draft is saved/)).toBeVisible();
  await captureState(page, 'order-report-200-lines-offline');
});

test('order detail before payment', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  const order = await createUnpaidOrder(buyer, { 'YAM-EM-002': 10, 'SAH-SH-001': 12 });
  await page.clock.install();
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });
  await expect(getButton(page, 'Cancel order')).toBeVisible();
  await captureContent(page, 'order-detail-payment-pending');

  // Both clocks move while the app is offline, so that they agree on when the access token expires.
  await page.context().setOffline(true);
  await expect(getButton(page, 'Cancel order')).toBeDisabled();
  await server.advanceClock(PAYMENT_TIMEOUT_MS);
  await page.clock.fastForward(PAYMENT_TIMEOUT_MS);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Add to cart again')).toBeVisible();
  await captureState(page, 'order-detail-expired');
});

test('report problem and claim', async ({ page, server, openApp }) => {
  const { buyer, order } = await createTwoSellerOrder(server, ['accept', 'ship', 'deliver']);
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });
  await getButton(page, 'Report problem').first().click();
  await expect(getButton(page, 'Send report')).toBeVisible();
  await captureContent(page, 'order-report');

  await getButton(page, 'Send report').click();
  await expect(page.getByText('Choose one.')).toBeVisible();
  await captureState(page, 'order-report-invalid');

  await page.getByRole('radio', { name: 'Damaged goods' }).click();
  await page
    .getByRole('textbox', { name: 'Describe the problem' })
    .fill('Two of the ten end mills have chipped flutes. The box was crushed on one side.');
  await getButton(page, 'Add photos').click();
  await chooseFile(page, 'Choose from photos', PHOTO_PATH);
  await expect(page.getByText(/^Uploaded/)).toBeVisible();
  const stopFailing = await failRequests(page, '/sub-orders/*/claims', { status: 409, code: 'claim_period_over' });
  const releaseRequests = await stallRequests(page, '/sub-orders/*/claims');
  await getButton(page, 'Send report').click();
  await captureState(page, 'order-report-submitting');
  releaseRequests();
  await expect(page.getByText(/More than 7 days/)).toBeVisible();
  await captureState(page, 'order-report-error');

  await stopFailing();
  await getButton(page, 'Send report').click();
  await expect(page.getByText(/Dhuri is reviewing/)).toBeVisible();
  await captureContent(page, 'order-claim');

  await getButton(page, 'View the order').click();
  await getButton(page, 'Report problem').first().click();
  await expect(page.getByText('We are already looking into this')).toBeVisible();
  await captureState(page, 'order-report-already-open');
  await getButton(page, 'View the claim').click();

  await server.runOperatorCommand(
    'claims',
    'resolve',
    'CL-1001',
    '--outcome',
    'The photos show damage in transit. We have refunded the two end mills.',
    '--refund',
    '1,062',
  );
  await expect(page.getByText("Dhuri's decision")).toBeVisible();
  await captureContent(page, 'order-claim-resolved');

  await getButton(page, 'Back').click();
  await expect(page.getByText(/₹1,062 refunded/)).toBeVisible();
  await captureState(page, 'order-detail-with-claim');

  const { items } = await buyer.get('/orders');
  const oldOrder = items.find(
    ({ status, createdAt }) => status === 'completed' && Date.now() - Date.parse(createdAt) > 30 * DAY_MS,
  );
  await openLink(page, `dhuri://orders/${oldOrder.id}`);
  await expect(page.getByRole('heading', { name: `Order ${oldOrder.reference}` })).toBeVisible();
  await getButton(page, 'Report problem').first().click();
  await expect(page.getByText('The 7 days to report have passed')).toBeVisible();
  await captureState(page, 'order-report-too-late');

  await openLink(page, `dhuri://orders/${items.find(({ status }) => status === 'cancelled').id}`);
  await expect(page.getByText('The seller cannot supply this')).toBeVisible();
  await captureState(page, 'order-detail-rejected');
});

async function openReports(page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'GST invoices and reports' }).click();
}

test('GST reports', async ({ page, server, openApp }) => {
  const lastYear = {
    month: '2025-03',
    invoiceCount: 1204,
    missingCount: 0,
    totalPaise: 2_345_678_950,
    taxPaise: 357_815_433,
  };
  await editResponses(page, '/invoices/months', ({ items }) => ({ items: [...items, lastYear] }));
  const releaseRequests = await stallRequests(page, '/invoices/months');
  await openApp(await server.signIn(TEST_LOGINS.buyer));
  await openReports(page);
  await captureState(page, 'reports-loading');

  releaseRequests();
  await expect(page.getByText('By month')).toBeVisible();
  await captureContent(page, 'reports');

  await page
    .getByRole('button', { name: /invoices? awaited/ })
    .first()
    .click();
  await expect(page.getByText('Invoice awaited', { exact: true }).first()).toBeVisible();
  await captureContent(page, 'reports-month');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'FY 2024-25' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to download the ZIP')).toBeVisible();
  await captureContent(page, 'reports-offline-hard-data');
});

test('a month of 3,000 invoices, and while it loads, after an error and when empty', async ({
  page,
  server,
  openApp,
}) => {
  await serveLongMonth(page);
  const stopFailing = await failRequests(page, '/invoices');
  const releaseRequests = await stallRequests(page, '/invoices');
  await openApp(await server.signUp());
  await openReports(page);
  await page.getByRole('button', { name: /^Mar 2026/ }).click();
  await captureState(page, 'reports-month-loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'reports-month-error');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/^YT\/1001/)).toBeVisible();
  await captureContent(page, 'reports-month-3000-invoices');

  await page.context().setOffline(true);
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await captureState(page, 'reports-month-offline');

  await editResponses(page, '/invoices/months', () => ({ items: [] }));
  await editResponses(page, '/invoices', () => ({ items: [], nextCursor: null }));
  await page.context().setOffline(false);
  await expect(page.getByText('No invoices in this month')).toBeVisible();
  await captureState(page, 'reports-month-empty');
});

test('GST reports after an error and without invoices', async ({ page, server, openApp }) => {
  const stopFailing = await failRequests(page, '/invoices/months');
  await openApp(await server.signUp());
  await openReports(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'reports-error');

  await stopFailing();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await captureState(page, 'reports-empty');
});
