import { screen } from '@testing-library/react-native';
import { createApiStub } from '../../../../test/apiStub';
import { renderScreen } from '../../../../test/render';
import { createQuote, createRfq } from '../../../../test/fixtures/rfqs';
import { SELLER } from '../../../../test/session';
import { SellerRfqScreen } from './SellerRfqScreen';

function renderRfq(overrides) {
  const api = createApiStub();
  api.get('/seller/rfqs/{id}', createRfq(overrides));
  return renderScreen(SellerRfqScreen, { api, user: SELLER, params: { rfqId: 'rfq-1' } });
}

test('quoting is disabled, with the reason, where the seller does not deliver', async () => {
  await renderRfq({ shippingRule: null });

  expect(await screen.findByText(/do not cover pin code 110001/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send quote' })).toBeDisabled();
});

test('a sent quote can be revised', async () => {
  await renderRfq({ status: 'quoted', quote: createQuote('Yamunika') });

  expect(await screen.findByRole('button', { name: 'Revise quote' })).toBeEnabled();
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
