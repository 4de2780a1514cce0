import { expect, test, TEST_LOGINS } from './support/fixtures';
import { findProduct, searchFor } from './support/search';

const getProductRows = (page) => page.getByRole('button', { name: /\+ GST/ });

test('a Hindi trade word with a size finds the product', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());

  await searchFor(page, 'paana 17mm');

  await expect(getProductRows(page).first()).toContainText(/Spanner.*17\smm/);
});

test('a typo shows the corrected query', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());

  await searchFor(page, 'saftey helmet');

  await expect(page.getByText('Showing results for “safety helmet”.')).toBeVisible();
});

test('a specification filter narrows a product type', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await page.getByRole('button', { name: /^End mills/ }).click();

  await page.getByRole('button', { name: 'Diameter', exact: true }).click();
  await page.getByRole('checkbox', { name: /^10 mm/ }).click();
  await page.getByRole('button', { name: 'Show 4 products' }).click();

  await expect(getProductRows(page)).toHaveText(Array(4).fill(/10\smm/));
});

test("a product leads to another seller's offer of the same size", async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  await openApp(buyer, { link: `dhuri://products/${(await findProduct(buyer, 'KAEM-1035')).id}` });

  await page.getByRole('button', { name: /^Tungsora · ₹1,445/ }).click();

  await expect(page.getByRole('button', { name: /Sahyagiri Industrial Supplies Pvt Ltd/ })).toBeVisible();
});

test('an uncached search offline finds cached products and says so', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await searchFor(page, 'end mill');
  await expect(getProductRows(page).first()).toBeVisible();
  await page.context().setOffline(true);

  await searchFor(page, 'tungsora 10mm');

  await expect(page.getByText(/from the products saved on this phone/)).toBeVisible();
  await expect(getProductRows(page).first()).toContainText('Tungsora Carbide End Mill 10 mm');
});

test('buy again shows a price change, then fills the cart', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  const product = await findProduct(buyer, 'KAEM-1007');
  const cart = await buyer.patch('/cart', { lines: [{ productId: product.id, qty: 2 }] });
  const order = await buyer.post('/orders', {
    addressId: cart.address.id,
    paymentMode: 'credit',
    expectedTotalPaise: cart.totalPaise,
    expectedLines: cart.groups[0].lines,
  });
  await server.runOperatorCommand('catalog', 'update', 'YAM-EM-002', '--seller', '07ZZZCY4101A1Z9', '--price', '520');
  await openApp(buyer, { link: `dhuri://orders/${order.id}` });

  await page.getByRole('button', { name: 'Buy again', exact: true }).click();
  await expect(page.getByText('Price up ₹20').filter({ visible: true }).last()).toBeVisible();
  await page.getByRole('button', { name: 'Add to cart', exact: true }).click();

  await expect.poll(async () => (await buyer.get('/cart')).subtotalPaise).toBe(104_000);
});

test('a toast appears between the filters and the tab bar', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await searchFor(page, 'end mill');
  const filtersBox = await page.getByRole('button', { name: 'Filters' }).boundingBox();
  const tabBox = await page.getByRole('tab', { name: 'Home' }).boundingBox();

  await page
    .getByRole('button', { name: /^Add .* to cart/ })
    .first()
    .click();

  const toastBox = await page.getByRole('status').filter({ hasText: 'Added to cart' }).boundingBox();
  expect(toastBox.y).toBeGreaterThan(filtersBox.y + filtersBox.height);
  expect(toastBox.y + toastBox.height).toBeLessThan(tabBox.y);
});

test('the footer buttons have equal heights when one label wraps', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  await page.setViewportSize({ width: 280, height: 640 });
  await openApp(buyer, { link: `dhuri://products/${(await findProduct(buyer, 'KAEM-1035')).id}` });
  const getBodyHeight = async (name) =>
    (await page.getByRole('button', { name, exact: true }).locator('> div').boundingBox()).height;

  const wrappedHeight = await getBodyHeight('Request quote');

  expect(wrappedHeight).toBeGreaterThan(48);
  expect(await getBodyHeight('Add to cart')).toBe(wrappedHeight);
});
