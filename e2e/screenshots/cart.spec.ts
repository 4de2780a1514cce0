import {
  DELHI_SELLER_GSTIN,
  END_MILL,
  fillCart,
  findProductId,
  finishPayment,
  getPayButton,
  getVisibleText,
  HELMET,
  openCart,
  openCheckout,
} from '../support/cartSteps';
import { expect, openLink, test, TEST_LOGINS } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { pressButton } from '../support/pageSteps';
import { captureContent, captureState } from '../support/screenshots';
import { scrollListTo } from '../support/scrollListTo';
import { getButton } from '../support/signInSteps';

const INSERT = { sku: 'YAM-TI-001', name: 'CNMG 120408 Turning Insert, TiN, Box of 10', seller: 'Yamunika' };
const CALIPER = { sku: 'YAM-DC-002', name: 'Digital Vernier Caliper 200 mm', seller: 'Yamunika' };
const LOCKER = { name: 'Steel Staff Locker, 6 Doors, Blue', seller: 'Arkavathi' };
const DESIGN_LINES = [
  [END_MILL, 10],
  [INSERT, 2],
  [HELMET, 12],
];
const PUNE_PLANT = { label: 'Pune plant', line1: 'Gat 114, Chakan MIDC Phase II', city: 'Pune', pincode: '410501' };
const LONG_NAME =
  'Solid Carbide Long-Reach Corner Radius End Mill 12 mm, 6 Flute, Variable Helix, AlTiSiN Coated, Through Coolant, DIN 6527';

const openOrdersTab = (page) => page.getByRole('tab', { name: 'Orders' }).click();
const updateProduct = (server, { sku }, ...options) =>
  server.runOperatorCommand('catalog', 'update', sku, '--seller', DELHI_SELLER_GSTIN, ...options);

async function scrollToEnd(page) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 100_000);
}

test('cart, checkout and payment', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.lowCreditBuyer);
  await fillCart(buyer, DESIGN_LINES);
  await buyer.post('/addresses', PUNE_PLANT);
  await openApp(buyer);
  await openCart(page);
  await page.getByText('Seller total').first().waitFor();
  await captureContent(page, 'cart-cart');

  await scrollToEnd(page);
  await captureState(page, 'cart-cart-end');
  await page.getByRole('button', { name: /Deliver to.*Change/ }).click();
  await page.getByRole('radio', { name: /Pune plant/ }).waitFor();
  await captureContent(page, 'cart-address-sheet');
  await page.getByRole('radio').first().click();

  await openCheckout(page);
  await captureContent(page, 'cart-checkout');
  await page.getByRole('button', { name: /Add PO/ }).click();
  await page.getByLabel('PO number').fill('2027/014 '.repeat(10));
  await page.getByText(/^Use at most/).waitFor();
  await captureState(page, 'cart-po-sheet-invalid');
  await page.getByLabel('PO number').fill('2027/014');
  await captureContent(page, 'cart-po-sheet');
  await getButton(page, 'Save').click();

  await page.context().setOffline(true);
  await expect(getPayButton(page)).toBeDisabled();
  await captureState(page, 'cart-checkout-offline');
  await page.context().setOffline(false);
  await expect(getPayButton(page)).toBeEnabled();

  await updateProduct(server, INSERT, '--price', '2150');
  const releaseRequests = await stallRequests(page, '/orders');
  await getPayButton(page).click();
  await captureState(page, 'cart-checkout-submitting');
  releaseRequests();
  await page.getByText('Your order has changed').waitFor();
  await captureContent(page, 'cart-price-change-sheet');

  await page.getByRole('button', { name: /^Continue with/ }).click();
  await finishPayment(page, 'Fail');
  await page.getByText('The payment failed').waitFor();
  await captureContent(page, 'cart-payment-failed');
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Keep order').waitFor();
  await captureState(page, 'cart-payment-cancel-dialog');
  await getButton(page, 'Cancel order').last().click();
  await getButton(page, 'Add to cart again').waitFor();
  await captureState(page, 'cart-payment-cancelled');
  await getButton(page, 'Add to cart again').click();
  await getVisibleText(page, '3 items from 2 sellers').waitFor();
});

test('cart problems', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  await fillCart(buyer, [
    [END_MILL, 6],
    [INSERT, 8],
    [CALIPER, 1],
    [LOCKER, 1],
    [HELMET, 12],
  ]);
  await buyer.post('/addresses', PUNE_PLANT);
  await Promise.all([updateProduct(server, INSERT, '--stock', '4'), updateProduct(server, CALIPER, '--active', 'no')]);
  await openApp(buyer);
  await openCart(page);
  await page.getByText('Only 4 in stock').waitFor();
  await captureContent(page, 'cart-cart-problems');

  await scrollToEnd(page);
  await page.getByRole('button', { name: /Deliver to.*Change/ }).click();
  await page.getByRole('radio', { name: /Pune plant/ }).click();
  await page.getByText(/input tax credit/).waitFor();
  await scrollToEnd(page);
  await captureState(page, 'cart-cart-input-tax-credit');

  await openCheckout(page);
  await page.getByRole('radio', { name: /Credit terms/ }).click();
  const restoreRequests = await failRequests(page, '/orders', { status: 409, code: 'credit_limit_exceeded' });
  await page.getByRole('button', { name: /^Order on credit/ }).click();
  await page.getByText(/no longer covers/).waitFor();
  await captureState(page, 'cart-checkout-error');
  await restoreRequests();

  await failRequests(page, '/orders');
  await page.getByRole('button', { name: /^Order on credit/ }).click();
  await page.getByText('Your order is not confirmed yet').waitFor();
  await captureContent(page, 'cart-checkout-unconfirmed');
});

test('a checkout to an address that no seller delivers to', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  await buyer.post('/addresses', {
    ...PUNE_PLANT,
    label: 'Peenya',
    city: 'Bengaluru',
    pincode: '560058',
    makeDefault: true,
  });
  await fillCart(buyer, [[LOCKER, 1]]);
  await openApp(buyer);
  await openCart(page);
  await openCheckout(page);

  await pressButton(page, /Deliver to.*Change/);
  await page.getByRole('radio', { name: /Main works/ }).click();
  await getVisibleText(page, 'Nothing to order').waitFor();
  await captureState(page, 'cart-checkout-empty');
});

test('cart offline', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  await fillCart(buyer, [[END_MILL, 2]]);
  await openApp(buyer);
  await getButton(page, 'Cart, 1 item').waitFor();
  await openLink(page, `dhuri://products/${await findProductId(buyer, CALIPER)}`);
  await expect(getButton(page, 'Add to cart')).toBeEnabled();
  await page.context().setOffline(true);
  await getButton(page, 'Add to cart').click();
  await openCart(page);
  await page.getByRole('textbox', { name: `Quantity of ${END_MILL.name}` }).fill('10');
  await page.getByRole('textbox', { name: `Quantity of ${END_MILL.name}` }).blur();
  await captureContent(page, 'cart-cart-offline');
  await page.getByRole('button', { name: /Deliver to.*Change/ }).click();
  await page.getByText('Changing the address needs a connection.').waitFor();
  await captureState(page, 'cart-address-sheet-offline');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await updateProduct(server, CALIPER, '--stock', '0');
  await page.context().setOffline(false);
  await page.getByText('1 change could not be made').waitFor();
  await captureState(page, 'cart-cart-refused');
});

test('removing a line', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  await fillCart(buyer, DESIGN_LINES);
  await openApp(buyer);
  await openCart(page);
  await getButton(page, `Remove ${INSERT.name}`).click();
  await getButton(page, 'Undo').waitFor();
  await captureState(page, 'cart-cart-removed');
});

test('a cart that fails to load', async ({ page, server, openApp }) => {
  await failRequests(page, '/cart', { status: 400 });
  await openApp(await server.signUp());
  await openCart(page);
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'cart-cart-error');
});

test('checkout after the only item sells out', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  await fillCart(buyer, [[END_MILL, 2]]);
  await openApp(buyer);
  await openCart(page);
  await openCheckout(page);
  await updateProduct(server, END_MILL, '--stock', '0');
  await getPayButton(page).click();
  await page.getByText('Stock has just run short').waitFor();
  await captureState(page, 'cart-cart-sold-out');
});

test('cart with a quote, a long name and a large total', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  await fillCart(buyer, [[END_MILL, 10]]);
  await editResponses(page, '/cart', (cart) => {
    const [group] = cart.groups;
    const [line] = group.lines;
    const quote = { id: 'q', rfqId: 'r', reference: 'RQ-2004', leadDays: 7, orderDeadline: '2099-01-12T18:30:00Z' };
    group.lines = [
      { ...line, name: LONG_NAME, thumbnailUrl: null, qty: 40_000, stock: 1_000_000, unitPaise: 45_050 },
      { ...line, id: 'q:0', quote, name: 'HSS reamer 12 mm H7', qty: 50, unitPaise: 62_000 },
      { ...line, id: 'q:1', quote, name: 'Spiral tap M12 × 1.75', qty: 100, unitPaise: 41_000 },
    ];
    const totals = {
      subtotalPaise: 1_809_200_000,
      cgstPaise: 162_828_000,
      sgstPaise: 162_828_000,
      taxPaise: 325_656_000,
      totalPaise: 2_134_856_000,
    };
    return { ...cart, ...totals, groups: [{ ...group, ...totals }] };
  });
  await openApp(buyer);
  await openCart(page);
  await page.getByText('Quote for RQ-2004').waitFor();
  await captureContent(page, 'cart-cart-quote');
});

test('a cart of 200 lines renders only the rows near the viewport', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const products = [];
  for (let cursor = ''; products.length < 200;) {
    const productPage = await buyer.get(`/products?${cursor && `cursor=${cursor}`}`);
    products.push(...productPage.items.filter((product) => product.stock > 0));
    cursor = productPage.nextCursor;
  }
  await buyer.patch('/cart', { lines: products.slice(0, 200).map(({ id }) => ({ productId: id, qty: 1 })) });
  await openApp(buyer);
  await openCart(page);
  await page.getByText(/^200 items from/).waitFor();
  await captureState(page, 'cart-cart-200-lines');

  await scrollListTo(page, page.getByText(/^Deliver to /));
  await captureState(page, 'cart-cart-200-lines-end');
  await expect.poll(() => page.getByRole('textbox', { name: /^Quantity of/ }).count()).toBeLessThan(100);

  await openCheckout(page);
  await captureState(page, 'cart-checkout-200-lines');
});

test('loading, error and empty states', async ({ page, server, openApp }) => {
  const releases = [await stallRequests(page, '/cart'), await stallRequests(page, '/orders')];
  await openApp(await server.signUp());
  await openOrdersTab(page);
  await captureState(page, 'cart-orders-loading');
  await openCart(page);
  await captureState(page, 'cart-cart-loading');

  releases.forEach((release) => release());
  await page.getByText('Your cart is empty').waitFor();
  await captureState(page, 'cart-cart-empty');
  await getButton(page, 'Back').click();
  await page.getByText('No orders yet').last().waitFor();
  await captureState(page, 'cart-orders-empty');

  await failRequests(page, '/orders');
  await page.getByRole('tab', { name: 'Active' }).click();
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'cart-orders-error');
});

test('orders', async ({ page, server, openApp }) => {
  const buyer = await server.signIn(TEST_LOGINS.buyer);
  await fillCart(buyer, DESIGN_LINES);
  await openApp(buyer);
  await openCart(page);
  await openCheckout(page);
  await getPayButton(page).click();
  await finishPayment(page, 'Cancel');
  await page.getByText('We have not received your payment').waitFor();
  await captureState(page, 'cart-payment-pending');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Completed' }).waitFor();
  await captureContent(page, 'cart-orders');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Retry payment')).toBeDisabled();
  await captureState(page, 'cart-orders-offline');
  await scrollToEnd(page);
  await captureState(page, 'cart-orders-end');
});
