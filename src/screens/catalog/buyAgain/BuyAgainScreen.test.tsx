import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createApiStub } from '../../../../test/apiStub';
import { createProduct, stubCartEdits } from '../../../../test/fixtures/products';
import { renderScreen } from '../../../../test/render';
import { BuyAgainScreen } from './BuyAgainScreen';

function createItem(product, lastPurchase = {}) {
  return {
    productId: product?.id ?? 'discontinued',
    product,
    lastPurchase: {
      name: 'Carbide End Mill 6 mm',
      thumbnailUrl: null,
      unit: 'piece',
      qty: 10,
      unitPaise: 45_000,
      orderedAt: '2026-12-04T06:00:00Z',
      ...lastPurchase,
    },
  };
}

async function renderBuyAgain(items, params = { orderId: 'order-1' }) {
  const api = createApiStub();
  const listSentLines = stubCartEdits(api);
  api.get('/reorder-items', { items, quotedLineCount: 0 });
  await renderScreen(BuyAgainScreen, { api, params, routes: ['Cart'] });
  return { listSentLines };
}

test.each([
  ['Price up ₹20', createItem(createProduct(), { unitPaise: 43_000 })],
  ['Price down ₹5.50', createItem(createProduct(), { unitPaise: 45_550 })],
  ['Only 4 in stock', createItem(createProduct({ stock: 4 }))],
  ['Out of stock', createItem(createProduct({ stock: 0 }))],
  ['No longer sold', createItem(null)],
  ['Not deliverable to this pin code', createItem(createProduct({ delivery: { isDeliverable: false } }))],
])('shows "%s" before anything is added', async (expectedText, item) => {
  await renderBuyAgain([item]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("adds an order's available items, up to their stock", async () => {
  const { listSentLines } = await renderBuyAgain([createItem(createProduct({ stock: 4 })), createItem(null)]);

  await userEvent.press(await screen.findByRole('button', { name: 'Add to cart' }));

  await waitFor(() => expect(listSentLines()).toEqual([{ productId: 'product-1', qty: 4 }]));
});

test('recent purchases start unselected', async () => {
  await renderBuyAgain([createItem(createProduct())], {});

  expect(await screen.findByRole('button', { name: 'Add to cart' })).toBeDisabled();
});

test('an item with less stock than the last quantity is not labelled as the same price', async () => {
  await renderBuyAgain([createItem(createProduct({ stock: 4 }))]);
  await screen.findByText('Only 4 in stock');

  expect(screen.queryByText('Same price')).toBeNull();
});
