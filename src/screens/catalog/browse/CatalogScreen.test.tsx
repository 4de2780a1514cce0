import { screen, userEvent } from '@testing-library/react-native';
import { createApiStub } from '../../../../test/apiStub';
import { renderScreen } from '../../../../test/render';
import { CatalogScreen } from './CatalogScreen';

function renderCatalog() {
  const api = createApiStub();
  api.get('/categories', {
    items: [{ id: 'safety', productTypes: [{ name: 'Safety helmets', productCount: 8, thumbnailUrl: null }] }],
  });
  return renderScreen(CatalogScreen, { api, routes: ['ProductResults'] });
}

test('a product type of the selected category opens its products', async () => {
  const { getCurrentRoute } = await renderCatalog();
  await userEvent.press(screen.getByRole('tab', { name: 'Safety gear' }));

  await userEvent.press(await screen.findByRole('button', { name: /Safety helmets/ }));

  expect(getCurrentRoute().params).toEqual({ categoryId: 'safety', productType: 'Safety helmets' });
});

test('an empty category offers a quote request', async () => {
  await renderCatalog();

  expect(await screen.findByRole('button', { name: 'Request quote' })).toBeOnTheScreen();
});
