import { openAccountRow } from './support/account';
import { expect, test } from './support/fixtures';
import { createLongOrder, serveLongMonth } from './support/longLists';
import { goBack, pressButton, waitForText } from './support/pageSteps';

const MAX_MOUNTED_ROW_COUNT = 120;
const SCROLL_INTERVAL_MS = 100;

/** Scrolls to the last of `rows` again and again, because a virtualised list mounts its rows in batches. */
function scrollUntilMounted(rows, targetRow) {
  return expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView());
    expect(await targetRow.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [SCROLL_INTERVAL_MS] });
}

async function expectVirtualisedLines(page) {
  const rows = page.getByText(/^Item \d+ of 200$/);
  await scrollUntilMounted(rows, page.getByText('Item 200 of 200'));
  await expect.poll(() => rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
}

test('a buyer scrolls to line 200 of a shipment, and distant lines unmount', async ({ page, server, openApp }) => {
  const { buyer, orderId } = await createLongOrder(page, server);
  await openApp(buyer, { link: `dhuri://orders/${orderId}` });

  await pressButton(page, 'See all 200 items');

  await expectVirtualisedLines(page);
});

test('a seller scrolls to line 200 of an order, and distant lines unmount', async ({ page, server, openApp }) => {
  const { seller, subOrderId } = await createLongOrder(page, server);
  await openApp(seller, { link: `dhuri://seller-orders/${subOrderId}` });

  await pressButton(page, 'See all 200 items');

  await expectVirtualisedLines(page);
});

test('a claim keeps its text while the buyer looks through the 200 lines', async ({ page, server, openApp }) => {
  const { buyer, orderId } = await createLongOrder(page, server);
  await openApp(buyer, { link: `dhuri://orders/${orderId}` });

  await pressButton(page, 'Report problem');
  await page.getByRole('radio', { name: 'Damaged goods' }).click();
  await page.getByRole('textbox', { name: 'Describe the problem' }).fill('Item 137 is chipped.');
  await pressButton(page, 'See the items');
  await waitForText(page, 'Item 1 of 200');
  await goBack(page);
  await pressButton(page, 'Send report');

  await waitForText(page, /^Dhuri is reviewing your report/);
  await expect(page.getByText('Item 137 is chipped.').last()).toBeVisible();
});

test('a month of 3,000 invoices loads page by page, and distant rows unmount', async ({ page, server, openApp }) => {
  await serveLongMonth(page);
  await openApp(await server.signUp());
  await openAccountRow(page, 'GST invoices');
  await pressButton(page, /^Mar 2026/);
  const rows = page.getByText(/^YT\/\d+/);

  await scrollUntilMounted(rows, page.getByText(/^YT\/12\d\d/));

  await expect.poll(() => rows.count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
