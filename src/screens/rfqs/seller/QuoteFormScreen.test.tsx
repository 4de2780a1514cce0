import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';
import { fillField, pressButton } from '../../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../../test/apiStub';
import { renderScreen } from '../../../../test/render';
import { createItems, createQuote, createRfq } from '../../../../test/fixtures/rfqs';
import { SELLER } from '../../../../test/session';
import { QuoteFormScreen } from './QuoteFormScreen';

const QUOTE_PATH = '/seller/rfqs/{id}/quote';

function renderForm(rfqOverrides = {}, options = {}) {
  const api = createApiStub();
  api.get('/seller/rfqs/{id}', createRfq(rfqOverrides));
  api.post(QUOTE_PATH, { id: 'quote-1', version: 1 });
  return renderScreen(QuoteFormScreen, { api, user: SELLER, params: { rfqId: 'rfq-1' }, ...options });
}

async function sendQuote(unitPrice = '620') {
  await fillField(/^Unit price/, unitPrice);
  await fillField(/^HSN/, '8207 60 10');
  await fillField('Lead time', '5');
  await pressButton('Send quote');
}

test.each([
  ['1,250.50', 125_050],
  ['₹ 450', 45_000],
  ['450/-', 45_000],
])('sends the price %s as %i paise', async (unitPrice, unitPaise) => {
  const { api } = await renderForm();

  await sendQuote(unitPrice);

  await screen.findByText('Quote sent');
  expect(api.getRequests('POST', QUOTE_PATH)[0].body).toEqual({
    lines: [{ itemIndex: 0, unitPaise, gstRatePct: 18, hsn: '82076010' }],
    leadDays: 5,
    validDays: 7,
  });
});

test('refuses a price with a decimal comma', async () => {
  const { api } = await renderForm();

  await sendQuote('12,50');

  expect(await screen.findByText(/^Enter an amount in rupees/)).toBeOnTheScreen();
  expect(api.getRequests('POST', QUOTE_PATH)).toEqual([]);
});

test("the buyer's total follows the typed price", async () => {
  await renderForm();

  await fillField(/^Unit price/, '620');

  expect(screen.getByText("The buyer's total")).toBeOnTheScreen();
  expect(screen.getAllByText('₹36,580.00')).not.toHaveLength(0);
});

test.each([
  ['7', /6 days before it is needed$/],
  ['13', /the day it is needed$/],
  ['14', /1 day after it is needed$/],
])('a lead time of %s days shows the arrival as %s', async (leadDays, expectedText) => {
  await renderForm();

  await fillField('Lead time', leadDays);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a revision starts from the current quote', async () => {
  await renderForm({ quote: createQuote('Yamunika', { unitPaise: 125_050 }) });

  expect(await screen.findByLabelText(/^Unit price/)).toHaveDisplayValue('1,250.50');
  expect(screen.getByLabelText('Valid for')).toHaveDisplayValue('10');
});

test('sending is disabled offline', async () => {
  const { device } = await renderForm();
  await screen.findByLabelText(/^Unit price/);

  act(() => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Send quote' })).toBeDisabled();
});

test('typed prices survive a restart', async () => {
  const { device } = await renderForm();
  await fillField(/^Unit price/, '620');
  screen.unmount();

  await renderForm({}, { device });

  expect(await screen.findByLabelText(/^Unit price/)).toHaveDisplayValue('620');
});

test('a refused quote shows the reason and keeps its prices', async () => {
  const { api } = await renderForm();
  api.post(QUOTE_PATH, () => createErrorResponse(422, 'total_too_large'));

  await sendQuote();

  expect(await screen.findByText(/cannot be more than ₹100 crore/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Unit price/)).toHaveDisplayValue('620');
});

test('a long quote copies one HSN to the lines that have none', async () => {
  await renderForm({ items: createItems(200) });
  await fillField('HSN, Drill 1 mm', '8207');

  await pressButton('Use this GST and HSN for the rest');
  await pressButton('Next item');

  expect(screen.getByLabelText('HSN, Drill 2 mm')).toHaveDisplayValue('8207');
});

test('typing a price in a long quote does not render the other lines', async () => {
  await renderForm({ items: createItems(200) });
  const propsBeforeTyping = (await screen.findByText('Drill 2 mm')).props;

  await fillField(/^Unit price/, '620');

  expect(screen.getByText('Drill 2 mm').props).toBe(propsBeforeTyping);
});

test('a long quote keeps the focused field above the keyboard and the footer', async () => {
  await renderForm({ items: createItems(200) });
  const footerHeight = 300;

  fireEvent(await screen.findByText('0 of 200 items priced'), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(footerHeight);
});

test('a failed submit of a long quote closes the keyboard, which could cover the invalid field', async () => {
  await renderForm({ items: createItems(200) });
  await fillField(/^Unit price/, '620');
  jest.mocked(KeyboardController.dismiss).mockClear();

  await pressButton('Send quote');

  await waitFor(() => expect(KeyboardController.dismiss).toHaveBeenCalled());
});

test('a response that arrives after the seller has left the form closes no other screen', async () => {
  let navigation;
  function FormWithNavigation(props) {
    navigation = useNavigation();
    return <QuoteFormScreen {...props} />;
  }
  const api = createApiStub();
  let resolveResponse;
  api.get('/seller/rfqs/{id}', createRfq());
  api.post(QUOTE_PATH, () => new Promise((resolve) => (resolveResponse = resolve)));
  const options = { api, user: SELLER, params: { rfqId: 'rfq-1' } };
  const { getCurrentRoute } = await renderScreen(FormWithNavigation, { ...options, routes: ['SellerRfq'] });
  await sendQuote();
  await waitFor(() => expect(resolveResponse).toBeDefined());
  act(() => navigation.replace('SellerRfq'));

  resolveResponse({ id: 'quote-1', version: 1 });

  await screen.findByText('Quote sent');
  expect(getCurrentRoute().name).toBe('SellerRfq');
});
