import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { COMPANY, createMe } from '../../../test/me';
import { stubPincodes } from '../../../test/pincodes';
import { renderApp, renderScreen } from '../../../test/render';
import { BUYER, createTokens } from '../../../test/session';
import { CompanySetupScreen } from './CompanySetupScreen';

const NEW_USER = { ...BUYER, role: null, companyId: null };
const INVITATION = { id: 'invitation-1', legalName: COMPANY.legalName, gstin: COMPANY.gstin, kind: 'buyer' } as const;
const HOME_SEARCH = 'Search by name, size or part number';

function stubOnboarding(invitations = []) {
  const api = createApiStub();
  api.get('/me', createMe(null, invitations));
  stubPincodes(api);
  return api;
}

function renderSetup(api = stubOnboarding()) {
  return renderScreen(CompanySetupScreen, { api, user: NEW_USER, params: { role: 'buyer' } });
}

async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

function fillCompany() {
  return fillFields({
    'Your name': 'Test User',
    'Legal name': COMPANY.legalName,
    GSTIN: COMPANY.gstin,
    'Billing address': '12, Barakhamba Road',
    City: 'New Delhi',
    'Pin code': '110001',
  });
}

describe('company setup', () => {
  test('rejects a GSTIN with a wrong check character', async () => {
    await renderSetup();
    await fillFields({ GSTIN: '07ZZZCZ9999Z1ZA' });

    await pressButton('Start buying');

    expect(await screen.findByText(/This GSTIN has a typing mistake/)).toBeOnTheScreen();
  });

  test('names the state of a valid GSTIN', async () => {
    await renderSetup();

    await fillFields({ GSTIN: 'gstin: 07zzzcz9999z1zl' });

    expect(await screen.findByText('Registered in Delhi (07)')).toBeOnTheScreen();
  });

  test('fills the city from the pin code', async () => {
    await renderSetup();

    await fillFields({ 'Pin code': '411026' });

    await waitFor(() => expect(screen.getByLabelText('City')).toHaveDisplayValue('Pune'));
  });

  test('points out a pin code in another state, and keeps the typed city', async () => {
    await renderSetup();

    await fillFields({ GSTIN: COMPANY.gstin, City: 'Bhosari', 'Pin code': '411026' });

    expect(
      await screen.findByText(/This pin code is in Maharashtra, but the GSTIN is registered in Delhi/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Bhosari');
  });

  test('shows a failed save and keeps the values', async () => {
    const api = stubOnboarding();
    api.post('/companies', createErrorResponse(500, 'internal_error'));
    await renderSetup(api);
    await fillCompany();

    await pressButton('Start buying');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('GSTIN')).toHaveDisplayValue(COMPANY.gstin);
  });

  test('restores the typed values after a restart', async () => {
    await renderSetup();
    await fillFields({ 'Legal name': 'Narela' });
    await screen.findByDisplayValue('Narela');

    screen.unmount();
    await renderSetup();

    expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue('Narela');
  });

  test('takes a new seller to Verification pending', async () => {
    const api = stubOnboarding();
    api.post('/companies', ({ body }) => {
      api.get('/me', createMe({ kind: body.kind, verification: 'pending' }));
      return createTokens({ ...BUYER, role: body.kind });
    });
    await renderApp({ api, user: NEW_USER });
    await userEvent.press(await screen.findByRole('radio', { name: /^Seller/ }));
    await pressButton('Continue');
    await fillCompany();

    await pressButton('Send for verification');

    expect(await screen.findByText('Verification pending')).toBeOnTheScreen();
  });

  test('opens Home when an earlier request created the company and its response was lost', async () => {
    const api = stubOnboarding();
    api.post('/companies', createErrorResponse(409, 'company_exists'));
    api.post('/auth/refresh', createTokens(BUYER));
    await renderApp({ api, user: NEW_USER });
    await pressButton('Continue');
    await fillCompany();

    await pressButton('Start buying');

    expect(await screen.findByText(HOME_SEARCH)).toBeOnTheScreen();
  });
});

describe('an invited colleague', () => {
  test('joins the company', async () => {
    const api = stubOnboarding([INVITATION]);
    api.post('/invitations/{id}/accept', createTokens(BUYER));
    await renderApp({ api, user: NEW_USER });
    await fillFields({ 'Your name': 'Test User' });

    await pressButton('Join company');

    expect(await screen.findByText(HOME_SEARCH)).toBeOnTheScreen();
  });

  test('chooses a role after declining', async () => {
    const api = stubOnboarding([INVITATION]);
    api.post('/invitations/{id}/decline', () => api.get('/me', createMe(null)));
    await renderApp({ api, user: NEW_USER });

    await pressButton('Decline');
    await screen.findByText('Decline this invitation?');
    await userEvent.press(screen.getAllByRole('button', { name: 'Decline' }).at(-1));

    expect(await screen.findByText('How will you use Dhuri?')).toBeOnTheScreen();
  });
});
