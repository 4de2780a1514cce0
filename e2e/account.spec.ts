import { addColleague, openAccountRow } from './support/account';
import { expect, test } from './support/fixtures';

const COLLEAGUE = { phone: '+919812345678', userName: 'Meera Joshi' };

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test("a colleague who accepts an invitation appears in the manager's open team list", async ({
  page,
  secondPage,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await openAccountRow(page, 'Team');
  await pressButton(page, 'Invite a colleague');
  await page.getByLabel('Mobile number').fill('98123 45678');
  await pressButton(page, 'Send invitation');
  await expect(page.getByText(/^Can join until/)).toBeVisible();

  await openApp(await server.signIn(COLLEAGUE), { page: secondPage });
  await secondPage.getByLabel('Your name').fill(COLLEAGUE.userName);
  await pressButton(secondPage, 'Join company');

  await expect(secondPage.getByRole('tab', { name: /^Home/ })).toBeVisible();
  await expect(page.getByText(COLLEAGUE.userName)).toBeVisible();
});

test("removing a colleague signs out the colleague's open app", async ({ page, secondPage, server, openApp }) => {
  const manager = await server.signUp();
  await openApp(await addColleague(server, manager, COLLEAGUE), { page: secondPage });
  await openAccountRow(secondPage);
  await openApp(manager);
  await openAccountRow(page, 'Team');

  await pressButton(page, `Remove ${COLLEAGUE.userName}`);
  await pressButton(page, 'Remove from team');

  await expect(secondPage.getByText('Sign in or create account')).toBeVisible();
});

test('a new default address comes first in the list', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await openAccountRow(page, 'Addresses');
  await pressButton(page, 'Add an address');

  await page.getByLabel('Name of this place').fill('Unit 2');
  await page.getByLabel('Plot, street and area').fill('Plot 62, MIDC Bhosari');
  await page.getByRole('textbox', { name: 'Pin code' }).fill('411026');
  await page.getByText('Maharashtra').waitFor();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Save address');

  await expect(page.getByText('Unit 2').locator('..')).toContainText('Default');
  await expect(page.getByText(/Pune 411026, Maharashtra/)).toBeVisible();
});

test('deletion signs out, clears the device and revokes the session', async ({ page, server, openApp }) => {
  const buyer = await server.signUp({ userName: 'Vasudha Rao' });
  const readDeviceStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(buyer);
  await openAccountRow(page, 'Delete my data');
  await expect.poll(readDeviceStorage).toContain('Vasudha Rao');

  await page.getByRole('button', { name: 'Delete my data' }).last().click();
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Sign in or create account')).toBeVisible();
  await expect.poll(readDeviceStorage).not.toContain('Vasudha Rao');
  await expect(buyer.get('/me')).rejects.toThrow('401');
});
