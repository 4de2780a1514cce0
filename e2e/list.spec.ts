import { expect, test } from './support/fixtures';
import { findItems, pasteList } from './support/pasteList';

test('a pasted list fills the cart, and its unmatched line starts a quote request', async ({
  page,
  server,
  openApp,
}) => {
  const buyer = await server.signUp();
  await openApp(buyer);
  await pasteList(page, [
    '10 pcs end mill 6mm',
    '2) CNMG 120408 - 5 box',
    'KAEM-1035\t20',
    'gloves size 9 x 200',
    'keyway broach 8mm 2 nos',
  ]);
  await findItems(page);

  await page.getByRole('button', { name: 'Confirm 2) CNMG 120408 - 5 box' }).click();
  await page.getByRole('button', { name: 'Change gloves size 9 x 200' }).click();
  await page
    .getByRole('radio', { name: /Nitrile Coated Gloves/ })
    .first()
    .click();
  await expect(page.getByText('4 items, before GST')).toBeVisible();
  await page.getByRole('button', { name: 'Add to cart' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('keyway broach 8mm');
  const cartLines = (await buyer.get('/cart')).groups.flatMap((group) => group.lines);
  expect(cartLines.map(({ name, qty }) => `${qty} ${name}`).sort()).toEqual([
    expect.stringMatching(/^10 .*End Mill 6 mm/),
    expect.stringMatching(/^20 .*End Mill 10 mm/),
    expect.stringMatching(/^200 .*Nitrile Coated Gloves, Size 9/),
    expect.stringMatching(/^5 .*CNMG 120408/),
  ]);
});
