import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createApiStub } from '../../../test/apiStub';
import { createMe } from '../../../test/me';
import { renderApp } from '../../../test/render';
import { SELLER } from '../../../test/session';

const PENDING = createMe({ kind: 'seller', verification: 'pending' });
const REJECTED = createMe({ kind: 'seller', verification: 'rejected', rejectionReason: 'The legal name differs.' });

function renderSeller(me) {
  const api = createApiStub();
  api.get('/me', me);
  return renderApp({ api, user: SELLER });
}

test('Check status opens the seller tabs once the company is verified', async () => {
  const { api } = await renderSeller(PENDING);
  await screen.findByText('Verification pending');
  api.get('/me', createMe({ kind: 'seller' }));

  await userEvent.press(screen.getByRole('button', { name: 'Check status' }));

  expect(await screen.findByLabelText('Alerts')).toBeOnTheScreen();
});

test('a rejected seller sees the reason', async () => {
  await renderSeller(REJECTED);

  expect(await screen.findByText('The legal name differs.')).toBeOnTheScreen();
});

test('a rejected seller is pending again after correcting the details', async () => {
  const { api } = await renderSeller(REJECTED);
  api.put('/me/company', () => {
    api.get('/me', PENDING);
    return PENDING;
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Correct details' }));

  fireEvent.changeText(await screen.findByLabelText('Legal name'), 'Narela Precision Works LLP');
  await userEvent.press(screen.getByRole('button', { name: 'Send again' }));

  expect(await screen.findByText('Verification pending')).toBeOnTheScreen();
  expect(api.getRequests('PUT', '/me/company')[0].body).toMatchObject({ legalName: 'Narela Precision Works LLP' });
});
