import { addColleague, openAccountRow } from '../support/account';
import { openLink, test, TEST_LOGINS } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { goBack, pressButton, waitForText } from '../support/pageSteps';
import { captureContent, captureState } from '../support/screenshots';

const LONG_NAME =
  'Shree Venkateshwara Precision Carbide Tools, Dies, Moulds and Industrial Engineering Supplies (India) Private Limited';

test("a buyer's account, credit and company", async ({ page, server, openApp }) => {
  await openApp(await server.signIn(TEST_LOGINS.buyer));
  await openAccountRow(page);
  await waitForText(page, 'Credit available');
  await captureContent(page, 'account-buyer');

  await pressButton(page, /Credit available/);
  await waitForText(page, /^Balance ₹/);
  await captureContent(page, 'account-credit');
  await goBack(page);

  await pressButton(page, /07ZZZ/);
  await captureContent(page, 'account-company');
  await goBack(page);

  await pressButton(page, 'Your profile');
  await captureContent(page, 'account-profile');
  await goBack(page);

  await pressButton(page, /^Language/);
  await captureState(page, 'account-language');
  await page.getByRole('radio', { name: 'English' }).click();

  await pressButton(page, 'Sign out');
  await captureState(page, 'account-sign-out');
  await pressButton(page, 'Cancel');

  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'account-buyer-offline');
});

test('legal texts, the grievance contact and deletion', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await openAccountRow(page, 'Terms of use');
  await captureContent(page, 'account-terms');
  await goBack(page);

  await pressButton(page, 'Privacy policy');
  await page.getByText('grievance@example.com').scrollIntoViewIfNeeded();
  await captureState(page, 'account-privacy-end');
  await goBack(page);

  await pressButton(page, 'Grievance contact');
  await captureContent(page, 'account-grievance');
  await goBack(page);

  await pressButton(page, 'Delete my data');
  await captureContent(page, 'account-delete');
  await page.context().setOffline(true);
  await waitForText(page, /Connect to delete your data/);
  await captureState(page, 'account-delete-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Delete my data');
  await captureState(page, 'account-delete-confirm');

  const stopFailing = await failRequests(page, '/me/deletion-request');
  const releaseRequests = await stallRequests(page, '/me/deletion-request');
  await pressButton(page, 'Delete for good');
  await captureState(page, 'account-delete-submitting');
  releaseRequests();
  await waitForText(page, /Something went wrong/);
  await captureState(page, 'account-delete-error');

  await stopFailing();
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete for good');
  await waitForText(page, 'Your data is being deleted');
  await captureState(page, 'account-delete-done');
});

test("a seller's account", async ({ page, server, openApp }) => {
  await openApp(await server.signIn(TEST_LOGINS.seller));
  await openAccountRow(page);
  await captureContent(page, 'account-seller');

  await pressButton(page, /Yamunika/);
  await captureContent(page, 'account-company-seller');

  await editResponses(page, '/me', (me) => ({ ...me, company: { ...me.company, categories: [] } }));
  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'account-company-offline');

  await page.context().setOffline(false);
  await waitForText(page, /has not set your categories/);
  await captureContent(page, 'account-company-no-categories');
});

test('a long name, no credit, and overdue credit in crores', async ({ page, server, openApp }) => {
  await openApp(await server.signUp({ legalName: LONG_NAME }));
  await openAccountRow(page);
  await waitForText(page, 'Not set up');
  await captureState(page, 'account-buyer-no-credit');

  await pressButton(page, /^Credit terms/);
  await captureState(page, 'account-credit-empty');

  const due = { orderId: 'order', sellerName: LONG_NAME, outstandingPaise: 2_000_000_050, dueDate: '2026-12-22' };
  await editResponses(page, '/credit', () => ({
    account: {
      limitPaise: 5_000_000_000,
      usedPaise: 2_000_000_050,
      availablePaise: 2_999_999_950,
      overduePaise: 2_000_000_050,
      creditDays: 45,
    },
    dues: Array.from({ length: 300 }, (_, index) => ({
      ...due,
      ...(index > 0 && { sellerName: 'Yamunika Tooling', outstandingPaise: 531_000, dueDate: null }),
      subOrderId: String(index),
      reference: `DH-${10_482 + index}`,
      isOverdue: index === 0,
    })),
  }));
  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await page.context().setOffline(false);
  await waitForText(page, 'No credit orders yet');
  await captureContent(page, 'account-credit-overdue');

  await pressButton(page, 'See all');
  await waitForText(page, 'Order DH-10490');
  await captureContent(page, 'account-credit-dues');

  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'account-credit-dues-offline');
});

test('the team', async ({ page, server, openApp }) => {
  const manager = await server.signUp({ userName: 'Anil Rao' });
  await addColleague(server, manager, { phone: '+919812345678', userName: 'Meera Joshi' });
  await addColleague(server, manager, { phone: '+919812345679', userName: 'Venkata Subrahmanyam Chandrasekharan' });
  await manager.post('/team/invitations', { phone: '+919900011122' });
  await openApp(manager);
  await openAccountRow(page, 'Team');
  await waitForText(page, 'Meera Joshi');
  await captureContent(page, 'account-team');

  await pressButton(page, 'Remove Meera Joshi');
  await captureState(page, 'account-team-remove');
  await pressButton(page, 'Keep');

  await pressButton(page, 'Invite a colleague');
  await captureContent(page, 'account-team-invite');
  await pressButton(page, 'Send invitation');
  await captureState(page, 'account-team-invite-invalid');

  const releaseRequests = await stallRequests(page, '/team/invitations');
  await page.getByLabel('Mobile number').fill('98123 45678');
  await pressButton(page, 'Send invitation');
  await captureState(page, 'account-team-invite-submitting');

  releaseRequests();
  await waitForText(page, /already in your team/);
  await captureState(page, 'account-team-invite-error');

  await page.context().setOffline(true);
  await captureState(page, 'account-team-invite-offline');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Discard');
  await waitForText(page, /Connect to change your team/);
  await captureState(page, 'account-team-offline');
});

test('addresses', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const address = { line1: 'Plot 62, MIDC Bhosari', city: 'Pune', pincode: '411026' };
  await buyer.post('/addresses', { ...address, label: 'Unit 2', contactName: 'Stores', contactPhone: '9812345678' });
  await buyer.post('/addresses', { ...address, label: LONG_NAME });
  await openApp(buyer, { settings: { locationPermission: 'blocked' } });
  await openAccountRow(page, 'Addresses');
  await waitForText(page, 'Unit 2');
  await captureContent(page, 'addresses-list');

  await pressButton(page, 'Delete Unit 2');
  await captureState(page, 'addresses-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit Unit 2');
  await captureContent(page, 'addresses-form');
  await page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await captureState(page, 'addresses-form-contact');
  await pressButton(page, /^State/);
  await captureState(page, 'addresses-form-state');
  await page.getByRole('radio', { name: 'Maharashtra' }).click();

  await failRequests(page, '/addresses/*');
  const releaseRequests = await stallRequests(page, '/addresses/*');
  await pressButton(page, 'Save address');
  await captureState(page, 'addresses-form-submitting');
  releaseRequests();
  await waitForText(page, /Something went wrong/);
  await captureState(page, 'addresses-form-error');
  await goBack(page);

  await pressButton(page, 'Add an address');
  await pressButton(page, 'Use my location');
  await captureState(page, 'addresses-form-location-blocked');
  await pressButton(page, 'Save address');
  await waitForText(page, 'Fill this in.');
  await captureState(page, 'addresses-form-invalid');

  await page.context().setOffline(true);
  await waitForText(page, /Connect to save this address/);
  await captureState(page, 'addresses-form-offline');
});

for (const { name, row, path } of [
  { name: 'account-team', row: /^Team/, path: '/team' },
  { name: 'account-credit', row: /^Credit terms/, path: '/credit' },
  { name: 'addresses-list', row: /^Addresses/, path: '/addresses' },
  { name: 'account-grievance', row: /^Grievance contact/, path: '/grievance-contact' },
]) {
  test(`${name} while it loads and after it fails to`, async ({ page, server, openApp }) => {
    await failRequests(page, path);
    const releaseRequests = await stallRequests(page, path);
    await openApp(await server.signUp());
    await openAccountRow(page);
    await pressButton(page, row);
    await captureState(page, `${name}-loading`);

    releaseRequests();
    await waitForText(page, /Something went wrong/);
    await captureState(page, `${name}-error`);
  });
}

test('the account and the company while they load and after they fail to', async ({ page, server, openApp }) => {
  await failRequests(page, '/me');
  const releaseRequests = await stallRequests(page, '/me');
  await openApp(await server.signUp());
  await openAccountRow(page);
  await captureState(page, 'account-buyer-loading');
  await openLink(page, 'dhuri://company/details');
  await waitForText(page, 'Company details');
  await captureState(page, 'account-company-loading');

  releaseRequests();
  await waitForText(page, 'This did not load');
  await captureState(page, 'account-company-error');
  await goBack(page);
  await captureState(page, 'account-buyer-error');
});

test('the profile form while it is invalid, saving, refused and offline', async ({ page, server, openApp }) => {
  await openApp(await server.signUp({ userName: 'Anil Rao' }));
  await openAccountRow(page, 'Your profile');
  await page.getByLabel('Your name').fill('');
  await pressButton(page, 'Save');
  await captureState(page, 'account-profile-invalid');

  await failRequests(page, '/me');
  const releaseRequests = await stallRequests(page, '/me');
  await page.getByLabel('Your name').fill('Anil K Rao');
  await pressButton(page, 'Save');
  await captureState(page, 'account-profile-submitting');

  releaseRequests();
  await waitForText(page, /Something went wrong/);
  await captureState(page, 'account-profile-error');

  await page.context().setOffline(true);
  await waitForText(page, /You are offline/);
  await captureState(page, 'account-profile-offline');
});
