import { expect, openLink, test, TEST_LOGINS } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { waitForText } from '../support/pageSteps';
import { captureContent, captureState } from '../support/screenshots';
import { findProduct, searchFor } from '../support/search';
import { getButton } from '../support/signInSteps';

const LONG_NAME =
  'Solid Carbide Variable Helix Roughing End Mill with Through Coolant and Corner Radius for Hardened Steel, 20 mm, 6 Flute';

const UNKNOWN_PRODUCT_ID = '00000000-0000-4000-8000-000000000000';

test('browsing', async ({ page, server, openApp }) => {
  const resumeRequests = await stallRequests(page, '/categories');
  await openApp(await server.signUp());
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await captureState(page, 'catalog-browse-loading');

  const restoreRequests = await failRequests(page, '/categories', { status: 400 });
  await page.reload();
  resumeRequests();
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'catalog-browse-error');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await waitForText(page, 'End mills');
  await captureContent(page, 'catalog-browse');

  await page.getByRole('button', { name: /^Twist drills/ }).click();
  await waitForText(page, '12 products');
  await captureState(page, 'catalog-results-product-type');

  await getButton(page, 'Diameter').click();
  await expect(getButton(page, 'Show 12 products')).toBeInViewport();
  await captureContent(page, 'catalog-single-filter-sheet');
});

test('searching and filtering', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  const resumeRequests = await stallRequests(page, '/products');
  await searchFor(page, 'end mill 10mm');
  await captureState(page, 'catalog-results-loading');
  resumeRequests();
  await waitForText(page, 'Best match');
  await captureContent(page, 'catalog-results');

  await page
    .getByRole('button', { name: /^Add .* to cart/ })
    .first()
    .click();
  await waitForText(page, 'Added to cart');
  await captureState(page, 'catalog-results-added');

  await page.getByRole('button', { name: /^Sort by/ }).click();
  await captureContent(page, 'catalog-sort-sheet');
  await page.getByRole('radio', { name: 'Lowest price' }).click();

  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: /^TiAlN/ }).click();
  await captureContent(page, 'catalog-filter-sheet');
  await page.getByRole('textbox', { name: 'Lowest price' }).fill('900');
  await page.getByRole('textbox', { name: 'Highest price' }).fill('100');
  await getButton(page, 'Apply').click();
  await waitForText(page, 'The highest price is below the lowest.');
  await captureState(page, 'catalog-filter-sheet-invalid');
  await page.getByRole('textbox', { name: 'Lowest price' }).fill('');
  await getButton(page, 'Apply').click();
  await waitForText(page, 'No product matches these filters');
  await captureState(page, 'catalog-results-filtered-empty');

  await page.getByRole('button', { name: /Change search/ }).click();
  await getButton(page, 'Clear search').click();
  await captureContent(page, 'catalog-search');
  await page.getByRole('searchbox').fill('gr');
  await page.getByRole('searchbox').fill('grind');
  await waitForText(page, 'In Angle grinders');
  await captureContent(page, 'catalog-search-suggestions');
});

test('results that differ from the query', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await searchFor(page, 'saftey helmet zxqv');
  await waitForText(page, /left it out/);
  await captureContent(page, 'catalog-results-relaxed');

  await searchFor(page, 'broach keyway');
  await waitForText(page, /No match for/);
  await captureState(page, 'catalog-results-empty');

  const restoreRequests = await failRequests(page, '/products', { status: 400 });
  await searchFor(page, 'gloves');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'catalog-results-error');
  await restoreRequests();

  await page.context().setOffline(true);
  await searchFor(page, 'yellow helmet');
  await waitForText(page, /from the products saved/);
  await captureState(page, 'catalog-results-offline');
});

test('offline with nothing saved', async ({ page, server, openApp }) => {
  // A phone has the illustrations in its bundle. `route.fetch` keeps them reachable in the offline browser.
  await page.route('**/assets/**', async (route) => route.fulfill({ response: await route.fetch() }));
  await openApp(await server.signUp());
  await waitForText(page, 'No orders yet');
  await page.context().setOffline(true);

  await searchFor(page, 'bench vice');
  await waitForText(page, 'No saved product matches');
  await captureState(page, 'catalog-results-offline-empty');

  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await waitForText(page, 'Not saved on this phone yet');
  await captureState(page, 'catalog-browse-offline');

  await openLink(page, `dhuri://products/${UNKNOWN_PRODUCT_ID}`);
  await page.getByRole('heading', { name: 'Product', exact: true }).waitFor();
  await captureState(page, 'catalog-product-offline');
});

test('a product', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const resumeRequests = await stallRequests(page, '/products/*');
  await openApp(buyer, { link: `dhuri://products/${(await findProduct(buyer, 'KAEM-1035')).id}` });
  await expect(page.getByRole('heading', { name: 'Product', exact: true })).toBeVisible();
  await captureState(page, 'catalog-product-loading');
  resumeRequests();

  await page.getByRole('textbox', { name: 'Quantity' }).fill('6');
  await page.getByRole('textbox', { name: 'Quantity' }).blur();
  await captureContent(page, 'catalog-product');

  await getButton(page, 'Enlarge image').click();
  await page.getByRole('tab', { name: 'Image 2 of 2' }).click();
  await captureContent(page, 'catalog-gallery');
  await getButton(page, 'Back').click();

  await page.getByText('Same size from other sellers').scrollIntoViewIfNeeded();
  await captureState(page, 'catalog-product-specifications');

  await getButton(page, 'Add to cart').click();
  await waitForText(page, 'Added to cart');
  await captureState(page, 'catalog-product-added');

  await expect(page.getByText('Added to cart')).toBeHidden();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('500');
  await page.getByRole('textbox', { name: 'Quantity' }).blur();
  await page.getByText('Buying in bulk?').scrollIntoViewIfNeeded();
  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'catalog-product-over-stock-offline');
});

test('a product with a long name, a high price, no image and no delivery', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const hardData = {
    name: LONG_NAME,
    thumbnailUrl: null,
    images: [],
    stock: 4,
    unitPaise: 2_000_000_000,
    priceTiers: [{ minQty: 1, unitPaise: 2_000_000_000 }],
    delivery: { isDeliverable: false },
  };
  await editResponses(page, '/products', (body) => ({
    ...body,
    items: [
      { ...body.items[0], ...hardData },
      { ...body.items[1], stock: 0 },
    ],
  }));
  await editResponses(page, '/products/*', (body) => ({ ...body, ...hardData }));
  await openApp(buyer);
  await searchFor(page, 'end mill');
  await waitForText(page, 'Not deliverable');
  await captureContent(page, 'catalog-results-hard-data');

  await page.getByText(LONG_NAME).click();
  await waitForText(page, 'Only 4 in stock');
  await captureContent(page, 'catalog-product-hard-data');
});

test('buy again', async ({ page, server, openApp }) => {
  await editResponses(page, '/reorder-items', ({ items: [first, second, third, ...others] }) => ({
    quotedLineCount: 0,
    items: [
      { ...first, lastPurchase: { ...first.lastPurchase, unitPaise: first.lastPurchase.unitPaise - 2000 } },
      { ...second, product: { ...second.product, stock: 1 } },
      { ...third, product: null },
      ...others,
    ],
  }));
  await openApp(await server.signIn(TEST_LOGINS.buyer));
  await page
    .getByRole('button', { name: /^Add .* of / })
    .first()
    .scrollIntoViewIfNeeded();
  await captureState(page, 'catalog-buy-again-on-home');

  await getButton(page, 'See all products to buy again').click();
  await page
    .getByRole('button', { name: /^Add .* of / })
    .first()
    .click();
  await captureContent(page, 'catalog-buy-again');

  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'catalog-buy-again-offline');
});

test('buy again from an order while it loads, fails or is empty', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  const [order] = (await buyer.get('/orders')).items;
  await editResponses(page, '/reorder-items', () => ({ quotedLineCount: 0, items: [] }));
  const restoreRequests = await failRequests(page, '/reorder-items', { status: 400 });
  const resumeRequests = await stallRequests(page, '/reorder-items');
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });
  await getButton(page, 'Buy again').click();
  await captureState(page, 'catalog-buy-again-loading');

  resumeRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'catalog-buy-again-error');

  await restoreRequests();
  await getButton(page, 'Retry').click();
  await waitForText(page, 'What you order will appear here');
  await captureState(page, 'catalog-buy-again-empty');
});

test('a product that fails to load', async ({ page, server, openApp }) => {
  await failRequests(page, '/products/*', { status: 400 });
  await openApp(await server.signUp(), { link: `dhuri://products/${UNKNOWN_PRODUCT_ID}` });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'catalog-product-error');
});

test('a product that is no longer listed', async ({ page, server, openApp }) => {
  await openApp(await server.signUp(), { link: `dhuri://products/${UNKNOWN_PRODUCT_ID}` });
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureState(page, 'catalog-product-not-found');
});
