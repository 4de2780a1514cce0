import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { MAX_NAME_LENGTH, MAX_UPLOAD_BYTES } from '@dhuri/domain';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/database';
import { runIdempotently, type IdempotentRequest } from '../../db/idempotency';
import { files } from '../../db/schema/files';
import { AppError } from '../../errors';
import { createFileTooLargeError } from './file-errors';
import { inspectUpload } from './inspect-upload';
import type { StoredFile } from './schemas';
import { getStorageKey, STORED_FILE_COLUMNS } from './stored-files';

interface Upload {
  uploadedBy: string | null;
  name: string;
  content: Buffer;
}

/** The name is only displayed. Its extension follows the content, so that a download opens in the right app. */
function createDisplayName(uploadedName: string, extension: string): string {
  const baseName = posix.parse(uploadedName.replaceAll('\\', '/').replace(/\p{Cc}/gu, '')).name;
  return `${[...baseName].slice(0, MAX_NAME_LENGTH).join('') || 'file'}.${extension}`;
}

export async function storeFile(context: Context, upload: Upload, request?: IdempotentRequest): Promise<StoredFile> {
  if (upload.content.length > MAX_UPLOAD_BYTES) throw createFileTooLargeError();
  const { kind, contentType, extension, content } = await inspectUpload(upload.content);

  // The content is written first, so that no row ever refers to a missing file.
  const id = randomUUID();
  await context.storage.write(getStorageKey(id), content);

  const values = {
    id,
    uploadedBy: upload.uploadedBy,
    name: createDisplayName(upload.name, extension),
    kind,
    contentType,
    sizeBytes: content.length,
    createdAt: context.clock.now(),
  };
  const file = await runIdempotently(context, request, async (tx) =>
    getOnlyRow(await tx.insert(files).values(values).returning(STORED_FILE_COLUMNS)),
  ).catch(async (error: unknown) => {
    // Only an AppError is certain to have rolled back. After a lost connection, the row can exist.
    if (error instanceof AppError) await context.storage.remove(getStorageKey(id));
    throw error;
  });

  const isReplay = file.id !== id;
  if (isReplay) await context.storage.remove(getStorageKey(id));
  return file;
}
