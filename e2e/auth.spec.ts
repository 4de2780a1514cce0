import { expect, test } from './support/fixtures';
import { fillCompany, getButton, getPincodeChip, NEW_PHONE, requestCode } from './support/signInSteps';

test('acceptance 1: a new buyer corrects an invalid GSTIN and reaches an empty Home', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await requestCode(page);
  await page.getByLabel('6-digit code').fill(await server.getSmsCode(NEW_PHONE));
  await page.getByRole('radio', { name: /^Buyer/ }).click();
  await getButton(page, 'Continue').click();

  await fillCompany(page, { gstin: '07ZZZCZ9999Z1ZA' });
  await getButton(page, 'Start buying').click();
  await expect(page.getByText('This GSTIN has a typing mistake.')).toBeVisible();

  await page.getByLabel('GSTIN').fill('07ZZZCZ9999Z1ZL');
  await expect(page.getByLabel('City')).not.toBeEmpty();
  await getButton(page, 'Start buying').click();

  await expect(getPincodeChip(page)).toContainText('110001');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await getButton(page, 'Cart, empty').click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('code entry survives a restart', async ({ page, server, openApp }) => {
  await openApp();
  await requestCode(page);

  await page.reload();
  await page.getByLabel('6-digit code').fill(await server.getSmsCode(NEW_PHONE));

  await expect(page.getByText('How will you use Dhuri?')).toBeVisible();
});

test('submitting scrolls the first invalid field into view', async ({ page, server, openApp }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await openApp(await server.signIn({ phone: NEW_PHONE }));
  await getButton(page, 'Continue').click();
  await fillCompany(page);
  await page.getByLabel('Your name').clear();
  await page.getByLabel('City').click();

  await getButton(page, 'Start buying').click();

  await expect(page.getByText('Fill this in.').first()).toBeInViewport();
  await expect(page.getByLabel('Your name')).toBeInViewport();
});

test('Terms open before sign-in', async ({ page, openApp }) => {
  await openApp();

  await page.getByRole('link', { name: 'Terms' }).click();

  await expect(page.getByRole('heading', { name: /Terms/ }).first()).toBeVisible();
});
