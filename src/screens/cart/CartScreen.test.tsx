import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { createCart, createCartLine, stubCart } from '../../../test/fixtures/cart';
import { renderScreen } from '../../../test/render';
import * as QuantityStepperModule from '../../components/QuantityStepper';
import { CartScreen } from './CartScreen';

const QUOTE = {
  id: 'quote-1',
  rfqId: 'rfq-1',
  reference: 'RQ-2001',
  leadDays: 7,
  orderDeadline: '2099-01-12T18:30:00Z',
};

async function renderCart(lines = [createCartLine()], cartOptions?) {
  const api = createApiStub();
  const listWrites = stubCart(api, lines, cartOptions);
  const rendered = await renderScreen(CartScreen, { api, routes: ['Checkout'] });
  await screen.findByText('Yamunika Tooling');
  return { ...rendered, listWrites };
}

const typeQuantity = (text, name = 'End mill') =>
  fireEvent.changeText(screen.getByLabelText(`Quantity of ${name}`), text);
const getCheckoutButton = () => screen.getByRole('button', { name: 'Checkout' });
const setConnected = (device, isConnected) => act(async () => device.setConnected(isConnected));

test('an empty cart leads to the catalogue', async () => {
  const api = createApiStub();
  stubCart(api, []);
  await renderScreen(CartScreen, { api });

  expect(await screen.findByRole('button', { name: 'Browse the catalogue' })).toBeOnTheScreen();
});

test('a cart that failed to load can be retried', async () => {
  const api = createApiStub();
  api.get('/cart', createErrorResponse(403, 'forbidden'));
  await renderScreen(CartScreen, { api });
  await screen.findByRole('button', { name: 'Retry' });

  stubCart(api);
  await pressButton('Retry');

  expect(await screen.findByText('End mill')).toBeOnTheScreen();
});

test('shows the amount that makes shipping free', async () => {
  await renderCart();

  expect(screen.getByText('Add ₹1,000 from this seller for free shipping')).toBeOnTheScreen();
});

test('a typed quantity takes its tier price and reaches the server', async () => {
  const { listWrites } = await renderCart();

  typeQuantity('10');

  expect(screen.getByText('₹4,500')).toBeOnTheScreen();
  await waitFor(() => expect(listWrites()).toEqual([[{ productId: 'end-mill', qty: 10 }]]));
});

test('typing a quantity renders no other line', async () => {
  const stepperSpy = jest.spyOn(QuantityStepperModule, 'QuantityStepper');
  const { listWrites } = await renderCart([createCartLine(), createCartLine({ id: 'drill', name: 'Drill' })]);
  stepperSpy.mockClear();

  typeQuantity('10');
  await waitFor(() => expect(listWrites()).toHaveLength(1));

  expect(new Set(stepperSpy.mock.calls.map(([props]) => props.itemName))).toEqual(new Set(['End mill']));
  stepperSpy.mockRestore();
});

test('a quantity above the stock stops at the stock and says so', async () => {
  await renderCart();

  typeQuantity('41');

  expect(await screen.findByText('Only 40 in stock')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity of End mill')).toHaveDisplayValue('40');
});

test('a line whose stock has fallen can be ordered after one press', async () => {
  await renderCart([createCartLine({ qty: 9, stock: 4 })]);
  expect(getCheckoutButton()).toBeDisabled();

  await pressButton('Change to 4');

  await waitFor(() => expect(getCheckoutButton()).toBeEnabled());
});

test('a removed line comes back with Undo', async () => {
  await renderCart();
  await pressButton('Remove End mill');
  await screen.findByText('Your cart is empty');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Quantity of End mill')).toHaveDisplayValue('2');
});

test('an undeliverable group says so and cannot be checked out', async () => {
  await renderCart(undefined, { shippingRule: null });

  expect(screen.getByText('Not deliverable to this pin code')).toBeOnTheScreen();
  expect(getCheckoutButton()).toBeDisabled();
});

test('names the GST that cannot be claimed as input tax credit', async () => {
  await renderCart(undefined, { buyerStateCode: '27' });

  expect(screen.getByText(/You cannot claim ₹190.80 of the GST/)).toBeOnTheScreen();
});

test('a quoted line has no quantity control', async () => {
  await renderCart([createCartLine({ id: 'quote-1:0', productId: null, quote: QUOTE, stock: null })]);

  expect(screen.getByText('Quote for RQ-2001')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity of End mill')).toBeNull();
});

test('choosing another address prices the cart for it', async () => {
  const { api } = await renderCart();
  const address = { ...createCart().address, id: 'address-2', label: 'Pune plant', stateCode: '27' };
  api.get('/addresses', { items: [createCart().address, address] });
  api.get('/cart', ({ query }) => createCart(undefined, query.addressId === address.id ? { address } : {}));

  await pressButton(/Deliver to Main works/);
  fireEvent.press(await screen.findByRole('radio', { name: /Pune plant/ }));

  expect(await screen.findByText('IGST 18%')).toBeOnTheScreen();
});

test('offline, an edit is priced, marked as pending, and Checkout is disabled', async () => {
  const { device } = await renderCart();
  await setConnected(device, false);

  typeQuantity('10');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Includes ₹810 GST')).toBeOnTheScreen();
  expect(getCheckoutButton()).toBeDisabled();
});

test('offline cart edits survive a restart and sync once', async () => {
  const { api, device, services, listWrites } = await renderCart();
  await setConnected(device, false);
  typeQuantity('10');
  await screen.findByText('Waiting to sync');
  screen.unmount();
  services.dispose();

  await renderScreen(CartScreen, { api, device });
  act(() => device.setConnected(true));

  await waitFor(() => {
    expect(screen.getByLabelText('Quantity of End mill')).toHaveDisplayValue('10');
    expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen();
  });
  expect(listWrites()).toEqual([[{ productId: 'end-mill', qty: 10 }]]);
});

test('an offline quantity drops to the stock that is left on reconnect', async () => {
  const line = createCartLine();
  const { device } = await renderCart([line]);
  await setConnected(device, false);
  typeQuantity('10');
  line.stock = 4;

  await setConnected(device, true);

  await waitFor(() => expect(screen.getByLabelText('Quantity of End mill')).toHaveDisplayValue('4'));
  expect(await screen.findByText('Only 4 in stock')).toBeOnTheScreen();
});

test('Checkout does not open while an edit has not reached the server', async () => {
  const { api, getCurrentRoute } = await renderCart();
  api.patch('/cart', createErrorResponse(500, 'internal_error'));
  typeQuantity('10');
  await screen.findByText('Waiting to sync');

  await pressButton('Checkout');

  await waitFor(() => expect(getCheckoutButton()).toBeEnabled());
  expect(getCurrentRoute().name).not.toBe('Checkout');
});
