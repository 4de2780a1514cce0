import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import { BUYER } from '../../test/session';
import { Button } from '../components/Button';
import { useSignOut } from './useSignOut';

function SignOutScreen() {
  return <Button label="Leave" onPress={useSignOut()} />;
}

async function renderWithUnsentFile() {
  const { device, services } = await renderScreen(SignOutScreen, { isOffline: true });
  const { getState } = services.session.store;
  await act(() =>
    getState().data.uploadQueue.addUpload('invoice', device.createFile('invoice.pdf', 'application/pdf')),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Leave' }));
  return getState;
}

test('warns of an unsent file, and cancelling keeps the session', async () => {
  const getState = await renderWithUnsentFile();
  expect(screen.getByText('1 file has not been sent')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(getState().user).toEqual(BUYER);
});

test('signs out after the warning is accepted', async () => {
  const getState = await renderWithUnsentFile();

  await userEvent.press(screen.getByRole('button', { name: 'Sign out anyway' }));

  await waitFor(() => expect(getState().user).toBeNull());
});
