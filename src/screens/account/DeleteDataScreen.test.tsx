import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { SELLER } from '../../../test/session';
import { DeleteDataScreen } from './DeleteDataScreen';

const MEMBER = { id: 'user-1', name: 'Anil Rao', phone: '+919876543210', isTeamManager: true };
let api;

beforeEach(() => {
  api = createApiStub();
  api.get('/team', { members: [MEMBER], invitations: [] });
  api.post('/me/deletion-request');
});

async function answerConfirmation(name) {
  await userEvent.press(await screen.findByRole('button', { name: 'Delete my data' }));
  await userEvent.press(await screen.findByRole('button', { name }));
}

const getSessionUser = (services) => services.session.store.getState().user;

test('a confirmed deletion signs the user out', async () => {
  const { services } = await renderScreen(DeleteDataScreen, { api });

  await answerConfirmation('Delete for good');

  await screen.findByText('Your data is being deleted');
  expect(getSessionUser(services)).toBeNull();
});

test('cancelling the confirmation sends no request', async () => {
  await renderScreen(DeleteDataScreen, { api });

  await answerConfirmation('Cancel');

  expect(api.getRequests('POST', '/me/deletion-request')).toEqual([]);
});

test('a failed request says so and keeps the session', async () => {
  api.post('/me/deletion-request', createErrorResponse(500, 'internal_error'));
  const { services } = await renderScreen(DeleteDataScreen, { api });

  await answerConfirmation('Delete for good');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(getSessionUser(services)).not.toBeNull();
});

test('a 401 does not claim that the data was deleted', async () => {
  api.post('/me/deletion-request', createErrorResponse(401, 'unauthenticated'));
  await renderScreen(DeleteDataScreen, { api });

  await answerConfirmation('Delete for good');

  expect(await screen.findByText(/before we could confirm the deletion/)).toBeOnTheScreen();
});

test("a seller's last member is told that unshipped orders are cancelled", async () => {
  await renderScreen(DeleteDataScreen, { api, user: SELLER });

  expect(await screen.findByText(/not shipped are cancelled/)).toBeOnTheScreen();
});

test('a member with colleagues is told that the company stays', async () => {
  api.get('/team', { members: [MEMBER, { ...MEMBER, id: 'user-2', isTeamManager: false }], invitations: [] });
  await renderScreen(DeleteDataScreen, { api });

  expect(await screen.findByText('It stays with your colleagues')).toBeOnTheScreen();
});

test('deletion is disabled offline', async () => {
  await renderScreen(DeleteDataScreen, { api, isOffline: true });

  expect(await screen.findByRole('button', { name: 'Delete my data' })).toBeDisabled();
});
