import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressButton } from '../../../test/actions';
import { createApiStub } from '../../../test/apiStub';
import { ORDERED_AT } from '../../../test/fixtures/shipments';
import { createMe } from '../../../test/me';
import { renderScreen } from '../../../test/render';
import { SELLER } from '../../../test/session';
import { InboxScreen } from './InboxScreen';

const ACCEPTED_ORDER = {
  id: 'sub-order-1',
  reference: 'DH-10482',
  status: 'accepted',
  orderedAt: ORDERED_AT,
  eta: '2026-03-06',
  totalPaise: 531_000,
  buyerName: 'Narela Precision Works',
  city: 'New Delhi',
  pincode: '110001',
  lineCount: 2,
  firstLine: { name: 'Carbide End Mill 6 mm', qty: 10, unit: 'piece', thumbnailUrl: null },
  hasInvoice: false,
  hasOpenClaim: false,
};

function renderInbox() {
  const api = createApiStub();
  api.get('/me', createMe({ kind: 'seller' }));
  api.get('/seller/rfqs', { items: [], nextCursor: null, totalCount: 0 });
  api.get('/seller-order-counts', { toAccept: 0, toShip: 1, invoiceDue: 1, needingAction: 1 });
  api.get('/seller-orders', ({ query }) => ({
    items: query.filter === 'to_accept' ? [] : [ACCEPTED_ORDER],
    nextCursor: null,
  }));
  return renderScreen(InboxScreen, { api, user: SELLER, routes: ['SellerOrder'] });
}

test('a count opens the orders that it counts', async () => {
  await renderInbox();

  await pressButton('1 To ship');

  expect(await screen.findByText('10 × Carbide End Mill 6 mm')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'To ship' })).toBeChecked();
});

test('an empty filter leads back to all orders', async () => {
  await renderInbox();
  await pressButton('0 To accept');

  await pressButton('Show all orders');

  expect(await screen.findByRole('button', { name: /DH-10482/ })).toBeOnTheScreen();
});

test('a row opens its order', async () => {
  const { getCurrentRoute } = await renderInbox();
  await userEvent.press(await screen.findByRole('tab', { name: 'Orders 1' }));

  await pressButton(/DH-10482/);

  expect(getCurrentRoute()).toEqual({ name: 'SellerOrder', params: { subOrderId: 'sub-order-1' } });
});

test('pulling a list refreshes the counts above it', async () => {
  const { api } = await renderInbox();
  await screen.findByRole('button', { name: '0 To accept' });
  api.get('/seller-order-counts', { toAccept: 2, toShip: 1, invoiceDue: 1, needingAction: 3 });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByRole('button', { name: '2 To accept' })).toBeOnTheScreen();
});

test('an empty list of quotes leads to the open RFQs', async () => {
  const { api } = await renderInbox();
  api.get('/seller/quotes', { items: [], nextCursor: null });
  await userEvent.press(await screen.findByRole('tab', { name: 'Quotes sent' }));

  await pressButton('Show open RFQs');

  expect(screen.getByRole('tab', { name: 'Open RFQs' })).toBeSelected();
});
