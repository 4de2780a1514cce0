import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createApiStub, createErrorResponse, failWithNetworkError } from '../../../test/apiStub';
import { createMe } from '../../../test/me';
import { renderApp } from '../../../test/render';
import { createTokens } from '../../../test/session';
import { changeLanguage } from '../../i18n';

function stubAuth({ resendAfterSeconds = 30 } = {}) {
  const api = createApiStub();
  api.post('/auth/otp/request', { expiresInSeconds: 300, resendAfterSeconds });
  api.post('/auth/otp/verify', createTokens({ id: 'user-1', role: null, companyId: null }));
  api.get('/me', createMe(null));
  return api;
}

async function submitPhone(phone = '98765 43210') {
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(text = '482913') {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

test('rejects a number that is not an Indian mobile number', async () => {
  const { api } = await renderApp({ api: stubAuth(), user: null });

  await submitPhone('12345');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/auth/otp/request')).toEqual([]);
});

test('a pasted SMS signs a new user in without pressing Verify', async () => {
  const { api } = await renderApp({ api: stubAuth(), user: null });
  await submitPhone();

  await enterCode('482913 is your Dhuri code. It is valid for 5 minutes.');

  expect(await screen.findByText('How will you use Dhuri?')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/auth/otp/verify')[0].body).toEqual({ phone: '+919876543210', code: '482913' });
});

test('a wrong code says how many tries are left', async () => {
  const api = stubAuth();
  api.post('/auth/otp/verify', createErrorResponse(400, 'otp_incorrect', { remainingTryCount: 1 }));
  await renderApp({ api, user: null });
  await submitPhone();

  await enterCode();

  expect(await screen.findByText('That code is wrong. You have 1 try left.')).toBeOnTheScreen();
});

test('a lockout replaces the code input', async () => {
  const api = stubAuth();
  api.post('/auth/otp/verify', createErrorResponse(429, 'otp_locked', { retryAfterSeconds: 900 }));
  await renderApp({ api, user: null });
  await submitPhone();

  await enterCode();

  expect(await screen.findByText(/This number is locked until/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('a network failure keeps the typed code', async () => {
  const api = stubAuth();
  api.post('/auth/otp/verify', failWithNetworkError);
  await renderApp({ api, user: null });
  await submitPhone();

  await enterCode();

  await screen.findByText(/Dhuri cannot be reached/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

test('shows a countdown in place of the resend button', async () => {
  await renderApp({ api: stubAuth({ resendAfterSeconds: 600 }), user: null });

  await submitPhone();

  expect(await screen.findByText(/Resend code in \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

test('resends the code after the countdown', async () => {
  const { api } = await renderApp({ api: stubAuth({ resendAfterSeconds: 1 }), user: null });
  await submitPhone();

  await userEvent.press(await screen.findByRole('button', { name: 'Resend code' }));

  await screen.findByText('We sent a new code');
  expect(api.getRequests('POST', '/auth/otp/request')).toHaveLength(2);
});

test('opens code entry when a code was sent seconds ago', async () => {
  const api = stubAuth();
  api.post('/auth/otp/request', createErrorResponse(429, 'otp_resend_too_soon', { retryAfterSeconds: 20 }));
  await renderApp({ api, user: null });

  await submitPhone();

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('resumes code entry after a restart', async () => {
  const { api, device } = await renderApp({ api: stubAuth(), user: null });
  await submitPhone();
  await screen.findByLabelText('6-digit code');

  screen.unmount();
  await renderApp({ api, device, user: null });

  expect(await screen.findByText('Sent by SMS to +91 98765 43210')).toBeOnTheScreen();
});

test('does not resume code entry that the user left', async () => {
  const { api, device } = await renderApp({ api: stubAuth(), user: null });
  await submitPhone();
  await userEvent.press(await screen.findByRole('button', { name: 'Change number' }));

  screen.unmount();
  await renderApp({ api, device, user: null });

  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('');
});

test('switches to Hindi', async () => {
  await renderApp({ api: stubAuth(), user: null });

  await userEvent.press(await screen.findByRole('button', { name: 'Language, English' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'हिन्दी' }));

  expect(await screen.findByRole('button', { name: 'कोड भेजें' })).toBeOnTheScreen();
});

test('translates a shown error when the language changes', async () => {
  await renderApp({ api: stubAuth(), user: null });
  await submitPhone('12345');

  await act(() => changeLanguage('hi'));

  expect(await screen.findByText('10 अंकों का भारतीय मोबाइल नंबर डालें।')).toBeOnTheScreen();
});
