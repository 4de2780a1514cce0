import { SAMPLE_GSTIN } from '../../server/dev/test-logins';

export const NEW_PHONE = '9876543210';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function requestCode(page, phone = NEW_PHONE) {
  await page.getByLabel('Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').waitFor();
}

export async function fillCompany(page, { gstin = SAMPLE_GSTIN, pincode = '110001' } = {}) {
  await page.getByLabel('Your name').fill('Test Buyer');
  await page.getByLabel('Legal name').fill('Narela Precision Works');
  await page.getByLabel('GSTIN').fill(gstin);
  await page.getByLabel('Billing address').fill('12, Barakhamba Road');
  await page.getByLabel('Pin code').fill(pincode);
}

export function getPincodeChip(page) {
  return page.getByRole('button', { name: /^Deliver to/ });
}
