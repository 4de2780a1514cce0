import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { renderScreen } from '../../../test/render';
import { BUYER } from '../../../test/session';
import { TeamScreen } from './TeamScreen';

const MANAGER = { id: BUYER.id, name: 'Anil Rao', phone: '+919876543210', isTeamManager: true };
const COLLEAGUE = { id: 'user-2', name: 'Meera Joshi', phone: '+919812345678', isTeamManager: false };
const INVITATION = { id: 'invitation-1', phone: '+919900011122', expiresAt: '2099-01-24T06:00:00Z' };
let api;

beforeEach(() => {
  api = createApiStub();
  api.get('/team', { members: [MANAGER, COLLEAGUE], invitations: [] });
});

async function invitePhone(phone) {
  await userEvent.press(await screen.findByRole('button', { name: 'Invite a colleague' }));
  await userEvent.type(await screen.findByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
}

test('a sent invitation appears in the list', async () => {
  api.post('/team/invitations', () => {
    api.get('/team', { members: [MANAGER], invitations: [INVITATION] });
    return { id: INVITATION.id };
  });
  await renderScreen(TeamScreen, { api });

  await invitePhone('99000 11122');

  expect(await screen.findByText('+91 99000 11122')).toBeOnTheScreen();
});

test('an incomplete number is not sent', async () => {
  await renderScreen(TeamScreen, { api });

  await invitePhone('99000');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/team/invitations')).toEqual([]);
});

test('a refused invitation gives the reason and keeps the number', async () => {
  api.post('/team/invitations', createErrorResponse(409, 'already_member'));
  await renderScreen(TeamScreen, { api });

  await invitePhone('9812345678');

  expect(await screen.findByText('This number is already in your team.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('9812345678');
});

test('a member is removed after confirmation', async () => {
  api.delete('/team/members/{id}', () => api.get('/team', { members: [MANAGER], invitations: [] }));
  await renderScreen(TeamScreen, { api });

  await userEvent.press(await screen.findByRole('button', { name: 'Remove Meera Joshi' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Remove from team' }));

  expect(await screen.findByText('Meera Joshi was removed')).toBeOnTheScreen();
  expect(api.getRequests('DELETE', '/team/members/{id}')).toMatchObject([{ params: { id: COLLEAGUE.id } }]);
});

test('a colleague can neither invite nor remove', async () => {
  await renderScreen(TeamScreen, { api, user: { ...BUYER, id: COLLEAGUE.id } });

  await screen.findByText('Meera Joshi (you)');

  expect(screen.queryByRole('button', { name: /Invite|Remove/ })).toBeNull();
});
