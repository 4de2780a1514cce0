import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse, failWithNetworkError } from '../../../test/apiStub';
import { createCart, createCartLine, stubCart } from '../../../test/fixtures/cart';
import { createMe } from '../../../test/me';
import { renderScreen } from '../../../test/render';
import { CheckoutScreen } from './CheckoutScreen';

const ROUTES = ['Cart', 'Order'];
const ORDER_ROUTE = { name: 'Order', params: { orderId: 'order-1' } };
const UNPAID_ORDER = { id: 'order-1', reference: 'DH-10001', status: 'payment_pending', confirmedAt: null };
const TOTAL_PAISE = 125_080;

function createAccount(availablePaise) {
  return {
    limitPaise: 1_000_000,
    usedPaise: 1_000_000 - availablePaise,
    availablePaise,
    overduePaise: 0,
    creditDays: 30,
  };
}

async function renderCheckout(account = null) {
  const api = createApiStub();
  stubCart(api);
  api.get('/me', createMe());
  api.get('/credit', { account, dues: [] });
  api.post('/orders', ({ body }) => ({
    ...UNPAID_ORDER,
    status: body.paymentMode === 'credit' ? 'placed' : 'payment_pending',
  }));
  api.post('/orders/{id}/payments', { paymentId: 'payment-1', paymentUrl: 'https://pay.example.com/1' });
  api.post('/orders/{id}/payments/refresh', { ...UNPAID_ORDER, status: 'placed', confirmedAt: '2027-01-10T06:00:00Z' });
  const rendered = await renderScreen(CheckoutScreen, { api, routes: ROUTES });
  await screen.findByText('Narela Precision Works');
  return { ...rendered, listCheckouts: () => api.getRequests('POST', '/orders') };
}

const findCreditOption = () => screen.findByRole('radio', { name: /Credit terms/ });

function respondWithPriceRise(api) {
  const cart = createCart([createCartLine({ priceTiers: [{ minQty: 1, unitPaise: 52_000 }] })]);
  const lines = [
    {
      id: 'end-mill',
      name: 'End mill',
      expected: { qty: 2, unitPaise: 50_000 },
      current: { qty: 2, unitPaise: 52_000 },
    },
  ];
  const details = {
    lines,
    cart,
    expectedShippingPaise: 6000,
    expectedTaxPaise: 19_080,
    expectedTotalPaise: TOTAL_PAISE,
  };
  api.post('/orders', ({ body }) =>
    body.expectedTotalPaise === cart.totalPaise ? UNPAID_ORDER : createErrorResponse(409, 'price_changed', details),
  );
}

test('paying online opens the payment page and then the order', async () => {
  const { device, getCurrentRoute } = await renderCheckout();

  await pressButton('Pay ₹1,250.80');

  await waitFor(() => expect(getCurrentRoute()).toEqual(ORDER_ROUTE));
  expect(device.paymentSheet.open.mock.calls).toEqual([['https://pay.example.com/1']]);
});

test('the order opens even when the payment page does not', async () => {
  const { api, getCurrentRoute } = await renderCheckout();
  api.post('/orders/{id}/payments', createErrorResponse(429, 'too_many_payment_attempts'));

  await pressButton(/^Pay ₹/);

  await waitFor(() => expect(getCurrentRoute()).toEqual(ORDER_ROUTE));
});

test('credit is hidden without approved credit', async () => {
  await renderCheckout();

  expect(screen.queryByRole('radio', { name: /Credit terms/ })).toBeNull();
});

test('credit is disabled, with the available amount, when the headroom is short', async () => {
  await renderCheckout(createAccount(100_000));

  expect(await findCreditOption()).toBeDisabled();
  expect(screen.getByText('Only ₹1,000 of your ₹10,000 limit is available')).toBeOnTheScreen();
});

test('an order that equals the headroom is placed on credit, without a payment page', async () => {
  const { device, getCurrentRoute } = await renderCheckout(createAccount(TOTAL_PAISE));

  fireEvent.press(await findCreditOption());
  await pressButton(/^Order on credit/);

  await waitFor(() => expect(getCurrentRoute()).toEqual(ORDER_ROUTE));
  expect(device.paymentSheet.open).not.toHaveBeenCalled();
});

test('the PO number is sent with the order', async () => {
  const { listCheckouts, getCurrentRoute } = await renderCheckout();
  await pressButton(/Add PO/);
  fireEvent.changeText(await screen.findByLabelText('PO number (optional)'), ' 2027/014 ');
  await pressButton('Save');

  await pressButton(/^Pay ₹/);

  await waitFor(() => expect(getCurrentRoute()).toEqual(ORDER_ROUTE));
  expect(listCheckouts()).toMatchObject([{ body: { poNumber: '2027/014' } }]);
});

test('a changed price is shown beside the old one', async () => {
  respondWithPriceRise((await renderCheckout()).api);

  await pressButton(/^Pay ₹/);

  expect(await screen.findByText('2 × ₹520')).toBeOnTheScreen();
  expect(screen.getByText('was 2 × ₹500')).toBeOnTheScreen();
});

test('confirming a changed price orders at the new total', async () => {
  const { api, getCurrentRoute } = await renderCheckout();
  respondWithPriceRise(api);
  await pressButton(/^Pay ₹/);

  await pressButton('Continue with ₹1,298');

  await waitFor(() => expect(getCurrentRoute()).toEqual(ORDER_ROUTE));
});

test('stock that ran short leads back to the cart', async () => {
  const { api, getCurrentRoute } = await renderCheckout();
  api.post('/orders', createErrorResponse(409, 'insufficient_stock'));

  await pressButton(/^Pay ₹/);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Cart'));
});

test('offline, paying is disabled with the reason', async () => {
  const { device } = await renderCheckout();

  await act(async () => device.setConnected(false));

  expect(screen.getByRole('button', { name: /^Pay ₹/ })).toBeDisabled();
  expect(screen.getByText(/Placing an order needs a connection/)).toBeOnTheScreen();
});

test('a checkout whose response is lost creates one order, also after a restart', async () => {
  const { api, device, services, listCheckouts } = await renderCheckout();
  api.post('/orders', () => {
    stubCart(api, []);
    device.setConnected(false);
    return failWithNetworkError();
  });
  await pressButton(/^Pay ₹/);
  await screen.findByText('Your order is not confirmed yet');
  screen.unmount();
  services.dispose();

  api.post('/orders', UNPAID_ORDER);
  const { getCurrentRoute } = await renderScreen(CheckoutScreen, { api, device, routes: ROUTES, isOffline: false });
  await pressButton('Continue with this order');

  await waitFor(() => expect(getCurrentRoute()).toEqual(ORDER_ROUTE));
  const [lostRequest, repeatedRequest] = listCheckouts();
  expect(repeatedRequest.headers.get('idempotency-key')).toBe(lostRequest.headers.get('idempotency-key'));
  expect(repeatedRequest.body).toEqual(lostRequest.body);
});
