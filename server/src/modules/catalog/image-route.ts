import { Readable } from 'node:stream';
import { createRoute, z } from '@hono/zod-openapi';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import type { Api } from '../../http/api';
import { describeDownload, describeError } from '../../http/describe';
import { IMAGE_HASH_PATTERN, IMAGE_SIZES, readProductImage } from './product-images';

/** Product images are public. The path holds the content hash, so a response never changes. */
export function registerProductImageRoute(api: Api, context: Context): void {
  api.openapi(
    createRoute({
      operationId: 'getProductImage',
      method: 'get',
      path: '/product-images/{hash}/{size}',
      request: { params: z.object({ hash: z.string().regex(IMAGE_HASH_PATTERN), size: z.enum(IMAGE_SIZES) }) },
      responses: { 200: describeDownload('The image as WebP.'), 404: describeError('not_found') },
    }),
    async (c) => {
      const { hash, size } = c.req.valid('param');
      const image = requireFound(await readProductImage(context.storage, hash, size), 'Image');
      return new Response(Readable.toWeb(image) as ReadableStream, {
        headers: { 'Content-Type': 'image/webp', 'Cache-Control': 'public, max-age=31536000, immutable' },
      });
    },
  );
}
