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
} from './support/cartSteps';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { getButton } from './support/signInSteps';

const THIRTY_MINUTES_MS = 30 * 60_000;
const TWO_SELLER_LINES = [
  [END_MILL, 10],
  [HELMET, 12],
];

const getCartQuantity = (page, { name }) => page.getByRole('textbox', { name: `Quantity of ${name}` });

async function openFilledCart({ page, server, openApp }, lines, login?) {
  const buyer = await (login ? server.signIn(login) : server.signUp());
  await fillCart(buyer, lines);
  await openApp(buyer);
  await openCart(page);
  return buyer;
}

async function openEndMill({ server, openApp }) {
  const buyer = await server.signUp();
  await openApp(buyer, { link: `dhuri://products/${await findProductId(buyer, END_MILL)}` });
  return buyer;
}

test('acceptance 2: 10 pieces at the ₹450 tier show ₹4,500 before tax', async ({ page, server, openApp }) => {
  await openEndMill({ server, openApp });
  await getButton(page, 'Add to cart').click();
  await openCart(page);

  await getCartQuantity(page, END_MILL).fill('10');

  await expect(getVisibleText(page, '₹4,500')).toBeVisible();
  await expect(getVisibleText(page, '₹450 / piece')).toBeVisible();
  await expect(getVisibleText(page, '12, Barakhamba Road, New Delhi 110001')).toBeVisible();
});

test('acceptance 3: a quantity of 1 is accepted with no minimum warning', async ({ page, server, openApp }) => {
  const buyer = await openEndMill({ server, openApp });

  await getButton(page, 'Add to cart').click();
  await openCart(page);

  await expect(getCartQuantity(page, END_MILL)).toHaveValue('1');
  await expect(page.getByText(/minimum/i).filter({ visible: true })).toHaveCount(0);
  await openCheckout(page);
  await expect
    .poll(async () => (await buyer.get('/cart')).groups)
    .toMatchObject([{ lines: [{ qty: 1, issue: null }] }]);
});

test('acceptance 4: the Delhi group shows CGST and SGST, and the Maharashtra group IGST', async ({
  page,
  server,
  openApp,
}) => {
  await openFilledCart({ page, server, openApp }, TWO_SELLER_LINES);

  const getAmountRow = (label) => getVisibleText(page, label).locator('..');
  await expect(getAmountRow('CGST 9%')).toHaveText('CGST 9%₹405.00');
  await expect(getAmountRow('SGST 9%')).toHaveText('SGST 9%₹405.00');
  await expect(getAmountRow('IGST 18%')).toHaveText('IGST 18%₹442.80');
});

test('acceptance 5: a successful online payment gives one order with two placed sub-orders', async ({
  page,
  server,
  openApp,
}) => {
  const buyer = await openFilledCart({ page, server, openApp }, TWO_SELLER_LINES);
  await openCheckout(page);

  await getPayButton(page).click();
  await finishPayment(page, 'Pay successfully');

  await expect(page.getByRole('heading', { name: 'Shipment 2 of 2' })).toBeVisible();
  const { items } = await buyer.get('/orders');
  expect(items).toHaveLength(1);
  expect(await buyer.get(`/orders/${items[0].id}`)).toMatchObject({
    status: 'placed',
    subOrders: [{ status: 'placed' }, { status: 'placed' }],
  });
});

test('acceptance 6: a cancelled payment offers Retry, and the order is cancelled after 30 minutes', async ({
  page,
  server,
  openApp,
}) => {
  await page.clock.install();
  await openFilledCart({ page, server, openApp }, [[END_MILL, 10]]);
  await openCheckout(page);

  await getPayButton(page).click();
  await finishPayment(page, 'Cancel');

  await expect(page.getByRole('heading', { name: /^Order DH-/ })).toBeVisible();
  await expect(getVisibleText(page, 'Payment pending')).toBeVisible();
  await expect(getButton(page, 'Retry payment')).toBeEnabled();

  // A request between the two clock changes would carry an access token that only one side considers valid.
  await page.context().setOffline(true);
  await expect(getButton(page, 'Retry payment')).toBeDisabled();
  await server.advanceClock(THIRTY_MINUTES_MS);
  await page.clock.fastForward(THIRTY_MINUTES_MS);
  await page.context().setOffline(false);

  await expect(getButton(page, 'Add to cart again')).toBeVisible();
  await expect(getVisibleText(page, 'Cancelled').first()).toBeVisible();
});

test('acceptance 7: with ₹8,000 of ₹10,000 used, Credit is disabled for a ₹3,000 cart', async ({
  page,
  server,
  openApp,
}) => {
  await server.runOperatorCommand(
    'catalog',
    'update',
    END_MILL.sku,
    '--seller',
    DELHI_SELLER_GSTIN,
    '--price',
    '2542.38',
  );
  await openFilledCart({ page, server, openApp }, [[END_MILL, 1]], TEST_LOGINS.lowCreditBuyer);

  await openCheckout(page);

  await expect(getButton(page, 'Pay ₹3,000')).toBeEnabled();
  await expect(page.getByRole('radio', { name: /Credit terms/ })).toBeDisabled();
  await expect(page.getByText('Only ₹2,000 of your ₹10,000 limit is available')).toBeVisible();
});

test('an order on credit is placed with its PO number', async ({ page, server, openApp }) => {
  const buyer = await openFilledCart({ page, server, openApp }, [[END_MILL, 10]], TEST_LOGINS.buyer);
  await openCheckout(page);

  await page.getByRole('button', { name: /Add PO/ }).click();
  await page.getByLabel('PO number').fill('2027/014');
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: /Credit terms/ }).click();
  await page.getByRole('button', { name: /^Order on credit/ }).click();

  await expect(page.getByRole('heading', { name: /^Order DH-/ })).toBeVisible();
  await expect
    .poll(async () => (await buyer.get('/orders')).items[0])
    .toMatchObject({
      status: 'placed',
      paymentMode: 'credit',
      poNumber: '2027/014',
    });
});

test('Retry pays an order whose first payment failed', async ({ page, server, openApp }) => {
  const buyer = await openFilledCart({ page, server, openApp }, [[END_MILL, 10]]);
  await openCheckout(page);
  await getPayButton(page).click();
  await finishPayment(page, 'Fail');
  await expect(page.getByText('The payment failed')).toBeVisible();

  await getButton(page, 'Retry payment').click();
  await finishPayment(page, 'Pay successfully');

  await expect(page.getByText(/^Payment received/)).toBeVisible();
  await expect.poll(async () => (await buyer.get('/orders')).items).toMatchObject([{ status: 'placed' }]);
});

test('a restart during payment reopens the same order', async ({ page, server, openApp }) => {
  const buyer = await openFilledCart({ page, server, openApp }, [[END_MILL, 10]]);
  await openCheckout(page);
  await getPayButton(page).click();
  await page.getByRole('dialog', { name: 'Test payment' }).waitFor();

  await page.reload();

  await expect(page.getByText('We have not received your payment')).toBeVisible();
  await expect.poll(async () => (await buyer.get('/orders')).items).toHaveLength(1);
});

test('a restart after a lost checkout response resumes the same order', async ({ page, server, openApp }) => {
  const buyer = await openFilledCart({ page, server, openApp }, [[END_MILL, 10]]);
  await openCheckout(page);
  await page.route(`${server.url}/orders`, (route) => route.fetch().then(() => route.abort()));
  await getPayButton(page).click();
  await page.getByText('Your order is not confirmed yet').waitFor();
  await page.unrouteAll();

  await page.reload();
  await getButton(page, 'Continue with this order').click();
  await finishPayment(page, 'Pay successfully');

  await expect(page.getByText(/^Payment received/)).toBeVisible();
  await expect.poll(async () => (await buyer.get('/orders')).items).toMatchObject([{ status: 'placed' }]);
});

test('an offline quantity drops to the stock that is left on reconnect', async ({ page, server, openApp }) => {
  const buyer = await openFilledCart({ page, server, openApp }, [[END_MILL, 2]]);
  await getCartQuantity(page, END_MILL).waitFor();
  await page.context().setOffline(true);
  await getCartQuantity(page, END_MILL).fill('10');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await server.runOperatorCommand('catalog', 'update', END_MILL.sku, '--seller', DELHI_SELLER_GSTIN, '--stock', '4');

  await page.context().setOffline(false);

  await expect(page.getByText('Only 4 in stock')).toBeVisible();
  await expect.poll(async () => (await buyer.get('/cart')).groups).toMatchObject([{ lines: [{ qty: 4 }] }]);
});
