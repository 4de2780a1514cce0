import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { captureContent, captureState } from '../support/screenshots';
import { getButton, getPincodeChip } from '../support/signInSteps';

test('Home of a buyer with orders', async ({ page, context, server, openApp }) => {
  await openApp(await server.signIn(TEST_LOGINS.buyer));
  await getButton(page, 'See all orders').waitFor();
  await captureContent(page, 'home');

  await context.setOffline(true);
  await page.getByText('You are offline').waitFor();
  await captureState(page, 'home-offline');
});

test('Home while the orders load or fail to', async ({ page, server, openApp }) => {
  await failRequests(page, '/orders');
  const releaseRequests = await stallRequests(page, '/orders');
  await openApp(await server.signUp());
  await page.getByText('110001 New Delhi').waitFor();
  await captureState(page, 'home-loading');

  await page.getByText('The connection is slow').waitFor();
  await captureState(page, 'home-slow');

  releaseRequests();
  await page.getByText('Your orders did not load').waitFor();
  await captureState(page, 'home-error');
});

test('Home of a new buyer, and the pin code sheet', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await page.getByText('110001 New Delhi').waitFor();
  await captureState(page, 'home-empty');

  await getPincodeChip(page).click();
  await expect(getButton(page, 'Deliver here')).toBeInViewport();
  await page.getByLabel('Or enter a pin code').fill('411026');
  await page.getByText('Pune, Maharashtra').waitFor();
  await page.getByLabel('Or enter a pin code').blur();
  await captureContent(page, 'home-pincode-sheet');

  await page.getByLabel('Or enter a pin code').fill('012345');
  await getButton(page, 'Deliver here').click();
  await captureState(page, 'home-pincode-sheet-invalid');

  await page.getByLabel('Or enter a pin code').fill('999999');
  await page.getByLabel('Or enter a pin code').blur();
  await page.getByText('We do not know this pin code').waitFor();
  await captureState(page, 'home-pincode-sheet-unlisted');
});

test('the pin code sheet while it detects the location', async ({ page, context, server, openApp }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 18.63, longitude: 73.85 });
  await openApp(await server.signUp());
  await getPincodeChip(page).click();
  const releaseRequests = await stallRequests(page, '/nearest-pincode');
  await getButton(page, 'Use my location').click();
  await captureState(page, 'home-pincode-sheet-detecting');

  releaseRequests();
  await page.getByText('This is the nearest pin code').waitFor();
  await captureState(page, 'home-pincode-sheet-detected');
});

for (const locationPermission of ['denied', 'blocked']) {
  test(`the pin code sheet with the location permission ${locationPermission}`, async ({ page, server, openApp }) => {
    await openApp(await server.signUp(), { settings: { locationPermission } });
    await getPincodeChip(page).click();
    await getButton(page, 'Use my location').click();
    await page.getByLabel('Enter a pin code', { exact: true }).waitFor();
    await captureState(page, `home-pincode-sheet-${locationPermission}`);
  });
}
