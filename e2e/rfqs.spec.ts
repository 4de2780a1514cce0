import { expect, openLink, test, TEST_LOGINS } from './support/fixtures';
import { createRfq, getDateAfterDays, sendQuote } from './support/rfqs';

async function acceptQuote(page, amount) {
  await page.getByRole('button', { name: `Accept Yamunika's quote · ${amount}` }).click();
  await page.getByRole('button', { name: 'Accept quote', exact: true }).click();
}

test('acceptance 8: a seller quotes for an RFQ, the buyer is notified, and accepting adds lines at the quoted prices', async ({
  page,
  secondPage: sellerPage,
  server,
  openApp,
}) => {
  await openApp(await server.signUp());
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await page.getByRole('button', { name: 'Request quotes' }).click();
  await page.getByLabel('Title').fill('Reamers for gear housing');
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('radio', { name: 'Cutting tools' }).click();
  await page.getByLabel('Description').fill('HSS reamer 12 mm H7');
  await page.getByLabel('Quantity').fill('50');
  await page.getByRole('button', { name: /^Needed by/ }).click();
  await page.getByLabel('Needed by', { exact: true }).fill(getDateAfterDays(15));
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText(/We will notify you of each quote/)).toBeVisible();

  await openApp(await server.signIn(TEST_LOGINS.seller), { page: sellerPage });
  await sellerPage.getByRole('tab', { name: /^Open RFQs/ }).click();
  await sellerPage.getByRole('button', { name: 'Send quote for Reamers for gear housing' }).click();
  await sellerPage.getByLabel(/^Unit price/).fill('620');
  await sellerPage.getByLabel(/^HSN/).fill('82076010');
  await sellerPage.getByLabel('Lead time').fill('7');
  await sellerPage.getByRole('button', { name: 'Send quote', exact: true }).click();

  await expect(page.getByRole('cell', { name: 'Yamunika Tooling, ₹620' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: /Yamunika Tooling quoted ₹36,580/ }).click();
  await acceptQuote(page, '₹36,580');

  await expect(page.getByRole('heading', { name: 'Cart' })).toBeVisible();
  await expect(page.getByText('₹31,000', { exact: true })).toBeVisible();
  await expect(page.getByText('₹620 / piece').last()).toBeVisible();
});

test('an accepted quote is ordered through checkout at its compared total', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const rfq = await createRfq(buyer);
  await sendQuote(await server.signIn(TEST_LOGINS.seller), rfq);
  await openApp(buyer, { link: `dhuri://rfqs/${rfq.id}` });

  await acceptQuote(page, '₹36,580');
  await page.getByRole('button', { name: 'Checkout' }).click();
  await page.getByRole('button', { name: /^Pay ₹36,580/ }).click();
  await page.getByRole('button', { name: 'Pay successfully' }).click();

  await expect
    .poll(async () => (await buyer.get('/orders')).items)
    .toMatchObject([{ status: 'placed', totalPaise: 3_658_000 }]);
  await expect(page.getByRole('heading', { name: /DH-\d+/ })).toBeVisible();
  await openLink(page, `dhuri://rfqs/${rfq.id}`);
  await expect(page.getByRole('button', { name: 'View order' })).toBeVisible();
});

test('a quote that is revised during the confirmation is not accepted', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const seller = await server.signIn(TEST_LOGINS.seller);
  const rfq = await createRfq(buyer);
  await sendQuote(seller, rfq);
  await openApp(buyer, { link: `dhuri://rfqs/${rfq.id}` });
  await page.getByRole('button', { name: /^Accept Yamunika's quote/ }).click();

  await sendQuote(seller, rfq, [70_000]);
  await page.getByRole('button', { name: 'Accept quote', exact: true }).click();

  await expect(page.getByText(/The seller has just revised this quote/)).toBeVisible();
  await expect(page.getByRole('button', { name: "Accept Yamunika's quote · ₹41,300" })).toBeVisible();
});

test('the comparison is shared as an .xlsx file', async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const rfq = await createRfq(buyer);
  await sendQuote(await server.signIn(TEST_LOGINS.seller), rfq);
  await openApp(buyer, { link: `dhuri://rfqs/${rfq.id}` });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /^Share the comparison/ }).click();

  expect((await download).suggestedFilename()).toBe(`${rfq.reference}-comparison.xlsx`);
});
