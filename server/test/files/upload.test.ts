import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { DAY_MS, MAX_UPLOAD_BYTES } from '@dhuri/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../src/db/database';
import { attachFiles, downloadFile, getStorageKey } from '../../src/modules/files/stored-files';
import { createBuyer } from '../support/companies';
import { createImage, PDF_CONTENT, uploadPdf } from '../support/files';
import { startTestServer } from '../support/test-server';

const { context, callAs, runDueJobs } = await startTestServer();
const buyer = await createBuyer(context);
const client = callAs(buyer);

const readStoredContent = async (fileId) => buffer((await downloadFile(context, fileId)).content);
const attachAs = ({ userId }, fileId) =>
  runInTransaction(context.db, (tx) => attachFiles(tx, { userId, fileIds: [fileId], allowedKinds: ['pdf'] }));

async function countStoredFiles() {
  const entries = await readdir(context.config.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

test('stores a PDF unchanged', async () => {
  expect(await readStoredContent(await uploadPdf(client))).toEqual(PDF_CONTENT);
});

test.each([
  ['line breaks', '\r\n\n'],
  ['a byte order mark', '\uFEFF'],
])('accepts a PDF that starts with %s', async (_name, prefix) => {
  const content = Buffer.concat([Buffer.from(prefix), PDF_CONTENT]);

  expect((await client.upload('invoice.pdf', content)).body.kind).toBe('pdf');
});

test('removes the location from a photo', async () => {
  const photo = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 37/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { body } = await client.upload('photo.jpg', photo);

  expect((await sharp(await readStoredContent(body.id)).metadata()).exif).toBeUndefined();
});

test('turns a rotated photo upright', async () => {
  const photo = await createImage({ width: 20, height: 10 }).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { body } = await client.upload('photo.jpg', photo);

  expect(await sharp(await readStoredContent(body.id)).metadata()).toMatchObject({ width: 10, height: 20 });
});

test.each([
  ['part.stp', 'ISO-10303-21;\nHEADER;\n'],
  ['part.dxf', '  0\r\nSECTION\r\n  2\r\nHEADER\r\n'],
  ['commented.dxf', '999\nCreated by a CAD program\n0\nSECTION\n'],
  ['part.dwg', `AC1032${'\0'.repeat(100)}`],
])('accepts %s as a drawing', async (name, content) => {
  expect((await client.upload(name, content)).body.kind).toBe('drawing');
});

test('refuses a renamed file by its content', async () => {
  expect((await client.upload('invoice.pdf', '<html>Invoice</html>')).body.error.code).toBe('unsupported_file_type');
});

test('refuses a truncated photo', async () => {
  const photo = await createImage().jpeg().toBuffer();

  expect((await client.upload('photo.jpg', photo.subarray(0, 40))).body.error.code).toBe('image_unreadable');
});

test('refuses a file one byte over 10 MB', async () => {
  expect((await client.upload('large.pdf', Buffer.concat([PDF_CONTENT], MAX_UPLOAD_BYTES + 1))).body.error.code).toBe(
    'file_too_large',
  );
});

test('refuses an image over 50 megapixels', async () => {
  const image = await createImage({ width: 10_000, height: 5001 }).jpeg({ quality: 1 }).toBuffer();

  expect((await client.upload('large.jpg', image)).body.error.code).toBe('image_too_large');
});

test('names the file without its directories, and by its content', async () => {
  expect((await client.upload('..\\..\\बिल 7.html', PDF_CONTENT)).body.name).toBe('बिल 7.pdf');
});

test('a replayed upload stores one file', async () => {
  await client.upload('a.pdf', PDF_CONTENT, { 'idempotency-key': 'upload-1' });
  const fileCount = await countStoredFiles();

  await client.upload('a.pdf', PDF_CONTENT, { 'idempotency-key': 'upload-1' });

  expect(await countStoredFiles()).toBe(fileCount);
});

test('an upload that reuses a key for other content stores no file', async () => {
  await client.upload('a.pdf', PDF_CONTENT, { 'idempotency-key': 'upload-2' });
  const fileCount = await countStoredFiles();

  await client.upload('b.pdf', Buffer.concat([PDF_CONTENT, PDF_CONTENT]), { 'idempotency-key': 'upload-2' });

  expect(await countStoredFiles()).toBe(fileCount);
});

test("a user cannot attach another user's upload", async () => {
  await expect(attachAs(await createBuyer(context), await uploadPdf(client))).rejects.toMatchObject({
    code: 'file_unavailable',
  });
});

test('only unattached uploads are deleted after 90 days', async () => {
  const uploader = await createBuyer(context);
  const [attachedId, unattachedId] = [await uploadPdf(callAs(uploader)), await uploadPdf(callAs(uploader))];
  await attachAs(uploader, attachedId);
  context.clock.advance(91 * DAY_MS);

  await runDueJobs();

  expect([await readStoredContent(attachedId), await context.storage.read(getStorageKey(unattachedId))]).toEqual([
    PDF_CONTENT,
    null,
  ]);
});
