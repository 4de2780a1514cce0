import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { InvoiceMonthScreen } from './InvoiceMonthScreen';
import { InvoicesScreen } from './InvoicesScreen';

const MONTHS = [
  { month: '2026-05', invoiceCount: 2, missingCount: 1, totalPaise: 531_000, taxPaise: 81_000 },
  { month: '2026-04', invoiceCount: 1, missingCount: 0, totalPaise: 118_000, taxPaise: 18_000 },
  { month: '2026-03', invoiceCount: 1, missingCount: 0, totalPaise: 59_000, taxPaise: 9_000 },
];

function stubReports(months = MONTHS) {
  const api = createApiStub();
  api.get('/invoices/months', { items: months });
  api.get('/invoices/export', () => new Response('PK', { headers: { 'Content-Type': 'application/zip' } }));
  return api;
}

test('totals the months of the latest financial year', async () => {
  await renderScreen(InvoicesScreen, { api: stubReports() });

  expect(await screen.findByText('3 invoices worth ₹6,490.00')).toBeOnTheScreen();
  expect(screen.getByText('₹990.00')).toBeOnTheScreen();
});

test('files March under the earlier financial year', async () => {
  await renderScreen(InvoicesScreen, { api: stubReports() });

  await userEvent.press(await screen.findByRole('radio', { name: 'FY 2025-26' }));

  expect(screen.getByText(/^Mar 2026/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Apr 2026/)).toBeNull();
});

test.each([
  ['FY 2026-27', { financialYear: '2026-27' }],
  ['Apr 2026', { month: '2026-04' }],
])('shares the ZIP of %s with one press', async (periodName, expectedQuery) => {
  const { api, device } = await renderScreen(InvoicesScreen, { api: stubReports() });

  await pressButton(`Share ${periodName} as ZIP`);

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(api.getRequests('GET', '/invoices/export')).toMatchObject([{ query: expectedQuery }]);
});

test('says when the ZIP could not be downloaded', async () => {
  const { api } = await renderScreen(InvoicesScreen, { api: stubReports() });
  api.get('/invoices/export', createErrorResponse(500, 'internal_error'));

  await pressButton('Share FY 2026-27 as ZIP');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test('offers no export before the first order', async () => {
  await renderScreen(InvoicesScreen, { api: stubReports([]) });

  await screen.findByText('No invoices yet');

  expect(screen.queryByRole('button', { name: /as ZIP/ })).toBeNull();
});

test("flags a month's shipment that has no invoice", async () => {
  const api = stubReports();
  const purchase = {
    id: 'sub-order-1',
    orderId: 'order-1',
    reference: 'DH-10482',
    sellerName: 'Yamunika Tooling',
    date: '2026-05-04',
    totalPaise: 118_000,
    taxPaise: 18_000,
  };
  api.get('/invoices', { items: [{ ...purchase, invoiceNo: null }], nextCursor: null });

  await renderScreen(InvoiceMonthScreen, { api, params: { month: '2026-05' } });

  expect(await screen.findByRole('button', { name: /DH-10482/ })).toHaveTextContent(/Invoice awaited/);
});
