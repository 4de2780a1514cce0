import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { HomeScreen } from './HomeScreen';

const ORDER = {
  id: 'order-1',
  reference: 'DH-10482',
  status: 'partially_shipped',
  totalPaise: 1_298_000,
  nextEta: '2027-01-12',
  createdAt: '2027-01-10T04:11:00Z',
  previewLines: [],
};

function renderHome(ordersResponse = { items: [ORDER], nextCursor: null }) {
  const api = createApiStub();
  api.get('/orders', ordersResponse);
  return renderScreen(HomeScreen, { api, routes: ['Order', 'ProductResults', 'RfqCreate', 'Search', 'PasteList'] });
}

test('shows the total and the arrival date of a recent order', async () => {
  await renderHome();

  expect(await screen.findByText('₹12,980 · Arrives Tue, 12 Jan')).toBeOnTheScreen();
});

test('says so when there are no orders', async () => {
  await renderHome({ items: [], nextCursor: null });

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('loads the orders again on Retry', async () => {
  const { api } = await renderHome(createErrorResponse(400, 'invalid_input'));
  await screen.findByText('Your orders did not load.');
  api.get('/orders', { items: [ORDER], nextCursor: null });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('DH-10482')).toBeOnTheScreen();
});

test.each([
  [/^DH-10482/, { name: 'Order', params: { orderId: 'order-1' } }],
  ['Safety gear', { name: 'ProductResults', params: { categoryId: 'safety' } }],
  ['Request quotes', { name: 'RfqCreate' }],
  ['Paste a list', { name: 'PasteList' }],
  [/^Search by name/, { name: 'Search' }],
])('%s opens %j', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderHome();

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toEqual(expectedRoute);
});
