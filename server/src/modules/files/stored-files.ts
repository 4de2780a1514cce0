import type { Readable } from 'node:stream';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queryable, Transaction } from '../../db/database';
import { files, type FileKind } from '../../db/schema/files';
import { AppError, requireFound } from '../../errors';
import type { Download } from './download';
import type { Attachment, StoredFile } from './schemas';

export const STORED_FILE_COLUMNS = {
  id: files.id,
  name: files.name,
  kind: files.kind,
  contentType: files.contentType,
  sizeBytes: files.sizeBytes,
};

export function getStorageKey(fileId: string): string {
  return `uploads/${fileId.slice(0, 2)}/${fileId}`;
}

/** Claims the user's uploads for one record. A file belongs to one record, so that deleting the record can delete it. */
export async function attachFiles(
  tx: Transaction,
  input: { userId: string; fileIds: string[]; allowedKinds: FileKind[] },
): Promise<void> {
  if (input.fileIds.length === 0) return;

  const attachedFiles = await tx
    .update(files)
    .set({ isAttached: true })
    .where(and(inArray(files.id, input.fileIds), eq(files.uploadedBy, input.userId), eq(files.isAttached, false)))
    .returning(STORED_FILE_COLUMNS);
  if (attachedFiles.length !== input.fileIds.length) {
    throw new AppError(422, 'file_unavailable', 'Each file id must name a distinct, unattached upload of this user');
  }

  const refusedFile = attachedFiles.find((file) => !input.allowedKinds.includes(file.kind));
  if (refusedFile) {
    throw new AppError(
      422,
      'file_kind_not_allowed',
      `File ${refusedFile.id} is of kind ${refusedFile.kind}; expected ${input.allowedKinds.join(' or ')}`,
      {
        allowedKinds: input.allowedKinds,
      },
    );
  }
}

/** Returns the files in the order of `fileIds`, each with the download path `${basePath}/${id}`. */
export async function listAttachments(db: Queryable, fileIds: string[], basePath: string): Promise<Attachment[]> {
  if (fileIds.length === 0) return [];

  const storedFiles = await db.select(STORED_FILE_COLUMNS).from(files).where(inArray(files.id, fileIds));
  return storedFiles
    .sort((left, right) => fileIds.indexOf(left.id) - fileIds.indexOf(right.id))
    .map((file) => ({ ...file, url: `${basePath}/${file.id}` }));
}

export async function readFileContent({ storage }: Context, fileId: string): Promise<Readable> {
  const content = await storage.read(getStorageKey(fileId));
  if (!content) throw new Error(`The content of file ${fileId} is missing from storage`);
  return content;
}

/** The caller has authorised the download. */
export async function downloadFile(context: Context, fileId: string, fileName?: string): Promise<Download> {
  const rows: StoredFile[] = await context.db.select(STORED_FILE_COLUMNS).from(files).where(eq(files.id, fileId));
  const { name, contentType } = requireFound(rows[0], 'File');
  return { content: await readFileContent(context, fileId), fileName: fileName ?? name, contentType };
}
