import { File } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-sharing');

const readText = (uri: string) => new File(uri).text();

function saveDownload(name: string, chunks = ['content']) {
  const writer = files.createDownload({ id: 'download-1', name }, 'application/pdf');
  chunks.forEach((chunk) => writer.append(new TextEncoder().encode(chunk)));
  return writer.getUri();
}

test('a download holds its chunks in order', async () => {
  expect(await readText(saveDownload('invoice.pdf', ['%PDF', '-1.7']))).toBe('%PDF-1.7');
});

test.each([
  ['INV/26-27/7.pdf', 'INV-26-27-7.pdf'],
  ['../../tokens.pdf', '..-..-tokens.pdf'],
  [`${'x'.repeat(300)}.pdf`, `${'x'.repeat(76)}.pdf`],
])('the name %s stays inside its directory', (name, expectedName) => {
  expect(saveDownload(name)).toMatch(`/downloads/download-1/${expectedName}`);
});

test('a stored upload outlives the cache directory', async () => {
  const key = { id: 'upload-1', name: 'drawing.pdf' };
  const sourceUri = saveDownload('drawing.pdf');
  await files.storeUpload(key, sourceUri);

  await files.deleteAllDownloads();

  expect(new File(sourceUri).exists).toBe(false);
  expect(await readText(await files.getUploadUri(key))).toBe('content');
});

test('deleting all uploads removes the stored copies', async () => {
  const key = { id: 'upload-2', name: 'drawing.pdf' };
  await files.storeUpload(key, saveDownload('drawing.pdf'));

  await files.deleteAllUploads();

  expect(new File(await files.getUploadUri(key)).exists).toBe(false);
});
