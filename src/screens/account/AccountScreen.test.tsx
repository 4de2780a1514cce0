import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { CREDIT } from '../../../test/credit';
import { createMe } from '../../../test/me';
import { renderScreen } from '../../../test/render';
import { SELLER } from '../../../test/session';
import { AccountScreen } from './AccountScreen';
import { CompanyScreen } from './CompanyScreen';
import { LegalScreen } from './LegalScreen';
import { ProfileScreen } from './ProfileScreen';

let api;

beforeEach(() => {
  api = createApiStub();
  api.get('/me', createMe());
  api.get('/credit', CREDIT);
});

test('the credit card sums the dues of the next due date', async () => {
  await renderScreen(AccountScreen, { api });

  expect(await screen.findByText('₹1,42,600')).toBeOnTheScreen();
  expect(screen.getByText('₹18,200 due 22 Jan 2099')).toBeOnTheScreen();
});

test('an overdue amount replaces the next due date', async () => {
  api.get('/credit', { ...CREDIT, account: { ...CREDIT.account, overduePaise: 500_000 } });
  await renderScreen(AccountScreen, { api });

  expect(await screen.findByText('₹5,000 overdue')).toBeOnTheScreen();
});

test('a buyer without credit gets a row instead of the card', async () => {
  api.get('/credit', { account: null, dues: [] });
  await renderScreen(AccountScreen, { api });

  expect(await screen.findByText('Not set up')).toBeOnTheScreen();
});

test("a seller's account has no buyer rows and makes no buyer request", async () => {
  await renderScreen(AccountScreen, { api, user: SELLER });

  await screen.findByText('Narela Precision Works');

  expect(screen.queryByText('Addresses')).toBeNull();
  expect(api.requests.map(({ path }) => path)).not.toEqual(
    expect.arrayContaining([expect.stringMatching(/credit|addresses|cart/)]),
  );
});

test('sign-out stays available when the company fails to load', async () => {
  api.get('/me', createErrorResponse(403, 'forbidden'));
  await renderScreen(AccountScreen, { api });
  await screen.findByRole('button', { name: 'Retry' });

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
});

test('company details copy the GSTIN', async () => {
  const { device } = await renderScreen(CompanyScreen, { api });

  await userEvent.press(await screen.findByRole('button', { name: 'Copy GSTIN' }));

  expect(device.clipboard.copyText).toHaveBeenCalledWith('07ZZZCZ9999Z1ZL');
});

test('the profile saves a changed name', async () => {
  api.patch('/me', createMe());
  await renderScreen(ProfileScreen, { api });

  await userEvent.type(await screen.findByLabelText('Your name'), ' Rao');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Name saved');
  expect(api.getRequests('PATCH', '/me')[0].body).toEqual({ name: 'Test User Rao' });
});

test('the privacy policy shows the configured grievance contact before sign-in', async () => {
  api.get('/grievance-contact', { name: 'Grievance Officer', email: 'grievance@example.com' });
  await renderScreen(LegalScreen, { api, user: null, params: { document: 'privacy' } });

  expect(await screen.findByText('grievance@example.com')).toBeOnTheScreen();
});
