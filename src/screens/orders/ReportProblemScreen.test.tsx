import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { CLAIM, createPaidOrder, createSubOrder, ORDERED_AT } from '../../../test/fixtures/shipments';
import { renderScreen } from '../../../test/render';
import { ReportProblemScreen } from './ReportProblemScreen';

const DESCRIPTION = 'Two flutes are chipped';

function renderReport(subOrder = createSubOrder('delivered'), options = {}) {
  const api = createApiStub();
  api.get('/orders/{id}', createPaidOrder([subOrder]));
  api.post('/sub-orders/{id}/claims', CLAIM);
  const params = { orderId: 'order-1', subOrderId: 'sub-order-1' };
  return renderScreen(ReportProblemScreen, { api, params, routes: ['Claim', 'TicketCreate'], ...options });
}

async function fillForm() {
  await userEvent.press(await screen.findByRole('radio', { name: /Damaged goods/ }));
  await fillField('Describe the problem', DESCRIPTION);
}

test('sends the reason, the description and the photos, and opens the claim', async () => {
  const { api, device, getCurrentRoute } = await renderReport();
  device.pickers.pickPhotos.mockResolvedValue([device.createFile('chip.jpg', 'image/jpeg')]);
  await fillForm();
  await pressButton('Add photos');
  await pressButton('Choose from photos');
  await screen.findByText(/^Uploaded/);

  await pressButton('Send report');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Claim', params: { claimId: 'claim-1' } }));
  expect(api.getRequests('POST', '/sub-orders/{id}/claims')).toMatchObject([
    { body: { reason: 'damaged', description: DESCRIPTION, photoIds: [expect.any(String)] } },
  ]);
});

test('asks for a reason and a description', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
});

test('keeps the text when the server refuses the claim', async () => {
  const { api } = await renderReport();
  api.post('/sub-orders/{id}/claims', createErrorResponse(409, 'claim_period_over'));
  await fillForm();

  await pressButton('Send report');

  expect(await screen.findByText(/More than 7 days have passed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
});

test('restores the draft after a restart', async () => {
  const { device } = await renderReport();
  await fillForm();
  screen.unmount();

  await renderReport(createSubOrder('delivered'), { device });

  expect(await screen.findByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
});

test('allows only "Not received" for a shipment that is overdue', async () => {
  await renderReport(createSubOrder('shipped', { eta: '2026-03-06' }));

  expect(await screen.findByRole('radio', { name: /Not received/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Damaged goods/ })).toBeDisabled();
});

test.each([
  ['This shipment has not arrived yet', createSubOrder('shipped')],
  ['The 7 days to report have passed', createSubOrder('delivered', { deliveredAt: ORDERED_AT })],
  ['We are already looking into this', createSubOrder('delivered', { claims: [CLAIM] })],
])('says "%s" and offers Support', async (expectedTitle, subOrder) => {
  const { getCurrentRoute } = await renderReport(subOrder);
  await screen.findByText(expectedTitle);

  await pressButton('Contact support');

  expect(getCurrentRoute()).toEqual({ name: 'TicketCreate', params: { topic: 'order_issue', orderId: 'order-1' } });
});
