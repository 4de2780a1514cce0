import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** A key is a relative path that the server generated. It never contains a user's text. */
export interface FileStorage {
  write(key: string, content: Uint8Array): Promise<void>;
  /** Resolves to null when nothing is stored under `key`. */
  read(key: string): Promise<Readable | null>;
  remove(key: string): Promise<void>;
}

export function createDirectoryStorage(directory: string): FileStorage {
  return {
    async write(key, content) {
      const path = join(directory, key);
      // The rename keeps a reader on another instance from seeing a partial file.
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    },

    async read(key) {
      try {
        return (await open(join(directory, key))).createReadStream();
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async remove(key) {
      await rm(join(directory, key), { force: true });
    },
  };
}
