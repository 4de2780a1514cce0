import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createApiStub, createErrorResponse } from '../../../test/apiStub';
import { renderComponent } from '../../../test/render';
import { AttachmentList } from './AttachmentList';

const FILE_URL = '/tickets/ticket-1/attachments/file-1';
const DRAWING = {
  id: 'file-1',
  name: 'shaft.pdf',
  kind: 'pdf',
  contentType: 'application/pdf',
  sizeBytes: 2048,
  url: FILE_URL,
};
const PHOTO = { ...DRAWING, name: 'crack.jpg', kind: 'image', contentType: 'image/jpeg' };

async function openAttachment(attachment, response: Response) {
  const api = createApiStub();
  api.get(FILE_URL, response);
  const app = await renderComponent(<AttachmentList attachments={[attachment]} />, { api });
  await userEvent.press(screen.getByRole('button', { name: `Open ${attachment.name}` }));
  return app;
}

test('shares the downloaded bytes of a document', async () => {
  const { device } = await openAttachment(DRAWING, new Response('%PDF-1.7'));

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  const [{ uri, name }] = device.files.shareFile.mock.lastCall!;
  expect([name, Buffer.from(device.bytesByUri.get(uri)!).toString()]).toEqual(['shaft.pdf', '%PDF-1.7']);
});

test('opens a photo full screen, from an authorised download', async () => {
  const { api } = await openAttachment(PHOTO, new Response('photo'));

  expect(await screen.findByRole('button', { name: 'Share or save' })).toBeOnTheScreen();
  expect(api.getRequests('GET', FILE_URL)[0].headers.get('Authorization')).toMatch(/^Bearer /);
});

test.each([DRAWING, PHOTO])('says why $name could not be opened', async (attachment) => {
  await openAttachment(attachment, createErrorResponse(404, 'not_found'));

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
