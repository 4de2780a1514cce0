import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createApiStub } from '../../../test/apiStub';
import { CLAIM, ORDERED_AT } from '../../../test/fixtures/shipments';
import { renderScreen } from '../../../test/render';
import { BUYER, SELLER } from '../../../test/session';
import { ClaimScreen } from './ClaimScreen';

test.each([
  [BUYER, /^₹1,062 comes back to you/],
  [SELLER, '₹1,062 goes back to the buyer.'],
])("shows the outcome and the refund from the reader's side (%#)", async (user, expectedText) => {
  const api = createApiStub();
  api.get('/claims/{id}', {
    ...CLAIM,
    status: 'resolved',
    outcome: 'Damaged in transit',
    refundPaise: 106_200,
    closedAt: ORDERED_AT,
  });

  await renderScreen(ClaimScreen, { api, user, params: { claimId: CLAIM.id } });

  expect(await screen.findByText('Damaged in transit')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [BUYER, { name: 'Order', params: { orderId: 'order-1' } }],
  [SELLER, { name: 'SellerOrder', params: { subOrderId: 'sub-order-1' } }],
])("opens the reader's own view of the order (%#)", async (user, expectedRoute) => {
  const api = createApiStub();
  api.get('/claims/{id}', CLAIM);
  const { getCurrentRoute } = await renderScreen(ClaimScreen, {
    api,
    user,
    params: { claimId: CLAIM.id },
    routes: ['Order', 'SellerOrder'],
  });

  await pressButton('View the order');

  expect(getCurrentRoute()).toEqual(expectedRoute);
});
