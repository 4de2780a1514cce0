import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { createSellerOrder, INVOICE } from '../../../test/fixtures/shipments';
import { renderScreen } from '../../../test/render';
import { SELLER } from '../../../test/session';
import { SellerOrderScreen } from './SellerOrderScreen';

const INVOICES_PATH = '/seller-orders/{id}/invoices';

async function renderOrder(status, overrides?) {
  const api = createApiStub();
  api.get('/seller-orders/{id}', createSellerOrder(status, overrides));
  const rendered = await renderScreen(SellerOrderScreen, { api, user: SELLER, params: { subOrderId: 'sub-order-1' } });
  await screen.findByText('Order DH-10482');

  /** Answers the action, and later reads of the sub-order, with its next state. */
  function stubAction(path, nextOrder) {
    api.post(path, () => {
      api.get('/seller-orders/{id}', nextOrder);
      return nextOrder;
    });
  }
  return { ...rendered, stubAction };
}

async function submitInvoice(device, invoiceNo, file = device.createFile('invoice.pdf', 'application/pdf')) {
  device.pickers.pickFiles.mockResolvedValue([file]);
  await pressButton('Upload invoice');
  await pressButton('Choose PDF');
  await fillField('Invoice number', invoiceNo);
  await pressButton('Send invoice');
}

test('offers Mark shipped once the order is accepted', async () => {
  const { stubAction } = await renderOrder('placed');
  stubAction('/seller-orders/{id}/accept', createSellerOrder('accepted'));

  await pressButton('Accept');

  expect(await screen.findByRole('button', { name: 'Mark shipped' })).toBeOnTheScreen();
});

test('shows the cancellation when the buyer cancelled first', async () => {
  const { api } = await renderOrder('placed');
  api.post('/seller-orders/{id}/accept', createErrorResponse(409, 'invalid_transition'));
  api.get('/seller-orders/{id}', createSellerOrder('cancelled'));

  await pressButton('Accept');

  expect(await screen.findByText(/This order has changed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Cancelled, 4 Mar/)).toBeOnTheScreen();
});

test('rejects with a suggested reason', async () => {
  const { api, stubAction } = await renderOrder('placed');
  stubAction('/seller-orders/{id}/reject', createSellerOrder('rejected'));

  await pressButton('Reject');
  await pressButton('Out of stock');
  await pressButton('Reject order');

  await screen.findByText('Order rejected');
  expect(api.getRequests('POST', '/seller-orders/{id}/reject')).toMatchObject([{ body: { reason: 'Out of stock' } }]);
});

test('keeps the courier and AWB when shipping fails', async () => {
  const { api } = await renderOrder('accepted');
  api.post('/seller-orders/{id}/ship', createErrorResponse(500, 'internal_error'));
  await pressButton('Mark shipped');
  await fillField('Courier', 'Tezraftar Cargo');
  await fillField('AWB number', '7410');

  await pressButton('Confirm shipment');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('7410')).toBeOnTheScreen();
});

test('asks before discarding a typed AWB', async () => {
  await renderOrder('accepted');
  await pressButton('Mark shipped');
  await fillField('AWB number', '7410');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('disables the status actions offline', async () => {
  const { device } = await renderOrder('placed');

  act(() => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test.each([
  [5_000_000, 0],
  [5_000_001, 1],
])('at %d paise shows %d e-way bill reminders', async (totalPaise, expectedCount) => {
  await renderOrder('accepted', { totalPaise });

  expect(screen.queryAllByText('Remember the e-way bill')).toHaveLength(expectedCount);
});

test.each([
  ['GSTIN', '07ZZZCZ9999Z1ZL'],
  ['Place of supply', '07-Delhi'],
  ['PO number', '2027/014'],
  ['HSN', '82077010'],
  ['Taxable value', '4500.00'],
  ['CGST 9%', '405.00'],
])('copies the %s as billing software takes it', async (label, expectedText) => {
  const { device } = await renderOrder('accepted');

  await pressButton(new RegExp(`^Copy ${label}:`));

  expect(device.clipboard.copyText).toHaveBeenCalledWith(expectedText);
});

test('shows no invoice values before acceptance', async () => {
  await renderOrder('placed');

  expect(screen.queryByRole('button', { name: /^Copy HSN/ })).toBeNull();
});

test('offers no invoice upload before acceptance', async () => {
  await renderOrder('placed');

  expect(screen.queryByRole('button', { name: 'Upload invoice' })).toBeNull();
});

test('queues an invoice offline, and sends it after reconnecting', async () => {
  const { api, device, stubAction } = await renderOrder('accepted');
  stubAction(INVOICES_PATH, createSellerOrder('accepted', { invoice: INVOICE, invoiceVersions: [INVOICE] }));
  act(() => device.setConnected(false));
  await submitInvoice(device, ' YT/2041 ');
  await screen.findByText('Uploads when you are back online');

  act(() => device.setConnected(true));

  expect(await screen.findByRole('button', { name: 'Replace invoice' })).toBeOnTheScreen();
  expect(api.getRequests('POST', INVOICES_PATH)).toMatchObject([{ body: { invoiceNo: 'YT/2041' } }]);
});

test('corrects a number that is taken without uploading the PDF again', async () => {
  const { api, device } = await renderOrder('accepted');
  api.post(
    INVOICES_PATH,
    createErrorResponse(409, 'invoice_number_taken', { invoiceNo: 'YT/2040', financialYear: '2026-27' }),
  );
  await submitInvoice(device, 'YT/2040');
  await screen.findByText('You already used invoice number YT/2040 for another order in 2026-27.');
  api.post(INVOICES_PATH, INVOICE);

  await pressButton('Correct and send again');
  await fillField('Invoice number', 'YT/2041');
  await pressButton('Send invoice');

  await waitFor(() => expect(api.getRequests('POST', INVOICES_PATH).at(-1).body.invoiceNo).toBe('YT/2041'));
  expect(api.getRequests('POST', '/files')).toHaveLength(1);
});

test.each([
  [/This file is not a PDF/, 'YT/1', { name: 'invoice.jpg', contentType: 'image/jpeg' }],
  [/This file is larger than 10 MB/, 'YT/1', { sizeBytes: 11 * 1024 * 1024 }],
  [/Use up to 16 letters/, 'YT 1', {}],
])('says %s before uploading', async (expectedMessage, invoiceNo, fileOverrides) => {
  const { api, device } = await renderOrder('accepted');

  await submitInvoice(device, invoiceNo, { ...device.createFile('invoice.pdf', 'application/pdf'), ...fileOverrides });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('POST', '/files')).toEqual([]);
});
