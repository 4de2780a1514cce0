import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub } from '../../../../test/apiStub';
import { createProduct } from '../../../../test/fixtures/products';
import { renderScreen } from '../../../../test/render';
import { SearchScreen } from './SearchScreen';

function renderSearch(options = {}) {
  const api = createApiStub();
  api.get('/search-suggestions', {
    correctedQuery: null,
    productTypes: [{ value: 'End mills', count: 15 }],
    products: [createProduct()],
  });
  return renderScreen(SearchScreen, { api, routes: ['ProductResults'], ...options });
}

const typeQuery = (text, options?) => userEvent.type(screen.getByLabelText('Search products'), text, options);

test('submitting shows the results for the trimmed text', async () => {
  const { getCurrentRoute } = await renderSearch();

  await typeQuery(' m8 ', { submitEditing: true });

  expect(getCurrentRoute()).toMatchObject({ name: 'ProductResults', params: { q: 'm8' } });
});

test('a suggested product type narrows the search', async () => {
  const { getCurrentRoute } = await renderSearch();
  await typeQuery('end');

  await userEvent.press(await screen.findByRole('button', { name: /In End mills/ }));

  expect(getCurrentRoute().params).toEqual({ q: 'end', productType: 'End mills' });
});

test('a search is offered again after a restart', async () => {
  const { device } = await renderSearch();
  await typeQuery('m8 tap', { submitEditing: true });
  screen.unmount();

  await renderSearch({ device });

  expect(await screen.findByRole('button', { name: 'm8 tap' })).toBeOnTheScreen();
});
