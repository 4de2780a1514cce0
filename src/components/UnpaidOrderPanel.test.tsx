import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiStub } from '../../test/apiStub';
import { createCartLine, stubCart } from '../../test/fixtures/cart';
import { renderComponent } from '../../test/render';
import { UnpaidOrderPanel } from './UnpaidOrderPanel';

const LINE = { productId: 'end-mill', quoteId: null, name: 'End mill', unit: 'piece', qty: 10, unitPaise: 45_000 };

async function renderPanel(overrides = {}) {
  const order = {
    id: 'order-1',
    reference: 'DH-10001',
    status: 'payment_pending',
    confirmedAt: null,
    paymentDeadline: new Date(Date.now() + 10 * 60_000).toISOString(),
    lastPaymentStatus: 'cancelled',
    subOrders: [{ lines: [LINE, { ...LINE, productId: null, quoteId: 'quote-1' }] }],
    ...overrides,
  };
  const api = createApiStub();
  api.post('/orders/{id}/payments/refresh', order);
  api.post('/orders/{id}/cancel', order);
  api.put('/cart/quotes/{id}');
  const listWrites = stubCart(api, [createCartLine({ qty: 0 })]);
  return { ...(await renderComponent(<UnpaidOrderPanel order={order} />, { api, routes: ['Cart'] })), listWrites };
}

test('asks for the result of an attempt that is still open', async () => {
  const { api } = await renderPanel({ lastPaymentStatus: 'pending' });

  await waitFor(() => expect(api.getRequests('POST', '/orders/{id}/payments/refresh')).toHaveLength(1));
});

test('cancelling asks first', async () => {
  const { api } = await renderPanel();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel order' }));

  expect(await screen.findByText('Cancel order DH-10001?')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/orders/{id}/cancel')).toEqual([]);
});

test("an expired order's products and quotes go back in the cart", async () => {
  const { api, listWrites, getCurrentRoute } = await renderPanel({
    status: 'cancelled',
    cancellationReason: 'expired',
  });

  fireEvent.press(screen.getByRole('button', { name: 'Add to cart again' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Cart'));
  expect(listWrites()).toEqual([[{ productId: 'end-mill', qty: 10 }]]);
  expect(api.getRequests('PUT', '/cart/quotes/{id}')).toMatchObject([{ params: { id: 'quote-1' } }]);
});
