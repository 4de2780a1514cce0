import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub } from '../../../test/apiStub';
import { CREDIT } from '../../../test/credit';
import { renderScreen } from '../../../test/render';
import { CreditStatementScreen } from './CreditStatementScreen';

const REPAYMENT = {
  id: '2',
  kind: 'repayment',
  amountPaise: 250_000,
  balancePaise: 5_740_000,
  at: '2026-03-04T06:00:00Z',
  orderId: null,
  reference: null,
  sellerName: null,
  note: 'NEFT 4471',
};

function renderStatement(credit) {
  const api = createApiStub();
  api.get('/credit', credit);
  api.get('/credit/entries', { items: [REPAYMENT], nextCursor: null });
  return renderScreen(CreditStatementScreen, { api, routes: ['CreditDues', 'Order', 'TicketCreate'] });
}

test('a repayment appears as a negative amount with its bank reference', async () => {
  await renderStatement(CREDIT);

  expect(await screen.findByText('−₹2,500.00')).toBeOnTheScreen();
  expect(screen.getByText(/NEFT 4471/)).toBeOnTheScreen();
});

test('a due opens its order', async () => {
  const { getCurrentRoute } = await renderStatement(CREDIT);
  await screen.findByText('Repayment');

  await userEvent.press(screen.getByText('No due date yet'));

  expect(getCurrentRoute()).toEqual({ name: 'Order', params: { orderId: 'order-2' } });
});

test('See all opens the full list when there are more than 4 dues', async () => {
  const dues = Array.from({ length: 5 }, (_, index) => ({ ...CREDIT.dues[0], subOrderId: `sub-order-${index}` }));
  const { getCurrentRoute } = await renderStatement({ ...CREDIT, dues });
  await screen.findByText('Repayment');

  await userEvent.press(screen.getByRole('button', { name: 'See all' }));

  expect(getCurrentRoute().name).toBe('CreditDues');
});

test('a company without credit can ask support for it', async () => {
  const { getCurrentRoute } = await renderStatement({ account: null, dues: [] });

  await userEvent.press(await screen.findByRole('button', { name: 'Ask for credit terms' }));

  expect(getCurrentRoute().name).toBe('TicketCreate');
});
