import { expect, openLink, test, TEST_LOGINS } from './support/fixtures';
import { editResponses } from './support/network';
import { pressButton } from './support/pageSteps';
import {
  createLongRfq,
  createRfq,
  getDateAfterDays,
  LONG_LIST,
  openLongComparison,
  scrollItemList,
  sendQuote,
} from './support/rfqs';
import { scrollListTo } from './support/scrollListTo';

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

test.describe('with 200 items', () => {
  async function openRevision({ page, server, openApp }) {
    const { seller, link } = await createLongRfq(server);
    await openApp(seller, { link });
    await pressButton(page, 'Revise quote');
    await page.getByLabel(/^Unit price/).waitFor();
  }

  async function openPrefilledForm({ page, server, openApp }, items = LONG_LIST) {
    const buyer = await server.signUp();
    const rfq = await createRfq(buyer);
    await editResponses(page, '/rfqs/*', (body) => ({ ...body, status: 'expired', items }));
    await openApp(buyer, { link: `dhuri://rfqs/${rfq.id}` });
    await pressButton(page, 'Request again');
    await page.getByLabel('Title').waitFor();
  }

  const scrollToLastItem = (page) => scrollListTo(page, page.getByText(/^HSS reamer 200 mm/));
  const getLeft = async (locator) => (await locator.boundingBox()).x;

  test('a typed price survives the unmounting of its line', async ({ page, server, openApp }) => {
    await openRevision({ page, server, openApp });
    const priceField = page.getByLabel('Unit price, HSS reamer 200 mm H7');
    await pressButton(page, 'Skip to lead time');
    await pressButton(page, /HSS reamer 200 mm/);
    await priceField.fill('777');

    await scrollItemList(page, 0);
    await pressButton(page, /HSS reamer 3 mm/);
    await expect(page.getByText('HSS reamer 200 mm H7')).toHaveCount(0);
    await pressButton(page, 'Skip to lead time');
    await pressButton(page, /HSS reamer 200 mm/);

    await expect(priceField).toHaveValue('777');
  });

  test('submitting scrolls to an invalid line 180 that is not mounted', async ({ page, server, openApp }) => {
    await openPrefilledForm({ page, server, openApp }, LONG_LIST.with(179, { ...LONG_LIST[179], qty: 0 }));
    await expect(page.getByRole('button', { name: /HSS reamer 180 mm/ })).toHaveCount(0);

    await pressButton(page, 'Send request');

    await expect(page.getByText(/^Enter a whole number from 1/)).toBeInViewport();
    await expect(page.getByLabel('Description')).toHaveValue('HSS reamer 180 mm H7');
  });

  test('submitting scrolls to an invalid field below the lines', async ({ page, server, openApp }) => {
    await openPrefilledForm({ page, server, openApp });

    await pressButton(page, 'Send request');

    await expect(page.getByRole('button', { name: /^Needed by/ })).toBeInViewport();
  });

  test('submitting scrolls to an invalid field above the lines', async ({ page, server, openApp }) => {
    await openPrefilledForm({ page, server, openApp });
    await page.getByLabel('Title').clear();
    await pressButton(page, 'Skip to delivery');
    await expect(page.getByLabel('Title')).not.toBeInViewport();

    await pressButton(page, 'Send request');

    await expect(page.getByLabel('Title')).toBeInViewport();
  });

  test("the next item's price takes the focus and stays in view", async ({ page, server, openApp }) => {
    const rfq = await createRfq(await server.signUp(), { items: LONG_LIST });
    await openApp(await server.signIn(TEST_LOGINS.seller), { link: `dhuri://rfqs/${rfq.id}` });
    await pressButton(page, /^Send quote$/);
    await pressButton(page, 'Skip to lead time');
    await pressButton(page, /HSS reamer 197 mm/);

    await pressButton(page, 'Next item');

    const priceField = page.getByLabel('Unit price, HSS reamer 198 mm H7');
    await expect(priceField).toBeFocused();
    await expect(priceField).toBeInViewport({ ratio: 1 });
  });

  test('one press reaches the delivery fields', async ({ page, server, openApp }) => {
    await openPrefilledForm({ page, server, openApp });

    await pressButton(page, 'Skip to delivery');

    await expect(page.getByRole('textbox', { name: 'Delivery pin code' })).toBeInViewport();
  });

  test('the comparison shows its totals without scrolling', async ({ page, server, openApp }) => {
    await openLongComparison({ page, server, openApp });

    await expect(page.getByRole('cell', { name: 'Sample Tools 1, ₹2,19,65,700' })).toBeInViewport();
  });

  test('the comparison unmounts the rows that are far from the viewport', async ({ page, server, openApp }) => {
    await openLongComparison({ page, server, openApp });

    await scrollToLastItem(page);

    await expect(page.getByText(/^HSS reamer 100 mm/)).toHaveCount(0);
  });

  test('a sideways drag moves the sellers, the totals and the prices together', async ({ page, server, openApp }) => {
    await openLongComparison({ page, server, openApp });
    const seller = page.getByRole('columnheader', { name: /Sample Tools 3/ });
    const cells = page.getByRole('cell', { name: /^Sample Tools 3,/ });
    await page.getByRole('columnheader').first().hover();
    const initialLeft = await getLeft(seller);

    await page.mouse.move(300, 450);
    await page.mouse.down();
    await page.mouse.move(100, 450, { steps: 10 });
    await page.mouse.up();
    await scrollToLastItem(page);

    expect(await getLeft(seller)).toBeLessThan(initialLeft);
    const cellLefts = await cells.evaluateAll((elements) => elements.map((cell) => cell.getBoundingClientRect().x));
    expect(new Set(cellLefts)).toEqual(new Set([await getLeft(seller)]));
  });

  test('the arrows bring further quotes into view', async ({ page, server, openApp }) => {
    await openLongComparison({ page, server, openApp });

    await pressButton(page, 'Next quotes');

    await expect(page.getByRole('radio', { name: /Sample Tools 4/ })).toBeInViewport({ ratio: 1 });
  });
});
