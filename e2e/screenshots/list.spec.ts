import { expect, test } from '../support/fixtures';
import { editResponses, failRequests, stallRequests } from '../support/network';
import { scrollListTo } from '../support/scrollListTo';
import { findItems, pasteList } from '../support/pasteList';
import { captureContent, captureState } from '../support/screenshots';

const LINES = [
  '10 pcs end mill 6mm',
  '2) CNMG 120408 - 5 box',
  'KAEM-1035\t20',
  'gloves size 9 x 200',
  'keyway broach 8mm 2 nos',
];
const LONG_NAME =
  'Solid Micro-Grain Carbide Variable Helix Long Reach Roughing End Mill 16 mm, 4 Flute, AlCrN Coated, Weldon Shank, h6';

test('pasting and reviewing a list', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await pasteList(page, []);
  await captureContent(page, 'list-paste-empty');
  await findItems(page);
  await expect(page.getByText('Paste or type at least one item.')).toBeVisible();
  await captureState(page, 'list-paste-invalid');
  await page.getByRole('textbox', { name: 'Your list' }).fill(LINES.join('\n'));
  await captureState(page, 'list-paste-filled');

  await findItems(page);
  await expect(page.getByText('2 items, before GST')).toBeVisible();
  await captureContent(page, 'list-review');

  await page.getByRole('button', { name: 'Change gloves size 9 x 200' }).click();
  await expect(page.getByRole('radio', { name: 'Leave it out' })).toBeVisible();
  await captureContent(page, 'list-review-options');

  await page.getByRole('radio', { name: 'Leave it out' }).click();
  await page.getByRole('button', { name: 'Change KAEM-1035 20' }).scrollIntoViewIfNeeded();
  await captureState(page, 'list-review-ready');

  await page.context().setOffline(true);
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await captureState(page, 'list-review-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await captureState(page, 'list-quote-request');
});

test('a list that is too long, offline, loading and failing', async ({ page, server, openApp }) => {
  await openApp(await server.signUp());
  await pasteList(page, Array(201).fill('hammer 500g x 2'));
  await findItems(page);
  await expect(page.getByText(/Paste up to 200/)).toBeVisible();
  await captureState(page, 'list-paste-too-long');

  await page.getByRole('textbox', { name: 'Your list' }).fill(LINES.join('\n'));
  await page.context().setOffline(true);
  await expect(page.getByText(/Connect to find its items/)).toBeVisible();
  await captureState(page, 'list-paste-offline');
  await page.context().setOffline(false);

  await failRequests(page, '/list-matches');
  const releaseRequests = await stallRequests(page, '/list-matches');
  await findItems(page);
  await captureState(page, 'list-review-loading');
  releaseRequests();
  await expect(page.getByText('This did not load')).toBeVisible();
  await captureState(page, 'list-review-error');
});

test('200 lines with a long name, no image, short stock and no delivery', async ({ page, server, openApp }) => {
  await editResponses(page, '/list-matches', (body) => {
    Object.assign(body.lines[0].options[0], { name: LONG_NAME, thumbnailUrl: null });
    return body;
  });
  await openApp(await server.signUp());
  await pasteList(page, [
    'end mill 16mm x 5000 nos',
    'esd chair 4 nos',
    'CNMG 120412 50 pcs',
    ...Array(196).fill('drilling machine 40mm qty 1'),
    'hammer 500g x 2',
  ]);
  await findItems(page);
  await expect(page.getByText(/^Only \d+ in stock/).first()).toBeVisible();
  await captureContent(page, 'list-review-200-lines');

  await scrollListTo(page, page.getByText('“hammer 500g x 2”'));
  await captureState(page, 'list-review-200-lines-end');
});
