import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createApiStub } from '../../../test/apiStub';
import { stubPincodes } from '../../../test/pincodes';
import { renderScreen } from '../../../test/render';
import { AddressesScreen } from './AddressesScreen';
import { AddressFormScreen } from './AddressFormScreen';

const MAIN_WORKS = {
  id: 'address-1',
  label: 'Main works',
  line1: '12, Barakhamba Road',
  city: 'New Delhi',
  pincode: '110001',
  stateCode: '07',
  lat: null,
  lng: null,
  contactName: 'Stores',
  contactPhone: '+919876543210',
};
/** Its state differs from that of its pin code. */
const BORDER_UNIT = { ...MAIN_WORKS, id: 'address-2', label: 'Border unit', stateCode: '06' };
let api;

beforeEach(() => {
  api = createApiStub();
  stubPincodes(api);
  api.get('/addresses', { items: [MAIN_WORKS, BORDER_UNIT] });
  api.post('/addresses', MAIN_WORKS);
  api.put('/addresses/{id}', BORDER_UNIT);
});

async function replaceText(label, text) {
  await userEvent.clear(await screen.findByLabelText(label));
  await userEvent.type(screen.getByLabelText(label), text);
}

async function fillNewAddress(pincode) {
  await renderScreen(AddressFormScreen, { api });
  await replaceText('Name of this place', 'Unit 2');
  await replaceText('Plot, street and area', 'Plot 62');
  await replaceText('Pin code', pincode);
}

async function openBorderUnit() {
  await renderScreen(AddressFormScreen, { api, params: { addressId: BORDER_UNIT.id } });
  await screen.findByText(/Pin code 110001 is listed in Delhi/);
}

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save address' }));

async function getSavedBody(method, path) {
  await waitFor(() => expect(api.getRequests(method, path)).toHaveLength(1));
  await screen.findByText('Address saved');
  return api.getRequests(method, path)[0].body;
}

test('the pin code fills the city and state of a new address', async () => {
  await fillNewAddress('411026');
  await screen.findByText('Maharashtra');

  await pressSave();

  expect(await getSavedBody('POST', '/addresses')).toMatchObject({ city: 'Pune', stateCode: '27', contactPhone: null });
});

test('a new address can become the default', async () => {
  await fillNewAddress('411026');
  await screen.findByText('Maharashtra');

  await userEvent.press(screen.getByRole('checkbox', { name: 'Use as the default address' }));
  await pressSave();

  expect(await getSavedBody('POST', '/addresses')).toMatchObject({ makeDefault: true });
});

test('editing keeps a state that the user chose', async () => {
  await openBorderUnit();

  await pressSave();

  expect(await getSavedBody('PUT', '/addresses/{id}')).toMatchObject({
    stateCode: '06',
    contactPhone: '+919876543210',
  });
});

test('an unlisted pin code does not inherit the previous state', async () => {
  await openBorderUnit();
  await replaceText('Pin code', '999998');
  await screen.findByText(/not in our list/);

  await pressSave();

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
});

test('an incomplete contact number is refused', async () => {
  await openBorderUnit();
  await replaceText('Contact number', '98765');

  await pressSave();

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
});

test('after a deletion, the only remaining address cannot be deleted', async () => {
  api.delete('/addresses/{id}', () => api.get('/addresses', { items: [MAIN_WORKS] }));
  await renderScreen(AddressesScreen, { api });

  await userEvent.press(await screen.findByRole('button', { name: 'Delete Border unit' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete address' }));

  await screen.findByText('Address deleted');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Delete/ })).toHaveLength(0));
});
