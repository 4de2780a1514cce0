import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { createApiStub } from '../../test/apiStub';
import { createProduct, createProductPage } from '../../test/fixtures/products';
import { createMe } from '../../test/me';
import { renderApp } from '../../test/render';
import { BUYER, createTokens } from '../../test/session';
import { changeLanguage } from '../i18n';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: () => ({ remove: () => undefined }),
}));

const ORDER_LINK = 'dhuri://orders/order-1';

function stubBuyer() {
  const api = createApiStub();
  api.get('/me', createMe());
  return api;
}

function expectOrderToOpen(api) {
  return waitFor(() => expect(api.getRequests('GET', '/orders/{id}')[0]?.path).toBe('/orders/order-1'));
}

test('opens the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(ORDER_LINK);

  const { api } = await renderApp({ api: stubBuyer() });

  await expectOrderToOpen(api);
});

test('opens a link from before sign-in once the user has signed in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(ORDER_LINK);
  const api = stubBuyer();
  api.post('/auth/otp/request', { expiresInSeconds: 300, resendAfterSeconds: 30 });
  api.post('/auth/otp/verify', createTokens(BUYER));
  await renderApp({ api, user: null });

  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '9876543210');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482913');

  await expectOrderToOpen(api);
});

test('a tapped notification closes the open sheet and opens its record', async () => {
  const { api, device } = await renderApp({ api: stubBuyer() });
  await userEvent.press(await screen.findByRole('button', { name: /^Deliver to/ }));

  act(() => device.tapNotification(ORDER_LINK));

  await expectOrderToOpen(api);
  expect(screen.queryByText('Where should we deliver?')).toBeNull();
});

test('tells the server when the language changes', async () => {
  const { api } = await renderApp({ api: stubBuyer() });
  await screen.findByText('110001 New Delhi');

  await act(() => changeLanguage('hi'));

  await waitFor(() => expect(api.getRequests('PATCH', '/me')[0]?.body).toEqual({ language: 'hi' }));
});

test('product results keep the tab bar', async () => {
  const api = stubBuyer();
  api.get('/products', createProductPage([createProduct()]));
  await renderApp({ api });

  await userEvent.press(await screen.findByRole('button', { name: 'Cutting tools' }));

  expect(await screen.findByText('Karvex Carbide End Mill 6 mm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Catalogue')).toBeOnTheScreen();
});
