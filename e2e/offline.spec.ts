import { END_MILL, fillCart, getVisibleText, HELMET } from './support/cartSteps';
import { expect, test } from './support/fixtures';
import { createPaidOrder } from './support/fulfilment';
import { getButton } from './support/signInSteps';

/** Leaves the browser's storage with a buyer's orders and a filled cart. */
async function cacheOrdersAndCart({ page, server, openApp }) {
  const buyer = await server.signUp();
  const order = await createPaidOrder(server, buyer, { [END_MILL.sku]: 10 });
  await fillCart(buyer, [[HELMET, 1]]);
  await openApp(buyer);
  for (const text of [order.subOrders[0].id, 'Sahyagiri']) {
    await page.waitForFunction((expected) => localStorage.getItem('queryCache')?.includes(expected), text);
  }
  return order;
}

test('acceptance 10: in airplane mode Orders shows the cached list with a banner, and Checkout is disabled', async ({
  page,
  server,
  openApp,
}) => {
  const order = await cacheOrdersAndCart({ page, server, openApp });

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Orders' }).click();

  await expect(page.getByRole('button', { name: order.reference })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You are offline. Showing what was saved at');
  await getButton(page, 'Cart, 1 item').click();
  await expect(getButton(page, 'Checkout')).toBeDisabled();
});

test('a cold start with an unreachable server opens a prefetched order, and recovers by itself', async ({
  page,
  server,
  openApp,
}) => {
  const order = await cacheOrdersAndCart({ page, server, openApp });
  await page.route(`${server.url}/**`, (route) => route.abort());

  await page.reload();
  await page.getByRole('button', { name: order.reference }).click();

  await expect(page.getByRole('listitem', { name: 'Shipped, not yet' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You are offline.');
  await page.unrouteAll();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Home is usable from a warm cache before any response arrives', async ({ page, server, openApp }) => {
  const order = await cacheOrdersAndCart({ page, server, openApp });
  await page.route(`${server.url}/**`, () => undefined);

  await page.reload({ waitUntil: 'commit' });

  await expect(page.getByRole('button', { name: order.reference })).toBeVisible();
  await expect(getButton(page, 'Cart, 1 item')).toBeVisible();
  await expect(getVisibleText(page, /The connection is slow/)).toBeVisible();
});

test('Home is complete after one round of parallel requests from a cold cache', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const order = await createPaidOrder(server, buyer, { [END_MILL.sku]: 10 });
  await fillCart(buyer, [[HELMET, 1]]);
  const heldRoutes = [];
  await page.route(`${server.url}/**`, (route) =>
    route.request().method() === 'GET' ? heldRoutes.push(route) : route.continue(),
  );
  await openApp(buyer);
  await expect(getVisibleText(page, /The connection is slow/)).toBeVisible();

  // Requests of any later round stay unanswered.
  await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));

  await expect(page.getByRole('button', { name: order.reference })).toBeVisible();
  await expect(getButton(page, 'Cart, 1 item')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Deliver to.*110001/ })).toBeVisible();
});
