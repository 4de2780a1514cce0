import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../../test/apiStub';
import { createMe } from '../../../../test/me';
import { renderScreen } from '../../../../test/render';
import { createItems, getDateAfterDays, REAMERS } from '../../../../test/fixtures/rfqs';
import { RfqCreateScreen } from './RfqCreateScreen';

const PREFILL = { title: 'Reamers', categoryId: 'cutting-tools', items: [REAMERS] };

function renderForm(prefill?, options = {}) {
  const api = createApiStub();
  api.post('/rfqs', { id: 'rfq-1', reference: 'RQ-2041' });
  api.get('/pincodes/{pincode}', ({ params }) =>
    params.pincode === '999998'
      ? createErrorResponse(404, 'not_found')
      : { pincode: params.pincode, district: 'New Delhi', stateCode: '07', lat: 28.6, lng: 77.2 },
  );
  return renderScreen(RfqCreateScreen, { api, params: { prefill }, routes: ['Rfq'], ...options });
}

async function fillDelivery(pincode = '110001') {
  await pressButton(/^Needed by/);
  fireEvent.changeText(screen.getByTestId('date-picker'), getDateAfterDays(15));
  await fillField('Delivery pin code', pincode);
}

async function reopenWithDraft(prefill?) {
  const { device } = await renderForm();
  await fillField('Title', 'Taps for flanges');
  await fillField('Description', 'Spiral tap M12');
  screen.unmount();
  return renderForm(prefill, { device });
}

test('sends the request and opens it', async () => {
  const { api, getCurrentRoute } = await renderForm(PREFILL);
  await fillField('Quantity', '1,200');
  await fillDelivery();

  await pressButton('Send request');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Rfq', params: { rfqId: 'rfq-1' } }));
  expect(api.getRequests('POST', '/rfqs')[0].body).toEqual({
    ...PREFILL,
    items: [{ ...REAMERS, qty: 1200 }],
    attachmentIds: [],
    neededBy: getDateAfterDays(15),
    pincode: '110001',
  });
});

test('a sent request leaves no draft', async () => {
  const { device } = await renderForm(PREFILL);
  await fillDelivery();
  await pressButton('Send request');
  await screen.findByText('Request sent');
  screen.unmount();

  await renderForm(undefined, { device });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('the draft survives a restart', async () => {
  await reopenWithDraft();

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Spiral tap M12');
});

test('a prefill leaves an existing draft unchanged and asks', async () => {
  await reopenWithDraft(PREFILL);

  expect(await screen.findByText('You have an unsent request')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Taps for flanges');
});

test('a prefill can be added to the draft', async () => {
  await reopenWithDraft(PREFILL);

  await pressButton('Add to this request');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Spiral tap M12');
  expect(screen.getByRole('button', { name: /HSS reamer 12 mm/ })).toBeOnTheScreen();
});

test('a prefill replaces the draft after a confirmation', async () => {
  await reopenWithDraft(PREFILL);

  await pressButton('Start a new request');
  await pressButton('Discard');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('HSS reamer 12 mm');
});

test('an unedited prefill does not become a draft', async () => {
  const { device } = await renderForm(PREFILL);
  screen.unmount();

  await renderForm({ ...PREFILL, title: 'Drills' }, { device });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Drills');
});

test('adding an item collapses the previous one to its summary', async () => {
  await renderForm(PREFILL);

  await pressButton('Add another item');

  expect(screen.getByText('50 pieces · Straight shank')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});

test('removes an item after a confirmation', async () => {
  await renderForm({ ...PREFILL, items: createItems(2) });

  await pressButton(/Drill 1 mm/);
  await pressButton('Remove item');
  await pressButton('Remove');

  expect(screen.queryByText('Drill 1 mm')).toBeNull();
  expect(screen.getByText('Drill 2 mm')).toBeOnTheScreen();
});

test('a list of 200 items mounts only its first lines', async () => {
  await renderForm({ ...PREFILL, items: createItems(200) });

  expect(await screen.findByText('Drill 1 mm')).toBeOnTheScreen();
  expect(screen.queryByText('Drill 100 mm')).toBeNull();
});

test('a list of 200 items takes no more items', async () => {
  await renderForm({ ...PREFILL, items: createItems(200) });

  expect(await screen.findByText('A request holds at most 200 items')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add another item' })).toBeNull();
});

test('typing in one line does not render the others', async () => {
  await renderForm({ ...PREFILL, items: createItems(200) });
  await pressButton(/Drill 1 mm/);
  const propsBeforeTyping = screen.getByText('Drill 2 mm').props;

  await fillField('Quantity', '75');

  expect(screen.getByText('Drill 2 mm').props).toBe(propsBeforeTyping);
});

test('submitting expands the first invalid item', async () => {
  await renderForm({ ...PREFILL, items: [...createItems(6), { ...REAMERS, qty: 0 }] });

  await pressButton('Send request');

  expect(await screen.findByText(/^Enter a whole number from 1/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('HSS reamer 12 mm');
});

test('an unlisted pin code requires a state', async () => {
  const { api } = await renderForm(PREFILL);
  await fillDelivery('999998');
  await screen.findByRole('button', { name: /^State/ });

  await pressButton('Send request');

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/rfqs')).toEqual([]);
});

test('sending is disabled offline', async () => {
  await renderForm(PREFILL, { isOffline: true });

  expect(await screen.findByRole('button', { name: 'Send request' })).toBeDisabled();
  expect(screen.getByText(/Your draft is saved/)).toBeOnTheScreen();
});

test('fills in the pin code when the profile loads after the form has opened', async () => {
  const api = createApiStub();
  const me = createMe();
  let resolveProfile;
  const profile = new Promise((resolve) => (resolveProfile = resolve));
  api.get('/me', () => profile);
  api.get('/pincodes/{pincode}', () => createErrorResponse(404, 'not_found'));
  await renderScreen(RfqCreateScreen, { api });
  expect(await screen.findByLabelText('Delivery pin code')).toHaveDisplayValue('');

  resolveProfile(me);

  expect(await screen.findByDisplayValue(me.company.billingAddress.pincode)).toBeOnTheScreen();
});
