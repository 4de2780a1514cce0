import { expect, test } from './support/fixtures';
import { getButton, getPincodeChip } from './support/signInSteps';

test('acceptance 11: the pin code 012345 is rejected', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await getPincodeChip(page).click();

  await page.getByLabel('Or enter a pin code').fill('012345');
  await getButton(page, 'Deliver here').click();

  await expect(page.getByText('A pin code has 6 digits and cannot start with 0.')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Close').click();
  await expect(getPincodeChip(page)).toContainText('110001');
});

test('Use my location finds the pin code nearest to the phone', async ({ page, context, server, openApp }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 18.63, longitude: 73.84 });
  await openApp(await server.signUp());
  await getPincodeChip(page).click();

  await getButton(page, 'Use my location').click();
  await expect(page.getByText('Pune, Maharashtra')).toBeVisible();
  await getButton(page, 'Deliver here').click();

  await expect(getPincodeChip(page)).toContainText(/41\d{4} Pune/);
});
