import { getFinancialYear, toIstDate } from '@dhuri/domain';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import {
  advanceSubOrder,
  chooseFile,
  createPaidOrder,
  INVOICE_PDF,
  PHOTO_PATH,
  receiveSharedFile,
  SHIPMENT,
  uploadInvoice,
} from './support/fulfilment';
import { getButton } from './support/signInSteps';

/** A paid order of ₹5,310 from a new buyer to the seller that has a test login. */
async function createSale(server, actions = []) {
  const buyer = await server.signUp();
  const seller = await server.signIn(TEST_LOGINS.seller);
  const order = await createPaidOrder(server, buyer, { 'YAM-EM-002': 10 });
  const subOrderId = order.subOrders[0].id;
  await advanceSubOrder(seller, subOrderId, actions);
  return { buyer, seller, order, subOrderId };
}

/** Matches a step that has happened, whose label continues with its time. */
const getReachedStep = (page, name) => page.getByRole('listitem', { name: new RegExp(`^${name}, \\d`) });

async function submitInvoice(page, invoiceNo) {
  await getButton(page, 'Upload invoice').click();
  await chooseFile(page, 'Choose PDF', INVOICE_PDF);
  await page.getByRole('textbox', { name: 'Invoice number' }).fill(invoiceNo);
  await getButton(page, 'Send invoice').click();
}

test("acceptance 9: shipping with an AWB shows in the buyer's timeline, and the invoice downloads after delivery", async ({
  page: buyerPage,
  secondPage: sellerPage,
  server,
  openApp,
}) => {
  const { buyer, seller, order } = await createSale(server);
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });
  await expect(buyerPage.getByRole('listitem', { name: 'Shipped, not yet' })).toBeVisible();
  await openApp(seller, { page: sellerPage });

  await sellerPage.getByRole('button', { name: /^\d+ To accept$/ }).click();
  await sellerPage.getByRole('button', { name: order.reference }).click();
  await getButton(sellerPage, 'Accept').click();
  await getButton(sellerPage, 'Mark shipped').click();
  await sellerPage.getByRole('textbox', { name: 'Courier' }).fill(SHIPMENT.courier);
  await sellerPage.getByRole('textbox', { name: 'AWB number' }).fill(SHIPMENT.awb);
  await getButton(sellerPage, 'Confirm shipment').click();

  await expect(getReachedStep(buyerPage, 'Shipped')).toBeVisible();
  await expect(buyerPage.getByRole('button', { name: `${SHIPMENT.courier} · AWB ${SHIPMENT.awb}` })).toBeVisible();

  await submitInvoice(sellerPage, 'YT/2041');
  await getButton(sellerPage, 'Mark delivered').click();
  await getButton(sellerPage, 'Yes, delivered').click();

  await expect(getReachedStep(buyerPage, 'Delivered')).toBeVisible();
  expect(await receiveSharedFile(buyerPage, getButton(buyerPage, 'GST invoice'))).toEqual({
    name: 'Invoice-YT_2041.pdf',
    content: INVOICE_PDF.buffer,
  });
});

test('a rejection shows the buyer its reason and the refund', async ({ page, secondPage, server, openApp }) => {
  const { buyer, seller, order, subOrderId } = await createSale(server);
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });
  await openApp(seller, { page: secondPage, link: `dhuri://seller-orders/${subOrderId}` });

  await getButton(secondPage, 'Reject').click();
  await getButton(secondPage, 'Out of stock').click();
  await getButton(secondPage, 'Reject order').click();

  await expect(getReachedStep(page, 'Rejected by seller')).toContainText('Out of stock');
  await expect(page.getByText(/₹[\d,.]+ refunded on/)).toBeVisible();
});

test('an invoice that is sent offline arrives after reconnecting', async ({ page, server, openApp }) => {
  const { buyer, seller, order, subOrderId } = await createSale(server, ['accept']);
  await openApp(seller, { link: `dhuri://seller-orders/${subOrderId}` });
  await expect(getButton(page, 'Upload invoice')).toBeVisible();
  await page.context().setOffline(true);

  await submitInvoice(page, 'YT/2041');
  await expect(page.getByText('Uploads when you are back online')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(page, 'Replace invoice')).toBeVisible();
  await expect
    .poll(async () => (await buyer.get(`/orders/${order.id}`)).subOrders[0].invoice.invoiceNo)
    .toBe('YT/2041');
});

test('a claim with a photo reaches the seller, and its outcome reaches the buyer', async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  const { buyer, seller, order, subOrderId } = await createSale(server, ['accept', 'ship', 'deliver']);
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });

  await getButton(page, 'Report problem').click();
  await page.getByRole('radio', { name: 'Damaged goods' }).click();
  await page.getByRole('textbox', { name: 'Describe the problem' }).fill('Two end mills are chipped');
  await getButton(page, 'Add photos').click();
  await chooseFile(page, 'Choose from photos', PHOTO_PATH);
  await expect(page.getByText(/^Uploaded/)).toBeVisible();
  await getButton(page, 'Send report').click();
  await expect(page.getByText(/Dhuri is reviewing your report/)).toBeVisible();

  await openApp(seller, { page: secondPage, link: `dhuri://seller-orders/${subOrderId}` });
  await secondPage.getByRole('button', { name: 'Damaged goods' }).click();
  await expect(secondPage.getByText('Two end mills are chipped')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: /^Open .*\.jpg$/ })).toBeVisible();

  const [claim] = (await buyer.get(`/orders/${order.id}`)).subOrders[0].claims;
  await server.runOperatorCommand(
    'claims',
    'resolve',
    claim.reference,
    '--outcome',
    'Both tools are refunded',
    '--refund',
    '1,062',
  );
  await expect(page.getByText('Both tools are refunded')).toBeVisible();
  await expect(page.getByText(/₹1,062 comes back to you/)).toBeVisible();
});

test('the GST report flags a missing invoice and shares the others as a ZIP', async ({ page, server, openApp }) => {
  const { buyer, seller, subOrderId } = await createSale(server, ['accept']);
  await uploadInvoice(seller, subOrderId, 'YT/2041');
  await createPaidOrder(server, buyer, { 'YAM-EM-001': 1 });
  const financialYear = getFinancialYear(toIstDate(new Date()));
  await openApp(buyer);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'GST invoices and reports' }).click();
  await expect(page.getByText('1 invoice awaited')).toBeVisible();
  const { name, content } = await receiveSharedFile(page, getButton(page, `Share FY ${financialYear} as ZIP`));

  // The entries are stored without compression, so their names and bytes appear as they are.
  expect(name).toBe(`Dhuri-GST-FY${financialYear}.zip`);
  expect(content.includes('Purchase register.xlsx')).toBe(true);
  expect(content.includes(INVOICE_PDF.buffer)).toBe(true);
});
