import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../../test/apiStub';
import { renderScreen } from '../../../../test/render';
import { createItems, createQuote, createRfq, REAMERS } from '../../../../test/fixtures/rfqs';
import { RfqScreen } from './RfqScreen';

const LATE_QUOTE = createQuote('Sahyagiri Industrial', {
  unitPaise: 58_500,
  arrivalDays: 17,
  labels: ['lowest_total'],
});
const ON_TIME_QUOTE = createQuote('Ajikrupa Tools LLP', { unitPaise: 64_000, version: 2, labels: ['lowest_on_time'] });
const AWARD = { quoteId: 'quote-1', status: 'orderable', orderDeadline: '2027-01-12T18:30:00.000Z', orderId: null };

function renderRfq(overrides = {}) {
  const api = createApiStub();
  const quotes = [LATE_QUOTE, ON_TIME_QUOTE];
  api.get('/rfqs/{id}', createRfq({ status: 'quoted', quotes, lowestUnitPaise: [58_500], ...overrides }));
  api.post('/quotes/{id}/accept');
  api.post('/rfqs/{id}/withdraw');
  api.put('/cart/quotes/{id}');
  return renderScreen(RfqScreen, { api, params: { rfqId: 'rfq-1' }, routes: ['Cart', 'Order', 'RfqCreate'] });
}

test('marks the lowest unit price of an item', async () => {
  await renderRfq();

  expect(await screen.findByLabelText('Sahyagiri Industrial, ₹585, lowest price')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ajikrupa Tools, ₹640')).toBeOnTheScreen();
});

test('a comparison of 200 items mounts only its first rows', async () => {
  await renderRfq({ items: createItems(200) });

  expect(await screen.findByText('Drill 1 mm · 50 pieces')).toBeOnTheScreen();
  expect(screen.queryByText('Drill 100 mm · 50 pieces')).toBeNull();
});

test("a long comparison switches to the selected quote's item details", async () => {
  await renderRfq({ items: createItems(200) });

  await userEvent.press(await screen.findByRole('tab', { name: 'Item details' }));

  expect(screen.getByText('HSN 82076010')).toBeOnTheScreen();
});

test('says how late a quote arrives', async () => {
  await renderRfq();

  expect(await screen.findByText(/, 2 days late$/)).toBeOnTheScreen();
});

test('preselects the lowest quote that arrives on time', async () => {
  await renderRfq();

  expect(await screen.findByRole('button', { name: "Accept Ajikrupa's quote · ₹37,760" })).toBeOnTheScreen();
});

test('selecting another column changes the quote to accept', async () => {
  await renderRfq();

  await userEvent.press(await screen.findByRole('radio', { name: /Sahyagiri/ }));

  expect(screen.getByRole('button', { name: "Accept Sahyagiri's quote · ₹34,515" })).toBeOnTheScreen();
});

test('accepting sends the version on screen and opens the cart', async () => {
  const { api, getCurrentRoute } = await renderRfq();

  await pressButton(/^Accept Ajikrupa/);
  await pressButton('Accept quote');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Cart'));
  expect(api.getRequests('POST', '/quotes/{id}/accept')).toMatchObject([{ body: { version: 2 } }]);
});

test('cancelling the confirmation accepts nothing', async () => {
  const { api } = await renderRfq();

  await pressButton(/^Accept Ajikrupa/);
  await pressButton('Cancel');

  expect(api.getRequests('POST', '/quotes/{id}/accept')).toEqual([]);
});

test('explains a quote that was revised before it was accepted', async () => {
  const { api } = await renderRfq();
  api.post('/quotes/{id}/accept', () => createErrorResponse(409, 'quote_revised'));

  await pressButton(/^Accept Ajikrupa/);
  await pressButton('Accept quote');

  expect(await screen.findByText(/The seller has just revised this quote/)).toBeOnTheScreen();
});

test('an expired quote cannot be accepted', async () => {
  await renderRfq({ quotes: [{ ...LATE_QUOTE, status: 'expired' }] });

  expect(await screen.findByText('This quote has expired.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
});

test('accepting is disabled offline', async () => {
  const { device } = await renderRfq();
  await screen.findByText('Lowest total');

  act(() => device.setConnected(false));

  expect(screen.getByRole('button', { name: /^Accept Ajikrupa/ })).toBeDisabled();
});

test('an accepted quote is put back in the cart before the cart opens', async () => {
  const { api, getCurrentRoute } = await renderRfq({ status: 'accepted', award: AWARD });

  await pressButton('Continue to cart');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Cart'));
  expect(api.getRequests('PUT', '/cart/quotes/{id}')).toMatchObject([{ params: { id: 'quote-1' } }]);
});

test('marks the quotes that were not chosen', async () => {
  const quotes = [
    { ...LATE_QUOTE, status: 'lost' },
    { ...ON_TIME_QUOTE, status: 'accepted' },
  ];
  await renderRfq({ status: 'accepted', award: AWARD, quotes });

  expect(await screen.findByRole('radio', { name: /Sahyagiri/ })).toHaveTextContent(/Not chosen/);
});

test('an ordered quote links to its order', async () => {
  const award = { ...AWARD, status: 'ordered', orderId: 'order-1' };
  const { getCurrentRoute } = await renderRfq({ status: 'accepted', award });

  await pressButton('View order');

  expect(getCurrentRoute()).toEqual({ name: 'Order', params: { orderId: 'order-1' } });
});

test('an expired RFQ prefills a new one', async () => {
  const { getCurrentRoute } = await renderRfq({ status: 'expired' });

  await pressButton('Request again');

  expect(getCurrentRoute()).toMatchObject({ name: 'RfqCreate', params: { prefill: { items: [REAMERS] } } });
});

test('withdraws the RFQ after a confirmation', async () => {
  await renderRfq();

  await pressButton('Withdraw request');
  await pressButton('Withdraw');

  expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
});
