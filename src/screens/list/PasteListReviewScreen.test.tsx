import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { createProduct, stubCartEdits } from '../../../test/fixtures/products';
import { renderScreen } from '../../../test/render';
import { PasteListReviewScreen } from './PasteListReviewScreen';

const END_MILL = {
  text: '10 pcs end mill 6mm',
  description: 'end mill 6mm',
  qty: 10,
  unit: 'piece',
  doubts: [],
  options: [createProduct()],
};
const GLOVES = {
  text: 'gloves x 20',
  description: 'gloves',
  qty: 20,
  unit: null,
  doubts: ['product'],
  options: [
    createProduct({ id: 'latex', name: 'Latex Gloves', unit: 'pair', categoryId: 'safety' }),
    createProduct({ id: 'nitrile', name: 'Nitrile Gloves', unit: 'pair', categoryId: 'safety' }),
  ],
};
const BROACH = { text: 'broach 2 sets', description: 'broach', qty: 2, unit: 'set', doubts: ['product'], options: [] };

async function renderReview(lines, api = createApiStub()) {
  if (lines) api.post('/list-matches', { lines });
  const getSentLines = stubCartEdits(api);
  const rendered = await renderScreen(PasteListReviewScreen, {
    api,
    params: { text: 'list' },
    routes: ['Cart', 'RfqCreate'],
  });
  return { ...rendered, getSentLines };
}

async function chooseOption(line, name) {
  await pressButton(`Change ${line.text}`);
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('prices a certain line at the tier of its quantity', async () => {
  await renderReview([END_MILL]);

  expect(await screen.findByText('₹450 / piece · By Tue, 12 Jan')).toBeOnTheScreen();
  expect(screen.getAllByText('₹4,500')).toHaveLength(2);
});

test('adds certain lines and opens the cart', async () => {
  const { getSentLines, getCurrentRoute } = await renderReview([END_MILL]);

  await pressButton('Add to cart');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Cart'));
  expect(getSentLines()).toEqual([{ productId: 'product-1', qty: 10 }]);
});

test('puts unconfirmed and unmatched lines in a quote request, not in the cart', async () => {
  const { getSentLines, getCurrentRoute } = await renderReview([END_MILL, GLOVES, BROACH]);

  await pressButton('Add to cart');

  await waitFor(() => expect(getCurrentRoute().name).toBe('RfqCreate'));
  expect(getCurrentRoute().params.prefill.items).toEqual([
    { desc: 'gloves', spec: '', qty: 20, unit: 'pair' },
    { desc: 'broach', spec: '', qty: 2, unit: 'set' },
  ]);
  expect(getSentLines()).toHaveLength(1);
});

test('adds an uncertain line once it is confirmed', async () => {
  const { getSentLines } = await renderReview([GLOVES]);

  await pressButton('Confirm gloves x 20');
  await pressButton('Add to cart');

  await waitFor(() => expect(getSentLines()).toEqual([{ productId: 'latex', qty: 20 }]));
});

test('adds the alternative that the buyer chooses', async () => {
  const { getSentLines } = await renderReview([GLOVES]);

  await chooseOption(GLOVES, /Nitrile Gloves/);
  await pressButton('Add to cart');

  await waitFor(() => expect(getSentLines()).toEqual([{ productId: 'nitrile', qty: 20 }]));
});

test('still asks about an uncertain quantity after a product is chosen', async () => {
  await renderReview([{ ...GLOVES, doubts: ['product', 'quantity'] }]);

  await chooseOption(GLOVES, /Nitrile Gloves/);

  expect(await screen.findByText('Check the quantity.')).toBeOnTheScreen();
});

test('orders nothing for a line that is left out', async () => {
  await renderReview([END_MILL]);

  await chooseOption(END_MILL, 'Leave it out');

  expect(await screen.findByRole('button', { name: 'Every item is left out' })).toBeDisabled();
});

test('offers the available stock for a larger quantity', async () => {
  const { getSentLines } = await renderReview([{ ...END_MILL, qty: 50 }]);
  expect(await screen.findByText('Only 40 in stock')).toBeOnTheScreen();

  await pressButton('Take 40');
  await pressButton('Add to cart');

  await waitFor(() => expect(getSentLines()).toEqual([{ productId: 'product-1', qty: 40 }]));
});

test('offers only a quote request for a product that is not deliverable', async () => {
  await renderReview([{ ...END_MILL, options: [createProduct({ delivery: { isDeliverable: false } })] }]);

  expect(await screen.findByText('Not deliverable to this pin code')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request quotes for 1 item' })).toBeEnabled();
});

test('asks before discarding the choices', async () => {
  await renderReview([GLOVES]);
  await pressButton('Confirm gloves x 20');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

test('retries after a failure', async () => {
  const api = createApiStub();
  api.post('/list-matches', () => createErrorResponse(400, 'invalid_input'));
  await renderReview(null, api);
  await screen.findByText('This did not load');

  api.post('/list-matches', { lines: [END_MILL] });
  await pressButton('Retry');

  expect(await screen.findByText('Karvex Carbide End Mill 6 mm')).toBeOnTheScreen();
});
