import { expect, test } from '../support/fixtures';
import { captureContent, captureState } from '../support/screenshots';
import { getButton, getPincodeChip } from '../support/signInSteps';

test('Home of a new buyer, and the pin code sheet', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await page.getByText('110001 New Delhi').waitFor();
  await captureState(page, 'home-empty');

  await getPincodeChip(page).click();
  await expect(getButton(page, 'Deliver here')).toBeInViewport();
  await page.getByLabel('Or enter a pin code').fill('411026');
  await page.getByText('Pune, Maharashtra').waitFor();
  await captureContent(page, 'home-pincode-sheet');

  await page.getByLabel('Or enter a pin code').fill('012345');
  await getButton(page, 'Deliver here').click();
  await captureState(page, 'home-pincode-sheet-invalid');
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
