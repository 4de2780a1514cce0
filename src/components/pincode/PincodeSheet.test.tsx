import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { createMe } from '../../../test/me';
import { PUNE, stubPincodes } from '../../../test/pincodes';
import { renderScreen } from '../../../test/render';
import { HomeHeader } from '../../screens/home/HomeHeader';

const POSITION = { status: 'granted', coordinates: { latitude: 18.6, longitude: 73.8 } };

function renderHeader() {
  const api = createApiStub();
  api.get('/me', createMe());
  api.get('/nearest-pincode', PUNE);
  stubPincodes(api);
  return renderScreen(HomeHeader, { api });
}

async function openSheet() {
  const rendered = await renderHeader();
  await userEvent.press(await screen.findByRole('button', { name: 'Deliver to 110001 New Delhi' }));
  return rendered;
}

async function enterPincode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Or enter a pin code'), text);
}

test('rejects a pin code that starts with 0', async () => {
  await openSheet();
  await enterPincode('012345');

  await pressButton('Deliver here');

  expect(await screen.findByText('A pin code has 6 digits and cannot start with 0.')).toBeOnTheScreen();
});

test('keeps the chosen pin code after a restart', async () => {
  await openSheet();
  await enterPincode('411 026');
  await screen.findByText('Pune, Maharashtra');
  await pressButton('Deliver here');
  await screen.findByText('411026 Pune');

  screen.unmount();
  await renderHeader();

  expect(await screen.findByText('411026 Pune')).toBeOnTheScreen();
});

test('accepts a well-formed pin code that the table does not list', async () => {
  await openSheet();
  await enterPincode('999999');
  await screen.findByText(/We do not know this pin code yet/);

  await pressButton('Deliver here');

  expect(await screen.findByRole('button', { name: 'Deliver to 999999' })).toBeOnTheScreen();
});

test('a detected pin code awaits confirmation', async () => {
  const { device } = await openSheet();
  device.location.getCurrentPosition.mockResolvedValue(POSITION);

  await pressButton('Use my location');

  expect(await screen.findByDisplayValue('411026')).toBeOnTheScreen();
  expect(screen.getByText('110001 New Delhi', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a denied permission leaves only manual entry', async () => {
  const { device } = await openSheet();
  device.location.getCurrentPosition.mockResolvedValue({ status: 'denied' });

  await pressButton('Use my location');

  expect(await screen.findByLabelText('Enter a pin code')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
});

test('a permanently denied permission offers the system settings', async () => {
  const { device } = await openSheet();
  device.location.getCurrentPosition.mockResolvedValue({ status: 'blocked' });
  await pressButton('Use my location');

  await pressButton('Settings');

  expect(device.openSettings).toHaveBeenCalled();
});

test('says so when no pin code is near the position', async () => {
  const { api, device } = await openSheet();
  api.get('/nearest-pincode', createErrorResponse(404, 'not_found'));
  device.location.getCurrentPosition.mockResolvedValue(POSITION);

  await pressButton('Use my location');

  expect(await screen.findByText(/We found no pin code near you/)).toBeOnTheScreen();
});
