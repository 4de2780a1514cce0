import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import { chooseFile, INVOICE_PDF, PHOTO_PATH } from '../support/fulfilment';
import { stallRequests } from '../support/network';
import { createRfq } from '../support/rfqs';
import { captureContent, captureState } from '../support/screenshots';
import { getButton } from '../support/signInSteps';

const DRAWING = { ...INVOICE_PDF, name: 'Gear housing GH-220 revision C with bore tolerances and surface finish.pdf' };
const RENAMED_FILE = { name: 'shaft.dwg', mimeType: 'application/octet-stream', buffer: Buffer.from('Not a drawing') };

const openSourceSheet = (page) => getButton(page, 'Add photos or drawings').click();

async function openRfqForm({ page, server, openApp }, settings?) {
  await openApp(await server.signUp(), { settings });
  await getButton(page, 'Request quotes').click();
  await openSourceSheet(page);
}

async function attachFile(page, source, file) {
  await openSourceSheet(page);
  await chooseFile(page, source, file);
}

test('the source sheet, the camera and each upload status', async ({ page, server, openApp }) => {
  await openRfqForm({ page, server, openApp });
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await captureContent(page, 'attachments-sources');

  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureState(page, 'attachments-camera');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Use photo')).toBeVisible();
  await captureContent(page, 'attachments-camera-review');
  await getButton(page, 'Use photo').click();
  await expect(page.getByText(/^Uploaded/)).toBeVisible();

  await attachFile(page, 'Choose a file', RENAMED_FILE);
  await expect(page.getByText(/not a photo, PDF or drawing/)).toBeVisible();
  await stallRequests(page, '/files');
  await attachFile(page, 'Choose a file', DRAWING);
  await attachFile(page, 'Choose from photos', PHOTO_PATH);
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await getButton(page, 'Add photos or drawings').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureContent(page, 'attachments-uploads');

  await page.context().setOffline(true);
  await expect(page.getByText('Uploads when you are back online')).toHaveCount(2);
  await captureState(page, 'attachments-uploads-offline');

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('3 files have not been sent')).toBeVisible();
  await captureState(page, 'attachments-sign-out-warning');
});

test('a denied camera', async ({ page, server, openApp }) => {
  await openRfqForm({ page, server, openApp }, { cameraPermission: 'denied' });

  await getButton(page, 'Take a photo').click();

  await expect(getButton(page, 'Continue without attaching')).toBeVisible();
  await captureState(page, 'attachments-camera-denied');
});

test('a blocked camera', async ({ page, server, openApp }) => {
  await openRfqForm({ page, server, openApp }, { cameraPermission: 'blocked' });

  await getButton(page, 'Take a photo').click();

  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureContent(page, 'attachments-camera-blocked');
});

test("a record's attachments and the photo viewer", async ({ page, server, openApp }) => {
  const buyer = await server.signUp();
  const fileIds = [];
  for (const file of [
    new File([await readFile(PHOTO_PATH)], 'Sample part.webp'),
    new File([DRAWING.buffer], DRAWING.name),
  ]) {
    const form = new FormData();
    form.append('file', file);
    fileIds.push((await buyer.post('/files', form)).id);
  }
  await openApp(buyer, { link: `dhuri://rfqs/${(await createRfq(buyer, { attachmentIds: fileIds })).id}` });
  await getButton(page, '2 attachments').click();
  await expect(getButton(page, `Open ${DRAWING.name}`)).toBeVisible();
  await captureState(page, 'attachments-list');

  await getButton(page, 'Open Sample part.webp').click();

  await expect(getButton(page, 'Share or save')).toBeVisible();
  await captureState(page, 'attachments-viewer');
});
