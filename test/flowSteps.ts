import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField } from './actions';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { renderApp } from './render';

export async function openApp(
  server,
  account?,
  { link, device = createFakeDevice() }: { link?: string; device?: FakeDevice } = {},
) {
  device.paymentSheet.open.mockImplementation((paymentUrl) => server.post(paymentUrl, { outcome: 'success' }));
  await renderApp({ apiUrl: server.url, device, user: null, tokens: account });
  if (link) act(() => device.tapNotification(link));
  return device;
}

/** `userEvent.press` holds an `act` scope open for 130 ms, and a real response that arrives as it ends causes a warning. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

/** The tab bar's items have the role `button` on iOS and `tab` on Android. */
export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name }));
}

export async function signIn(server, phone: string) {
  await fillField('Mobile number', phone);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await server.getSmsCode(phone));
}
