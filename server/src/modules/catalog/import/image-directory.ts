import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_UPLOAD_BYTES } from '@dhuri/domain';
import { AppError } from '../../../errors';
import type { FileStorage } from '../../../gateways/file-storage';
import { storeProductImage } from '../product-images';
import { createFileError } from './problems';

type ImageResult = { hash: string } | { cause: string };

/** Stores the image that a cell names. Each file is processed once. */
export type ImageLoader = (name: string) => Promise<ImageResult>;

async function storeImageFile(storage: FileStorage, path: string): Promise<ImageResult> {
  const stats = await stat(path);
  if (!stats.isFile()) return { cause: 'is not a file' };
  if (stats.size > MAX_UPLOAD_BYTES) return { cause: 'is larger than 10 MB' };
  try {
    return { hash: await storeProductImage(storage, await readFile(path)) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { cause: `cannot be used: ${error.message}` };
  }
}

/** A name is looked up in the directory's listing, so a cell cannot reach a file elsewhere. */
export async function openImageDirectory(storage: FileStorage, directory: string): Promise<ImageLoader> {
  const fileNames = await readdir(directory).catch(() => {
    throw createFileError(`${directory} is not a readable directory`);
  });
  // Sellers type names on Windows, where case does not matter. An exact match still comes first.
  const fileNamesBySpelling = new Map([
    ...fileNames.map((name) => [name.normalize().toLowerCase(), name] as const),
    ...fileNames.map((name) => [name.normalize(), name] as const),
  ]);
  const results = new Map<string, Promise<ImageResult>>();

  return async (name) => {
    const fileName = fileNamesBySpelling.get(name) ?? fileNamesBySpelling.get(name.toLowerCase());
    if (!fileName) return { cause: 'is not in the images directory' };

    const result = results.get(fileName) ?? storeImageFile(storage, join(directory, fileName));
    results.set(fileName, result);
    return result;
  };
}
