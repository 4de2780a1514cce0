import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createApiStub } from '../../../../test/apiStub';
import { renderScreen } from '../../../../test/render';
import { createItems, createQuote, createRfq } from '../../../../test/fixtures/rfqs';
import { SELLER } from '../../../../test/session';
import { SellerRfqScreen } from './SellerRfqScreen';

function renderRfq(overrides) {
  const api = createApiStub();
  api.get('/seller/rfqs/{id}', createRfq(overrides));
  return renderScreen(SellerRfqScreen, { api, user: SELLER, params: { rfqId: 'rfq-1' }, routes: ['TicketCreate'] });
}

test('explains why a seller that does not deliver to the pin code cannot quote', async () => {
  await renderRfq({ shippingRule: null });

  expect(await screen.findByText(/do not cover pin code 110001/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send quote' })).toBeNull();
});

test('a seller that does not deliver to the pin code can ask support to add it', async () => {
  const { getCurrentRoute } = await renderRfq({ shippingRule: null });

  await pressButton('Ask to extend your shipping zones');

  expect(getCurrentRoute()).toMatchObject({
    name: 'TicketCreate',
    params: { message: expect.stringContaining('110001') },
  });
});

test('a sent quote can be revised', async () => {
  await renderRfq({ status: 'quoted', quote: createQuote('Yamunika') });

  expect(await screen.findByRole('button', { name: 'Revise quote' })).toBeEnabled();
});

test('a list of 200 items mounts only its first rows', async () => {
  await renderRfq({ items: createItems(200) });

  expect(await screen.findByText('Drill 1 mm')).toBeOnTheScreen();
  expect(screen.queryByText('Drill 100 mm')).toBeNull();
});

test.each([
  ['accepted', 'accepted', /^The buyer accepted your quote/],
  ['accepted', 'lost', /^The buyer chose another quote/],
  ['closed', 'lost', /^The buyer withdrew this request/],
])('an RFQ that is %s, with a quote that is %s, shows the outcome', async (status, quoteStatus, expectedText) => {
  await renderRfq({ status, quote: createQuote('Yamunika', { status: quoteStatus }) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Revise quote' })).toBeNull();
});
