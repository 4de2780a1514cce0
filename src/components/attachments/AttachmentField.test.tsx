import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { createErrorResponse } from '../../../test/apiStub';
import { renderComponent } from '../../../test/render';
import { useUploads } from '../../hooks/useUploads';
import { Button } from '../Button';
import { AttachmentField } from './AttachmentField';

function Form({ accepts }) {
  const group = useUploads('form');
  return (
    <>
      <AttachmentField label="Attachments" group={group} accepts={accepts} />
      <Button label="Submit" isDisabled={!group.isComplete} onPress={jest.fn()} />
    </>
  );
}

async function openSourceSheet({ accepts = 'drawings', ...options } = {}) {
  const app = await renderComponent(<Form accepts={accepts} />, options);
  await pressButton(/^Add photos/);

  async function chooseFiles(...files) {
    app.device.pickers.pickFiles.mockResolvedValue(files);
    await pressButton(/^Choose a file/);
  }
  return { ...app, chooseFiles, drawing: app.device.createFile('shaft.dwg', 'image/vnd.dwg') };
}

test('uploads a drawing unchanged, although Android types it as an image', async () => {
  const { device, chooseFiles, drawing } = await openSourceSheet();

  await chooseFiles(drawing);

  expect(await screen.findByText('Uploaded · 1 KB')).toBeOnTheScreen();
  expect(device.images.compressImage).not.toHaveBeenCalled();
});

test('converts a photo from the file picker to JPEG', async () => {
  const { api, device, chooseFiles } = await openSourceSheet();

  await chooseFiles(device.createFile('part.heic', 'image/heic'));

  await screen.findByText(/^Uploaded/);
  expect(api.getRequests('POST', '/files')[0].body.get('file').type).toBe('image/jpeg');
});

test('the form is incomplete while a photo is being converted', async () => {
  const { device, chooseFiles } = await openSourceSheet();
  device.images.compressImage.mockReturnValue(new Promise(() => undefined));

  await chooseFiles(device.createFile('part.jpg', 'image/jpeg'));

  expect(await screen.findByText('Preparing files…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('attaches a camera photo after the user accepts it', async () => {
  await openSourceSheet();

  await pressButton('Take a photo');
  await pressButton('Take photo');
  await pressButton('Use photo');

  expect(await screen.findByText(/^Uploaded/)).toBeOnTheScreen();
});

test('a denied camera permission offers a file or no attachment', async () => {
  const { device } = await openSourceSheet();
  device.camera.requestPermission.mockResolvedValue('denied');

  await pressButton('Take a photo');

  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Choose a file/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue without attaching' })).toBeOnTheScreen();
});

test('a permanently denied camera permission offers the settings', async () => {
  const { device } = await openSourceSheet();
  device.camera.requestPermission.mockResolvedValue('blocked');

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(device.openSettings).toHaveBeenCalled();
});

test('a photo library that refuses to open offers a file', async () => {
  const { device } = await openSourceSheet();
  device.pickers.pickPhotos.mockRejectedValue(new Error('Missing permission'));

  await pressButton('Choose from photos');

  expect(await screen.findByText(/Your photos could not be opened/)).toBeOnTheScreen();
});

test.each([
  [{ sizeBytes: 11 * 1024 * 1024 }, 'shaft.dwg is larger than 10 MB.'],
  [{ sizeBytes: 0 }, /^shaft.dwg could not be read/],
  [{ name: 'list.xlsx', contentType: 'application/zip' }, /^list.xlsx cannot be attached/],
])('refuses a file with %j and names the cause', async (overrides, expectedMessage) => {
  const { api, chooseFiles, drawing } = await openSourceSheet();

  await chooseFiles({ ...drawing, ...overrides });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('POST', '/files')).toEqual([]);
});

test('a form for photos refuses a drawing', async () => {
  const { chooseFiles, drawing } = await openSourceSheet({ accepts: 'photos' });

  await chooseFiles(drawing);

  expect(await screen.findByText(/^shaft.dwg cannot be attached/)).toBeOnTheScreen();
});

test('keeps the first five of six files', async () => {
  const { chooseFiles, drawing } = await openSourceSheet();

  await chooseFiles(...Array(6).fill(drawing));

  await waitFor(() => expect(screen.queryAllByText(/^Uploaded/).length).toBe(5));
});

test('says that a sixth file was left out', async () => {
  const { chooseFiles, drawing } = await openSourceSheet({ isOffline: true });

  await chooseFiles(...Array(6).fill(drawing));

  expect(await screen.findByText(/up to 5 files. The others were left out/)).toBeOnTheScreen();
});

test('shows why the server refused a file', async () => {
  const { api, chooseFiles, drawing } = await openSourceSheet();
  api.post('/files', createErrorResponse(415, 'unsupported_file_type'));

  await chooseFiles(drawing);

  expect(await screen.findByRole('alert', { name: /not a photo, PDF or drawing/ })).toBeOnTheScreen();
});

test('a file added offline says so, and uploads on reconnect', async () => {
  const { device, chooseFiles, drawing } = await openSourceSheet({ isOffline: true });
  await chooseFiles(drawing);
  await screen.findByText('Uploads when you are back online');

  act(() => device.setConnected(true));

  expect(await screen.findByText(/^Uploaded/)).toBeOnTheScreen();
});

test('removes a file', async () => {
  const { chooseFiles, drawing } = await openSourceSheet();
  await chooseFiles(drawing);
  await screen.findByText(/^Uploaded/);

  await pressButton('Remove shaft.dwg');

  expect(screen.queryByText('shaft.dwg')).not.toBeOnTheScreen();
});
