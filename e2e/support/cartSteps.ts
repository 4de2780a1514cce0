import { getButton } from './signInSteps';

export const DELHI_SELLER_GSTIN = '07ZZZCY4101A1Z9';
/** From a Delhi seller: ₹500, or ₹450 from 10 pieces. */
export const END_MILL = { sku: 'YAM-EM-002', name: 'Carbide End Mill 6 mm, 4 Flute, TiAlN', seller: 'Yamunika' };
/** From a Maharashtra seller. */
export const HELMET = { sku: 'SAH-SH-001', name: 'Safety Helmet with Ratchet, Yellow', seller: 'Sahyagiri' };

export async function findProductId(account, { name, seller }) {
  const { items } = await account.get(`/products?q=${encodeURIComponent(name)}`);
  return items.find((item) => item.name === name && item.seller.name.startsWith(seller)).id;
}

/** Each line is `[product, qty]`. */
export async function fillCart(account, lines) {
  const edits = lines.map(async ([product, qty]) => ({ productId: await findProductId(account, product), qty }));
  return account.patch('/cart', { lines: await Promise.all(edits) });
}

export async function openCart(page) {
  await page.getByRole('button', { name: /^Cart, / }).click();
  await page.getByRole('heading', { name: 'Cart', exact: true }).waitFor();
}

export async function openCheckout(page) {
  await getButton(page, 'Checkout').click();
  await page.getByRole('radio', { name: /Pay online/ }).waitFor();
}

export const getPayButton = (page) => page.getByRole('button', { name: /^Pay ₹/ });

/** `outcome` is the label of a button in the test payment sheet. */
export async function finishPayment(page, outcome) {
  await page.getByRole('dialog', { name: 'Test payment' }).getByRole('button', { name: outcome, exact: true }).click();
}

/** Screens lower in the stack stay in the document, hidden. */
export const getVisibleText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
