import { act, screen, userEvent } from '@testing-library/react-native';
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

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const enterText = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

async function sendQuote(unitPrice = '620') {
  await enterText(/^Unit price/, unitPrice);
  await enterText(/^HSN/, '8207 60 10');
  await enterText('Lead time', '5');
  await press('Send quote');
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

  await enterText(/^Unit price/, '620');

  expect(screen.getByText("The buyer's total")).toBeOnTheScreen();
  expect(screen.getAllByText('₹36,580.00')).not.toHaveLength(0);
});

test.each([
  ['7', /6 days before it is needed$/],
  ['13', /the day it is needed$/],
  ['14', /1 day after it is needed$/],
])('a lead time of %s days shows the arrival as %s', async (leadDays, expectedText) => {
  await renderForm();

  await enterText('Lead time', leadDays);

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
  await enterText(/^Unit price/, '620');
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
  await enterText('HSN, Drill 1 mm', '8207');

  await press('Use this GST and HSN for the rest');
  await press('Next item');

  expect(screen.getByLabelText('HSN, Drill 2 mm')).toHaveDisplayValue('8207');
});
