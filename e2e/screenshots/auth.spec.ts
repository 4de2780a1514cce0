import { expect, test } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { captureContent, captureState } from '../support/screenshots';
import { fillCompany, getButton, NEW_PHONE, requestCode } from '../support/signInSteps';

const SELLER_COMPANY = { kind: 'seller', legalName: 'Okhla Abrasives and Industrial Supplies Pvt Ltd' };

test('sign-in', async ({ page, openApp }) => {
  await openApp();
  await page.getByLabel('Mobile number').fill('98765 43210');
  await captureContent(page, 'auth-sign-in');

  await page.getByLabel('Mobile number').fill('98765');
  await getButton(page, 'Send code').click();
  await captureState(page, 'auth-sign-in-invalid');

  await failRequests(page, '/auth/otp/request', { status: 502, code: 'sms_unavailable' });
  const releaseRequests = await stallRequests(page, '/auth/otp/request');
  await page.getByLabel('Mobile number').fill('98765 43210');
  await getButton(page, 'Send code').click();
  await captureState(page, 'auth-sign-in-submitting');
  releaseRequests();
  await page.getByText('We could not send the SMS').waitFor();
  await captureState(page, 'auth-sign-in-error');

  await getButton(page, 'Language, English').click();
  await captureState(page, 'auth-language-sheet');
});

test('sign-in offline', async ({ page, context, openApp }) => {
  await openApp();
  await page.getByLabel('Mobile number').fill('98765 43210');
  await context.setOffline(true);
  await getButton(page, 'Send code').click();
  await page.getByText('Dhuri cannot be reached').waitFor();
  await captureState(page, 'auth-sign-in-offline');
});

test('code entry', async ({ page, context, server, openApp }) => {
  await openApp();
  await requestCode(page);
  await page.getByLabel('6-digit code').fill('482');
  await captureContent(page, 'auth-code');

  await context.setOffline(true);
  await page.getByText('You are offline').last().waitFor();
  await captureState(page, 'auth-code-offline');
  await context.setOffline(false);
  await expect(page.getByText('You are offline')).toHaveCount(0);

  const wrongCode = (await server.getSmsCode(NEW_PHONE)) === '000000' ? '111111' : '000000';
  for (const remainingTryCount of [4, 3, 2, 1]) {
    await page.getByLabel('6-digit code').fill(wrongCode);
    await page.getByText(`You have ${remainingTryCount}`).waitFor();
  }
  await captureState(page, 'auth-code-invalid');

  const releaseRequests = await stallRequests(page, '/auth/otp/verify');
  await page.getByLabel('6-digit code').fill(wrongCode);
  await captureState(page, 'auth-code-submitting');

  releaseRequests();
  await page.getByText('This number is locked').waitFor();
  await captureState(page, 'auth-code-locked');
});

test('role and company setup', async ({ page, context, server, openApp }) => {
  await openApp(await server.signIn({ phone: NEW_PHONE }));
  await getButton(page, 'Continue').waitFor();
  await captureContent(page, 'auth-role');

  await getButton(page, 'Continue').click();
  await fillCompany(page);
  await expect(page.getByLabel('City')).not.toBeEmpty();
  await captureContent(page, 'auth-company');

  await fillCompany(page, { gstin: '07ZZZCZ9999Z1ZA', pincode: '012345' });
  await getButton(page, 'Start buying').click();
  await captureState(page, 'auth-company-invalid');

  await failRequests(page, '/companies');
  const releaseRequests = await stallRequests(page, '/companies');
  await fillCompany(page, { pincode: '411026' });
  await getButton(page, 'Start buying').click();
  await captureState(page, 'auth-company-submitting');

  releaseRequests();
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'auth-company-error');

  await context.setOffline(true);
  await page.getByText('You are offline').last().waitFor();
  await captureState(page, 'auth-company-offline');
});

test('company setup of a seller', async ({ page, server, openApp }) => {
  await openApp(await server.signIn({ phone: NEW_PHONE }));
  await page.getByRole('radio', { name: /^Seller/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Send for verification').waitFor();
  await captureContent(page, 'auth-company-seller');
});

test('invitation', async ({ page, context, server, openApp }) => {
  const manager = await server.signUp();
  await manager.post('/team/invitations', { phone: NEW_PHONE });
  await openApp(await server.signIn({ phone: NEW_PHONE }));
  await getButton(page, 'Join company').waitFor();
  await captureContent(page, 'auth-invitation');

  await getButton(page, 'Decline').click();
  await captureState(page, 'auth-invitation-decline');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Join company').click();
  await page.getByText('Fill this in.').waitFor();
  await captureState(page, 'auth-invitation-invalid');

  await failRequests(page, '/invitations/*/accept');
  const releaseRequests = await stallRequests(page, '/invitations/*/accept');
  await page.getByLabel('Your name').fill('Meera Nair');
  await getButton(page, 'Join company').click();
  await captureState(page, 'auth-invitation-submitting');
  releaseRequests();
  await page.getByText('Something went wrong').waitFor();
  await captureState(page, 'auth-invitation-error');

  await expect(page.getByText('Something went wrong')).toBeHidden();
  await context.setOffline(true);
  await page.getByText('Connect to join or decline').waitFor();
  await captureState(page, 'auth-invitation-offline');
});

test('verification pending', async ({ page, server, openApp }) => {
  await openApp(await server.signUp(SELLER_COMPANY));
  await page.getByText('Verification pending').waitFor();
  await captureContent(page, 'auth-verification-pending');

  await getButton(page, 'Check status').click();
  await page.getByText('still being checked').waitFor();
  await captureState(page, 'auth-verification-toast');

  await expect(page.getByText('still being checked')).toBeHidden();
  await page.context().setOffline(true);
  await page.getByText('You are offline').waitFor();
  await captureState(page, 'auth-verification-offline');
});

test('verification while the company loads or fails to', async ({ page, server, openApp }) => {
  await failRequests(page, '/me');
  const releaseRequests = await stallRequests(page, '/me');
  await openApp(await server.signUp(SELLER_COMPANY));
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureState(page, 'auth-verification-loading');

  releaseRequests();
  await getButton(page, 'Retry').waitFor();
  await captureState(page, 'auth-verification-error');
});

test('verification rejected', async ({ page, server, openApp }) => {
  const rejection = {
    verification: 'rejected',
    rejectionReason: 'The legal name does not match the GST registration.',
  };
  await editResponses(page, '/me', (me) => ({ ...me, company: { ...me.company, ...rejection } }));
  await openApp(await server.signUp(SELLER_COMPANY));
  await getButton(page, 'Correct details').waitFor();
  await captureContent(page, 'auth-verification-rejected');

  await getButton(page, 'Correct details').click();
  await captureContent(page, 'auth-company-correction');

  await getButton(page, 'Send again').click();
  await page.getByText('already being checked').waitFor();
  await captureState(page, 'auth-company-correction-error');
});
