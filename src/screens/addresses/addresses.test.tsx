import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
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

async function fillNewAddress(pincode) {
  await renderScreen(AddressFormScreen, { api });
  await fillField('Name of this place', 'Unit 2');
  await fillField('Plot, street and area', 'Plot 62');
  await fillField('Pin code', pincode);
}

async function openBorderUnit() {
  await renderScreen(AddressFormScreen, { api, params: { addressId: BORDER_UNIT.id } });
  await screen.findByText(/Pin code 110001 is listed in Delhi/);
}

async function getSavedBody(method, path) {
  await waitFor(() => expect(api.getRequests(method, path)).toHaveLength(1));
  await screen.findByText('Address saved');
  return api.getRequests(method, path)[0].body;
}

test('the pin code fills the city and state of a new address', async () => {
  await fillNewAddress('411026');
  await screen.findByText('Maharashtra');

  await pressButton('Save address');

  expect(await getSavedBody('POST', '/addresses')).toMatchObject({ city: 'Pune', stateCode: '27', contactPhone: null });
});

test('a new address can become the default', async () => {
  await fillNewAddress('411026');
  await screen.findByText('Maharashtra');

  await userEvent.press(screen.getByRole('checkbox', { name: 'Use as the default address' }));
  await pressButton('Save address');

  expect(await getSavedBody('POST', '/addresses')).toMatchObject({ makeDefault: true });
});

test('editing keeps a state that the user chose', async () => {
  await openBorderUnit();

  await pressButton('Save address');

  expect(await getSavedBody('PUT', '/addresses/{id}')).toMatchObject({
    stateCode: '06',
    contactPhone: '+919876543210',
  });
});

test('an unlisted pin code does not inherit the previous state', async () => {
  await openBorderUnit();
  await fillField('Pin code', '999998');
  await screen.findByText(/not in our list/);

  await pressButton('Save address');

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
});

test('an incomplete contact number is refused', async () => {
  await openBorderUnit();
  await fillField('Contact number', '98765');

  await pressButton('Save address');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
});

test('after a deletion, the only remaining address cannot be deleted', async () => {
  api.delete('/addresses/{id}', () => api.get('/addresses', { items: [MAIN_WORKS] }));
  await renderScreen(AddressesScreen, { api });

  await pressButton('Delete Border unit');
  await pressButton('Delete address');

  await screen.findByText('Address deleted');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Delete/ }).length).toBe(0));
});
