import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import {
  CLAIM,
  createPaidOrder,
  createSubOrder,
  INVOICE,
  ORDER_LINE,
  ORDERED_AT,
} from '../../../test/fixtures/shipments';
import { COMPANY } from '../../../test/me';
import { getLatestSocket } from '../../../test/mocks/socketIoClient';
import { renderScreen } from '../../../test/render';
import { OrderScreen } from './OrderScreen';

const REFUND = { id: 'refund-1', amountPaise: 531_000, reason: 'rejected', createdAt: ORDERED_AT, paidAt: null };

function renderOrder(subOrder, orderOverrides?) {
  const api = createApiStub();
  api.get('/orders/{id}', createPaidOrder([subOrder], orderOverrides));
  return renderScreen(OrderScreen, {
    api,
    params: { orderId: 'order-1' },
    routes: ['BuyAgain', 'Claim', 'ShipmentLines', 'TicketCreate'],
  });
}

test('shows the steps that have happened and those still to come', async () => {
  await renderOrder(createSubOrder('shipped'));

  const steps = await screen.findAllByRole('listitem');

  expect(steps.map((step) => step.props['aria-label'].replace(/, 4\sMar.*/, ''))).toEqual([
    'Order placed',
    'Accepted by seller',
    'Shipped',
    'In transit, not yet',
    'Delivered, not yet',
  ]);
});

test('updates the timeline when the socket reports a new status', async () => {
  const { api } = await renderOrder(createSubOrder('accepted'));
  await screen.findByLabelText('Shipped, not yet');
  api.get('/orders/{id}', createPaidOrder([createSubOrder('shipped')]));

  act(() => void getLatestSocket().emit('suborder.status'));

  expect(await screen.findByLabelText(/^Shipped, 4 Mar/)).toBeOnTheScreen();
});

test('says that a shipment is late once its ETA has passed', async () => {
  await renderOrder(createSubOrder('shipped', { eta: '2026-03-06' }));

  expect(await screen.findByText('Running late, was due Fri, 6 Mar')).toBeOnTheScreen();
});

test('copies the AWB number', async () => {
  const { device } = await renderOrder(createSubOrder('shipped'));

  await pressButton(/Copy the number/);

  expect(device.clipboard.copyText).toHaveBeenCalledWith('741022895531');
});

test('shares the invoice PDF', async () => {
  const { api, device } = await renderOrder(createSubOrder('delivered', { invoice: INVOICE }));
  api.get('/sub-orders/{id}/invoice', () => new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } }));

  await pressButton('GST invoice');

  await waitFor(() =>
    expect(device.files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Invoice-YT_2041.pdf' })),
  );
});

test('cancels a placed shipment after a confirmation', async () => {
  const { api } = await renderOrder(createSubOrder('placed'));
  api.post('/sub-orders/{id}/cancel', () => api.get('/orders/{id}', createPaidOrder([createSubOrder('cancelled')])));

  await pressButton('Cancel shipment');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('This shipment was cancelled')).toBeOnTheScreen();
});

test('explains a cancellation that came after the seller accepted', async () => {
  const { api } = await renderOrder(createSubOrder('placed'));
  api.post('/sub-orders/{id}/cancel', createErrorResponse(409, 'invalid_transition'));

  await pressButton('Cancel shipment');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText(/The seller has already acted/)).toBeOnTheScreen();
});

test('offers no cancellation once the seller has accepted', async () => {
  await renderOrder(createSubOrder('accepted'));

  await screen.findByRole('button', { name: 'Report problem' });

  expect(screen.queryByRole('button', { name: 'Cancel shipment' })).toBeNull();
});

test.each([
  [{ refunds: [{ ...REFUND, status: 'pending' }] }, 'Your refund of ₹5,310 is on its way.'],
  [{ refunds: [{ ...REFUND, status: 'paid', paidAt: ORDERED_AT }] }, /^₹5,310 refunded on 4 Mar/],
  [{ creditReleasedPaise: 531_000 }, '₹5,310 is back in your credit limit.'],
])('shows how the money of a rejected shipment comes back (%#)', async (overrides, expectedText) => {
  await renderOrder(createSubOrder('rejected', overrides));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers Retry, and no tracking, while the payment is pending', async () => {
  const paymentDeadline = new Date(Date.now() + 600_000).toISOString();
  await renderOrder(createSubOrder('placed', { events: [] }), {
    status: 'payment_pending',
    confirmedAt: null,
    lastPaymentStatus: 'cancelled',
    paymentDeadline,
  });

  expect(await screen.findByRole('button', { name: 'Retry payment' })).toBeOnTheScreen();
  expect(screen.queryByText(/Arrives by/)).toBeNull();
});

test('shows only the first 5 lines of a long shipment', async () => {
  await renderOrder(createSubOrder('placed', { lines: Array(200).fill(ORDER_LINE) }));

  expect(await screen.findAllByText(ORDER_LINE.name)).toHaveLength(5);
});

test('opens the full list of a long shipment', async () => {
  const { getCurrentRoute } = await renderOrder(createSubOrder('placed', { lines: Array(200).fill(ORDER_LINE) }));

  await pressButton('See all 200 items');

  expect(getCurrentRoute()).toEqual({
    name: 'ShipmentLines',
    params: { orderId: 'order-1', subOrderId: 'sub-order-1' },
  });
});

test('omits the GSTIN of a seller whose details were erased', async () => {
  await renderOrder(createSubOrder('placed', { seller: { ...COMPANY, legalName: 'Deleted company', gstin: '' } }));

  expect(await screen.findByText('Sold by Deleted company')).toBeOnTheScreen();
});

test('names a deleted colleague as "Deleted user"', async () => {
  await renderOrder(createSubOrder('placed'), { placedByName: null, isPlacedByDeleted: true });

  expect(await screen.findByText('Placed by Deleted user')).toBeOnTheScreen();
});

test.each([
  ['Buy again', { name: 'BuyAgain', params: { orderId: 'order-1' } }],
  [/Damaged goods/, { name: 'Claim', params: { claimId: 'claim-1' } }],
  ['Get help with this order', { name: 'TicketCreate', params: { topic: 'order_issue', orderId: 'order-1' } }],
])('%s opens its screen', async (name, expectedRoute) => {
  const { getCurrentRoute } = await renderOrder(createSubOrder('delivered', { claims: [CLAIM] }));

  await pressButton(name);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});
