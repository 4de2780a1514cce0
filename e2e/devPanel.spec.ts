import { expect, test, TEST_LOGINS } from './support/fixtures';

test.beforeEach(({ openApp }) => openApp(undefined, { settings: { hidePanel: 'false' } }));

test('the dev panel shows the SMS code that was just sent', async ({ page, server }) => {
  await page.getByLabel('Mobile number').fill('8100000099');
  await page.getByLabel('Mobile number').press('Enter');

  await expect(page.getByText(/^SMS \d{6}$/)).toBeVisible();
  await expect(page.getByText(`SMS ${await server.getSmsCode('8100000099')}`)).toBeVisible();
});

test('the dev panel signs in with a test login', async ({ page }) => {
  await page.getByRole('button', { name: 'Open test logins' }).click();
  await page.getByRole('button', { name: TEST_LOGINS.buyer.label }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
