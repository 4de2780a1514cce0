import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createApiStub, createErrorResponse } from '../../../../test/apiStub';
import { createProduct, createProductPage, EMPTY_FACETS, stubCartEdits } from '../../../../test/fixtures/products';
import { renderScreen } from '../../../../test/render';
import { ProductResultsScreen } from './ProductResultsScreen';

const COATINGS = [
  { value: 'TiAlN', count: 3 },
  { value: 'TiN', count: 1 },
];
const PAGE = createProductPage([createProduct()], {
  facets: { ...EMPTY_FACETS, specs: [{ name: 'Coating', values: COATINGS }] },
});

async function renderResults(page = PAGE) {
  const api = createApiStub();
  const listSentLines = stubCartEdits(api);
  api.get('/products', page);
  const rendered = await renderScreen(ProductResultsScreen, { api, params: { q: 'end mill' }, routes: ['RfqCreate'] });
  return { ...rendered, listSentLines, getLatestQuery: () => api.getRequests('GET', '/products').at(-1).query };
}

test('a row shows the price, the verified seller and the arrival date', async () => {
  await renderResults();

  expect(await screen.findByRole('button', { name: /^Karvex Carbide End Mill 6 mm/ })).toHaveTextContent(
    /₹500.*Yamunika Tooling.*By Tue, 12 Jan/,
  );
});

test('Add puts one unit in the cart', async () => {
  const { listSentLines } = await renderResults();

  await pressButton('Add Karvex Carbide End Mill 6 mm to cart');

  await waitFor(() => expect(listSentLines()).toEqual([{ productId: 'product-1', qty: 1 }]));
});

test('a specification chip filters the results', async () => {
  const { getLatestQuery } = await renderResults();
  await pressButton('Coating');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'TiN (1)' }));

  await waitFor(() => expect(getLatestQuery().spec).toBe('Coating:TiN'));
});

test('a price typed with grouping filters in paise', async () => {
  const { getLatestQuery } = await renderResults();
  await pressButton('Filters');
  fireEvent.changeText(await screen.findByLabelText('Highest price'), '1,250.50');

  await pressButton('Apply');

  await waitFor(() => expect(getLatestQuery().maxPricePaise).toBe('125050'));
});

test('an inverted price range is explained', async () => {
  await renderResults();
  await pressButton('Filters');
  fireEvent.changeText(await screen.findByLabelText('Lowest price'), '900');
  fireEvent.changeText(screen.getByLabelText('Highest price'), '100');

  await pressButton('Apply');

  expect(await screen.findByText('The highest price is below the lowest.')).toBeOnTheScreen();
});

test('the sort sheet changes the order', async () => {
  const { getLatestQuery } = await renderResults();
  await pressButton('Sort by: Best match');

  await userEvent.press(await screen.findByRole('radio', { name: 'Highest price' }));

  await waitFor(() => expect(getLatestQuery().sort).toBe('price_desc'));
});

test('a corrected query is announced', async () => {
  await renderResults({ ...PAGE, correctedQuery: 'end mills' });

  expect(await screen.findByText('Showing results for “end mills”.')).toBeOnTheScreen();
});

test('no results lead to a prefilled quote request', async () => {
  const { getCurrentRoute } = await renderResults(createProductPage([]));

  await pressButton('Request a quote for this');

  expect(getCurrentRoute()).toMatchObject({
    name: 'RfqCreate',
    params: { prefill: { items: [{ desc: 'end mill' }] } },
  });
});

test('a row that is out of stock has no arrival date', async () => {
  await renderResults(createProductPage([createProduct({ stock: 0 })]));

  expect(await screen.findByRole('button', { name: /^Karvex Carbide End Mill 6 mm/ })).not.toHaveTextContent(/12 Jan/);
});

test('a filter whose request failed can be removed', async () => {
  const { api } = await renderResults();
  await pressButton('Coating');
  api.get('/products', createErrorResponse(400, 'invalid_input'));
  await userEvent.press(await screen.findByRole('checkbox', { name: 'TiN (1)' }));
  await pressButton('Apply');

  await pressButton('Remove filter Coating: TiN');

  expect(await screen.findByText('Karvex Carbide End Mill 6 mm')).toBeOnTheScreen();
});
