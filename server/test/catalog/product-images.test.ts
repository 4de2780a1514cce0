import sharp from 'sharp';
import { expect, test } from 'vitest';
import { storeProductImage } from '../../src/modules/catalog/product-images';
import { startTestServer } from '../support/test-server';

const { context, callAs } = await startTestServer();
const photo = await sharp({ create: { width: 800, height: 400, channels: 3, background: 'navy' } })
  .jpeg()
  .toBuffer();

test.each([
  ['thumbnail', 320],
  ['full', 800],
])('serves the %s size as a public, immutable WebP', async (size, width) => {
  const hash = await storeProductImage(context.storage, photo);

  const { headers, body } = await callAs().get(`/product-images/${hash}/${size}`);

  expect(headers.get('cache-control')).toContain('immutable');
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width });
});

test('answers 404 for a hash that is not stored', async () => {
  expect((await callAs().get(`/product-images/${'0'.repeat(32)}/full`)).status).toBe(404);
});

test('rejects a truncated image', async () => {
  await expect(storeProductImage(context.storage, photo.subarray(0, 300))).rejects.toMatchObject({
    code: 'image_unreadable',
  });
});
