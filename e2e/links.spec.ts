import { expect, test, TEST_LOGINS } from './support/fixtures';
import { stallRequests } from './support/network';
import { getButton, requestCode } from './support/signInSteps';

test("a seller's link opens once the verification has loaded", async ({ page, server, openApp }) => {
  const releaseRequests = await stallRequests(page, '/me');
  await openApp(await server.signIn(TEST_LOGINS.seller), { link: 'dhuri://company/own' });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();

  releaseRequests();

  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test("a buyer's link opens after sign-in", async ({ page, server, openApp }) => {
  await openApp(undefined, { link: 'dhuri://credit/own' });

  await requestCode(page, TEST_LOGINS.buyer.phone);
  await page.getByLabel('6-digit code').fill(await server.getSmsCode(TEST_LOGINS.buyer.phone));

  await expect(page.getByRole('heading', { name: 'Credit statement' })).toBeVisible();
});
