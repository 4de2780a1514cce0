import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createApiStub, createErrorResponse } from '../../../../test/apiStub';
import { createProduct, stubCartEdits } from '../../../../test/fixtures/products';
import { renderScreen } from '../../../../test/render';
import { ProductScreen } from './ProductScreen';

async function renderProduct({ product = createProduct(), related = { sizes: null, otherSellers: [] } } = {}) {
  const api = createApiStub();
  const listSentLines = stubCartEdits(api);
  api.get('/products/{id}', ({ params }) =>
    params.id === 'product-1' ? product : createProduct({ id: params.id, name: 'Carbide End Mill 8 mm' }),
  );
  api.get('/products/{id}/related', related);
  const rendered = await renderScreen(ProductScreen, {
    api,
    params: { productId: 'product-1' },
    routes: ['RfqCreate', 'TicketCreate'],
  });
  await screen.findByRole('heading', { name: 'Carbide End Mill 6 mm' });
  return { ...rendered, listSentLines };
}

const typeQuantity = (qty) => fireEvent.changeText(screen.getByLabelText('Quantity'), String(qty));

test('the tier price applies to the whole line', async () => {
  await renderProduct();

  typeQuantity(10);

  expect(screen.getByText('₹4,500')).toBeOnTheScreen();
});

test('pressing a tier selects its smallest quantity', async () => {
  await renderProduct();

  await userEvent.press(screen.getByRole('radio', { name: /10\+ pieces/ }));

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('10');
});

test('shipping becomes free at the threshold', async () => {
  await renderProduct();

  typeQuantity(4);

  expect(screen.getByText('Free shipping')).toBeOnTheScreen();
});

test('adds the chosen quantity to the cart', async () => {
  const { listSentLines } = await renderProduct();
  typeQuantity(12);

  await userEvent.press(screen.getByRole('button', { name: 'Add to cart' }));

  await waitFor(() => expect(listSentLines()).toEqual([{ productId: 'product-1', qty: 12 }]));
});

test('a quantity above the stock cannot be added, and says why', async () => {
  await renderProduct();

  typeQuantity(41);

  expect(screen.getByText('Only 40 in stock')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

test('a large quantity offers bulk help for that product', async () => {
  const { getCurrentRoute } = await renderProduct();
  typeQuantity(500);

  await userEvent.press(screen.getByRole('button', { name: /Buying in bulk/ }));

  expect(getCurrentRoute()).toEqual({
    name: 'TicketCreate',
    params: { topic: 'bulk_scheduling', productId: 'product-1', qty: 500 },
  });
});

test('a quote request is prefilled with the product', async () => {
  const { getCurrentRoute } = await renderProduct();

  await userEvent.press(screen.getByRole('button', { name: 'Request quote' }));

  expect(getCurrentRoute().params.prefill.items).toEqual([
    { desc: 'Karvex Carbide End Mill 6 mm', spec: 'Diameter: 6 mm, Coating: TiAlN', qty: 1, unit: 'piece' },
  ]);
});

test('says when the seller does not deliver to the pin code', async () => {
  await renderProduct({ product: createProduct({ delivery: { isDeliverable: false } }) });

  expect(screen.getByText('Not deliverable to this pin code')).toBeOnTheScreen();
});

test('choosing another size shows that product', async () => {
  const options = [
    { productId: 'product-1', value: '6 mm' },
    { productId: 'product-2', value: '8 mm' },
  ];
  await renderProduct({ related: { sizes: { specName: 'Diameter', options }, otherSellers: [] } });

  await userEvent.press(await screen.findByRole('radio', { name: '8 mm' }));

  expect(await screen.findByRole('heading', { name: 'Carbide End Mill 8 mm' })).toBeOnTheScreen();
});

test("another seller's offer is priced at the chosen quantity", async () => {
  await renderProduct({
    related: { sizes: null, otherSellers: [createProduct({ id: 'product-3', brand: 'Tungsora' })] },
  });

  typeQuantity(10);

  expect(await screen.findByText('Tungsora · ₹450')).toBeOnTheScreen();
});

test('says when the product is no longer listed', async () => {
  const api = createApiStub();
  api.get('/products/{id}', createErrorResponse(404, 'not_found'));

  await renderScreen(ProductScreen, { api, params: { productId: 'product-1' } });

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});

test('a product that is out of stock has no arrival date', async () => {
  await renderProduct({ product: createProduct({ stock: 0 }) });

  expect(screen.queryByText(/Arrives by/)).toBeNull();
});
