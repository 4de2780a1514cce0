import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiStub } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { OrdersScreen } from './OrdersScreen';

const ORDER = {
  id: 'order-1',
  reference: 'DH-10482',
  status: 'placed',
  isFullyShipped: false,
  cancellationReason: null,
  paymentMode: 'online',
  paymentDeadline: null,
  totalPaise: 1_298_000,
  createdAt: '2020-01-10T04:11:00Z',
  lineCount: 3,
  previewLines: [{ name: 'End mill', thumbnailUrl: null }],
  nextEta: null,
  hasInvoice: false,
  refund: null,
};

const createUnpaidOrder = (minutesLeft) => ({
  status: 'payment_pending',
  paymentDeadline: new Date(Date.now() + minutesLeft * 60_000).toISOString(),
});

async function renderOrders(overrides = {}) {
  const api = createApiStub();
  api.get('/orders', ({ query }) => ({
    items: query.filter === 'all' ? [{ ...ORDER, ...overrides }] : [],
    nextCursor: null,
  }));
  const rendered = await renderScreen(OrdersScreen, { api, routes: ['Order'] });
  await screen.findByText('DH-10482');
  return rendered;
}

test.each([
  ['Partly shipped', 'Next delivery Sun, 12 Jan', { status: 'partially_shipped', nextEta: '2020-01-12' }],
  [
    'Shipped',
    'Next delivery Sun, 12 Jan',
    { status: 'partially_shipped', isFullyShipped: true, nextEta: '2020-01-12' },
  ],
  ['Delivered', 'Invoice ready', { status: 'completed', hasInvoice: true }],
  ['Cancelled', 'Refunded 19 Jan 2020', { status: 'cancelled', refund: { paidAt: '2020-01-19T06:00:00Z' } }],
  ['Cancelled', 'Refund on its way', { status: 'cancelled', refund: { paidAt: null } }],
  ['Cancelled', 'Not paid in time', { status: 'cancelled', cancellationReason: 'expired' }],
])('a row shows "%s" and "%s"', async (status, caption, overrides) => {
  await renderOrders(overrides);

  expect(screen.getByText(status)).toBeOnTheScreen();
  expect(screen.getByText(caption)).toBeOnTheScreen();
});

test('a row opens its order', async () => {
  const { getCurrentRoute } = await renderOrders();

  fireEvent.press(screen.getByText('End mill'));

  expect(getCurrentRoute()).toEqual({ name: 'Order', params: { orderId: 'order-1' } });
});

test('an unpaid order shows its time left, and Retry opens the payment page', async () => {
  const { api, device } = await renderOrders(createUnpaidOrder(24));
  api.post('/orders/{id}/payments', { paymentId: 'payment-2', paymentUrl: 'https://pay.example.com/2' });
  api.post('/orders/{id}/payments/refresh', { ...ORDER, confirmedAt: ORDER.createdAt });
  expect(screen.getByText('Reserved for 24 more minutes')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry payment' }));

  expect(await screen.findByText('Payment received. Order DH-10482 is placed.')).toBeOnTheScreen();
  expect(device.paymentSheet.open).toHaveBeenCalledWith('https://pay.example.com/2');
});

test('an order past its payment deadline offers no Retry', async () => {
  await renderOrders(createUnpaidOrder(-1));

  expect(screen.queryByRole('button', { name: 'Retry payment' })).toBeNull();
});

test('a filter without orders explains itself', async () => {
  await renderOrders();

  fireEvent.press(screen.getByRole('tab', { name: 'Completed' }));

  expect(await screen.findByText('No completed orders')).toBeOnTheScreen();
});

test('the details of recent orders are prefetched', async () => {
  const { api } = await renderOrders();

  await waitFor(() => expect(api.getRequests('GET', '/orders/{id}')).toHaveLength(1));
});
