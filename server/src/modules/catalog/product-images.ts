import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { MAX_IMAGE_PIXELS } from '@dhuri/domain';
import { AppError } from '../../errors';
import type { FileStorage } from '../../gateways/file-storage';

export const IMAGE_SIZES = ['thumbnail', 'full'] as const;
export const IMAGE_HASH_PATTERN = /^[0-9a-f]{32}$/;

type ImageSize = (typeof IMAGE_SIZES)[number];

const MAX_EDGE_PIXELS: Record<ImageSize, number> = { thumbnail: 320, full: 1600 };
const WEBP_OPTIONS = { quality: 85, effort: 1 };

function getStorageKey(hash: string, size: ImageSize): string {
  return `product-images/${hash.slice(0, 2)}/${hash}-${size}.webp`;
}

export function readProductImage(storage: FileStorage, hash: string, size: ImageSize): Promise<Readable | null> {
  return storage.read(getStorageKey(hash, size));
}

async function resizeImage(content: Uint8Array, size: ImageSize): Promise<Buffer> {
  // Imported on first use, because libvips adds about 30 MB to an idle process.
  const { default: sharp } = await import('sharp');
  const edgePixels = MAX_EDGE_PIXELS[size];
  try {
    return await sharp(content, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
      .webp(WEBP_OPTIONS)
      .toBuffer();
  } catch {
    throw new AppError(415, 'image_unreadable', 'The file is not a complete image of at most 50 megapixels');
  }
}

/** Stores each size of the image unless it exists, and returns the content hash for `products.images`. */
export async function storeProductImage(storage: FileStorage, content: Uint8Array): Promise<string> {
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 32);
  await Promise.all(
    IMAGE_SIZES.map(async (size) => {
      const storedImage = await readProductImage(storage, hash, size);
      if (storedImage) storedImage.destroy();
      else await storage.write(getStorageKey(hash, size), await resizeImage(content, size));
    }),
  );
  return hash;
}
